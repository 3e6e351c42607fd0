import { aChore } from '../../test-support/records';
import * as core from '../src';
import { homeOf, local, ZONES } from './support';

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

  describe('Not done', () => {
    test('takes back two ticks of one day', () => {
      const twice = tickOn(tickOn(aChore(), '2027-01-06', '00:01'), '2027-01-06', '23:59');
      expect(twice.dueDate).toBe('2027-01-20');
      expect(standing(core.untick(twice, local('2027-01-06')), '2027-01-06')).toEqual(['due', '2027-01-06']);
    });

    test('leaves the tick of an earlier day its date', () => {
      const monthly = aChore({ recurrence: 'monthly', anchorDay: 31, dueDate: '2027-01-31' });
      const twice = tickOn(tickOn(monthly, '2027-01-31'), '2027-02-25');
      expect(core.untick(twice, local('2027-02-25')).dueDate).toBe('2027-02-28');
    });
  });
});
