import { dayOf } from '../calendar/days';
import type { EditContext, Home } from '../home/home';
import type { Chore, RoomType } from '../records/records';
import { nameKey } from '../records/text';
import { addChores, blankChoreDraft, namesInRoom } from './choreEdits';
import type { Outcome } from './outcome';

export type Suggestion = Pick<Chore, 'id' | 'name' | 'recurrence' | 'interval'> & { roomType: RoomType };

/** Several room types list one name; the first pick stands for all of them. */
export function distinctByName(picked: readonly Suggestion[], taken: Iterable<string> = []): Suggestion[] {
  const seen = new Set(taken);
  return picked.filter(({ name }) => !seen.has(nameKey(name)) && seen.add(nameKey(name)));
}

export function addSuggestions(
  home: Home,
  roomId: string,
  picked: readonly Suggestion[],
  context: EditContext,
): Outcome {
  const today = dayOf(context.now);
  const blank = blankChoreDraft(roomId, today);
  const drafts = distinctByName(picked, namesInRoom(home, roomId, today)).map(
    ({ id, name, recurrence, interval }) => ({ ...blank, name, recurrence, interval, suggestionId: id }),
  );
  return addChores(home, drafts, context);
}
