import { compareVersions, type HomeRecord, isDeleted, LIMITS, type RecordSet } from '@room-based-chore/core';
import type { ShareSlice, StoredRecord } from '../models/shareStore';
import { ApiError } from './apiError';

export const HOUSEHOLD_KEY = 'household';

export const tooManyRecords = () =>
  new ApiError(
    'too_large',
    `A household holds at most ${LIMITS.sharedRecords} records, tombstones included.`,
  );

/** A push by storage key. Of two versions of one record in it, the winner is kept. */
export function keyRecords({ household, rooms, chores }: RecordSet): Map<string, HomeRecord> {
  const byKey = new Map<string, HomeRecord>();
  const offer = (key: string, record: HomeRecord) => {
    const rival = byKey.get(key);
    if (!rival || compareVersions(record, rival) > 0) byKey.set(key, record);
  };
  if (household) offer(HOUSEHOLD_KEY, household);
  for (const room of rooms) offer(`rooms/${room.id}`, room);
  for (const chore of chores) offer(`chores/${chore.id}`, chore);
  return byKey;
}

/** The pushed records that beat the stored ones, and the share as it is with them. */
export function mergePush(
  { share, records }: ShareSlice,
  pushed: Map<string, HomeRecord>,
  now: number,
): ShareSlice {
  const stored = new Map(records.map(({ key, json }) => [key, json]));
  const version = share.version + 1;
  const winners: StoredRecord[] = [];
  let { recordCount } = share;

  for (const [key, record] of pushed) {
    const rival = stored.get(key);
    if (rival && compareVersions(record, JSON.parse(rival) as HomeRecord) <= 0) continue;
    if (!rival && key !== HOUSEHOLD_KEY) recordCount++;
    winners.push({
      key,
      version,
      json: JSON.stringify(record),
      tombstonedAt: isDeleted(record) ? now : null,
    });
  }
  if (recordCount > LIMITS.sharedRecords) throw tooManyRecords();
  return { share: winners.length > 0 ? { ...share, version, recordCount } : share, records: winners };
}
