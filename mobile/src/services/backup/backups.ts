import { cursorOf, dayOf, type Home, isShared, NOT_SHARED, withMembership } from '@room-based-chore/core';
import { failureKind } from '@/api/client';
import type { HouseholdsApi } from '@/api/households';
import { t } from '@/locales';
import { homeSummary, sentences } from '@/locales/phrases';
import type { ClockAndIds } from '../state';
import type { Persistence } from '../storage/persistence';
import type { AppStore } from '../store';
import type { Missed, Sharing } from '../sync/sharing';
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
  /** It is of the shared household that is here, so it can only bring back what was deleted. */
  { kind: 'bringBack' } | Replacing;

interface Replacing {
  kind: 'replace';
  home: Home;
  missed: Missed;
  sharingText: string | false;
}

export type Backups = ReturnType<typeof createBackups>;

export function createBackups(
  { store, api, sharing, persistence, setReminder }: Services,
  device: ClockAndIds,
) {
  /** A dead code is kept, since the server may only be on the wrong database, unless this device stopped it. */
  async function withCodeChecked(saved: Home): Promise<{ home: Home; sharingText: string | false }> {
    const { joinCode } = saved.membership;
    if (!joinCode) return { home: saved, sharingText: false };
    if (store.getState().revocations.some((stopped) => stopped.joinCode === joinCode))
      return { home: withMembership(saved, NOT_SHARED), sharingText: t('backup.code.dead') };
    const asking = api?.changes(joinCode, cursorOf(saved.membership)).then(() => 'live', failureKind);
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
      const { reminderEnabled, reminderTime, personId } = settings;
      return (
        home && {
          name: `chores-${dayOf(now)}.json`,
          text: writeBackup({ savedAt: now.toISOString(), reminderEnabled, reminderTime, personId, home }),
        }
      );
    },

    async plan({ home: saved }: Backup): Promise<Restoration> {
      const [missed, checked] = await Promise.all([sharing.catchUp(), withCodeChecked(saved)]);
      const { home } = store.getState();
      return home && isOfThisShare(home, saved)
        ? { kind: 'bringBack' }
        : { kind: 'replace', missed, ...checked };
    },

    /** A device that joined by code takes from a backup of the same share whose it is, and an owner's ownership. */
    takeIdentity({ home: saved, personId }: Backup) {
      if (!store.getState().settings.personId) store.changeSettings({ personId });
      const { role, joinCode, ownerKey } = saved.membership;
      const own = store.getState().home?.membership;
      if (role !== 'owner' || !ownerKey || own?.role !== 'member' || own.joinCode !== joinCode) return;
      store.updateHome((home) => withMembership(home, { role, ownerKey }));
      store.setStatus({ restoreNews: t('backup.nowOwner') });
    },

    /** Resolves to false, with nothing changed, if storage has no room for it. */
    async restore(backup: Backup, plan: Pick<Replacing, 'home' | 'sharingText'>): Promise<boolean> {
      if (!(await persistence.replaceHome(plan.home))) return false;
      store.changeSettings({ reminderTime: backup.reminderTime, personId: backup.personId });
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
