import { type Day, LAST_DAY, laterDay, shiftDay } from '../calendar/days';
import { canReturnWithinAWeek, nextDueDate, seriesOf } from '../calendar/rhythm';
import { rotaBefore } from '../chore/rota';
import { dayOfTick, isDoneToday, isFinished, strikingTick, ticksOf } from '../chore/state';
import type { Chore, Room } from '../records/records';
import { compareNames } from '../records/text';
import type { Home } from './home';
import { dueOn, stateIn } from './pausing';
import { namedPerson, takersOf, type TurnFilter, turnOf } from './people';
import { liveChores, liveRooms, orderChores } from './views';

/** Tomorrow and the five days after it, so that no weekday comes twice. */
const DAYS_AHEAD = 6;

/** The whole house's day, and the week ahead. A chore has one row, and nothing is listed empty. */
export interface DayPlan {
  due: { room: Room; chores: Chore[] }[];
  doneToday: Chore[];
  /** `back` has the chores with a row further up that will be due again that day, if each is ticked on its day. */
  coming: { day: Day; chores: Chore[]; back: Chore[] }[];
}

/** Gives the days up to `last` on which a chore comes after its turn on `due`. Many chores have the same. */
function createForecast(today: Day, last: Day) {
  const known = new Map<string, Day[]>();
  return (chore: Chore, due: Day): Day[] => {
    if (!canReturnWithinAWeek(chore)) return [];
    const series = seriesOf(chore);
    const key = JSON.stringify([series, due]);
    const turns = known.get(key) ?? [];
    let next = known.has(key) ? LAST_DAY : nextDueDate(series, due, laterDay(due, today));
    for (; next < LAST_DAY && next <= last; next = nextDueDate(series, next, next)) turns.push(next);
    known.set(key, turns);
    return turns;
  };
}

/** A chore that was ticked today stays with the turn that it ended, and with whoever did it. */
function wasDoneFor(home: Home, chore: Chore, today: Day, isWanted: TurnFilter): boolean {
  const first = ticksOf(chore)
    .filter((tick) => dayOfTick(tick) === today)
    .at(-1);
  const doer = namedPerson(home, strikingTick(chore, today)?.doneBy);
  return (
    isWanted(takersOf(home, chore, rotaBefore(chore, first?.stamp ?? Infinity))[0]) ||
    (doer !== undefined && isWanted(doer))
  );
}

/** Everyone's, or only the turns that pass `isWanted`. */
export function planOfDay(home: Home, today: Day, isWanted?: TurnFilter): DayPlan {
  const rooms = liveRooms(home);
  const dueByRoom = new Map(rooms.map(({ id }) => [id, [] as Chore[]]));
  const coming = Array.from({ length: DAYS_AHEAD }, (_, ahead) => ({
    day: shiftDay(today, ahead + 1),
    chores: [] as Chore[],
    back: [] as Chore[],
  }));
  const byDay = new Map(coming.map((each) => [each.day, each]));
  const last = shiftDay(today, DAYS_AHEAD);
  const turnsAfter = createForecast(today, last);
  const doneToday: Chore[] = [];
  const returning: { chore: Chore; days: Day[] }[] = [];

  for (const chore of liveChores(home, today)) {
    const [dueDate, isDone] = [dueOn(home, chore), isDoneToday(chore, today)];
    if (isDone && (!isWanted || wasDoneFor(home, chore, today, isWanted))) doneToday.push(chore);
    if (isFinished(chore) || dueDate > last) continue;
    const hasRow = !isDone && (!isWanted || isWanted(turnOf(home, chore)));
    if (hasRow) (dueDate <= today ? dueByRoom.get(chore.roomId) : byDay.get(dueDate)?.chores)?.push(chore);
    const later = isDone ? [dueDate, ...turnsAfter(chore, dueDate)] : turnsAfter(chore, dueDate);
    const takers = isWanted && later.length > 0 ? takersOf(home, chore) : [];
    const days = isWanted
      ? later.filter((_, turn) => isWanted(takers[(turn + Number(!isDone)) % takers.length]))
      : later;
    if (days.length > 0) returning.push({ chore, days });
  }

  const places = new Map(rooms.map(({ id }, place) => [id, place]));
  const placeOf = ({ roomId }: Chore) => places.get(roomId) ?? 0;
  returning.sort((a, b) => placeOf(a.chore) - placeOf(b.chore) || compareNames(a.chore.name, b.chore.name));
  for (const { chore, days } of returning) for (const day of days) byDay.get(day)?.back.push(chore);
  const hasChores = ({ chores }: { chores: Chore[] }) => chores.length > 0;
  return {
    due: rooms
      .map((room) => ({ room, chores: orderChores(home, dueByRoom.get(room.id) ?? [], today) }))
      .filter(hasChores),
    doneToday: orderChores(home, doneToday, today),
    coming: coming
      .map(({ day, chores, back }) => ({
        day,
        back,
        chores: orderChores(home, chores, day).sort((a, b) => placeOf(a) - placeOf(b)),
      }))
      .filter((each) => hasChores(each) || each.back.length > 0),
  };
}

export const countDue = (home: Home, today: Day, isWanted?: TurnFilter): number =>
  liveChores(home, today).filter(
    (chore) => stateIn(home, chore, today) === 'due' && (!isWanted || isWanted(turnOf(home, chore))),
  ).length;
