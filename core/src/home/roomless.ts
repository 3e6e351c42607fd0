import { LONG_AGO, revive } from '../merge/revise';
import { PALETTE, type Room } from '../records/records';
import { commit, type Home, isShared, resolveRecords } from './home';
import { recordsOf } from './table';

/**
 * The ids of the rooms that hold live chores. A chore that the server lacks doesn't count until it has been sent,
 * since the server may answer that it was deleted long ago.
 */
const occupiedRoomIds = (home: Home): Set<string> =>
  new Set(
    [...home.chores.values()].flatMap(({ record, absence }) =>
      record.deleted || (absence === 'missing' && isShared(home)) ? [] : record.roomId,
    ),
  );

/** Deleting a room deletes the chores that the deleter saw in it. Any other brings the room back. */
export function reviveOccupiedRooms(home: Home): Home {
  const deleted = recordsOf(home.rooms).filter((room) => room.deleted);
  const occupied = deleted.length > 0 ? occupiedRoomIds(home) : new Set();
  const rooms = deleted.filter(({ id }) => occupied.has(id));
  return commit(home, { rooms: rooms.map((room) => revive('rooms', room, LONG_AGO)) });
}

/** Keeps in sight the chores whose room is missing or unreadable. The real room wins if sync brings it. */
export function withStandInRooms(home: Home, name: string): Home {
  const standIn = (id: string): Room => ({
    id,
    householdId: home.household.record.id,
    name,
    type: 'custom',
    color: PALETTE.slate,
    icon: 'home',
    sortOrder: 0,
    updatedAt: LONG_AGO.toISOString(),
    deleted: false,
  });
  const rooms = [...occupiedRoomIds(home)].filter((id) => !home.rooms.has(id)).map(standIn);
  return resolveRecords(home, { rooms }, (_local, record) => ({ record, queued: false }));
}
