import * as z from 'zod/mini';
import { instantSchema, versionSchema } from '../records/fields';
import { joinCodeSchema } from '../records/joinCode';

/** How this device stands to the household. It is shared while it has a `joinCode` that is not lost. */
export const membershipSchema = z.object({
  role: z.enum(['owner', 'member']),
  joinCode: z.nullable(joinCodeSchema),
  ownerKey: z.nullable(z.string()),
  remoteVersion: versionSchema,
  /** The server's name for that version, which a restored server won't know. Null until the first snapshot. */
  mark: z.nullable(z.string()),
  /** The ids of the server's records that this release can't read. */
  unreadable: z.array(z.string()),
  sharingLost: z.boolean(),
  isLossDismissed: z.optional(z.boolean()),
  createdAt: instantSchema,
});

export type Membership = z.infer<typeof membershipSchema>;

/** The cursor of a device that is to read the whole household before it sends anything. */
export const FROM_THE_START = { remoteVersion: 0, mark: null };

/** Whether it last synced under release 1.1.0 or earlier, whose versions had no marks. */
export const hasOldCursor = ({ remoteVersion, mark }: Membership): boolean =>
  remoteVersion > 0 && mark === null;

export const NOT_SHARED: Omit<Membership, 'createdAt'> = {
  role: 'owner',
  joinCode: null,
  ownerKey: null,
  ...FROM_THE_START,
  unreadable: [],
  sharingLost: false,
  isLossDismissed: undefined,
};
