import {
  type HomeRecord,
  type Kind,
  type KindedRecord,
  type Purged,
  upgradePurged,
  upgradeRecord,
} from '@room-based-chore/core';
import type { StoredRecord } from '../models/shareStore';

// Rows of schema 3 are upgraded as they are read, and rewritten when they next change. So neither database needs
// a migration of its own, and a backup of an earlier one can be restored under a running server.

/** With no id, what the keys of that kind start with. */
export const keyOf = (kind: Kind, id = ''): string => (kind === 'household' ? kind : `${kind}/${id}`);

const kindOf = ({ key }: StoredRecord) => key.split('/')[0] as Kind;

const HAS_OLD_FACTS = /"since":-?\d/;

export function recordIn(row: StoredRecord): KindedRecord {
  const stored: unknown = JSON.parse(row.json);
  const kind = kindOf(row);
  return {
    kind,
    record: (HAS_OLD_FACTS.test(row.json) ? upgradeRecord(kind, stored) : stored) as HomeRecord,
  };
}

/** Nearly always the row's own text, so that a snapshot is put together without parsing. */
export const jsonIn = (row: StoredRecord): string =>
  HAS_OLD_FACTS.test(row.json) ? JSON.stringify(recordIn(row).record) : row.json;

export const purgedIn = (row: StoredRecord) => upgradePurged(JSON.parse(row.json)) as Purged;
