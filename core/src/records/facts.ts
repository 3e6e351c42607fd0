import * as z from 'zod/mini';
import { intSchema } from './fields';
import { LIMITS } from './limits';
import { fitsLength } from './text';

// How a record's facts are stored and sent; docs/api.md describes them. They are lists and numbers where
// objects and dates would read better, because 2,000 well-used chores must fit in a browser's storage.

/** How many changes each list keeps. */
export const KEPT = { steps: 8, ticks: 12, corrections: 4, deletions: 6, changes: 4 } as const;

export type StoredChange<Value = unknown> = [
  stamp: number,
  /** Its maker's place in `devices`. */
  device: number | null,
  value: Value,
  /** 0 unless it took the place of a change that was undone. */
  place?: number,
  isUndone?: 0 | 1,
  /** For a step, a bit for each older step that its maker didn't know of. */
  missed?: number,
  corrections?: StoredChange<Value>[],
];

export const RECURRENCES = ['once', 'daily', 'weekly', 'monthly', 'yearly'] as const;
export type Recurrence = (typeof RECURRENCES)[number];

/** A tick's step is named after the unit that the chore then had. */
const STEP_KINDS = [...RECURRENCES, 'putOff', 'chosen', 'rhythm'] as const;
export type StepKind = (typeof STEP_KINDS)[number];

/** Days count from 1970. `tick` is the id of the step's tick, unless the two share one. */
export type StepValue = [kind: StepKind, from: number, to: number, tick?: string];
/** With no `day` it is read from `at`, which by default is the stamp. A correction leaves null what it keeps. */
export type TickValue = [day: number | null, doneBy?: string | null, at?: number];

export interface DeletionValue {
  /** For a chore that went with its room, the stamp of the last move that the deleter knew of. */
  lastMove?: number;
  /** For the clean-up of a one-off, the stamp of the tick that finished it. */
  finishedBy?: number;
  /** It is not a deletion, but the end of those before it. */
  isReturn?: boolean;
}

export const FIRST_STAMP = Date.parse('0000-01-01T00:00:00.000Z');
export const LAST_STAMP = Date.parse('9999-12-31T23:59:59.999Z');
const MOST_DEVICES = 200;

// These are plain functions: a schema for each item would be most of the cost of opening a well-used home.

type Check = (value: unknown) => boolean;

const isWithin = (value: unknown, least: number, most: number) =>
  Number.isInteger(value) && Number(value) >= least && Number(value) <= most;
const isStamp: Check = (value) => isWithin(value, FIRST_STAMP, LAST_STAMP);
const isDay: Check = (value) => Number.isInteger(value) && isStamp(Number(value) * 86_400_000);
const isText = (value: unknown, most: number) => typeof value === 'string' && fitsLength(value, most);
const isListOfUpTo = (value: unknown, most: number): value is unknown[] =>
  Array.isArray(value) && value.length <= most;

const isStep: Check = (value) =>
  isListOfUpTo(value, 4) &&
  STEP_KINDS.includes(value[0] as StepKind) &&
  isDay(value[1]) &&
  isDay(value[2]) &&
  (value.length < 4 || isText(value[3], 100));

const isTick: Check = (value) =>
  isListOfUpTo(value, 3) &&
  (value[0] === null || isDay(value[0])) &&
  isText(value[1] ?? '', LIMITS.deviceId) &&
  (value.length < 3 || isStamp(value[2]));

const stampSchema = intSchema(FIRST_STAMP, LAST_STAMP);
const deletionSchema = z.strictObject({
  lastMove: z.optional(stampSchema),
  finishedBy: z.optional(stampSchema),
  isReturn: z.optional(z.boolean()),
});

function areChanges(list: unknown, most: number, isValue: Check, mostCorrections = 0): boolean {
  const isChange: Check = (change) => {
    if (!isListOfUpTo(change, 7) || change.length < 3) return false;
    const [stamp, device, value, place = 0, isUndone = 0, missed = 0, corrections] = change;
    return (
      isStamp(stamp) &&
      (device === null || isWithin(device, 0, MOST_DEVICES - 1)) &&
      isValue(value) &&
      isStamp(place) &&
      isWithin(isUndone, 0, 1) &&
      isWithin(missed, 0, 2 ** KEPT.steps) &&
      (corrections === undefined || areChanges(corrections, mostCorrections, isValue))
    );
  };
  return isListOfUpTo(list, most) && list.every(isChange);
}

const listSchema = <Value>(name: keyof typeof KEPT, isValue: Check, mostCorrections?: number) =>
  z.custom<StoredChange<Value>[]>(
    (list) => areChanges(list, KEPT[name], isValue, mostCorrections),
    `must be a list of at most ${KEPT[name]} well-formed ${name}`,
  );

const listsShape = {
  steps: z.optional(listSchema<StepValue>('steps', isStep)),
  ticks: z.optional(listSchema<TickValue>('ticks', isTick, KEPT.corrections)),
  devices: z.optional(
    z.custom<string[]>(
      (list) => isListOfUpTo(list, MOST_DEVICES) && list.every((id) => isText(id, LIMITS.deviceId)),
      'must be a list of device ids',
    ),
  ),
  deletions: z.optional(
    listSchema<DeletionValue>('deletions', (value) => deletionSchema.safeParse(value).success),
  ),
};

export const factsShape = {
  /** The `updatedAt` that these belong to. A program that doesn't know them changes only that. */
  stamp: stampSchema,
  /** When the record was last written whole, and a rank that settles two such writes of one instant. */
  origin: z.tuple([stampSchema, z.int()]),
  /** When each field that has no Undo last changed. */
  stamps: z.optional(z.record(z.string(), stampSchema)),
  /** The last few values of each field that has Undo. */
  changes: z.optional(
    z.record(
      z.string(),
      listSchema('changes', () => true),
    ),
  ),
  ...listsShape,
};

export type StoredFacts = z.infer<z.ZodMiniObject<typeof factsShape>>;

export const factsSchema: z.ZodMiniType<StoredFacts> = z.looseObject(factsShape);

/** What is left of a record 30 days after its deletion. It has no text. */
export const purgedSchema = z.object(listsShape);

export type Purged = z.infer<typeof purgedSchema>;
