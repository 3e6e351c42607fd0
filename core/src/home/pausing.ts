import { type Day, laterDay } from '../calendar/days';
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

/** The day on which a chore comes due. This is where a pause enters the rules: it rewrites no chore. */
export const dueOn = (home: Home, chore: Chore): Day => laterDay(chore.dueDate, pauseEnd(home, chore.roomId));

/** How a chore stands in its home. One that a pause holds back is upcoming. */
export function stateIn(home: Home, chore: Chore, today: Day): ChoreState {
  const state = choreState(chore, today);
  return state === 'due' && dueOn(home, chore) > today ? 'upcoming' : state;
}
