import { LIMITS } from '@room-based-chore/core';

export const SCHEMA_VERSION = 4;

/** The mark of the version at which a share came from an earlier schema. */
export const FIRST_MARK = 'first';

export const PURGED_KEPT = LIMITS.sharedRecords;

/** One shared household. */
export interface Share {
  code: string;
  ownerKeyHash: string;
  version: number;
  /** The version of the newest tombstone purged so far. */
  purgedVersion: number;
  /** Its records but for the household, tombstones included. */
  recordCount: number;
  /** The random names of its latest versions, end to end, oldest first. */
  marks: string;
  /** When a device last asked about it, to within a day. */
  seenAt: number;
}

export interface StoredRecord {
  /** `household`, or a kind and an id, as in `rooms/<id>`. */
  key: string;
  /** The share's version when this record last changed. It is negated once the record is purged, and no snapshot holds it. */
  version: number;
  json: string;
  /** When the server received the deletion, in milliseconds; null for a live or a purged record. */
  tombstonedAt: number | null;
}

export const isPurged = ({ version }: StoredRecord): boolean => version < 0;

export interface ShareSlice {
  share: Share;
  records: StoredRecord[];
}

/** Stores only store. Each call is atomic, and a write is durable once it resolves. */
export interface ShareStore {
  findByCode(code: string): Promise<Share | undefined>;
  findByOwner(ownerKeyHash: string): Promise<Share | undefined>;
  /** The share, and its records with a version above `since`, as of one instant. */
  readSince(code: string, since: number): Promise<ShareSlice | undefined>;
  countSince(code: string, since: number): Promise<number>;
  /** The codes of the shares that were last asked about before the instant. */
  findUnseenSince(instant: number): Promise<string[]>;
  findTombstones(receivedBefore: number): Promise<{ code: string; key: string }[]>;
  noteSeen(code: string, instant: number): Promise<void>;
  /** False, storing nothing, if the code or the owner key is taken. */
  create(slice: ShareSlice): Promise<boolean>;
  /**
   * Hands `decide` the share with the records under `keys`, and stores what it returns, with no other
   * write between. `decide` may run more than once, and may throw. Resolves to the share as it then is.
   */
  update(
    code: string,
    keys: string[],
    decide: (current: ShareSlice) => ShareSlice,
  ): Promise<Share | undefined>;
  remove(code: string): Promise<void>;
  /** Leaves a share the newest `PURGED_KEPT` of its purged records. */
  forgetOldestPurged(code: string): Promise<void>;
  /** Rejects unless the database can be written. */
  ping(): Promise<void>;
  close(): Promise<void>;
}

export function assertKnownSchema(version: number): void {
  if (version > SCHEMA_VERSION) {
    throw new Error(`its schema is version ${version}, and this release knows only up to ${SCHEMA_VERSION}`);
  }
}
