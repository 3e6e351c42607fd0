import { DAY_MS, startHome, wholeHome } from '@room-based-chore/core';
import { failureKind } from '@/api/client';
import type { HouseholdsApi } from '@/api/households';
import type { AppState, ClockAndIds, Revocation } from '../state';
import type { AppStore } from '../store';

/** Each is a wrong code to the server, which allows an address only so many. */
const MOST_REMEMBERED = 5;
const MEMORY_MS = 365 * DAY_MS;

export const isRevoking = ({ revocations }: AppState): boolean =>
  revocations.some(({ stoppedAt }) => !stoppedAt);

/** Takes stopped shares off the server, and again at each opening, since a restored backup would bring them back. */
export function createRevoking(store: AppStore, device: ClockAndIds, flush: () => Promise<unknown>) {
  let repeats = true;

  async function revoke(api: HouseholdsApi, { ownerKey, ...known }: Revocation): Promise<string> {
    // Sharing again under the same key is how to learn a code whose reply was lost.
    const blank = () => wholeHome(startHome('-', { now: device.now(), newId: device.newId }));
    const joinCode = known.joinCode ?? (await api.share(ownerKey, blank())).joinCode;
    await api.revoke(joinCode, ownerKey).catch((error: unknown) => {
      if (!['not_found', 'not_owner'].includes(failureKind(error))) throw error;
    });
    return joinCode;
  }

  /**
   * Forgets the oldest stopped shares. It also drops one for the share that this home still has, which is left
   * over when the app was killed halfway through stopping it.
   */
  function stillWanted(all: Revocation[]): Revocation[] {
    const oldest = new Date(device.now().getTime() - MEMORY_MS).toISOString();
    const ownKey = store.getState().home?.membership.ownerKey;
    const kept = all.filter(({ stoppedAt }) => stoppedAt && stoppedAt > oldest).slice(-MOST_REMEMBERED);
    const rest = all.filter((each) => each.ownerKey !== ownKey && (!each.stoppedAt || kept.includes(each)));
    return rest.length < all.length ? rest : all;
  }

  return {
    repeatOnce: () => void (repeats = true),

    async send(api: HouseholdsApi): Promise<void> {
      // What takes a share's place is stored before the share goes.
      if (isRevoking(store.getState())) await flush();
      store.updateRevocations(stillWanted);
      for (const revocation of store.getState().revocations) {
        if (revocation.stoppedAt && !repeats) continue;
        const joinCode = await revoke(api, revocation);
        const stopped = { ...revocation, joinCode, stoppedAt: device.now().toISOString() };
        if (!revocation.stoppedAt)
          store.updateRevocations((all) =>
            all.map((each) => (each.ownerKey === stopped.ownerKey ? stopped : each)),
          );
      }
      repeats = false;
    },
  };
}
