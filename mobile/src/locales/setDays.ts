import { LAST_WEEK, type NthWeekday, WEEKDAYS } from '@room-based-chore/core';
import { t } from '.';
import { shortWeekdayName, weekdayName } from './dates';

const WEEKS = { 1: 'first', 2: 'second', 3: 'third', 4: 'fourth', [LAST_WEEK]: 'last' } as const;

const WEEKDAY_KEYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

/** Such as "Tuesdays", as it is written inside a phrase. */
export const everyWeekdayText = (weekday: number): string =>
  t(`weekdays.${WEEKDAY_KEYS[weekday - 1] ?? 'mon'}`);

export const weekFrom = (firstWeekday: number): number[] =>
  WEEKDAYS.map((day) => ((firstWeekday + day - 2) % 7) + 1);

/** Such as "Tuesdays", "Tue, Fri" or "Mon to Fri", in the order of `week`. */
export function weekdaysText(weekdays: number[], week: number[]): string {
  const chosen = week.filter((day) => weekdays.includes(day));
  const [first = 1, last = 1] = [chosen[0], chosen.at(-1)];
  if (chosen.length === 1) return everyWeekdayText(first);
  const isRun = chosen.length > 2 && week.indexOf(last) - week.indexOf(first) === chosen.length - 1;
  return isRun
    ? t('weekdayRange', { first: shortWeekdayName(first), last: shortWeekdayName(last) })
    : chosen.map(shortWeekdayName).join(', ');
}

export const nthWeekdayText = ([week, weekday]: NthWeekday, count: number): string =>
  t(`${count === 1 ? 'nthWeekday' : 'rhythmOnNthWeekday'}.${WEEKS[week]}`, {
    weekday: weekdayName(weekday),
    count,
  });

export const keepToNthText = ([week, weekday]: NthWeekday): string =>
  t(`editor.keepToNth.${WEEKS[week]}`, { weekday: weekdayName(weekday) });
