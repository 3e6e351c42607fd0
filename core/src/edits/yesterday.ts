import { type Day, shiftDay } from '../calendar/days';
import { periodOf } from '../calendar/rhythm';
import { dayOfTick, isDoneToday, ticksOf } from '../chore/state';
import type { Home } from '../home/home';
import { dueOn, stateIn } from '../home/pausing';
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
