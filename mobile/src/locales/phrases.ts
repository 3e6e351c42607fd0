import {
  type Chore,
  countChores,
  type Day,
  dayOf,
  daysBetween,
  daysDone,
  type Home,
  LIMITS,
  liveRooms,
  noonOf,
  type PlannedReminder,
  type Problem,
  rhythmOf,
  type RoomSummary,
} from '@room-based-chore/core';
import { format } from 'date-fns/format';
import { t, type TextKey } from '.';
import { nthWeekdayText, weekdaysText } from './setDays';

const ROOMS_NAMED = 3;
const DAYS_DONE_SHOWN = 4;
const DAYS_WITH_WEEKDAY = 14;

export const fullDate = (day: Day): string => format(noonOf(day), 'EEE d MMM yyyy');

export const timeOfDay = (at: Date, is24Hour: boolean): string => format(at, is24Hour ? 'HH:mm' : 'h:mm a');

export const dayAndTime = (at: Date, is24Hour: boolean, today: Day): string =>
  `${format(at, dayOf(at).slice(0, 4) === today.slice(0, 4) ? 'EEE d MMM' : 'EEE d MMM yyyy')}, ${timeOfDay(at, is24Hour)}`;

const DAYS_BY_NAME = new Map<number, TextKey>([
  [-1, 'day.yesterday'],
  [0, 'day.today'],
  [1, 'day.tomorrow'],
]);

/** With spaces at which a line never breaks. */
const unbroken = (day: Day, pattern: string) => format(noonOf(day), pattern).replaceAll(' ', '\u00A0');

export function shortDate(day: Day, today: Day): string {
  const isNear = Math.abs(daysBetween(today, day)) <= DAYS_WITH_WEEKDAY;
  const pattern = isNear ? 'EEE d MMM' : day.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM yyyy';
  return unbroken(day, pattern);
}

export function dayName(day: Day, today: Day): string {
  const name = DAYS_BY_NAME.get(daysBetween(today, day));
  return name ? t(name) : shortDate(day, today);
}

/** Where a choice leaves a chore. */
export const dueText = (day: Day, today: Day): string =>
  t(day > today ? 'room.next' : 'room.dueOn', { day: dayName(day, today) });

export const periodText = ({
  recurrence,
  interval: count,
}: Pick<Chore, 'recurrence' | 'interval'>): string =>
  recurrence === 'once' || count === 1
    ? t(`recurrence.${recurrence}`)
    : t('rhythm', { count, unit: t(`unit.${recurrence}`, { count }) });

export const roomStatus = (summary: RoomSummary | undefined, today: Day): string =>
  summary?.pausedUntil
    ? t('pause.status', { day: dayName(summary.pausedUntil, today) })
    : t('rooms.due', { count: summary?.due ?? 0 });

/** All in one format, so that the gaps between them can be seen. */
export function lastDoneText(chore: Chore, today: Day): string | false {
  const days = daysDone(chore, today).slice(0, DAYS_DONE_SHOWN);
  const pattern = days.every((day) => day.slice(0, 4) === today.slice(0, 4)) ? 'd MMM' : 'd MMM yyyy';
  return (
    days.length > 0 && t('editor.lastDone', { days: days.map((day) => unbroken(day, pattern)).join(', ') })
  );
}

/** `week` has the weekdays in the device's order. */
export function rhythmText(chore: Chore, week: number[]): string {
  const { weekdays, nthWeekday, interval } = rhythmOf(chore);
  if (nthWeekday) return nthWeekdayText(nthWeekday, interval);
  if (!weekdays) return periodText(chore);
  const days = weekdaysText(weekdays, week);
  return interval === 1 ? days : t('rhythmOnWeekdays', { rhythm: periodText(chore), weekdays: days });
}

/** The first few names, and how many more there are. */
export function namesText(names: string[], most: number): string {
  const [first, count] = [names.slice(0, most).join(', '), names.length - most];
  return count > 0 ? t('common.andMore', { names: first, count }) : first;
}

export function reminderText({ dueCount, roomNames }: PlannedReminder): { title: string; body: string } {
  return { title: t('rooms.dueToday', { count: dueCount }), body: namesText(roomNames, ROOMS_NAMED) };
}

export const problemText = (problem: Problem | undefined): string | undefined =>
  problem &&
  t(`problem.${problem.kind}`, {
    limit: (problem.limit ?? 0).toLocaleString('en'),
    firstYear: LIMITS.firstYear,
    lastYear: LIMITS.lastYear,
  });

export const sentences = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' ');

export const missedWarning = ({ unsent, isBehind }: { unsent: number; isBehind: boolean }): string =>
  sentences(unsent > 0 && t('share.wouldGoUnsent', { count: unsent }), isBehind && t('share.mayBeBehind'));

/** A lost share may resume, and a deletion would then reach the others too. */
export const forEveryone = (home: Home | null): string | false =>
  Boolean(home?.membership.joinCode) && t('share.forEveryone');

export const homeSummary = (home: Home): string =>
  t('home.summary', {
    name: home.household.record.name,
    rooms: t('home.rooms', { count: liveRooms(home).length }),
    chores: t('home.chores', { count: countChores(home) }),
  });

export const endsOwnShare = ({ membership }: Home, next: Home): string | false =>
  membership.role === 'owner' &&
  membership.joinCode !== null &&
  membership.joinCode !== next.membership.joinCode &&
  sentences(t('share.stopsSharing'), t('share.keepCopies'));

/** The question to ask before one home takes the place of another. */
export const replacementText = (current: Home, next: Home, missed: Parameters<typeof missedWarning>[0]) => ({
  title: t('home.replaceTitle', { name: current.household.record.name }),
  message: sentences(
    t('home.replaceMessage', { current: homeSummary(current), next: homeSummary(next) }),
    endsOwnShare(current, next),
    missedWarning(missed),
  ),
  confirmLabel: t('home.replace'),
});
