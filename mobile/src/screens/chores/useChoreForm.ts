import {
  asOf,
  blankChoreDraft,
  type Chore,
  type ChoreDraft,
  type Day,
  draftOf,
  dueOn,
  findChore,
  firstTurn,
  isPossibleDate,
  newChore,
  type Postponement,
  takerIdsOf,
  withEdits,
} from '@room-based-chore/core';
import { useState } from 'react';
import { useAppState, useAuthor, useHome, useServices, useToday } from '@/context/ServicesContext';
import { useForm } from '@/hooks/useForm';
import { useOpenChore } from './useOpenChore';

/** The date is null until the user sets one, and until then follows the day and the rhythm. */
type Form = Omit<ChoreDraft, 'dueDate'> & { dueDate: Day | null };

/** The draft of `chore`, or without one of a new chore in the room. */
export function useChoreForm(roomId: string, chore?: Chore) {
  const { actions, newId } = useServices();
  const today = useToday();
  const [id] = useState(() => chore?.id ?? newId());
  const home = useAppState((state) => state.home);
  const latest = useHome((home) => findChore(home, id, today)) ?? chore;
  const form = useForm<Form>({
    ...(chore ? draftOf(chore) : blankChoreDraft(roomId, today)),
    who: home && chore ? takerIdsOf(home, chore) : [],
    dueDate: null,
  });
  useOpenChore(id);

  const { dueDate: givenDate = null, ...edited } = form.edited;
  const author = useAuthor();

  /** The chore as saving would leave it, with this date or with its own. */
  function saved(dueDate?: Day): Chore {
    if (home && chore && latest)
      return asOf(withEdits(home, latest, dueDate ? { ...edited, dueDate } : edited, author), today);
    return newChore(
      { ...form.draft, id, dueDate: dueDate ?? firstTurn(form.draft, today) },
      { now: author.now, newId },
    );
  }
  const shownDate = (each: Chore) => (home ? dueOn(home, each) : today);

  const ownDate = shownDate(saved());
  const dueDate = givenDate ?? ownDate;
  const preview = isPossibleDate(dueDate) ? saved(givenDate ?? undefined) : null;

  return {
    ...form,
    id,
    dueDate,
    latest,
    preview,
    /** Set if a pause will make it due later than the date that was given. */
    heldUntil: preview && shownDate(preview) !== dueDate ? shownDate(preview) : undefined,
    changeDate: (day: Day) => form.change({ dueDate: day === ownDate ? null : day }),
    /** Returns whether it went through. */
    save: (putOff?: Postponement) =>
      form.accept(
        chore
          ? actions.editChore(id, givenDate === null ? edited : { ...edited, dueDate: givenDate }, putOff)
          : actions.addChore({ ...form.draft, id, dueDate: givenDate ?? undefined }),
      ),
  };
}
