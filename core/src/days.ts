import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day, `YYYY-MM-DD`. Days order as text. */
export type Day = string;

const LAST_YEAR = 9999;
const HOUR_MS = 3_600_000;
const MINUTES_A_DAY = 24 * 60;

/** The device-local day of an instant. */
export const dayOf = (instant: Date): Day =>
  instant.getFullYear() > LAST_YEAR ? `${LAST_YEAR}-12-31` : lightFormat(instant, 'yyyy-MM-dd');

/** Noon, because some days have no midnight and engines disagree on which way to move it. */
export const noonOf = (day: Day): Date => parseISO(`${day}T12:00`);

export const shiftDay = (day: Day, days: number): Day => dayOf(addDays(noonOf(day), days));

export const daysBetween = (from: Day, to: Day): number => differenceInCalendarDays(noonOf(to), noonOf(from));

export const laterDay = (a: Day, b: Day): Day => (a > b ? a : b);

export const dayOfMonth = (day: Day): number => Number(day.slice(8));

function wallClockInstant(day: Day, minute: number): Date | null {
  const instant = noonOf(day);
  instant.setHours(0, minute);
  return instant.getHours() * 60 + instant.getMinutes() === minute ? instant : null;
}

/**
 * When the local clock reads `time` (`HH:mm`) on `day`. For a time that daylight saving skips it is the
 * first minute after, or the last one before where the skip ends the day.
 */
export function instantOn(day: Day, time: string): Date {
  const wanted = Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  for (let step = 0; step < MINUTES_A_DAY; step++) {
    const minute = wanted + step < MINUTES_A_DAY ? wanted + step : MINUTES_A_DAY - 1 - step;
    const instant = wallClockInstant(day, minute);
    if (instant) return instant;
  }
  return noonOf(day);
}

/** `HH:mm` as an instant, on a day when no clock changes. */
export const instantOfTime = (time: string): Date => instantOn('2026-01-15', time);

/** The latest that a system might take `time` on `day` to be: an hour on, if it is skipped or comes twice. */
export function lastInstantOn(day: Day, time: string): Date {
  const first = instantOn(day, time);
  const hourLater = new Date(first.getTime() + HOUR_MS);
  const isPlain = lightFormat(first, 'HH:mm') === time && lightFormat(hourLater, 'HH:mm') !== time;
  return isPlain ? first : hourLater;
}
