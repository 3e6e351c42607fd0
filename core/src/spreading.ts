import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { type Day, dayOf, dayOfMonth, daysBetween, noonOf, shiftDay } from './days';
import { anchorOf, countsInMonths, keptWeekday } from './dueDates';
import type { Home } from './home';
import type { Outcome } from './outcome';
import type { Chore } from './records';
import { revise } from './sync/revise';
import { compareCodeUnits } from './text';
import { isFinished, setDate } from './ticking';
import { liveChores } from './views';

/** Spreading is offered when it would take this many chores off today. */
export const WORTH_SPREADING = 15;

const LONGEST_DELAY = 90;
/** How many days ahead the load is counted. */
const HORIZON = 120;
const DAYS_IN = { once: Infinity, daily: 1, weekly: 7, monthly: 30.44, yearly: 365.25 };
const SHORTEST_MONTH = 28;

const periodOf = ({ recurrence, interval }: Chore) => DAYS_IN[recurrence] * interval;

const choicesFor = (chore: Chore) =>
  Math.min(
    LONGEST_DELAY,
    Math.floor(chore.recurrence === 'monthly' ? SHORTEST_MONTH * chore.interval : periodOf(chore)),
  );

const isMovable = (chore: Chore, today: Day) =>
  chore.dueDate <= today && chore.recurrence !== 'once' && periodOf(chore) > 1 && keptWeekday(chore) === null;

/** Nobody chose its day of the month: it is only the day on which the idea was added. */
const takesNewAnchor = ({ recurrence, suggestionId, lastDoneAt }: Chore) =>
  countsInMonths(recurrence) && suggestionId !== null && lastDoneAt === null;

/** How many chores each coming day holds. Days are counted from today. */
function createLoad(today: Day) {
  const counts = new Array<number>(HORIZON).fill(0);
  const calendar = counts.map((_, offset) => shiftDay(today, offset));
  const dates = calendar.map((day) => ({ date: dayOfMonth(day), monthLength: getDaysInMonth(noonOf(day)) }));

  /** The day nearest `offset` that is the anchor of its month. */
  function nearestAnchor(offset: number, anchor: number): number {
    const { date, monthLength } = dates[offset] ?? { date: anchor, monthLength: 31 };
    const step = Math.min(anchor, monthLength) - date;
    return offset + (Math.abs(step) > monthLength / 2 ? step - Math.sign(step) * monthLength : step);
  }

  /** The days on which a chore comes, if it first comes on day `first` and is ticked each time. */
  function daysOf(chore: Chore, first: number, isMoved: boolean): number[] {
    const isAnchored = countsInMonths(chore.recurrence);
    const anchor = (isMoved && takesNewAnchor(chore) ? dates[first]?.date : anchorOf(chore)) ?? 1;
    const days: number[] = [];
    for (let day = first; day < HORIZON;) {
      days.push(day);
      day = Math.round(day + periodOf(chore));
      if (isAnchored) day = nearestAnchor(day, anchor);
    }
    return days;
  }

  return {
    daysOf,
    add: (days: number[]) => days.forEach((day) => (counts[day] = (counts[day] ?? 0) + 1)),
    /** Which of these sets of days is the emptiest on average; the first, on a tie. */
    emptiest(choices: number[][]): number {
      let [best, least] = [0, Infinity];
      choices.forEach((days, index) => {
        let sum = 0;
        for (let at = 0; at < days.length; at++) sum += counts[days[at] ?? 0] ?? 0;
        if (sum / days.length >= least) return;
        best = index;
        least = sum / days.length;
      });
      return best;
    },
  };
}

export interface SpreadPlan {
  /** Each due chore that may move, and in how many days it is to come. */
  delays: Map<Chore, number>;
  leaving: number;
  staying: number;
}

/** Takes the most frequent chores first, and gives each the start from which its days are emptiest. */
export function planSpread(home: Home, today: Day): SpreadPlan {
  const chores = liveChores(home).filter((chore) => !isFinished(chore));
  const load = createLoad(today);
  for (const chore of chores.filter((each) => !isMovable(each, today)))
    load.add(load.daysOf(chore, Math.max(0, daysBetween(today, chore.dueDate)), false));

  // Chores of one rhythm have the same choices, which are worked out once.
  const choicesByRhythm = new Map<string, number[][]>();
  function choicesOf(chore: Chore): number[][] {
    const rhythm = `${chore.recurrence} ${chore.interval} ${takesNewAnchor(chore) || anchorOf(chore)}`;
    const choices =
      choicesByRhythm.get(rhythm) ??
      Array.from({ length: choicesFor(chore) }, (_, first) => load.daysOf(chore, first, true));
    choicesByRhythm.set(rhythm, choices);
    return choices;
  }

  const delays = new Map<Chore, number>();
  const movable = chores
    .filter((chore) => isMovable(chore, today))
    .sort(
      (a, b) =>
        periodOf(a) - periodOf(b) || compareCodeUnits(a.dueDate, b.dueDate) || compareCodeUnits(a.id, b.id),
    );
  for (const chore of movable) {
    const choices = choicesOf(chore);
    const delay = load.emptiest(choices);
    load.add(choices[delay] ?? []);
    delays.set(chore, delay);
  }

  const leaving = [...delays.values()].filter((delay) => delay > 0).length;
  return { delays, leaving, staying: chores.filter(({ dueDate }) => dueDate <= today).length - leaving };
}

/** The plan, if it would make enough of a difference to be offered. */
export function spreadToOffer(home: Home, today: Day): SpreadPlan | null {
  if (liveChores(home).filter((chore) => isMovable(chore, today)).length < WORTH_SPREADING) return null;
  const plan = planSpread(home, today);
  return plan.leaving >= WORTH_SPREADING ? plan : null;
}

export function spreadOut(home: Home, now: Date): Outcome {
  const today = dayOf(now);
  const chores = [...planSpread(home, today).delays].flatMap(([chore, delay]) => {
    const day = shiftDay(today, delay);
    if (day === chore.dueDate) return [];
    return setDate(
      takesNewAnchor(chore) ? revise(chore, { monthDay: dayOfMonth(day) }, now) : chore,
      day,
      now,
    );
  });
  return { changes: { chores } };
}
