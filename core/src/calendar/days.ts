import { getDaysInMonth } from 'date-fns/getDaysInMonth';

/** A calendar day, `YYYY-MM-DD`. Days order as text. */
export type Day = string;

export const FIRST_DAY = '0000-01-01';
export const LAST_DAY = '9999-12-31';
const HOUR_MS = 3_600_000;
const MINUTES_A_DAY = 24 * 60;

export const DAY_MS = 24 * HOUR_MS;

const padded = (number: number, length = 2) => String(number).padStart(length, '0');

/** The device-local day of an instant. */
export function dayOf(instant: Date): Day {
  const year = instant.getFullYear();
  if (year < 0 || year > 9999) return year < 0 ? FIRST_DAY : LAST_DAY;
  return `${padded(year, 4)}-${padded(instant.getMonth() + 1)}-${padded(instant.getDate())}`;
}

/** The device-local `HH:mm` of an instant. */
export const timeOf = (instant: Date): string =>
  `${padded(instant.getHours())}:${padded(instant.getMinutes())}`;

/** Noon, because some days have no midnight and engines disagree on which way to move it. */
export const noonOf = (day: Day): Date => new Date(`${day}T12:00:00`);

// A day on its own parses as UTC, where every day is as long as the next.

/** Days since 1970. */
export const dayNumber = (day: Day): number => Date.parse(day) / DAY_MS;

const [FIRST_NUMBER, LAST_NUMBER] = [dayNumber(FIRST_DAY), dayNumber(LAST_DAY)];

export const dayNumbered = (number: number): Day =>
  new Date(Math.max(FIRST_NUMBER, Math.min(number, LAST_NUMBER)) * DAY_MS).toISOString().slice(0, 10);

export const shiftDay = (day: Day, days: number): Day => dayNumbered(dayNumber(day) + days);

export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);

/** From 1 for Monday to 7 for Sunday. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay() || 7;

export const laterDay = (a: Day, b: Day): Day => (a > b ? a : b);

export const earlierDay = (a: Day, b: Day): Day => (a < b ? a : b);

export const dayOfMonth = (day: Day): number => Number(day.slice(8));

export const daysInMonthOf = (day: Day): number => getDaysInMonth(noonOf(day));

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
  const isPlain = timeOf(first) === time && timeOf(hourLater) !== time;
  return isPlain ? first : hourLater;
}
