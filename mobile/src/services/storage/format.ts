import { type Kind, KINDS, type LocalRecord, purgedSchema, type RecordOf } from '@room-based-chore/core';
import * as z from 'zod/mini';

export const FORMAT_VERSION = 4;

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export const KEYS = {
  all: 'rbc/',
  head: 'rbc/head',
  settings: 'rbc/settings',
  reminderLog: 'rbc/reminderLog',
  revocations: 'rbc/revocations',
  homes: 'rbc/home/',
  aside: 'rbc/aside/',
} as const;

export function homeKeys(slot: string) {
  const all = `${KEYS.homes}${slot}/`;
  return {
    all,
    membership: `${all}membership`,
    purged: `${all}purged`,
    /** With no id, what the keys of that kind start with. */
    record: (kind: Kind, id = '') => all + KINDS[kind].singular + (kind === 'household' ? '' : `/${id}`),
  };
}

/** Says which slot holds the home. Writing it is the one step that starts, replaces or deletes a home. */
export const headSchema = z.object({ format: z.literal(FORMAT_VERSION), slot: z.nullable(z.string()) });
export const anyHeadSchema = z.object({ format: z.int().check(z.gte(1)), slot: z.nullish(z.string()) });

export function parseEntry<T>(json: string | null | undefined, schema: z.ZodMiniType<T>): T | undefined {
  try {
    return schema.safeParse(JSON.parse(json ?? '')).data;
  } catch {
    return undefined;
  }
}

export const localSchemaOf = <K extends Kind>(kind: K): z.ZodMiniType<LocalRecord<RecordOf<K>>> =>
  z.object({
    record: KINDS[kind].schema,
    queued: z.boolean(),
    absence: z.optional(z.enum(['new', 'missing'])),
    replaced: z.optional(z.array(KINDS[kind].schema)),
  }) as z.ZodMiniType<LocalRecord<RecordOf<K>>>;

export const allPurgedSchema = z.array(z.tuple([z.string(), purgedSchema]));
