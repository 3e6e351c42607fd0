import type { Home } from '../home/home';
import { liveRooms } from '../home/views';
import { PALETTE, ROOM_TYPES, type RoomColor, type RoomType } from '../records/records';
import { nameKey } from '../records/text';
import type { RoomDraft } from './roomEdits';

/** Ionicons' names. */
export const ROOM_ICONS = [
  'restaurant',
  'water',
  'bed',
  'tv',
  'wine',
  'balloon',
  'desktop',
  'shirt',
  'footsteps',
  'briefcase',
  'cube',
  'car',
  'flower',
  'leaf',
  'home',
  'cafe',
  'basket',
  'book',
  'barbell',
  'bicycle',
  'hammer',
  'paw',
  'fish',
  'game-controller',
  'musical-notes',
  'color-palette',
  'flame',
  'sunny',
  'moon',
  'snow',
  'umbrella',
  'key',
  'boat',
  'heart',
  'star',
  'sparkles',
] as const;

export type RoomIcon = (typeof ROOM_ICONS)[number];

/** A newer app may have synced an icon that this one lacks. */
export const knownIcon = (name: string): RoomIcon => ROOM_ICONS.find((icon) => icon === name) ?? 'home';

const ROOM_LOOKS: Record<RoomType, { icon: RoomIcon; color: RoomColor }> = {
  kitchen: { icon: 'restaurant', color: PALETTE.green },
  bathroom: { icon: 'water', color: PALETTE.sky },
  bedroom: { icon: 'bed', color: PALETTE.pink },
  living: { icon: 'tv', color: PALETTE.orange },
  dining: { icon: 'wine', color: PALETTE.red },
  kids: { icon: 'balloon', color: PALETTE.mustard },
  office: { icon: 'desktop', color: PALETTE.indigo },
  laundry: { icon: 'shirt', color: PALETTE.purple },
  hallway: { icon: 'footsteps', color: PALETTE.brown },
  guest: { icon: 'briefcase', color: PALETTE.teal },
  basement: { icon: 'cube', color: PALETTE.slate },
  garage: { icon: 'car', color: PALETTE.slate },
  balcony: { icon: 'flower', color: PALETTE.teal },
  garden: { icon: 'leaf', color: PALETTE.olive },
  custom: { icon: 'home', color: PALETTE.brown },
};

/** `preferred` unless the home uses another colour less. */
function freshColor(home: Home, preferred: RoomColor): RoomColor {
  const rooms = liveRooms(home);
  const uses = (color: RoomColor) => rooms.filter((room) => room.color === color).length;
  return Object.values(PALETTE).reduce((best, color) => (uses(color) < uses(best) ? color : best), preferred);
}

/** "Bedroom", or else the first of "Bedroom 2", "Bedroom 3" that no room has. */
function freshName(home: Home, name: string): string {
  const taken = new Set(liveRooms(home).map((room) => nameKey(room.name)));
  let candidate = name;
  for (let number = 2; taken.has(nameKey(candidate)); number++) candidate = `${name} ${number}`;
  return candidate;
}

/** A new room: what the user has `chosen`, and for the rest what its type suggests. */
export function newRoomDraft(
  home: Home,
  chosen: Partial<RoomDraft>,
  nameOf: (type: RoomType) => string,
): RoomDraft {
  const used = new Set(liveRooms(home).map((room) => room.type));
  const type = chosen.type ?? ROOM_TYPES.find((each) => !used.has(each)) ?? 'custom';
  const { icon, color } = ROOM_LOOKS[type];
  return { type, name: freshName(home, nameOf(type)), icon, color: freshColor(home, color), ...chosen };
}
