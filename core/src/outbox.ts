import { allEntries, type Home, isShared, type LocalRecord, resolveRecords } from './home';
import { type HomeRecord, isChore, isRoom } from './records';
import { compareVersions, isDeleted } from './versions';
import type { RecordSet } from './wire';

/** In a long spell offline, those that may have landed are the first few and the latest. */
const OFFERS_KEPT = 6;

/** Rooms come before their chores and go after them, so that no part of a change leaves a chore roomless. */
export const inSafeOrder = <T extends LocalRecord<HomeRecord>>(entries: T[]): T[] => {
  const goesLast = ({ record }: T) => isRoom(record) && isDeleted(record);
  return [...entries.filter((entry) => !goesLast(entry)), ...entries.filter(goesLast)];
};

/** What the others have yet to hear of: nothing, unless the home is shared. */
export const queuedEntries = (home: Home | null): LocalRecord<HomeRecord>[] =>
  home && isShared(home) ? inSafeOrder(allEntries(home).filter((local) => local.queued)) : [];

export const toRecordSet = (records: HomeRecord[]): RecordSet => ({
  household: records.find((record) => !isRoom(record) && !isChore(record)),
  rooms: records.filter(isRoom),
  chores: records.filter(isChore),
});

export const recordSetOf = (entries: LocalRecord<HomeRecord>[]): RecordSet =>
  toRecordSet(entries.map(({ record }) => record));

export const nextToSend = ({ lost, record }: LocalRecord<HomeRecord>): HomeRecord =>
  lost && !isDeleted(record) ? lost : record;

/** Notes what is about to be sent, so that it is known for this device's own if the reply is lost. */
export const markOffered = (home: Home, sent: RecordSet): Home =>
  resolveRecords(home, sent, (local, record) =>
    !local || local.offered?.some((offer) => compareVersions(offer, record) === 0)
      ? local
      : { ...local, offered: [...(local.offered ?? []).slice(0, OFFERS_KEPT - 1), record] },
  );

/** After a refusal, the offers are again what they were `before` it was sent. */
export function withdrawOffers(home: Home, before: LocalRecord<HomeRecord>[]): Home {
  const offers = new Map(before.map(({ record, offered }) => [record.id, offered]));
  return resolveRecords(home, recordSetOf(before), (local, { id }) =>
    local?.offered ? { ...local, offered: offers.get(id) as typeof local.offered } : local,
  );
}

/** A record leaves the queue only if it has not changed since it was sent. */
export const markSent = (home: Home, sent: RecordSet): Home =>
  resolveRecords(home, sent, (local, record) => {
    if (!local?.queued) return local;
    const isUnchanged = compareVersions(local.record, record) === 0;
    return isUnchanged
      ? { record: local.record, queued: false }
      : { record: local.record, queued: true, base: record };
  });
