import {
  type Chore,
  daysBetween,
  findRoom,
  firstDueDate,
  liveChores,
  pausedUntil,
  planOfDay,
  weekdayOf,
} from '@room-based-chore/core';
import { t } from '@/locales';
import { weekdayName } from '@/locales/phrases';
import { type Line, type PageSource, quietLine, section } from '../chores/page';

/** What is due under its rooms' names, then what was done today, then the days ahead. */
export const todayPage: PageSource = (home, today) => {
  const { due, doneToday, coming } = planOfDay(home, today);
  const lineOf =
    (isUnderRoom: boolean) =>
    (chore: Chore): Line => {
      const room = findRoom(home, chore.roomId);
      return {
        id: chore.id,
        kind: 'chore',
        isByDay: true,
        color: room?.color,
        roomName: isUnderRoom ? undefined : room?.name,
      };
    };
  const heading = (id: string, title: string): Line => ({ id, kind: 'heading', title });

  return [
    ...(due.length > 0
      ? []
      : [
          quietLine(
            t('today.quiet'),
            pausedUntil(home, today),
            firstDueDate(home, liveChores(home, today)),
            today,
          ),
        ]),
    ...due.flatMap(({ room, chores }) =>
      section({ id: room.id, kind: 'room', room }, chores.map(lineOf(true))),
    ),
    ...section(heading('done', t('today.done')), doneToday.map(lineOf(false))),
    ...coming.flatMap(({ day, chores }) => {
      const title = daysBetween(today, day) === 1 ? t('today.tomorrow') : weekdayName(weekdayOf(day));
      return section(heading(day, title), chores.map(lineOf(false)));
    }),
  ];
};
