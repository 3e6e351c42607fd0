import type { Day } from './days';
import { type Home, isShared, recordsOf } from './home';
import type { Chore, Room } from './records';
import { compareCodeUnits, compareNames } from './text';
import { choreState, type ChoreState, hasExpired, isFinished } from './ticking';

export interface RoomSummary {
  room: Room;
  due: number;
  isQuiet: boolean;
}

export function findRoom(home: Home, id: string): Room | undefined {
  const room = home.rooms.get(id)?.record;
  return room?.deleted ? undefined : room;
}

const isShown = (home: Home, chore: Chore) => !chore.deleted && findRoom(home, chore.roomId) !== undefined;

export function findChore(home: Home, id: string): Chore | undefined {
  const chore = home.chores.get(id)?.record;
  return chore && isShown(home, chore) ? chore : undefined;
}

/** In the order that the user gave them. */
export const liveRooms = (home: Home): Room[] =>
  recordsOf(home.rooms)
    .filter((room) => !room.deleted)
    .sort((a, b) => a.sortOrder - b.sortOrder || compareCodeUnits(a.id, b.id));

/** Whether replacing this home calls for a question. */
export const hasAnythingToLose = (home: Home): boolean => liveRooms(home).length > 0 || isShared(home);

// Several screens ask after each change, and a home never changes in place.
const liveChoresByHome = new WeakMap<Home, readonly Chore[]>();

/** A chore whose room is deleted or missing is neither shown nor counted. */
export function liveChores(home: Home): readonly Chore[] {
  const chores = liveChoresByHome.get(home) ?? recordsOf(home.chores).filter((chore) => isShown(home, chore));
  liveChoresByHome.set(home, chores);
  return chores;
}

export const choresInRoom = (home: Home, roomId: string, today: Day): Chore[] =>
  liveChores(home).filter((chore) => chore.roomId === roomId && !hasExpired(chore, today));

export function countDue(home: Home, day: Day): Map<string, number> {
  const byRoom = new Map<string, number>();
  for (const chore of liveChores(home)) {
    if (choreState(chore, day) === 'due') byRoom.set(chore.roomId, (byRoom.get(chore.roomId) ?? 0) + 1);
  }
  return byRoom;
}

const summariesInOrder = (home: Home, day: Day): RoomSummary[] => {
  const counts = countDue(home, day);
  return liveRooms(home).map((room) => ({
    room,
    due: counts.get(room.id) ?? 0,
    isQuiet: !counts.has(room.id),
  }));
};

export const summariseRoom = (home: Home, roomId: string, day: Day): RoomSummary | undefined =>
  summariesInOrder(home, day).find(({ room }) => room.id === roomId);

/** Rooms with something due on `day` come first. */
export const summariseRooms = (home: Home, day: Day): RoomSummary[] =>
  summariesInOrder(home, day).sort((a, b) => Number(a.isQuiet) - Number(b.isQuiet));

export const totalDue = (summaries: RoomSummary[]): number =>
  summaries.reduce((sum, { due }) => sum + due, 0);

export function firstDueDate(chores: readonly Chore[]): Day | null {
  let first: Day | null = null;
  for (const chore of chores) {
    if (!isFinished(chore) && (first === null || chore.dueDate < first)) first = chore.dueDate;
  }
  return first;
}

const STATE_RANK: Record<ChoreState, number> = { due: 0, upcoming: 1, done: 2 };

/** Due, then upcoming, each by date and name; then done, by when they were ticked. */
export const orderChores = (chores: readonly Chore[], today: Day): Chore[] =>
  chores
    .map((chore) => {
      const state = choreState(chore, today);
      return {
        chore,
        rank: STATE_RANK[state],
        when: (state === 'done' && chore.lastDoneAt) || chore.dueDate,
      };
    })
    .sort(
      (a, b) =>
        a.rank - b.rank ||
        compareCodeUnits(a.when, b.when) ||
        compareNames(a.chore.name, b.chore.name) ||
        compareCodeUnits(a.chore.id, b.chore.id),
    )
    .map(({ chore }) => chore);

/** The next room after this one that has something due, going round to the first. */
export function nextDueRoom(home: Home, roomId: string, today: Day): RoomSummary | undefined {
  const rooms = summariesInOrder(home, today);
  const index = rooms.findIndex(({ room }) => room.id === roomId);
  return [...rooms.slice(index + 1), ...rooms.slice(0, Math.max(0, index))].find(
    (summary) => !summary.isQuiet,
  );
}
