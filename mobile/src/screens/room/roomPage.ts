import {
  choresInRoom,
  type ChoreState,
  choreState,
  firstDueDate,
  nextDueRoom,
  orderChores,
} from '@room-based-chore/core';
import { t } from '@/locales';
import { dayName } from '@/locales/phrases';
import { choreLine, type Line, type PageSource, section } from '../chores/page';

/** What is due, or else "All done here" and the way on; then what is coming, and what is done. */
export const roomPage =
  (roomId: string): PageSource =>
  (home, today) => {
    const chores = orderChores(choresInRoom(home, roomId, today), today);
    const linesThatAre = (state: ChoreState) =>
      chores.filter((chore) => choreState(chore, today) === state).map(choreLine);

    function quietLines(): Line[] {
      const nextUp = firstDueDate(chores);
      const detail = nextUp ? t('room.nextUp', { day: dayName(nextUp, today) }) : undefined;
      const quiet: Line = { id: 'quiet', kind: 'quiet', title: t('room.quiet'), detail };
      const next = nextDueRoom(home, roomId, today);
      if (!next) return [quiet];
      const title = t('room.nextRoom', { name: next.room.name, status: t('rooms.due', { count: next.due }) });
      return [quiet, { id: 'next', kind: 'link', title, roomId: next.room.id }];
    }

    const due = linesThatAre('due');
    return [
      ...(due.length > 0 || chores.length === 0 ? due : quietLines()),
      ...section({ id: 'upcoming', kind: 'heading', title: t('room.comingUp') }, linesThatAre('upcoming')),
      ...section({ id: 'done', kind: 'heading', title: t('room.done') }, linesThatAre('done')),
    ];
  };
