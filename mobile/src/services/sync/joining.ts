import {
  cleanJoinCode,
  entriesOf,
  hasAnythingToLose,
  type Home,
  isDeleted,
  isFromOldServer,
  isShared,
  joinCodeSchema,
  joinedHome,
  standInHousehold,
} from '@room-based-chore/core';
import { type FailureKind, failureKind } from '@/api/client';
import type { HouseholdsApi } from '@/api/households';
import { t } from '@/locales';
import type { ClockAndIds } from '../state';
import type { Persistence } from '../storage/persistence';
import type { AppStore } from '../store';
import type { Missed, Sharing } from './sharing';

export type JoinFailure = FailureKind | 'notSetUp' | 'malformed' | 'ownCode' | 'noRoom';

/** What joining would do, for the user to agree to. */
export interface Replacement {
  current: Home;
  joined: Home;
  missed: Missed;
  /** If it is the same household, how many records here hold changes that the server lacks. */
  keepable: number;
}

export type JoinChoice = 'replace' | 'keep';

/** A tombstone of something that the server never had would change nothing there. */
const countChanges = (home: Home) =>
  entriesOf(home, ({ queued }) => queued).filter((entry) => !(entry.local.absence && isDeleted(entry)))
    .length;

/** Joining another household, in place of the home on this device. */
export function createJoining(
  store: AppStore,
  api: HouseholdsApi | null,
  device: ClockAndIds,
  sharing: Sharing,
  persistence: Persistence,
) {
  /** A share that was lost may be back, and resuming it keeps what was done meanwhile. */
  async function resume(own: Home): Promise<JoinFailure> {
    if (!isShared(own)) await sharing.catchUp();
    const { home, syncFailure } = store.getState();
    return home && isShared(home) ? 'ownCode' : (syncFailure ?? 'not_found');
  }

  /** Resolves to null once joined. A home with anything to lose is left alone until the user has chosen. */
  async function join(typed: string, choice?: JoinChoice): Promise<Replacement | JoinFailure | null> {
    const code = cleanJoinCode(typed);
    const own = store.getState().home;
    if (!api) return 'notSetUp';
    if (own?.membership.joinCode === code) return resume(own);
    if (!joinCodeSchema.safeParse(code).success) return 'malformed';

    const reply = await api.join(code).catch(failureKind);
    if (typeof reply === 'string') return reply;
    if (isFromOldServer(reply)) return 'oldServer';
    const household = reply.household ?? standInHousehold(device.newId(), t('home.defaultName'));
    const joinFrom = (from?: Home) => joinedHome(code, { ...reply, household }, device.now(), from);

    const current = store.getState().home;
    const merged = current?.household.record.id === household.id ? joinFrom(current) : undefined;
    const keepable = merged ? countChanges(merged) : 0;
    const mustAsk = current && (merged ? keepable > 0 || isShared(current) : hasAnythingToLose(current));
    if (mustAsk && !choice) return { current, joined: joinFrom(), keepable, missed: await sharing.catchUp() };
    return (await persistence.replaceHome(choice === 'keep' && merged ? merged : joinFrom()))
      ? null
      : 'noRoom';
  }

  return { join };
}
