import {
  type Chore,
  type ChoreState,
  type Day,
  dayOfTick,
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
  /** The day on which it is next due, which a pause may have moved. */
  dueDay: Day;
  /** Whose turn it is, or for a struck row who did it. */
  who?: string;
  /** Under a heading that gives the day, a row names its room instead. */
  roomName?: string;
}

const tickShown = (chore: Chore, state: ChoreState, today: Day) =>
  state === 'done' ? strikingTick(chore, today) : undefined;

export function whoOf(
  home: Home,
  chore: Chore,
  state: ChoreState,
  today: Day,
  personId?: string,
): string | undefined {
  const made = tickShown(chore, state, today);
  return made ? doerName(home, made) : turnText(home, chore, personId);
}

/** Whose turn a chore is and its rhythm, or for a struck row when it was done and by whom; and when it comes next. */
export function smallPrintOf(
  chore: Chore,
  state: ChoreState,
  { today, dueDay, who, roomName }: Setting,
): string {
  const made = tickShown(chore, state, today);
  const next = state !== 'due' && !isFinished(chore) && dueText(dueDay, today);
  const joined = (...parts: (string | false | undefined)[]) => parts.filter(Boolean).join(' · ');
  if (!made) return joined(roomName, who, rhythmText(chore, deviceWeek()), !roomName && next);

  const day = dayName(dayOfTick(made), today);
  return joined(
    roomName,
    who ? t('who.wasDoneBy', { day, name: who }) : !roomName && t('room.wasDone', { day }),
    next,
  );
}
