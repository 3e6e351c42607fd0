import * as z from 'zod/mini';
import { anyHeadSchema, FORMAT_VERSION, homeKeys, KEYS, parseEntry } from './format';
import { type Entries, fullestSlot } from './readEntries';

export class LaterFormatError extends Error {}

/** Takes one entry of a home, named by its key within the slot, to the next format. */
type Migration = (name: string, value: Record<string, unknown>) => object;

/** Each goes from the format at its place, counting from 1, to the next. */
const MIGRATIONS: Migration[] = [
  // A queued record gains nothing: its base is not known, which format 2 allows for.
  (name, value) => (name === 'membership' ? { history: null, unreadable: [], ...value } : value),
];

export const isLaterHead = (json: string | null | undefined): boolean =>
  (parseEntry(json, z.pick(anyHeadSchema, { format: true }))?.format ?? 0) > FORMAT_VERSION;

/**
 * Storage as it would be in today's format. The home gets a new slot, so it is written beside the old one, and
 * a window that still runs the old release can't reach it. Unreadable entries are carried over as they are.
 */
export function migrate(entries: Entries): Entries {
  if (isLaterHead(entries.get(KEYS.head))) throw new LaterFormatError();
  const head = parseEntry(entries.get(KEYS.head), anyHeadSchema);
  const slot = head ? head.slot : fullestSlot(entries);
  // A head that is lost takes the format with it, so each step must also suit entries that have had it.
  const steps = MIGRATIONS.slice((head?.format ?? 1) - 1);
  if (steps.length === 0 || (!head && !slot)) return entries;

  const newSlot = slot ? `${slot.split('.')[0]}.${FORMAT_VERSION}` : null;
  const migrated = new Map([...entries].filter(([key]) => !key.startsWith(KEYS.homes)));
  if (head) migrated.set(KEYS.head, JSON.stringify({ format: FORMAT_VERSION, slot: newSlot }));
  if (!slot || !newSlot) return migrated;

  const prefix = homeKeys(slot).all;
  for (const [key, json] of entries) {
    if (!key.startsWith(prefix)) continue;
    const name = key.slice(prefix.length);
    const value = parseEntry(json, z.looseObject({}));
    const next = value && steps.reduce((entry, step) => ({ ...step(name, entry) }), value);
    migrated.set(homeKeys(newSlot).all + name, next ? JSON.stringify(next) : json);
  }
  return migrated;
}
