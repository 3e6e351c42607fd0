import type { Day } from '../calendar/days';
import type { Home } from '../home/home';
import type { Room } from '../records/records';
import { nameKey } from '../records/text';
import { namesInRoom } from './choreEdits';
import type { Suggestion } from './ideas';
import bundled from './suggestions.json';

// The package exports this apart from the rest, so that the first screen doesn't load the list.

/** Grouped by room type, the most common first. A test holds the file to this type. */
export const SUGGESTIONS = bundled as readonly Suggestion[];

/** The ideas for a room's type (all of them for a custom room), less those that it has. */
export function suggestionsFor(home: Home, room: Room, today: Day): Suggestion[] {
  const present = namesInRoom(home, room.id, today);
  return SUGGESTIONS.filter(
    (idea) => (room.type === 'custom' || idea.roomType === room.type) && !present.has(nameKey(idea.name)),
  );
}
