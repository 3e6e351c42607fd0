import {
  type Home,
  isShared,
  markSent,
  queuedEntries,
  wholeHome,
  withMembership,
} from '@room-based-chore/core';
import { type FailureKind, failureKind } from '@/api/client';
import type { HouseholdsApi } from '@/api/households';
import type { ClockAndIds } from '../state';
import type { AppStore } from '../store';
import type { Sync } from './sync';

/** How long someone who is leaving waits for their last changes to go. */
const LAST_SYNC_MS = 3000;

export type ShareFailure = FailureKind | 'notSetUp' | 'notSaved';

/** Starting and ending this household's sharing. */
export function createSharing(
  store: AppStore,
  api: HouseholdsApi | null,
  device: ClockAndIds,
  sync: Sync,
  flush: () => Promise<boolean>,
) {
  async function upload(server: HouseholdsApi): Promise<ShareFailure | null> {
    const { home, slot } = store.getState();
    if (!home) return 'notSetUp';

    // The key is stored before it is used, so a retry after a lost reply finds the same share.
    const earlierKey = home.membership.ownerKey;
    const ownerKey = earlierKey ?? `${device.newId()}${device.newId()}`;
    const whileCurrent = (change: (current: Home) => Home) => {
      const now = store.getState();
      if (now.slot === slot && now.home?.membership.ownerKey === ownerKey) store.updateHome(change);
    };
    store.updateHome((current) => withMembership(current, { ownerKey }));

    const sent = wholeHome(home);
    const result = (await flush()) ? await server.share(ownerKey, sent).catch(failureKind) : 'notSaved';
    if (typeof result !== 'string') {
      const { joinCode, history } = result;
      whileCurrent((current) => withMembership(markSent(current, sent), { joinCode, history }));
      return null;
    }
    // Only silence leaves it open whether the server has the home.
    if (result !== 'offline') whileCurrent((current) => withMembership(current, { ownerKey: earlierKey }));
    return result;
  }

  return {
    isSetUp: api !== null,
    disconnect: store.endSharing,

    /** Resolves to null once the home is shared. A lost share is given up only if it is still not there. */
    async share(): Promise<ShareFailure | null> {
      if (!api) return 'notSetUp';
      if (store.getState().home?.membership.sharingLost) {
        await sync.refresh();
        const { home, syncFailure } = store.getState();
        if (home && isShared(home)) return null;
        if (syncFailure) return syncFailure;
        store.endSharing();
      }
      return upload(api);
    },

    /** Syncs for a moment, and resolves to how many changes the others would still miss. */
    async sendWhatIsLeft(): Promise<number> {
      let timer: ReturnType<typeof setTimeout> | undefined;
      await Promise.race([
        sync.refresh(),
        new Promise((resolve) => (timer = setTimeout(resolve, LAST_SYNC_MS))),
      ]);
      clearTimeout(timer);
      return queuedEntries(store.getState().home).length;
    },
  };
}

export type Sharing = ReturnType<typeof createSharing>;
