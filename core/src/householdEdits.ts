import { dayOf } from './days';
import { tombstoneOf } from './deletion';
import {
  allEntries,
  commit,
  dropRecords,
  emptyHome,
  type Home,
  type EditContext,
  recordsOf,
  resolveRecords,
} from './home';
import { LIMITS, TOMBSTONE_LIFE_MS } from './limits';
import { recordSetOf } from './outbox';
import { nameProblem, type Outcome, unlessProblems } from './outcome';
import type { Household } from './records';
import { reviveOccupiedRooms } from './roomless';
import { tidyName } from './text';
import { hasExpired } from './ticking';
import { isDeleted, LONG_AGO, revise } from './versions';

/** For a household that is missing or unreadable. It is older than anything, so the real one wins if sync brings it. */
export const standInHousehold = (id: string, name: string): Household => ({
  id,
  name,
  updatedAt: LONG_AGO.toISOString(),
});

export const startHome = (name: string, { now, newId }: EditContext): Home =>
  emptyHome({ id: newId(), name, updatedAt: now.toISOString() }, now);

export function renameHousehold(home: Home, typed: string, now: Date): Outcome {
  const name = tidyName(typed);
  const { record } = home.household;
  return unlessProblems({ name: nameProblem(name, LIMITS.householdName) }, () => ({
    household: name === record.name ? null : revise(record, { name }, now),
  }));
}

/** A shared home counts a tombstone's days from when the server had it, as the server does. */
function forgetOldTombstones(home: Home, now: Date): Home {
  const oldest = new Date(now.getTime() - TOMBSTONE_LIFE_MS).toISOString();
  if (home.membership.joinCode === null)
    return dropRecords(home, ({ record }) => record.deleted && record.updatedAt < oldest);

  const unnoted = allEntries(home).filter(
    ({ record, queued, confirmedAt }) => isDeleted(record) && !queued && !confirmedAt,
  );
  const noted = resolveRecords(
    home,
    recordSetOf(unnoted),
    (local) => local && { ...local, confirmedAt: now.toISOString() },
  );
  return dropRecords(noted, ({ confirmedAt }) => confirmedAt !== undefined && confirmedAt < oldest);
}

/** Deletes the one-offs ticked before today, bar those `inUse`, and forgets old tombstones. */
export function tidyHome(home: Home, now: Date, inUse: readonly string[] = []): Home {
  const today = dayOf(now);
  const expired = recordsOf(home.chores).filter(
    (chore) => !chore.deleted && hasExpired(chore, today) && !inUse.includes(chore.id),
  );
  // Stamped as early as can be, so that the clean-up can't beat someone's later undo.
  const cleaned = commit(home, { chores: expired.map((chore) => tombstoneOf(chore, 'cleanUp', LONG_AGO)) });
  return forgetOldTombstones(reviveOccupiedRooms(cleaned), now);
}
