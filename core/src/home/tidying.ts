import { type Day, dayOf } from '../calendar/days';
import { hasExpired } from '../chore/state';
import { purgedOf } from '../merge/purged';
import { cleanedUp } from '../merge/revise';
import { isDeleted, LIST_KINDS } from '../records/kinds';
import { LIMITS, TOMBSTONE_LIFE_MS } from '../records/limits';
import { commit, dropRecords, entriesOf, type Home } from './home';
import { reviveOccupiedRooms, withStandInRooms } from './roomless';
import { recordsOf } from './table';

/** Drops the text of records deleted before `oldest`, except a deletion that the others have yet to be told of. */
function purgeTombstones(home: Home, oldest: string): Home {
  const old = entriesOf(
    home,
    ({ record, queued }) => record.updatedAt < oldest && !(queued && home.membership.joinCode !== null),
  ).filter(isDeleted);
  if (old.length === 0) return home;
  const fresh = new Map(old.map((entry) => [entry.record.id, purgedOf(entry)]));
  const purged = [...[...home.purged].filter(([id]) => !fresh.has(id)), ...fresh];
  return { ...dropRecords(home, fresh), purged: new Map(purged.slice(-LIMITS.purged)) };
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
  return withStandInRooms(purgeTombstones(reviveOccupiedRooms(cleaned), oldest), standInName);
}
