import { type Day, dayOf } from '../calendar/days';
import type { Home } from '../home/home';
import { findRoom, liveChores, liveRooms, summariseRooms } from '../home/views';
import { type Author, deletedWithRoom, revise, tombstoneOf } from '../merge/revise';
import { changedFields, isEmpty } from '../records/canonical';
import { LIMITS } from '../records/limits';
import type { Room } from '../records/records';
import { tidyName } from '../records/text';
import { nameProblem, type Outcome, unlessProblems } from './outcome';

export type RoomDraft = Pick<Room, 'name' | 'type' | 'color' | 'icon'>;
export type Direction = -1 | 1;

/** Leaves places between rooms, so that moving one changes no other. */
const PLACES_APART = 2 ** 24;

export function addRoom(home: Home, id: string, draft: RoomDraft, now: Date): Outcome {
  const rooms = liveRooms(home);
  if (rooms.length >= LIMITS.rooms)
    return { problems: { form: { kind: 'tooManyRooms', limit: LIMITS.rooms } } };
  const name = tidyName(draft.name);
  return unlessProblems({ name: nameProblem(name, LIMITS.roomName) }, () => ({
    rooms: [
      {
        ...draft,
        name,
        id,
        householdId: home.household.record.id,
        sortOrder: Math.min((rooms.at(-1)?.sortOrder ?? 0) + PLACES_APART, Number.MAX_SAFE_INTEGER),
        updatedAt: now.toISOString(),
        deleted: false,
      },
    ],
  }));
}

export function editRoom(home: Home, id: string, edited: Partial<RoomDraft>, author: Author): Outcome {
  const room = findRoom(home, id);
  if (!room) return { problems: { form: { kind: 'roomGone' } } };
  const name = tidyName(edited.name ?? room.name);
  const fields = changedFields(room, { ...room, ...edited, name });
  return unlessProblems({ name: nameProblem(name, LIMITS.roomName) }, () => ({
    rooms: isEmpty(fields) ? [] : [revise('rooms', room, fields, author)],
  }));
}

export function deleteRoom(home: Home, id: string, author: Author): Outcome {
  const room = findRoom(home, id);
  const chores = liveChores(home, dayOf(author.now)).filter((chore) => chore.roomId === id);
  return {
    changes: {
      rooms: room ? [tombstoneOf('rooms', room, author)] : [],
      chores: chores.map((chore) => deletedWithRoom(chore, author)),
    },
  };
}

/** The tile that a move would swap with. Rooms with due chores sort first, so none crosses that line. */
export function neighbourOf(home: Home, id: string, direction: Direction, today: Day): Room | undefined {
  const tiles = summariseRooms(home, today);
  const index = tiles.findIndex(({ room }) => room.id === id);
  const [tile, neighbour] = [tiles[index], tiles[index + direction]];
  return tile && neighbour && tile.isQuiet === neighbour.isQuiet ? neighbour.room : undefined;
}

export function moveRoom(home: Home, id: string, direction: Direction, author: Author): Outcome {
  const room = findRoom(home, id);
  const neighbour = neighbourOf(home, id, direction, dayOf(author.now));
  if (!room || !neighbour) return { changes: {} };

  const others = liveRooms(home).filter((other) => other !== room);
  const index = others.indexOf(neighbour) + Number(direction > 0);
  const above = others[index - 1]?.sortOrder ?? neighbour.sortOrder - 2 * PLACES_APART;
  const below = others[index]?.sortOrder ?? neighbour.sortOrder + 2 * PLACES_APART;
  const sortOrder = Math.floor((above + below) / 2);
  if (above < sortOrder && Number.isSafeInteger(sortOrder))
    return { changes: { rooms: [revise('rooms', room, { sortOrder }, author)] } };

  // With no place left between the two, all are spaced out again.
  const rooms = [...others.slice(0, index), room, ...others.slice(index)];
  return {
    changes: {
      rooms: rooms.map((each, place) => revise('rooms', each, { sortOrder: place * PLACES_APART }, author)),
    },
  };
}
