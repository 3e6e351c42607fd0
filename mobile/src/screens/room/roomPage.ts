import {
  choresInRoom,
  type ChoreState,
  firstDueDate,
  nextDueRoom,
  orderChores,
  pausedUntil,
  stateIn,
} from '@room-based-chore/core';
import { t } from '@/locales';
import { type Line, type PageSource, quietLine, section } from '../chores/page';

/** What is due, or else "All done here" and the way on; then what is coming, and what is done. */
export const roomPage =
  (roomId: string): PageSource =>
  (home, today) => {
    const chores = orderChores(home, choresInRoom(home, roomId, today), today);
    const linesThatAre = (state: ChoreState) =>
      chores
        .filter((chore) => stateIn(home, chore, today) === state)
        .map(({ id }): Line => ({ id, kind: 'chore' }));

    function quietLines(): Line[] {
      const quiet = quietLine(
        t('room.quiet'),
        pausedUntil(home, today, roomId),
        firstDueDate(home, chores),
        today,
      );
      const next = nextDueRoom(home, roomId, today);
      if (!next) return [quiet];
      const title = t('room.nextRoom', { name: next.room.name, status: t('rooms.due', { count: next.due }) });
      return [quiet, { id: 'next', kind: 'link', title, room: next.room }];
    }

    const due = linesThatAre('due');
    return [
      ...(due.length > 0 || chores.length === 0 ? due : quietLines()),
      ...section({ id: 'upcoming', kind: 'heading', title: t('room.comingUp') }, linesThatAre('upcoming')),
      ...section({ id: 'done', kind: 'heading', title: t('room.done') }, linesThatAre('done')),
    ];
  };
