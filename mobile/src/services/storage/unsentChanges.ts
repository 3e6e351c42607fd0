import * as core from '@room-based-chore/core';
import * as z from 'zod/mini';

// Format 2 kept an unsent change as whole versions of its record: the one that the server had, those that were
// sent with no answer, and the latest. Made again step by step, it becomes facts that merge with other people's.

const entryOf = <T>(record: z.ZodMiniType<T>) =>
  z.object({ record, queued: z.literal(true), base: record, offered: z._default(z.array(record), []) });

const [choreEntry, roomEntry, householdEntry] = [
  entryOf(core.choreSchema),
  entryOf(core.roomSchema),
  entryOf(core.householdSchema),
];

function readEntry(stored: Record<string, unknown>) {
  const base = stored.base as core.HomeRecord | null | undefined;
  if (!base) return undefined;
  return (core.isChore(base) ? choreEntry : core.isRoom(base) ? roomEntry : householdEntry).safeParse(stored)
    .data;
}

const isDeleted = (record: core.HomeRecord) => 'deleted' in record && record.deleted;

const DATES = ['dueDate', 'lastDoneAt', 'lastDoneBy', 'prevDueDate', 'anchorDay'];
const NOT_PARTS = [...DATES, 'updatedAt', 'deleted', 'suggestionId'];

function withDatesOf(next: core.Chore, previous: core.Chore, from: core.Chore, now: Date): core.Chore {
  const { anchorDay, dueDate, lastDoneAt, lastDoneBy, prevDueDate } = next;
  let chore = from;
  if (anchorDay !== chore.anchorDay) {
    const monthDay = core.countsInMonths(next.recurrence) ? (core.anchorOf(next) ?? undefined) : undefined;
    chore = core.revise(chore, { monthDay, seriesDay: core.seriesDayOf(next) }, now);
  }
  if ((lastDoneAt ?? '') < (previous.lastDoneAt ?? '')) chore = core.untick(chore, previous.lastDoneBy, now);
  if (lastDoneAt !== null && lastDoneAt !== chore.lastDoneAt) {
    const due = prevDueDate ?? dueDate;
    const answering = due === chore.dueDate ? chore : core.setDate(chore, due, now);
    chore = core.tick(answering, lastDoneBy, now, new Date(lastDoneAt));
  }
  if (prevDueDate !== null && chore.prevDueDate !== null) return core.pinDate(chore, dueDate, now);
  return dueDate === previous.dueDate && prevDueDate === previous.prevDueDate
    ? chore
    : core.setDate(chore, dueDate, now);
}

function withStep(from: core.HomeRecord, previous: core.HomeRecord, next: core.HomeRecord, now: Date) {
  const fields = Object.entries(core.changedFields(previous, next)).filter(
    ([field]) => !NOT_PARTS.includes(field),
  );
  let record = core.revise(from, Object.fromEntries(fields), now);
  if (core.isChore(record)) record = withDatesOf(next as core.Chore, previous as core.Chore, record, now);
  if (isDeleted(next) === isDeleted(previous)) return record;
  if (!isDeleted(next)) return core.revive(record, now);
  // A tombstone's cause was kept in this field.
  const cause = core.isChore(next) && next.suggestionId;
  if (cause === 'deleted:cleanUp') return core.cleanedUp(record as core.Chore, now);
  return core.tombstoneOf(record, now, { yieldsTo: cause === 'deleted:withRoom' ? ['room'] : [] });
}

/**
 * An entry of format 2 in today's form. Its change is stamped no earlier than `now`, since a version that an
 * earlier release has written whole meanwhile would otherwise replace it. Any other entry is fine as it is.
 */
export function withChangeAsFacts(stored: Record<string, unknown>, now: Date): object {
  const entry = readEntry(stored);
  if (!entry) return stored;
  let [record, previous]: [core.HomeRecord, core.HomeRecord] = [entry.base, entry.base];
  for (const next of [...entry.offered, entry.record]) {
    record = withStep(record, previous, next, new Date(Math.max(now.getTime(), Date.parse(next.updatedAt))));
    previous = next;
  }
  return { record, queued: true };
}
