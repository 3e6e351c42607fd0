import * as z from 'zod/mini';
import { daySchema, deviceSchema, intSchema } from './fields';
import { LIMITS } from './limits';
import { fitsLength } from './text';

/** The fields that change together. A new field of a record needs its schema, and a line here. */
export const PARTS = {
  identity: ['id', 'householdId', 'type'],
  name: ['name'],
  note: ['note'],
  room: ['roomId'],
  idea: ['suggestionId'],
  rhythm: ['recurrence', 'interval', 'pinnedTick', 'pinnedDate'],
  monthDay: ['monthDay'],
  series: ['seriesDay'],
  date: ['setDate', 'setAfter'],
  /** Stamped by each tick, and each taking back of one. */
  ticks: [],
  color: ['color'],
  icon: ['icon'],
  place: ['sortOrder'],
  pause: ['pausedUntil'],
} as const;

export type Part = keyof typeof PARTS;

export const PART_NAMES = Object.keys(PARTS) as Part[];
/** How many ticks a record keeps, and how many deletions. */
export const EVENTS_KEPT = 6;
const FIRST_STAMP = Date.parse('0000-01-01T00:00:00.000Z');
export const LAST_STAMP = Date.parse('9999-12-31T23:59:59.999Z');

/** Milliseconds since 1970. */
const stamp = intSchema(FIRST_STAMP, LAST_STAMP);
const stamps = z.object(
  Object.fromEntries(PART_NAMES.map((part) => [part, z.optional(stamp)])) as Record<
    Part,
    z.ZodMiniOptional<typeof stamp>
  >,
);

/** A list and not an object, since a home holds thousands. */
type StoredTick = [
  by: string | null,
  due: string,
  day: string,
  at: number,
  stamp?: number,
  isUndone?: boolean,
];

const isStamp = (value: unknown) =>
  Number.isInteger(value) && Number(value) >= FIRST_STAMP && Number(value) <= LAST_STAMP;
const isDay = (value: unknown) => typeof value === 'string' && z.regexes.date.test(value);

function isStoredTick(value: unknown): boolean {
  if (!Array.isArray(value) || value.length > 6) return false;
  const [by, due, day, at, made = at, isUndone = false] = value as unknown[];
  const isDevice = by === null || (typeof by === 'string' && fitsLength(by, LIMITS.deviceId));
  return (
    isDevice && isDay(due) && isDay(day) && isStamp(at) && isStamp(made) && typeof isUndone === 'boolean'
  );
}

// One check for them all: a schema for each item would be half the cost of opening a well-used home.
const ticksSchema = z.custom<StoredTick[]>(
  (ticks) => Array.isArray(ticks) && ticks.length <= EVENTS_KEPT && ticks.every(isStoredTick),
  'must be a list of at most six ticks',
);

/** It yields to a change that is later than those in `unless`. */
export const deletionSchema = z.object({
  stamp,
  by: z.optional(deviceSchema),
  unless: z.optional(stamps),
  isUndone: z.optional(z.boolean()),
});

/** What a chore's dates are worked out from, besides its rhythm and its ticks. */
const scheduleSchema = z.object({
  /** The date last set by hand, and the stamp of the newest tick that its setter knew of. */
  setDate: z.optional(daySchema),
  setAfter: z.optional(stamp),
  /** The stamp of a tick that was made under an earlier rhythm, and the date that it leads to. */
  pinnedTick: z.optional(stamp),
  pinnedDate: z.optional(daySchema),
  monthDay: z.optional(intSchema(1, 31)),
  /** For a chore kept to a weekday, one of the days in its series. */
  seriesDay: z.optional(daySchema),
});

/** What has happened to a record since it was last written whole, from which the spec's fields follow. */
export const factsSchema = z.extend(scheduleSchema, {
  /** The `updatedAt` that these belong to. A program that doesn't know them changes only that. */
  at: stamp,
  /** When it was last written whole, and a rank that settles two such writes of one instant. */
  since: stamp,
  rank: z.int(),
  /** For each part that has changed since. */
  stamps,
  ticks: z.optional(ticksSchema),
  deletions: z.optional(z.array(deletionSchema).check(z.maxLength(EVENTS_KEPT))),
});

export type Facts = z.infer<typeof factsSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
export type Deletion = z.infer<typeof deletionSchema>;

export interface Tick {
  by: string | null;
  /** The due date that it answered. */
  due: string;
  /** Its day where it was made, and its instant. */
  day: string;
  at: number;
  stamp: number;
  isUndone?: boolean;
}

export const readTick = ([by, due, day, at, stamp = at, isUndone]: StoredTick): Tick => ({
  by,
  due,
  day,
  at,
  stamp,
  isUndone,
});

export const writeTick = ({ by, due, day, at, stamp, isUndone }: Tick): StoredTick =>
  isUndone ? [by, due, day, at, stamp, true] : stamp === at ? [by, due, day, at] : [by, due, day, at, stamp];
