import { dayOf, withMembership } from '@room-based-chore/core';
import type { ClockAndIds } from '../state';
import type { AppStore } from '../store';
import { type Backup, writeBackup } from './backupFile';

export function createBackups(store: AppStore, device: ClockAndIds) {
  return {
    /** The file to save, or null with no home. */
    make(): { name: string; text: string } | null {
      const { home, settings } = store.getState();
      const now = device.now();
      const { reminderEnabled, reminderTime } = settings;
      return (
        home && {
          name: `chores-${dayOf(now)}.json`,
          text: writeBackup({ savedAt: now.toISOString(), reminderEnabled, reminderTime, home }),
        }
      );
    },

    /** A backup of the share that this device is in neither stops that share nor takes its ownership away. */
    restore({ home: saved, reminderTime }: Backup) {
      const { role, ownerKey = null, joinCode } = store.getState().home?.membership ?? {};
      const isSameShare = Boolean(joinCode) && joinCode === saved.membership.joinCode;
      store.replaceHome(isSameShare && role === 'owner' ? withMembership(saved, { role, ownerKey }) : saved);
      store.changeSettings({ reminderTime });
      store.setStatus({ isJustRestored: true });
    },
  };
}
