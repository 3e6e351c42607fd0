import type { Day } from '../calendar/days';
import type { Home } from '../home/home';
import { choresInRoom } from '../home/views';
import type { Room } from '../records/records';
import { nameKey } from '../records/text';
import { namesInRoom } from './choreEdits';
import type { Suggestion } from './ideas';
import bundled from './suggestions.json';

// The package exports this apart from the rest, so that the first screen doesn't load the list.

/** Grouped by room type, the most common first. A test holds the file to this type. */
export const SUGGESTIONS = bundled as readonly Suggestion[];

/** The ideas for a room's type (all of them for a custom room), less those that it has by name or by id. */
export function suggestionsFor(
  home: Home,
  room: Room,
  today: Day,
  names: Record<string, string> = {},
): Suggestion[] {
  const ideas = SUGGESTIONS.map((idea) => ({ ...idea, name: names[idea.id] ?? idea.name }));
  const taken = new Set(choresInRoom(home, room.id, today).map(({ suggestionId }) => suggestionId));
  const present = namesInRoom(home, room.id, today);
  // By its name, since other room types may list the same idea under another id.
  for (const { id, name } of ideas) if (taken.has(id)) present.add(nameKey(name));
  return ideas.filter(
    (idea) => (room.type === 'custom' || idea.roomType === room.type) && !present.has(nameKey(idea.name)),
  );
}
