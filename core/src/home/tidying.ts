import { type Day, dayOf } from '../calendar/days';
import { hasExpired } from '../chore/ticking';
import { graveOf } from '../merge/purged';
import { tombstoneOf } from '../merge/revise';
import { isDeleted, LIST_KINDS } from '../records/kinds';
import { LIMITS, TOMBSTONE_LIFE_MS } from '../records/limits';
import type { Chore } from '../records/records';
import { commit, dropRecords, entriesOf, type Home } from './home';
import { reviveOccupiedRooms, withStandInRooms } from './roomless';
import { recordsOf } from './table';

/** The clean-up of a one-off yields to whatever could make it unfinished again. */
export const cleanedUp = (chore: Chore, now: Date): Chore =>
  tombstoneOf(chore, now, { yieldsTo: ['rhythm', 'date', 'ticks'] });

/** One that is still to be sent waits for that. */
function buryOldTombstones(home: Home, oldest: string): Home {
  const old = entriesOf(
    home,
    ({ record, queued }) => record.updatedAt < oldest && !(queued && home.membership.joinCode !== null),
  ).filter(isDeleted);
  if (old.length === 0) return home;
  const buried = new Map(old.map(({ record }) => [record.id, graveOf(record)]));
  const graves = [...[...home.graves].filter(([id]) => !buried.has(id)), ...buried];
  return { ...dropRecords(home, buried), graves: new Map(graves.slice(-LIMITS.graves)) };
}

/** One quick pass, since this is asked after every change and the answer is nearly always no. */
function needsTidying(home: Home, today: Day, oldest: string): boolean {
  const { rooms, chores } = home;
  for (const kind of LIST_KINDS)
    for (const { record } of home[kind].values())
      if (record.deleted && record.updatedAt < oldest) return true;
  for (const { record } of chores.values()) {
    const isRoomless = rooms.get(record.roomId)?.record.deleted !== false;
    if (!record.deleted && (isRoomless || hasExpired(record, today))) return true;
  }
  return false;
}

/**
 * Deletes the one-offs ticked before today, bar those `inUse`, gives every live chore a room, if need be one
 * called `standInName`, and drops the text of old tombstones.
 */
export function tidyHome(home: Home, now: Date, standInName: string, inUse: readonly string[] = []): Home {
  const [today, oldest] = [dayOf(now), new Date(now.getTime() - TOMBSTONE_LIFE_MS).toISOString()];
  if (!needsTidying(home, today, oldest)) return home;
  const expired = recordsOf(home.chores).filter(
    (chore) => !chore.deleted && hasExpired(chore, today) && !inUse.includes(chore.id),
  );
  const cleaned = commit(home, { chores: expired.map((chore) => cleanedUp(chore, now)) });
  return withStandInRooms(buryOldTombstones(reviveOccupiedRooms(cleaned, now), oldest), standInName);
}
