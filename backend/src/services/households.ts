import { createHash, randomInt } from 'node:crypto';
import {
  type Cursor,
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
  type PushReply,
  type RecordSet,
  type ShareReply,
  TOMBSTONE_LIFE_MS,
  type WholeHome,
} from '@room-based-chore/core';
import type { Share, ShareStore } from '../models/shareStore';
import { ApiError, found } from './apiError';
import { historyName, isInHistory } from './history';
import { isStale, keyRecords, mergePush } from './mergePush';

const hashOf = (ownerKey: string) => createHash('sha256').update(ownerKey).digest('hex');

const drawCode = () =>
  Array.from(
    { length: JOIN_CODE_LENGTH },
    () => JOIN_CODE_ALPHABET[randomInt(JOIN_CODE_ALPHABET.length)],
  ).join('');

const staleness = () => new ApiError('stale', 'The household has changed since. Pull, and push again.');

const replyFor = (share: Share): PushReply => ({ remoteVersion: share.version, history: historyName(share) });

export function createHouseholds(store: ShareStore, now: () => number = Date.now) {
  /** With `builtOn`, the push is refused whole unless it was made knowing all that it would replace. */
  async function push(known: Share, records: RecordSet, builtOn?: Cursor): Promise<PushReply> {
    if (builtOn?.history !== undefined && !(await isInHistory(store, known, builtOn.history)))
      throw staleness();
    const pushed = keyRecords(records);
    const written = await store.update(known.code, [...pushed.keys()], (current) => {
      if (builtOn && isStale(current, pushed, builtOn.since)) throw staleness();
      return mergePush(current, pushed, now());
    });
    return replyFor(found(written));
  }

  async function share(ownerKey: string, home: WholeHome): Promise<ShareReply> {
    const ownerKeyHash = hashOf(ownerKey);
    const earlier = await store.findByOwner(ownerKeyHash);
    if (earlier) return { joinCode: earlier.code, ...(await push(earlier, home)) };

    const blank = {
      code: drawCode(),
      ownerKeyHash,
      version: 0,
      purgedVersion: 0,
      recordCount: 0,
      serial: 0,
      writtenAt: 0,
    };
    const slice = mergePush({ share: blank, records: [] }, keyRecords(home), now());
    const created = await store.create(slice);
    return created ? { joinCode: blank.code, ...replyFor(slice.share) } : share(ownerKey, home);
  }

  async function revoke({ code, ownerKeyHash }: Share, ownerKey: string): Promise<void> {
    if (hashOf(ownerKey) !== ownerKeyHash)
      throw new ApiError('not_owner', 'Only the owner can stop sharing.');
    await store.remove(code);
  }

  const purgeTombstones = () => store.purgeTombstones(now() - TOMBSTONE_LIFE_MS);

  return { share, push, revoke, purgeTombstones };
}
