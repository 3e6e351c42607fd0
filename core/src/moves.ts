import { type Day, dayOf, laterDay, shiftDay } from './days';
import { anchorOf, nextDueDate } from './dueDates';
import type { Chore } from './records';
import { choreState } from './ticking';
import { revise } from './versions';

export type Postponement = 'tomorrow' | 'nextWeek' | 'skip';

/** The ways to put off a chore that is not done, and the date that each leads to. */
export function postponements(chore: Chore, today: Day): { kind: Postponement; day: Day }[] {
  if (choreState(chore, today) === 'done') return [];
  const from = laterDay(today, chore.dueDate);
  const skip = chore.recurrence === 'once' ? [] : [{ kind: 'skip' as const, day: nextDueDate(chore, today) }];
  return [
    { kind: 'tomorrow', day: shiftDay(from, 1) },
    { kind: 'nextWeek', day: shiftDay(from, 7) },
    ...skip,
  ];
}

/** With no `prevDueDate` it isn't struck through, and `lastDoneAt` still says that it has been done before. */
export const moveTo = (chore: Chore, dueDate: Day, now: Date, anchorDay = anchorOf(chore)): Chore =>
  revise(chore, { dueDate, prevDueDate: null, anchorDay }, now);

export function postpone(chore: Chore, kind: Postponement, now: Date): Chore | null {
  const day = postponements(chore, dayOf(now)).find((way) => way.kind === kind)?.day;
  return day ? moveTo(chore, day, now) : null;
}
