import {
  type Chore,
  type ChoreState,
  type Day,
  dayOfTick,
  dueOn,
  type Home,
  isFinished,
  strikingTick,
} from '@room-based-chore/core';
import { t } from '@/locales';
import { dayName } from '@/locales/dates';
import { doerName, turnText } from '@/locales/people';
import { dueText, rhythmText } from '@/locales/phrases';
import { deviceWeek } from '@/services/device/week';

interface Setting {
  today: Day;
  personId?: string;
  /** Under a heading that gives the day, a row names its room instead. */
  roomName?: string;
}

/** Whose turn a chore is and its rhythm, or for a struck row when it was done and by whom; and when it comes next. */
export function smallPrintOf(
  home: Home,
  chore: Chore,
  state: ChoreState,
  { today, personId, roomName }: Setting,
): string {
  const made = state === 'done' ? strikingTick(chore, today) : undefined;
  const next = state !== 'due' && !isFinished(chore) && dueText(dueOn(home, chore), today);
  const joined = (...parts: (string | false | undefined)[]) => parts.filter(Boolean).join(' · ');
  if (!made)
    return joined(
      roomName,
      turnText(home, chore, personId),
      rhythmText(chore, deviceWeek()),
      !roomName && next,
    );

  const [day, name] = [dayName(dayOfTick(made), today), doerName(home, made)];
  return joined(
    roomName,
    name ? t('who.wasDoneBy', { day, name }) : !roomName && t('room.wasDone', { day }),
    next,
  );
}
