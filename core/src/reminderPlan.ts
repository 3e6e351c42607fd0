import * as z from 'zod/mini';
import { type Day, dayOf, instantOn, laterDay, shiftDay } from './days';
import type { Home } from './home';
import { daySchema, instantSchema } from './records';
import { firstDueDate, liveChores, summariseRooms, totalDue } from './views';

/** How long the system may take to deliver a reminder before it is given up. */
export const DELIVERY_GRACE_MS = 2 * 60 * 60 * 1000;

const SPENT_DAYS_KEPT = 8;

/** What the device remembers so that no day gets a second reminder. */
export const reminderLogSchema = z.object({
  planned: z.nullable(z.object({ at: instantSchema, day: daySchema })),
  spentDays: z.array(daySchema),
});

export type ReminderLog = z.infer<typeof reminderLogSchema>;

export const EMPTY_REMINDER_LOG: ReminderLog = { planned: null, spentDays: [] };

export interface PlannedReminder {
  at: Date;
  dueCount: number;
  roomNames: string[];
}

export interface ReminderPlan {
  /** The one entry to hold; `'keep'` leaves in place one that the system is about to deliver. */
  entry: PlannedReminder | 'keep' | null;
  log: ReminderLog;
}

interface PlanInput {
  home: Home | null;
  /** `HH:mm`, or null when the reminder is off or not permitted. */
  time: string | null;
  log: ReminderLog;
  /** The time of the entry that the system still holds, if it holds one. */
  pendingAt: Date | null;
  now: Date;
}

/** After a flight the planned day and the day on which it fell can differ, and either may have seen it. */
function spentDaysBy(now: Date, { planned, spentDays }: ReminderLog): Day[] {
  if (!planned || new Date(planned.at) > now) return spentDays;
  return [...new Set([...spentDays, planned.day, dayOf(new Date(planned.at))])].slice(-SPENT_DAYS_KEPT);
}

const isAwaitingDelivery = (at: Date | null, now: Date) =>
  at !== null && at <= now && now.getTime() - at.getTime() < DELIVERY_GRACE_MS;

export function planReminder({ home, time, log, pendingAt, now }: PlanInput): ReminderPlan {
  const spentDays = spentDaysBy(now, log);
  const firstDue = home && time ? firstDueDate(liveChores(home)) : null;
  const today = dayOf(now);
  const idleLog = { planned: null, spentDays };
  if (!home || !time || !firstDue) return { entry: null, log: idleLog };
  if (firstDue <= today && isAwaitingDelivery(pendingAt, now)) return { entry: 'keep', log: idleLog };

  let day = laterDay(today, firstDue);
  while (spentDays.includes(day) || instantOn(day, time) <= now) day = shiftDay(day, 1);

  const at = instantOn(day, time);
  const dueRooms = summariseRooms(home, day).filter(({ due }) => due > 0);
  return {
    entry: { at, dueCount: totalDue(dueRooms), roomNames: dueRooms.map(({ room }) => room.name) },
    log: { planned: { at: at.toISOString(), day }, spentDays },
  };
}
