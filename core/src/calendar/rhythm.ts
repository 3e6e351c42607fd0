import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';
import type { Chore, Recurrence } from '../records/records';
import { type Day, dayOf, dayOfMonth, daysBetween, laterDay, noonOf, shiftDay, weekdayOf } from './days';

type Rhythm = Pick<Chore, 'recurrence' | 'interval' | 'anchorDay' | 'dueDate'> & { seriesDay?: Day };

export const countsInMonths = (recurrence: Recurrence): boolean =>
  recurrence === 'monthly' || recurrence === 'yearly';

const DAYS_IN = { once: Infinity, daily: 1, weekly: 7, monthly: 30.44, yearly: 365.25 };
const MONTHS_IN = { once: 0, daily: 0, weekly: 0, monthly: 1, yearly: 12 };

/** In days, and for months on average. */
export const periodOf = ({ recurrence, interval }: Rhythm): number => DAYS_IN[recurrence] * interval;

export const monthsIn = ({ recurrence, interval }: Rhythm): number => MONTHS_IN[recurrence] * interval;

export function anchorFor(recurrence: Recurrence, dueDate: Day, keepsWeekday = false): number | null {
  if (recurrence === 'weekly') return keepsWeekday ? weekdayOf(dueDate) : null;
  return countsInMonths(recurrence) ? dayOfMonth(dueDate) : null;
}

/** The anchor that a chore must carry once its date is no longer the one that implies it. */
export const anchorOf = (chore: Rhythm): number | null =>
  chore.anchorDay ?? anchorFor(chore.recurrence, chore.dueDate);

/** The weekday that a weekly chore is kept to, if it is. */
export const keptWeekday = ({ recurrence, anchorDay }: Rhythm): number | null =>
  recurrence === 'weekly' && anchorDay !== null && anchorDay <= 7 ? anchorDay : null;

/** For a chore kept to a weekday, the last such day on or before its date. */
export function seriesDayOf(rhythm: Rhythm): Day | undefined {
  const weekday = keptWeekday(rhythm);
  return weekday ? shiftDay(rhythm.dueDate, -((weekdayOf(rhythm.dueDate) - weekday + 7) % 7)) : undefined;
}

const nextInSeries = (start: Day, step: number, after: Day): Day =>
  shiftDay(start, (Math.floor(daysBetween(start, after) / step) + 1) * step);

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

export function nextDueDate(rhythm: Rhythm, tickedOn: Day): Day {
  const { recurrence, anchorDay, dueDate, seriesDay = seriesDayOf(rhythm) } = rhythm;
  if (recurrence === 'once') return dueDate;
  const from = laterDay(tickedOn, dueDate);
  if (countsInMonths(recurrence))
    return anchorAfterTick(from, monthsIn(rhythm), anchorDay ?? dayOfMonth(dueDate), tickedOn);
  return recurrence === 'weekly' && seriesDay
    ? nextInSeries(seriesDay, periodOf(rhythm), from)
    : shiftDay(from, periodOf(rhythm));
}

/** Where skipping leads: the first of the chore's series after `today` and `due`, or with none where a tick would. */
export function nextTurn(rhythm: Rhythm, today: Day, due: Day): Day {
  const after = laterDay(today, due);
  if (!countsInMonths(rhythm.recurrence)) return nextDueDate(rhythm, after);
  const { dueDate } = rhythm;
  const anchorDay = rhythm.anchorDay ?? dayOfMonth(dueDate);
  // A turn that was put off may have slipped into the next month.
  const start = anchorIn(dueDate, 0, anchorDay) > dueDate ? -1 : 0;
  const monthsPassed = differenceInCalendarMonths(noonOf(after), noonOf(dueDate)) - start;
  const months = start + Math.floor(monthsPassed / monthsIn(rhythm)) * monthsIn(rhythm);
  const day = anchorIn(dueDate, months, anchorDay);
  return day > after ? day : anchorIn(dueDate, months + monthsIn(rhythm), anchorDay);
}
