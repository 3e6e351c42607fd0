import type { Day, Home, Room, RoomColor } from '@room-based-chore/core';
import { t } from '@/locales';
import { dayName } from '@/locales/dates';

export interface ChoreLine {
  id: string;
  kind: 'chore';
  /** On a page that goes by days, only today's ticks are struck, and a heading gives the date. */
  isByDay?: boolean;
  /** For a chore away from its room's own page. */
  color?: RoomColor;
  roomName?: string;
}

/** One line of a notebook page. */
export type Line =
  | ChoreLine
  | { id: string; kind: 'heading'; title: string }
  | { id: string; kind: 'room'; room: Room }
  | { id: string; kind: 'link'; room: Room; title: string }
  | { id: string; kind: 'quiet'; title: string; detail?: string }
  | { id: string; kind: 'note'; text: string }
  /** Ends the pause of the whole home. */
  | { id: string; kind: 'resume' }
  /** The blank paper after the last line. */
  | { id: string; kind: 'end' };

/** Where a list gets its lines from, in their true order. With none, the list shows its empty state. */
export type PageSource = (home: Home, today: Day) => Line[];

/** A heading with its lines, or nothing if there are none. */
export const section = (heading: Line, lines: Line[]): Line[] =>
  lines.length > 0 ? [heading, ...lines] : [];

/** What stands in for the due chores when there are none. A pause is not the same as being done. */
export const quietLine = (
  allDone: string,
  pausedUntil: Day | null,
  nextUp: Day | null,
  today: Day,
): Line => ({
  id: 'quiet',
  kind: 'quiet',
  title: pausedUntil ? t('pause.title', { day: dayName(pausedUntil, today) }) : allDone,
  detail: nextUp && nextUp !== pausedUntil ? t('room.nextUp', { day: dayName(nextUp, today) }) : undefined,
});
