import {
  dropRecords,
  emptyHome,
  entriesOf,
  type Entry,
  type Home,
  resolveRecords,
  withMembership,
} from '../home/home';
import { hasOldCursor } from '../home/membership';
import { reviveOccupiedRooms } from '../home/roomless';
import { factsOf } from '../merge/facts';
import { merge } from '../merge/merge';
import { recordOf } from '../merge/outcome';
import { mergeWithPurged } from '../merge/purged';
import { isSameData } from '../records/canonical';
import { isDeleted, type KindedRecord, recordSetOf, recordsIn } from '../records/kinds';
import type { Household } from '../records/records';
import { keepingUnsent } from '../upgrade/wholeVersions';
import type { Snapshot } from './wire';

/** A record is queued for exactly as long as this device knows something of it that the server doesn't. */
const mergeRecords = (home: Home, snapshot: Snapshot): Home =>
  resolveRecords(home, snapshot, (local, theirs, kind) => {
    let record = local
      ? merge(kind, local.record, theirs)
      : mergeWithPurged(kind, theirs, home.purged.get(theirs.id));
    if (local?.queued && (local.replaced || hasOldCursor(home.membership)))
      record = keepingUnsent(kind, local, record);
    const queued = !isSameData(record, theirs);
    const isUnchanged =
      local?.queued === queued && !local.absence && !local.replaced && isSameData(record, local.record);
    return isUnchanged ? local : { record, queued };
  });

/** A restore lost them, or they were deleted long ago. Either way the server can tell, once it is sent them. */
function queueMissing(home: Home, snapshot: Snapshot): Home {
  const onServer = new Set([...recordsIn(snapshot).map(({ record }) => record.id), ...snapshot.unreadable]);
  const missing = entriesOf(home, ({ record, absence }) => !absence && !onServer.has(record.id));
  // Before release 1.2.0 a server kept nothing of what it purged, so there a record that it once had is gone for good.
  if (hasOldCursor(home.membership) && snapshot.purgedVersion > home.membership.remoteVersion) {
    const wasSent = ({ kind, local }: Entry) => kind !== 'household' && (!local.queued || local.replaced);
    return dropRecords(home, new Set(missing.filter(wasSent).map(({ record }) => record.id)));
  }
  return resolveRecords(home, recordSetOf(missing), (_local, record) => ({
    record,
    queued: true,
    absence: 'missing',
  }));
}

/** Brings the home up to a snapshot, and moves the cursor. An empty one leaves the home the same object. */
export function applySnapshot(home: Home, snapshot: Snapshot): Home {
  const { remoteVersion, mark, full } = snapshot;
  let next = mergeRecords(home, snapshot);
  if (full) next = queueMissing(next, snapshot);
  if (next !== home) next = reviveOccupiedRooms(next);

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

/** A deleted record as it was before, if the others have it. Its ticks and edits may still be news to them. */
function undeleted({ kind, record }: Entry, theirIds: Set<string>): KindedRecord | [] {
  if (!isDeleted({ kind, record })) return { kind, record };
  // A person who was removed has no name any more.
  if (kind === 'people') return [];
  const facts = factsOf(kind, record);
  const wasWrittenDeleted = facts.deletions.some(({ stamp }) => stamp <= facts.origin[0]);
  return theirIds.has(record.id) && !wasWrittenDeleted
    ? { kind, record: recordOf(kind, { ...facts, deletions: [] }) }
    : [];
}

/** The household under `joinCode`. From a `copy` of it come ticks, edits and additions, but no deletion and not its name. */
export function joinedHome(
  joinCode: string,
  snapshot: Snapshot & { household: Household },
  now: Date,
  copy?: Home,
): Home {
  const blank = withMembership(emptyHome(snapshot.household, now), { joinCode, role: 'member' });
  if (!copy) return applySnapshot(blank, snapshot);
  const theirIds = new Set(recordsIn(snapshot).map(({ record }) => record.id));
  const kept = recordSetOf(entriesOf(copy).flatMap((entry) => undeleted(entry, theirIds)));
  const withKept = resolveRecords(blank, { ...kept, household: null }, (_local, record) => ({
    record,
    queued: true,
  }));
  return applySnapshot(withKept, snapshot);
}
