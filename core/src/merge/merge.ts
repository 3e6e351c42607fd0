import { compareData, isSameData } from '../records/canonical';
import { KEPT } from '../records/facts';
import type { HomeRecord, Kind, RecordOf } from '../records/kinds';
import { type Change, union } from './changes';
import { changesOf, type Facts, factsOf, hasFacts, partOf, valueOf } from './facts';
import { recordOf } from './outcome';

const keysOf = (...maps: ReadonlyMap<string, unknown>[]) => new Set(maps.flatMap((map) => [...map.keys()]));

/** Each part comes from the copy that changed it last. `counts` says whether a change of the other's does at all. */
function mergeFields<T extends HomeRecord>(
  base: Facts<T>,
  other: Facts<T>,
  counts: (stamp: number) => boolean,
) {
  const differing = Object.keys({ ...base.values, ...other.values }).filter(
    (field) => field !== 'facts' && !isSameData(valueOf(base, field), valueOf(other, field)),
  );
  const stamps = new Map(base.stamps);
  let { values } = base;
  for (const part of new Set([...differing.map(partOf), ...other.stamps.keys()])) {
    const [ours = -Infinity, theirs = -Infinity] = [base.stamps.get(part), other.stamps.get(part)];
    if (!counts(theirs) || theirs < ours) continue;
    const fields = differing.filter((field) => partOf(field) === part);
    const valuesIn = (facts: Facts) =>
      Object.fromEntries(fields.map((field) => [field, valueOf(facts, field)]));
    // On a tie the content decides. A value that is there sorts before one that is not.
    if (theirs > ours || compareData(valuesIn(other), valuesIn(base)) < 0)
      values = { ...values, ...valuesIn(other) };
    if (theirs > ours) stamps.set(part, theirs);
  }
  return { values, stamps };
}

/** All that two copies of a record know. It is commutative, associative and idempotent. */
export function merge<K extends Kind>(kind: K, a: RecordOf<K>, b: RecordOf<K>): RecordOf<K> {
  if (isSameData(a, b)) return a;
  const later = a.updatedAt > b.updatedAt ? a : b;
  if (a.updatedAt !== b.updatedAt && !hasFacts(later)) return later;

  // Writing a record whole replaces all that happened to it before.
  const [ofA, ofB] = [factsOf(kind, a), factsOf(kind, b)];
  const order = ofA.origin[0] - ofB.origin[0] || ofA.origin[1] - ofB.origin[1];
  const [base, other] = order > 0 ? [ofA, ofB] : [ofB, ofA];
  const counts = (stamp: number) => order === 0 || stamp > base.origin[0];
  if (!counts(other.stamp)) return order > 0 ? a : b;

  const both = <Value>(listIn: (facts: Facts) => Change<Value>[], kept: number) =>
    union([...listIn(base), ...listIn(other).filter(({ stamp }) => counts(stamp))], kept);
  const changed = [...keysOf(base.changes, other.changes)];
  return recordOf(kind, {
    ...mergeFields(base, other, counts),
    stamp: Math.max(base.stamp, other.stamp),
    origin: base.origin,
    changes: new Map(changed.map((field) => [field, both((facts) => changesOf(facts, field), KEPT.changes)])),
    steps: both(({ steps }) => steps, KEPT.steps),
    ticks: both(({ ticks }) => ticks, KEPT.ticks),
    deletions: both(({ deletions }) => deletions, KEPT.deletions),
    unknown: order === 0 && compareData(other.unknown, base.unknown) < 0 ? other.unknown : base.unknown,
  });
}
