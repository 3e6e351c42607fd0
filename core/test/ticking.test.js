import * as fc from 'fast-check';
import { aChore } from '../../test-support/records';
import {
  choreSchema,
  choreState,
  commit,
  editChore,
  orderChores,
  shiftDay,
  summariseRooms,
  tick,
  tidyHome,
  totalDue,
  untick,
} from '../src';
import ticks from './fixtures/ticks.json';
import { anchorFor, homeOf, local, named, on, outcomeOf, undone, ZONES } from './support';

const tickOn = (chore, day, time) => tick(chore, on(day, time));
const monthly = (dueDate, anchorDay = null) => aChore({ recurrence: 'monthly', dueDate, anchorDay });

afterEach(() => setTimeZone('UTC'));

describe.each(ZONES)('in %s', (zone) => {
  beforeEach(() => setTimeZone(zone));

  test('the zone is in force', () => {
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
  });

  test.each(ticks)('$why', ({ why, tickedOn, nextDueDate, ...fields }) => {
    for (const time of ['00:00', '12:00', '23:59']) {
      expect(tickOn(aChore(fields), tickedOn, time)).toMatchObject({
        dueDate: nextDueDate,
        prevDueDate: fields.dueDate,
      });
    }
  });

  test('any tick gives a valid, done chore that undo puts back', () => {
    const day = fc.integer({ min: 0, max: 3000 }).map((days) => shiftDay('2026-01-01', days));
    const rhythm = fc.record({
      recurrence: fc.constantFrom('daily', 'weekly', 'monthly', 'yearly'),
      interval: fc.integer({ min: 1, max: 12 }),
      dueDate: day,
    });
    const property = fc.property(rhythm, day, (fields, today) => {
      const before = aChore({ ...fields, anchorDay: anchorFor(fields.recurrence, fields.dueDate) });
      const after = choreSchema.parse(tickOn(before, today));
      expect(choreState(after, today)).toBe('done');
      expect(choreState(after, after.dueDate)).toBe('due');
      expect(after.dueDate > before.dueDate).toBe(true);
      expect(undone(before, after, local(today))).toEqual(outcomeOf(before));
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('real life', () => {
  test('month end: the 30th comes back after February', () => {
    const first = tickOn(monthly('2027-01-30'), '2027-01-30');
    expect([first.dueDate, tickOn(first, '2027-02-28').dueDate]).toEqual(['2027-02-28', '2027-03-30']);
  });

  test('late evening counts as that local day', () => {
    setTimeZone('America/Los_Angeles');
    expect(
      tickOn(aChore({ recurrence: 'daily', interval: 2, dueDate: '2027-06-27' }), '2027-06-27', '23:30')
        .dueDate,
    ).toBe('2027-06-29');
  });

  test('very late counts from the tick', () => {
    expect(tickOn(aChore({ dueDate: '2027-09-14' }), '2027-09-30').dueDate).toBe('2027-10-07');
  });

  test('early counts from the due date, and is done', () => {
    const chore = tickOn(aChore({ dueDate: '2027-01-08' }), '2027-01-06');
    expect([chore.dueDate, choreState(chore, '2027-01-06')]).toEqual(['2027-01-15', 'done']);
  });

  test('undo keeps the anchor', () => {
    const before = monthly('2027-01-31', 31);
    const after = undone(before, tickOn(before, '2027-01-31'), local('2027-01-31'));
    expect(after).toMatchObject({ dueDate: '2027-01-31', anchorDay: 31 });
  });

  test('renaming keeps the anchor', () => {
    const home = homeOf({
      Kitchen: [{ name: 'Oven', recurrence: 'monthly', anchorDay: 31, dueDate: '2027-02-28' }],
    });
    const [renamed] = editChore(home, named(home.chores, 'Oven').id, { name: 'Stove' }, on('2027-02-28'))
      .changes.chores;
    expect(tickOn(renamed, '2027-02-28').dueDate).toBe('2027-03-31');
  });

  test('a weekly chore ticked last week and changed to Once is still there, and due', () => {
    let home = homeOf({ Kitchen: [{ name: 'Mop', dueDate: '2026-12-30' }] });
    const { id } = named(home.chores, 'Mop');
    home = commit(home, { chores: [tickOn(named(home.chores, 'Mop'), '2026-12-30')] });
    home = commit(home, editChore(home, id, { recurrence: 'once' }, on('2027-01-06')).changes);
    const chore = named(tidyHome(home, local('2027-01-06')).chores, 'Mop');
    expect([chore.deleted, choreState(chore, '2027-01-06')]).toEqual([false, 'due']);
  });
});

test('a ticked one-off is done until midnight, and then deleted', () => {
  let home = homeOf({ Hall: [{ name: 'Fix the bell', recurrence: 'once' }] });
  const ticked = tickOn(named(home.chores, 'Fix the bell'), '2027-01-06', '23:58');
  home = commit(home, { chores: [ticked] });
  expect([
    ticked.dueDate,
    choreState(ticked, '2027-01-06'),
    totalDue(summariseRooms(home, '2027-01-07')),
  ]).toEqual(['2027-01-06', 'done', 0]);
  expect(tidyHome(home, local('2027-01-06', '23:59'))).toBe(home);
  expect(tidyHome(home, local('2027-01-07', '00:00'), '', [ticked.id])).toBe(home);
  expect(named(tidyHome(home, local('2027-01-07', '00:00')).chores, 'Fix the bell')).toMatchObject({
    deleted: true,
  });
});

test('undoing "Done again" puts the first tick back, and "Not done" clears it', () => {
  const first = tickOn(monthly('2027-01-31'), '2027-01-31');
  const again = tickOn(first, '2027-01-31', '11:00');
  expect(undone(first, again, local('2027-01-31', '11:00'))).toEqual(outcomeOf(first));
  expect(untick(again, on('2027-01-31'))).toMatchObject({
    dueDate: '2027-01-31',
    lastDoneAt: null,
    prevDueDate: null,
  });
});

test('a chore at the end of the calendar stays readable after a tick', () => {
  const last = aChore({ recurrence: 'yearly', dueDate: '9999-12-31', updatedAt: '9999-12-31T23:59:59.999Z' });
  expect(choreSchema.safeParse(tickOn(last, '2027-01-06')).success).toBe(true);
});

test('due come first by date and name, then upcoming, then done in the order ticked', () => {
  const chores = [
    tickOn(aChore({ name: 'A, ticked last' }), '2027-01-06', '09:00'),
    tickOn(aChore({ name: 'Z, ticked first', recurrence: 'yearly' }), '2027-01-06', '08:00'),
    aChore({ name: 'Later', dueDate: '2027-03-01' }),
    aChore({ name: 'Soon', dueDate: '2027-01-07' }),
    ...['Zinc', 'éclair', 'apple', 'Shelf 10', 'Shelf 9'].map((name) => aChore({ name })),
    aChore({ name: 'Very late', dueDate: '2026-01-01' }),
  ];
  expect(orderChores(homeOf({}), chores, '2027-01-06').map(({ name }) => name)).toEqual([
    'Very late',
    'apple',
    'éclair',
    'Shelf 9',
    'Shelf 10',
    'Zinc',
    'Soon',
    'Later',
    'Z, ticked first',
    'A, ticked last',
  ]);
});
