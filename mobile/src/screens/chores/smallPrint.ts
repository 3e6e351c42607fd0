import {
  type Chore,
  type ChoreState,
  type Day,
  doneOn,
  dueOn,
  type Home,
  isFinished,
} from '@room-based-chore/core';
import { t } from '@/locales';
import { dayName } from '@/locales/dates';
import { dueText, rhythmText } from '@/locales/phrases';
import { deviceWeek } from '@/services/device/week';

/**
 * A row's rhythm, or for a struck row when it was done; and when it comes next. Under a heading that gives the day,
 * it names its `room` instead.
 */
export function smallPrintOf(home: Home, chore: Chore, state: ChoreState, today: Day, room?: string): string {
  const rhythm = rhythmText(chore, deviceWeek());
  const next = state !== 'due' && !isFinished(chore) && dueText(dueOn(home, chore), today);
  const done = state === 'done' && doneOn(chore, today);
  const parts = room
    ? [room, done ? next : rhythm]
    : [done ? t('room.wasDone', { day: dayName(done, today) }) : rhythm, next];
  return parts.filter(Boolean).join(' · ');
}
