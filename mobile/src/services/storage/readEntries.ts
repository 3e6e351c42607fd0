import { KEYS, type KeyValueStorage } from './format';

// On phones, AsyncStorage's `multiGet` takes time in the square of its keys.
const KEYS_PER_READ = 250;

export type Entries = ReadonlyMap<string, string>;

export async function readEntries(storage: KeyValueStorage): Promise<Entries> {
  const listed = (await storage.getAllKeys()).filter((key) => key.startsWith(KEYS.all));
  const keys = [...new Set([KEYS.head, ...listed])];
  const entries = new Map<string, string>();
  for (let from = 0; from < keys.length; from += KEYS_PER_READ) {
    for (const [key, value] of await storage.multiGet(keys.slice(from, from + KEYS_PER_READ))) {
      if (typeof value === 'string') entries.set(key, value);
    }
  }
  // A read that comes back short must not pass for an empty device or an emptier home.
  if (entries.size !== listed.length) throw new Error('Storage listed other keys than it returned.');
  return entries;
}

export const sameEntries = (a: Entries, b: Entries): boolean =>
  a.size === b.size && [...a].every(([key, value]) => b.get(key) === value);

/** For when the head is unreadable or gone. */
export function fullestSlot(entries: Entries): string | null {
  const sizes = new Map<string, number>();
  for (const key of entries.keys()) {
    const [slot] = key.startsWith(KEYS.homes) ? key.slice(KEYS.homes.length).split('/') : [];
    if (slot) sizes.set(slot, (sizes.get(slot) ?? 0) + 1);
  }
  return [...sizes].sort((a, b) => b[1] - a[1])[0]?.[0] ?? null;
}
