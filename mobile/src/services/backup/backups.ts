import {
  allEntries,
  dayOf,
  type Home,
  markOffered,
  toRecordSet,
  withMembership,
} from '@room-based-chore/core';
import { type AppStore, inNewSlot, type World } from '../state';
import { withCurrentShare } from '../sync/revocations';
import { type Backup, writeBackup } from './backupFile';

/** The device that made the backup may have gone on to send what it held as unsent. */
function asPerhapsSent(home: Home): Home {
  const unsent = home.membership.joinCode === null ? [] : allEntries(home).filter(({ queued }) => queued);
  return markOffered(home, toRecordSet(unsent.map(({ record }) => record)));
}

export function createBackups(store: AppStore, world: World) {
  return {
    /** The file to save, or null with no home. */
    make(): { name: string; text: string } | null {
      const { home, settings } = store.getState();
      const now = world.now();
      const { reminderTime } = settings;
      return (
        home && {
          name: `chores-${dayOf(now)}.json`,
          text: writeBackup({ savedAt: now.toISOString(), reminderTime, home }),
        }
      );
    },

    /** A backup of the share that this device is in neither stops that share nor takes its ownership away. */
    restore: ({ home: saved, reminderTime }: Backup) =>
      store.setState((state) => {
        const { role, ownerKey = null, joinCode } = state.home?.membership ?? {};
        const isSameShare = Boolean(joinCode) && joinCode === saved.membership.joinCode;
        const home = isSameShare && role === 'owner' ? withMembership(saved, { role, ownerKey }) : saved;
        return {
          ...inNewSlot(asPerhapsSent(home), world),
          isJustRestored: true,
          settings: { ...state.settings, reminderTime },
          revocations: withCurrentShare(state).filter(
            (share) => state.revocations.includes(share) || share.ownerKey !== home.membership.ownerKey,
          ),
        };
      }),
  };
}
