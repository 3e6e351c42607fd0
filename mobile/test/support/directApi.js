import { snapshotSchema } from '@room-based-chore/core';
import { createSnapshots } from '../../../backend/src/services/snapshots';
import { createHouseholds } from '../../../backend/src/services/households';
import { purge } from '../../../backend/src/services/upkeep';
import { ApiError, found } from '../../../backend/src/services/apiError';
import { createMemoryStore } from '../../../test-support/memoryStore';
import { ApiFailure } from '../../src/api/client';

/** The server's real merging on its in-memory store, called without HTTP. */
export function directServer(now) {
  const store = createMemoryStore();
  const households = createHouseholds(store, now);
  const find = async (code) => found(await households.find(code));
  const snapshots = createSnapshots(store);
  const received = async (pending) =>
    snapshotSchema.parse(JSON.parse([...(await (await pending).read())].join('')));
  const calls = {
    share: households.share,
    join: async (code) => received(snapshots.whole(await find(code))),
    changes: async (code, cursor) => received(snapshots.changes(await find(code), cursor)),
    push: async (code, records) => households.push(await find(code), records),
    revoke: async (code, key) => households.revoke(await find(code), key),
  };
  const api = throughEachCall(calls, (call) =>
    call().catch((error) =>
      Promise.reject(new ApiFailure(error instanceof ApiError ? error.code : 'offline')),
    ),
  );
  return { store, api, purge: () => purge(store, now()) };
}

/** An API whose every call goes through `carry(call, name, args)`. */
export const throughEachCall = (api, carry) =>
  Object.fromEntries(
    Object.keys(api).map((name) => [name, (...args) => carry(() => api[name](...args), name, args)]),
  );
