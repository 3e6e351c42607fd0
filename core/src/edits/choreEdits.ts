import { type Day, dayOf, dayOfMonth } from '../calendar/days';
import { anchorFor, countsInMonths, keptWeekday, nextDueDate, seriesDayOf } from '../calendar/rhythm';
import { doneOn, pinDate, setDate } from '../chore/ticking';
import type { EditContext, Home } from '../home/home';
import { choresInRoom, findChore, findRoom, liveChores } from '../home/views';
import { storyOf } from '../merge/facts';
import { revise, tombstoneOf } from '../merge/revise';
import type { Schedule } from '../records/facts';
import { isPossibleDate } from '../records/fields';
import { LIMITS } from '../records/limits';
import type { Chore } from '../records/records';
import { nameKey, tidyName } from '../records/text';
import {
  changedFields,
  hasProblems,
  isEmpty,
  lengthProblem,
  nameProblem,
  type Outcome,
  type Problems,
  unlessProblems,
} from './outcome';
import { postpone, type Postponement } from './puttingOff';

/** What the editor holds: text as typed, not yet checked. */
export type ChoreDraft = Pick<Chore, 'name' | 'note' | 'recurrence' | 'interval' | 'dueDate' | 'roomId'> & {
  keepsWeekday?: boolean;
};

export const blankChoreDraft = (roomId: string, today: Day): ChoreDraft => ({
  name: '',
  note: null,
  recurrence: 'weekly',
  interval: 1,
  dueDate: today,
  roomId,
  keepsWeekday: false,
});

export function draftOf(chore: Chore): ChoreDraft {
  const { name, note, recurrence, interval, dueDate, roomId } = chore;
  return { name, note, recurrence, interval, dueDate, roomId, keepsWeekday: keptWeekday(chore) !== null };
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

/** Adds all of the drafts, or none. */
export function addChores(
  home: Home,
  typed: (ChoreDraft & Partial<Pick<Chore, 'id' | 'suggestionId'>>)[],
  context: EditContext,
): Outcome {
  if (liveChores(home).length + typed.length > LIMITS.chores) {
    return { problems: { form: { kind: 'tooManyChores', limit: LIMITS.chores } } };
  }
  const drafts = typed.map(tidyDraft);
  const problems = drafts.map((draft) => draftProblems(home, draft)).find(hasProblems);
  return unlessProblems(problems ?? {}, () => ({
    chores: drafts.map(({ keepsWeekday, ...draft }) => ({
      ...draft,
      lastDoneAt: null,
      lastDoneBy: null,
      prevDueDate: null,
      id: draft.id ?? context.newId(),
      anchorDay: anchorFor(draft.recurrence, draft.dueDate, keepsWeekday),
      suggestionId: draft.suggestionId ?? null,
      updatedAt: context.now.toISOString(),
      deleted: false,
    })),
  }));
}

/** Gives the chore the day of the month, or the series of weekdays, that `day` is in. */
function anchoredTo(chore: Chore, day: Day, keepsWeekday: boolean | undefined, now: Date): Chore {
  const anchors: Schedule = {
    monthDay: countsInMonths(chore.recurrence) ? dayOfMonth(day) : undefined,
    seriesDay: chore.recurrence === 'weekly' && keepsWeekday ? day : undefined,
  };
  return revise(chore, changedFields(storyOf(chore).values, anchors), now);
}

/**
 * The chore as an edit would leave it, which the editor shows before anything is saved. A date that the user
 * gave wins. Without one, a new interval works a done chore's tick out again, and a new unit counts from its day.
 */
export function withEdits(chore: Chore, edited: Partial<ChoreDraft>, now: Date): Chore {
  const before = draftOf(chore);
  const { dueDate: givenDate, keepsWeekday = before.keepsWeekday, ...fields } = edited;
  const { dueDate } = { ...before, ...edited };
  const isNewDate = dueDate !== chore.dueDate;
  // An idea that has been given a date is the user's own chore from then on.
  const next = revise(
    chore,
    { ...fields, ...(isNewDate && chore.suggestionId && { suggestionId: null }) },
    now,
  );
  const { recurrence, interval } = next;
  const isNewUnit = recurrence !== chore.recurrence;
  const isNewRhythm = isNewUnit || interval !== chore.interval;
  const endsStrike =
    chore.prevDueDate !== null && isNewUnit && [recurrence, chore.recurrence].includes('once');
  if (isNewDate || endsStrike) return setDate(anchoredTo(next, dueDate, keepsWeekday, now), dueDate, now);

  const tickedOn = isNewRhythm && givenDate === undefined ? doneOn(chore, dayOf(now)) : null;
  const from = (tickedOn && (isNewUnit ? tickedOn : chore.prevDueDate)) ?? dueDate;
  const anchorDay = isNewUnit ? anchorFor(recurrence, from) : chore.anchorDay;
  const rhythm = { recurrence, interval, anchorDay, dueDate: from };
  const date = tickedOn ? nextDueDate(rhythm, tickedOn) : dueDate;

  function anchorOfNewRhythm(): Day | undefined {
    if (recurrence === 'weekly' && (isNewUnit || keepsWeekday !== before.keepsWeekday)) return date;
    if (isNewUnit) return from;
    return isNewRhythm ? seriesDayOf(rhythm) : undefined;
  }
  const anchor = anchorOfNewRhythm();
  return pinDate(anchor ? anchoredTo(next, anchor, keepsWeekday, now) : next, date, now);
}

/** Puts only the `edited` fields onto the chore as it is now, so a tick made meanwhile stands. */
export function editChore(home: Home, id: string, edited: Partial<ChoreDraft>, now: Date): Outcome {
  const chore = findChore(home, id);
  if (!chore) return { problems: { form: { kind: 'choreGone' } } };
  const before = draftOf(chore);
  const fields = changedFields(before, tidyDraft({ ...before, ...edited }));
  if (isEmpty(fields)) return { changes: {} };
  const given = edited.dueDate === undefined ? fields : { ...fields, dueDate: edited.dueDate };
  return unlessProblems(draftProblems(home, fields), () => ({
    chores: [withEdits(chore, given, now)],
  }));
}

/** To another room, to a later day, or both. */
export function moveChore(
  home: Home,
  id: string,
  { roomId, putOff }: { roomId?: string; putOff?: Postponement },
  now: Date,
): Outcome {
  const outcome = editChore(home, id, roomId ? { roomId } : {}, now);
  const chore = outcome.changes?.chores?.[0] ?? findChore(home, id);
  const postponed = outcome.changes && chore && putOff && postpone(home, chore, putOff, now);
  return postponed ? { changes: { chores: [postponed] } } : outcome;
}

export function deleteChore(home: Home, id: string, by: string, now: Date): Outcome {
  const chore = findChore(home, id);
  return { changes: { chores: chore ? [tombstoneOf(chore, now, { by })] : [] } };
}

/** The `nameKey` of each chore in a room. */
export const namesInRoom = (home: Home, roomId: string, today: Day, exceptId?: string): Set<string> =>
  new Set(
    choresInRoom(home, roomId, today)
      .filter((chore) => chore.id !== exceptId)
      .map((chore) => nameKey(chore.name)),
  );
