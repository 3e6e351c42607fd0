import * as z from 'zod/mini';
import { type Day, DAY_MS, dayOf, daysBetween, instantOn, shiftDay } from '../calendar/days';
import { daySchema, instantSchema, timeSchema } from '../records/fields';

const SPENT_DAYS_KEPT = 8;
/** A clock that is put back by more than this was wrong about the day. */
const MOST_ADJUSTMENT_MS = DAY_MS / 4;

/** The system repeats an entry at `time` on the local clock, every day or every week. */
export const repeatSchema = z.object({ everyDays: z.literal([1, 7]), time: timeSchema });

const plannedSchema = z.object({ at: instantSchema, day: daySchema, repeat: z.optional(repeatSchema) });

/** What the device remembers so that no day gets a second reminder. */
export const reminderLogSchema = z.object({
  planned: z.nullable(plannedSchema),
  spentDays: z.array(daySchema),
  /** What the clock read when the latest of them was added. */
  spentAt: z.optional(instantSchema),
});

export type Repeat = z.infer<typeof repeatSchema>;
export type ReminderLog = z.infer<typeof reminderLogSchema>;
export type LoggedEntry = z.infer<typeof plannedSchema>;

export const EMPTY_REMINDER_LOG: ReminderLog = { planned: null, spentDays: [] };

interface Occurrence {
  at: Date;
  day: Day;
}

/** By the clock of the zone that the entry was planned in. */
function lastByOldClock({ at, day, repeat }: LoggedEntry, now: Date): Occurrence[] {
  const first = Date.parse(at);
  const daysSince = Math.floor((now.getTime() - first) / DAY_MS);
  const days = repeat ? daysSince - (daysSince % repeat.everyDays) : 0;
  return daysSince < 0 ? [] : [{ at: new Date(first + days * DAY_MS), day: shiftDay(day, days) }];
}

function lastByLocalClock(firstDay: Day, { everyDays, time }: Repeat, now: Date): Occurrence {
  const daysSince = daysBetween(firstDay, dayOf(now)) - Number(instantOn(dayOf(now), time) > now);
  const day = shiftDay(firstDay, Math.floor(daysSince / everyDays) * everyDays);
  return { at: instantOn(day, time), day };
}

/** When an entry last came. After a flight it may have come by either zone's clock, so both count. */
export function lastOccurrences(entry: LoggedEntry, now: Date): Occurrence[] {
  const { repeat } = entry;
  if (!repeat) return lastByOldClock(entry, now);
  const local = lastByLocalClock(entry.day, repeat, now);
  const hasFlown = instantOn(entry.day, repeat.time).toISOString() !== entry.at;
  if (!hasFlown) return local.day >= entry.day ? [local] : [];
  // Further west, the time can come round before the day that was planned.
  const wasArmed = local.at.getTime() > Date.parse(entry.at) - repeat.everyDays * DAY_MS;
  return [...lastByOldClock(entry, now), ...(wasArmed ? [local] : [])];
}

/** Adds the days on which `entries` came. Earlier repeats are past, and can't be planned again anyway. */
export function spentWith(log: ReminderLog, entries: LoggedEntry[], now: Date): Omit<ReminderLog, 'planned'> {
  // A flight west also turns the calendar back, but not the instant.
  const wasClockAhead = Date.parse(log.spentAt ?? '') - now.getTime() > MOST_ADJUSTMENT_MS;
  const earlier = log.spentDays.filter((day) => !wasClockAhead || day <= dayOf(now));
  const added = entries
    .flatMap((entry) => lastOccurrences(entry, now))
    .flatMap(({ at, day }) => [day, dayOf(at)])
    .filter((day) => !earlier.includes(day));
  return {
    spentDays: [...new Set([...earlier, ...added])].slice(-SPENT_DAYS_KEPT),
    spentAt: added.length > 0 || wasClockAhead ? now.toISOString() : log.spentAt,
  };
}
