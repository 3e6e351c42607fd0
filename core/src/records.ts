import * as z from 'zod/mini';
import { LIMITS } from './limits';
import { fitsLength } from './text';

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

const text = (most: number) =>
  z.string().check(
    z.trim(),
    z.refine((value) => fitsLength(value, most), `must have at most ${most} characters`),
  );
const filledText = (most: number) => text(most).check(z.minLength(1, 'must not be empty'));
const intBetween = (least: number, most: number) => z.int().check(z.gte(least), z.lte(most));

export const daySchema = z.iso.date();
/** `HH:mm`. */
export const timeSchema = z.iso.time({ precision: -1 });
export const instantSchema = z.iso.datetime({ precision: 3 });

export const householdSchema = z.object({
  id: z.guid(),
  name: filledText(LIMITS.householdName),
  updatedAt: instantSchema,
});

export const roomSchema = z.object({
  id: z.guid(),
  householdId: z.guid(),
  name: filledText(LIMITS.roomName),
  type: z.enum(ROOM_TYPES),
  color: z.enum(PALETTE),
  icon: filledText(LIMITS.icon),
  sortOrder: z.int(),
  updatedAt: instantSchema,
  deleted: z.boolean(),
});

export const choreSchema = z.object({
  id: z.guid(),
  roomId: z.guid(),
  name: filledText(LIMITS.choreName),
  note: z.nullable(text(LIMITS.note)),
  recurrence: z.enum(RECURRENCES),
  interval: intBetween(1, LIMITS.interval),
  anchorDay: z.nullable(intBetween(1, 31)),
  dueDate: daySchema,
  lastDoneAt: z.nullable(instantSchema),
  lastDoneBy: z.nullable(text(64)),
  prevDueDate: z.nullable(daySchema),
  suggestionId: z.nullable(text(100)),
  updatedAt: instantSchema,
  deleted: z.boolean(),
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
export type HomeRecord = Household | Room | Chore;
export const isChore = (record: HomeRecord): record is Chore => 'roomId' in record;
export const isRoom = (record: HomeRecord): record is Room => 'householdId' in record;

export type RoomType = Room['type'];
export type RoomColor = Room['color'];
export type Recurrence = Chore['recurrence'];
