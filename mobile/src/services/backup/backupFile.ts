import {
  type Home,
  type HomeRecord,
  instantSchema,
  type ListKind,
  type LocalRecord,
  LONG_AGO,
  membershipSchema,
  perList,
  type Tables,
  timeSchema,
} from '@room-based-chore/core';
import * as z from 'zod/mini';
import { gravesSchema, localSchemaOf } from '../storage/format';
import { withChangeAsFacts } from '../storage/unsentChanges';

const APP = 'room-based-chore';
const BACKUP_FORMAT = 2;

export const MOST_BACKUP_BYTES = 20 * 1024 * 1024;

export type BackupProblem = 'unreadable' | 'tooLarge' | 'foreign' | 'cutOff' | 'newer' | 'damaged';

export interface Backup {
  savedAt: string;
  /** Format 1 doesn't say. */
  reminderEnabled?: boolean;
  reminderTime: string;
  home: Home;
}

const headSchema = z.object({ app: z.literal(APP), format: z.unknown() });

const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  savedAt: instantSchema,
  reminderEnabled: z.optional(z.boolean()),
  reminderTime: timeSchema,
  membership: membershipSchema,
  household: localSchemaOf('household'),
  ...perList<Record<ListKind, z.ZodMiniType<LocalRecord<HomeRecord>[]>>>((kind) =>
    z.array(localSchemaOf(kind)),
  ),
  graves: gravesSchema,
});

// Its unsent changes keep their own times: the device that made it may have sent them since.
const oldEntrySchema = z.pipe(
  z.looseObject({}),
  z.transform((entry) => withChangeAsFacts(entry, LONG_AGO)),
);

const formatOneSchema = z.pipe(
  z.looseObject({
    format: z.literal(1),
    membership: z.looseObject({}),
    household: oldEntrySchema,
    rooms: z.array(oldEntrySchema),
    chores: z.array(oldEntrySchema),
  }),
  z.transform((file) => ({ ...file, format: 2, membership: { ...file.membership, mark: '' }, graves: [] })),
);

const escaped = (unit: string) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** All in ASCII, so that an editor that saves it in another encoding can't alter a name. */
export function writeBackup({ home, ...rest }: Backup): string {
  const { membership, household, graves } = home;
  const records = {
    household,
    ...perList((kind) => [...home[kind].values()]),
    graves: [...graves],
  };
  const file = { app: APP, format: BACKUP_FORMAT, ...rest, membership, ...records };
  return JSON.stringify(file).replace(/[\u007f-\uffff]/g, escaped);
}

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
  const backup = backupSchema.safeParse(formatOneSchema.safeParse(file).data ?? file).data;
  if (!backup) return 'damaged';
  const { savedAt, reminderEnabled, reminderTime, membership, household, graves } = backup;
  const tables = perList<Tables>((kind) => new Map(backup[kind].map((local) => [local.record.id, local])));
  return {
    savedAt,
    reminderEnabled,
    reminderTime,
    home: { membership, household, ...tables, graves: new Map(graves) },
  };
}
