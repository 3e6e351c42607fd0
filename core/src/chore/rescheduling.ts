import { type Day, dayOf, weekdayOf } from '../calendar/days';
import { anchoredAt, nextDueDate, type Rhythm, rhythmOf } from '../calendar/rhythm';
import { factsOf } from '../merge/facts';
import { type Author, revise } from '../merge/revise';
import { isSameData } from '../records/canonical';
import type { Chore } from '../records/records';
import { dayOfTick, strikingTick } from './state';
import { addStep, moveTo, noteNewRhythm } from './steps';

/** What the editor asks for. With no `dueDate`, the date follows the rhythm. */
export interface Schedule extends Pick<Rhythm, 'recurrence' | 'interval'> {
  keepsWeekday?: boolean;
  dueDate?: Day;
}

/** The rhythm of a chore that is next due on `due`. */
export const rhythmFrom = ({ recurrence, interval, keepsWeekday }: Schedule, due: Day): Rhythm =>
  anchoredAt(
    {
      recurrence,
      interval,
      weekdays: recurrence === 'weekly' && keepsWeekday ? [weekdayOf(due)] : undefined,
    },
    due,
  );

/** Stamps only what differs, so that a change made apart to another part of the rhythm stands. */
export function withRhythm(chore: Chore, rhythm: Rhythm, author: Author): Chore {
  const { values } = factsOf('chores', chore);
  const wanted: Rhythm = { weekdays: undefined, ...rhythm };
  const fields = Object.entries(wanted).filter(
    ([field, value]) => !isSameData(value, values[field as keyof Rhythm]),
  );
  return revise('chores', chore, Object.fromEntries(fields), author);
}

/**
 * A date that the user gave wins. Without one, a new interval works a done chore's tick out again, and a new unit
 * counts from its day. Changing to or from Once ends the strike.
 */
export function reschedule(chore: Chore, wanted: Schedule, author: Author): Chore {
  const { recurrence, interval, keepsWeekday = false, dueDate = chore.dueDate } = wanted;
  if (dueDate !== chore.dueDate) {
    const rhythm = rhythmFrom(wanted, dueDate);
    // The day of the month is stamped even if it is the same, so that it goes with the date against Spread out.
    const { monthDay } = rhythm;
    const next = revise(
      'chores',
      withRhythm(chore, rhythm, author),
      monthDay === chore.anchorDay ? { monthDay } : {},
      author,
    );
    return moveTo(next, 'chosen', dueDate, author);
  }

  const old = rhythmOf(chore);
  const isNewUnit = recurrence !== old.recurrence;
  const isNewPeriod = isNewUnit || interval !== old.interval;
  const isNewSeries = isNewUnit || keepsWeekday !== (old.weekdays !== undefined);
  if (!isNewPeriod && !isNewSeries) return chore;

  const endsStrike = chore.prevDueDate !== null && isNewUnit && [recurrence, old.recurrence].includes('once');
  const struck = isNewPeriod && !endsStrike && !wanted.dueDate && strikingTick(chore, dayOf(author.now));
  const from = struck ? (isNewUnit ? dayOfTick(struck) : (chore.prevDueDate ?? dueDate)) : dueDate;
  const counting = anchoredAt(
    isNewUnit ? { recurrence, interval } : { ...old, interval, seriesStart: undefined },
    from,
  );
  const to = struck ? nextDueDate(counting, from, dayOfTick(struck)) : dueDate;
  const rhythm = recurrence === 'weekly' && isNewSeries ? rhythmFrom(wanted, to) : counting;

  const next = noteNewRhythm(withRhythm(chore, rhythm, author), author);
  if (struck) return addStep(next, { kind: recurrence, from, to, tick: struck.id }, author);
  return endsStrike ? moveTo(next, 'putOff', dueDate, author) : next;
}
