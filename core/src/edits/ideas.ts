import { type Day, dayOf } from '../calendar/days';
import type { EditContext, Home } from '../home/home';
import type { Chore, Room, RoomType } from '../records/records';
import { nameKey } from '../records/text';
import { addChores, blankChoreDraft, namesInRoom } from './choreEdits';
import type { Outcome } from './outcome';
import bundled from './suggestions.json';

export type Suggestion = Pick<Chore, 'id' | 'name' | 'recurrence' | 'interval'> & { roomType: RoomType };

/** Grouped by room type, the most common first. A test holds the file to this type. */
export const SUGGESTIONS = bundled as readonly Suggestion[];

/** The ideas for a room's type (all of them for a custom room), less those that it has. */
export function suggestionsFor(home: Home, room: Room, today: Day): Suggestion[] {
  const present = namesInRoom(home, room.id, today);
  return SUGGESTIONS.filter(
    (idea) => (room.type === 'custom' || idea.roomType === room.type) && !present.has(nameKey(idea.name)),
  );
}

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
