import {
  type Home,
  instantSchema,
  type LocalRecord,
  membershipSchema,
  timeSchema,
} from '@room-based-chore/core';
import * as z from 'zod/mini';
import { localChoreSchema, localHouseholdSchema, localRoomSchema } from '../storage/format';

const APP = 'room-based-chore';
const BACKUP_FORMAT = 1;

export const MOST_BACKUP_BYTES = 20 * 1024 * 1024;

export type BackupProblem = 'unreadable' | 'tooLarge' | 'foreign' | 'cutOff' | 'newer' | 'damaged';

export interface Backup {
  savedAt: string;
  reminderTime: string;
  home: Home;
}

const headSchema = z.object({ app: z.literal(APP), format: z.unknown() });

const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  savedAt: instantSchema,
  reminderTime: timeSchema,
  membership: membershipSchema,
  household: localHouseholdSchema,
  rooms: z.array(localRoomSchema),
  chores: z.array(localChoreSchema),
});

const escaped = (unit: string) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** All in ASCII, so that an editor that saves it in another encoding can't alter a name. */
export function writeBackup({ savedAt, reminderTime, home }: Backup): string {
  const { membership, household, rooms, chores } = home;
  const records = { household, rooms: [...rooms.values()], chores: [...chores.values()] };
  const file = { app: APP, format: BACKUP_FORMAT, savedAt, reminderTime, membership, ...records };
  return JSON.stringify(file).replace(/[\u007f-\uffff]/g, escaped);
}

const tableOf = <T extends { id: string }>(entries: LocalRecord<T>[]) =>
  new Map(entries.map((local) => [local.record.id, local]));

/** A file is known by what it holds, whatever it has come to be called. */
export function readBackup(text: string): Backup | BackupProblem {
  let file: unknown;
  try {
    // `trim` also takes the byte order mark that some editors add.
    file = JSON.parse(text.trim());
  } catch {
    const start = text.slice(0, 200).replace(/\s/g, '');
    const opening = `{"app":"${APP}"`;
    return start.includes(opening.slice(1)) || opening.startsWith(start) ? 'cutOff' : 'foreign';
  }
  const head = headSchema.safeParse(file).data;
  if (!head) return 'foreign';
  if (Number(head.format) > BACKUP_FORMAT) return 'newer';
  const backup = backupSchema.safeParse(file).data;
  if (!backup) return 'damaged';
  const { savedAt, reminderTime, membership, household, rooms, chores } = backup;
  return {
    savedAt,
    reminderTime,
    home: { membership, household, rooms: tableOf(rooms), chores: tableOf(chores) },
  };
}
