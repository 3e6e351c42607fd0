import { oneAtATime } from '../oneAtATime';
import type { AppStore } from '../store';
import { readBackup } from './backupFile';
import type { Backups } from './backups';

/** One file of the app's own, apart from its storage. */
export interface SpareFile {
  read(): Promise<string | null>;
  write(text: string): void;
  remove(): void;
}

/** Keeps a backup for a device whose storage can empty itself. A home that is gone on purpose takes it along. */
export function createSpareCopy(store: AppStore, backups: Backups, file?: SpareFile | null) {
  let isCurrent = false;

  store.subscribe((state, previous) => {
    if (state.home !== previous.home || state.settings !== previous.settings) isCurrent = false;
    if (previous.home && state.slot !== previous.slot) file?.remove();
  });

  const isEmpty = () => store.getState().phase === 'ready' && !store.getState().home;

  return {
    write() {
      const backup = file && !isCurrent && backups.make();
      if (!backup) return;
      try {
        file.write(backup.text);
        isCurrent = true;
      } catch {
        // The disk is full, which saving the home itself reports. The last copy stands.
      }
    },

    restoreIfEmpty: oneAtATime(async () => {
      const text = isEmpty() && (await file?.read());
      const backup = text ? readBackup(text) : 'unreadable';
      if (typeof backup !== 'string' && isEmpty())
        await backups.restore(backup, { home: backup.home, sharingText: false });
    }),
  };
}
