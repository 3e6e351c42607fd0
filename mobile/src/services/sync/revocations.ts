import { startHome, wholeHome } from '@room-based-chore/core';
import { failureKind } from '@/api/client';
import type { HouseholdsApi } from '@/api/households';
import type { ClockAndIds } from '../state';
import type { AppStore } from '../store';

export async function sendRevocations(
  store: AppStore,
  api: HouseholdsApi,
  device: ClockAndIds,
): Promise<void> {
  // Sharing again under the same key is how to learn a code whose reply was lost.
  const recoverCode = async (ownerKey: string) =>
    (await api.share(ownerKey, wholeHome(startHome('-', { now: device.now(), newId: device.newId }))))
      .joinCode;

  for (const { ownerKey, joinCode } of store.getState().revocations) {
    await api.revoke(joinCode ?? (await recoverCode(ownerKey)), ownerKey).catch((error: unknown) => {
      if (!['not_found', 'not_owner'].includes(failureKind(error))) throw error;
    });
    store.dropRevocation(ownerKey);
  }
}
