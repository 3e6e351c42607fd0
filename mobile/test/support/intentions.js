// What people did, as each saw it on their own phone, and what that entitles them to. It shares no code with sync.
import { createMeantDates } from './meantDates';

const PARTS = {
  name: ['name'],
  note: ['note'],
  room: ['roomId'],
  rhythm: ['recurrence', 'interval'],
  who: ['who'],
  colour: ['color'],
  place: ['sortOrder'],
};

const valueOf = (record, part) => JSON.stringify(PARTS[part].map((field) => record[field]));

export const allRecords = (home) =>
  new Map(
    [home.household, ...home.rooms.values(), ...home.chores.values(), ...home.people.values()].map(
      ({ record }) => [record.id, record],
    ),
  );

export const liveRecords = (home) => new Map([...allRecords(home)].filter(([, { deleted }]) => !deleted));

export function createIntentions(home) {
  const pasts = new Map();
  const tell = (record) =>
    pasts.set(record.id, {
      first: record,
      changes: [],
      deletions: [],
      /** Even by a move that was undone: a room that came back for a chore stays. */
      roomsEntered: new Set(),
      dates: 'dueDate' in record ? createMeantDates(record) : undefined,
    });
  liveRecords(home).forEach(tell);

  /** Takes the phone's state before and after one action, and what kind it was. */
  function note({ home: before, lastAction: undoable }, { home: after, lastAction, today }, kind) {
    const [had, has] = [allRecords(before), allRecords(after)];
    for (const [id, past] of pasts) {
      if (had.get(id) === has.get(id) || !had.has(id)) continue;
      if (kind === 'bringBack') {
        past.deletions = past.deletions.map((each) => ({ ...each, mayBeEnded: true }));
        past.roomsEntered.add(has.get(id).roomId);
      }
      if (kind !== 'undo')
        past.dates?.note(had.get(id), has.get(id), {
          kind,
          day: today,
          token: lastAction === undoable ? null : lastAction,
        });
      else {
        past.deletions = past.deletions.filter(({ action }) => action !== undoable);
        past.changes = past.changes.filter(({ action }) => action !== undoable);
        past.dates?.noteUndo(undoable);
      }
    }
    if (kind === 'undo') return;

    const [was, is] = [liveRecords(before), liveRecords(after)];
    for (const [id, record] of is) {
      if (!pasts.has(id)) tell(record);
      const past = pasts.get(id);
      for (const part of was.has(id) ? Object.keys(PARTS) : []) {
        const [from, to] = [valueOf(was.get(id), part), valueOf(record, part)];
        if (from !== to && part === 'room') past.roomsEntered.add(record.roomId);
        // Giving a turn away can set Who to the order that it was stored in.
        const isSetAgain =
          part === 'who' && was.get(id).facts?.changes?.who?.[0][0] !== record.facts?.changes?.who?.[0][0];
        if (from !== to || isSetAgain)
          past.changes.push({ part, from, to, action: lastAction === undoable ? null : lastAction });
      }
    }
    for (const [id, record] of was) {
      if (is.has(id)) continue;
      const withRoom = 'roomId' in record && !is.has(record.roomId);
      const choresSeen = [...was.values()].filter(({ roomId }) => roomId === id).map((chore) => chore.id);
      pasts.get(id).deletions.push({ withRoom, choresSeen, action: lastAction });
    }
  }

  const changesOf = (past, part) => past.changes.filter((change) => change.part === part);

  /** With true clocks the last change stands. With any, it is one that nobody who saw it has replaced. */
  function faultInValue(past, record, part, areClocksTrue) {
    const changes = changesOf(past, part);
    const value = valueOf(record, part);
    const last = changes.at(-1)?.to ?? valueOf(past.first, part);
    if (value === last) return false;
    const chosen = changes.filter(({ to }) => to === value).length;
    const isChosenTwice = chosen + Number(value === valueOf(past.first, part)) > 1;
    const mayStand = chosen > 0 && (isChosenTwice || !changes.some(({ from }) => from === value));
    return (areClocksTrue || !mayStand) && `a change of ${part} was lost`;
  }

  /** `merged` is all that any phone ever knew of the chore. */
  function faultInChore(past, record, merged) {
    const { deletions, dates } = past;
    const wasMoved = changesOf(past, 'room').length > 0;
    if (record)
      return (
        deletions.some(({ withRoom, mayBeEnded }) => !mayBeEnded && (!withRoom || !wasMoved)) &&
        'a deleted chore came back'
      );
    return deletions.length === 0 && !dates.isFinished(merged) && 'a chore vanished';
  }

  function faultInRoom(id, { deletions }, record) {
    if (!record) return deletions.length === 0 && 'a room vanished';
    const hasBeenIn = (past) => past.first.roomId === id || past.roomsEntered.has(id);
    const isNewcomer = (past) =>
      hasBeenIn(past) &&
      (past.roomsEntered.size > 0 || deletions.some(({ choresSeen }) => !choresSeen.includes(past.first.id)));
    return (
      deletions.some(({ mayBeEnded }) => !mayBeEnded) &&
      ![...pasts.values()].some(isNewcomer) &&
      'a deleted room came back'
    );
  }

  /** `erased` has the ids whose text was dropped 30 days after a deletion. */
  function faultIn(end, { areClocksTrue, erased, merged }) {
    const live = liveRecords(end);
    for (const [id, past] of pasts) {
      const record = live.get(id);
      const isChore = 'roomId' in past.first;
      const fault = isChore ? faultInChore(past, record, merged.get(id)) : faultInRoom(id, past, record);
      if (fault) return fault;
      if (record && isChore && !live.has(record.roomId)) return 'a live chore is on no screen';
      if (!record || erased.has(id)) continue;
      const faults = Object.keys(PARTS).map((part) => faultInValue(past, record, part, areClocksTrue));
      const lost = faults.find(Boolean) || past.dates?.faultIn(record);
      if (lost) return lost;
    }
    return [...live.keys()].every((id) => pasts.has(id)) ? null : 'a record came from nowhere';
  }

  return { note, faultIn };
}
