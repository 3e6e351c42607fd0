import type { Day } from '../calendar/days';
import { asOf, type ChoreState, hasExpired, isFinished } from '../chore/state';
import type { Chore, Room } from '../records/records';
import { compareCodeUnits, compareNames } from '../records/text';
import { type Home, isShared } from './home';
import { dueOn, pausedUntil, stateIn } from './pausing';
import { recordsOf } from './table';

export interface RoomSummary {
  room: Room;
  due: number;
  isQuiet: boolean;
  /** The name of the chore that has been due the longest. */
  mostOverdue?: string;
  pausedUntil: Day | null;
}

export function findRoom(home: Home, id: string): Room | undefined {
  const room = home.rooms.get(id)?.record;
  return room?.deleted ? undefined : room;
}

const isShown = (home: Home, chore: Chore) => !chore.deleted && findRoom(home, chore.roomId) !== undefined;

export function findChore(home: Home, id: string, today: Day): Chore | undefined {
  const chore = home.chores.get(id)?.record;
  return chore && isShown(home, chore) ? asOf(chore, today) : undefined;
}

/** In the order that the user gave them. */
export const liveRooms = (home: Home): Room[] =>
  recordsOf(home.rooms)
    .filter((room) => !room.deleted)
    .sort((a, b) => a.sortOrder - b.sortOrder || compareCodeUnits(a.id, b.id));

/** Whether replacing this home calls for a question. */
export const hasAnythingToLose = (home: Home): boolean => liveRooms(home).length > 0 || isShared(home);

// Several screens ask after each change, and a home never changes in place.
const liveChoresByHome = new WeakMap<Home, { today: Day; chores: readonly Chore[] }>();

/** A chore whose room is deleted or missing is neither shown nor counted. */
export function liveChores(home: Home, today: Day): readonly Chore[] {
  const known = liveChoresByHome.get(home);
  if (known?.today === today) return known.chores;
  const chores = recordsOf(home.chores)
    .filter((chore) => isShown(home, chore))
    .map((chore) => asOf(chore, today));
  liveChoresByHome.set(home, { today, chores });
  return chores;
}

export function countChores(home: Home): number {
  let count = 0;
  for (const { record } of home.chores.values()) count += Number(isShown(home, record));
  return count;
}

export const choresInRoom = (home: Home, roomId: string, today: Day): Chore[] =>
  liveChores(home, today).filter((chore) => chore.roomId === roomId && !hasExpired(chore, today));

function summariesInOrder(home: Home, day: Day): RoomSummary[] {
  const tallies = new Map<string, { due: number; since: Day; name: string }>();
  for (const chore of liveChores(home, day)) {
    if (stateIn(home, chore, day) !== 'due') continue;
    const [since, { name, roomId }] = [dueOn(home, chore), chore];
    const tally = tallies.get(roomId) ?? { due: 0, since, name };
    // Not by `compareNames`, whose language data the first screen would have to wait for.
    if (since < tally.since || (since === tally.since && name < tally.name))
      Object.assign(tally, { since, name });
    tally.due++;
    tallies.set(roomId, tally);
  }
  return liveRooms(home).map((room) => ({
    room,
    due: tallies.get(room.id)?.due ?? 0,
    isQuiet: !tallies.has(room.id),
    mostOverdue: tallies.get(room.id)?.name,
    pausedUntil: pausedUntil(home, day, room.id),
  }));
}

export const summariseRoom = (home: Home, roomId: string, day: Day): RoomSummary | undefined =>
  summariesInOrder(home, day).find(({ room }) => room.id === roomId);

/** Rooms with something due on `day` come first. */
export const summariseRooms = (home: Home, day: Day): RoomSummary[] =>
  summariesInOrder(home, day).sort((a, b) => Number(a.isQuiet) - Number(b.isQuiet));

export const totalDue = (summaries: RoomSummary[]): number =>
  summaries.reduce((sum, { due }) => sum + due, 0);

export function firstDueDate(home: Home, chores: readonly Chore[]): Day | null {
  let first: Day | null = null;
  for (const chore of chores) {
    const day = dueOn(home, chore);
    if (!isFinished(chore) && (first === null || day < first)) first = day;
  }
  return first;
}

const STATE_RANK: Record<ChoreState, number> = { due: 0, upcoming: 1, done: 2 };

/** Due, then upcoming, each by date and name; then done, by when they were ticked. */
export const orderChores = (home: Home, chores: readonly Chore[], today: Day): Chore[] =>
  chores
    .map((chore) => {
      const state = stateIn(home, chore, today);
      return {
        chore,
        rank: STATE_RANK[state],
        when: (state === 'done' && chore.lastDoneAt) || dueOn(home, chore),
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
