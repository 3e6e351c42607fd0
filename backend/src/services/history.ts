import {
  HISTORY_KEPT,
  type HistoryEntry,
  type Share,
  type ShareStore,
  type StoredRecord,
} from '../models/shareStore';

// A restored backup hands out the same versions again, but not at the same moments.

export const HISTORY_NAME = /^\d{1,16}-\d{1,16}$/;

/** Names the share's latest write. */
export const historyName = ({ serial, writtenAt }: Share): string => `${serial}-${writtenAt}`;

const parse = (name: string) => name.split('-').map(Number) as [serial: number, writtenAt: number];

/** Whether the write that `name` stands for is part of the share's past. One too old to tell is taken to be. */
export async function isInHistory(store: ShareStore, share: Share, name: string): Promise<boolean> {
  const [serial, writtenAt] = parse(name);
  if (name === historyName(share) || serial <= Math.max(0, share.serial - HISTORY_KEPT)) return true;
  return (await store.findWrittenAt(share.code, serial)) === writtenAt;
}

/** What a device that last heard of `name` and pulled to `since` has not seen. A restore comes after both. */
export function unseenEntries(history: HistoryEntry[], since: number, name?: string): HistoryEntry[] {
  const heardAt = name === undefined ? Infinity : parse(name)[1];
  return history.filter(({ version, writtenAt }) => version > since || writtenAt > heardAt);
}

/** The ids of the tombstones that these writes stored in place of nothing. */
export function addedAsTombstones(records: StoredRecord[], writes: HistoryEntry[]): string[] {
  const versions = new Set(writes.map(({ version }) => version));
  const replaced = new Set(writes.map(({ key }) => key));
  return records
    .filter(
      ({ key, version, tombstonedAt }) =>
        tombstonedAt !== null && versions.has(version) && !replaced.has(key),
    )
    .flatMap(({ key }) => key.split('/').slice(1));
}
