import { findPerson, type Person, withPhone } from '@room-based-chore/core';
import { failureKind } from '@/api/client';
import type { HouseholdsApi } from '@/api/households';
import type { ClockAndIds } from '../state';
import type { AppStore } from '../store';

/**
 * Tells a household that this device has left, by whichever way, that its person has no phone here any more. It is
 * tried for as long as the app runs, and not stored, since a device that has left keeps no code.
 */
export function createFarewells(store: AppStore, device: ClockAndIds) {
  const waiting = new Map<string, Person>();

  store.subscribe(({ home, revocations }, previous) => {
    const code = previous.home?.membership.joinCode;
    if (!previous.home || !code || code === home?.membership.joinCode) return;
    const me = findPerson(previous.home, previous.settings.personId);
    const goesOn = !revocations.some(({ joinCode }) => joinCode === code);
    if (me && goesOn)
      waiting.set(code, withPhone(me, false, { by: previous.settings.deviceId, now: device.now() }));
  });

  return {
    isWaiting: () => waiting.size > 0,

    async send(api: HouseholdsApi): Promise<void> {
      for (const [code, person] of waiting) {
        await api.push(code, { rooms: [], chores: [], people: [person] }).catch((error: unknown) => {
          if (!['not_found', 'invalid'].includes(failureKind(error))) throw error;
        });
        waiting.delete(code);
      }
    },
  };
}
