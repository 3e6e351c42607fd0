import { type Day, dayNumber, dayNumbered, earlierDay, LAST_DAY, laterDay } from '../calendar/days';
import { anchorDayOf, nextDueDate, rhythmOf } from '../calendar/rhythm';
import { type Recurrence, RECURRENCES, type StepValue, type TickValue } from '../records/facts';
import type { Chore } from '../records/records';
import { type Change, standing } from './changes';
import type { Facts } from './facts';

/** A tick that stands, with its corrections. */
export interface Tick {
  id: string;
  stamp: number;
  by: string | null;
  /** Its day where it was made. Null if it came in a record with only the spec's fields. */
  day: Day | null;
  at: number;
  doneBy: string | null;
}

export function standingTicks(ticks: Change<TickValue>[]): Tick[] {
  return standing(ticks).map((tick) => {
    const versions = [...standing(tick.corrections), tick].map(({ value }) => value);
    const [day = null, , at = tick.stamp] = versions.find(([corrected]) => corrected !== null) ?? tick.value;
    const doneBy = versions.find((version) => version[1])?.[1] ?? null;
    return {
      id: tick.id,
      stamp: tick.stamp,
      by: tick.by,
      day: day === null ? null : dayNumbered(day),
      at,
      doneBy,
    };
  });
}

/** No time zone may enter a merge, so a tick with no day of its own counts on Greenwich's. */
const dayCounted = ({ day, at }: Tick): Day => day ?? new Date(at).toISOString().slice(0, 10);

type Step = Change<StepValue>;

const tickIdOf = (step: Step) =>
  RECURRENCES.includes(step.value[0] as Recurrence) ? (step.value[3] ?? step.id) : null;

/** A step that no other has followed: the date that it found, and the one that it leads to. */
export interface End {
  step: Step;
  from: Day;
  to: Day;
  tick?: Tick;
}

export interface Dates {
  dueDate: Day;
  /** The ends that strike the row, the latest tick first. */
  strikes: Required<End>[];
  ticks: Tick[];
}

/** What a chore's steps come to. Ticks dated after `lastDay` are passed over. */
export function readDates({ values, steps, ticks: allTicks }: Facts<Chore>, lastDay = LAST_DAY): Dates {
  const rhythm = rhythmOf({ ...values, anchorDay: anchorDayOf(values) });
  const ticks = standingTicks(allTicks).filter((tick) => dayCounted(tick) <= lastDay);
  const tickOf = (step: Step) => ticks.find(({ id }) => id === tickIdOf(step));
  const live = standing(steps).filter((step) => tickIdOf(step) === null || tickOf(step));
  const dated = live.filter(({ value: [kind] }) => kind !== 'rhythm');
  const chosen = dated.find(({ value: [kind] }) => kind === 'chosen');

  // One tick can have several steps. Knowing of one is knowing of the tick.
  const follows = ({ stamp, knew = [] }: Step, step: Step) =>
    stamp > step.stamp &&
    (knew.includes(step.id) ||
      steps.some(
        (each) => knew.includes(each.id) && tickIdOf(each) !== null && tickIdOf(each) === tickIdOf(step),
      ));
  const areApart = (a: Step, b: Step) => a !== b && !follows(a, b) && !follows(b, a);

  function endOf(step: Step): End | [] {
    const [kind, from, to] = [step.value[0], dayNumbered(step.value[1]), dayNumbered(step.value[2])];
    const [tick, overruling] = [tickOf(step), chosen && areApart(step, chosen) && chosen];
    if (!tick) return overruling ? [] : { step, from, to };
    const missedRhythm = live.some((other) => other.value[0] === 'rhythm' && areApart(step, other));
    if (!overruling && !missedRhythm) return { step, from, to, tick };
    const due = overruling ? earlierDay(from, dayNumbered(overruling.value[2])) : from;
    const answered = kind === rhythm.recurrence ? due : earlierDay(due, dayCounted(tick));
    return { step, from: answered, to: nextDueDate(rhythm, answered, dayCounted(tick)), tick };
  }

  const ends = dated.filter((step) => !dated.some((later) => follows(later, step))).flatMap(endOf);
  // Only a tick made on a one-off finishes it. Any other strikes until someone has moved on from its next turn.
  const strikes = (end: End): end is Required<End> =>
    end.tick !== undefined &&
    (rhythm.recurrence === 'once'
      ? end.step.value[0] === 'once'
      : !ends.some(({ from, to }) => from >= end.to && to > end.to));
  // With no end left, the date is the one that was chosen, or else the one that the oldest step found.
  const fallback = dayNumbered(chosen?.value[2] ?? steps.at(-1)?.value[1] ?? dayNumber(values.dueDate));
  return {
    dueDate: ends.length > 0 ? ends.map(({ to }) => to).reduce(laterDay) : fallback,
    strikes: ends.filter(strikes).sort((a, b) => b.tick.at - a.tick.at),
    ticks,
  };
}

/** The spec's fields for these dates. */
export function dateFields({ dueDate, strikes: [strike], ticks }: Dates) {
  const last = strike?.tick ?? ticks[0];
  return {
    dueDate,
    lastDoneAt: last ? new Date(last.at).toISOString() : null,
    lastDoneBy: last?.by ?? null,
    prevDueDate: strike?.from ?? null,
  };
}
