import type { StepValue, StoredChange } from '../records/facts';
import { type Change, changeOf } from './changes';

export function unpack<Value>(stored: StoredChange<Value>[] = [], devices: string[] = []): Change<Value>[] {
  return stored.map(([stamp, device, value, place, isUndone, , corrections]) =>
    changeOf(stamp, devices[device ?? -1] ?? null, value, {
      place: place || stamp,
      isUndone: isUndone === 1,
      corrections: corrections && unpack(corrections, devices),
    }),
  );
}

export const unpackSteps = (
  stored: StoredChange<StepValue>[] = [],
  devices?: string[],
): Change<StepValue>[] =>
  unpack(stored, devices).map((step, index, steps) => {
    const missed = stored[index]?.[5] ?? 0;
    return {
      ...step,
      knew: steps
        .slice(index + 1)
        .filter((_, bit) => !(missed & (1 << bit)))
        .map(({ id }) => id),
    };
  });

/** Adds to `devices` those that it lacks. What is 0 or empty is left off the end of each change. */
export function pack<Value>(list: Change<Value>[], devices: string[]): StoredChange<Value>[] | undefined {
  if (list.length === 0) return undefined;
  return list.map(({ stamp, by, value, place, isUndone, knew, corrections = [] }, index) => {
    if (by !== null && !devices.includes(by)) devices.push(by);
    const missed = list
      .slice(index + 1)
      .reduce((bits, older, bit) => (!knew || knew.includes(older.id) ? bits : bits | (1 << bit)), 0);
    const rest = [place === stamp ? 0 : place, Number(isUndone ?? false), missed, pack(corrections, devices)];
    while (rest.length > 0 && !rest.at(-1)) rest.pop();
    return [stamp, by === null ? null : devices.indexOf(by), value, ...rest] as StoredChange<Value>;
  });
}
