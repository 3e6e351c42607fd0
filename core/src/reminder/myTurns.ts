import { type Day, LAST_DAY, laterDay, shiftDay } from '../calendar/days';
import { canReturnWithinAWeek, nextDueDate, seriesOf } from '../calendar/rhythm';
import { isFinished } from '../chore/state';
import type { Home } from '../home/home';
import { dueOn } from '../home/pausing';
import { mineOf, takersOf, turnOf } from '../home/people';
import { liveChores } from '../home/views';
import type { Chore } from '../records/records';

/**
 * What is Mine on the days ahead. A closed phone can't hear a turn pass, so the others are expected to tick on time.
 * No turn comes before its chore's own date, which spares most chores from having their turns worked out.
 */
export function myTurns(home: Home, personId: string | undefined, today: Day) {
  const chores = liveChores(home, today).filter((chore) => !isFinished(chore));
  const [isMine, weekOn] = [mineOf(personId), shiftDay(today, 7)];

  function myDayUpTo(chore: Chore, last: Day): Day | null {
    let due = dueOn(home, chore);
    if (due > last) return null;
    if (isMine(turnOf(home, chore))) return due;
    if (last <= today || (last < weekOn && !canReturnWithinAWeek(chore))) return null;
    const place = chore.recurrence === 'once' ? -1 : takersOf(home, chore).findIndex(isMine);
    for (let turn = 0; turn < place && due <= last; turn++)
      due = nextDueDate(seriesOf(chore), due, laterDay(due, today));
    return place > 0 && due <= last ? due : null;
  }

  return {
    firstDay(): Day | null {
      let first: Day | null = null;
      for (const chore of chores) {
        first = myDayUpTo(chore, first ?? LAST_DAY) ?? first;
        // Any day up to today is as good as another.
        if (first !== null && first <= today) break;
      }
      return first;
    },
    dueBy: (day: Day): Chore[] => chores.filter((chore) => myDayUpTo(chore, day) !== null),
  };
}
