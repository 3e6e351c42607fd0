import {
  type Cursor,
  OWNER_KEY_HEADER,
  pushReplySchema,
  type RecordSet,
  shareReplySchema,
  snapshotSchema,
  type WholeHome,
} from '@room-based-chore/core';
import * as z from 'zod/mini';
import { createClient } from './client';

/** The server may be silent for longer while it stores a whole home. */
const WHOLE_HOME = { timeout: 20_000 };

export function createHouseholdsApi(baseURL: string) {
  const call = createClient(`${baseURL}/households`);
  const asOwner = (ownerKey: string) => ({ headers: { [OWNER_KEY_HEADER]: ownerKey } });

  return {
    share: (ownerKey: string, data: WholeHome) =>
      call({ method: 'POST', data, ...asOwner(ownerKey), ...WHOLE_HOME }, 201, shareReplySchema),
    join: (code: string) => call({ method: 'POST', url: 'join', data: { code } }, 200, snapshotSchema),
    changes: (code: string, cursor: Cursor) =>
      call({ url: `${code}/changes`, params: cursor }, 200, snapshotSchema),
    push: (code: string, data: RecordSet) =>
      call({ method: 'PUT', url: `${code}/records`, data }, 200, pushReplySchema),
    revoke: (code: string, ownerKey: string) =>
      call({ method: 'DELETE', url: code, ...asOwner(ownerKey) }, 204, z.unknown()),
  };
}

export type HouseholdsApi = ReturnType<typeof createHouseholdsApi>;
