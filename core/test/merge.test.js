import { seeded } from '../../test-support/chance';
import { aChore, homeRecords, numbered } from '../../test-support/records';
import * as core from '../src';
import { homeOf, local, ZONES } from './support';

const { merge } = core;
const HOME = homeOf({});
const HOUR = 3_600_000;
const START = Date.parse('2027-01-06T10:00Z');

const SCHEMAS = { household: core.householdSchema, room: core.roomSchema, chore: core.choreSchema };
const stored = (record) => JSON.parse(JSON.stringify(record));

/** As a program that knows only the spec's fields would write it. Some pass on what they don't know. */
const writtenWhole = (record, fields, now, passesFactsOn) =>
  stored({ ...record, ...fields, ...(!passesFactsOn && { facts: undefined }), updatedAt: now.toISOString() });

function editsOf(kind, chance, device) {
  const name = () => `Name ${chance.between(1, 3)}`;
  const day = () => core.shiftDay('2027-01-01', chance.between(0, 60));
  const common = [
    (record, now) => core.revise(record, { name: name() }, now),
    (record, now) => writtenWhole(record, { name: name() }, now),
  ];
  const fates = [
    (record, now) => core.tombstoneOf(record, now),
    (record, now) => core.revive(record, now),
    (record, now) => writtenWhole(record, { deleted: !record.deleted }, now),
  ];
  const pause = (record, now) => core.revise(record, { pausedUntil: chance.pick([day(), undefined]) }, now);
  const edit = (fields) => (chore, now) => core.withEdits(chore, fields(), now);
  return {
    household: [...common, pause],
    room: [
      ...common,
      ...fates,
      pause,
      (room, now) => core.revise(room, { sortOrder: chance.between(0, 3) }, now),
    ],
    chore: [
      ...common,
      ...fates,
      ...Array(5).fill((chore, now) => core.tick(chore, device, now)),
      (chore, now) => core.untick(chore, device, now),
      (chore, now) => core.doneYesterday(chore, device, now),
      (chore, now) => core.postpone(HOME, chore, 'tomorrow', now) ?? chore,
      (chore, now) => core.tombstoneOf(chore, now, { by: device, yieldsTo: ['room'] }),
      core.cleanedUp,
      edit(() => ({ recurrence: chance.pick(core.RECURRENCES) })),
      edit(() => ({ interval: chance.between(1, 3) })),
      edit(() => ({ keepsWeekday: chance.pick([true, false]) })),
      edit(() => ({ dueDate: day() })),
      edit(() => ({ note: name(), roomId: aChore().roomId })),
      (chore, now) => writtenWhole(chore, { dueDate: day(), prevDueDate: chance.pick([day(), null]) }, now),
    ],
  }[kind];
}

/** Every version that three devices hold as they edit one record and now and then hear from each other. */
function versionsOf(kind, seed) {
  const chance = seeded(seed);
  const { household, rooms, chores } = homeRecords({ Kitchen: ['Mop'] });
  const first = { household, room: rooms[0], chore: chores[0] }[kind];
  const devices = [...'ABC'].map((id) => ({
    id,
    record: first,
    skew: chance.pick([-48, 0, 0, 9000]) * HOUR,
  }));
  let now = START;
  return numbered(30).map(() => {
    const device = chance.pick(devices);
    // Standing still gives equal stamps.
    now += chance.pick([0, 0, 1, HOUR, 30 * HOUR]);
    const edit = chance.pick(editsOf(kind, chance, device.id));
    if (chance.between(0, 3) === 0) device.record = merge(device.record, chance.pick(devices).record);
    else device.record = edit(device.record, new Date(now + device.skew));
    return SCHEMAS[kind].parse(stored(device.record));
  });
}

afterEach(() => setTimeZone('UTC'));

test.each(Object.keys(SCHEMAS))('merging a %s is commutative, associative and idempotent', (kind) => {
  for (let seed = 1; seed <= 250; seed++) {
    const [versions, chance] = [versionsOf(kind, seed), seeded(-seed)];
    for (let triple = 0; triple < 20; triple++) {
      const [a, b, c] = [0, 1, 2].map(() => chance.pick(versions));
      const both = merge(a, b);
      const laws = [
        [both, merge(b, a)],
        [merge(both, c), merge(a, merge(b, c))],
        [merge(both, a), both],
        [merge(a, stored(a)), a],
      ];
      for (const [left, right] of laws)
        if (!core.isSameData(left, right)) expect([seed, left]).toEqual([seed, right]);
    }
  }
});

test('every time zone merges alike', () => {
  const versions = numbered(40).map((_, seed) => versionsOf('chore', seed));
  const results = ZONES.map(
    (zone) => (setTimeZone(zone), versions.map((each) => each.slice(-8).reduce(merge))),
  );
  for (const result of results) expect(result).toEqual(results[0]);
});

describe('a record with only the spec’s fields', () => {
  const chore = aChore();
  const at = (time) => local('2027-01-06', time);
  const busy = core.revise(core.tick(chore, 'A', at('10:00')), { note: 'Gloves' }, at('12:00'));

  test.each([false, true])('wins whole if it is the latest (facts passed on: %s)', (passesFactsOn) => {
    const whole = writtenWhole(busy, { ...chore, name: 'Sweep' }, at('13:00'), passesFactsOn);
    expect([merge(busy, whole), merge(whole, busy)]).toEqual([whole, whole]);
  });

  test('replaces what came before it, and not what came after', () => {
    const merged = merge(busy, writtenWhole(chore, { name: 'Sweep' }, at('11:00')));
    expect(merged).toMatchObject({ name: 'Sweep', note: 'Gloves', lastDoneAt: null });
  });

  test('keeps its dates through any other edit, even those that no rule here would give', () => {
    const odd = aChore({
      recurrence: 'monthly',
      anchorDay: 1,
      dueDate: '2027-03-09',
      prevDueDate: '2027-06-01',
      lastDoneAt: '2027-01-05T23:30:00.000Z',
      lastDoneBy: 'B',
    });
    expect(core.revise(odd, { name: odd.name }, at('10:00'))).toMatchObject({
      ...odd,
      updatedAt: expect.any(String),
    });
  });
});

test('of two ticks of one cycle the later shows, and taking it back leaves the other', () => {
  const chore = aChore();
  const [early, late] = [
    core.tick(chore, 'A', local('2027-01-06')),
    core.tick(chore, 'B', local('2027-01-07')),
  ];
  const both = merge(early, late);
  expect(both).toMatchObject({ lastDoneBy: 'B', dueDate: '2027-01-14', prevDueDate: '2027-01-06' });
  expect(core.untick(both, 'B', local('2027-01-07'))).toMatchObject({
    lastDoneBy: 'A',
    dueDate: '2027-01-13',
  });
});

test('a rhythm and its interval change together', () => {
  const chore = aChore();
  const monthly = core.withEdits(chore, { recurrence: 'monthly' }, local('2027-01-06', '12:00'));
  const everyThird = core.withEdits(chore, { interval: 3 }, local('2027-01-06', '09:00'));
  expect(merge(monthly, everyThird)).toMatchObject({ recurrence: 'monthly', interval: 1 });
});

test('ticking and taking back again and again pushes no other tick out', () => {
  const lastWeek = core.tick(aChore({ dueDate: '2026-12-30' }), 'A', local('2026-12-30'));
  const now = local('2027-01-06');
  const fiddled = numbered(20).reduce((chore) => core.untick(core.tick(chore, 'A', now), 'A', now), lastWeek);
  expect(fiddled).toMatchObject({ dueDate: '2027-01-06', lastDoneAt: lastWeek.lastDoneAt });
});

test('Not done gives the date back when its ticks have pushed all the earlier ones out', () => {
  const lastWeek = core.tick(aChore({ dueDate: '2026-12-30' }), 'A', local('2026-12-30'));
  const now = local('2027-01-06');
  const often = numbered(6).reduce((chore) => core.tick(chore, 'A', now), lastWeek);
  expect(core.untick(often, 'A', now).dueDate).toBe('2027-01-06');
});

test('after a tick by a clock a year ahead, Not done puts it right, and later changes count as later', () => {
  const ahead = core.tick(aChore({ recurrence: 'daily' }), 'A', local('2028-01-06'));
  const mended = core.untick(ahead, 'A', local('2027-01-06'));
  const note = (text, time) => core.revise(mended, { note: text }, local('2027-01-06', time));
  expect([mended.dueDate, core.tick(mended, 'A', local('2027-01-06')).dueDate]).toEqual([
    '2027-01-06',
    '2027-01-07',
  ]);
  expect(merge(note('Z, earlier', '11:00'), note('Later', '12:00')).note).toBe('Later');
});
