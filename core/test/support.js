import { homeRecords, nextId } from '../../test-support/records';
import { anchorDayOf, commit, emptyHome, recordsOf, rhythmFrom, undo, weekdayOf } from '../src';

export const ZONES = ['UTC', 'America/New_York', 'America/Santiago', 'Pacific/Auckland'];

/** A wall-clock time in the zone that the test has set. */
export const local = (day, time = '10:00') => new Date(`${day}T${time}`);

/** A device, at a wall-clock time. */
export const on = (day, time, by = 'device') => ({ by, now: local(day, time) });

export const contextAt = (now) => ({ now, newId: nextId });

export function homeOf(plan) {
  const records = homeRecords(plan);
  return commit(emptyHome(records.household, new Date(0)), records);
}

/** The chore after Undo, without what it says of how it came to be so. */
export function undone(before, after, now) {
  const home = commit(homeOf({}), { chores: [after] });
  return outcomeOf(undo(home, [{ kind: 'chores', before, after }], now).changes.chores[0] ?? after);
}

export const outcomeOf = ({ facts, updatedAt, monthDay, weekdays, seriesStart, ...fields }) => fields;

/** A home that holds just this chore, in a room of its own. */
export function homeWith(chore) {
  const home = homeOf({ Kitchen: { id: chore.roomId } });
  return commit(home, { chores: [chore] });
}

export const choresOf = (home) => recordsOf(home.chores).filter(({ deleted }) => !deleted);

/** The spec's `anchorDay` for a new chore. */
export const anchorFor = (recurrence, dueDate, keepsWeekday) =>
  anchorDayOf(rhythmFrom({ recurrence, weekdays: keepsWeekday ? [weekdayOf(dueDate)] : null }, dueDate));

export const named = (table, name) =>
  [...table.values()].map(({ record }) => record).find((record) => record.name === name);
