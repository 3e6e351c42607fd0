import type { HomeRecord } from './records';
import { compareCodeUnits } from './text';

const LAST_INSTANT = Date.parse('9999-12-31T23:59:59.999Z');

/** A change is always stamped after the version it edits, so a slow clock can't lose to that version. */
export function revise<T extends HomeRecord>(record: T, fields: Partial<T>, now: Date): T {
  const stamp = Math.max(now.getTime(), Date.parse(record.updatedAt) + 1);
  return { ...record, ...fields, updatedAt: new Date(Math.min(stamp, LAST_INSTANT)).toISOString() };
}

/** Undo: every field as it was `before`, in a version that replaces `record`. */
export const revertTo = <T extends HomeRecord>(before: T, record: T, now: Date): T =>
  revise(record, before, now);

export const isDeleted = (record: HomeRecord): boolean => 'deleted' in record && record.deleted;

const content = (record: HomeRecord) => JSON.stringify(record, Object.keys(record).sort());

const breakTie = (a: HomeRecord, b: HomeRecord) =>
  Number(isDeleted(b)) - Number(isDeleted(a)) || compareCodeUnits(content(a), content(b));

/** Positive when `a` wins, and zero only for identical versions. Phones and server all decide by this. */
export const compareVersions = (a: HomeRecord, b: HomeRecord): number =>
  compareCodeUnits(a.updatedAt, b.updatedAt) || breakTie(a, b);

export const hasSameContent = (a: HomeRecord, b: HomeRecord): boolean =>
  content({ ...a, updatedAt: b.updatedAt }) === content(b);

/** Older than any real change. Given to `revise` as the time, it stamps just after the record's last change. */
export const LONG_AGO = new Date(0);
