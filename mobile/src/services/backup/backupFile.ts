import {
  type Home,
  type HomeRecord,
  instantSchema,
  listsShapeOf,
  type LocalRecord,
  membershipSchema,
  perList,
  personIdSchema,
  type Tables,
  timeSchema,
} from '@room-based-chore/core';
import * as z from 'zod/mini';
import { allPurgedSchema, localSchemaOf } from '../storage/format';
import { upgradeAllPurged, upgradeEntry, upgradeMembership } from '../storage/upgrades';

const APP = 'room-based-chore';
const BACKUP_FORMAT = 3;

export const MOST_BACKUP_BYTES = 20 * 1024 * 1024;

export type BackupProblem = 'unreadable' | 'tooLarge' | 'foreign' | 'cutOff' | 'newer' | 'damaged';

export interface Backup {
  savedAt: string;
  /** Format 1 doesn't say. */
  reminderEnabled?: boolean;
  reminderTime: string;
  /** Whose device it was. */
  personId?: string;
  home: Home;
}

const headSchema = z.object({ app: z.literal(APP), format: z.unknown() });

const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  savedAt: instantSchema,
  reminderEnabled: z.optional(z.boolean()),
  reminderTime: timeSchema,
  personId: z.optional(personIdSchema),
  membership: membershipSchema,
  household: localSchemaOf('household'),
  ...listsShapeOf<LocalRecord<HomeRecord>>(localSchemaOf),
  purged: allPurgedSchema,
});

const earlierFormatSchema = z.pipe(
  z.looseObject({ format: z.literal([1, 2]), rooms: z.array(z.unknown()), chores: z.array(z.unknown()) }),
  z.transform((file) => ({
    ...file,
    format: BACKUP_FORMAT,
    membership: upgradeMembership(file.membership),
    household: upgradeEntry('household', file.household),
    rooms: file.rooms.map((entry) => upgradeEntry('rooms', entry)),
    chores: file.chores.map((entry) => upgradeEntry('chores', entry)),
    purged: upgradeAllPurged(file.graves ?? []),
  })),
);

const escaped = (unit: string) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** All in ASCII, so that an editor that saves it in another encoding can't alter a name. */
export function writeBackup({ home, ...rest }: Backup): string {
  const { membership, household, purged } = home;
  const records = {
    household,
    ...perList((kind) => [...home[kind].values()]),
    purged: [...purged],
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
  const backup = backupSchema.safeParse(earlierFormatSchema.safeParse(file).data ?? file).data;
  if (!backup) return 'damaged';
  const { savedAt, reminderEnabled, reminderTime, personId, membership, household, purged } = backup;
  const tables = perList<Tables>((kind) => new Map(backup[kind].map((local) => [local.record.id, local])));
  return {
    savedAt,
    reminderEnabled,
    reminderTime,
    personId,
    home: { membership, household, ...tables, purged: new Map(purged) },
  };
}
