import { emptyHome, entriesOf, type Home, resolveRecords, withMembership } from '../home/home';
import { reviveOccupiedRooms } from '../home/roomless';
import { merge } from '../merge/merge';
import { mergeWithGrave } from '../merge/purged';
import { isSameData } from '../records/canonical';
import { recordSetOf, recordsIn } from '../records/kinds';
import type { Household } from '../records/records';
import type { Snapshot } from './wire';

/** A record is queued for exactly as long as this device knows something of it that the server doesn't. */
const mergeRecords = (home: Home, snapshot: Snapshot): Home =>
  resolveRecords(home, snapshot, (local, theirs) => {
    const record = local ? merge(local.record, theirs) : mergeWithGrave(theirs, home.graves.get(theirs.id));
    const queued = !isSameData(record, theirs);
    return local?.queued === queued && !local.absence && isSameData(record, local.record)
      ? local
      : { record, queued };
  });

/** A restore lost them, or they were deleted long ago. Either way the server can tell, once it is sent them. */
function queueMissing(home: Home, snapshot: Snapshot): Home {
  const onServer = new Set([...recordsIn(snapshot).map(({ record }) => record.id), ...snapshot.unreadable]);
  const missing = entriesOf(home, ({ record, absence }) => !absence && !onServer.has(record.id));
  return resolveRecords(home, recordSetOf(missing), (_local, record) => ({
    record,
    queued: true,
    absence: 'missing',
  }));
}

/** Brings the home up to a snapshot, and moves the cursor. An empty one leaves the home the same object. */
export function applySnapshot(home: Home, snapshot: Snapshot, now: Date): Home {
  const { remoteVersion, mark, full } = snapshot;
  let next = mergeRecords(home, snapshot);
  if (full) next = queueMissing(next, snapshot);
  if (next !== home) next = reviveOccupiedRooms(next, now);

  const { membership } = home;
  if (!full && mark === membership.mark && !membership.sharingLost) return next;
  const readable = new Set(recordsIn(snapshot).map(({ record }) => record.id));
  const stillUnreadable = full ? [] : membership.unreadable.filter((id) => !readable.has(id));
  const unreadable = [...new Set([...stillUnreadable, ...snapshot.unreadable])];
  return withMembership(next, {
    remoteVersion,
    mark,
    unreadable,
    sharingLost: false,
    isLossDismissed: undefined,
  });
}

/** The household under `joinCode`, merged into `from`: by default, into nothing. */
export function joinedHome(
  joinCode: string,
  snapshot: Snapshot & { household: Household },
  now: Date,
  from = emptyHome(snapshot.household, now),
): Home {
  const { membership } = emptyHome(snapshot.household, now);
  return applySnapshot({ ...from, membership: { ...membership, joinCode, role: 'member' } }, snapshot, now);
}
