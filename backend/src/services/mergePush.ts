import {
  hasFacts,
  isDeleted,
  isSameData,
  type KindedRecord,
  KINDS,
  LIMITS,
  merge,
  mergeWithPurged,
  type RecordSet,
  recordsIn,
} from '@room-based-chore/core';
import { isPurged, type ShareSlice, type StoredRecord } from '../models/shareStore';
import { ApiError } from './apiError';
import { withNextVersion } from './marks';
import { keyOf, purgedIn, recordIn } from './storedRecords';

export const tooManyRecords = () =>
  new ApiError(
    'too_large',
    `A household holds at most ${LIMITS.sharedRecords} records, tombstones included.`,
  );

/** A push by storage key. Facts that a program has passed on without keeping them up are dropped. */
export function keyRecords(records: RecordSet): Map<string, KindedRecord> {
  const byKey = new Map<string, KindedRecord>();
  for (const { kind, record: sent } of recordsIn(records)) {
    const key = keyOf(kind, sent.id);
    const record = sent.facts && !hasFacts(sent) ? { ...sent, facts: undefined } : sent;
    byKey.set(key, { kind, record: merge(kind, byKey.get(key)?.record ?? record, record) });
  }
  return byKey;
}

/** The records that a push adds to, and the share as it is with them. */
export function mergePush(
  { share, records }: ShareSlice,
  pushed: Map<string, KindedRecord>,
  now: number,
): ShareSlice {
  const stored = new Map(records.map((row) => [row.key, row]));
  const changed: StoredRecord[] = [];
  let { recordCount } = share;

  for (const [key, { kind, record: sent }] of pushed) {
    const row = stored.get(key);
    const held = row && !isPurged(row) ? recordIn(row).record : undefined;
    const record = held ? merge(kind, held, sent) : mergeWithPurged(kind, sent, row && purgedIn(row));
    if (isSameData(record, held)) continue;
    // Two copies can each be within the limit on unknown fields, and not both together.
    if (record !== sent && !KINDS[kind].schema.safeParse(record).success)
      throw new ApiError('invalid', `${key}: merged with what is stored, it would be too large to read.`);
    if (!held && kind !== 'household') recordCount++;
    const tombstonedAt = isDeleted({ kind, record }) ? (row?.tombstonedAt ?? now) : null;
    changed.push({ key, version: share.version + 1, json: JSON.stringify(record), tombstonedAt });
  }
  if (recordCount > LIMITS.sharedRecords) throw tooManyRecords();
  return { share: changed.length > 0 ? withNextVersion({ ...share, recordCount }) : share, records: changed };
}
