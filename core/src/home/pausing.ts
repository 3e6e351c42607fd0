import { type Day, daysBetween, laterDay } from '../calendar/days';
import { periodOf, seriesOf } from '../calendar/rhythm';
import { hasSetDays, setDayFrom } from '../calendar/setDays';
import { type ChoreState, choreState } from '../chore/state';
import type { Chore } from '../records/records';
import type { Home } from './home';

/** The day on which a room's pause, or the whole home's, ends or ended. Empty if there has been none. */
export const pauseEnd = (home: Home, roomId?: string): Day =>
  laterDay(home.household.record.pausedUntil ?? '', home.rooms.get(roomId ?? '')?.record.pausedUntil ?? '');

/** The day that a room is paused until, or without one the home. Null if it isn't paused. */
export function pausedUntil(home: Home, today: Day, roomId?: string): Day | null {
  const end = pauseEnd(home, roomId);
  return end > today ? end : null;
}

/** The chore's date if a pause holds it back until `end`: that day, or the first of its set days from then. */
export const heldUntil = (chore: Chore, end: Day): Day =>
  chore.dueDate >= end ? chore.dueDate : setDayFrom(seriesOf(chore), end);

/** The day on which a chore comes due. This is where a pause enters the rules: it rewrites no chore. */
export const dueOn = (home: Home, chore: Chore): Day => heldUntil(chore, pauseEnd(home, chore.roomId));

/** A new turn replaces a missed one, so lateness counts from the latest set day, and an every-day chore has none. */
export function daysLate(home: Home, chore: Chore, today: Day): number {
  const due = dueOn(home, chore);
  if (due >= today || periodOf(chore) === 1) return 0;
  const series = seriesOf(chore);
  return daysBetween(hasSetDays(series) ? laterDay(due, setDayFrom(series, today, -1)) : due, today);
}

/** The day on which the latest pause that is over ended. Empty if there has been none. */
export const lastPauseEnd = (home: Home, today: Day): Day =>
  [home.household, ...home.rooms.values()]
    .map(({ record }) => record.pausedUntil ?? '')
    .filter((end) => end <= today)
    .reduce(laterDay, '');

/** How a chore stands in its home. One that a pause holds back is upcoming. */
export function stateIn(home: Home, chore: Chore, today: Day): ChoreState {
  const state = choreState(chore, today);
  return state === 'due' && dueOn(home, chore) > today ? 'upcoming' : state;
}
