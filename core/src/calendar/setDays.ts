import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { type Chore, LAST_WEEK } from '../records/records';
import {
  type Day,
  dayNumber,
  dayNumbered,
  dayOf,
  dayOfMonth,
  daysBetween,
  daysInMonthOf,
  noonOf,
  shiftDay,
  weekdayOf,
} from './days';

/** With no `seriesStart`, every week or month is in the series. */
export type SetDays = Pick<Chore, 'interval' | 'weekdays' | 'nthWeekday' | 'seriesStart'>;
export type NthWeekday = NonNullable<Chore['nthWeekday']>;

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const hasSetDays = ({ weekdays, nthWeekday }: SetDays): boolean => Boolean(weekdays ?? nthWeekday);

/** Weeks start on Monday on every device. Day 0 was a Thursday. */
const weekOf = (number: number) => Math.floor((number + 3) / 7);

function nthWeekdayIn(month: Date, [week, weekday]: NthWeekday): Day {
  const first = `${dayOf(month).slice(0, 8)}01`;
  const weekStart = shiftDay(first, week === LAST_WEEK ? daysInMonthOf(first) - 7 : 7 * (week - 1));
  return shiftDay(weekStart, (weekday - weekdayOf(weekStart) + 7) % 7);
}

/**
 * The first set day from `day` on, or with a `direction` of -1 the latest up to it. For a rhythm with no set days it
 * is `day` itself. Ticks, skips, pauses, lateness and forecasts all ask this.
 */
export function setDayFrom(
  { interval, weekdays, nthWeekday, seriesStart }: SetDays,
  day: Day,
  direction: 1 | -1 = 1,
): Day {
  for (let days = 0; weekdays && days <= 7 * interval; days++) {
    const number = dayNumber(day) + direction * days;
    const weeks = seriesStart ? weekOf(number) - weekOf(dayNumber(seriesStart)) : 0;
    if (weeks % interval === 0 && weekdays.includes(number + 4 - 7 * weekOf(number)))
      return dayNumbered(number);
  }
  for (let offset = 0; nthWeekday && offset <= interval; offset++) {
    const month = addMonths(noonOf(day), direction * offset);
    const months = seriesStart ? differenceInCalendarMonths(month, noonOf(seriesStart)) : 0;
    const found = months % interval === 0 && nthWeekdayIn(month, nthWeekday);
    if (found && direction * daysBetween(day, found) >= 0) return found;
  }
  return day;
}

/** What a date is in its month. A fifth is the last, and a fourth can be the last as well. */
export function nthWeekdaysOf(day: Day): NthWeekday[] {
  const week = Math.ceil(dayOfMonth(day) / 7);
  const weeks = [
    ...(week < 5 ? [week] : []),
    ...(dayOfMonth(day) + 7 > daysInMonthOf(day) ? [LAST_WEEK] : []),
  ];
  return weeks.map((each) => [each, weekdayOf(day)] as NthWeekday);
}
