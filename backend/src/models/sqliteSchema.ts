import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite, { type Database } from 'better-sqlite3';
import { assertKnownSchema, FIRST_MARK, SCHEMA_VERSION } from './shareStore';

/** Each takes the database from the version at its index to the next. Schema 4 changed only what rows hold. */
const MIGRATIONS = [
  `
  CREATE TABLE shares (
    code TEXT PRIMARY KEY,
    ownerKeyHash TEXT NOT NULL UNIQUE,
    version INTEGER NOT NULL,
    purgedVersion INTEGER NOT NULL,
    recordCount INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;
  CREATE TABLE records (
    code TEXT NOT NULL REFERENCES shares ON DELETE CASCADE,
    key TEXT NOT NULL,
    version INTEGER NOT NULL,
    json TEXT NOT NULL,
    tombstonedAt INTEGER,
    PRIMARY KEY (code, key)
  ) STRICT;
  CREATE INDEX recordsByVersion ON records (code, version);
  CREATE INDEX tombstonesByAge ON records (tombstonedAt) WHERE tombstonedAt IS NOT NULL;
`,
  `
  ALTER TABLE shares ADD COLUMN serial INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE shares ADD COLUMN writtenAt INTEGER NOT NULL DEFAULT 0;
  CREATE TABLE history (
    code TEXT NOT NULL REFERENCES shares ON DELETE CASCADE,
    serial INTEGER NOT NULL,
    version INTEGER NOT NULL,
    writtenAt INTEGER NOT NULL,
    key TEXT,
    json TEXT,
    PRIMARY KEY (code, serial)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX historyTextByAge ON history (writtenAt) WHERE json IS NOT NULL;
`,
  `
  DROP TABLE history;
  ALTER TABLE shares DROP COLUMN serial;
  ALTER TABLE shares DROP COLUMN writtenAt;
  ALTER TABLE shares ADD COLUMN marks TEXT NOT NULL DEFAULT '${FIRST_MARK}';
  ALTER TABLE shares ADD COLUMN seenAt INTEGER NOT NULL DEFAULT 0;
  UPDATE shares SET seenAt = unixepoch() * 1000;
`,
];

export function openDatabase(dataDir: string): Database {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const db = new Sqlite(join(dataDir, 'households.sqlite'));
  const version = db.pragma('user_version', { simple: true }) as number;
  assertKnownSchema(version);
  db.exec(`
    PRAGMA journal_mode = WAL;
    -- A commit reaches the disk before it is acknowledged, on macOS too.
    PRAGMA synchronous = FULL;
    PRAGMA fullfsync = ON;
    -- Deleted records are overwritten, not just unlinked.
    PRAGMA secure_delete = ON;
    PRAGMA foreign_keys = ON;
    PRAGMA temp_store = MEMORY;
  `);
  const steps = [...MIGRATIONS.slice(version), `PRAGMA user_version = ${SCHEMA_VERSION}`];
  if (version < SCHEMA_VERSION) db.transaction(() => db.exec(steps.join(';'))).immediate();
  return db;
}
