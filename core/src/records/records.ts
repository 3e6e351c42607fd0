import * as z from 'zod/mini';
import { RECURRENCES } from './facts';
import {
  daySchema,
  deviceSchema,
  filledTextSchema,
  instantSchema,
  intSchema,
  textSchema,
  timeSchema,
} from './fields';
import { LIMITS } from './limits';
import { recordSchemaOf } from './recordSchema';

export const ROOM_TYPES = [
  'kitchen',
  'bathroom',
  'bedroom',
  'living',
  'dining',
  'kids',
  'office',
  'laundry',
  'hallway',
  'guest',
  'basement',
  'garage',
  'balcony',
  'garden',
  'custom',
] as const;

export const PALETTE = {
  red: '#B5443C',
  orange: '#AD5417',
  mustard: '#8A6A0B',
  olive: '#667320',
  green: '#2F7A4B',
  teal: '#17787A',
  sky: '#256FA3',
  indigo: '#4D5BB5',
  purple: '#7B4FAD',
  pink: '#B03F78',
  brown: '#82593C',
  slate: '#56677A',
} as const;

/** From 1 for Monday. */
const weekdaysSchema = z.array(intSchema(1, 7)).check(
  z.minLength(1),
  z.maxLength(7),
  z.refine((days) => new Set(days).size === days.length, 'must name each day once'),
);

/** In `nthWeekday`, the week of a day such as the last Sunday. */
export const LAST_WEEK = -1;

export const householdSchema = recordSchemaOf({
  id: z.guid(),
  name: filledTextSchema(LIMITS.householdName),
  pausedUntil: z.optional(daySchema),
});

export const roomSchema = recordSchemaOf({
  id: z.guid(),
  householdId: z.guid(),
  name: filledTextSchema(LIMITS.roomName),
  type: z.enum(ROOM_TYPES),
  color: z.enum(PALETTE),
  icon: filledTextSchema(LIMITS.icon),
  sortOrder: z.int(),
  pausedUntil: z.optional(daySchema),
  deleted: z.boolean(),
});

/** Short, since every tick holds one. */
export const personIdSchema = z.string().check(z.regex(/^[\w-]{1,36}$/));

export const personSchema = recordSchemaOf({
  id: personIdSchema,
  name: filledTextSchema(LIMITS.personName),
  /** The devices that have said that they are this person's. */
  phones: z.optional(z.array(textSchema(LIMITS.deviceId)).check(z.maxLength(LIMITS.people))),
  deleted: z.boolean(),
});

export const choreSchema = recordSchemaOf({
  id: z.guid(),
  roomId: z.guid(),
  name: filledTextSchema(LIMITS.choreName),
  note: z.nullable(textSchema(LIMITS.note)),
  recurrence: z.enum(RECURRENCES),
  interval: intSchema(1, LIMITS.interval),
  anchorDay: z.nullable(intSchema(1, 31)),
  // The rhythm's own parts, from which `anchorDay` follows. Each counts only under its unit.
  monthDay: z.optional(intSchema(1, 31)),
  weekdays: z.optional(weekdaysSchema),
  nthWeekday: z.optional(z.tuple([z.literal([1, 2, 3, 4, LAST_WEEK]), intSchema(1, 7)])),
  seriesStart: z.optional(daySchema),
  dueDate: daySchema,
  lastDoneAt: z.nullable(instantSchema),
  lastDoneBy: deviceSchema,
  prevDueDate: z.nullable(daySchema),
  /** Whose it is. Several take turns. Phones that were apart can have added more people than the limit. */
  who: z.optional(z.array(personIdSchema).check(z.maxLength(4 * LIMITS.people))),
  suggestionId: z.nullable(textSchema(100)),
  /** An idea that the user has given a date. */
  hasOwnDate: z.optional(z.boolean()),
  deleted: z.boolean(),
});

/** Stays on the device. */
export const settingsSchema = z.object({
  reminderEnabled: z.boolean(),
  reminderTime: timeSchema,
  reminderOffered: z.boolean(),
  spreadDismissedOn: z.optional(daySchema),
  spreadWeekdays: z.optional(weekdaysSchema),
  /** Who this device's user is, and the household in which they were last asked. */
  personId: z.optional(personIdSchema),
  askedInHousehold: z.optional(z.string()),
  /** Without it, the device's. */
  language: z.optional(z.string()),
  installHintSeen: z.optional(z.boolean()),
  deviceId: z.guid(),
});

export const initialSettings = (deviceId: string): Settings => ({
  reminderEnabled: false,
  reminderTime: '09:00',
  reminderOffered: false,
  deviceId,
});

export type Household = z.infer<typeof householdSchema>;
export type Room = z.infer<typeof roomSchema>;
export type Chore = z.infer<typeof choreSchema>;
export type Person = z.infer<typeof personSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export type RoomType = Room['type'];
export type RoomColor = Room['color'];
