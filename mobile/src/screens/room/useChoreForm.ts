import {
  blankChoreDraft,
  type Chore,
  type ChoreDraft,
  type Day,
  draftOf,
  findChore,
  scheduleAfter,
} from '@room-based-chore/core';
import { useState } from 'react';
import { useHome, useServices, useToday } from '../../context/ServicesContext';
import { useForm } from '../../hooks/useForm';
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
  const ownDate = chore && latest ? scheduleAfter(latest, edited, today).dueDate : today;
  const date = givenDate === null || givenDate === undefined ? {} : { dueDate: givenDate };

  return {
    ...form,
    id,
    dueDate: givenDate ?? ownDate,
    changeDate: (dueDate: Day) => form.change({ dueDate: dueDate === ownDate ? null : dueDate }),
    /** Returns whether it went through. */
    save: () =>
      form.accept(
        chore
          ? actions.editChore(id, { ...edited, ...date })
          : actions.addChore({ ...form.draft, id, dueDate: givenDate ?? undefined }),
      ),
  };
}
