import { DAY_MS, purgedOf, TOMBSTONE_LIFE_MS } from '@room-based-chore/core';
import type { ShareSlice, ShareStore } from '../models/shareStore';
import { recordIn } from './storedRecords';

/** How long a household that no device asks about is kept. */
export const SHARE_LIFE_MS = 2 * 365 * DAY_MS;

/** Those of the records that are old tombstones, each with its text gone. */
function withoutText({ share, records }: ShareSlice, before: number): ShareSlice {
  const old = records.filter(({ tombstonedAt }) => tombstonedAt !== null && tombstonedAt < before);
  const purgedVersion = old.reduce((newest, { version }) => Math.max(newest, version), share.purgedVersion);
  return {
    share: { ...share, purgedVersion, recordCount: share.recordCount - old.length },
    records: old.map((row) => ({
      key: row.key,
      version: -row.version,
      json: JSON.stringify(purgedOf(recordIn(row))),
      tombstonedAt: null,
    })),
  };
}

/** Drops what is past its time: abandoned households, and the text of tombstones. */
export async function purge(store: ShareStore, now: number): Promise<void> {
  for (const code of await store.findUnseenSince(now - SHARE_LIFE_MS)) await store.remove(code);
  const before = now - TOMBSTONE_LIFE_MS;
  const keysByCode = new Map<string, string[]>();
  for (const { code, key } of await store.findTombstones(before))
    if (!keysByCode.get(code)?.push(key)) keysByCode.set(code, [key]);
  for (const [code, keys] of keysByCode) {
    await store.update(code, keys, (current) => withoutText(current, before));
    await store.forgetOldestPurged(code);
  }
}
