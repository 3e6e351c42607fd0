import { compareData } from '../records/canonical';
import { KEPT } from '../records/facts';
import { compareCodeUnits } from '../records/text';

/** Something that one device did to a record. Lists of them are newest first. */
export interface Change<Value = unknown> {
  /** Its stamp and its device. */
  id: string;
  /** Milliseconds since 1970, and later than all in the list that its maker knew of. */
  stamp: number;
  by: string | null;
  /** A device's next change takes the place of one that was undone, so that no run of Undos fills a list. */
  place: number;
  isUndone?: boolean;
  value: Value;
  /** For a step, the ids of the steps that its maker knew of. */
  knew?: string[];
  corrections?: Change<Value>[];
}

export const changeOf = <Value>(
  stamp: number,
  by: string | null,
  value: Value,
  more?: Partial<Change<Value>>,
): Change<Value> => ({
  id: `${stamp} ${by ?? ''}`,
  stamp,
  by,
  place: stamp,
  value,
  ...more,
});

export const standing = <Value>(list: Change<Value>[] = []) => list.filter(({ isUndone }) => !isUndone);

function laterOf<Value>(a: Change<Value>, b: Change<Value>): Change<Value> {
  if (a.stamp !== b.stamp) return a.stamp > b.stamp ? a : b;
  const order = Number(a.isUndone ?? false) - Number(b.isUndone ?? false) || compareData(a.value, b.value);
  return {
    ...(order > 0 ? a : b),
    knew: a.knew && b.knew && [...a.knew, ...b.knew],
    corrections:
      (a.corrections ?? b.corrections) &&
      union([...(a.corrections ?? []), ...(b.corrections ?? [])], KEPT.corrections),
  };
}

/** The newest few, one for each place. A change that either copy has undone stays undone. */
export function union<Value>(changes: Change<Value>[], kept: number): Change<Value>[] {
  const places: Change<Value>[] = [];
  for (const change of changes) {
    const index = places.findIndex(({ place, by }) => place === change.place && by === change.by);
    const rival = places[index];
    if (rival) places[index] = laterOf(rival, change);
    else places.push(change);
  }
  return places
    .sort((a, b) => b.stamp - a.stamp || compareCodeUnits(b.by ?? '', a.by ?? '') || b.place - a.place)
    .slice(0, kept);
}

export function withChange<Value>(list: Change<Value>[], kept: number, change: Change<Value>) {
  const undone = list.find(({ by, isUndone }) => isUndone && by !== null && by === change.by);
  return union([{ ...change, place: undone?.place ?? change.stamp }, ...list], kept);
}
