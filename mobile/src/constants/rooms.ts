import { PALETTE, type RoomColor, type RoomType } from '@room-based-chore/core';
import { en } from '../locales/en';

export type RoomIcon = keyof typeof en.icon;

export const ROOM_ICONS = Object.keys(en.icon) as RoomIcon[];

/** A newer app may have synced an icon that this one lacks. */
export const knownIcon = (name: string): RoomIcon => ROOM_ICONS.find((icon) => icon === name) ?? 'home';

export const ROOM_LOOKS: Record<RoomType, { icon: RoomIcon; color: RoomColor }> = {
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
