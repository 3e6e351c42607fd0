import { type Day, dayOf, daysBetween, instantOn, lastInstantOn, laterDay, shiftDay } from '../calendar/days';
import { periodOf } from '../calendar/rhythm';
import { type Home, isShared } from '../home/home';
import { takersOf } from '../home/people';
import { liveRooms } from '../home/views';
import type { Chore } from '../records/records';
import { myTurns } from './myTurns';
import { lastOccurrences, type LoggedEntry, type ReminderLog, type Repeat, spentWith } from './reminderLog';

/** How long the system may take to deliver a reminder before it is given up. */
export const DELIVERY_GRACE_MS = 2 * 60 * 60 * 1000;

/** The most days that a flight can set the calendar back. */
const DAYS_ACROSS_ZONES = 2;

/** When an entry first comes, and how it goes on. Without `repeat` it comes once. */
export interface ReminderTiming {
  at: Date;
  repeat?: Repeat;
}

export interface PlannedReminder extends ReminderTiming {
  dueCount: number;
  roomNames: string[];
}

export interface ReminderPlan {
  /** The one entry to hold; `'keep'` leaves in place one that the system may be about to deliver. */
  entry: PlannedReminder | 'keep' | null;
  log: ReminderLog;
}

interface PlanInput {
  home: Home | null;
  /** This device's person. */
  personId?: string;
  /** `HH:mm`, or null when the reminder is off or not permitted. */
  time: string | null;
  log: ReminderLog;
  /** The entry that the system holds. */
  pending?: ReminderTiming;
  /** True with nobody looking. Someone who has the app open needs no late reminder, but a true one next. */
  isUnattended?: boolean;
  now: Date;
}

const logged = ({ at, repeat }: ReminderTiming): LoggedEntry => ({
  at: at.toISOString(),
  day: dayOf(at),
  repeat,
});

const isAwaitingDelivery = (entry: LoggedEntry, now: Date) =>
  lastOccurrences(entry, now).some(({ at }) => now.getTime() - at.getTime() < DELIVERY_GRACE_MS);

/**
 * What is due stays due until the app runs, unless others can tick it. Then only an every-day chore that is
 * due by the first reminder, and isn't taken in turns, is sure to be back.
 */
const staysDue = (home: Home, due: Chore[]) =>
  !isShared(home) || due.some((chore) => periodOf(chore) === 1 && takersOf(home, chore).length < 2);

/** The system's repeats have no start date, so one fits only if its next occurrence is on `day`. */
function fittingRepeat(day: Day, time: string, spentDays: Day[], now: Date): Repeat | undefined {
  const today = dayOf(now);
  const daysPassedOver = daysBetween(today, day) - Number(lastInstantOn(today, time) <= now);
  const isSpentAhead = spentDays.some((spent) => spent > day && daysBetween(day, spent) <= DAYS_ACROSS_ZONES);
  if (daysPassedOver === 0 && !isSpentAhead) return { everyDays: 1, time };
  return daysPassedOver < 7 ? { everyDays: 7, time } : undefined;
}

export function planReminder({
  home,
  personId,
  time,
  log,
  pending,
  isUnattended,
  now,
}: PlanInput): ReminderPlan {
  const today = dayOf(now);
  // The two differ if the app was stopped between logging an entry and handing it over.
  const held = pending && (pending.at.toISOString() === log.planned?.at ? log.planned : logged(pending));
  const spent = spentWith(
    log,
    [log.planned, held].flatMap((entry) => entry ?? []),
    now,
  );
  const { spentDays } = spent;
  const turns = home && time ? myTurns(home, personId, today) : undefined;
  const firstDue = turns?.firstDay();

  if (!home || !time || !turns || !firstDue) {
    const stillAhead = spentDays.filter((day) => daysBetween(day, today) <= DAYS_ACROSS_ZONES);
    return { entry: null, log: { planned: null, ...spent, spentDays: stillAhead } };
  }
  if (isUnattended && held && firstDue <= today && isAwaitingDelivery(held, now))
    return { entry: 'keep', log: { planned: held, ...spent } };

  let day = laterDay(today, firstDue);
  while (spentDays.includes(day) || instantOn(day, time) <= now) day = shiftDay(day, 1);

  const due = turns.dueBy(day);
  const timing = {
    at: instantOn(day, time),
    repeat: staysDue(home, due) ? fittingRepeat(day, time, spentDays, now) : undefined,
  };
  const roomIds = new Set(due.map(({ roomId }) => roomId));
  const roomNames = liveRooms(home).flatMap(({ id, name }) => (roomIds.has(id) ? name : []));
  return {
    entry: { ...timing, dueCount: due.length, roomNames },
    log: { planned: logged(timing), ...spent },
  };
}
