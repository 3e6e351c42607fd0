/** The row that says "All done here". */
export const QUIET_ROW = 'quiet';

/** A room's chores in their true order. */
export interface RoomPage {
  choreIds: string[];
  isQuiet: boolean;
}

export const rowsOf = ({ choreIds, isQuiet }: RoomPage): string[] =>
  isQuiet ? [QUIET_ROW, ...choreIds] : choreIds;

export function placeAt(rows: string[], ids: string[], index: number): string[] {
  const moved = new Set(ids);
  const rest = rows.filter((id) => !moved.has(id));
  return [...rest.slice(0, index), ...ids, ...rest.slice(index)];
}

/** The first place that another row has taken, or -1. Rows added at the end take nobody's place. */
export const firstPlaceTaken = (before: string[], after: string[]): number =>
  before.findIndex((id, index) => id !== after[index]);
