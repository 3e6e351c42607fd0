import {
  commit,
  dropRecords,
  emptyHome,
  type Home,
  type Kept,
  recordsOf,
  resolveRecords,
  type Table,
  withMembership,
} from './home';
import type { HomeRecord } from './records';
import { compareVersions } from './versions';
import type { JoinReply, RecordSet, Snapshot, WholeHome } from './wire';

export const wholeHome = (home: Home): WholeHome => ({
  household: home.household.record,
  rooms: recordsOf(home.rooms),
  chores: recordsOf(home.chores),
});

/**
 * What the others have yet to hear of: nothing, unless the home is shared. Rooms come before chores, so a
 * queue sent in parts never shows another phone a chore with no room.
 */
export function queuedRecords(home: Home | null): HomeRecord[] {
  if (!home?.membership.joinCode) return [];
  const queuedIn = (table: Table<HomeRecord>) => [...table.values()].filter((kept) => kept.queued);
  const household = home.household.queued ? [home.household] : [];
  return [...household, ...queuedIn(home.rooms), ...queuedIn(home.chores)].map((kept) => kept.record);
}

export const toRecordSet = (records: HomeRecord[]): RecordSet => ({
  household: records.find((record) => !('deleted' in record)),
  rooms: records.filter((record) => 'householdId' in record),
  chores: records.filter((record) => 'roomId' in record),
});

const isUnchangedSince = (kept: Kept<HomeRecord>, sent: HomeRecord) =>
  compareVersions(kept.record, sent) === 0;

/** A record leaves the queue only if it has not changed since it was sent. */
export const markSent = (home: Home, sent: RecordSet): Home =>
  resolveRecords(home, sent, (kept, record) =>
    kept?.queued && isUnchangedSince(kept, record)
      ? { record: kept.record as typeof record, queued: false }
      : kept,
  );

const outlivesServerVersion = (kept: Kept<HomeRecord>, order: number) => kept.queued && order > 0;

/** Takes each of the server's records unless the phone's own is queued and newer, and moves the cursor. */
export function applySnapshot(home: Home, snapshot: Snapshot): Home {
  let next = resolveRecords(home, snapshot, (kept, record) => {
    if (!kept) return { record, queued: false };
    const order = compareVersions(kept.record, record);
    const alreadyHeld = order === 0 && !kept.queued;
    return alreadyHeld || outlivesServerVersion(kept, order) ? kept : { record, queued: false };
  });
  if (snapshot.full) {
    const onServer = new Set([...snapshot.rooms, ...snapshot.chores].map((record) => record.id));
    next = dropRecords(next, ({ record, queued }) => !queued && !onServer.has(record.id));
  }
  const { remoteVersion } = snapshot;
  return remoteVersion === home.membership.remoteVersion ? next : withMembership(next, { remoteVersion });
}

/** For a server that was restored from a backup: send it everything, and read it again from the start. */
export const startSyncOver = (home: Home): Home =>
  withMembership(commit(home, wholeHome(home)), { remoteVersion: 0 });

export const joinedHome = (joinCode: string, reply: JoinReply, now: Date): Home =>
  withMembership(applySnapshot(emptyHome(reply.household, now), reply), { joinCode, role: 'member' });
