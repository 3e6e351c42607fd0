import { createGroupCommit } from './groupCommit';
import {
  HISTORY_KEPT,
  type HistoryEntry,
  SCHEMA_VERSION,
  type Share,
  type ShareStore,
  type ShareWrite,
  type StoredRecord,
} from './shareStore';
import { openDatabase } from './sqliteSchema';

export function openSqliteStore(dataDir: string): ShareStore {
  const db = openDatabase(dataDir);
  const write = createGroupCommit(db);

  const selectRecords = 'SELECT key, version, json, tombstonedAt FROM records WHERE code = ?';
  const sql = {
    byCode: db.prepare<[string], Share>('SELECT * FROM shares WHERE code = ?'),
    byOwner: db.prepare<[string], Share>('SELECT * FROM shares WHERE ownerKeyHash = ?'),
    record: db.prepare<[string, string], StoredRecord>(`${selectRecords} AND key = ?`),
    since: db.prepare<[string, number], StoredRecord>(`${selectRecords} AND version > ?`),
    insertShare: db.prepare<Share>(
      'INSERT OR IGNORE INTO shares VALUES (:code, :ownerKeyHash, :version, :purgedVersion, :recordCount, :serial, :writtenAt)',
    ),
    updateShare: db.prepare<Share>(
      'UPDATE shares SET version = :version, recordCount = :recordCount, serial = :serial, writtenAt = :writtenAt WHERE code = :code',
    ),
    putRecord: db.prepare<[string, StoredRecord]>(`
      INSERT INTO records VALUES (?, :key, :version, :json, :tombstonedAt)
      ON CONFLICT DO UPDATE SET version = :version, json = :json, tombstonedAt = :tombstonedAt`),
    remove: db.prepare<[string]>('DELETE FROM shares WHERE code = ?'),
    notePurge: db.prepare<[number]>(`
      UPDATE shares SET purgedVersion = max(purgedVersion, old.newest), recordCount = recordCount - old.total
      FROM (
        SELECT code, max(version) AS newest, count(*) AS total
        FROM records INDEXED BY tombstonesByAge WHERE tombstonedAt < ? GROUP BY code
      ) AS old
      WHERE shares.code = old.code`),
    purge: db.prepare<[number]>('DELETE FROM records WHERE tombstonedAt < ?'),
    countSince: db
      .prepare<[string, number], number>('SELECT count(*) FROM records WHERE code = ? AND version > ?')
      .pluck(),
    history: db.prepare<[string], HistoryEntry>(
      'SELECT serial, version, writtenAt, key, json FROM history WHERE code = ? ORDER BY serial',
    ),
    writtenAt: db
      .prepare<[string, number], number>('SELECT writtenAt FROM history WHERE code = ? AND serial = ?')
      .pluck(),
    addHistory: db.prepare<[string, HistoryEntry]>(
      'INSERT INTO history VALUES (?, :serial, :version, :writtenAt, :key, :json)',
    ),
    trimHistory: db.prepare<[string, number]>('DELETE FROM history WHERE code = ? AND serial <= ?'),
    eraseHistory: db.prepare<[number]>(
      'UPDATE history SET json = NULL WHERE writtenAt < ? AND json IS NOT NULL',
    ),
  };

  const putRecords = ({ share, records, history }: ShareWrite) => {
    for (const record of records) sql.putRecord.run(share.code, record);
    for (const entry of history) sql.addHistory.run(share.code, entry);
    if (share.serial > HISTORY_KEPT) sql.trimHistory.run(share.code, share.serial - HISTORY_KEPT);
  };

  const readSince = db.transaction((code: string, since: number) => {
    const share = sql.byCode.get(code);
    return share && { share, records: sql.since.all(code, since) };
  });

  return {
    findByCode: async (code) => sql.byCode.get(code),
    findByOwner: async (ownerKeyHash) => sql.byOwner.get(ownerKeyHash),
    readSince: async (code, since) => readSince(code, since),
    countSince: async (code, since) => sql.countSince.get(code, since) ?? 0,
    readHistory: async (code) => sql.history.all(code),
    findWrittenAt: async (code, serial) => sql.writtenAt.get(code, serial),

    create: (slice) =>
      write(() => {
        const created = sql.insertShare.run(slice.share).changes > 0;
        if (created) putRecords(slice);
        return created;
      }),

    update: (code, keys, decide) =>
      write(() => {
        const share = sql.byCode.get(code);
        if (!share) return undefined;
        const next = decide({ share, records: keys.flatMap((key) => sql.record.get(code, key) ?? []) });
        if (next.records.length > 0) sql.updateShare.run(next.share);
        putRecords(next);
        return next.share;
      }),

    async remove(code) {
      await write(() => sql.remove.run(code));
      // The write-ahead log still holds earlier copies of the records.
      db.pragma('wal_checkpoint(TRUNCATE)');
    },

    purgeTombstones: (before) =>
      write(() => {
        sql.notePurge.run(before);
        sql.purge.run(before);
        sql.eraseHistory.run(before);
      }),

    // The same value, but written all the same.
    ping: () => write(() => void db.pragma(`user_version = ${SCHEMA_VERSION}`)),

    async close() {
      await write(() => undefined);
      db.close();
    },
  };
}
