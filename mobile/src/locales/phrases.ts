import {
  type Chore,
  choreState,
  type Day,
  daysBetween,
  isFinished,
  LIMITS,
  noonOf,
  type PlannedReminder,
  type Problem,
} from '@room-based-chore/core';
import { format } from 'date-fns/format';
import { t } from '.';

const ROOMS_NAMED = 3;

export const fullDate = (day: Day): string => format(noonOf(day), 'EEE d MMM yyyy');

export const dayAndTime = (at: Date): string => format(at, 'EEE d MMM, HH:mm');

export function comingDay(day: Day, today: Day): string {
  if (daysBetween(today, day) === 1) return t('room.tomorrow');
  return format(noonOf(day), day.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM yyyy');
}

export const rhythmOf = ({ recurrence, interval: count }: Pick<Chore, 'recurrence' | 'interval'>): string =>
  recurrence === 'once' || count === 1
    ? t(`recurrence.${recurrence}`)
    : t('rhythm', { count, unit: t(`unit.${recurrence}`, { count }) });

export const lateness = (chore: Chore, today: Day): string | null =>
  choreState(chore, today) === 'due' && chore.dueDate < today
    ? t('room.late', { count: daysBetween(chore.dueDate, today) })
    : null;

export function scheduleOf(chore: Chore, today: Day): string {
  if (choreState(chore, today) === 'due') return rhythmOf(chore);
  const when = isFinished(chore)
    ? t('room.doneToday')
    : t('room.next', { day: comingDay(chore.dueDate, today) });
  return `${rhythmOf(chore)} · ${when}`;
}

export function reminderText({ dueCount, roomNames }: PlannedReminder): { title: string; body: string } {
  const rooms = roomNames.slice(0, ROOMS_NAMED).join(', ');
  const count = roomNames.length - ROOMS_NAMED;
  return {
    title: t('rooms.dueToday', { count: dueCount }),
    body: count > 0 ? t('reminder.moreRooms', { rooms, count }) : rooms,
  };
}

export const problemText = (problem: Problem | undefined): string | undefined =>
  problem &&
  t(`problem.${problem.kind}`, {
    limit: (problem.limit ?? 0).toLocaleString('en'),
    firstYear: LIMITS.firstYear,
    lastYear: LIMITS.lastYear,
  });

export const sentences = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' ');

export const unsentWarning = (count: number): string | false =>
  count > 0 && t('share.wouldGoUnsent', { count });
