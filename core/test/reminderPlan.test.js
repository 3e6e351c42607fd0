import { dayOf, EMPTY_REMINDER_LOG, instantOn, planReminder } from '../src';
import { homeOf, local } from './support';

const dueNow = homeOf({ Kitchen: ['Mop'] });
const plan = (input) =>
  planReminder({ home: dueNow, time: '09:00', log: EMPTY_REMINDER_LOG, pendingAt: null, ...input });

beforeEach(() => setTimeZone('America/New_York'));

test('nothing is planned when it is off, or with no chore ahead', () => {
  const now = local('2027-01-06');
  const finished = { recurrence: 'once', lastDoneAt: now.toISOString(), prevDueDate: '2027-01-06' };
  expect(plan({ now, time: null }).entry).toBeNull();
  expect(plan({ now, home: homeOf({ Kitchen: [finished, { deleted: true }] }) }).entry).toBeNull();
});

test('app stays closed: the entry is for the first day with something due, and counts that day', () => {
  const home = homeOf({
    Hall: [{ dueDate: '2027-01-10' }],
    Kitchen: [{ dueDate: '2027-01-09' }, { dueDate: '2027-01-09' }],
  });
  expect(plan({ home, now: local('2027-01-06') }).entry).toEqual({
    at: local('2027-01-09', '09:00'),
    dueCount: 2,
    roomNames: ['Kitchen'],
  });
});

test('moved time: a day that has had its reminder gets no other', () => {
  const { log } = plan({ now: local('2027-01-06', '08:00') });
  expect(plan({ log, time: '18:00', now: local('2027-01-06', '10:00') }).entry.at).toEqual(
    local('2027-01-07', '18:00'),
  );
  expect(plan({ log, time: '18:00', now: local('2027-01-06', '08:30') }).entry.at).toEqual(
    local('2027-01-06', '18:00'),
  );
});

test('skipped hour: it fires once, just after', () => {
  const { entry, log } = plan({ time: '02:30', now: local('2027-03-14', '00:10') });
  expect(entry.at.toISOString()).toBe('2027-03-14T07:00:00.000Z');
  expect(dayOf(plan({ time: '02:30', log, now: local('2027-03-14', '03:05') }).entry.at)).toBe('2027-03-15');
});

test.each([
  ['America/Santiago', '2027-09-05', '00:30', '01:00'],
  ['America/Nuuk', '2027-03-27', '23:30', '22:59'],
])('a skip at the edge of the day in %s keeps it on that day', (zone, day, time, expected) => {
  setTimeZone(zone);
  expect(instantOn(day, time)).toEqual(local(day, expected));
});

test('repeated hour: none more that day', () => {
  const { log } = plan({ time: '01:30', now: local('2027-11-07', '00:10') });
  expect(dayOf(plan({ time: '01:30', log, now: new Date('2027-11-07T01:10-05:00') }).entry.at)).toBe(
    '2027-11-08',
  );
});

test('flying west adds no second', () => {
  const { log } = plan({ now: local('2027-01-06', '08:00') });
  setTimeZone('Pacific/Honolulu');
  expect(plan({ log, now: local('2027-01-06', '07:00') }).entry.at).toEqual(local('2027-01-07', '09:00'));
});

test('an undelivered entry is kept for two hours, unless nothing is due any more', () => {
  const pendingAt = local('2027-01-06', '09:00');
  const ticked = homeOf({ Kitchen: [{ dueDate: '2027-01-13' }] });
  expect(plan({ pendingAt, now: local('2027-01-06', '10:59') }).entry).toBe('keep');
  expect(plan({ pendingAt, now: local('2027-01-06', '11:00') }).entry.at).toEqual(
    local('2027-01-07', '09:00'),
  );
  expect(plan({ pendingAt, home: ticked, now: local('2027-01-06', '09:10') }).entry.at).toEqual(
    local('2027-01-13', '09:00'),
  );
});
