import {
  asOf,
  type Day,
  dueOn,
  type Edit,
  findRoom,
  type Home,
  isFinished,
  type Room,
  strikingTick,
  takersOf,
  ticksOf,
} from '@room-based-chore/core';
import { t } from '@/locales';
import { dayName } from '@/locales/dates';
import { doerName, turnText, whoText } from '@/locales/people';
import { dueText } from '@/locales/phrases';
import type { Undoable } from '@/services/state';

/** The name has the first line to itself, and the second says what became of it. */
export function toastText({ kind, edits }: Undoable, home: Home, today: Day, personId?: string) {
  if (!edits[0]) return null;
  const saying = (title: string, ...details: (string | false)[]) => ({
    title,
    detail: details.filter(Boolean).join(' · '),
  });
  if (kind === 'deletion')
    return saying(edits[0].after.name, t(edits[0].kind === 'people' ? 'people.removed' : 'toast.deleted'));
  if (kind === 'pause') {
    const { name, pausedUntil: until = today } = edits[0].after as Room;
    return saying(
      name,
      until > today ? t('pause.title', { day: dayName(until, today) }) : t('pause.resumed'),
    );
  }

  const chores = edits as Edit<'chores'>[];
  const { before, after } = edits[0] as Edit<'chores'>;
  const due = dueOn(home, asOf(after, today));
  const back = !isFinished(after) && t('toast.back', { day: dayName(due, today) });
  const room = findRoom(home, after.roomId)?.name ?? '';
  const made = strikingTick(after, today) ?? ticksOf(after)[0];
  const doer = made?.doneBy !== personId && doerName(home, made);
  switch (kind) {
    case 'tick':
      return saying(after.name, doer ? t('who.toastDoneBy', { name: doer }) : t('room.done'), back);
    case 'doneYesterday':
      return saying(after.name, doer ? t('who.yesterdayBy', { name: doer }) : t('room.doneYesterday'), back);
    case 'spread':
      return saying(
        t('spread.action'),
        t('toast.spread', { count: chores.filter((edit) => edit.after.dueDate > today).length }),
      );
    case 'move':
      return saying(
        after.name,
        after.roomId !== before.roomId && t('toast.movedTo', { room }),
        due > today && back,
      );
    case 'turn':
      return saying(after.name, turnText(home, after, personId) ?? false);
    case 'who':
      return saying(room, whoText(takersOf(home, after)));
    case 'saved':
      return saying(after.name, room, dueText(due, today));
  }
}
