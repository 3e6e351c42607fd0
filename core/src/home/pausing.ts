import { type Day, dayOf, laterDay } from '../calendar/days';
import { type ChoreState, choreState } from '../chore/ticking';
import type { Outcome } from '../edits/outcome';
import { revise } from '../merge/revise';
import { isPossibleDate } from '../records/fields';
import type { Chore, Household, Room } from '../records/records';
import type { Home } from './home';

/** The day on which a room's pause, or the whole home's, ends or ended. Empty if there has been none. */
const pauseEnd = (home: Home, roomId?: string): Day =>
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

function withPauseEnd(home: Home, roomId: string | undefined, day: Day, now: Date): Outcome {
  const pausing = <T extends Room | Household>(record: T) =>
    revise(record, { pausedUntil: day } as Partial<T>, now);
  if (roomId === undefined) return { changes: { household: pausing(home.household.record) } };
  const room = home.rooms.get(roomId)?.record;
  return room && !room.deleted
    ? { changes: { rooms: [pausing(room)] } }
    : { problems: { form: { kind: 'roomGone' } } };
}

/** A room, or without one the whole home. */
export function pause(home: Home, roomId: string | undefined, until: Day, now: Date): Outcome {
  if (!isPossibleDate(until)) return { problems: { until: { kind: 'impossibleDate' } } };
  if (until <= dayOf(now)) return { problems: { until: { kind: 'notAhead' } } };
  return withPauseEnd(home, roomId, until, now);
}

/** The pause ends today, so that what came due meanwhile is not late. */
export const resume = (home: Home, roomId: string | undefined, now: Date): Outcome =>
  withPauseEnd(home, roomId, dayOf(now), now);
