import { isFinished } from '../chore/ticking';
import type { Home } from '../home/home';
import { recordsOf, type Table } from '../home/table';
import { revive } from '../merge/revise';
import { type Chore, isChore, type Room } from '../records/records';

/** What a backup of this household holds and has been deleted since, live again. A one-off that was done stays done. */
export function broughtBack(home: Home, saved: Home, now: Date): { rooms: Room[]; chores: Chore[] } {
  const from = <T extends Room | Chore>(table: Table<T>, savedTable: Table<T>): T[] =>
    recordsOf(savedTable).flatMap((record) => {
      const current = table.get(record.id)?.record;
      if (record.deleted || current?.deleted === false) return [];
      const latest = current ?? record;
      const wasCleanedUp = home.graves.get(record.id)?.[0]?.unless?.ticks !== undefined;
      if (isChore(latest) && (isFinished(latest) || (!current && wasCleanedUp))) return [];
      // With no tombstone left, it is written whole, which outranks whatever the server remembers of its deletion.
      return current ? revive(current, now) : { ...record, facts: undefined, updatedAt: now.toISOString() };
    });
  return { rooms: from(home.rooms, saved.rooms), chores: from(home.chores, saved.chores) };
}
