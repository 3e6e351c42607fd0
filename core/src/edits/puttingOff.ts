import { type Day, dayOf, laterDay, shiftDay } from '../calendar/days';
import { nextTurn, rhythmOf } from '../calendar/rhythm';
import { isFinished } from '../chore/state';
import { moveTo } from '../chore/steps';
import type { Home } from '../home/home';
import { dueOn } from '../home/pausing';
import type { Author } from '../merge/revise';
import type { Chore } from '../records/records';

export type Postponement = 'tomorrow' | 'nextWeek' | 'skip';

/** The ways to put a chore off, and the date that each leads to. They move one turn, and never the series. */
export function postponements(home: Home, chore: Chore, today: Day): { kind: Postponement; day: Day }[] {
  if (isFinished(chore)) return [];
  const [due, rhythm] = [dueOn(home, chore), rhythmOf(chore)];
  const skipDay = chore.recurrence === 'once' ? null : nextTurn(rhythm, chore.dueDate, laterDay(today, due));
  const fixed: { kind: Postponement; day: Day }[] = [{ kind: 'tomorrow', day: shiftDay(today, 1) }];
  if (!rhythm.weekdays) fixed.push({ kind: 'nextWeek', day: shiftDay(today, 7) });
  const ways = fixed.filter(({ day }) => day > due && day !== skipDay);
  return skipDay ? [...ways, { kind: 'skip', day: skipDay }] : ways;
}

export function postpone(home: Home, chore: Chore, kind: Postponement, author: Author): Chore | null {
  const day = postponements(home, chore, dayOf(author.now)).find((way) => way.kind === kind)?.day;
  return day ? moveTo(chore, 'putOff', day, author) : null;
}
