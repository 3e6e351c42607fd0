import * as z from 'zod/mini';
import { joinCodeSchema } from './joinCode';
import { type Chore, choreSchema, type Household, householdSchema, type Room, roomSchema } from './records';

export const OWNER_KEY_HEADER = 'X-Owner-Key';

export const versionSchema = z.int().check(z.gte(0));

/** The body of a new share. The server checks it a record at a time. */
export interface WholeHome {
  household: Household;
  rooms: Room[];
  chores: Chore[];
}

/** The body of a push. */
export type RecordSet = Omit<WholeHome, 'household'> & { household?: Household | null };

export const snapshotSchema = z.object({
  remoteVersion: versionSchema,
  full: z.boolean(),
  household: z.nullable(householdSchema),
  rooms: z.array(roomSchema),
  chores: z.array(choreSchema),
});

export const joinReplySchema = z.extend(snapshotSchema, { household: householdSchema });
export const shareReplySchema = z.object({ joinCode: joinCodeSchema, remoteVersion: versionSchema });
export const pushReplySchema = z.object({ remoteVersion: versionSchema });

export const ERROR_STATUS = {
  invalid: 400,
  not_owner: 403,
  not_found: 404,
  cursor_ahead: 409,
  too_large: 413,
  rate_limited: 429,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  error: z.object({ code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]), message: z.string() }),
});

export type Snapshot = z.infer<typeof snapshotSchema>;
export type JoinReply = z.infer<typeof joinReplySchema>;
export type ShareReply = z.infer<typeof shareReplySchema>;
