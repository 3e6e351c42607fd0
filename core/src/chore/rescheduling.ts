import { type Day, dayOf, laterDay } from '../calendar/days';
import { anchoredAt, nextDueDate, type Rhythm, seriesOf } from '../calendar/rhythm';
import { hasSetDays, type NthWeekday, setDayFrom } from '../calendar/setDays';
import { factsOf } from '../merge/facts';
import { type Author, revise } from '../merge/revise';
import { isSameData } from '../records/canonical';
import type { Chore } from '../records/records';
import { dayOfTick, strikingTick } from './state';
import { addStep, moveTo, noteNewRhythm } from './steps';

/** What the editor asks for. Set days count only under their own unit. */
export interface Schedule extends Pick<Rhythm, 'recurrence' | 'interval'> {
  weekdays?: number[] | null;
  nthWeekday?: NthWeekday | null;
}

/** The rhythm of a series that starts on `start`. */
export function rhythmFrom({ recurrence, interval, weekdays, nthWeekday }: Schedule, start: Day): Rhythm {
  if (recurrence === 'weekly' && weekdays)
    return { recurrence, interval, weekdays: [...weekdays].sort(), seriesStart: start };
  if (recurrence === 'monthly' && nthWeekday) return { recurrence, interval, nthWeekday, seriesStart: start };
  return anchoredAt({ recurrence, interval }, start);
}

/** The first day from `day` on that such a series could start. */
export const firstTurn = (wanted: Schedule, day: Day): Day =>
  setDayFrom({ ...rhythmFrom(wanted, day), seriesStart: undefined }, day);

const setDaysOf = ({ weekdays, nthWeekday }: Rhythm) => ({ weekdays, nthWeekday });

/** Stamps only what differs, so that a change made apart to another part of the rhythm stands. */
export function withRhythm(chore: Chore, rhythm: Rhythm, author: Author): Chore {
  const { values } = factsOf('chores', chore);
  const fields = Object.entries({ ...rhythm, ...setDaysOf(rhythm) }).filter(
    ([field, value]) => !isSameData(value, values[field as keyof Rhythm]),
  );
  return revise('chores', chore, Object.fromEntries(fields), author);
}

/** A date that the user gave wins. It moves one turn of a series of set days, and on one of them starts it again. */
export function chooseDate(chore: Chore, wanted: Schedule, day: Day, author: Author): Chore {
  const [old, fresh] = [seriesOf(chore), rhythmFrom(wanted, day)];
  const isSameUnit = old.recurrence === wanted.recurrence;
  if (day === chore.dueDate) {
    const rhythm =
      isSameUnit && isSameData(setDaysOf(old), setDaysOf(fresh))
        ? { ...old, interval: wanted.interval }
        : fresh;
    return isSameData(rhythm, old) ? chore : noteNewRhythm(withRhythm(chore, rhythm, author), author);
  }
  const movesOneTurn = isSameUnit && hasSetDays(old) && firstTurn(wanted, day) !== day;
  const next = withRhythm(chore, movesOneTurn ? { ...fresh, seriesStart: old.seriesStart } : fresh, author);
  // The day of the month is stamped even if it is the same, so that it goes with the date against Spread out.
  const { monthDay } = fresh;
  return moveTo(
    revise('chores', next, monthDay === chore.anchorDay ? { monthDay } : {}, author),
    'chosen',
    day,
    author,
  );
}

interface Plan {
  rhythm: Rhythm;
  date: Day;
}

/** For a done chore: the day of its tick, and the date that the tick answered. */
type Answer = { day: Day; due: Day } | undefined;

/** A new interval works a done chore's tick out again, and a new unit counts from its day. */
function withPeriod(chore: Chore, { recurrence, interval }: Schedule, answer: Answer): Plan {
  const old = seriesOf(chore);
  if (recurrence === old.recurrence && interval === old.interval) return { rhythm: old, date: chore.dueDate };
  const kept = recurrence === old.recurrence && { ...old, seriesStart: undefined };
  const rhythm = anchoredAt({ ...kept, recurrence, interval }, answer?.due ?? chore.dueDate);
  return { rhythm, date: answer ? nextDueDate(rhythm, answer.due, answer.day) : chore.dueDate };
}

/** New set days move the date to one of them, though not into the past. After a tick it is the first that follows. */
function withSetDays(plan: Plan, wanted: Schedule, shown: Day, answer: Answer, today: Day): Plan {
  const fresh = rhythmFrom(wanted, shown);
  if (isSameData(setDaysOf(fresh), setDaysOf(plan.rhythm))) return plan;
  if (!hasSetDays(fresh)) return { ...plan, rhythm: rhythmFrom(wanted, plan.date) };
  if (answer && fresh.weekdays) {
    const rhythm = { ...fresh, seriesStart: plan.rhythm.seriesStart ?? shown };
    return { rhythm, date: laterDay(nextDueDate(rhythm, answer.due, answer.day), setDayFrom(rhythm, today)) };
  }
  const date = firstTurn(wanted, shown) === shown ? shown : firstTurn(wanted, laterDay(shown, today));
  return { rhythm: rhythmFrom(wanted, date), date };
}

/** A new rhythm, with the date that follows from it. `shown` is the chore's date as a pause has it. */
export function reschedule(chore: Chore, wanted: Schedule, author: Author, shown = chore.dueDate): Chore {
  const [today, { recurrence, dueDate, prevDueDate }] = [dayOf(author.now), chore];
  const isNewUnit = wanted.recurrence !== recurrence;
  const endsStrike = prevDueDate !== null && isNewUnit && [wanted.recurrence, recurrence].includes('once');
  const struck = endsStrike ? undefined : strikingTick(chore, today);
  const answer = struck && {
    day: dayOfTick(struck),
    due: isNewUnit ? dayOfTick(struck) : (prevDueDate ?? dueDate),
  };
  const period = withPeriod(chore, wanted, answer);
  const { rhythm, date } = withSetDays(
    period,
    wanted,
    period.date === dueDate ? shown : period.date,
    answer,
    today,
  );
  if (isSameData(rhythm, seriesOf(chore))) return chore;

  const next = noteNewRhythm(withRhythm(chore, rhythm, author), author);
  if (answer && (isNewUnit || date !== dueDate))
    return addStep(next, { kind: wanted.recurrence, from: answer.due, to: date, tick: struck.id }, author);
  return endsStrike || date !== dueDate ? moveTo(next, 'putOff', date, author) : next;
}
