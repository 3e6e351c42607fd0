import { type Day, dayOf } from './days';
import { anchorFor, nextDueDate } from './dueDates';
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

export const tick = (chore: Chore, deviceId: string, now: Date): Chore =>
  revise(
    chore,
    {
      lastDoneAt: now.toISOString(),
      lastDoneBy: deviceId,
      prevDueDate: chore.dueDate,
      dueDate: nextDueDate(chore, dayOf(now)),
      anchorDay: chore.anchorDay ?? anchorFor(chore.recurrence, chore.dueDate),
    },
    now,
  );

export const untick = (chore: Chore, now: Date): Chore =>
  revise(chore, { ...NO_TICK, dueDate: chore.prevDueDate ?? chore.dueDate }, now);

/** Reverses one tick. If the chore was already done `before` it, that earlier tick comes back. */
export function undoTick(chore: Chore, before: Chore, now: Date): Chore {
  if (choreState(before, dayOf(now)) !== 'done') return untick(chore, now);
  const { dueDate, prevDueDate, lastDoneAt, lastDoneBy } = before;
  return revise(chore, { dueDate, prevDueDate, lastDoneAt, lastDoneBy }, now);
}
