import { type Day, dayOf, daysBetween, shiftDay, timeOf } from '@room-based-chore/core';
import { localeTag, t, type TextKey } from '.';

const DAYS_WITH_WEEKDAY = 14;
const A_SUNDAY = '2026-01-04';

const DATE = { day: 'numeric', month: 'short' } as const;
const STYLES = {
  date: DATE,
  withWeekday: { ...DATE, weekday: 'short' },
  withYear: { ...DATE, year: 'numeric' },
  full: { ...DATE, weekday: 'short', year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  time24: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  time12: { hour: 'numeric', minute: '2-digit', hour12: true },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

const formats = new Map<string, Intl.DateTimeFormat>();

/** Everything is written as if in Greenwich, so that a format that is kept can't be in the wrong time zone. */
function write(style: keyof typeof STYLES, day: Day, time = '12:00'): string {
  const key = `${localeTag()} ${style}`;
  const format =
    formats.get(key) ??
    new Intl.DateTimeFormat(`${localeTag()}-u-ca-gregory-nu-latn`, { ...STYLES[style], timeZone: 'UTC' });
  formats.set(key, format);
  return format.format(new Date(`${day}T${time}Z`));
}

/** With spaces at which a line never breaks. */
const unbroken = (text: string) => text.replaceAll(' ', '\u00A0');

const isInYearOf = (today: Day) => (day: Day) => day.slice(0, 4) === today.slice(0, 4);

export const fullDate = (day: Day): string => write('full', day);

export const timeOfDay = (at: Date, is24Hour: boolean): string =>
  write(is24Hour ? 'time24' : 'time12', A_SUNDAY, timeOf(at));

export const dayAndTime = (at: Date, is24Hour: boolean, today: Day): string =>
  `${write(isInYearOf(today)(dayOf(at)) ? 'withWeekday' : 'full', dayOf(at))}, ${timeOfDay(at, is24Hour)}`;

export function shortDate(day: Day, today: Day): string {
  const isNear = Math.abs(daysBetween(today, day)) <= DAYS_WITH_WEEKDAY;
  return unbroken(write(isNear ? 'withWeekday' : isInYearOf(today)(day) ? 'date' : 'withYear', day));
}

/** All in one format, so that the gaps between them can be seen. */
export const datesAlike = (days: Day[], today: Day): string[] =>
  days.map((day) => unbroken(write(days.every(isInYearOf(today)) ? 'date' : 'withYear', day)));

const DAYS_BY_NAME = new Map<number, TextKey>([
  [-1, 'day.yesterday'],
  [0, 'day.today'],
  [1, 'day.tomorrow'],
]);

export function dayName(day: Day, today: Day): string {
  const name = DAYS_BY_NAME.get(daysBetween(today, day));
  return name ? t(name) : shortDate(day, today);
}

export const weekdayName = (weekday: number): string => write('weekday', shiftDay(A_SUNDAY, weekday));
export const shortWeekdayName = (weekday: number): string =>
  write('shortWeekday', shiftDay(A_SUNDAY, weekday));

/** Making the first format loads the system's language data, which the first tick must not wait for. */
export const prepareDates = (): void => void shortDate(A_SUNDAY, A_SUNDAY);
