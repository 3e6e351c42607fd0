import { type Day, dayOf, shiftDay } from '../calendar/days';
import { newestTick, rulingTick, storyOf } from '../merge/facts';
import { addTick, revise, takeBackTicks } from '../merge/revise';
import type { Tick } from '../records/facts';
import type { Chore } from '../records/records';

export type ChoreState = 'due' | 'upcoming' | 'done';

type Ticked = Chore & { lastDoneAt: string; prevDueDate: Day };

const isTicked = (chore: Chore): chore is Ticked => chore.lastDoneAt !== null && chore.prevDueDate !== null;

/** A ticked one-off: it will never be due again. */
export const isFinished = (chore: Chore): chore is Ticked => chore.recurrence === 'once' && isTicked(chore);

/** A finished chore stays on the page until local midnight. */
export const hasExpired = (chore: Chore, today: Day): boolean =>
  isFinished(chore) && dayOf(new Date(chore.lastDoneAt)) < today;

export function choreState(chore: Chore, today: Day): ChoreState {
  if (isFinished(chore)) return 'done';
  if (chore.dueDate <= today) return 'due';
  return isTicked(chore) ? 'done' : 'upcoming';
}

/** The day of the tick that stands, if the chore is done on `today`. */
export const doneOn = (chore: Chore, today: Day): Day | null =>
  isTicked(chore) && choreState(chore, today) === 'done' ? dayOf(new Date(chore.lastDoneAt)) : null;

const localDayOf = ({ at }: Tick) => dayOf(new Date(at));

/** A date set by hand ends the strike, and `lastDoneAt` still says when the chore was last done. */
export const setDate = (chore: Chore, day: Day, now: Date): Chore =>
  revise(chore, { setDate: day, setAfter: newestTick(storyOf(chore))?.stamp }, now);

/** Has the chore's tick lead to `day`, whatever its rhythm would make of it. */
export function pinDate(chore: Chore, day: Day, now: Date): Chore {
  const pinnedTick = chore.dueDate === day ? undefined : rulingTick(storyOf(chore))?.stamp;
  return pinnedTick === undefined ? chore : revise(chore, { pinnedTick, pinnedDate: day }, now);
}

/** `at` is when it was done, if that was not now. */
export const tick = (chore: Chore, deviceId: string | null, now: Date, at = now): Chore =>
  addTick(chore, { by: deviceId, due: chore.dueDate, day: dayOf(at), at: at.getTime() }, now);

/** The chore goes back to the date that those ticks answered, unless someone else's answers it too. */
export function withoutTicks(chore: Chore, isMeant: (tick: Tick) => boolean, now: Date): Chore {
  const { ticks, values } = storyOf(chore);
  const standing = ticks.filter(({ isUndone, stamp }) => !isUndone && stamp > (values.setAfter ?? -Infinity));
  const earliest = standing.filter(isMeant).at(-1);
  const next = takeBackTicks(chore, isMeant, now);
  if (!earliest || next.dueDate === earliest.due) return next;
  const isAnswered = standing.some(
    (each) => !isMeant(each) && (each.stamp > earliest.stamp || each.due >= earliest.due),
  );
  // Otherwise an earlier tick has been worked out under a later rhythm, or is no longer among those kept.
  return isAnswered ? next : setDate(next, earliest.due, now);
}

/** Takes back the tick that the row shows, and this device's other ticks of that day. */
export function untick(chore: Chore, deviceId: string | null, now: Date): Chore {
  const shown = rulingTick(storyOf(chore));
  if (!shown) return chore;
  const isMeant = (each: Tick) =>
    each.by === deviceId
      ? localDayOf(each) === localDayOf(shown)
      : each.by === shown.by && each.stamp === shown.stamp;
  return withoutTicks(chore, isMeant, now);
}

/** A tick that was moved to yesterday has no time of its own, and carries this one. */
export const endOfDay = (day: Day): Date => new Date(`${day}T23:59:59.999`);

/** Moves today's tick to yesterday, or ticks a chore that has none as of yesterday. */
export function doneYesterday(chore: Chore, deviceId: string, now: Date): Chore {
  const day = shiftDay(dayOf(now), -1);
  const todays = doneOn(chore, dayOf(now)) === dayOf(now) && rulingTick(storyOf(chore));
  return todays
    ? addTick(chore, { ...todays, day, at: endOfDay(day).getTime() }, now)
    : tick(chore, deviceId, now, endOfDay(day));
}

/** The last few days on which the chore was done, the latest first. */
export function daysDone(chore: Chore): Day[] {
  const days = storyOf(chore).ticks.flatMap((each) => (each.isUndone ? [] : localDayOf(each)));
  return [...new Set(days)].sort().reverse();
}
