import * as z from 'zod/mini';
import { instantSchema } from '../records/fields';
import { joinCodeSchema } from '../records/joinCode';
import { versionSchema } from '../sync/wire';

/** How this device stands to the household. It is shared while it has a `joinCode` that is not lost. */
export const membershipSchema = z.object({
  role: z.enum(['owner', 'member']),
  joinCode: z.nullable(joinCodeSchema),
  ownerKey: z.nullable(z.string()),
  remoteVersion: versionSchema,
  /** The server's name for that version, which a restored server won't know. Empty until the first snapshot. */
  mark: z.string(),
  /** The ids of the server's records that this release can't read. */
  unreadable: z.array(z.string()),
  sharingLost: z.boolean(),
  isLossDismissed: z.optional(z.boolean()),
  createdAt: instantSchema,
});

export type Membership = z.infer<typeof membershipSchema>;

export const NOT_SHARED: Omit<Membership, 'createdAt'> = {
  role: 'owner',
  joinCode: null,
  ownerKey: null,
  remoteVersion: 0,
  mark: '',
  unreadable: [],
  sharingLost: false,
  isLossDismissed: undefined,
};
