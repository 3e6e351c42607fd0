import {
  type Chore,
  type ChoreState,
  countChores,
  type Day,
  daysBetween,
  daysDone,
  doneOn,
  type Home,
  isFinished,
  LIMITS,
  liveRooms,
  noonOf,
  type PlannedReminder,
  type Problem,
  rhythmOf,
  type RoomSummary,
  shiftDay,
} from '@room-based-chore/core';
import { format } from 'date-fns/format';
import { t, type TextKey } from '.';

const ROOMS_NAMED = 3;
const DAYS_DONE_SHOWN = 4;
const DAYS_WITH_WEEKDAY = 14;

export const fullDate = (day: Day): string => format(noonOf(day), 'EEE d MMM yyyy');

export const timeOfDay = (at: Date, is24Hour: boolean): string => format(at, is24Hour ? 'HH:mm' : 'h:mm a');

export const dayAndTime = (at: Date, is24Hour: boolean): string =>
  `${format(at, 'EEE d MMM')}, ${timeOfDay(at, is24Hour)}`;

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

const A_SUNDAY = '2026-01-04';

export const weekdayName = (weekday: number): string => format(noonOf(shiftDay(A_SUNDAY, weekday)), 'EEEE');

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

export const lateness = (due: Day, today: Day): string | null =>
  due < today ? t('room.late', { count: daysBetween(due, today) }) : null;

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

function seriesOf(chore: Chore): string {
  const [weekday] = rhythmOf(chore).weekdays ?? [];
  if (!weekday) return periodText(chore);
  const weekdays = t('weekdays', { weekday: weekdayName(weekday) });
  return chore.interval === 1 ? weekdays : t('rhythmOnWeekdays', { rhythm: periodText(chore), weekdays });
}

/** A row's small print: its rhythm, or for a struck row when it was done; and when it comes next. */
export function scheduleOf(chore: Chore, state: ChoreState, due: Day, today: Day): string {
  const done = state === 'done' && doneOn(chore, today);
  const first = done ? t('room.wasDone', { day: dayName(done, today) }) : seriesOf(chore);
  return state === 'due' || isFinished(chore) ? first : `${first} · ${dueText(due, today)}`;
}

/** The same under a heading that gives the day, where it names its room instead. */
export function scheduleUnderDay(chore: Chore, room: string, isDone: boolean, due: Day, today: Day): string {
  return isFinished(chore) ? room : `${room} · ${isDone ? dueText(due, today) : seriesOf(chore)}`;
}

export function reminderText({ dueCount, roomNames }: PlannedReminder): { title: string; body: string } {
  const rooms = roomNames.slice(0, ROOMS_NAMED).join(', ');
  const count = roomNames.length - ROOMS_NAMED;
  return {
    title: t('rooms.dueToday', { count: dueCount }),
    body: count > 0 ? t('reminder.moreRooms', { rooms, count }) : rooms,
  };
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
