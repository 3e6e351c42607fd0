import { type Day, dayOfMonth, daysBetween, daysInMonthOf, shiftDay } from '../calendar/days';
import { monthsIn, periodOf, type Rhythm } from '../calendar/rhythm';
import { hasSetDays, setDayFrom } from '../calendar/setDays';

/** How many days ahead the load is counted. */
const HORIZON = 120;

/** How many chores each coming day holds. Days are counted from today. */
export function createLoad(today: Day) {
  const counts = new Array<number>(HORIZON).fill(0);
  const months: { start: number; length: number }[] = [];
  for (let start = 1 - dayOfMonth(today); start < HORIZON;) {
    const length = daysInMonthOf(shiftDay(today, start));
    months.push({ start, length });
    start += length;
  }

  /** The days on which a chore comes, if it first comes on day `first` and is ticked each time. */
  function daysOf(rhythm: Rhythm, first: number): number[] {
    const days: number[] = [];
    if (hasSetDays(rhythm)) {
      for (
        let day = first;
        day < HORIZON;
        day = daysBetween(today, setDayFrom(rhythm, shiftDay(today, day + 1)))
      )
        days.push(day);
      return days;
    }
    const step = monthsIn(rhythm);
    if (step === 0) for (let day = first; day < HORIZON; day += periodOf(rhythm)) days.push(day);
    if (step === 0 || first >= HORIZON) return days;

    const firstMonth = months.findIndex(({ start, length }) => first < start + length);
    const anchor = rhythm.monthDay ?? first - (months[firstMonth]?.start ?? 0) + 1;
    const later = months
      .filter((_, index) => index > firstMonth && (index - firstMonth) % step === 0)
      .map(({ start, length }) => start + Math.min(anchor, length) - 1);
    return [first, ...later.filter((day) => day < HORIZON)];
  }

  return {
    daysOf,
    add: (days: number[]) => days.forEach((day) => (counts[day] = (counts[day] ?? 0) + 1)),
    /** Which of the first `among` of these sets of days is the emptiest on average; the first, on a tie. */
    emptiest(choices: number[][], among: number): number {
      let [best, least] = [0, Infinity];
      for (let index = 0; index < among; index++) {
        const days = choices[index] ?? [];
        let sum = 0;
        for (let at = 0; at < days.length; at++) sum += counts[days[at] ?? 0] ?? 0;
        if (sum / days.length < least) [best, least] = [index, sum / days.length];
      }
      return best;
    },
  };
}
