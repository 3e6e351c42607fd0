import { type Day, dayOf, laterDay } from '../calendar/days';
import type { Home } from '../home/home';
import { pauseEnd } from '../home/pausing';
import { findRoom } from '../home/views';
import { type Author, revise } from '../merge/revise';
import { isPossibleDate } from '../records/fields';
import type { Outcome } from './outcome';

function withPauseEnd(home: Home, roomId: string | undefined, pausedUntil: Day, author: Author): Outcome {
  if (roomId === undefined)
    return { changes: { household: revise('household', home.household.record, { pausedUntil }, author) } };
  const room = findRoom(home, roomId);
  return room
    ? { changes: { rooms: [revise('rooms', room, { pausedUntil }, author)] } }
    : { problems: { form: { kind: 'roomGone' } } };
}

/** A room, or without one the whole home. */
export function pause(home: Home, roomId: string | undefined, until: Day, author: Author): Outcome {
  if (!isPossibleDate(until)) return { problems: { until: { kind: 'impossibleDate' } } };
  if (until <= dayOf(author.now)) return { problems: { until: { kind: 'notAhead' } } };
  const hasNoEffect = roomId !== undefined && laterDay(until, pauseEnd(home, roomId)) === pauseEnd(home);
  return hasNoEffect
    ? { problems: { until: { kind: 'homeIsPaused' } } }
    : withPauseEnd(home, roomId, until, author);
}

/** Whether a room is paused for longer than the whole home, so that resuming it would change anything. */
export const canResume = (home: Home, roomId: string, today: Day): boolean =>
  pauseEnd(home, roomId) > laterDay(today, pauseEnd(home));

/** The pause ends today, so that what came due meanwhile is not late. */
export const resume = (home: Home, roomId: string | undefined, author: Author): Outcome =>
  withPauseEnd(home, roomId, dayOf(author.now), author);
