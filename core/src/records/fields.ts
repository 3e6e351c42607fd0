import * as z from 'zod/mini';
import { LIMITS } from './limits';
import { fitsLength } from './text';

export const textSchema = (most: number) =>
  z.string().check(
    z.trim(),
    z.refine((value) => fitsLength(value, most), `must have at most ${most} characters`),
  );
export const filledTextSchema = (most: number) => textSchema(most).check(z.minLength(1, 'must not be empty'));
export const intSchema = (least: number, most: number) => z.int().check(z.gte(least), z.lte(most));

export const versionSchema = z.int().check(z.gte(0));
export const daySchema = z.iso.date();
/** `HH:mm`. */
export const timeSchema = z.iso.time({ precision: -1 });
export const instantSchema = z.iso.datetime({ precision: 3 });
export const deviceSchema = z.nullable(textSchema(LIMITS.deviceId));

/** Whether a date that was typed is one that the app takes. */
export function isPossibleDate(day: string): boolean {
  const year = Number(day.slice(0, 4));
  return daySchema.safeParse(day).success && year >= LIMITS.firstYear && year <= LIMITS.lastYear;
}
