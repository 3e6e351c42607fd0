import { entriesOf, type Entry, type Home, isShared } from '../home/home';
import { isDeleted, type KindedRecord } from '../records/kinds';
import type { Chore } from '../records/records';

/** Rooms come before their chores and go after them, so that no part of a change leaves a chore roomless. */
export function inSafeOrder<T extends KindedRecord>(entries: T[]): T[] {
  const goesLast = (entry: T) => entry.kind === 'rooms' && isDeleted(entry);
  return [...entries.filter((entry) => !goesLast(entry)), ...entries.filter(goesLast)];
}

/** What the others have yet to hear of: nothing, unless the home is shared. */
export const queuedEntries = (home: Home | null): Entry[] =>
  home && isShared(home) ? inSafeOrder(entriesOf(home, ({ queued }) => queued)) : [];

/** A room's deletion never travels without its chores', which a restored server may have lost: they would bring it back. */
export function withChoresOfDeletedRooms(home: Home, entries: Entry[]): Entry[] {
  const rooms = new Set(
    entries.filter((entry) => entry.kind === 'rooms' && isDeleted(entry)).map(({ record }) => record.id),
  );
  if (rooms.size === 0) return entries;
  const ids = new Set([...entries.map(({ record }) => record.id), ...home.membership.unreadable]);
  const chores = entriesOf(home).filter(
    (entry) =>
      entry.kind === 'chores' &&
      isDeleted(entry) &&
      rooms.has((entry.record as Chore).roomId) &&
      !ids.has(entry.record.id),
  );
  return inSafeOrder([...chores, ...entries]);
}
