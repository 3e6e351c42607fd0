import { type Day, dayNumber, dayOf, shiftDay } from '../calendar/days';
import { nextDueDate, rhythmOf } from '../calendar/rhythm';
import { type Change, changeOf, withChange } from '../merge/changes';
import type { Tick } from '../merge/dates';
import { type Facts, factsOf } from '../merge/facts';
import { type Author, rewrite, stampAfter } from '../merge/revise';
import { KEPT, type TickValue } from '../records/facts';
import type { Chore } from '../records/records';
import { asOf, datesOn, dayOfTick, strikingTick, ticksOf } from './state';
import { withStep } from './steps';

/** Adds a tick and its step, which leads `to` a date. */
export const addTick = (chore: Chore, value: TickValue, from: Day, to: Day, author: Author): Chore =>
  rewrite('chores', chore, author.now, (facts) => {
    const { steps } = withStep(facts, { kind: chore.recurrence, from, to }, author);
    const stamp = steps[0]?.stamp ?? facts.stamp;
    const isAtStamp = value[2] === stamp;
    const short = value.slice(0, isAtStamp ? (value[1] ? 2 : 1) : 3) as TickValue;
    return { steps, ticks: withChange(facts.ticks, KEPT.ticks, changeOf(stamp, author.by, short)) };
  });

/** What the chore's home adds to a tick. */
export interface TickTerms {
  /** The date that it answers, if a pause has made that later than the chore's own. */
  due?: Day;
  /** The person whom it counts for. */
  doneBy?: string;
}

/** `at` is when it was done, if that was not now. */
export function tick(chore: Chore, author: Author, terms: TickTerms = {}, at = author.now): Chore {
  const [day, { due = asOf(chore, dayOf(author.now)).dueDate }] = [dayOf(at), terms];
  return addTick(
    chore,
    [dayNumber(day), terms.doneBy ?? null, at.getTime()],
    due,
    nextDueDate(rhythmOf(chore), due, day),
    author,
  );
}

/** Takes back every tick that strikes the row, this device's others of that day, and any of that day that would then. */
export const untick = (chore: Chore, author: Author): Chore => untickOn(undefined, chore, author);

function untickOn(onlyOn: Day | undefined, chore: Chore, author: Author): Chore {
  const facts = factsOf('chores', chore);
  const { strikes, ticks } = datesOn(facts, dayOf(author.now));
  const day = strikes[0] && dayOfTick(strikes[0].tick);
  if (!day || day !== (onlyOn ?? day)) return chore;
  const own = ticks.filter((each) => each.by === author.by && dayOfTick(each) === day);
  const ids = [...strikes.map((end) => end.tick), ...own].map(({ id }) => id);
  const undoing = <Value>(list: Change<Value>[]) =>
    list.map((change) => (ids.includes(change.id) ? { ...change, isUndone: true } : change));
  const next = rewrite('chores', chore, author.now, () => ({
    ticks: undoing(facts.ticks),
    steps: undoing(facts.steps),
  }));
  return untickOn(day, next, author);
}

/** A tick that was moved to yesterday has no time of its own, and carries this one. */
const endOfDay = (day: Day): Date => new Date(`${day}T23:59:59.999`);

const QUARTER_HOUR_MS = 900_000;

/** Whether a tick has a time to show here: not if it was moved to yesterday, or falls on another day in this zone. */
export const hasTime = (made: Tick): boolean =>
  (made.at + 1) % QUARTER_HOUR_MS !== 0 && dayOf(new Date(made.at)) === dayOfTick(made);

/** The ticks, with a correction to the one that has this id. */
const withCorrection = (facts: Facts<Chore>, id: string, value: TickValue, { by, now }: Author) =>
  facts.ticks.map((change) => {
    if (change.id !== id) return change;
    const { corrections = [] } = change;
    const stamp = stampAfter(facts, now, corrections[0]?.stamp, change.stamp);
    return { ...change, corrections: withChange(corrections, KEPT.corrections, changeOf(stamp, by, value)) };
  });

/** Moves today's tick to yesterday, or ticks a chore that has none as of yesterday. */
export function doneYesterday(chore: Chore, author: Author, terms?: TickTerms): Chore {
  const today = dayOf(author.now);
  const day = shiftDay(today, -1);
  const [strike] = datesOn(factsOf('chores', chore), today).strikes;
  if (!strike || dayOfTick(strike.tick) !== today) return tick(chore, author, terms, endOfDay(day));
  const {
    step,
    from,
    tick: { id },
  } = strike;
  // It knows only what the tick knew, so that what others did apart from the tick still counts.
  const knew = [step.id, ...(step.knew ?? [])];
  const to = nextDueDate(rhythmOf(chore), from, day);
  return rewrite('chores', chore, author.now, (facts) => ({
    ...withStep(facts, { kind: chore.recurrence, from, to, tick: id, knew }, author),
    ticks: withCorrection(facts, id, [dayNumber(day), null, endOfDay(day).getTime()], author),
  }));
}

/** The ticks that Not done would take back, the newest first. */
export function ticksTakenBack(chore: Chore, author: Author): Tick[] {
  const left = ticksOf(untick(chore, author)).map(({ id }) => id);
  return ticksOf(chore).filter(({ id }) => !left.includes(id));
}

/** Counts the tick that strikes the row for another person. */
export function creditTo(personId: string, chore: Chore, author: Author): Chore {
  const made = strikingTick(chore, dayOf(author.now));
  if (!made || made.doneBy === personId) return chore;
  return rewrite('chores', chore, author.now, (facts) => ({
    ticks: withCorrection(facts, made.id, [null, personId], author),
  }));
}
