import { rhythmOf, seriesOf } from '../calendar/rhythm';
import { withRhythm } from '../chore/rescheduling';
import { ticksOf } from '../chore/state';
import { addStep, noteNewRhythm } from '../chore/steps';
import { addTick, untick } from '../chore/ticking';
import type { LocalRecord } from '../home/table';
import { factsOf } from '../merge/facts';
import { cleanedUp, deletedWithRoom, LONG_AGO, revise, revive, tombstoneOf } from '../merge/revise';
import { changedFields, isSameData } from '../records/canonical';
import { type HomeRecord, isDeleted, type Kind, type ListKind, type RecordOf } from '../records/kinds';
import type { Chore } from '../records/records';

// Up to release 1.1.0 every change wrote its record whole. These turn such changes into ones that merge.

const DATES = ['dueDate', 'lastDoneAt', 'lastDoneBy', 'prevDueDate'];
const RHYTHM = ['recurrence', 'interval', 'anchorDay', 'monthDay', 'weekdays', 'nthWeekday', 'seriesStart'];
const NOT_REVISED = [...DATES, ...RHYTHM, 'updatedAt', 'deleted', 'suggestionId', 'facts'];

const pick = (record: HomeRecord, fields: string[]) =>
  Object.fromEntries(Object.entries(record).filter(([field]) => fields.includes(field)));

function replayDates(onto: Chore, before: Chore, after: Chore, now: Date): Chore {
  const { dueDate, lastDoneAt, lastDoneBy, prevDueDate, recurrence } = after;
  const author = { by: null, now };
  let chore = onto;
  if (!isSameData(rhythmOf(before), rhythmOf(after)))
    chore = noteNewRhythm(withRhythm(chore, seriesOf(after), author), author);
  if ((lastDoneAt ?? '') < (before.lastDoneAt ?? ''))
    chore = untick(chore, {
      by: before.lastDoneBy,
      now: new Date(Math.max(now.getTime(), Date.parse(chore.updatedAt))),
    });
  if (lastDoneAt !== null && lastDoneAt !== chore.lastDoneAt)
    chore = addTick(chore, [null, null, Date.parse(lastDoneAt)], prevDueDate ?? chore.dueDate, dueDate, {
      by: lastDoneBy,
      now,
    });
  if (chore.dueDate === dueDate && chore.prevDueDate === prevDueDate) return chore;
  const tick = prevDueDate === null ? undefined : ticksOf(chore)[0]?.id;
  return addStep(
    chore,
    { kind: tick ? recurrence : 'putOff', from: prevDueDate ?? chore.dueDate, to: dueDate, tick },
    author,
  );
}

/** Makes the change from `before` to `after` again on `onto`, as if at `now`. */
export function replay(
  kind: Kind,
  onto: HomeRecord,
  before: HomeRecord,
  after: HomeRecord,
  now: Date,
): HomeRecord {
  const author = { by: null, now };
  const fields = Object.entries(changedFields(before, after)).filter(
    ([field]) => !NOT_REVISED.includes(field),
  );
  const revised = revise(kind, onto, Object.fromEntries(fields), author);
  if (kind === 'household') return revised;
  const record = (
    kind === 'chores' ? replayDates(revised as Chore, before as Chore, after as Chore, now) : revised
  ) as RecordOf<ListKind>;
  const isGone = isDeleted({ kind, record: after });
  if (isGone === isDeleted({ kind, record: before })) return record;
  if (!isGone) return revive(kind, record, now);
  // A tombstone's cause was kept in this field.
  const cause = kind === 'chores' && (after as Chore).suggestionId;
  if (cause === 'deleted:cleanUp') return cleanedUp(record as Chore, now);
  return cause === 'deleted:withRoom'
    ? deletedWithRoom(record as Chore, author)
    : tombstoneOf(kind, record, author);
}

/**
 * A whole write would replace a change that was waiting for the upgrade, which its writer can't have seen. So each
 * part that the write left as this device once had it is changed again, just after the write.
 */
export function keepingUnsent(
  kind: Kind,
  { record: ours, replaced = [] }: LocalRecord<HomeRecord>,
  merged: HomeRecord,
): HomeRecord {
  if (factsOf(kind, merged).origin[0] <= factsOf(kind, ours).origin[0]) return merged;
  const plain = Object.keys(ours).filter((field) => field === 'deleted' || !NOT_REVISED.includes(field));
  // Release 1.2.0 kept no replaced versions, but its tick says which date it found.
  const isTurnOpen =
    replaced.length === 0 && kind === 'chores' && (ours as Chore).prevDueDate === (merged as Chore).dueDate;
  const untouched = [DATES, RHYTHM, ...plain.map((field) => [field])].filter(
    (fields) =>
      (isTurnOpen && fields === DATES) ||
      replaced.some((version) => isSameData(pick(version, fields), pick(merged, fields))),
  );
  return replay(kind, merged, merged, { ...merged, ...pick(ours, untouched.flat()) }, LONG_AGO);
}
