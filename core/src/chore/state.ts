import { type Day, DAY_MS, dayOf, daysBetween, shiftDay } from '../calendar/days';
import { dateFields, type Dates, readDates, standingTicks, type Tick } from '../merge/dates';
import { type Facts, factsOf, hasFacts } from '../merge/facts';
import { recordOf } from '../merge/outcome';
import { unpack } from '../merge/packing';
import type { Chore } from '../records/records';

export type ChoreState = 'due' | 'upcoming' | 'done';

/** Time zones can put a tick this far ahead of its reader. Any further, and its clock was wrong. */
const MOST_DAYS_AHEAD = 2;

export const datesOn = (facts: Facts<Chore>, today: Day): Dates =>
  readDates(facts, shiftDay(today, MOST_DAYS_AHEAD));

const believed = new WeakMap<Chore, { today: Day; chore: Chore }>();

/** The chore as it is shown: a tick from a wrong clock hides nothing. It is not erased, since ours may be the wrong one. */
export function asOf(chore: Chore, today: Day): Chore {
  if (chore.lastDoneAt === null || chore.lastDoneAt.slice(0, 10) <= today) return chore;
  if (believed.get(chore)?.today !== today) {
    const facts = factsOf('chores', chore);
    const fields = dateFields(datesOn(facts, today));
    const isBelieved = fields.lastDoneAt === chore.lastDoneAt;
    believed.set(chore, { today, chore: isBelieved ? chore : { ...recordOf('chores', facts), ...fields } });
  }
  return believed.get(chore)?.chore ?? chore;
}

const ticksByChore = new WeakMap<Chore, Tick[]>();

/** The ticks that stand, the newest first. Pages ask this of every chore, so it reads no other facts. */
export function ticksOf(chore: Chore): Tick[] {
  const ticks =
    ticksByChore.get(chore) ??
    standingTicks(
      hasFacts(chore) ? unpack(chore.facts.ticks, chore.facts.devices) : factsOf('chores', chore).ticks,
    );
  ticksByChore.set(chore, ticks);
  return ticks;
}

/** A tick keeps the day on which it was made, wherever it is read. */
export const dayOfTick = ({ day, at }: Tick): Day => day ?? dayOf(new Date(at));

const isTicked = (chore: Chore) => chore.lastDoneAt !== null && chore.prevDueDate !== null;

/** A ticked one-off: it will never be due again. */
export const isFinished = (chore: Chore): boolean => chore.recurrence === 'once' && isTicked(chore);

export function choreState(chore: Chore, today: Day): ChoreState {
  if (isFinished(chore)) return 'done';
  if (chore.dueDate <= today) return 'due';
  return isTicked(chore) ? 'done' : 'upcoming';
}

/** The tick that strikes the row, if the chore is done on `today`. */
export function strikingTick(chore: Chore, today: Day): Tick | undefined {
  if (choreState(chore, today) !== 'done') return undefined;
  const at = Date.parse(chore.lastDoneAt ?? '');
  return ticksOf(chore).find((tick) => tick.at === at && tick.by === chore.lastDoneBy);
}

export function doneOn(chore: Chore, today: Day): Day | null {
  const tick = strikingTick(chore, today);
  return tick ? dayOfTick(tick) : null;
}

/** Most ticks are too old to be today's in any time zone, which is quicker to see. */
export const isDoneToday = (chore: Chore, today: Day): boolean =>
  Date.parse(chore.lastDoneAt ?? '') > Date.parse(today) - DAY_MS && doneOn(chore, today) === today;

/** A finished chore stays on the page until local midnight. */
export const hasExpired = (chore: Chore, today: Day): boolean =>
  isFinished(chore) && (doneOn(chore, today) ?? today) < today;

/** The last few days on which the chore was done, the latest first. */
export function daysDone(chore: Chore, today: Day): Day[] {
  const days = ticksOf(chore).map(dayOfTick);
  return [...new Set(days)]
    .filter((day) => daysBetween(today, day) <= MOST_DAYS_AHEAD)
    .sort()
    .reverse();
}
