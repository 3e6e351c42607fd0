import {
  asOf,
  blankChoreDraft,
  type Chore,
  type ChoreDraft,
  type Day,
  draftOf,
  findChore,
  isPossibleDate,
  type Postponement,
  rhythmOf,
  weekdayOf,
  withEdits,
} from '@room-based-chore/core';
import { useState } from 'react';
import { useAuthor, useHome, useServices, useToday } from '@/context/ServicesContext';
import { useForm } from '@/hooks/useForm';
import { useOpenChore } from './useOpenChore';

/** The date is null until the user sets one, and until then follows the day and the rhythm. */
type Form = Omit<ChoreDraft, 'dueDate'> & { dueDate: Day | null };

/** The draft of `chore`, or without one of a new chore in the room. */
export function useChoreForm(roomId: string, chore?: Chore) {
  const { actions, newId } = useServices();
  const today = useToday();
  const [id] = useState(() => chore?.id ?? newId());
  const latest = useHome((home) => findChore(home, id, today)) ?? chore;
  const form = useForm<Form>({ ...(chore ? draftOf(chore) : blankChoreDraft(roomId, today)), dueDate: null });
  useOpenChore(id);

  const { dueDate: givenDate, ...edited } = form.edited;
  const author = useAuthor();
  const saved = (fields: Partial<ChoreDraft>) =>
    chore && latest && asOf(withEdits(latest, fields, author), today);
  const ownDate = saved(edited)?.dueDate ?? today;
  const date = givenDate === null || givenDate === undefined ? {} : { dueDate: givenDate };
  const dueDate = givenDate ?? ownDate;
  const isRealDate = isPossibleDate(dueDate);
  const preview = isRealDate ? saved({ ...edited, ...date }) : undefined;

  return {
    ...form,
    id,
    dueDate,
    latest,
    /** The chore as saving would leave it. */
    preview,
    weekday: (preview && rhythmOf(preview).weekdays?.[0]) ?? weekdayOf(isRealDate ? dueDate : today),
    changeDate: (day: Day) => form.change({ dueDate: day === ownDate ? null : day }),
    /** Returns whether it went through. */
    save: (putOff?: Postponement) =>
      form.accept(
        chore
          ? actions.editChore(id, { ...edited, ...date }, putOff)
          : actions.addChore({ ...form.draft, id, dueDate: givenDate ?? undefined }),
      ),
  };
}
