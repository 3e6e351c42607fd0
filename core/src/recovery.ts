import { allEntries, type Home, type LocalRecord, resolveRecords, withMembership } from './home';
import { recordSetOf } from './outbox';
import { rebase } from './rebase';
import type { HomeRecord } from './records';
import { compareVersions, isDeleted } from './versions';
import { recordsIn, type Snapshot } from './wire';

function mapEntries(
  home: Home,
  change: <T extends HomeRecord>(local: LocalRecord<T>) => LocalRecord<T>,
): Home {
  return resolveRecords(home, recordSetOf(allEntries(home)), (local) => local && change(local));
}

/** `versions` are those that the server has held since its history and this device's parted, oldest first. */
function requeueIfLost<T extends HomeRecord>(
  local: LocalRecord<T>,
  [first, ...since]: T[],
  arrivedDeleted: boolean,
): LocalRecord<T> {
  const confirmed = local.lost ?? (local.queued ? local.base : local.record);
  if (!confirmed) return local;
  if (!first)
    return { record: local.record, queued: true, base: null, offered: [confirmed], lost: confirmed };
  const wasLost =
    compareVersions(confirmed, first) > 0 && !since.some((held) => compareVersions(held, confirmed) === 0);
  if (!wasLost) return local;
  // Another device's deletion got there first. It is a rival of this version, and not its base.
  if (arrivedDeleted) return rebase({ record: local.record, queued: true }, first);
  // One version at a time, so that each change is judged by its own stamp.
  const requeued: LocalRecord<T> = {
    record: local.record,
    queued: true,
    base: first,
    offered: local.offered,
  };
  return since.reduce((entry, next) => (entry.queued ? rebase(entry, next) : entry), requeued);
}

/** If the server has held one of this device's unanswered offers, later changes to it were made knowing of it. */
function withLandedOffer<T extends HomeRecord>(local: LocalRecord<T>, versions: T[]): LocalRecord<T> {
  const offers = local.offered ?? [];
  const index = offers
    .map((offer) => versions.some((held) => compareVersions(held, offer) === 0))
    .lastIndexOf(true);
  if (index < 0) return local;
  const later = offers.slice(index + 1);
  return {
    record: local.record,
    queued: true,
    base: offers[index],
    offered: later.length > 0 ? later : undefined,
  };
}

/**
 * Reads the versions that the server has replaced, to learn which offers reached it. If it was restored from a
 * backup, what it confirmed and has since lost becomes this device's change again.
 */
export function learnFromPast(home: Home, snapshot: Snapshot): Home {
  const versions = new Map<string, HomeRecord[]>();
  for (const record of [...snapshot.earlier, ...recordsIn(snapshot)])
    versions.set(record.id, [...(versions.get(record.id) ?? []), record]);
  const notLost = new Set([...snapshot.purged, ...snapshot.unreadable]);
  const arrivedDeleted = new Set(snapshot.arrivedDeleted);
  return mapEntries(home, <T extends HomeRecord>(local: LocalRecord<T>) => {
    const held = (versions.get(local.record.id) ?? []) as T[];
    const entry = withLandedOffer(local, held);
    // Another device may have sent its own copy of what was lost before this one could.
    if (entry.lost && held[0]) return requeueIfLost(entry, held, isDeleted(held[0]));
    return snapshot.restored && !notLost.has(local.record.id)
      ? requeueIfLost(entry, held, arrivedDeleted.has(local.record.id))
      : entry;
  });
}

/** For a restored server that keeps no history: send it everything, and read it again from the start. */
export const startSyncOver = (home: Home): Home =>
  withMembership(
    mapEntries(home, ({ record }) => ({ record, queued: true })),
    { remoteVersion: 0 },
  );
