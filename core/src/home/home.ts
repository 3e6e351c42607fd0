import type { Grave } from '../merge/purged';
import type { Chore, HomeRecord, Household, Room } from '../records/records';
import type { RecordSet, WholeHome } from '../sync/wire';
import { type Membership, NOT_SHARED } from './membership';
import { type LocalRecord, recordsOf, type Resolver, resolveTable, type Table } from './table';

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

export const wholeHome = (home: Home): WholeHome => ({
  household: home.household.record,
  rooms: recordsOf(home.rooms),
  chores: recordsOf(home.chores),
});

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
