import {
  FROM_THE_START,
  type HomeRecord,
  type Kind,
  KINDS,
  replay,
  upgradePurged,
  upgradeRecord,
} from '@room-based-chore/core';
import * as z from 'zod/mini';

// What each earlier format stored, in today's form. Each leaves alone a value that it has already upgraded, or
// can't read, and none looks at the clock, so a device and its backup come out the same.

const asObject = (value: unknown) => z.looseObject({}).safeParse(value).data;

/**
 * A cursor with a mark starts again, so that the server is known to keep today's facts before any are sent.
 * One from before marks keeps its version, which tells what was deleted while it was away.
 */
export function upgradeMembership(stored: unknown): unknown {
  const membership = asObject(stored);
  return membership
    ? { unreadable: [], ...membership, ...(membership.mark ? FROM_THE_START : { mark: null }) }
    : stored;
}

/** Format 2 kept an unsent change as whole versions: the server's, those sent with no answer, and the latest. */
function withChangeAsFacts(kind: Kind, entry: Record<string, unknown>): unknown {
  const version: z.ZodMiniType<HomeRecord> = KINDS[kind].schema;
  const schema = z.object({
    record: version,
    queued: z.literal(true),
    base: version,
    offered: z._default(z.array(version), []),
  });
  const unsent = schema.safeParse(entry).data;
  if (!unsent) return entry;
  let [record, previous] = [unsent.base, unsent.base];
  for (const next of [...unsent.offered, unsent.record]) {
    record = replay(kind, record, previous, next, new Date(next.updatedAt));
    previous = next;
  }
  return { record, queued: true, replaced: [unsent.base, ...unsent.offered] };
}

export function upgradeEntry(kind: Kind, stored: unknown): unknown {
  const entry = asObject(stored);
  if (entry?.base) return withChangeAsFacts(kind, entry);
  const record = upgradeRecord(kind, entry?.record);
  return record === entry?.record ? stored : { ...entry, record };
}

const pairsSchema = z.array(z.tuple([z.string(), z.unknown()]));

export const upgradeAllPurged = (stored: unknown): unknown =>
  pairsSchema.safeParse(stored).data?.map(([id, purged]) => [id, upgradePurged(purged)]) ?? stored;
