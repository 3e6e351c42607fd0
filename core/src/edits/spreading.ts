import { type Day, dayOf, dayOfMonth, daysBetween, shiftDay, weekdayOf } from '../calendar/days';
import { countsInMonths, periodOf, rhythmOf, seriesOf } from '../calendar/rhythm';
import { hasSetDays, WEEKDAYS } from '../calendar/setDays';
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

/** Rooms offers spreading when it would take this many chores off today, or this many that arrived together. */
const WORTH_SPREADING = { any: 15, together: 5 };

const LONGEST_DELAY = 90;
const SHORTEST_MONTH = 28;

/** The delays, in days, that a chore may be given. One that comes weekly or less often keeps to `weekdays`. */
function delaysFor(chore: Chore, today: Day, weekdays: readonly number[]): number[] {
  const period = chore.recurrence === 'monthly' ? SHORTEST_MONTH * chore.interval : periodOf(chore);
  const all = Array.from({ length: Math.min(LONGEST_DELAY, Math.floor(period)) }, (_, delay) => delay);
  return period < 7 ? all : all.filter((delay) => weekdays.includes(weekdayOf(shiftDay(today, delay))));
}

/** A monthly or yearly idea has a day only by chance. One that the user wrote or gave a date has it for a reason. */
const hasFreeDay = (chore: Chore) =>
  (countsInMonths(chore.recurrence)
    ? chore.suggestionId !== null && !chore.hasOwnDate
    : chore.recurrence !== 'once' && periodOf(chore) > 1) && !hasSetDays(rhythmOf(chore));

export interface SpreadPlan {
  /** Each due chore that may move, and in how many days it is to come. */
  delays: Map<Chore, number>;
  leaving: Chore[];
  staying: number;
}

interface Movable {
  chore: Chore;
  daysOverdue: number;
}

/** By rhythm, the most frequent first, and within it the latest first. */
function groupsOf(movable: Movable[]): Movable[][] {
  const groups = new Map<number, Movable[]>();
  for (const each of movable.sort(
    (a, b) => b.daysOverdue - a.daysOverdue || compareCodeUnits(a.chore.id, b.chore.id),
  ))
    if (!groups.get(periodOf(each.chore))?.push(each)) groups.set(periodOf(each.chore), [each]);
  return [...groups].sort(([a], [b]) => a - b).map(([, group]) => group);
}

/**
 * What share of its days a chore may choose from. One that is a whole period late has only the first eighth,
 * unless the later ones of its rhythm, of which `ahead` is the share, have filled those.
 */
const reachOf = ({ chore, daysOverdue }: Movable, ahead: number) =>
  Math.min(1, Math.max((1 + daysOverdue / periodOf(chore)) ** -3, 1.5 * ahead));

/** Gives each chore the start from which its days are emptiest, and of those of one rhythm the latest the soonest. */
export function planSpread(home: Home, today: Day, weekdays: readonly number[] = WEEKDAYS): SpreadPlan {
  const load = createLoad(today);
  const movable: Movable[] = [];
  let dueCount = 0;
  for (const chore of liveChores(home, today).filter((each) => !isFinished(each))) {
    const daysOverdue = daysBetween(dueOn(home, chore), today);
    if (daysOverdue >= 0) dueCount++;
    if (daysOverdue >= 0 && hasFreeDay(chore)) movable.push({ chore, daysOverdue });
    else load.add(load.daysOf(seriesOf(chore), Math.max(0, -daysOverdue)));
  }

  const delays = new Map<Chore, number>();
  for (const group of groupsOf(movable)) {
    const choices: number[][] = [];
    const allowed = group[0] ? delaysFor(group[0].chore, today, weekdays) : [];
    const starts = group.map((each, index) => {
      const { recurrence, interval } = each.chore;
      const reach = Math.ceil(allowed.length * reachOf(each, index / group.length));
      for (const delay of allowed.slice(choices.length, reach))
        choices.push(load.daysOf({ recurrence, interval }, delay));
      const choice = load.emptiest(choices, reach);
      load.add(choices[choice] ?? []);
      return allowed[choice] ?? 0;
    });
    starts.sort((a, b) => a - b);
    group.forEach(({ chore }, index) => delays.set(chore, starts[index] ?? 0));
  }

  const leaving = [...delays].flatMap(([chore, delay]) => (delay > 0 ? chore : []));
  return { delays, leaving, staying: dueCount - leaving.length };
}

/** Whether spreading would make enough of a difference to be offered. */
export function isWorthSpreading(home: Home, today: Day, weekdays?: readonly number[]): boolean {
  // They were just added, or a pause has just let them all go.
  const cameTogether = (chore: Chore) => chore.lastDoneAt === null || dueOn(home, chore) > chore.dueDate;
  const isEnough = (chores: readonly Chore[]) =>
    chores.length >= WORTH_SPREADING.any || chores.filter(cameTogether).length >= WORTH_SPREADING.together;
  const movable = liveChores(home, today).filter((chore) => dueOn(home, chore) <= today && hasFreeDay(chore));
  // About half of them leave at the very least, so a large backlog needs no plan to tell.
  return (
    movable.length >= 10 * WORTH_SPREADING.any ||
    (isEnough(movable) && isEnough(planSpread(home, today, weekdays).leaving))
  );
}

export function spreadOut(home: Home, author: Author, weekdays?: readonly number[]): Outcome {
  const today = dayOf(author.now);
  const chores = [...planSpread(home, today, weekdays).delays].flatMap(([chore, delay]) => {
    const day = shiftDay(today, delay);
    if (day === dueOn(home, chore)) return [];
    // Its day of the month is stamped as early as can be, so that one chosen apart from it wins, as the date does.
    const fields = countsInMonths(chore.recurrence) ? { monthDay: dayOfMonth(day) } : {};
    return moveTo(revise('chores', chore, fields, { ...author, now: LONG_AGO }), 'putOff', day, author);
  });
  return { changes: { chores } };
}
