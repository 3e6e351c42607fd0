import { dayOf } from './days';
import { causeOf, DELETION_CAUSES, type DeletionCause } from './deletion';
import { nextDueDate } from './dueDates';
import type { LocalRecord } from './home';
import { type Chore, type HomeRecord, isChore } from './records';
import { compareVersions, hasSameContent, isDeleted, LONG_AGO, revise } from './versions';

const TICK = ['dueDate', 'prevDueDate', 'lastDoneAt', 'lastDoneBy'];
const RHYTHM = ['recurrence', 'interval'];

/** The fields that change together with this one, and so are one thing in a conflict. */
const thingOf = (field: string) => [TICK, RHYTHM].find((thing) => thing.includes(field)) ?? [field];

const valueOf = (record: HomeRecord, field: string) => (record as Record<string, unknown>)[field];

const agree = (a: HomeRecord, b: HomeRecord, thing: string[]) =>
  thing.every((field) => valueOf(a, field) === valueOf(b, field));

const later = <T extends HomeRecord>(a: T, b: T) => (compareVersions(a, b) > 0 ? a : b);

/** When `side` was ticked, if that was since `base`. */
const newTick = (side: HomeRecord, base: HomeRecord) =>
  isChore(side) && isChore(base) && side.lastDoneAt !== base.lastDoneAt ? side.lastDoneAt : null;

/** Each thing comes from the side that changed it, or from the later side if both did. */
function mergeThings<T extends HomeRecord>(base: T, offered: readonly T[], mine: T, theirs: T): T {
  function sideFor(thing: string[]): T {
    if ([base, ...offered].some((own) => agree(own, theirs, thing))) return mine;
    if (agree(base, mine, thing)) return theirs;
    const [myTick, theirTick] = [newTick(mine, base), newTick(theirs, base)];
    if (thing === TICK && myTick && theirTick && myTick !== theirTick)
      return myTick > theirTick ? mine : theirs;
    return later(mine, theirs);
  }
  const fields = Object.keys(theirs).map((field) => [field, valueOf(sideFor(thingOf(field)), field)]);
  const merged = Object.fromEntries(fields) as T;
  if (!isChore(merged) || agree(mine, theirs, RHYTHM)) return merged;
  return { ...merged, ...fitToRhythm(merged, sideFor(RHYTHM) as Chore, sideFor(TICK) as Chore, base) };
}

/** An anchor belongs to its rhythm, and a tick made under the other rhythm is worked out again. */
function fitToRhythm(merged: Chore, rhythm: Chore, dates: Chore, base: HomeRecord): Partial<Chore> {
  const anchorDay = rhythm.recurrence === dates.recurrence ? merged.anchorDay : rhythm.anchorDay;
  const tickedAt = rhythm !== dates && newTick(dates, base);
  if (!tickedAt || !dates.prevDueDate) return { anchorDay };
  const beforeTick = { ...merged, anchorDay, dueDate: dates.prevDueDate };
  return { anchorDay, dueDate: nextDueDate(beforeTick, dayOf(new Date(tickedAt))) };
}

/** Whether a deletion holds against a change that was made without knowing of it. */
function stands(tombstone: HomeRecord, cause: DeletionCause, live: HomeRecord, base?: HomeRecord): boolean {
  const wasMovedOut = !agree(live, tombstone, ['roomId']) && !(base && agree(live, base, ['roomId']));
  return cause === 'byHand' || (cause === 'withRoom' && !wasMovedOut);
}

/** Whether `merged` is deleted, as `side` has it. A tombstone's cause and room go with that. */
const withFateOf = <T extends HomeRecord>(side: T, merged: T): T => ({
  ...merged,
  deleted: isDeleted(side),
  ...(isChore(side) && { suggestionId: side.suggestionId }),
  ...(isChore(side) && side.deleted && { roomId: side.roomId }),
});

function settleDeletion<T extends HomeRecord>(
  merged: T,
  mine: T,
  theirs: T,
  theirCause: DeletionCause,
  base?: T,
): T {
  if (isDeleted(mine) && isDeleted(theirs))
    return DELETION_CAUSES.indexOf(causeOf(mine)) > DELETION_CAUSES.indexOf(theirCause) ? mine : theirs;
  if (isDeleted(mine)) return withFateOf(stands(mine, causeOf(mine), theirs, base) ? mine : theirs, merged);
  if (isDeleted(theirs)) return stands(theirs, theirCause, mine, base) ? theirs : withFateOf(mine, merged);
  return merged;
}

/**
 * Rebuilds this device's unsent change on the server's newer version of the record, so that sending it takes
 * nothing from anyone. With no base to compare with, the later version wins whole.
 */
export function rebase<T extends HomeRecord>(
  local: LocalRecord<T>,
  theirs: T,
  wentWithRoom = false,
): LocalRecord<T> {
  const { record: mine, offered = [] } = local;
  if (compareVersions(mine, theirs) === 0) return { record: theirs, queued: false };
  if (local.base && compareVersions(theirs, local.base) <= 0) return local;

  const base = local.base === null ? offered[0] : local.base;
  const merged = base ? mergeThings(base, offered, mine, theirs) : later(mine, theirs);
  const result = settleDeletion(merged, mine, theirs, causeOf(theirs, wentWithRoom), base);
  if (hasSameContent(result, theirs)) return { record: theirs, queued: false };

  const isAsItWas = hasSameContent(result, mine) && mine.updatedAt > theirs.updatedAt;
  return {
    record: isAsItWas ? mine : revise(later(mine, theirs), result, LONG_AGO),
    queued: true,
    base: theirs,
  };
}
