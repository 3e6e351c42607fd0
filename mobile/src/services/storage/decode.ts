import {
  emptyHome,
  FROM_THE_START,
  type Home,
  type HomeRecord,
  type ListKind,
  type LocalRecord,
  membershipSchema,
  perList,
  reminderLogSchema,
  settingsSchema,
  standInHousehold,
  type Tables,
  withMembership,
} from '@room-based-chore/core';
import * as z from 'zod/mini';
import { t } from '@/locales';
import { blankStoredState, revocationSchema, type StoredState, type ClockAndIds } from '../state';
import { allPurgedSchema, headSchema, homeKeys, localSchemaOf, KEYS, parseEntry } from './format';
import { type Entries, fullestSlot } from './readEntries';

type Read = <T>(key: string, schema: z.ZodMiniType<T>) => T | undefined;

function decodeHome(slot: string, entries: Entries, read: Read, device: ClockAndIds): Home {
  const keys = homeKeys(slot);
  const household = read(keys.record('household'), localSchemaOf('household')) ?? {
    record: standInHousehold(device.newId(), t('home.defaultName')),
    queued: false,
  };

  function readTable(kind: ListKind) {
    const [prefix, schema] = [keys.record(kind), localSchemaOf(kind)];
    const table = new Map<string, LocalRecord<HomeRecord>>();
    for (const key of entries.keys()) {
      const local = key.startsWith(prefix) ? read(key, schema) : undefined;
      if (local) table.set(local.record.id, local);
    }
    return table;
  }

  return {
    household,
    ...perList<Tables>(readTable),
    purged: new Map(read(keys.purged, allPurgedSchema)),
    membership:
      read(keys.membership, membershipSchema) ?? emptyHome(household.record, device.now()).membership,
  };
}

export const chosenLanguage = (entries: Entries): string | undefined =>
  parseEntry(entries.get(KEYS.settings), settingsSchema)?.language;

/** Opens all that can be read, and names the keys that can't. */
export function decodeStored(
  entries: Entries,
  device: ClockAndIds,
): { stored: StoredState; damaged: string[] } {
  const damaged: string[] = [];
  const read: Read = (key, schema) => {
    const json = entries.get(key);
    const value = parseEntry(json, schema);
    if (json !== undefined && value === undefined) damaged.push(key);
    return value;
  };

  const blank = blankStoredState(device.newId());
  const revocations = read(KEYS.revocations, z.array(revocationSchema)) ?? [];
  const reminderLog = read(KEYS.reminderLog, reminderLogSchema) ?? blank.reminderLog;
  const { slot } = read(KEYS.head, headSchema) ?? { slot: fullestSlot(entries) };
  if (slot === null) return { stored: { ...blank, revocations, reminderLog }, damaged };

  const home = decodeHome(slot, entries, read, device);
  const settings = read(KEYS.settings, settingsSchema) ?? blank.settings;
  // A shared home fetches what it lost by reading the server from the start.
  const mended = damaged.length > 0 ? withMembership(home, FROM_THE_START) : home;
  return { stored: { home: mended, slot, settings, reminderLog, revocations }, damaged };
}
