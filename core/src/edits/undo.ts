import { findRecord, type Home } from '../home/home';
import { LONG_AGO } from '../merge/revise';
import { type Edit, takeBack } from '../merge/takeBack';
import { isDeleted, type KindedRecord, type RecordSet, recordSetOf, recordsIn } from '../records/kinds';
import type { Outcome } from './outcome';

/** What these changes do to the records that the home already has, for Undo to take back. */
export const editsIn = (home: Home, changes: RecordSet): Edit[] =>
  recordsIn(changes).flatMap(({ kind, record: after }) => {
    const before = findRecord(home, kind, after.id);
    return before ? { kind, before, after } : [];
  });

function undoIn(home: Home, edit: Edit, now: Date): KindedRecord[] {
  const current = findRecord(home, edit.kind, edit.after.id);
  const record = current && takeBack(edit, current, now);
  return record && record !== current ? [{ kind: edit.kind, record }] : [];
}

/** There is nothing to offer once the records have been deleted, brought back or written whole by someone else. */
export const canUndo = (home: Home, edits: Edit[]): boolean =>
  edits.some((edit) => {
    const { kind, after } = edit;
    const record = findRecord(home, kind, after.id);
    return (
      record &&
      isDeleted({ kind, record }) === isDeleted({ kind, record: after }) &&
      undoIn(home, edit, LONG_AGO).length > 0
    );
  });

export const undo = (home: Home, edits: Edit[], now: Date): Outcome => ({
  changes: recordSetOf(edits.flatMap((edit) => undoIn(home, edit, now))),
});
