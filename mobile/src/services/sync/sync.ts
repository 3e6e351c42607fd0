import { FROM_THE_START, withMembership } from '@room-based-chore/core';
import { failureKind } from '@/api/client';
import type { HouseholdsApi } from '@/api/households';
import { oneAtATime } from '../oneAtATime';
import type { ClockAndIds } from '../state';
import type { AppStore } from '../store';
import { createFarewells } from './farewells';
import { outgoing } from './outgoing';
import { createRevoking, isRevoking } from './revocations';
import { isStillInShare, syncHome } from './syncHome';

export function createSync(
  store: AppStore,
  api: HouseholdsApi | null,
  device: ClockAndIds,
  flush: () => Promise<unknown>,
) {
  const revoking = createRevoking(store, device, flush);
  const farewells = createFarewells(store, device);
  let isFirstRound = true;

  async function syncIfShared(server: HouseholdsApi) {
    const atStart = store.getState();
    const { joinCode, unreadable = [] } = atStart.home?.membership ?? {};
    if (!joinCode) return;
    // Records that an earlier release couldn't read may be readable now, so each launch asks for them once.
    if (isFirstRound && unreadable.length > 0)
      store.updateHome((home) => withMembership(home, FROM_THE_START));
    isFirstRound = false;

    await syncHome(store, server, joinCode).catch((error: unknown) => {
      if (!isStillInShare(atStart, store.getState())) return;
      if (failureKind(error) !== 'not_found') throw error;
      // The code and the owner's key stay, and so does the asking: the server may only be on the wrong database.
      store.updateHome((home) =>
        home.membership.sharingLost ? home : withMembership(home, { sharingLost: true }),
      );
    });
  }

  /** Resolves to whether all went through. A home that has never been shared makes no request. */
  const run = oneAtATime(async () => {
    if (!api) return true;
    const results = await Promise.allSettled([syncIfShared(api), revoking.send(api), farewells.send(api)]);
    const rejected = results.find((result) => result.status === 'rejected');
    store.setStatus({ syncFailure: rejected ? failureKind(rejected.reason) : null });
    return !rejected;
  });

  return {
    run,
    /** Whether the server has anything to be told. */
    hasNews: () =>
      isRevoking(store.getState()) || farewells.isWaiting() || outgoing(store.getState()).sendable.length > 0,
    noteOpening: revoking.repeatOnce,
    refresh() {
      store.setStatus({ refused: new Map() });
      return run();
    },
  };
}

export type Sync = ReturnType<typeof createSync>;
