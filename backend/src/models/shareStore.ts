export const SCHEMA_VERSION = 2;

/** The most history entries that one share keeps. */
export const HISTORY_KEPT = 10_000;

/** One shared household. */
export interface Share {
  code: string;
  ownerKeyHash: string;
  version: number;
  /** The version of the newest tombstone purged so far. */
  purgedVersion: number;
  /** Rooms and chores, tombstones included. */
  recordCount: number;
  /** The newest history entry's number and time. Both are 0 before the first. */
  serial: number;
  writtenAt: number;
}

export interface StoredRecord {
  /** `household`, `rooms/<id>` or `chores/<id>`. */
  key: string;
  /** The share's version when this record last changed. */
  version: number;
  json: string;
  /** When the server received the deletion, in milliseconds; null for a live record. */
  tombstonedAt: number | null;
}

export interface ShareSlice {
  share: Share;
  records: StoredRecord[];
}

/** One record that a write replaced. A write that only adds records leaves one entry with no key. */
export interface HistoryEntry {
  serial: number;
  /** The share's version after the write. */
  version: number;
  writtenAt: number;
  key: string | null;
  /** The record as it was before. It is erased after 30 days. */
  json: string | null;
}

export interface ShareWrite extends ShareSlice {
  history: HistoryEntry[];
}

/** Stores only store. Each call is atomic, and a write is durable once it resolves. */
export interface ShareStore {
  findByCode(code: string): Promise<Share | undefined>;
  findByOwner(ownerKeyHash: string): Promise<Share | undefined>;
  /** The share, and its records with a version above `since`, as of one instant. */
  readSince(code: string, since: number): Promise<ShareSlice | undefined>;
  countSince(code: string, since: number): Promise<number>;
  /** Oldest first. */
  readHistory(code: string): Promise<HistoryEntry[]>;
  findWrittenAt(code: string, serial: number): Promise<number | undefined>;
  /** False, storing nothing, if the code or the owner key is taken. */
  create(write: ShareWrite): Promise<boolean>;
  /**
   * Hands `decide` the share with the records under `keys`, and stores what it returns, with no other
   * write between. `decide` may run more than once, and may throw. Resolves to the share as it then is.
   */
  update(
    code: string,
    keys: string[],
    decide: (current: ShareSlice) => ShareWrite,
  ): Promise<Share | undefined>;
  remove(code: string): Promise<void>;
  /** Drops tombstones received before the instant, keeping `purgedVersion` and `recordCount` true, and erases the text of history as old. */
  purgeTombstones(before: number): Promise<void>;
  /** Rejects unless the database can be written. */
  ping(): Promise<void>;
  close(): Promise<void>;
}

export function assertKnownSchema(version: number): void {
  if (version > SCHEMA_VERSION) {
    throw new Error(`its schema is version ${version}, and this release knows only up to ${SCHEMA_VERSION}`);
  }
}
