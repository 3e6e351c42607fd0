import { isEmpty } from '../records/canonical';
import { type DeletionValue, KEPT, LAST_STAMP } from '../records/facts';
import type { Kind, ListKind, RecordOf } from '../records/kinds';
import { TOMBSTONE_LIFE_MS } from '../records/limits';
import type { Chore } from '../records/records';
import { UNDOABLE_FIELDS } from '../records/recordSchema';
import { changeOf, union, withChange } from './changes';
import { lastMoveOf } from './deletions';
import { changesOf, type Facts, factsOf, partOf } from './facts';
import { recordOf } from './outcome';

/** The device that makes a change, and what its clock says. */
export interface Author {
  by: string | null;
  now: Date;
}

/** Older than any real change. Given as the time of one, it stamps it just after what it replaces. */
export const LONG_AGO = new Date(0);

/** A change comes after what it replaces, whatever the clock says. */
export const stampAfter = ({ origin }: Facts, now: Date, ...known: (number | undefined)[]): number =>
  Math.min(
    Math.max(now.getTime(), ...known.map((stamp = origin[0]) => Math.max(stamp, origin[0]) + 1)),
    LAST_STAMP,
  );

/** The record after `edit` has added to its facts. */
export function rewrite<K extends Kind>(
  kind: K,
  record: RecordOf<K>,
  now: Date,
  edit: (facts: Facts<RecordOf<K>>) => Partial<Facts<RecordOf<K>>>,
): RecordOf<K> {
  const facts = factsOf(kind, record);
  return recordOf(kind, { ...facts, ...edit(facts), stamp: stampAfter(facts, now, facts.stamp) });
}

/** Changes these fields. Those that follow from a chore's steps can't be set. */
export function revise<K extends Kind>(
  kind: K,
  record: RecordOf<K>,
  fields: Partial<RecordOf<K>>,
  { by, now }: Author,
): RecordOf<K> {
  if (isEmpty(fields)) return record;
  return rewrite(kind, record, now, (facts) => {
    const [stamps, changes] = [new Map(facts.stamps), new Map(facts.changes)];
    for (const [field, value = null] of Object.entries(fields)) {
      const list = UNDOABLE_FIELDS.includes(field) && changesOf(facts, field);
      if (list)
        changes.set(
          field,
          withChange(list, KEPT.changes, changeOf(stampAfter(facts, now, list[0]?.stamp), by, value)),
        );
      else stamps.set(partOf(field), stampAfter(facts, now, facts.stamps.get(partOf(field))));
    }
    return { values: { ...facts.values, ...fields }, stamps, changes };
  });
}

const withDeletion = <K extends ListKind>(
  kind: K,
  record: RecordOf<K>,
  { by, now }: Author,
  value: DeletionValue,
) =>
  rewrite(kind, record, now, (facts) => {
    const stamp = stampAfter(facts, now, facts.deletions[0]?.stamp);
    return { deletions: withChange(facts.deletions, KEPT.deletions, changeOf(stamp, by, value)) };
  });

/** A deletion stands against every change that didn't know of it. */
export const tombstoneOf = <K extends ListKind>(kind: K, record: RecordOf<K>, author: Author) =>
  withDeletion(kind, record, author, {});

/** One that someone else has moved out meanwhile stays where it went. */
export const deletedWithRoom = (chore: Chore, author: Author): Chore =>
  withDeletion('chores', chore, author, { lastMove: lastMoveOf(factsOf('chores', chore)) });

/** The clean-up of a one-off holds only while the tick that finished it does. */
export const cleanedUp = (chore: Chore, now: Date): Chore =>
  withDeletion('chores', chore, { by: null, now }, { finishedBy: factsOf('chores', chore).ticks[0]?.stamp });

/** Ends the deletions that this device knows of, and any so old that only the server may remember them. */
export const revive = <K extends ListKind>(kind: K, record: RecordOf<K>, now: Date) =>
  rewrite(kind, record, now, ({ deletions, origin }) => {
    const known = deletions.map((each) => (each.value.isReturn ? each : { ...each, isUndone: true }));
    const monthAgo = changeOf<DeletionValue>(now.getTime() - TOMBSTONE_LIFE_MS, null, { isReturn: true });
    return { deletions: union(monthAgo.stamp > origin[0] ? [monthAgo, ...known] : known, KEPT.deletions) };
  });
