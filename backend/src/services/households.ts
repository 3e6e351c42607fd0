import { createHash, randomInt } from 'node:crypto';
import {
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
  type RecordSet,
  type ShareReply,
  TOMBSTONE_LIFE_MS,
  type WholeHome,
} from '@room-based-chore/core';
import type { Share, ShareSlice, ShareStore } from '../models/shareStore';
import { ApiError, found } from './apiError';
import { HOUSEHOLD_KEY, keyRecords, mergePush } from './mergePush';

const hashOf = (ownerKey: string) => createHash('sha256').update(ownerKey).digest('hex');

const drawCode = () =>
  Array.from(
    { length: JOIN_CODE_LENGTH },
    () => JOIN_CODE_ALPHABET[randomInt(JOIN_CODE_ALPHABET.length)],
  ).join('');

/** Records are stored as checked JSON, so a snapshot is put together without parsing them again. */
function snapshotJson({ share, records }: ShareSlice, full: boolean): string {
  const under = (prefix: string) =>
    records
      .filter(({ key }) => key.startsWith(prefix))
      .map(({ json }) => json)
      .join(',');
  const lists = `"rooms":[${under('rooms/')}],"chores":[${under('chores/')}]`;
  return `{"remoteVersion":${share.version},"full":${full},"household":${under(HOUSEHOLD_KEY) || 'null'},${lists}}`;
}

export function createHouseholds(store: ShareStore, now: () => number = Date.now) {
  async function push(code: string, records: RecordSet): Promise<number> {
    const pushed = keyRecords(records);
    return found(await store.update(code, [...pushed.keys()], (current) => mergePush(current, pushed, now())))
      .version;
  }

  async function share(ownerKey: string, home: WholeHome): Promise<ShareReply> {
    const ownerKeyHash = hashOf(ownerKey);
    const earlier = await store.findByOwner(ownerKeyHash);
    if (earlier) return { joinCode: earlier.code, remoteVersion: await push(earlier.code, home) };

    const blank = { code: drawCode(), ownerKeyHash, version: 0, purgedVersion: 0, recordCount: 0 };
    const slice = mergePush({ share: blank, records: [] }, keyRecords(home), now());
    const created = await store.create(slice);
    return created ? { joinCode: blank.code, remoteVersion: slice.share.version } : share(ownerKey, home);
  }

  const fullSnapshot = async (code: string) => snapshotJson(found(await store.readSince(code, 0)), true);

  async function changesSince(known: Share, since: number): Promise<string> {
    if (since > known.version) throw new ApiError('cursor_ahead', '`since` is ahead of this household.');
    if (since === known.version) return snapshotJson({ share: known, records: [] }, false);
    const slice = found(await store.readSince(known.code, since));
    return since < slice.share.purgedVersion ? fullSnapshot(known.code) : snapshotJson(slice, false);
  }

  async function revoke({ code, ownerKeyHash }: Share, ownerKey: string): Promise<void> {
    if (hashOf(ownerKey) !== ownerKeyHash)
      throw new ApiError('not_owner', 'Only the owner can stop sharing.');
    await store.remove(code);
  }

  const purgeTombstones = () => store.purgeTombstones(now() - TOMBSTONE_LIFE_MS);

  return { share, push, fullSnapshot, changesSince, revoke, purgeTombstones };
}
