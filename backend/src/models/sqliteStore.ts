import { createGroupCommit } from './groupCommit';
import {
  PURGED_KEPT,
  SCHEMA_VERSION,
  type Share,
  type ShareStore,
  type ShareSlice,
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
      'INSERT OR IGNORE INTO shares VALUES (:code, :ownerKeyHash, :version, :purgedVersion, :recordCount, :marks, :seenAt)',
    ),
    updateShare: db.prepare<Share>(
      'UPDATE shares SET version = :version, purgedVersion = :purgedVersion, recordCount = :recordCount, marks = :marks WHERE code = :code',
    ),
    putRecord: db.prepare<[string, StoredRecord]>(`
      INSERT INTO records VALUES (?, :key, :version, :json, :tombstonedAt)
      ON CONFLICT DO UPDATE SET version = :version, json = :json, tombstonedAt = :tombstonedAt`),
    remove: db.prepare<[string]>('DELETE FROM shares WHERE code = ?'),
    noteSeen: db.prepare<[number, string]>('UPDATE shares SET seenAt = ? WHERE code = ?'),
    unseen: db.prepare<[number], string>('SELECT code FROM shares WHERE seenAt < ?').pluck(),
    tombstones: db.prepare<[number], { code: string; key: string }>(
      'SELECT code, key FROM records WHERE tombstonedAt < ?',
    ),
    forgetOldestPurged: db.prepare<[string]>(`
      DELETE FROM records WHERE rowid IN (
        SELECT rowid FROM records WHERE code = ? AND version < 0 ORDER BY version LIMIT -1 OFFSET ${PURGED_KEPT}
      )`),
    countSince: db
      .prepare<[string, number], number>('SELECT count(*) FROM records WHERE code = ? AND version > ?')
      .pluck(),
  };

  const putRecords = ({ share, records }: ShareSlice) => {
    for (const record of records) sql.putRecord.run(share.code, record);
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
    findUnseenSince: async (instant) => sql.unseen.all(instant),
    findTombstones: async (before) => sql.tombstones.all(before),
    noteSeen: (code, instant) => write(() => void sql.noteSeen.run(instant, code)),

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

    forgetOldestPurged: (code) => write(() => void sql.forgetOldestPurged.run(code)),

    // The same value, but written all the same.
    ping: () => write(() => void db.pragma(`user_version = ${SCHEMA_VERSION}`)),

    async close() {
      await write(() => undefined);
      db.close();
    },
  };
}
