import { compareVersions, type HomeRecord, isDeleted, LIMITS, type RecordSet } from '@room-based-chore/core';
import type { Share, ShareSlice, ShareWrite, StoredRecord } from '../models/shareStore';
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

/** Whether any pushed record has changed since version `builtOn`, other than by this same push. */
export function isStale(
  { share, records }: ShareSlice,
  pushed: Map<string, HomeRecord>,
  builtOn: number,
): boolean {
  // A record that is not here may have been deleted and purged.
  if (builtOn < share.purgedVersion && records.length < pushed.size) return true;
  return records.some(
    ({ key, version, json }) => version > builtOn && json !== JSON.stringify(pushed.get(key)),
  );
}

function historyOf(share: Share, replaced: { key: string; json: string }[], writtenAt: number) {
  return (replaced.length > 0 ? replaced : [{ key: null, json: null }]).map((record, index) => ({
    ...record,
    serial: share.serial + index + 1,
    version: share.version + 1,
    writtenAt,
  }));
}

/** The pushed records that beat the stored ones, and the share as it is with them. */
export function mergePush(
  { share, records }: ShareSlice,
  pushed: Map<string, HomeRecord>,
  now: number,
): ShareWrite {
  const stored = new Map(records.map(({ key, json }) => [key, json]));
  const version = share.version + 1;
  const winners: StoredRecord[] = [];
  const replaced: { key: string; json: string }[] = [];
  let { recordCount } = share;

  for (const [key, record] of pushed) {
    const rival = stored.get(key);
    if (rival && compareVersions(record, JSON.parse(rival) as HomeRecord) <= 0) continue;
    if (rival) replaced.push({ key, json: rival });
    else if (key !== HOUSEHOLD_KEY) recordCount++;
    winners.push({
      key,
      version,
      json: JSON.stringify(record),
      tombstonedAt: isDeleted(record) ? now : null,
    });
  }
  if (recordCount > LIMITS.sharedRecords) throw tooManyRecords();
  if (winners.length === 0) return { share, records: [], history: [] };
  const history = historyOf(share, replaced, now);
  const serial = share.serial + history.length;
  return { share: { ...share, version, recordCount, serial, writtenAt: now }, records: winners, history };
}
