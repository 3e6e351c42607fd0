import { createHash, randomInt } from 'node:crypto';
import {
  DAY_MS,
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
  type PushReply,
  type RecordSet,
  type ShareReply,
  type WholeHome,
} from '@room-based-chore/core';
import type { Share, ShareStore } from '../models/shareStore';
import { ApiError, found } from './apiError';
import { versionOf } from './marks';
import { keyRecords, mergePush } from './mergePush';

const hashOf = (ownerKey: string) => createHash('sha256').update(ownerKey).digest('hex');

const drawCode = () =>
  Array.from(
    { length: JOIN_CODE_LENGTH },
    () => JOIN_CODE_ALPHABET[randomInt(JOIN_CODE_ALPHABET.length)],
  ).join('');

export function createHouseholds(store: ShareStore, now: () => number = Date.now) {
  /** Being asked about keeps a household alive. That is noted once a day, so that a poll seldom writes. */
  async function find(code: string): Promise<Share | undefined> {
    const known = await store.findByCode(code);
    // A database that can only be read still answers.
    if (known && now() - known.seenAt > DAY_MS) await store.noteSeen(code, now()).catch(() => undefined);
    return known;
  }

  async function push({ code }: Share, records: RecordSet): Promise<PushReply> {
    const pushed = keyRecords(records);
    const written = await store.update(code, [...pushed.keys()], (current) =>
      mergePush(current, pushed, now()),
    );
    return versionOf(found(written));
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
      marks: '',
      seenAt: now(),
    };
    const slice = mergePush({ share: blank, records: [] }, keyRecords(home), now());
    const created = await store.create(slice);
    return created ? { joinCode: blank.code, ...versionOf(slice.share) } : share(ownerKey, home);
  }

  async function revoke({ code, ownerKeyHash }: Share, ownerKey: string): Promise<void> {
    if (hashOf(ownerKey) !== ownerKeyHash)
      throw new ApiError('not_owner', 'Only the owner can stop sharing.');
    await store.remove(code);
  }

  return { find, share, push, revoke };
}
