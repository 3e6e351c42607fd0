import { type Day, laterDay, shiftDay } from '../calendar/days';
import { nextDueDate, periodOf, seriesOf } from '../calendar/rhythm';
import { hasSetDays } from '../calendar/setDays';
import { isDoneToday, isFinished } from '../chore/state';
import type { Chore, Room } from '../records/records';
import { compareNames } from '../records/text';
import type { Home } from './home';
import { dueOn } from './pausing';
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

/** The days up to `last` on which a chore comes after its turn on `due`. */
function turnsAfter(chore: Chore, due: Day, today: Day, last: Day): Day[] {
  const [series, day] = [seriesOf(chore), laterDay(due, today)];
  // Any other is away for at least a week.
  if (!hasSetDays(series) && periodOf(series) >= 7) return [];
  const turns: Day[] = [];
  for (
    let next = nextDueDate(series, due, day);
    next <= last && next > (turns.at(-1) ?? day);
    next = nextDueDate(series, next, next)
  )
    turns.push(next);
  return turns;
}

export function planOfDay(home: Home, today: Day): DayPlan {
  const rooms = liveRooms(home);
  const dueByRoom = new Map(rooms.map(({ id }) => [id, [] as Chore[]]));
  const coming = Array.from({ length: DAYS_AHEAD }, (_, ahead) => ({
    day: shiftDay(today, ahead + 1),
    chores: [] as Chore[],
    back: [] as Chore[],
  }));
  const byDay = new Map(coming.map((each) => [each.day, each]));
  const last = shiftDay(today, DAYS_AHEAD);
  const doneToday: Chore[] = [];
  const returning: { chore: Chore; days: Day[] }[] = [];

  for (const chore of liveChores(home, today)) {
    const [dueDate, isDone] = [dueOn(home, chore), isDoneToday(chore, today)];
    if (isDone) doneToday.push(chore);
    if (isFinished(chore) || dueDate > last) continue;
    if (dueDate <= today) dueByRoom.get(chore.roomId)?.push(chore);
    else if (!isDone) byDay.get(dueDate)?.chores.push(chore);
    const days = [...(isDone ? [dueDate] : []), ...turnsAfter(chore, dueDate, today, last)];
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
