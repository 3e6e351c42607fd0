import * as z from 'zod/mini';
import { instantSchema } from './fields';
import { joinCodeSchema } from './joinCode';
import type { Chore, HomeRecord, Household, Room } from './records';
import type { Grave } from './sync/graves';
import { type RecordSet, versionSchema, type WholeHome } from './sync/wire';

/** A record, and how it stands to the server's copy. These are always stored together. */
export interface LocalRecord<T> {
  readonly record: T;
  /** Whether it holds anything that the server has yet to confirm. */
  readonly queued: boolean;
  /** Set while the server may lack it altogether: it is `new` here, or was `missing` from a full snapshot. */
  readonly absence?: 'new' | 'missing';
}

export type Table<T> = ReadonlyMap<string, LocalRecord<T>>;

/** How this device stands to the household. It is shared while it has a `joinCode` that is not lost. */
export const membershipSchema = z.object({
  role: z.enum(['owner', 'member']),
  joinCode: z.nullable(joinCodeSchema),
  ownerKey: z.nullable(z.string()),
  remoteVersion: versionSchema,
  /** The server's name for that version, which a restored server won't know. Empty until the first snapshot. */
  mark: z.string(),
  /** The ids of the server's records that this release can't read. */
  unreadable: z.array(z.string()),
  sharingLost: z.boolean(),
  isLossDismissed: z.optional(z.boolean()),
  createdAt: instantSchema,
});

export type Membership = z.infer<typeof membershipSchema>;

export interface Home {
  readonly household: LocalRecord<Household>;
  readonly rooms: Table<Room>;
  readonly chores: Table<Chore>;
  /** What is left of the records that were deleted over 30 days ago, by id and oldest first. */
  readonly graves: ReadonlyMap<string, Grave>;
  readonly membership: Membership;
}

/** What a rule needs from outside: the clock and a source of ids. */
export interface EditContext {
  now: Date;
  newId: () => string;
}

export const NOT_SHARED: Omit<Membership, 'createdAt'> = {
  role: 'owner',
  joinCode: null,
  ownerKey: null,
  remoteVersion: 0,
  mark: '',
  unreadable: [],
  sharingLost: false,
  isLossDismissed: undefined,
};

export const isShared = ({ membership }: Home): boolean =>
  membership.joinCode !== null && !membership.sharingLost;

export const emptyHome = (household: Household, now: Date): Home => ({
  household: { record: household, queued: true },
  graves: new Map(),
  rooms: new Map(),
  chores: new Map(),
  membership: { ...NOT_SHARED, createdAt: now.toISOString() },
});

export const withMembership = (home: Home, fields: Partial<Membership>): Home => ({
  ...home,
  membership: { ...home.membership, ...fields },
});

export const recordsOf = <T>(table: Table<T>): T[] => Array.from(table.values(), (local) => local.record);

export const wholeHome = (home: Home): WholeHome => ({
  household: home.household.record,
  rooms: recordsOf(home.rooms),
  chores: recordsOf(home.chores),
});

/** Given what is kept (if anything) and a version of that record, says what to keep from now on. */
export type Resolver = <T extends HomeRecord>(
  local: LocalRecord<T> | undefined,
  record: T,
) => LocalRecord<T> | undefined;

// For each table, the ids by which those made from it differ.
const editsOf = new WeakMap<Table<unknown>, WeakMap<Table<unknown>, readonly string[]>>();

function resolveTable<T extends Room | Chore>(table: Table<T>, records: T[], resolve: Resolver): Table<T> {
  let copy: Map<string, LocalRecord<T>> | undefined;
  const ids: string[] = [];
  for (const record of records) {
    const local = table.get(record.id);
    const next = resolve(local, record);
    if (!next || next === local) continue;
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
  const household = (records.household && resolve(home.household, records.household)) ?? home.household;
  const rooms = resolveTable(home.rooms, records.rooms ?? [], resolve);
  const chores = resolveTable(home.chores, records.chores ?? [], resolve);
  const unchanged = household === home.household && rooms === home.rooms && chores === home.chores;
  return unchanged ? home : { ...home, household, rooms, chores };
}

/** Takes changes made on this device, and queues them to be sent. */
export const commit = (home: Home, changes: Partial<RecordSet>): Home =>
  resolveRecords(home, changes, (local, record) =>
    local?.record === record ? local : { record, queued: true, absence: local ? local.absence : 'new' },
  );

export const allEntries = (home: Home): LocalRecord<HomeRecord>[] => [
  home.household,
  ...home.rooms.values(),
  ...home.chores.values(),
];

export function dropRecords(home: Home, shouldDrop: (local: LocalRecord<Room | Chore>) => boolean): Home {
  const sift = <T extends Room | Chore>(table: Table<T>): Table<T> => {
    const rest = [...table].filter(([, local]) => !shouldDrop(local));
    return rest.length === table.size ? table : new Map(rest);
  };
  const rooms = sift(home.rooms);
  const chores = sift(home.chores);
  return rooms === home.rooms && chores === home.chores ? home : { ...home, rooms, chores };
}
