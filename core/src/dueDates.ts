import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';
import { type Day, dayOf, dayOfMonth, daysBetween, laterDay, noonOf, shiftDay } from './days';
import type { Chore, Recurrence } from './records';

type Rhythm = Pick<Chore, 'recurrence' | 'interval' | 'anchorDay' | 'dueDate'>;

export const anchorFor = (recurrence: Recurrence, dueDate: Day): number | null =>
  recurrence === 'monthly' || recurrence === 'yearly' ? dayOfMonth(dueDate) : null;

/** The anchor day, clamped to its month, that lies nearest `target`; the earlier on a tie. */
function nearestAnchor(target: Date, anchorDay: number): Day {
  const distance = (day: Day) => Math.abs(daysBetween(dayOf(target), day));
  return [-1, 0, 1]
    .map((offset) => addMonths(target, offset))
    .map((month) => dayOf(setDate(month, Math.min(anchorDay, getDaysInMonth(month)))))
    .reduce((nearest, day) => (distance(day) < distance(nearest) ? day : nearest));
}

export function nextDueDate({ recurrence, interval, anchorDay, dueDate }: Rhythm, today: Day): Day {
  const from = laterDay(today, dueDate);
  switch (recurrence) {
    case 'once':
      return dueDate;
    case 'daily':
      return shiftDay(from, interval);
    case 'weekly':
      return shiftDay(from, interval * 7);
    case 'monthly':
    case 'yearly': {
      const months = recurrence === 'yearly' ? interval * 12 : interval;
      return nearestAnchor(addMonths(noonOf(from), months), anchorDay ?? dayOfMonth(dueDate));
    }
  }
}
