import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';
import type { Recurrence } from '../records/facts';
import type { Chore } from '../records/records';
import { type Day, dayOf, dayOfMonth, daysBetween, laterDay, noonOf, shiftDay } from './days';
import { hasSetDays, setDayFrom, type SetDays } from './setDays';

/** How a chore repeats. It has only the parts that count under its unit. */
export type Rhythm = Pick<Chore, 'recurrence' | 'monthDay'> & SetDays;

export const countsInMonths = (recurrence: Recurrence): boolean =>
  recurrence === 'monthly' || recurrence === 'yearly';

const DAYS_IN = { once: Infinity, daily: 1, weekly: 7, monthly: 30.44, yearly: 365.25 };
const MONTHS_IN = { once: 0, daily: 0, weekly: 0, monthly: 1, yearly: 12 };

/** In days, and for months on average. */
export const periodOf = ({ recurrence, interval }: Rhythm): number => DAYS_IN[recurrence] * interval;

export const monthsIn = ({ recurrence, interval }: Rhythm): number => MONTHS_IN[recurrence] * interval;

/** The spec's one field for a rhythm's days. It has no way to say "the first Saturday". */
export function anchorDayOf({ recurrence, monthDay, weekdays, nthWeekday }: Rhythm): number | null {
  if (recurrence === 'weekly') return weekdays?.[0] ?? null;
  return countsInMonths(recurrence) && !(recurrence === 'monthly' && nthWeekday) ? (monthDay ?? null) : null;
}

/** `anchorDay` has the last word, since a program that knows only the spec may have changed it. */
export function rhythmOf({
  recurrence,
  interval,
  anchorDay,
  weekdays,
  nthWeekday,
  seriesStart,
}: Chore): Rhythm {
  if (anchorDay === null)
    return recurrence === 'monthly' && nthWeekday
      ? { recurrence, interval, nthWeekday, seriesStart }
      : { recurrence, interval };
  if (countsInMonths(recurrence)) return { recurrence, interval, monthDay: anchorDay };
  if (recurrence !== 'weekly' || anchorDay > 7) return { recurrence, interval };
  return {
    recurrence,
    interval,
    weekdays: weekdays?.includes(anchorDay) ? weekdays : [anchorDay],
    seriesStart,
  };
}

/** The rhythm with what it leaves open taken from `due`, so that it no longer depends on the date. */
export function anchoredAt(rhythm: Rhythm, due: Day): Rhythm {
  if (hasSetDays(rhythm))
    return { ...rhythm, seriesStart: rhythm.seriesStart ?? setDayFrom(rhythm, due, -1) };
  return countsInMonths(rhythm.recurrence)
    ? { ...rhythm, monthDay: rhythm.monthDay ?? dayOfMonth(due) }
    : rhythm;
}

export const seriesOf = (chore: Chore): Rhythm => anchoredAt(rhythmOf(chore), chore.dueDate);

/** The anchor day, clamped to the length of the month that is `months` after that of `day`. */
function anchorIn(day: Day, months: number, anchorDay: number): Day {
  const month = addMonths(noonOf(day), months);
  return dayOf(setDate(month, Math.min(anchorDay, getDaysInMonth(month))));
}

/** In the month where the spec's sum falls, unless the month before has it as near, or that is within a week. */
function anchorAfterTick(from: Day, months: number, anchorDay: number, tickedOn: Day): Day {
  const sum = dayOf(addMonths(noonOf(from), months));
  const distance = (offset: number) => Math.abs(daysBetween(sum, anchorIn(sum, offset, anchorDay)));
  const offset = distance(-1) <= distance(0) ? -1 : 0;
  const day = anchorIn(sum, offset, anchorDay);
  return daysBetween(tickedOn, day) < 7 ? anchorIn(sum, offset + 1, anchorDay) : day;
}

/** Where a tick leads. */
export function nextDueDate(rhythm: Rhythm, due: Day, tickedOn: Day): Day {
  if (rhythm.recurrence === 'once') return due;
  const series = anchoredAt(rhythm, due);
  const from = laterDay(tickedOn, due);
  if (series.monthDay) return anchorAfterTick(from, monthsIn(rhythm), series.monthDay, tickedOn);
  if (!hasSetDays(series)) return shiftDay(from, periodOf(rhythm));
  // A late tick on the eve of a set day counts for that day too, unless the last one was only just now.
  const next = nextTurn(series, due, from);
  const isEve = tickedOn > due && daysBetween(tickedOn, next) === 1;
  return isEve && daysBetween(setDayFrom(series, tickedOn, -1), tickedOn) > 1
    ? nextTurn(series, due, next)
    : next;
}

/** Where skipping leads: the first of the series after the day `after`, or with no series where a tick then would. */
export function nextTurn(rhythm: Rhythm, dueDate: Day, after: Day): Day {
  const series = anchoredAt(rhythm, dueDate);
  const anchorDay = series.monthDay;
  if (hasSetDays(series)) return setDayFrom(series, shiftDay(after, 1));
  if (!anchorDay) return shiftDay(after, periodOf(rhythm));
  // A turn that was put off may have slipped into the next month.
  const start = anchorIn(dueDate, 0, anchorDay) > dueDate ? -1 : 0;
  const monthsPassed = differenceInCalendarMonths(noonOf(after), noonOf(dueDate)) - start;
  const months = start + Math.floor(monthsPassed / monthsIn(rhythm)) * monthsIn(rhythm);
  const day = anchorIn(dueDate, months, anchorDay);
  return day > after ? day : anchorIn(dueDate, months + monthsIn(rhythm), anchorDay);
}

/** A quick test, which spares a forecast of the coming days most of its arithmetic. */
export const canReturnWithinAWeek = (chore: Chore): boolean =>
  periodOf(chore) < 7 || hasSetDays(rhythmOf(chore));
