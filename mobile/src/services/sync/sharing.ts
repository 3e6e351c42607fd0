import { isFromOldServer, isShared, queuedEntries, wholeHome, withMembership } from '@room-based-chore/core';
import { type FailureKind, failureKind } from '@/api/client';
import type { HouseholdsApi } from '@/api/households';
import type { ClockAndIds, Revocation } from '../state';
import type { Persistence } from '../storage/persistence';
import type { AppStore } from '../store';
import { unlessSlow } from '../unlessSlow';
import type { Sync } from './sync';

export type ShareFailure = FailureKind | 'notSetUp' | 'notSaved';

/** What leaving a shared home now would miss. */
export interface Missed {
  /** How many of this device's changes the others have yet to get. */
  unsent: number;
  /** Whether the others may have changes that could not be fetched. */
  isBehind: boolean;
}

/** Starting and ending this household's sharing. */
export function createSharing(
  store: AppStore,
  api: HouseholdsApi | null,
  device: ClockAndIds,
  sync: Sync,
  persistence: Persistence,
) {
  /** Another window's key can arrive after the reply, and nobody could then stop the share that it displaces. */
  function revokeIfDisplaced(share: Revocation) {
    const stopWatching = store.subscribe(({ home, slot }, previous) => {
      const ownerKey = home?.membership.ownerKey;
      if (ownerKey === share.ownerKey) return;
      stopWatching();
      // It waits because a change made while storage is being loaded is not saved.
      if (ownerKey && slot === previous.slot) void Promise.resolve(share).then(store.revoke);
    });
  }

  async function upload(server: HouseholdsApi): Promise<ShareFailure | null> {
    const earlierKey = store.getState().home?.membership.ownerKey ?? null;
    const setKey = (ownerKey: string | null) =>
      store.updateHome((home) => withMembership(home, { ownerKey }));

    // The key is stored before it is used, so that a retry after a lost reply finds the same share. It is read
    // back, so that another window that is sharing at the same moment does too.
    setKey(earlierKey ?? `${device.newId()}${device.newId()}`);
    const isSaved = await persistence.flush();
    await persistence.reread();
    const { home, slot } = store.getState();
    const ownerKey = home?.membership.ownerKey;
    if (!home || !ownerKey) return 'notSetUp';

    const result = isSaved ? await server.share(ownerKey, wholeHome(home)).catch(failureKind) : 'notSaved';
    await persistence.reread();
    const isCurrent =
      store.getState().slot === slot && store.getState().home?.membership.ownerKey === ownerKey;
    if (typeof result === 'string') {
      // Only silence leaves it open whether the server has the home.
      if (isCurrent && result !== 'offline') setKey(earlierKey);
      return result;
    }
    const { joinCode } = result;
    const isOld = isFromOldServer(result);
    if (isCurrent && !isOld) {
      store.updateHome((current) => withMembership(current, { joinCode }));
      revokeIfDisplaced({ ownerKey, joinCode });
    } else store.revoke({ ownerKey, joinCode });
    if (isCurrent && isOld) setKey(null);
    return isOld ? 'oldServer' : null;
  }

  return {
    isSetUp: api !== null,
    disconnect: store.endSharing,
    dismissLoss: () => store.updateHome((home) => withMembership(home, { isLossDismissed: true })),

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
      const failure = await upload(api);
      void sync.run();
      return failure;
    },

    /** Comes before every way out of a shared home: fetches the others' work and sends its own, for a moment. */
    async catchUp(): Promise<Missed> {
      const isInTime = store.getState().home?.membership.joinCode && (await unlessSlow(sync.refresh()));
      const { home } = store.getState();
      return { unsent: queuedEntries(home).length, isBehind: !isInTime && home !== null && isShared(home) };
    },
  };
}

export type Sharing = ReturnType<typeof createSharing>;
