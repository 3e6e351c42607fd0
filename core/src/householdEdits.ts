import { dayOf } from './days';
import { commit, dropRecords, emptyHome, type Home, type Moment, recordsOf } from './home';
import { LIMITS, TOMBSTONE_LIFE_MS } from './limits';
import { nameProblem, type Outcome, unlessProblems } from './outcome';
import { tidyName } from './text';
import { hasExpired } from './ticking';
import { revise } from './versions';

export const startHome = (name: string, { now, newId }: Moment): Home =>
  emptyHome({ id: newId(), name, updatedAt: now.toISOString() }, now);

export function renameHousehold(home: Home, typed: string, now: Date): Outcome {
  const name = tidyName(typed);
  const { record } = home.household;
  return unlessProblems({ name: nameProblem(name, LIMITS.householdName) }, () => ({
    household: name === record.name ? null : revise(record, { name }, now),
  }));
}

// Stamped as early as can be, so that the clean-up can't beat someone's later undo.
const JUST_AFTER_ITS_LAST_CHANGE = new Date(0);

/**
 * Deletes the one-offs ticked before today, bar those `inUse`, and forgets old tombstones that nobody still
 * has to hear of.
 */
export function tidyHome(home: Home, now: Date, inUse: readonly string[] = []): Home {
  const today = dayOf(now);
  const oldest = new Date(now.getTime() - TOMBSTONE_LIFE_MS).toISOString();
  const shared = home.membership.joinCode !== null;
  const expired = recordsOf(home.chores).filter(
    (chore) => !chore.deleted && hasExpired(chore, today) && !inUse.includes(chore.id),
  );
  return dropRecords(
    commit(home, {
      chores: expired.map((chore) => revise(chore, { deleted: true }, JUST_AFTER_ITS_LAST_CHANGE)),
    }),
    ({ record, queued }) => record.deleted && record.updatedAt < oldest && !(shared && queued),
  );
}
