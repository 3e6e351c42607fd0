import { entriesOf, type Entry, type Home, isShared } from '../home/home';
import { isDeleted, type KindedRecord } from '../records/kinds';

/** Rooms come before their chores and go after them, so that no part of a change leaves a chore roomless. */
export function inSafeOrder<T extends KindedRecord>(entries: T[]): T[] {
  const goesLast = (entry: T) => entry.kind === 'rooms' && isDeleted(entry);
  return [...entries.filter((entry) => !goesLast(entry)), ...entries.filter(goesLast)];
}

/** What the others have yet to hear of: nothing, unless the home is shared. */
export const queuedEntries = (home: Home | null): Entry[] =>
  home && isShared(home) ? inSafeOrder(entriesOf(home, ({ queued }) => queued)) : [];
