import { withMembership } from '@room-based-chore/core';
import { failureKind } from '@/api/client';
import type { HouseholdsApi } from '@/api/households';
import { oneAtATime } from '../oneAtATime';
import type { ClockAndIds } from '../state';
import type { AppStore } from '../store';
import { sendRevocations } from './revocations';
import { isSameShare, syncHome } from './syncHome';

export function createSync(
  store: AppStore,
  api: HouseholdsApi | null,
  device: ClockAndIds,
  flush: () => Promise<unknown>,
) {
  let asksAfterLostShare = true;
  let isFirstRound = true;

  async function syncIfShared(server: HouseholdsApi) {
    const atStart = store.getState();
    const { joinCode, sharingLost, unreadable = [] } = atStart.home?.membership ?? {};
    if (!joinCode || (sharingLost && !asksAfterLostShare)) return;
    // This may be the release that can read them.
    if (isFirstRound && unreadable.length > 0)
      store.updateHome((home) => withMembership(home, { remoteVersion: 0 }));
    isFirstRound = false;

    await syncHome(store, server, joinCode, flush).catch((error: unknown) => {
      if (!isSameShare(atStart, store.getState())) return;
      if (failureKind(error) !== 'not_found') throw error;
      // The code and the owner's key stay, since the server may only be on the wrong database.
      asksAfterLostShare = false;
      if (!sharingLost) store.updateHome((home) => withMembership(home, { sharingLost: true }));
    });
  }

  /** Resolves to whether all went through. A home that is not shared makes no request. */
  const run = oneAtATime(async () => {
    if (!api) return true;
    const results = await Promise.allSettled([syncIfShared(api), sendRevocations(store, api, device)]);
    const rejected = results.find((result) => result.status === 'rejected');
    const syncFailure = rejected ? failureKind(rejected.reason) : null;
    store.setStatus({ syncFailure });
    return !rejected;
  });

  /** Has the next round also ask whether a lost share is back. */
  function askAgain() {
    asksAfterLostShare = true;
  }

  return {
    run,
    askAgain,
    refresh() {
      askAgain();
      store.setStatus({ refused: new Map() });
      return run();
    },
  };
}

export type Sync = ReturnType<typeof createSync>;
