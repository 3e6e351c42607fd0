import {
  type Chore,
  daysBetween,
  findRoom,
  firstDueDate,
  liveChores,
  pausedUntil,
  planOfDay,
  type TurnFilter,
  weekdayOf,
} from '@room-based-chore/core';
import { capitalised, t } from '@/locales';
import { namesText } from '@/locales/phrases';
import { weekdayName } from '@/locales/dates';
import { type Line, type PageSource, quietLine, section } from '../chores/page';

const MOST_NAMED_BACK = 12;

/** What is due under its rooms' names, then what was done today, then the days ahead. */
export const todayPage =
  (isWanted?: TurnFilter): PageSource =>
  (home, today) => {
    const { due, doneToday, coming } = planOfDay(home, today, isWanted);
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
    // A filtered page has no say about other people's turns, which may be due today.
    const nextUp = () => (isWanted ? (coming[0]?.day ?? null) : firstDueDate(home, liveChores(home, today)));
    const heading = (id: string, title: string): Line => ({ id, kind: 'heading', title });

    return [
      ...(due.length > 0 ? [] : [quietLine(t('today.quiet'), pausedUntil(home, today), nextUp(), today)]),
      ...(pausedUntil(home, today) ? [{ id: 'resume', kind: 'resume' } as const] : []),
      ...due.flatMap(({ room, chores }) =>
        section({ id: room.id, kind: 'room', room }, chores.map(lineOf(true))),
      ),
      ...section(heading('done', t('today.done')), doneToday.map(lineOf(false))),
      ...coming.flatMap(({ day, chores, back }) => {
        const title =
          daysBetween(today, day) === 1 ? t('today.tomorrow') : capitalised(weekdayName(weekdayOf(day)));
        const names = namesText(
          back.map(({ name }) => name),
          MOST_NAMED_BACK,
        );
        const note: Line[] =
          back.length > 0 ? [{ id: `${day} back`, kind: 'note', text: t('today.back', { names }) }] : [];
        return section(heading(day, title), [...chores.map(lineOf(false)), ...note]);
      }),
    ];
  };
