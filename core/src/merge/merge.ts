import { canonicalText, isSameData } from '../records/canonical';
import { type Deletion, EVENTS_KEPT, PART_NAMES, PARTS, type Tick } from '../records/facts';
import type { HomeRecord } from '../records/kinds';
import { compareCodeUnits } from '../records/text';
import { isWhole, recordOf, type Story, storyOf } from './facts';

/** The newest few, one for each key. Of two copies of one event, the one that was taken back is newer. */
function newest<E extends Tick | Deletion>(events: E[], keyOf: (event: E) => string): E[] {
  const seen = new Set<string>();
  return [...events]
    .sort(
      (a, b) =>
        b.stamp - a.stamp ||
        Number(b.isUndone ?? false) - Number(a.isUndone ?? false) ||
        (isSameData(a, b) ? 0 : compareCodeUnits(canonicalText(b), canonicalText(a))),
    )
    .filter((event) => !seen.has(keyOf(event)) && seen.add(keyOf(event)))
    .slice(0, EVENTS_KEPT);
}

/** A device that ticks and undoes again and again answers one due date, and so takes one place. */
export const newestTicks = (ticks: Tick[]) => newest(ticks, ({ by, due }) => `${due} ${by}`);

export const newestDeletions = (deletions: Deletion[]) =>
  newest(deletions, ({ stamp, by, unless }) => canonicalText([stamp, by, unless]));

const compareOrigins = (a: Story, b: Story) => a.since - b.since || a.rank - b.rank;

const valuesIn = ({ values }: Story, fields: readonly string[]) =>
  fields.map((field) => (values as Record<string, unknown>)[field]);

/** All that two copies of a record know. It is commutative, associative and idempotent. */
export function merge<T extends HomeRecord>(a: T, b: T): T {
  if (isSameData(a, b)) return a;
  const later = a.updatedAt > b.updatedAt ? a : b;
  if (a.updatedAt !== b.updatedAt && isWhole(later)) return later;

  const [ofA, ofB] = [storyOf(a), storyOf(b)];
  const order = compareOrigins(ofA, ofB);
  if (isWhole(a) && isWhole(b)) return order > 0 ? a : b;

  // Writing a record whole replaces all that happened to it before.
  const [base, other] = order > 0 ? [ofA, ofB] : [ofB, ofA];
  const counts = (stamp: number) => order === 0 || stamp > base.since;
  const values: Record<string, unknown> = { ...base.values };
  const stamps = { ...base.stamps };

  for (const part of PART_NAMES) {
    const [stamp, rival = -Infinity] = [other.stamps[part], stamps[part]];
    if (stamp === undefined || !counts(stamp) || stamp < rival) continue;
    const theirs = valuesIn(other, PARTS[part]);
    if (stamp === rival && JSON.stringify(theirs) <= JSON.stringify(valuesIn(base, PARTS[part]))) continue;
    stamps[part] = stamp;
    PARTS[part].forEach((field, index) => (values[field] = theirs[index]));
  }
  return recordOf({
    ...base,
    values: values as Story<T>['values'],
    at: Math.max(ofA.at, ofB.at),
    stamps,
    ticks: newestTicks([...base.ticks, ...other.ticks.filter(({ stamp }) => counts(stamp))]),
    deletions: newestDeletions([...base.deletions, ...other.deletions.filter(({ stamp }) => counts(stamp))]),
  });
}
