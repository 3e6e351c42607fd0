import * as z from 'zod/mini';
import { daySchema, deviceSchema, intSchema } from '../fields';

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
export const LAST_STAMP = Date.parse('9999-12-31T23:59:59.999Z');

/** Milliseconds since 1970. */
const stamp = intSchema(Date.parse('0000-01-01T00:00:00.000Z'), LAST_STAMP);
const stamps = z.object(
  Object.fromEntries(PART_NAMES.map((part) => [part, z.optional(stamp)])) as Record<
    Part,
    z.ZodMiniOptional<typeof stamp>
  >,
);
const events = <T>(event: z.ZodMiniType<T>) => z.optional(z.array(event).check(z.maxLength(EVENTS_KEPT)));

/** A list and not an object, since a home holds thousands. `Tick` names its items. */
const tickSchema = z.tuple([
  deviceSchema,
  daySchema,
  daySchema,
  stamp,
  z.optional(stamp),
  z.optional(z.boolean()),
]);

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
  ticks: events(tickSchema),
  deletions: events(deletionSchema),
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

type StoredTick = z.infer<typeof tickSchema>;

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
