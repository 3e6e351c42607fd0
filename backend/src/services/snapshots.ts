import { type Cursor, type Kind, LIST_KINDS } from '@room-based-chore/core';
import type { Share, ShareSlice, ShareStore } from '../models/shareStore';
import { ApiError, found } from './apiError';
import { markOf, versionOf } from './marks';
import { jsonIn, keyOf } from './storedRecords';

/** Below this many records, a share is small enough not to be worth counting its changes. */
export const FEW_RECORDS = 64;
const RECORDS_A_PIECE = 32;

/** A reply that has been sized but not yet read, so that the caller can make room for it first. */
export interface PendingSnapshot {
  mostRecords: number;
  /** The JSON, in pieces, since one string of many megabytes would be copied several times over. */
  read(): Promise<Iterable<string>>;
}

function* listJson(name: string, items: string[]): Generator<string> {
  yield `,"${name}":[`;
  for (let from = 0; from < items.length; from += RECORDS_A_PIECE)
    yield (from > 0 ? ',' : '') + items.slice(from, from + RECORDS_A_PIECE).join(',');
  yield ']';
}

function* snapshotJson({ share, records }: ShareSlice, full: boolean): Generator<string> {
  const under = (kind: Kind) => records.filter(({ key }) => key.startsWith(keyOf(kind))).map(jsonIn);
  const head = { ...versionOf(share), purgedVersion: share.purgedVersion, full };
  yield `${JSON.stringify(head).slice(0, -1)},"household":${under('household')[0] ?? 'null'}`;
  for (const kind of LIST_KINDS) yield* listJson(kind, under(kind));
  yield '}';
}

export function createSnapshots(store: ShareStore) {
  const whole = ({ code, recordCount }: Share): PendingSnapshot => ({
    mostRecords: recordCount + 1,
    read: async () => snapshotJson(found(await store.readSince(code, 0)), true),
  });

  async function changes(share: Share, { since, mark }: Cursor): Promise<PendingSnapshot> {
    if (mark !== undefined && mark !== markOf(share, since)) return whole(share);
    if (since > share.version) throw new ApiError('cursor_ahead', '`since` is ahead of this household.');
    if (since === share.version)
      return { mostRecords: 0, read: async () => snapshotJson({ share, records: [] }, false) };

    if (since < share.purgedVersion) return whole(share);
    return {
      mostRecords:
        share.recordCount < FEW_RECORDS ? share.recordCount + 1 : await store.countSince(share.code, since),
      async read() {
        const slice = found(await store.readSince(share.code, since));
        return since < slice.share.purgedVersion ? whole(share).read() : snapshotJson(slice, false);
      },
    };
  }

  return { whole, changes };
}
