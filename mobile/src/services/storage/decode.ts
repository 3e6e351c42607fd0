import {
  emptyHome,
  type Home,
  type Kept,
  membershipSchema,
  PALETTE,
  reminderLogSchema,
  type Room,
  settingsSchema,
  withMembership,
} from '@room-based-chore/core';
import * as z from 'zod/mini';
import { t } from '../../locales';
import { blankStoredState, revocationSchema, type StoredState, type World } from '../state';
import {
  headSchema,
  homeKeys,
  keptChoreSchema,
  keptHouseholdSchema,
  keptRoomSchema,
  KEYS,
  laterHeadSchema,
} from './format';
import type { Entries } from './readEntries';

export class LaterFormatError extends Error {}

// Stand-ins are older than anything, so the real record wins if sync brings it back.
const LONG_AGO = new Date(0).toISOString();

type Read = <T>(key: string, schema: z.ZodMiniType<T>) => T | undefined;

function parse<T>(json: string, schema: z.ZodMiniType<T>): T | undefined {
  try {
    return schema.safeParse(JSON.parse(json)).data;
  } catch {
    return undefined;
  }
}

/** For when the head is unreadable or gone. */
function fullestSlot(entries: Entries): string | null {
  const sizes = new Map<string, number>();
  for (const key of entries.keys()) {
    const [slot] = key.startsWith(KEYS.homes) ? key.slice(KEYS.homes.length).split('/') : [];
    if (slot) sizes.set(slot, (sizes.get(slot) ?? 0) + 1);
  }
  return [...sizes].sort((a, b) => b[1] - a[1])[0]?.[0] ?? null;
}

/** Keeps the chores of an unreadable room in sight. */
const standInRoom = (id: string, householdId: string): Kept<Room> => ({
  record: {
    id,
    householdId,
    name: t('rooms.recovered'),
    type: 'custom',
    color: PALETTE.slate,
    icon: 'home',
    sortOrder: 0,
    updatedAt: LONG_AGO,
    deleted: false,
  },
  queued: false,
});

function decodeHome(slot: string, entries: Entries, read: Read, world: World): Home {
  const keys = homeKeys(slot);
  const household = read(keys.household, keptHouseholdSchema) ?? {
    record: { id: world.newId(), name: t('onboarding.firstName'), updatedAt: LONG_AGO },
    queued: false,
  };

  function readTable<T extends { id: string }>(
    prefix: string,
    schema: z.ZodMiniType<Kept<T>>,
    standIn?: (id: string) => Kept<T>,
  ) {
    const table = new Map<string, Kept<T>>();
    for (const key of entries.keys()) {
      const kept = key.startsWith(prefix)
        ? (read(key, schema) ?? standIn?.(key.slice(prefix.length)))
        : undefined;
      if (kept) table.set(kept.record.id, kept);
    }
    return table;
  }

  return {
    household,
    rooms: readTable(keys.rooms, keptRoomSchema, (id) => standInRoom(id, household.record.id)),
    chores: readTable(keys.chores, keptChoreSchema),
    membership:
      read(keys.membership, membershipSchema) ?? emptyHome(household.record, world.now()).membership,
  };
}

/** Opens all that can be read, and names the keys that can't. */
export function decodeStored(entries: Entries, world: World): { stored: StoredState; damaged: string[] } {
  if (parse(entries.get(KEYS.head) ?? 'null', laterHeadSchema)) throw new LaterFormatError();

  const damaged: string[] = [];
  const read: Read = (key, schema) => {
    const json = entries.get(key);
    const value = json === undefined ? undefined : parse(json, schema);
    if (json !== undefined && value === undefined) damaged.push(key);
    return value;
  };

  const blank = blankStoredState(world.newId());
  const revocations = read(KEYS.revocations, z.array(revocationSchema)) ?? [];
  const reminderLog = read(KEYS.reminderLog, reminderLogSchema) ?? blank.reminderLog;
  const { slot } = read(KEYS.head, headSchema) ?? { slot: fullestSlot(entries) };
  if (slot === null) return { stored: { ...blank, revocations, reminderLog }, damaged };

  const home = decodeHome(slot, entries, read, world);
  const settings = read(KEYS.settings, settingsSchema) ?? blank.settings;
  // A shared home fetches what it lost by reading the server from the start.
  const mended = damaged.length > 0 ? withMembership(home, { remoteVersion: 0 }) : home;
  return { stored: { home: mended, slot, settings, reminderLog, revocations }, damaged };
}
