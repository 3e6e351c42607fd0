import { type Day, shiftDay } from '../calendar/days';
import { periodOf, rhythmOf } from '../calendar/rhythm';
import { hasSetDays } from '../calendar/setDays';
import { dayOfTick, isDoneToday, ticksOf } from '../chore/state';
import type { TickTerms } from '../chore/ticking';
import type { Home } from '../home/home';
import { dueOn, pausedUntil, stateIn } from '../home/pausing';
import { creditFor } from '../home/people';
import type { Chore } from '../records/records';

/** Whether Done yesterday would be true and useful. It is for a chore that is due, or was ticked today. */
export function canBeDoneYesterday(home: Home, chore: Chore, today: Day): boolean {
  const isStruck = isDoneToday(chore, today);
  if (!isStruck && stateIn(home, chore, today) !== 'due') return false;
  const ticksOn = (day: Day) => ticksOf(chore).filter((each) => dayOfTick(each) === day).length;
  const cameDue = dueOn(home, { ...chore, dueDate: (isStruck && chore.prevDueDate) || chore.dueDate });
  return (
    ticksOn(shiftDay(today, -1)) === 0 && ticksOn(today) < 2 && !(periodOf(chore) === 1 && cameDue >= today)
  );
}

/** Once a pause is over, a tick answers the set day that the chore came back on, even ahead of that day. */
export function tickTerms(home: Home, chore: Chore, today: Day, personId?: string): TickTerms {
  const isBack = hasSetDays(rhythmOf(chore)) && pausedUntil(home, today, chore.roomId) === null;
  return { due: isBack ? dueOn(home, chore) : undefined, doneBy: creditFor(home, chore, personId) };
}
