import {
  type Cursor,
  type HomeRecord,
  householdSchema,
  KINDS,
  LIMITS,
  LIST_KINDS,
  listsShapeOf,
  perList,
  type RecordLists,
  type RecordSet,
} from '@room-based-chore/core';
import { en as englishMessages } from 'zod/v4/locales';
import * as z from 'zod/mini';
import { ApiError } from '../services/apiError';
import { tooManyRecords } from '../services/mergePush';

z.config(englishMessages());

/** Throws a 400 that names the first field at fault; `within` is where the value came from. */
export function checked<T>(schema: z.ZodMiniType<T>, value: unknown, ...within: PropertyKey[]): T {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  const field = [...within, ...(issue?.path ?? [])].join('.') || 'The JSON body';
  throw new ApiError('invalid', `${field}: ${issue?.message}`);
}

const optionalHouseholdSchema = z.nullish(householdSchema);

/** A program that passes facts on unread may hold some from release 1.2.0. Once it has changed the record they mean nothing. */
function withoutOutdatedFacts(sent: unknown): unknown {
  const { facts, updatedAt = '' } = (sent ?? {}) as { facts?: { at?: unknown } | null; updatedAt?: unknown };
  const isOutdated =
    typeof facts?.at === 'number' && typeof updatedAt === 'string' && facts.at !== Date.parse(updatedAt);
  return isOutdated ? { ...(sent as object), facts: undefined } : sent;
}

const envelopeSchema = z.object({
  household: z.optional(z.unknown()),
  ...listsShapeOf(() => z.unknown()),
});

/** Counts first and stops at the first bad record, so that a refusal is always quick. */
export function checkedRecords(body: unknown): RecordSet & RecordLists {
  const sent = checked(envelopeSchema, body);
  if (LIST_KINDS.reduce((sum, kind) => sum + sent[kind].length, 0) > LIMITS.sharedRecords)
    throw tooManyRecords();
  return {
    household: checked(optionalHouseholdSchema, withoutOutdatedFacts(sent.household), 'household'),
    ...perList<RecordLists>((kind) =>
      sent[kind].map((record, index) =>
        checked<HomeRecord>(KINDS[kind].schema, withoutOutdatedFacts(record), kind, index),
      ),
    ),
  };
}

const cursorSchema = z.object({
  since: z.optional(z.string().check(z.regex(/^\d{1,16}$/, 'must be a whole number'))),
  mark: z.optional(z.string()),
});

export function checkedCursor(query: unknown): Cursor {
  const { since = 0, mark } = checked(cursorSchema, query);
  return { since: Number(since), mark };
}
