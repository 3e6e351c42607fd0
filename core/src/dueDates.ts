import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';
import { type Day, dayOf, dayOfMonth, daysBetween, laterDay, noonOf, shiftDay, weekdayOf } from './days';
import type { Chore, Recurrence } from './records';

type Rhythm = Pick<Chore, 'recurrence' | 'interval' | 'anchorDay' | 'dueDate'> & { seriesDay?: Day };

export const countsInMonths = (recurrence: Recurrence): boolean =>
  recurrence === 'monthly' || recurrence === 'yearly';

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

/** The anchor day, clamped to its month, that lies nearest `target`; the earlier on a tie. */
function nearestAnchor(target: Date, anchorDay: number): Day {
  const distance = (day: Day) => Math.abs(daysBetween(dayOf(target), day));
  return [-1, 0, 1]
    .map((offset) => addMonths(target, offset))
    .map((month) => dayOf(setDate(month, Math.min(anchorDay, getDaysInMonth(month)))))
    .reduce((nearest, day) => (distance(day) < distance(nearest) ? day : nearest));
}

export function nextDueDate(rhythm: Rhythm, today: Day): Day {
  const { recurrence, interval, anchorDay, dueDate } = rhythm;
  const { seriesDay = seriesDayOf(rhythm) } = rhythm;
  const from = laterDay(today, dueDate);
  switch (recurrence) {
    case 'once':
      return dueDate;
    case 'daily':
      return shiftDay(from, interval);
    case 'weekly':
      return seriesDay ? nextInSeries(seriesDay, interval * 7, from) : shiftDay(from, interval * 7);
    case 'monthly':
    case 'yearly': {
      const months = recurrence === 'yearly' ? interval * 12 : interval;
      return nearestAnchor(addMonths(noonOf(from), months), anchorDay ?? dayOfMonth(dueDate));
    }
  }
}
