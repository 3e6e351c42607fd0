import type { Cursor } from '@room-based-chore/core';
import { HISTORY_KEPT, type Share, type ShareSlice, type ShareStore } from '../models/shareStore';
import { ApiError, found } from './apiError';
import { addedAsTombstones, historyName, isInHistory, unseenEntries } from './history';
import { HOUSEHOLD_KEY } from './mergePush';

/** Below this many records, a share is small enough not to be worth counting its changes. */
export const FEW_RECORDS = 64;
const RECORDS_A_PIECE = 32;

/** A reply that has been sized but not yet read, so that the caller can make room for it first. */
export interface PendingSnapshot {
  mostRecords: number;
  /** The JSON, in pieces, since one string of many megabytes would be copied several times over. */
  read(): Promise<Iterable<string>>;
}

interface Past {
  purged: string[];
  earlier: string[];
  restored: boolean;
  arrivedDeleted?: string[];
}

function* listJson(name: string, items: string[]): Generator<string> {
  yield `,"${name}":[`;
  for (let from = 0; from < items.length; from += RECORDS_A_PIECE)
    yield (from > 0 ? ',' : '') + items.slice(from, from + RECORDS_A_PIECE).join(',');
  yield ']';
}

/** Records are stored as checked JSON, so a snapshot is put together without parsing them again. */
function* snapshotJson({ share, records }: ShareSlice, full: boolean, past?: Past): Generator<string> {
  const under = (prefix: string) =>
    records.filter(({ key }) => key.startsWith(prefix)).map(({ json }) => json);
  const head = {
    remoteVersion: share.version,
    history: historyName(share),
    full,
    purged: past?.purged,
    restored: past?.restored,
    arrivedDeleted: past?.arrivedDeleted,
  };
  yield `${JSON.stringify(head).slice(0, -1)},"household":${under(HOUSEHOLD_KEY)[0] ?? 'null'}`;
  yield* listJson('rooms', under('rooms/'));
  yield* listJson('chores', under('chores/'));
  if (past) yield* listJson('earlier', past.earlier);
  yield '}';
}

export function createSnapshots(store: ShareStore) {
  const readAll = async (code: string) => found(await store.readSince(code, 0));

  const whole = ({ code, recordCount }: Share): PendingSnapshot => ({
    mostRecords: recordCount + 1,
    read: async () => snapshotJson(await readAll(code), true),
  });

  /** With the ids of what has been purged since the cursor, and if asked the versions replaced since. */
  const wholeWithPast = (
    share: Share,
    { since, history, earlier }: Cursor,
    restored = false,
  ): PendingSnapshot => ({
    mostRecords: share.recordCount + 1 + Math.min(share.serial, HISTORY_KEPT),
    async read() {
      const slice = await readAll(share.code);
      const unseen = unseenEntries(await store.readHistory(share.code), since, history).filter(
        ({ version }) => version <= slice.share.version,
      );
      const held = new Set(slice.records.map(({ key }) => key));
      const purged = new Set(
        unseen.flatMap(({ key }) => (key === null || held.has(key) ? [] : key.split('/').slice(1))),
      );
      const replaced = earlier || restored ? unseen.flatMap(({ json }) => json ?? []) : [];
      const arrivedDeleted = restored ? addedAsTombstones(slice.records, unseen) : undefined;
      return snapshotJson(slice, true, { purged: [...purged], earlier: replaced, restored, arrivedDeleted });
    },
  });

  async function changes(share: Share, cursor: Cursor): Promise<PendingSnapshot> {
    const { since, history, earlier } = cursor;
    const isAhead = since > share.version;
    if (history !== undefined && (isAhead || !(await isInHistory(store, share, history))))
      return wholeWithPast(share, cursor, true);
    if (isAhead) throw new ApiError('cursor_ahead', '`since` is ahead of this household.');
    if (since === share.version)
      return { mostRecords: 0, read: async () => snapshotJson({ share, records: [] }, false) };

    const complete = history === undefined ? whole(share) : wholeWithPast(share, cursor);
    if (earlier || since < share.purgedVersion) return complete;
    return {
      mostRecords:
        share.recordCount < FEW_RECORDS ? share.recordCount + 1 : await store.countSince(share.code, since),
      async read() {
        const slice = found(await store.readSince(share.code, since));
        return since < slice.share.purgedVersion ? complete.read() : snapshotJson(slice, false);
      },
    };
  }

  return { whole, changes };
}
