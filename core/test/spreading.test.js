import { seeded } from '../../test-support/chance';
import { numbered } from '../../test-support/records';
import * as core from '../src';
import { suggestionsFor } from '../src/edits/suggestions';
import { choresOf, contextAt, homeOf, local, named, on, ZONES } from './support';

const TODAY = '2027-01-06';
const SEVEN_ROOMS = ['kitchen', 'bathroom', 'bedroom', 'living', 'office', 'hallway', 'garden'];

const apply = (home, { changes }) => core.commit(home, changes);
const spread = (home, day) => apply(home, core.spreadOut(home, on(day)));
const offerFor = (home, day) => (core.isWorthSpreading(home, day) ? core.planSpread(home, day) : null);
const dueOn = (home, day) => choresOf(home).filter(({ dueDate }) => dueDate <= day);

function homeFrom(types, day, isPicked = () => true) {
  let home = homeOf(Object.fromEntries(types.map((type) => [type, { type }])));
  for (const room of core.liveRooms(home))
    home = apply(
      home,
      core.addSuggestions(
        home,
        room.id,
        suggestionsFor(home, room, day).filter(isPicked),
        contextAt(local(day)),
      ),
    );
  return home;
}

/** Ticks what is due each day for eight weeks, and returns the heaviest day's load over the mean. */
function live(first, start, awayFrom = Infinity) {
  let home = spread(first, start);
  const loads = [];
  for (let days = 0; days < 56; days++) {
    const day = core.shiftDay(start, days);
    if (days >= awayFrom && days < awayFrom + 14) continue;
    if (days === awayFrom + 14) home = spread(home, day);
    const due = dueOn(home, day);
    loads.push(due.length);
    home = core.commit(home, { chores: due.map((chore) => core.tick(chore, on(day))) });
  }
  return (Math.max(...loads) * loads.length) / loads.reduce((sum, load) => sum + load);
}

afterEach(() => setTimeZone('UTC'));

test.each(ZONES)('in %s, every idea for seven rooms gives eight even weeks', (zone) => {
  setTimeZone(zone);
  expect(live(homeFrom(SEVEN_ROOMS, TODAY), TODAY)).toBeLessThanOrEqual(1.3);
});

test('so do other homes, begun on any day, with a fortnight away in the middle', () => {
  const heaviest = numbered(30).map((_, seed) => {
    const chance = seeded(seed);
    const start = core.shiftDay(TODAY, chance.between(0, 364));
    const extras = core.ROOM_TYPES.slice(3, -1).filter(() => chance.between(0, 2) === 0);
    const home = homeFrom([...core.ROOM_TYPES.slice(0, 3), ...extras], start, () => chance.between(0, 4) > 0);
    return live(home, start, chance.between(18, 24));
  });
  expect(Math.max(...heaviest)).toBeLessThanOrEqual(1.3);
});

test('each chore stays within a period and 90 days, the same every time, and then no more is offered', () => {
  const home = homeFrom(SEVEN_ROOMS, TODAY);
  const { changes } = core.spreadOut(home, on(TODAY));
  for (const chore of changes.chores) {
    const period = core.nextDueDate({ recurrence: chore.recurrence, interval: chore.interval }, TODAY, TODAY);
    expect(chore.dueDate < period && core.daysBetween(TODAY, chore.dueDate) <= 90).toBe(true);
  }
  const shuffled = { ...home, chores: new Map([...home.chores].reverse()) };
  expect(core.spreadOut(shuffled, on(TODAY)).changes).toEqual(changes);
  expect(dueOn(apply(home, { changes }), TODAY)).toHaveLength(offerFor(home, TODAY).staying);
  expect(offerFor(apply(home, { changes }), TODAY)).toBeNull();
});

test('one-offs, every-day chores, kept weekdays and the user’s own dates stay, and any other idea takes a new anchor', () => {
  const monthly = { recurrence: 'monthly', anchorDay: 1, dueDate: '2027-01-01' };
  const late = { dueDate: '2027-01-05' };
  const ticked = { lastDoneAt: '2026-12-01T08:00:00.000Z', prevDueDate: '2026-12-01' };
  let home = homeOf({
    Kitchen: [
      { recurrence: 'once', ...late },
      { recurrence: 'daily', ...late },
      { anchorDay: 2, ...late },
      { ...monthly, name: 'Pay the rent' },
      { ...monthly, name: 'Renew the insurance', recurrence: 'yearly' },
      { ...monthly, name: 'Dated', suggestionId: 'a' },
      { ...monthly, name: 'Ticked', suggestionId: 'a', ...ticked },
      { ...monthly, name: 'Fresh', suggestionId: 'a' },
    ],
  });
  home = apply(home, core.editChore(home, named(home.chores, 'Dated').id, late, on(TODAY)));
  const moved = core.spreadOut(home, on(TODAY)).changes.chores;
  expect(moved.map((chore) => [chore.name, chore.anchorDay, core.choreState(chore, TODAY)])).toEqual([
    ['Ticked', core.dayOfMonth(moved[0].dueDate), 'upcoming'],
    ['Fresh', core.dayOfMonth(moved[1].dueDate), 'upcoming'],
  ]);
});

test.each([1, 2])(
  'after a holiday, recycling every %d weeks and 17 days late gets one of the first days',
  (interval) => {
    const lately = numbered(40).map((name, index) => ({ name, dueDate: core.shiftDay(TODAY, -(index % 8)) }));
    const home = homeOf({ Kitchen: [...lately, { name: 'Recycling', interval, dueDate: '2026-12-20' }] });
    const delays = [...core.planSpread(home, TODAY).delays];
    expect(delays.find(([{ name }]) => name === 'Recycling')[1]).toBeLessThanOrEqual(1);
    const weekly = delays
      .filter(([chore]) => chore.interval === 1)
      .sort(([a], [b]) => a.dueDate.localeCompare(b.dueDate));
    expect(weekly.map(([, delay]) => delay)).toEqual(weekly.map(([, delay]) => delay).sort());
  },
);

test.each([
  [17, true, null],
  [18, true, 15],
  [5, false, null],
  [6, false, 5],
])(
  'with %d weekly chores due (ticked before: %s), the offer takes %s off today',
  (count, wasTicked, leaving) => {
    const lastDoneAt = wasTicked ? '2026-12-30T08:00:00.000Z' : null;
    const home = homeOf({ Kitchen: numbered(count).map((name) => ({ name, lastDoneAt })) });
    expect(offerFor(home, TODAY)?.leaving.length ?? null).toBe(leaving);
  },
);

test('a flat with twelve ideas, all due, is offered it', () => {
  const home = homeFrom(['kitchen', 'bathroom', 'living'], TODAY, (_, index) => index < 4);
  expect([choresOf(home).length, offerFor(home, TODAY) !== null]).toEqual([12, true]);
});
