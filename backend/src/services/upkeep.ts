import { DAY_MS, graveOf, type HomeRecord, TOMBSTONE_LIFE_MS } from '@room-based-chore/core';
import type { ShareSlice, ShareStore } from '../models/shareStore';

/** How long a household that no device asks about is kept. */
export const SHARE_LIFE_MS = 2 * 365 * DAY_MS;

/** Those of the records that are old tombstones, each with its text gone. */
function bury({ share, records }: ShareSlice, before: number): ShareSlice {
  const old = records.filter(({ tombstonedAt }) => tombstonedAt !== null && tombstonedAt < before);
  const purgedVersion = old.reduce((newest, { version }) => Math.max(newest, version), share.purgedVersion);
  return {
    share: { ...share, purgedVersion, recordCount: share.recordCount - old.length },
    records: old.map(({ key, version, json }) => ({
      key,
      version: -version,
      json: JSON.stringify(graveOf(JSON.parse(json) as HomeRecord)),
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
    await store.update(code, keys, (current) => bury(current, before));
    await store.dropOldGraves(code);
  }
}
