import {
  type Grave,
  type HomeRecord,
  isDeleted,
  isSameData,
  isWhole,
  LIMITS,
  merge,
  mergeWithGrave,
  type RecordSet,
} from '@room-based-chore/core';
import { isGrave, type ShareSlice, type StoredRecord } from '../models/shareStore';
import { ApiError } from './apiError';
import { withNextVersion } from './marks';

export const HOUSEHOLD_KEY = 'household';

export const tooManyRecords = () =>
  new ApiError(
    'too_large',
    `A household holds at most ${LIMITS.sharedRecords} records, tombstones included.`,
  );

/** A push by storage key. Facts that a program has passed on without keeping them up are dropped. */
export function keyRecords({ household, rooms, chores }: RecordSet): Map<string, HomeRecord> {
  const byKey = new Map<string, HomeRecord>();
  const add = (key: string, sent: HomeRecord) => {
    const record = sent.facts && isWhole(sent) ? { ...sent, facts: undefined } : sent;
    byKey.set(key, merge(byKey.get(key) ?? record, record));
  };
  if (household) add(HOUSEHOLD_KEY, household);
  for (const room of rooms) add(`rooms/${room.id}`, room);
  for (const chore of chores) add(`chores/${chore.id}`, chore);
  return byKey;
}

/** The records that a push adds to, and the share as it is with them. */
export function mergePush(
  { share, records }: ShareSlice,
  pushed: Map<string, HomeRecord>,
  now: number,
): ShareSlice {
  const stored = new Map(records.map((row) => [row.key, row]));
  const changed: StoredRecord[] = [];
  let { recordCount } = share;

  for (const [key, sent] of pushed) {
    const row = stored.get(key);
    const held = row && !isGrave(row) ? (JSON.parse(row.json) as HomeRecord) : undefined;
    const record = held ? merge(held, sent) : mergeWithGrave(sent, row && (JSON.parse(row.json) as Grave));
    if (isSameData(record, held)) continue;
    if (!held && key !== HOUSEHOLD_KEY) recordCount++;
    const tombstonedAt = isDeleted(record) ? (row?.tombstonedAt ?? now) : null;
    changed.push({ key, version: share.version + 1, json: JSON.stringify(record), tombstonedAt });
  }
  if (recordCount > LIMITS.sharedRecords) throw tooManyRecords();
  return { share: changed.length > 0 ? withNextVersion({ ...share, recordCount }) : share, records: changed };
}
