import { type Day, dayOf, earlierDay } from '../calendar/days';
import { anchorDayOf, rhythmOf } from '../calendar/rhythm';
import { hasSetDays } from '../calendar/setDays';
import { chooseDate, reschedule, rhythmFrom, type Schedule } from '../chore/rescheduling';
import { withWho } from '../chore/rota';
import { asOf, isFinished } from '../chore/state';
import { moveTo } from '../chore/steps';
import type { EditContext, Home } from '../home/home';
import { dueOn, heldUntil, pauseEnd } from '../home/pausing';
import { takerIdsOf } from '../home/people';
import { choresInRoom, countChores, findChore, findRoom } from '../home/views';
import { type Author, revise, tombstoneOf } from '../merge/revise';
import { changedFields, isEmpty, isSameData } from '../records/canonical';
import { isPossibleDate } from '../records/fields';
import { LIMITS } from '../records/limits';
import type { Chore } from '../records/records';
import { nameKey, tidyName } from '../records/text';
import {
  hasProblems,
  lengthProblem,
  nameProblem,
  type Outcome,
  type Problems,
  unlessProblems,
} from './outcome';
import { postpone, type Postponement } from './puttingOff';

/** What the editor holds: text as typed, not yet checked. */
export type ChoreDraft = Pick<Chore, 'name' | 'note' | 'dueDate' | 'roomId' | 'who'> & Schedule;

export const blankChoreDraft = (roomId: string, today: Day): ChoreDraft => ({
  name: '',
  note: null,
  recurrence: 'weekly',
  interval: 1,
  dueDate: today,
  roomId,
  weekdays: null,
  nthWeekday: null,
});

export function draftOf(chore: Chore): ChoreDraft {
  const { name, note, recurrence, interval, dueDate, roomId } = chore;
  const { weekdays = null, nthWeekday = null } = rhythmOf(chore);
  return { name, note, recurrence, interval, dueDate, roomId, weekdays, nthWeekday };
}

const tidyDraft = <T extends ChoreDraft>(draft: T): T => ({
  ...draft,
  name: tidyName(draft.name),
  note: draft.note?.trim() || null,
  interval: draft.recurrence === 'once' ? 1 : draft.interval,
});

const draftProblems = (home: Home, { name, note, dueDate, roomId }: Partial<ChoreDraft>): Problems => ({
  name: name === undefined ? undefined : nameProblem(name, LIMITS.choreName),
  note: lengthProblem(note ?? '', LIMITS.note),
  dueDate: dueDate === undefined || isPossibleDate(dueDate) ? undefined : { kind: 'impossibleDate' },
  roomId: roomId === undefined || findRoom(home, roomId) ? undefined : { kind: 'roomGone' },
});

type NewChore = ChoreDraft & Partial<Pick<Chore, 'id' | 'suggestionId'>>;

export function newChore(
  { weekdays, nthWeekday, who, ...draft }: NewChore,
  { now, newId }: EditContext,
): Chore {
  const rhythm = rhythmFrom({ ...draft, weekdays, nthWeekday }, draft.dueDate);
  return {
    ...draft,
    ...(who?.length ? { who } : {}),
    ...(hasSetDays(rhythm) && rhythm),
    lastDoneAt: null,
    lastDoneBy: null,
    prevDueDate: null,
    id: draft.id ?? newId(),
    anchorDay: anchorDayOf(rhythm),
    suggestionId: draft.suggestionId ?? null,
    updatedAt: now.toISOString(),
    deleted: false,
  };
}

/** Adds all of the drafts, or none. */
export function addChores(home: Home, typed: NewChore[], context: EditContext): Outcome {
  if (countChores(home) + typed.length > LIMITS.chores) {
    return { problems: { form: { kind: 'tooManyChores', limit: LIMITS.chores } } };
  }
  const drafts = typed.map(tidyDraft);
  const problems = drafts.map((draft) => draftProblems(home, draft)).find(hasProblems);
  return unlessProblems(problems ?? {}, () => ({
    chores: drafts.map((draft) => newChore(draft, context)),
  }));
}

/** A chore that leaves a room where a pause held it back is not late for those days. */
function movedTo(home: Home, chore: Chore, roomId: string, author: Author): Chore {
  const moved = revise('chores', chore, { roomId }, author);
  const held = heldUntil(chore, earlierDay(pauseEnd(home, chore.roomId), dayOf(author.now)));
  return held > dueOn(home, moved) && !isFinished(chore) ? moveTo(moved, 'putOff', held, author) : moved;
}

/** The chore as an edit would leave it, which the editor shows before anything is saved. */
export function withEdits(home: Home, chore: Chore, edited: Partial<ChoreDraft>, author: Author): Chore {
  const { roomId, dueDate, who } = edited;
  const wanted = { ...draftOf(chore), ...edited };
  const scheduled = dueDate
    ? chooseDate(chore, wanted, dueDate, author)
    : reschedule(chore, wanted, author, dueOn(home, chore));
  const isIdeaDated = chore.suggestionId !== null && dueDate && dueDate !== chore.dueDate;
  const fields = changedFields(chore, {
    name: wanted.name,
    note: wanted.note,
    ...(isIdeaDated && { hasOwnDate: true }),
  });
  const next = revise(
    'chores',
    who && !isSameData(who, takerIdsOf(home, chore)) ? withWho(scheduled, who, author) : scheduled,
    fields,
    author,
  );
  return roomId ? movedTo(home, next, roomId, author) : next;
}

/** Puts only the `edited` fields onto the chore as it is now, so a tick made meanwhile stands. */
export function editChore(home: Home, id: string, edited: Partial<ChoreDraft>, author: Author): Outcome {
  const chore = findChore(home, id, dayOf(author.now));
  if (!chore) return { problems: { form: { kind: 'choreGone' } } };
  const before = draftOf(chore);
  const fields = changedFields(before, tidyDraft({ ...before, ...edited }));
  if (isEmpty(fields)) return { changes: {} };
  const given = edited.dueDate === undefined ? fields : { ...fields, dueDate: edited.dueDate };
  return unlessProblems(draftProblems(home, fields), () => ({
    chores: [withEdits(home, chore, given, author)],
  }));
}

/** To another room, to a later day, or both. */
export function moveChore(
  home: Home,
  id: string,
  { roomId, putOff }: { roomId?: string; putOff?: Postponement },
  author: Author,
): Outcome {
  const outcome = editChore(home, id, roomId ? { roomId } : {}, author);
  const today = dayOf(author.now);
  const chore = outcome.changes?.chores?.[0] ?? findChore(home, id, today);
  const postponed = outcome.changes && chore && putOff && postpone(home, asOf(chore, today), putOff, author);
  return postponed ? { changes: { chores: [postponed] } } : outcome;
}

export function deleteChore(home: Home, id: string, author: Author): Outcome {
  const chore = findChore(home, id, dayOf(author.now));
  return { changes: { chores: chore ? [tombstoneOf('chores', chore, author)] : [] } };
}

/** The `nameKey` of each chore in a room. */
export const namesInRoom = (home: Home, roomId: string, today: Day, exceptId?: string): Set<string> =>
  new Set(
    choresInRoom(home, roomId, today)
      .filter((chore) => chore.id !== exceptId)
      .map((chore) => nameKey(chore.name)),
  );
