import {
  type Chore,
  countChores,
  type Day,
  dayOfTick,
  daysDone,
  type Home,
  LIMITS,
  liveRooms,
  type PlannedReminder,
  type Problem,
  rhythmOf,
  type RoomSummary,
  ticksOf,
} from '@room-based-chore/core';
import { capitalised, localeTag, t } from '.';
import { datesAlike, dayName } from './dates';
import { doerName } from './people';
import { nthWeekdayText, weekdaysText } from './setDays';

const ROOMS_NAMED = 3;
const DAYS_DONE_SHOWN = 4;

/** Where a choice leaves a chore. */
export const dueText = (day: Day, today: Day): string =>
  t(day > today ? 'room.next' : 'room.dueOn', { day: dayName(day, today) });

export const periodText = ({
  recurrence,
  interval: count,
}: Pick<Chore, 'recurrence' | 'interval'>): string =>
  recurrence === 'once' || count === 1 ? t(`recurrence.${recurrence}`) : t(`every.${recurrence}`, { count });

export const roomStatus = (summary: RoomSummary | undefined, today: Day): string =>
  summary?.pausedUntil
    ? t('pause.status', { day: dayName(summary.pausedUntil, today) })
    : t('rooms.due', { count: summary?.due ?? 0 });

export function lastDoneText(home: Home, chore: Chore, today: Day): string | false {
  const done = daysDone(chore, today).slice(0, DAYS_DONE_SHOWN);
  const days = datesAlike(done, today).map((day, index) => {
    const doers = ticksOf(chore).flatMap(
      (made) => (dayOfTick(made) === done[index] && doerName(home, made)) || [],
    );
    return doers.length > 0 ? t('who.dayWithNames', { day, names: [...new Set(doers)].join(', ') }) : day;
  });
  return days.length > 0 && t('editor.lastDone', { days: days.join(', ') });
}

/** `week` has the weekdays in the device's order. */
export function rhythmText(chore: Chore, week: number[]): string {
  const { weekdays, nthWeekday, interval } = rhythmOf(chore);
  if (nthWeekday) return nthWeekdayText(nthWeekday, interval);
  if (!weekdays) return periodText(chore);
  const days = weekdaysText(weekdays, week);
  return interval === 1 ? capitalised(days) : t('rhythmOnWeekdays', { count: interval, weekdays: days });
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
    limit: (problem.limit ?? 0).toLocaleString(`${localeTag()}-u-nu-latn`),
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
