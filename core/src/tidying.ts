import { dayOf } from './days';
import { commit, dropRecords, type Home, type LocalRecord, recordsOf } from './home';
import { LIMITS, TOMBSTONE_LIFE_MS } from './limits';
import type { Chore, Room } from './records';
import { reviveOccupiedRooms } from './roomless';
import { graveOf } from './sync/graves';
import { tombstoneOf } from './sync/revise';
import { hasExpired } from './ticking';

/** The clean-up of a one-off yields to whatever could make it unfinished again. */
export const cleanedUp = (chore: Chore, now: Date): Chore =>
  tombstoneOf(chore, now, { yieldsTo: ['rhythm', 'date', 'ticks'] });

/** One that is still to be sent waits for that. */
function buryOldTombstones(home: Home, now: Date): Home {
  const oldest = new Date(now.getTime() - TOMBSTONE_LIFE_MS).toISOString();
  const isOld = ({ record, queued }: LocalRecord<Room | Chore>) =>
    record.deleted && record.updatedAt < oldest && !(queued && home.membership.joinCode !== null);
  const old = [...home.rooms.values(), ...home.chores.values()].filter(isOld);
  if (old.length === 0) return home;
  const buried = new Map(old.map(({ record }) => [record.id, graveOf(record)]));
  const graves = [...[...home.graves].filter(([id]) => !buried.has(id)), ...buried];
  return { ...dropRecords(home, isOld), graves: new Map(graves.slice(-LIMITS.graves)) };
}

/** Deletes the one-offs ticked before today, bar those `inUse`, and drops the text of old tombstones. */
export function tidyHome(home: Home, now: Date, inUse: readonly string[] = []): Home {
  const today = dayOf(now);
  const expired = recordsOf(home.chores).filter(
    (chore) => !chore.deleted && hasExpired(chore, today) && !inUse.includes(chore.id),
  );
  const cleaned = commit(home, { chores: expired.map((chore) => cleanedUp(chore, now)) });
  return buryOldTombstones(reviveOccupiedRooms(cleaned, now), now);
}
