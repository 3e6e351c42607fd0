import * as z from 'zod/mini';
import {
  type Chore,
  choreSchema,
  type Household,
  householdSchema,
  type Person,
  personSchema,
  type Room,
  roomSchema,
} from './records';

interface RecordTypes {
  household: Household;
  rooms: Room;
  chores: Chore;
  people: Person;
}

/** A kind is named as the API names it. A home has one household, and a list of each other kind. */
export type Kind = keyof RecordTypes;
export type ListKind = Exclude<Kind, 'household'>;
export type RecordOf<K extends Kind> = RecordTypes[K];
export type HomeRecord = RecordOf<Kind>;

/** Storage, backups, sync and the server all work from this table. A room comes before its chores. */
export const KINDS: {
  [K in Kind]: { schema: z.ZodMiniType<RecordOf<K>>; singular: string; isOptional?: true };
} = {
  household: { schema: householdSchema, singular: 'household' },
  rooms: { schema: roomSchema, singular: 'room' },
  chores: { schema: choreSchema, singular: 'chore' },
  // A program that knows only the spec leaves this list out.
  people: { schema: personSchema, singular: 'person', isOptional: true },
};

export const LIST_KINDS = Object.keys(KINDS).filter((kind) => kind !== 'household') as ListKind[];

/** An object with a member for each kind of list. The caller vouches that each has its own kind's type. */
export const perList = <Result extends Record<ListKind, unknown>>(make: (kind: ListKind) => unknown) =>
  Object.fromEntries(LIST_KINDS.map((kind) => [kind, make(kind)])) as Result;

/** The shape of an object that holds a list of each kind, given the schema of one item. */
export const listsShapeOf = <Item>(itemOf: (kind: ListKind) => z.ZodMiniType<Item>) =>
  perList<Record<ListKind, z.ZodMiniType<Item[]>>>((kind) =>
    KINDS[kind].isOptional ? z._default(z.array(itemOf(kind)), []) : z.array(itemOf(kind)),
  );

export type RecordLists = { [K in ListKind]: RecordOf<K>[] };
export type WholeHome = RecordLists & { household: Household };
export type RecordSet = Partial<RecordLists> & { household?: Household | null };

export interface KindedRecord {
  kind: Kind;
  record: HomeRecord;
}

export const recordsIn = (set: RecordSet): KindedRecord[] => [
  ...(set.household ? [{ kind: 'household' as const, record: set.household }] : []),
  ...LIST_KINDS.flatMap((kind) => (set[kind] ?? []).map((record) => ({ kind, record }))),
];

export function recordSetOf(records: KindedRecord[]): RecordSet & RecordLists {
  const only = (wanted: Kind) => records.filter(({ kind }) => kind === wanted).map(({ record }) => record);
  return { household: only('household')[0], ...perList<RecordLists>(only) };
}

export const isDeleted = ({ kind, record }: KindedRecord): boolean =>
  kind !== 'household' && (record as RecordOf<ListKind>).deleted;
