import { type Day, shiftDay } from '../calendar/days';
import { isDoneToday, isFinished } from '../chore/state';
import type { Chore, Room } from '../records/records';
import type { Home } from './home';
import { dueOn, stateIn } from './pausing';
import { liveChores, liveRooms, orderChores } from './views';

/** Tomorrow and the five days after it, so that no weekday comes twice. */
const DAYS_AHEAD = 6;

/** The whole house's day, and the week ahead. A chore appears once, and nothing is listed empty. */
export interface DayPlan {
  due: { room: Room; chores: Chore[] }[];
  doneToday: Chore[];
  coming: { day: Day; chores: Chore[] }[];
}

export function planOfDay(home: Home, today: Day): DayPlan {
  const rooms = liveRooms(home);
  const dueByRoom = new Map(rooms.map(({ id }) => [id, [] as Chore[]]));
  const byDay = new Map(
    Array.from({ length: DAYS_AHEAD }, (_, ahead) => [shiftDay(today, ahead + 1), [] as Chore[]]),
  );
  const doneToday: Chore[] = [];

  for (const chore of liveChores(home, today)) {
    if (isDoneToday(chore, today)) doneToday.push(chore);
    else if (stateIn(home, chore, today) === 'due') dueByRoom.get(chore.roomId)?.push(chore);
    else if (!isFinished(chore)) byDay.get(dueOn(home, chore))?.push(chore);
  }

  const places = new Map(rooms.map(({ id }, place) => [id, place]));
  const placeOf = ({ roomId }: Chore) => places.get(roomId) ?? 0;
  const hasChores = ({ chores }: { chores: Chore[] }) => chores.length > 0;
  return {
    due: rooms
      .map((room) => ({ room, chores: orderChores(home, dueByRoom.get(room.id) ?? [], today) }))
      .filter(hasChores),
    doneToday: orderChores(home, doneToday, today),
    coming: [...byDay]
      .map(([day, chores]) => ({
        day,
        chores: orderChores(home, chores, day).sort((a, b) => placeOf(a) - placeOf(b)),
      }))
      .filter(hasChores),
  };
}
