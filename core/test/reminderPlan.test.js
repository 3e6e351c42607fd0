import { dayOf, EMPTY_REMINDER_LOG, instantOn, planReminder, withMembership } from '../src';
import { homeOf, local } from './support';

const dueNow = homeOf({ Kitchen: ['Mop'] });
const plan = (input) => planReminder({ home: dueNow, time: '09:00', log: EMPTY_REMINDER_LOG, ...input });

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
    repeat: { everyDays: 7, time: '09:00' },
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

test('a clock that was a day ahead for a minute costs tomorrow no reminder', () => {
  const logs = ['2027-01-06', '2027-01-07'].reduce(
    (log, day) => plan({ log, now: local(day) }).log,
    EMPTY_REMINDER_LOG,
  );
  expect(plan({ log: logs, now: local('2027-01-06', '10:01') }).entry.at).toEqual(
    local('2027-01-07', '09:00'),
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

test('a background run keeps an entry for two hours after its time, unless nothing is due any more', () => {
  const pending = { at: local('2027-01-04', '09:00'), repeat: { everyDays: 1, time: '09:00' } };
  const entryAt = (time, input) =>
    plan({ pending, isUnattended: true, now: local('2027-01-06', time), ...input }).entry;
  const ticked = homeOf({ Kitchen: [{ dueDate: '2027-01-13' }] });
  expect(entryAt('10:59')).toBe('keep');
  expect([
    entryAt('11:00').at,
    entryAt('09:10', { isUnattended: false }).at,
    entryAt('09:10', { home: ticked }).at,
  ]).toEqual(['2027-01-07', '2027-01-07', '2027-01-13'].map((day) => local(day, '09:00')));
});

const everyDays = (input) => plan(input).entry.repeat?.everyDays;

test.each([
  ['08:00', '2027-01-06', 1],
  ['10:00', '2027-01-07', 1],
  ['08:00', '2027-01-07', 7],
  ['08:00', '2027-01-12', 7],
  ['08:00', '2027-01-13', undefined],
  ['10:00', '2027-01-13', 7],
  ['10:00', '2027-01-14', undefined],
])('at %s on 6 January, an entry for %s repeats every %s days', (time, dueDate, days) => {
  expect(everyDays({ home: homeOf({ Kitchen: [{ dueDate }] }), now: local('2027-01-06', time) })).toBe(days);
});

test.each([
  [{ recurrence: 'daily' }, 1],
  [{ recurrence: 'daily', interval: 2 }, undefined],
])('in a shared home with %j it repeats every %s days', (chore, days) => {
  const home = withMembership(homeOf({ Kitchen: [chore] }), { joinCode: 'ABCD2345' });
  expect(everyDays({ home, now: local('2027-01-06') })).toBe(days);
});

test.each([
  ['01:30', '2027-11-07T01:10-05:00'],
  ['02:30', '2027-03-14T03:10-04:00'],
])('a daily repeat at %s is not set at %s, when the system could still fire it that day', (time, now) => {
  expect(everyDays({ time, now: new Date(now) })).toBe(7);
});

test('the day of a repeat is spent, and the days between weekly ones are not', () => {
  const movedOn = (log, day) => dayOf(plan({ log, time: '18:00', now: local(day) }).entry.at);
  const daily = plan({ now: local('2027-01-06') }).log;
  const weekly = plan({
    home: homeOf({ Kitchen: [{ dueDate: '2027-01-09' }] }),
    now: local('2027-01-06'),
  }).log;
  expect([
    movedOn(daily, '2027-04-20'),
    movedOn(weekly, '2027-01-16'),
    movedOn(weekly, '2027-01-17'),
  ]).toEqual(['2027-04-21', '2027-01-17', '2027-01-17']);
});

test('a repeat that came a day early after a flight west has spent that day', () => {
  const { log } = plan({ now: local('2027-01-06', '10:00') });
  setTimeZone('Pacific/Honolulu');
  expect(dayOf(plan({ log, time: '18:00', now: local('2027-01-06', '11:00') }).entry.at)).toBe('2027-01-07');
});

test('an entry that the system holds spends its day even if the log has moved on', () => {
  const pending = { at: local('2027-01-05', '09:00'), repeat: { everyDays: 1, time: '09:00' } };
  expect(dayOf(plan({ pending, time: '18:00', now: local('2027-01-06') }).entry.at)).toBe('2027-01-07');
});
