import { NOT_SHARED, withMembership } from '@room-based-chore/core';
import { failureKind } from '../../api/client';
import type { HouseholdsApi } from '../../api/households';
import { oneAtATime } from '../oneAtATime';
import { type AppStore, updateHome, type World } from '../state';
import { sendRevocations } from './revocations';
import { isSameShare, syncHome } from './syncHome';

export function createSync(store: AppStore, api: HouseholdsApi | null, world: World) {
  async function syncIfShared(server: HouseholdsApi) {
    const atStart = store.getState();
    const code = atStart.home?.membership.joinCode;
    if (!code) return;
    await syncHome(store, server, code).catch((error: unknown) => {
      if (!isSameShare(atStart, store.getState())) return;
      if (failureKind(error) !== 'not_found') throw error;
      updateHome(store, (home) => withMembership(home, { ...NOT_SHARED, sharingLost: true }));
    });
  }

  /** Resolves to whether all went through. A home that is not shared makes no request. */
  const run = oneAtATime(async () => {
    if (!api) return true;
    const results = await Promise.allSettled([sendRevocations(store, api, world), syncIfShared(api)]);
    const offline = results.some(({ status }) => status === 'rejected');
    if (offline !== store.getState().offline) store.setState({ offline });
    return !offline;
  });

  return {
    run,
    refresh() {
      store.setState({ refused: new Set() });
      return run();
    },
  };
}

export type Sync = ReturnType<typeof createSync>;
