import type { HomeRecord } from '../records/kinds';

/** A record, and how it stands to the server's copy. These are always stored together. */
export interface LocalRecord<T> {
  readonly record: T;
  /** Whether it holds anything that the server has yet to confirm. */
  readonly queued: boolean;
  /** Set while the server may lack it altogether: it is `new` here, or was `missing` from a full snapshot. */
  readonly absence?: 'new' | 'missing';
  /** The versions that its unsent change replaced, while the others may be on release 1.1.0 or earlier. */
  readonly replaced?: readonly T[];
}

export type Table<T> = ReadonlyMap<string, LocalRecord<T>>;

export const recordsOf = <T>(table: Table<T>): T[] => Array.from(table.values(), (local) => local.record);

/** Given what is kept (if anything) and a version of that record, says what to keep from now on. */
export type Resolver<T = HomeRecord> = (
  local: LocalRecord<T> | undefined,
  record: T,
) => LocalRecord<T> | undefined;

// For each table, the ids by which those made from it differ.
const editsOf = new WeakMap<Table<unknown>, WeakMap<Table<unknown>, readonly string[]>>();

export function resolveTable<T extends { id: string }>(
  table: Table<T>,
  records: T[],
  resolve: Resolver<T>,
): Table<T> {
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
