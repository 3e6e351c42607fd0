import { allEntries, type Home, isShared } from '../home/home';
import type { LocalRecord } from '../home/table';
import { type HomeRecord, isChore, isDeleted, isRoom } from '../records/records';
import type { RecordSet } from './wire';

/** Rooms come before their chores and go after them, so that no part of a change leaves a chore roomless. */
export const inSafeOrder = <T extends LocalRecord<HomeRecord>>(entries: T[]): T[] => {
  const goesLast = ({ record }: T) => isRoom(record) && isDeleted(record);
  return [...entries.filter((entry) => !goesLast(entry)), ...entries.filter(goesLast)];
};

/** What the others have yet to hear of: nothing, unless the home is shared. */
export const queuedEntries = (home: Home | null): LocalRecord<HomeRecord>[] =>
  home && isShared(home) ? inSafeOrder(allEntries(home).filter((local) => local.queued)) : [];

export function recordSetOf(entries: LocalRecord<HomeRecord>[]): RecordSet {
  const records = entries.map(({ record }) => record);
  return {
    household: records.find((record) => !isRoom(record) && !isChore(record)),
    rooms: records.filter(isRoom),
    chores: records.filter(isChore),
  };
}
