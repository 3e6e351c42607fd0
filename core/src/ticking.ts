import { type Day, dayOf, shiftDay } from './days';
import { anchorOf, nextDueDate } from './dueDates';
import type { Chore } from './records';
import { revise } from './versions';

export type ChoreState = 'due' | 'upcoming' | 'done';

type Ticked = Chore & { lastDoneAt: string; prevDueDate: Day };

export const NO_TICK = { lastDoneAt: null, lastDoneBy: null, prevDueDate: null } as const;

const isTicked = (chore: Chore): chore is Ticked => chore.lastDoneAt !== null && chore.prevDueDate !== null;

/** A ticked one-off: it will never be due again. */
export const isFinished = (chore: Chore): chore is Ticked => chore.recurrence === 'once' && isTicked(chore);

/** A finished chore stays on the page until local midnight. */
export const hasExpired = (chore: Chore, today: Day): boolean =>
  isFinished(chore) && dayOf(new Date(chore.lastDoneAt)) < today;

export function choreState(chore: Chore, today: Day): ChoreState {
  if (isFinished(chore)) return 'done';
  if (chore.dueDate <= today) return 'due';
  return isTicked(chore) ? 'done' : 'upcoming';
}

/** The day of the tick that stands, if the chore is done on `today`. */
export const doneOn = (chore: Chore, today: Day): Day | null =>
  isTicked(chore) && choreState(chore, today) === 'done' ? dayOf(new Date(chore.lastDoneAt)) : null;

export function tick(chore: Chore, deviceId: string, now: Date): Chore {
  const today = dayOf(now);
  return revise(
    chore,
    {
      lastDoneAt: now.toISOString(),
      lastDoneBy: deviceId,
      // Two ticks on one day are taken back together.
      prevDueDate: doneOn(chore, today) === today ? chore.prevDueDate : chore.dueDate,
      dueDate: nextDueDate(chore, today),
      anchorDay: anchorOf(chore),
    },
    now,
  );
}

export const dateBeforeTick = (chore: Chore): Day => chore.prevDueDate ?? chore.dueDate;

export const untick = (chore: Chore, now: Date): Chore =>
  revise(chore, { ...NO_TICK, dueDate: dateBeforeTick(chore) }, now);

/** A tick that was moved to yesterday has no time of its own, and carries this one. */
export const endOfDay = (day: Day): Date => new Date(`${day}T23:59:59.999`);

/** The date that today's tick would have given yesterday. Null if it is the same, or there is no such tick. */
export function dateIfDoneYesterday(chore: Chore, today: Day): Day | null {
  if (doneOn(chore, today) !== today) return null;
  const day = nextDueDate({ ...chore, dueDate: dateBeforeTick(chore) }, shiftDay(today, -1));
  return day === chore.dueDate ? null : day;
}

export function backdateTick(chore: Chore, now: Date): Chore | null {
  const today = dayOf(now);
  const dueDate = dateIfDoneYesterday(chore, today);
  return dueDate
    ? revise(chore, { dueDate, lastDoneAt: endOfDay(shiftDay(today, -1)).toISOString() }, now)
    : null;
}
