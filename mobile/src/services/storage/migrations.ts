import { type Kind, KINDS } from '@room-based-chore/core';
import * as z from 'zod/mini';
import { anyHeadSchema, FORMAT_VERSION, homeKeys, KEYS, parseEntry } from './format';
import { type Entries, fullestSlot } from './readEntries';
import { upgradeAllPurged, upgradeEntry, upgradeMembership } from './upgrades';

export class LaterFormatError extends Error {}

const isLaterHead = (json: string | null | undefined): boolean =>
  (parseEntry(json, z.pick(anyHeadSchema, { format: true }))?.format ?? 0) > FORMAT_VERSION;

/**
 * Storage as it would be in today's format. Entries are rewritten where they are, and the head last, so this
 * may meet some that it has already done. Unreadable ones are carried over as they are.
 */
export function migrate(entries: Entries): Entries {
  if (isLaterHead(entries.get(KEYS.head))) throw new LaterFormatError();
  const head = parseEntry(entries.get(KEYS.head), anyHeadSchema);
  if (head?.format === FORMAT_VERSION) return entries;

  const slot = head ? (head.slot ?? null) : fullestSlot(entries);
  const migrated = new Map(entries);
  if (head) migrated.set(KEYS.head, JSON.stringify({ format: FORMAT_VERSION, slot }));
  if (!slot) return migrated;

  const keys = homeKeys(slot);
  function upgrade(key: string, change: (stored: unknown) => unknown, newKey = key) {
    const stored = parseEntry(entries.get(key), z.unknown());
    const upgraded = stored && change(stored);
    if (upgraded === stored) return;
    if (newKey !== key) migrated.delete(key);
    migrated.set(newKey, JSON.stringify(upgraded));
  }
  for (const key of entries.keys())
    for (const kind of Object.keys(KINDS) as Kind[])
      if (key.startsWith(keys.record(kind))) upgrade(key, (stored) => upgradeEntry(kind, stored));
  upgrade(keys.membership, upgradeMembership);
  upgrade(`${keys.all}graves`, upgradeAllPurged, keys.purged);
  return migrated;
}
