import * as z from 'zod/mini';
import { anyHeadSchema, FORMAT_VERSION, homeKeys, KEYS, parseEntry } from './format';
import { type Entries, fullestSlot } from './readEntries';
import { withChangeAsFacts } from './unsentChanges';

export class LaterFormatError extends Error {}

/** Takes one entry of a home, named by its key within the slot, to the next format. */
type Migration = (name: string, value: Record<string, unknown>, now: Date) => object;

/**
 * Each goes from the format at its place, counting from 1, to the next. Entries are rewritten where they are,
 * and the head last, so each step must leave alone an entry that has had it.
 */
const MIGRATIONS: Migration[] = [
  (name, value) => (name === 'membership' ? { unreadable: [], ...value } : value),
  (name, value, now) => (name === 'membership' ? { mark: '', ...value } : withChangeAsFacts(value, now)),
];

const isLaterHead = (json: string | null | undefined): boolean =>
  (parseEntry(json, z.pick(anyHeadSchema, { format: true }))?.format ?? 0) > FORMAT_VERSION;

/** Storage as it would be in today's format. Unreadable entries are carried over as they are. */
export function migrate(entries: Entries, now: Date): Entries {
  if (isLaterHead(entries.get(KEYS.head))) throw new LaterFormatError();
  const head = parseEntry(entries.get(KEYS.head), anyHeadSchema);
  const slot = head ? (head.slot ?? null) : fullestSlot(entries);
  const steps = MIGRATIONS.slice((head?.format ?? 1) - 1);
  if (steps.length === 0) return entries;

  const migrated = new Map(entries);
  if (head) migrated.set(KEYS.head, JSON.stringify({ format: FORMAT_VERSION, slot }));
  if (!slot) return migrated;

  const prefix = homeKeys(slot).all;
  for (const [key, json] of entries) {
    const value = key.startsWith(prefix) && parseEntry(json, z.looseObject({}));
    if (!value) continue;
    const name = key.slice(prefix.length);
    const next = steps.reduce((entry, step) => step(name, entry, now) as typeof entry, value);
    if (next !== value) migrated.set(key, JSON.stringify(next));
  }
  return migrated;
}
