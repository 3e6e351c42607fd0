import type { Purged } from '../records/facts';
import {
  type HomeRecord,
  type Kind,
  type KindedRecord,
  LIST_KINDS,
  type ListKind,
  perList,
  type RecordLists,
  type RecordOf,
  type RecordSet,
  type WholeHome,
} from '../records/kinds';
import type { Household } from '../records/records';
import { hasOldCursor, type Membership, NOT_SHARED } from './membership';
import { type LocalRecord, recordsOf, type Resolver, resolveTable, type Table } from './table';

export type Tables = { readonly [K in ListKind]: Table<RecordOf<K>> };

export interface Home extends Tables {
  readonly household: LocalRecord<Household>;
  /** What is left of the records that were deleted over 30 days ago, by id and oldest first. */
  readonly purged: ReadonlyMap<string, Purged>;
  readonly membership: Membership;
}

/** What making a record needs from outside: the clock and a source of ids. */
export interface EditContext {
  now: Date;
  newId: () => string;
}

export const isShared = ({ membership }: Home): boolean =>
  membership.joinCode !== null && !membership.sharingLost;

export const emptyHome = (household: Household, now: Date): Home => ({
  household: { record: household, queued: true },
  purged: new Map(),
  ...perList<Tables>(() => new Map()),
  membership: { ...NOT_SHARED, createdAt: now.toISOString() },
});

export const withMembership = (home: Home, fields: Partial<Membership>): Home => ({
  ...home,
  membership: { ...home.membership, ...fields },
});

export const wholeHome = (home: Home): WholeHome => ({
  household: home.household.record,
  ...perList<RecordLists>((kind) => recordsOf<HomeRecord>(home[kind])),
});

/** Whatever is unchanged keeps its identity, which is how screens and storage see what to skip. */
function withTables(
  home: Home,
  change: (table: Table<HomeRecord>, kind: ListKind) => Table<HomeRecord>,
): Home {
  const tables = perList<Tables>((kind) => change(home[kind], kind));
  return LIST_KINDS.every((kind) => tables[kind] === home[kind]) ? home : { ...home, ...tables };
}

export function resolveRecords(
  home: Home,
  records: RecordSet,
  resolve: (...versions: [...Parameters<Resolver>, kind: Kind]) => ReturnType<Resolver>,
): Home {
  const next = withTables(home, (table, kind) =>
    resolveTable(table, records[kind] ?? [], (local, record) => resolve(local, record, kind)),
  );
  const household =
    (records.household && resolve(home.household, records.household, 'household')) ?? home.household;
  return household === home.household ? next : { ...next, household };
}

/** Takes changes made on this device, and queues them to be sent. */
export const commit = (home: Home, changes: RecordSet): Home =>
  resolveRecords(home, changes, (local, record) => {
    if (!local) return { record, queued: true, absence: 'new' };
    const replaced = !local.queued && hasOldCursor(home.membership) ? [local.record] : local.replaced;
    return local.record === record ? local : { ...local, record, queued: true, replaced };
  });

/** One of a home's records, with its kind and how it stands to the server's copy. */
export interface Entry extends KindedRecord {
  local: LocalRecord<HomeRecord>;
}

export function entriesOf(home: Home, isWanted = (_local: LocalRecord<HomeRecord>) => true): Entry[] {
  const among = (kind: Kind, all: LocalRecord<HomeRecord>[]) =>
    all.filter(isWanted).map((local) => ({ kind, record: local.record, local }));
  return among('household', [home.household]).concat(
    ...LIST_KINDS.map((kind) => among(kind, [...home[kind].values()])),
  );
}

export const findRecord = (home: Home, kind: Kind, id: string): HomeRecord | undefined =>
  (kind === 'household' ? home.household : home[kind].get(id))?.record;

export const dropRecords = (home: Home, ids: Pick<ReadonlySet<string>, 'has'>): Home =>
  withTables(home, (table) => {
    const rest = [...table].filter(([id]) => !ids.has(id));
    return rest.length === table.size ? table : new Map(rest);
  });
