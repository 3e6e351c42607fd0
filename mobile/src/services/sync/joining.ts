import {
  cleanJoinCode,
  hasAnythingToLose,
  type Home,
  isShared,
  joinCodeSchema,
  joinedHome,
  standInHousehold,
} from '@room-based-chore/core';
import { type FailureKind, failureKind } from '@/api/client';
import type { HouseholdsApi } from '@/api/households';
import { t } from '@/locales';
import type { ClockAndIds } from '../state';
import type { AppStore } from '../store';
import type { Sharing } from './sharing';

export type JoinFailure = FailureKind | 'notSetUp' | 'malformed' | 'ownCode';

/** What joining would do, for the user to agree to. */
export interface Replacement {
  current: Home;
  joined: Home;
  /** Changes to the current shared home that would be left unsent. */
  unsent: number;
}

/** Joining another household, in place of the home on this device. */
export function createJoining(
  store: AppStore,
  api: HouseholdsApi | null,
  device: ClockAndIds,
  sharing: Sharing,
) {
  /** Checks a code, and leaves the home in place. */
  async function lookUp(typed: string): Promise<Home | JoinFailure> {
    const code = cleanJoinCode(typed);
    if (!api) return 'notSetUp';
    if (!joinCodeSchema.safeParse(code).success) return 'malformed';
    const snapshot = await api.join(code).catch(failureKind);
    if (typeof snapshot === 'string') return snapshot;
    const standIn = standInHousehold(device.newId(), t('home.defaultName'));
    return joinedHome(code, snapshot, snapshot.household ?? standIn, device.now());
  }

  /** Resolves to null once joined. A home with anything to lose is replaced only if that `isAgreed`. */
  async function join(typed: string, { isAgreed = false } = {}): Promise<Replacement | JoinFailure | null> {
    const own = store.getState().home;
    const isOwnCode = own?.membership.joinCode === cleanJoinCode(typed);
    if (own && isOwnCode) {
      // A share that was lost may be back, and resuming it keeps what was done meanwhile.
      if (!isShared(own)) await sharing.sendWhatIsLeft();
      const { home, syncFailure } = store.getState();
      return home && isShared(home) ? 'ownCode' : (syncFailure ?? 'not_found');
    }

    const joined = await lookUp(typed);
    if (typeof joined === 'string') return joined;
    const current = store.getState().home;
    if (current && !isAgreed && hasAnythingToLose(current))
      return { current, joined, unsent: await sharing.sendWhatIsLeft() };
    store.replaceHome(joined);
    return null;
  }

  return { join };
}
