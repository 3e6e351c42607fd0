import { KEPT, type Purged } from '../records/facts';
import type { Kind, KindedRecord, RecordOf } from '../records/kinds';
import type { Chore } from '../records/records';
import { type Change, union } from './changes';
import { readDates } from './dates';
import { type Facts, factsOf } from './facts';
import { recordOf } from './outcome';
import { pack, unpack, unpackSteps } from './packing';

/** A one-off's clean-up holds only beside the tick that finished it, so that is kept too. */
export function purgedOf({ kind, record }: KindedRecord): Purged {
  const facts = factsOf(kind, record);
  const isCleanedUp =
    kind === 'chores' && facts.deletions.some(({ value }) => value.finishedBy !== undefined);
  const strikes = isCleanedUp ? readDates(facts as Facts<Chore>).strikes : [];
  const devices: string[] = [];
  return {
    deletions: pack(facts.deletions, devices),
    steps: pack(
      strikes.map(({ step }) => step),
      devices,
    ),
    ticks: pack(
      facts.ticks.filter(({ id }) => strikes.some(({ tick }) => tick.id === id)),
      devices,
    ),
    devices,
  };
}

/** Merges a copy of a record, from a device or a backup that has been long away, with what is left of it. */
export function mergeWithPurged<K extends Kind>(kind: K, record: RecordOf<K>, purged?: Purged): RecordOf<K> {
  if (!purged) return record;
  const facts = factsOf(kind, record);
  const since = <Value>(list: Change<Value>[]) => list.filter(({ stamp }) => stamp > facts.origin[0]);
  const deletions = since(unpack(purged.deletions, purged.devices));
  if (deletions.length === 0) return record;
  return recordOf(kind, {
    ...facts,
    stamp: Math.max(facts.stamp, ...deletions.map(({ stamp }) => stamp)),
    deletions: union([...facts.deletions, ...deletions], KEPT.deletions),
    steps: union([...facts.steps, ...since(unpackSteps(purged.steps, purged.devices))], KEPT.steps),
    ticks: union([...facts.ticks, ...since(unpack(purged.ticks, purged.devices))], KEPT.ticks),
  });
}
