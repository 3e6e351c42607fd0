import { compareCodeUnits } from './text';

const sortKeys = (_key: string, value: unknown) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => compareCodeUnits(a, b)))
    : value;

/** The same text for the same data, in whatever order its fields were written. */
export const canonicalText = (value: unknown): string => JSON.stringify(value, sortKeys);

/** An order for any two values, the same on every device. */
export const compareData = (a: unknown, b: unknown): number =>
  isSameData(a, b) ? 0 : compareCodeUnits(canonicalText(a), canonicalText(b));

/** FNV-1a. It only has to put two records in the same order everywhere. */
export function hashOf(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0) + 1;
}

/** Whether two values would be stored alike. */
export function isSameData(a: unknown, b: unknown): boolean {
  if (a === b || !a || !b || typeof a !== 'object' || typeof b !== 'object') return a === b;
  const [left, right] = [a, b] as [Record<string, unknown>, Record<string, unknown>];
  for (const key in left) if (!isSameData(left[key], right[key])) return false;
  for (const key in right) if (right[key] !== undefined && left[key] === undefined) return false;
  return Array.isArray(a) === Array.isArray(b);
}

/** The fields of `next` that differ from `previous`. */
export const changedFields = <T extends object>(previous: NoInfer<T>, next: T): Partial<T> =>
  Object.fromEntries(
    Object.entries(next).filter(([key, value]) => previous[key as keyof T] !== value),
  ) as Partial<T>;

export const isEmpty = (fields: object): boolean => Object.keys(fields).length === 0;
