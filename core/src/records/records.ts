import * as z from 'zod/mini';
import { factsSchema } from './facts';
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

export const RECURRENCES = ['once', 'daily', 'weekly', 'monthly', 'yearly'] as const;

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

export const householdSchema = z.object({
  id: z.guid(),
  name: filledTextSchema(LIMITS.householdName),
  pausedUntil: z.optional(daySchema),
  updatedAt: instantSchema,
  facts: z.optional(factsSchema),
});

export const roomSchema = z.object({
  id: z.guid(),
  householdId: z.guid(),
  name: filledTextSchema(LIMITS.roomName),
  type: z.enum(ROOM_TYPES),
  color: z.enum(PALETTE),
  icon: filledTextSchema(LIMITS.icon),
  sortOrder: z.int(),
  pausedUntil: z.optional(daySchema),
  updatedAt: instantSchema,
  deleted: z.boolean(),
  facts: z.optional(factsSchema),
});

export const choreSchema = z.object({
  id: z.guid(),
  roomId: z.guid(),
  name: filledTextSchema(LIMITS.choreName),
  note: z.nullable(textSchema(LIMITS.note)),
  recurrence: z.enum(RECURRENCES),
  interval: intSchema(1, LIMITS.interval),
  anchorDay: z.nullable(intSchema(1, 31)),
  dueDate: daySchema,
  lastDoneAt: z.nullable(instantSchema),
  lastDoneBy: deviceSchema,
  prevDueDate: z.nullable(daySchema),
  suggestionId: z.nullable(textSchema(100)),
  updatedAt: instantSchema,
  deleted: z.boolean(),
  facts: z.optional(factsSchema),
});

/** Stays on the device. */
export const settingsSchema = z.object({
  reminderEnabled: z.boolean(),
  reminderTime: timeSchema,
  reminderOffered: z.boolean(),
  spreadDismissedOn: z.optional(daySchema),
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
export type Settings = z.infer<typeof settingsSchema>;
export const isChore = (record: object): record is Chore => (record as Chore).roomId !== undefined;
export const isRoom = (record: object): record is Room => (record as Room).householdId !== undefined;

export type RoomType = Room['type'];
export type RoomColor = Room['color'];
export type Recurrence = Chore['recurrence'];
