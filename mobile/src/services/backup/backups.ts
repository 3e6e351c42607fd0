import { broughtBack, dayOf, type Home, isShared, NOT_SHARED, withMembership } from '@room-based-chore/core';
import { failureKind } from '@/api/client';
import type { HouseholdsApi } from '@/api/households';
import { t } from '@/locales';
import { contentsText, homeSummary, sentences } from '@/locales/phrases';
import type { ClockAndIds } from '../state';
import type { Persistence } from '../storage/persistence';
import type { AppStore } from '../store';
import type { Sharing } from '../sync/sharing';
import { unlessSlow } from '../unlessSlow';
import { type Backup, writeBackup } from './backupFile';

interface Services {
  store: AppStore;
  api: HouseholdsApi | null;
  sharing: Sharing;
  persistence: Persistence;
  setReminder(isOn: boolean): Promise<void>;
}

/** What restoring a backup would do, for the user to agree to. */
export type Restoration =
  | { kind: 'bringBack'; rooms: number; chores: number }
  | { kind: 'replace'; home: Home; unsent: number; sharingText: string | false };

export function createBackups(
  { store, api, sharing, persistence, setReminder }: Services,
  device: ClockAndIds,
) {
  /** A dead code is kept, since the server may only be on the wrong database, unless this device stopped it. */
  async function withCodeChecked(saved: Home): Promise<{ home: Home; sharingText: string | false }> {
    const { joinCode, remoteVersion, mark } = saved.membership;
    if (!joinCode) return { home: saved, sharingText: false };
    if (store.getState().revocations.some((stopped) => stopped.joinCode === joinCode))
      return { home: withMembership(saved, NOT_SHARED), sharingText: t('backup.code.dead') };
    const asking = api?.changes(joinCode, { since: remoteVersion, mark }).then(() => 'live', failureKind);
    const answer = asking && (await unlessSlow(asking));
    if (answer !== 'not_found')
      return { home: saved, sharingText: t(answer === 'live' ? 'backup.code.live' : 'backup.code.unknown') };
    const home = withMembership(saved, { sharingLost: true, isLossDismissed: true });
    return { home, sharingText: t('backup.code.dead') };
  }

  const isOfThisShare = (home: Home, saved: Home) =>
    home.household.record.id === saved.household.record.id &&
    (isShared(home) ||
      (home.membership.joinCode !== null && home.membership.joinCode === saved.membership.joinCode));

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

    async plan({ home: saved }: Backup): Promise<Restoration> {
      const [unsent, checked] = await Promise.all([sharing.sendWhatIsLeft(), withCodeChecked(saved)]);
      const { home } = store.getState();
      if (!home || !isOfThisShare(home, saved)) return { kind: 'replace', unsent, ...checked };
      const { rooms, chores } = broughtBack(home, saved, device.now());
      return { kind: 'bringBack', rooms: rooms.length, chores: chores.length };
    },

    /** Resolves to false, with nothing changed, if storage has no room for it. */
    async restore(backup: Backup, plan: Restoration): Promise<boolean> {
      if (plan.kind === 'bringBack') {
        const { home } = store.getState();
        const { rooms = [], chores = [] } = home ? broughtBack(home, backup.home, device.now()) : {};
        store.commit({ rooms, chores });
        const contents = contentsText(rooms.length, chores.length);
        store.setStatus({ restoreNews: t('backup.broughtBack', { contents }) });
        return true;
      }
      if (!(await persistence.replaceHome(plan.home))) return false;
      store.changeSettings({ reminderTime: backup.reminderTime });
      const restoreNews = sentences(t('backup.restored', { home: homeSummary(plan.home) }), plan.sharingText);
      store.setStatus({ restoreNews });
      if (
        backup.reminderEnabled !== undefined &&
        backup.reminderEnabled !== store.getState().settings.reminderEnabled
      )
        void setReminder(backup.reminderEnabled);
      return true;
    },
  };
}
