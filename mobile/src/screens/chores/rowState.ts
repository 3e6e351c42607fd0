import {
  type Chore,
  type ChoreState,
  type Day,
  type Home,
  isDoneToday,
  isFinished,
  stateIn,
} from '@room-based-chore/core';

/** Listed under the day on which it comes back, a chore that was done earlier is one that is coming. */
export function rowState(home: Home, chore: Chore, today: Day, isByDay = false): ChoreState {
  const state = stateIn(home, chore, today);
  return isByDay && state === 'done' && !isFinished(chore) && !isDoneToday(chore, today) ? 'upcoming' : state;
}
