import * as z from 'zod/mini';
import { joinCodeSchema } from './joinCode';
import { type Chore, type HomeRecord, type Household, instantSchema, type Room } from './records';
import { type RecordSet, versionSchema } from './wire';

/** A record with its "not yet sent" mark. The two are always stored together. */
export interface Kept<T> {
  readonly record: T;
  readonly queued: boolean;
}

export type Table<T> = ReadonlyMap<string, Kept<T>>;

/** How this device stands to the household. It is shared while it has a `joinCode`. */
export const membershipSchema = z.object({
  role: z.enum(['owner', 'member']),
  joinCode: z.nullable(joinCodeSchema),
  ownerKey: z.nullable(z.string()),
  remoteVersion: versionSchema,
  sharingLost: z.boolean(),
  createdAt: instantSchema,
});

export type Membership = z.infer<typeof membershipSchema>;

export interface Home {
  readonly household: Kept<Household>;
  readonly rooms: Table<Room>;
  readonly chores: Table<Chore>;
  readonly membership: Membership;
}

/** What a rule needs from outside: the clock and a source of ids. */
export interface Moment {
  now: Date;
  newId: () => string;
}

export const NOT_SHARED = {
  role: 'owner',
  joinCode: null,
  ownerKey: null,
  remoteVersion: 0,
  sharingLost: false,
} as const;

export const emptyHome = (household: Household, now: Date): Home => ({
  household: { record: household, queued: true },
  rooms: new Map(),
  chores: new Map(),
  membership: { ...NOT_SHARED, createdAt: now.toISOString() },
});

export const withMembership = (home: Home, fields: Partial<Membership>): Home => ({
  ...home,
  membership: { ...home.membership, ...fields },
});

export const recordsOf = <T>(table: Table<T>): T[] => Array.from(table.values(), (kept) => kept.record);

/** Given what is kept (if anything) and a version of that record, says what to keep from now on. */
export type Resolver = <T extends HomeRecord, K extends Kept<T> | undefined>(
  kept: K,
  record: T,
) => K | Kept<T>;

// For each table, the ids by which those made from it differ.
const editsOf = new WeakMap<Table<unknown>, WeakMap<Table<unknown>, readonly string[]>>();

function resolveTable<T extends Room | Chore>(table: Table<T>, records: T[], resolve: Resolver): Table<T> {
  let copy: Map<string, Kept<T>> | undefined;
  const ids: string[] = [];
  for (const record of records) {
    const kept = table.get(record.id);
    const next = resolve(kept, record);
    if (!next || next === kept) continue;
    (copy ??= new Map(table)).set(record.id, next);
    ids.push(record.id);
  }
  if (copy) editsOf.set(table, new WeakMap([[copy, ids]]));
  return copy ?? table;
}

/** What was added, changed or dropped. An edit notes its own ids; only tables further apart are compared. */
export function changedIds<T>(before: Table<T>, after: Table<T>): readonly string[] {
  if (before === after) return [];
  return (
    editsOf.get(before)?.get(after) ??
    [...new Set([...before.keys(), ...after.keys()])].filter((id) => before.get(id) !== after.get(id))
  );
}

/** Whatever is unchanged keeps its identity, which is how screens and storage see what to skip. */
export function resolveRecords(home: Home, records: Partial<RecordSet>, resolve: Resolver): Home {
  const household = records.household ? resolve(home.household, records.household) : home.household;
  const rooms = resolveTable(home.rooms, records.rooms ?? [], resolve);
  const chores = resolveTable(home.chores, records.chores ?? [], resolve);
  const unchanged = household === home.household && rooms === home.rooms && chores === home.chores;
  return unchanged ? home : { ...home, household, rooms, chores };
}

/** Takes changes made on this device and queues them to be sent. */
export const commit = (home: Home, changes: Partial<RecordSet>): Home =>
  resolveRecords(home, changes, (_kept, record) => ({ record, queued: true }));

export function dropRecords(home: Home, shouldDrop: (kept: Kept<Room | Chore>) => boolean): Home {
  const sift = <T extends Room | Chore>(table: Table<T>): Table<T> => {
    const rest = [...table].filter(([, kept]) => !shouldDrop(kept));
    return rest.length === table.size ? table : new Map(rest);
  };
  const rooms = sift(home.rooms);
  const chores = sift(home.chores);
  return rooms === home.rooms && chores === home.chores ? home : { ...home, rooms, chores };
}
