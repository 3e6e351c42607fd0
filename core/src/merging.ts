import {
  dropRecords,
  emptyHome,
  type Home,
  type LocalRecord,
  recordsOf,
  resolveRecords,
  withMembership,
} from './home';
import { rebase } from './rebase';
import { type Chore, type HomeRecord, type Household, isChore } from './records';
import { learnFromPast } from './recovery';
import { occupiedRoomIds, reviveOccupiedRooms } from './roomless';
import { compareVersions, LONG_AGO, revise } from './versions';
import { recordsIn, type Snapshot, type WholeHome } from './wire';

export const wholeHome = (home: Home): WholeHome => ({
  household: home.household.record,
  rooms: recordsOf(home.rooms),
  chores: recordsOf(home.chores),
});

/** Takes each of the server's records, and rebuilds on it any change that is queued. */
function takeRecords(home: Home, snapshot: Snapshot): Home {
  const wentWithRoom = (record: HomeRecord) =>
    isChore(record) &&
    snapshot.rooms.some(
      (room) => room.deleted && room.id === record.roomId && room.updatedAt === record.updatedAt,
    );
  return resolveRecords(home, snapshot, (local, record) => {
    if (local?.queued) return rebase(local, record, wentWithRoom(record));
    return local && compareVersions(local.record, record) === 0 ? local : { record, queued: false };
  });
}

/** What the server once had and a full snapshot lacks was deleted, so long ago that its tombstone has gone. */
function dropPurged(home: Home, snapshot: Snapshot): Home {
  const onServer = new Set([...recordsIn(snapshot).map(({ id }) => id), ...snapshot.unreadable]);
  const purged = new Set(snapshot.purged);
  const isGone = ({ record: { id }, queued, base }: LocalRecord<HomeRecord>) =>
    !onServer.has(id) && (!queued || Boolean(base) || purged.has(id));

  const outlivesDeletion = (local: LocalRecord<Chore>) => {
    const last = local.base ?? local.offered?.[0] ?? local.record;
    const tombstone = revise(last, { deleted: true }, LONG_AGO);
    return local.queued && !rebase(local, tombstone, !onServer.has(last.roomId)).record.deleted;
  };
  const asNew = <T>(_local: unknown, record: T) => ({ record, queued: true, base: null });
  const chores = [...home.chores.values()].filter((local) => isGone(local) && outlivesDeletion(local));
  const spared = new Set(chores.map(({ record }) => record.id));
  const sifted = dropRecords(
    home,
    (local) => isChore(local.record) && isGone(local) && !spared.has(local.record.id),
  );

  const occupied = occupiedRoomIds(sifted);
  const rooms = [...home.rooms.values()].filter((local) => isGone(local) && occupied.has(local.record.id));
  const rest = dropRecords(
    sifted,
    (local) => !isChore(local.record) && isGone(local) && !occupied.has(local.record.id),
  );
  return resolveRecords(
    rest,
    { rooms: rooms.map(({ record }) => record), chores: chores.map(({ record }) => record) },
    asNew,
  );
}

/** Brings the home up to a snapshot, and moves the cursor. An empty one leaves the home the same object. */
export function applySnapshot(home: Home, snapshot: Snapshot): Home {
  const { remoteVersion, history, full } = snapshot;
  let next = takeRecords(full ? learnFromPast(home, snapshot) : home, snapshot);
  if (full) next = dropPurged(next, snapshot);
  if (next !== home) next = reviveOccupiedRooms(next);

  const { membership } = home;
  const isAsBefore = remoteVersion === membership.remoteVersion && history === membership.history && !full;
  if (isAsBefore && !membership.sharingLost) return next;
  const readable = new Set(recordsIn(snapshot).map(({ id }) => id));
  const stillUnreadable = full ? [] : membership.unreadable.filter((id) => !readable.has(id));
  const unreadable = [...new Set([...stillUnreadable, ...snapshot.unreadable])];
  return withMembership(next, { remoteVersion, history, unreadable, sharingLost: false });
}

export function joinedHome(joinCode: string, snapshot: Snapshot, household: Household, now: Date): Home {
  const blank = { ...emptyHome(household, now), household: { record: household, queued: false } };
  return applySnapshot(withMembership(blank, { joinCode, role: 'member' }), snapshot);
}
