import { anchorDayOf } from '../calendar/rhythm';
import type { Kind, RecordOf } from '../records/kinds';
import type { Chore } from '../records/records';
import { compareCodeUnits } from '../records/text';
import { standing } from './changes';
import { dateFields, readDates } from './dates';
import { deletionsInForce } from './deletions';
import type { Facts } from './facts';
import { pack } from './packing';

const objectOf = <Value>(entries: [string, Value][]) =>
  entries.length > 0 ? Object.fromEntries(entries) : undefined;

/** Works a record's fields out from its facts. No clock or time zone enters, so every device gets the same. */
export function recordOf<K extends Kind>(kind: K, facts: Facts<RecordOf<K>>): RecordOf<K> {
  const { stamp, origin } = facts;
  const changes = [...facts.changes]
    .filter(([, list]) => list.some((change) => change.stamp > origin[0]))
    .sort(([a], [b]) => compareCodeUnits(a, b));
  // An undone change holds the value that it went back to, which counts if no change that is kept stands.
  const current = changes.map(([field, list]) => [
    field,
    (standing(list)[0] ?? list.at(-1))?.value ?? undefined,
  ]);
  const values = { ...facts.values, ...(Object.fromEntries(current) as object) };
  const chore = { ...facts, values: values as Chore };
  const devices: string[] = [];
  const lists = {
    changes: objectOf(changes.map(([field, list]) => [field, pack(list, devices)])),
    steps: pack(facts.steps, devices),
    ticks: pack(facts.ticks, devices),
    deletions: pack(facts.deletions, devices),
  };
  return {
    ...values,
    ...(kind === 'chores' && { anchorDay: anchorDayOf(chore.values), ...dateFields(readDates(chore)) }),
    ...(kind !== 'household' && { deleted: deletionsInForce(chore).length > 0 }),
    updatedAt: new Date(stamp).toISOString(),
    facts: {
      ...facts.unknown,
      ...{ stamp, origin, stamps: objectOf([...facts.stamps]), ...lists },
      devices: devices.length > 0 ? devices : undefined,
    },
  };
}
