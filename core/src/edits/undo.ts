import { pinDate, withoutTicks } from '../chore/ticking';
import type { Home } from '../home/home';
import { rulingTick, stampOf, storyOf } from '../merge/facts';
import { addTick, LONG_AGO, revise, revive } from '../merge/revise';
import { isSameData } from '../records/canonical';
import { type Deletion, PART_NAMES, PARTS } from '../records/facts';
import type { HomeRecord } from '../records/kinds';
import { type Chore, isChore, isRoom } from '../records/records';
import type { Outcome } from './outcome';

/** One record as an action found it, and as it left it. */
export interface Change<T extends HomeRecord = HomeRecord> {
  before: T;
  after: T;
}

/** Takes back the action's tick, or puts back the one that it replaced. */
function undoTick({ before, after }: Change<Chore>, current: Chore, now: Date): Chore {
  const [replaced, made] = [rulingTick(storyOf(before)), rulingTick(storyOf(after))];
  const isStanding = storyOf(current).ticks.some(({ stamp, isUndone }) => stamp === made?.stamp && !isUndone);
  if (!made || made.stamp === replaced?.stamp || !isStanding) return current;
  return replaced?.by === made.by && replaced.due === made.due
    ? pinDate(addTick(current, replaced, now), before.dueDate, now)
    : withoutTicks(current, ({ stamp, by }) => stamp === made.stamp && by === made.by, now);
}

/**
 * Reverses what an action did to a record and nothing else, whatever has happened to it since. It gives
 * `current` itself if nothing is left to reverse.
 */
function undoChange<T extends HomeRecord>(change: Change<T>, current: T, now: Date): T {
  const [before, after, latest] = [storyOf(change.before), storyOf(change.after), storyOf(current)];
  const fields = PART_NAMES.filter(
    (part) =>
      stampOf(before, part) !== stampOf(after, part) && stampOf(after, part) === stampOf(latest, part),
  ).flatMap((part) => PARTS[part].map((field) => [field, (before.values as Record<string, unknown>)[field]]));
  const record = revise(current, Object.fromEntries(fields) as Partial<T>, now);

  const [deletion] = after.deletions;
  if (deletion && deletion.stamp !== before.deletions[0]?.stamp) {
    const isOwn = (other: Deletion) => isSameData(other, deletion);
    return latest.deletions.some(isOwn) ? revive(record, now, isOwn) : record;
  }
  return isChore(record) ? (undoTick(change as Change<Chore>, record, now) as T) : record;
}

function undoIn(home: Home, change: Change, now: Date): HomeRecord[] {
  const { id } = change.after;
  const current = isChore(change.after) ? home.chores.get(id)?.record : home.rooms.get(id)?.record;
  if (!current || current.deleted !== ('deleted' in change.after && change.after.deleted)) return [];
  const record = undoChange<HomeRecord>(change, current, now);
  return record !== current ? [record] : [];
}

export const canUndo = (home: Home, changes: Change[]): boolean =>
  changes.some((change) => undoIn(home, change, LONG_AGO).length > 0);

export function undo(home: Home, changes: Change[], now: Date): Outcome {
  const records = changes.flatMap((change) => undoIn(home, change, now));
  return { changes: { rooms: records.filter(isRoom), chores: records.filter(isChore) } };
}
