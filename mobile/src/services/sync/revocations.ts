import { startHome, wholeHome } from '@room-based-chore/core';
import { failureKind } from '../../api/client';
import type { HouseholdsApi } from '../../api/households';
import type { AppState, AppStore, Revocation, World } from '../state';

/** The queued revocations, with one for the current home if this device ever offered it to the server. */
export function withCurrentShare({ home, revocations }: AppState): Revocation[] {
  if (!home?.membership.ownerKey) return revocations;
  return [...revocations, { ownerKey: home.membership.ownerKey, joinCode: home.membership.joinCode }];
}

export async function sendRevocations(store: AppStore, api: HouseholdsApi, world: World): Promise<void> {
  // Sharing again under the same key is how to learn a code whose reply was lost.
  const recoverCode = async (ownerKey: string) =>
    (await api.share(ownerKey, wholeHome(startHome('-', { now: world.now(), newId: world.newId })))).joinCode;

  for (const { ownerKey, joinCode } of store.getState().revocations) {
    await api.revoke(joinCode ?? (await recoverCode(ownerKey)), ownerKey).catch((error: unknown) => {
      if (!['not_found', 'not_owner'].includes(failureKind(error))) throw error;
    });
    store.setState(({ revocations }) => ({
      revocations: revocations.filter((other) => other.ownerKey !== ownerKey),
    }));
  }
}
