import * as fc from 'fast-check';
import { aChore } from '../../test-support/records';
import * as core from '../src';
import { anchorFor, choresOf, homeOf, homeWith, local, on, outcomeOf, undone, ZONES } from './support';

const tickOn = (chore, day, time) => core.tick(chore, on(day, time));
const standing = (chore, day) => [core.choreState(chore, day), chore.dueDate];

function editOn(chore, day, fields) {
  const home = homeOf({ Kitchen: [] });
  const placed = { ...chore, roomId: core.liveRooms(home)[0].id };
  return core.editChore(core.commit(home, { chores: [placed] }), chore.id, fields, on(day)).changes.chores[0];
}

afterEach(() => setTimeZone('UTC'));

describe.each(ZONES)('in %s', (zone) => {
  beforeEach(() => setTimeZone(zone));

  describe('a new rhythm for a done chore', () => {
    const ticked = (recurrence) => tickOn(aChore({ recurrence }), '2027-01-06');

    test.each([
      ['yearly', '2027-01-06', { recurrence: 'weekly' }, ['done', '2027-01-13']],
      ['monthly', '2027-01-10', { recurrence: 'daily' }, ['due', '2027-01-07']],
      ['weekly', '2027-01-08', { interval: 2 }, ['done', '2027-01-20']],
      ['weekly', '2027-01-08', { recurrence: 'monthly' }, ['done', '2027-02-06']],
    ])('%s, edited on %s to %j, counts from the day of the tick', (recurrence, day, fields, result) => {
      expect(standing(editOn(ticked(recurrence), day, fields), day)).toEqual(result);
    });

    test.each([
      [{ recurrence: 'monthly', dueDate: '2027-01-31' }, '2027-03-31'],
      [{ dueDate: '2027-01-10' }, '2027-01-24'],
      [{ dueDate: '2027-01-05', anchorDay: 2 }, '2027-01-19'],
    ])('a new interval works the tick of %j out again', (fields, next) => {
      const edited = editOn(tickOn(aChore(fields), '2027-01-08'), '2027-01-08', { interval: 2 });
      expect(standing(edited, '2027-01-08')).toEqual(['done', next]);
      expect(core.untick(edited, on('2027-01-08')).dueDate).toBe(fields.dueDate);
    });

    test.each([
      ['2027-03-01', 'upcoming'],
      ['2028-01-06', 'done'],
    ])('gives way to the date %s', (dueDate, state) => {
      const edited = editOn(ticked('yearly'), '2027-01-06', { recurrence: 'weekly', dueDate });
      expect(standing(edited, '2027-01-06')).toEqual([state, dueDate]);
    });

    test('leaves alone a chore that has come back', () => {
      const edited = editOn(ticked('daily'), '2027-01-08', { recurrence: 'yearly' });
      expect(standing(edited, '2027-01-08')).toEqual(['due', '2027-01-07']);
    });
  });

  test.each([
    [{ recurrence: 'daily', dueDate: '2027-01-06' }, '2027-01-07', ['due', '2027-01-07']],
    [{ dueDate: '2027-01-05' }, '2027-01-06', ['done', '2027-01-12']],
    [{ dueDate: '2027-01-06' }, '2027-01-06', ['done', '2027-01-13']],
    [{ recurrence: 'once' }, '2027-01-06', ['done', '2027-01-06']],
  ])('Done yesterday: %j on %s, whether it was ticked today or is held while due', (fields, day, result) => {
    for (const chore of [tickOn(aChore(fields), day, '00:20'), aChore(fields)]) {
      const done = core.doneYesterday(chore, on(day));
      expect([standing(done, day), core.daysDone(done, day)]).toEqual([result, [core.shiftDay(day, -1)]]);
    }
  });

  test('the days on which a chore was done are known when it is due again, less those taken back', () => {
    const thrice = ['2027-01-06', '2027-01-13', '2027-01-20'].reduce(
      (chore, day) => tickOn(chore, day, '23:30'),
      aChore(),
    );
    expect(core.daysDone(core.untick(thrice, on('2027-01-20')), '2027-01-20')).toEqual([
      '2027-01-13',
      '2027-01-06',
    ]);
  });

  describe('putting off', () => {
    const putOff = (chore, kind, day) => core.postpone(homeWith(chore), chore, kind, on(day));
    const offers = (chore, day) =>
      core.postponements(homeWith(chore), chore, day).map((way) => `${way.kind} ${way.day.slice(5)}`);
    const monthly = (dueDate, fields) => ({ recurrence: 'monthly', dueDate, ...fields });

    test.each([
      [{ dueDate: '2027-01-03' }, '01-06', ['tomorrow 01-07', 'skip 01-13']],
      [{ dueDate: '2027-01-09' }, '01-06', ['nextWeek 01-13', 'skip 01-16']],
      [{ dueDate: '2027-01-05', anchorDay: 2 }, '01-06', ['tomorrow 01-07', 'skip 01-12']],
      [{ recurrence: 'daily' }, '01-06', ['nextWeek 01-13', 'skip 01-07']],
      [{ recurrence: 'once' }, '01-06', ['tomorrow 01-07', 'nextWeek 01-13']],
      [{ recurrence: 'once', dueDate: '2027-02-01' }, '01-06', []],
      [monthly('2027-01-01'), '01-18', ['tomorrow 01-19', 'nextWeek 01-25', 'skip 02-01']],
      [monthly('2027-01-01'), '01-28', ['tomorrow 01-29', 'nextWeek 02-04', 'skip 02-01']],
      [monthly('2027-01-31'), '01-06', ['skip 02-28']],
      [monthly('2027-02-02', { anchorDay: 30, interval: 3 }), '01-20', ['skip 04-30']],
      [monthly('2026-01-10', { interval: 3 }), '01-06', ['tomorrow 01-07', 'nextWeek 01-13', 'skip 01-10']],
    ])('%j on %s is offered %j', (fields, day, expected) => {
      expect(offers(aChore(fields), `2027-${day}`)).toEqual(expected);
    });

    test('leaves a chore upcoming, and not struck', () => {
      const late = tickOn(aChore({ dueDate: '2026-12-27' }), '2026-12-27');
      expect(standing(putOff(late, 'tomorrow', '2027-01-06'), '2027-01-06')).toEqual([
        'upcoming',
        '2027-01-07',
      ]);
    });

    test('a monthly chore put off three weeks and ticked then is back on its own day', () => {
      const late = ['06', '13', '20'].reduce(
        (chore, day) => putOff(chore, 'nextWeek', `2027-01-${day}`),
        aChore(monthly('2027-01-06')),
      );
      expect([late.dueDate, tickOn(late, '2027-01-27').dueDate]).toEqual(['2027-01-27', '2027-02-06']);
    });

    test('fortnightly bins put off day by day into the other week stay in their own', () => {
      let bins = aChore({ dueDate: '2027-01-05', anchorDay: 2, interval: 2 });
      while (bins.dueDate < '2027-01-12') bins = putOff(bins, 'tomorrow', bins.dueDate);
      expect(tickOn(bins, '2027-01-12').dueDate).toBe('2027-01-19');
    });

    test.each([31, null])('keeps a monthly anchor that is stored as %s', (anchorDay) => {
      const moved = putOff(
        aChore({ recurrence: 'monthly', anchorDay, dueDate: '2027-01-31' }),
        'tomorrow',
        '2027-01-31',
      );
      const first = tickOn(moved, '2027-02-01');
      expect([first.dueDate, tickOn(first, first.dueDate).dueDate]).toEqual(['2027-02-28', '2027-03-31']);
    });
  });

  describe('a weekday', () => {
    const bins = (fields) =>
      editOn(aChore({ dueDate: '2027-01-05', ...fields }), '2027-01-04', { weekdays: [2] });

    test.each([
      [1, '04', '2027-01-12'],
      [1, '05', '2027-01-12'],
      [1, '06', '2027-01-12'],
      [1, '09', '2027-01-12'],
      [1, '12', '2027-01-19'],
      [2, '13', '2027-01-19'],
      [2, '20', '2027-02-02'],
    ])('is kept every %d weeks when ticked on %s January', (interval, date, next) => {
      expect(tickOn(bins({ interval }), `2027-01-${date}`).dueDate).toBe(next);
    });

    test('is not kept unless asked', () => {
      expect(tickOn(aChore({ dueDate: '2027-01-05' }), '2027-01-06').dueDate).toBe('2027-01-13');
    });

    test.each([
      [{ name: 'Trash', interval: 2 }, 2],
      [{ dueDate: '2027-01-10' }, 2],
      [{ weekdays: null }, null],
      [{ recurrence: 'daily' }, null],
    ])('after the edit %j is %s', (fields, anchorDay) => {
      expect(editOn(bins(), '2027-01-04', fields).anchorDay).toBe(anchorDay);
    });
  });

  test('no run of ticks, moves and pauses changes a series, each button leads to its date, and each can be undone', () => {
    const step = fc.record({
      act: fc.constantFrom(
        'tick',
        'yesterday',
        'tomorrow',
        'tomorrow',
        'nextWeek',
        'skip',
        'spread',
        'pause',
      ),
      wait: fc.oneof(fc.constant(0), fc.constant(1), fc.nat(45)),
    });
    const chores = fc.record({
      recurrence: fc.constantFrom('daily', 'weekly', 'monthly', 'yearly'),
      interval: fc.integer({ min: 1, max: 3 }),
      dueDate: fc.nat(60).map((days) => core.shiftDay('2027-01-01', days)),
    });
    const property = fc.property(
      chores,
      fc.boolean(),
      fc.array(step, { maxLength: 20, size: 'max' }),
      (fields, keeps, steps) => {
        const anchorDay = anchorFor(fields.recurrence, fields.dueDate, keeps);
        let home = homeOf({ Kitchen: [{ ...fields, anchorDay }] });
        let today = '2027-01-20';

        function expectInSeries(day) {
          if (fields.recurrence === 'weekly')
            return expect(core.daysBetween(fields.dueDate, day) % (7 * fields.interval)).toBe(0);
          expect(core.dayOfMonth(day)).toBe(Math.min(anchorDay, core.daysInMonthOf(day)));
        }

        for (const { act, wait } of steps) {
          const now = local((today = core.shiftDay(today, wait)));
          const [[chore], author] = [choresOf(home), on(today)];
          if (act === 'pause') {
            home = core.commit(
              home,
              core.pause(home, chore.roomId, core.shiftDay(today, 1 + wait), author).changes,
            );
            continue;
          }
          const acts = {
            tick: () => core.tick(chore, author),
            yesterday: () => core.doneYesterday(chore, author),
            spread: () => core.spreadOut(home, author).changes.chores[0],
          };
          const next = acts[act] ? acts[act]() : core.postpone(home, chore, act, author);
          if (!next) continue;
          const onButton = core.postponements(home, chore, today).find(({ kind }) => kind === act)?.day;
          if (onButton) expect(core.dueOn(home, next)).toBe(onButton);
          expect([next.dueDate >= today, next.anchorDay]).toEqual([true, anchorDay]);
          if (anchorDay && ['tick', 'skip', 'yesterday'].includes(act)) expectInSeries(next.dueDate);
          expect(undone(chore, next, now)).toEqual(outcomeOf(chore));
          home = core.commit(home, { chores: [core.choreSchema.parse(next)] });
        }
      },
    );
    fc.assert(property, { seed: 12, numRuns: 150 });
  });

  describe('a pause', () => {
    const start = homeOf({
      Garden: [
        { name: 'Mow', dueDate: '2027-01-03' },
        { name: 'Sow', dueDate: '2027-04-10' },
      ],
      Hall: ['Dust'],
    });
    const garden = core.liveRooms(start)[0].id;
    const paused = (roomId, until) =>
      core.commit(start, core.pause(start, roomId, until, on('2027-01-06')).changes);
    const standings = (home, day) =>
      choresOf(home).map((chore) => `${core.stateIn(home, chore, day)} ${core.dueOn(home, chore).slice(5)}`);
    const reminderOn = (home, day) =>
      core.planReminder({ home, time: '09:00', log: core.EMPTY_REMINDER_LOG, now: local(day) }).entry;

    test('of a room holds it back everywhere, rewrites no chore, and leaves nothing late', () => {
      const home = paused(garden, '2027-04-01');
      expect(home.chores).toBe(start.chores);
      expect(standings(home, '2027-03-31')).toEqual(['upcoming 04-01', 'upcoming 04-10', 'due 01-06']);
      expect(standings(home, '2027-04-01')).toEqual(['due 04-01', 'upcoming 04-10', 'due 01-06']);
      expect(core.summariseRoom(home, garden, '2027-01-06')).toMatchObject({
        isQuiet: true,
        pausedUntil: '2027-04-01',
      });
      expect(core.planOfDay(home, '2027-01-06').due.map(({ room }) => room.name)).toEqual(['Hall']);
      expect([...core.planSpread(home, '2027-01-06').delays.keys()].map(({ name }) => name)).toEqual([
        'Dust',
      ]);
      expect(reminderOn(home, '2027-01-06')).toMatchObject({ dueCount: 1, roomNames: ['Hall'] });
    });

    test('of the home leaves one reminder, for its last day, and Resume ends it early', () => {
      const home = paused(undefined, '2027-01-20');
      expect(reminderOn(home, '2027-01-06')).toMatchObject({ at: local('2027-01-20', '09:00'), dueCount: 2 });
      const resumed = core.commit(home, core.resume(home, undefined, on('2027-01-12')).changes);
      expect(standings(resumed, '2027-01-12')).toEqual(['due 01-12', 'upcoming 04-10', 'due 01-12']);
    });

    test.each([
      ['2027-01-06', 'notAhead'],
      ['', 'impossibleDate'],
    ])('until %j is refused', (until, kind) => {
      expect(core.pause(start, garden, until, on('2027-01-06')).problems).toEqual({ until: { kind } });
    });
  });

  test('Today lists each chore once: due by room, done today, and the six days ahead', () => {
    const ticked = (day, dueDate) => ({ lastDoneAt: local(day).toISOString(), prevDueDate: day, dueDate });
    const home = homeOf({
      Kitchen: [
        'Mop',
        { name: 'Dishes', ...ticked('2027-01-06', '2027-01-07') },
        { name: 'Sheets', ...ticked('2027-01-02', '2027-01-09') },
      ],
      Hall: [
        { name: 'Late', dueDate: '2027-01-01' },
        { name: 'Airing', dueDate: '2027-01-09' },
        { name: 'Sixth', dueDate: '2027-01-12' },
        { name: 'Seventh', dueDate: '2027-01-13' },
      ],
    });
    const { due, doneToday, coming } = core.planOfDay(home, '2027-01-06');
    const names = (chores) => chores.map(({ name }) => name).join();
    expect([
      ...due.map(({ room, chores }) => `${room.name} ${names(chores)}`),
      names(doneToday),
      ...coming.map(({ day, chores, back }) => `${day} ${names(chores)}|${names(back)}`),
    ]).toEqual([
      'Kitchen Mop',
      'Hall Late',
      'Dishes',
      '2027-01-07 |Dishes',
      '2027-01-09 Sheets,Airing|',
      '2027-01-12 Sixth|',
    ]);
  });

  describe('Not done', () => {
    test('takes back two ticks of one day', () => {
      const twice = tickOn(tickOn(aChore(), '2027-01-06', '00:01'), '2027-01-06', '23:59');
      expect(twice.dueDate).toBe('2027-01-20');
      expect(standing(core.untick(twice, on('2027-01-06')), '2027-01-06')).toEqual(['due', '2027-01-06']);
    });

    test('leaves the tick of an earlier day its date', () => {
      const monthly = aChore({ recurrence: 'monthly', anchorDay: 31, dueDate: '2027-01-31' });
      const twice = tickOn(tickOn(monthly, '2027-01-31'), '2027-02-25');
      expect(core.untick(twice, on('2027-02-25')).dueDate).toBe('2027-02-28');
    });
  });
});
