import { type Day, dayOf, shiftDay } from '../calendar/days';
import { keptWeekday, nextTurn } from '../calendar/rhythm';
import { isFinished, setDate } from '../chore/ticking';
import type { Home } from '../home/home';
import { dueOn } from '../home/pausing';
import { storyOf } from '../merge/facts';
import type { Chore } from '../records/records';

export type Postponement = 'tomorrow' | 'nextWeek' | 'skip';

/** The ways to put a chore off, and the date that each leads to. They move one turn, and never the series. */
export function postponements(home: Home, chore: Chore, today: Day): { kind: Postponement; day: Day }[] {
  if (isFinished(chore)) return [];
  const due = dueOn(home, chore);
  const skipDay = chore.recurrence === 'once' ? null : nextTurn(storyOf(chore).values, today, due);
  const fixed: { kind: Postponement; day: Day }[] = [{ kind: 'tomorrow', day: shiftDay(today, 1) }];
  if (keptWeekday(chore) === null) fixed.push({ kind: 'nextWeek', day: shiftDay(today, 7) });
  const ways = fixed.filter(({ day }) => day > due && day !== skipDay);
  return skipDay ? [...ways, { kind: 'skip', day: skipDay }] : ways;
}

export function postpone(home: Home, chore: Chore, kind: Postponement, now: Date): Chore | null {
  const day = postponements(home, chore, dayOf(now)).find((way) => way.kind === kind)?.day;
  return day ? setDate(chore, day, now) : null;
}
