import {
  blankChoreDraft,
  type Chore,
  type ChoreDraft,
  type Day,
  draftOf,
  findChore,
  isPossibleDate,
  keptWeekday,
  noonOf,
  type Postponement,
  weekdayOf,
  withEdits,
} from '@room-based-chore/core';
import { useState } from 'react';
import { useHome, useServices, useToday } from '@/context/ServicesContext';
import { useForm } from '@/hooks/useForm';
import { useOpenChore } from './useOpenChore';

/** The date is null until the user sets one, and until then follows the day and the rhythm. */
type Form = Omit<ChoreDraft, 'dueDate'> & { dueDate: Day | null };

/** The draft of `chore`, or without one of a new chore in the room. */
export function useChoreForm(roomId: string, chore?: Chore) {
  const { actions, newId } = useServices();
  const today = useToday();
  const [id] = useState(() => chore?.id ?? newId());
  const latest = useHome((home) => findChore(home, id)) ?? chore;
  const form = useForm<Form>({ ...(chore ? draftOf(chore) : blankChoreDraft(roomId, today)), dueDate: null });
  useOpenChore(id);

  const { dueDate: givenDate, ...edited } = form.edited;
  const ownDate = chore && latest ? withEdits(latest, edited, noonOf(today)).dueDate : today;
  const date = givenDate === null || givenDate === undefined ? {} : { dueDate: givenDate };
  const dueDate = givenDate ?? ownDate;
  const isWhole = isPossibleDate(dueDate);
  const preview =
    chore && latest && isWhole ? withEdits(latest, { ...edited, ...date }, noonOf(today)) : undefined;

  return {
    ...form,
    id,
    dueDate,
    latest,
    /** The chore as saving would leave it. */
    preview,
    weekday: (preview && keptWeekday(preview)) ?? weekdayOf(isWhole ? dueDate : today),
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
