import { type Day, dayOf, dayOfMonth, daysBetween, shiftDay } from '../calendar/days';
import { anchoredAt, countsInMonths, periodOf, rhythmOf } from '../calendar/rhythm';
import { isFinished } from '../chore/state';
import { moveTo } from '../chore/steps';
import type { Home } from '../home/home';
import { dueOn } from '../home/pausing';
import { liveChores } from '../home/views';
import { type Author, LONG_AGO, revise } from '../merge/revise';
import type { Chore } from '../records/records';
import { compareCodeUnits } from '../records/text';
import { createLoad } from './comingLoad';
import type { Outcome } from './outcome';

/** Rooms offers spreading when it would take this many chores off today, or this many that were never ticked. */
const WORTH_SPREADING = { any: 15, neverTicked: 5 };

const LONGEST_DELAY = 90;
const SHORTEST_MONTH = 28;

const choicesFor = (chore: Chore) =>
  Math.min(
    LONGEST_DELAY,
    Math.floor(chore.recurrence === 'monthly' ? SHORTEST_MONTH * chore.interval : periodOf(chore)),
  );

/** A monthly or yearly idea has a day only by chance. One that the user wrote or gave a date has it for a reason. */
const hasFreeDay = (chore: Chore) =>
  countsInMonths(chore.recurrence)
    ? chore.suggestionId !== null
    : chore.recurrence !== 'once' && periodOf(chore) > 1 && !rhythmOf(chore).weekdays;

export interface SpreadPlan {
  /** Each due chore that may move, and in how many days it is to come. */
  delays: Map<Chore, number>;
  leaving: Chore[];
  staying: number;
}

interface Movable {
  chore: Chore;
  daysLate: number;
}

/** By rhythm, the most frequent first, and within it the latest first. */
function groupsOf(movable: Movable[]): Movable[][] {
  const groups = new Map<number, Movable[]>();
  for (const each of movable.sort(
    (a, b) => b.daysLate - a.daysLate || compareCodeUnits(a.chore.id, b.chore.id),
  ))
    if (!groups.get(periodOf(each.chore))?.push(each)) groups.set(periodOf(each.chore), [each]);
  return [...groups].sort(([a], [b]) => a - b).map(([, group]) => group);
}

/**
 * How many days a chore may choose from. One that is a whole period late has only the first eighth of it,
 * unless the later ones of its rhythm, of which `ahead` is the share, have filled those.
 */
const reachOf = ({ chore, daysLate }: Movable, ahead: number) =>
  Math.ceil(choicesFor(chore) * Math.min(1, Math.max((1 + daysLate / periodOf(chore)) ** -3, 1.5 * ahead)));

/** Gives each chore the start from which its days are emptiest, and of those of one rhythm the latest the soonest. */
export function planSpread(home: Home, today: Day): SpreadPlan {
  const load = createLoad(today);
  const movable: Movable[] = [];
  let dueCount = 0;
  for (const chore of liveChores(home, today).filter((each) => !isFinished(each))) {
    const daysLate = daysBetween(dueOn(home, chore), today);
    if (daysLate >= 0) dueCount++;
    if (daysLate >= 0 && hasFreeDay(chore)) movable.push({ chore, daysLate });
    else
      load.add(
        load.daysOf(chore, Math.max(0, -daysLate), anchoredAt(rhythmOf(chore), chore.dueDate).monthDay),
      );
  }

  const delays = new Map<Chore, number>();
  for (const group of groupsOf(movable)) {
    const choices: number[][] = [];
    const starts = group.map((each, index) => {
      const reach = reachOf(each, index / group.length);
      while (choices.length < reach) choices.push(load.daysOf(each.chore, choices.length));
      const start = load.emptiest(choices, reach);
      load.add(choices[start] ?? []);
      return start;
    });
    starts.sort((a, b) => a - b);
    group.forEach(({ chore }, index) => delays.set(chore, starts[index] ?? 0));
  }

  const leaving = [...delays].flatMap(([chore, delay]) => (delay > 0 ? chore : []));
  return { delays, leaving, staying: dueCount - leaving.length };
}

/** Whether spreading would make enough of a difference to be offered. */
export function isWorthSpreading(home: Home, today: Day): boolean {
  const isEnough = (chores: readonly Chore[]) =>
    chores.length >= WORTH_SPREADING.any ||
    chores.filter(({ lastDoneAt }) => lastDoneAt === null).length >= WORTH_SPREADING.neverTicked;
  const movable = liveChores(home, today).filter((chore) => dueOn(home, chore) <= today && hasFreeDay(chore));
  // About half of them leave at the very least, so a large backlog needs no plan to tell.
  return (
    movable.length >= 10 * WORTH_SPREADING.any ||
    (isEnough(movable) && isEnough(planSpread(home, today).leaving))
  );
}

export function spreadOut(home: Home, author: Author): Outcome {
  const today = dayOf(author.now);
  const chores = [...planSpread(home, today).delays].flatMap(([chore, delay]) => {
    const day = shiftDay(today, delay);
    if (day === dueOn(home, chore)) return [];
    // Its day of the month is stamped as early as can be, so that one chosen apart from it wins, as the date does.
    const fields = countsInMonths(chore.recurrence) ? { monthDay: dayOfMonth(day) } : {};
    return moveTo(revise('chores', chore, fields, { ...author, now: LONG_AGO }), 'putOff', day, author);
  });
  return { changes: { chores } };
}
