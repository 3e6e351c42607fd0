import * as fc from 'fast-check';
import { aChore } from '../../test-support/records';
import * as core from '../src';
import { homeOf, local, outcomeOf, undone, ZONES } from './support';

const tickOn = (chore, day, time) => core.tick(chore, 'device', local(day, time));
const standing = (chore, day) => [core.choreState(chore, day), chore.dueDate];

function editOn(chore, day, fields) {
  const home = homeOf({ Kitchen: [] });
  const placed = { ...chore, roomId: core.liveRooms(home)[0].id };
  return core.editChore(core.commit(home, { chores: [placed] }), chore.id, fields, local(day)).changes
    .chores[0];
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
  ])('Done yesterday: %j ticked on %s', (fields, day, result) => {
    const ticked = tickOn(aChore(fields), day, '00:20');
    const backdated = core.backdateTick(ticked, local(day));
    expect([standing(backdated, day), core.backdateTick(backdated, local(day))]).toEqual([result, null]);
  });

  test.each([
    [{}],
    [{ recurrence: 'once', dueDate: '2027-01-01' }],
    [{ dueDate: '2027-01-05', anchorDay: 2 }],
  ])('Done yesterday is not offered for %j, where it changes nothing', (fields) =>
    expect(core.backdateTick(tickOn(aChore(fields), '2027-01-06'), local('2027-01-06'))).toBeNull(),
  );

  describe('putting off', () => {
    const putOff = (chore, kind, day) => core.postpone(chore, kind, local(day));

    test.each([
      ['tomorrow', '2027-01-07'],
      ['nextWeek', '2027-01-13'],
      ['skip', '2027-01-13'],
    ])('%s leaves a late chore upcoming on %s', (kind, dueDate) => {
      const late = tickOn(aChore({ dueDate: '2026-12-27' }), '2026-12-27');
      expect(standing(putOff(late, kind, '2027-01-06'), '2027-01-06')).toEqual(['upcoming', dueDate]);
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

    test('is not for a done chore, and a one-off can’t be skipped', () => {
      const kinds = (chore) => core.postponements(chore, '2027-01-06').map(({ kind }) => kind);
      expect([kinds(tickOn(aChore(), '2027-01-06')), kinds(aChore({ recurrence: 'once' }))]).toEqual([
        [],
        ['tomorrow', 'nextWeek'],
      ]);
    });
  });

  describe('a weekday', () => {
    const bins = (fields) =>
      editOn(aChore({ dueDate: '2027-01-05', ...fields }), '2027-01-04', { keepsWeekday: true });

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
      [{ dueDate: '2027-01-10' }, 7],
      [{ keepsWeekday: false }, null],
      [{ recurrence: 'daily' }, null],
    ])('after the edit %j is %s', (fields, anchorDay) => {
      expect(editOn(bins(), '2027-01-04', fields).anchorDay).toBe(anchorDay);
    });
  });

  test('no run of ticks and moves gives a past date or loses an anchor, and each can be undone whole', () => {
    const step = fc.record({
      act: fc.constantFrom('tick', 'yesterday', 'tomorrow', 'nextWeek', 'skip', 'spread'),
      wait: fc.oneof(fc.constant(0), fc.nat(45)),
    });
    const chores = fc.record({
      recurrence: fc.constantFrom('daily', 'weekly', 'monthly', 'yearly'),
      interval: fc.integer({ min: 1, max: 3 }),
      dueDate: fc.nat(60).map((days) => core.shiftDay('2027-01-01', days)),
    });
    const property = fc.property(
      chores,
      fc.boolean(),
      fc.array(step, { maxLength: 15 }),
      (fields, keeps, steps) => {
        const anchorDay = core.anchorFor(fields.recurrence, fields.dueDate, keeps);
        const home = homeOf({ Kitchen: [{ ...fields, anchorDay }] });
        let [[chore], today] = [core.liveChores(home), '2027-01-20'];
        for (const { act, wait } of steps) {
          const now = local((today = core.shiftDay(today, wait)));
          const acts = {
            tick: () => core.tick(chore, 'device', now),
            yesterday: () => core.backdateTick(chore, now),
            spread: () => core.spreadOut(core.commit(home, { chores: [chore] }), now).changes.chores[0],
          };
          const next = acts[act] ? acts[act]() : core.postpone(chore, act, now);
          if (!next) continue;
          expect(next.dueDate >= today && next.anchorDay === anchorDay).toBe(true);
          if (!['yesterday', 'spread'].includes(act)) expect(next.dueDate > today).toBe(true);
          if (anchorDay && ['tick', 'skip', 'yesterday'].includes(act)) {
            const isLastOfMonth = core.shiftDay(next.dueDate, 1).endsWith('-01');
            const day = core.anchorFor(next.recurrence, next.dueDate, true);
            expect(day === anchorDay || (isLastOfMonth && day < anchorDay)).toBe(true);
          }
          expect(undone(chore, next, now)).toEqual(outcomeOf(chore));
          chore = core.choreSchema.parse(next);
        }
      },
    );
    fc.assert(property, { seed: 12, numRuns: 200 });
  });

  describe('Not done', () => {
    test('takes back two ticks of one day', () => {
      const twice = tickOn(tickOn(aChore(), '2027-01-06', '00:01'), '2027-01-06', '23:59');
      expect(twice.dueDate).toBe('2027-01-20');
      expect(standing(core.untick(twice, 'device', local('2027-01-06')), '2027-01-06')).toEqual([
        'due',
        '2027-01-06',
      ]);
    });

    test('leaves the tick of an earlier day its date', () => {
      const monthly = aChore({ recurrence: 'monthly', anchorDay: 31, dueDate: '2027-01-31' });
      const twice = tickOn(tickOn(monthly, '2027-01-31'), '2027-02-25');
      expect(core.untick(twice, 'device', local('2027-02-25')).dueDate).toBe('2027-02-28');
    });
  });
});
