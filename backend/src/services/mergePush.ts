import {
  type Grave,
  type HomeRecord,
  isDeleted,
  isSameData,
  isWhole,
  type Kind,
  type KindedRecord,
  LIMITS,
  merge,
  mergeWithGrave,
  type RecordSet,
  recordsIn,
} from '@room-based-chore/core';
import { isGrave, type ShareSlice, type StoredRecord } from '../models/shareStore';
import { ApiError } from './apiError';
import { withNextVersion } from './marks';

/** With no id, what the keys of that kind start with. */
export const keyOf = (kind: Kind, id = ''): string => (kind === 'household' ? kind : `${kind}/${id}`);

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
    const record = sent.facts && isWhole(sent) ? { ...sent, facts: undefined } : sent;
    byKey.set(key, { kind, record: merge(byKey.get(key)?.record ?? record, record) });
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
    const held = row && !isGrave(row) ? (JSON.parse(row.json) as HomeRecord) : undefined;
    const record = held ? merge(held, sent) : mergeWithGrave(sent, row && (JSON.parse(row.json) as Grave));
    if (isSameData(record, held)) continue;
    if (!held && kind !== 'household') recordCount++;
    const tombstonedAt = isDeleted({ kind, record }) ? (row?.tombstonedAt ?? now) : null;
    changed.push({ key, version: share.version + 1, json: JSON.stringify(record), tombstonedAt });
  }
  if (recordCount > LIMITS.sharedRecords) throw tooManyRecords();
  return { share: changed.length > 0 ? withNextVersion({ ...share, recordCount }) : share, records: changed };
}
