import { commit, type Home, recordsOf, resolveRecords } from './home';
import { PALETTE, type Room } from './records';
import { LONG_AGO, revise } from './versions';

/** The ids of the rooms that hold live chores. */
export const occupiedRoomIds = (home: Home): Set<string> =>
  new Set(recordsOf(home.chores).flatMap(({ deleted, roomId }) => (deleted ? [] : roomId)));

/** Deleting a room deletes the chores that the deleter saw in it. Any other brings the room back. */
export function reviveOccupiedRooms(home: Home): Home {
  const deleted = recordsOf(home.rooms).filter((room) => room.deleted);
  const occupied = deleted.length > 0 ? occupiedRoomIds(home) : new Set();
  const rooms = deleted.filter(({ id }) => occupied.has(id));
  return commit(home, { rooms: rooms.map((room) => revise(room, { deleted: false }, LONG_AGO)) });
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
