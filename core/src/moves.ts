import { type Day, dayOf, laterDay, shiftDay } from './days';
import { nextDueDate } from './dueDates';
import type { Chore } from './records';
import { storyOf } from './sync/story';
import { choreState, setDate } from './ticking';

export type Postponement = 'tomorrow' | 'nextWeek' | 'skip';

/** The ways to put off a chore that is not done, and the date that each leads to. */
export function postponements(chore: Chore, today: Day): { kind: Postponement; day: Day }[] {
  if (choreState(chore, today) === 'done') return [];
  const from = laterDay(today, chore.dueDate);
  const skip =
    chore.recurrence === 'once'
      ? []
      : [{ kind: 'skip' as const, day: nextDueDate(storyOf(chore).values, today) }];
  return [
    { kind: 'tomorrow', day: shiftDay(from, 1) },
    { kind: 'nextWeek', day: shiftDay(from, 7) },
    ...skip,
  ];
}

export function postpone(chore: Chore, kind: Postponement, now: Date): Chore | null {
  const day = postponements(chore, dayOf(now)).find((way) => way.kind === kind)?.day;
  return day ? setDate(chore, day, now) : null;
}
