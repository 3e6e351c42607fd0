import type { Chore, Day, Home, RoomColor } from '@room-based-chore/core';

/** One line of a notebook page. A chore's line has the chore's id. */
export type Line = { id: string } & (
  | { kind: 'chore' }
  | { kind: 'heading'; title: string; color?: RoomColor }
  | { kind: 'link'; title: string; roomId: string }
  | { kind: 'quiet'; title: string; detail?: string }
  /** The blank paper after the last line. */
  | { kind: 'end' }
);

/** Where a list gets its lines from, in their true order. With none, the list shows its empty state. */
export type PageSource = (home: Home, today: Day) => Line[];

export const choreLine = ({ id }: Chore): Line => ({ id, kind: 'chore' });

/** A heading with its lines, or nothing if there are none. */
export const section = (heading: Line, lines: Line[]): Line[] =>
  lines.length > 0 ? [heading, ...lines] : [];

export const canBeTapped = ({ kind }: Line): boolean => kind === 'chore' || kind === 'link';
