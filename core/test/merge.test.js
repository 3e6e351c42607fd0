import { seedCount, seeded } from '../../test-support/chance';
import { aChore, aPerson, homeRecords, numbered } from '../../test-support/records';
import * as core from '../src';
import { homeOf, local, on, outcomeOf, ZONES } from './support';

const HOME = homeOf({});
const TODAY = '2027-01-06';
const HOUR = 3_600_000;
const START = Date.parse('2027-01-06T10:00Z');

const stored = (record) => JSON.parse(JSON.stringify(record));

/** As a program that knows only the spec's fields would write it. Some pass on what they don't know. */
const writtenWhole = (record, fields, now, passesFactsOn) =>
  stored({ ...record, ...fields, ...(!passesFactsOn && { facts: undefined }), updatedAt: now.toISOString() });

function editsOf(kind, chance) {
  const name = () => `Name ${chance.between(1, 3)}`;
  const day = () => core.shiftDay('2027-01-01', chance.between(0, 60));
  const revise = (fields) => (record, author) => core.revise(kind, record, fields(), author);
  const whole =
    (fields) =>
    (record, { now }) =>
      writtenWhole(record, fields(record), now);
  const common = [
    revise(() => ({ name: name() })),
    revise(() => ({ fromALaterRelease: chance.pick([name(), [1, 2], undefined]) })),
    whole(() => ({ name: name() })),
  ];
  const fates = [
    (record, author) => core.tombstoneOf(kind, record, author),
    (record, { now }) => core.revive(kind, record, now),
    whole(({ deleted }) => ({ deleted: !deleted })),
  ];
  const pause = revise(() => ({ pausedUntil: chance.pick([day(), undefined]) }));
  const edit = (fields) => (chore, author) => core.withEdits(HOME, chore, fields(), author);
  return {
    household: [...common, pause, pause],
    rooms: [...common, ...fates, pause, pause, revise(() => ({ sortOrder: chance.between(0, 3) }))],
    people: [
      ...common,
      ...fates,
      (person, author) => core.withPhone(person, chance.pick([true, false]), author),
    ],
    chores: [
      ...common,
      ...fates,
      ...Array(9).fill(core.tick),
      core.untick,
      (chore, author) => core.creditTo(chance.pick(['a', 'b']), chore, author),
      (chore, author) => core.withWho(chore, chance.pick([[], ['a'], ['b', 'a']]), author),
      core.doneYesterday,
      core.doneYesterday,
      (chore, author) => core.postpone(HOME, chore, 'tomorrow', author) ?? chore,
      core.deletedWithRoom,
      (chore, { now }) => core.cleanedUp(chore, now),
      edit(() => ({ recurrence: chance.pick(core.RECURRENCES) })),
      edit(() => ({ interval: chance.between(1, 3) })),
      edit(() => ({ weekdays: chance.pick([null, [3], [2, 5]]), nthWeekday: chance.pick([null, [1, 6]]) })),
      edit(() => ({ dueDate: day() })),
      edit(() => ({ note: name(), roomId: aChore().roomId })),
      whole(() => ({ dueDate: day(), prevDueDate: chance.pick([day(), null]) })),
    ],
  }[kind];
}

/** Every version that three devices hold as they edit one record and now and then hear from each other. */
function versionsOf(kind, seed) {
  const chance = seeded(seed);
  const { household, rooms, chores } = homeRecords({ Kitchen: ['Mop'] });
  const first = { household, rooms: rooms[0], chores: chores[0], people: aPerson() }[kind];
  const devices = [...'ABC'].map((id) => ({
    id,
    record: first,
    skew: chance.pick([-48, 0, 0, 9000]) * HOUR,
  }));
  let now = START;
  return numbered(seed % 5 === 0 ? 120 : 30).map(() => {
    const device = chance.pick(devices);
    // Standing still gives equal stamps.
    now += chance.pick([0, 0, 1, HOUR, 30 * HOUR]);
    const [before, author] = [device.record, { by: device.id, now: new Date(now + device.skew) }];
    if (chance.between(0, 3) === 0) device.record = core.merge(kind, before, chance.pick(devices).record);
    else if (device.last && chance.between(0, 4) === 0)
      device.record = core.takeBack(device.last, before, author.now);
    else
      device.last = {
        kind,
        before,
        after: (device.record = chance.pick(editsOf(kind, chance))(before, author)),
      };
    return core.KINDS[kind].schema.parse(stored(device.record));
  });
}

afterEach(() => setTimeZone('UTC'));

const merge = (a, b) => core.merge('chores', a, b);

test.each(Object.keys(core.KINDS))('merging %s is commutative, associative and idempotent', (kind) => {
  const merge = (a, b) => core.merge(kind, a, b);
  for (let seed = 1; seed <= seedCount(150); seed++) {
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
  const versions = numbered(40).map((_, seed) => versionsOf('chores', seed));
  const results = ZONES.map(
    (zone) => (setTimeZone(zone), versions.map((each) => each.slice(-8).reduce(merge))),
  );
  for (const result of results) expect(result).toEqual(results[0]);
});

describe('a record with only the spec’s fields', () => {
  const chore = aChore();
  const at = (time) => local('2027-01-06', time);
  const busy = core.revise('chores', core.tick(chore, on(TODAY)), { note: 'Gloves' }, on(TODAY, '12:00'));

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
    expect(core.revise('chores', odd, { name: odd.name }, on(TODAY))).toMatchObject({
      ...odd,
      updatedAt: expect.any(String),
    });
  });
});

test('of two ticks of one turn the later shows, and Not done takes back both', () => {
  const chore = aChore();
  const both = merge(
    core.tick(chore, on(TODAY, '10:00', 'A')),
    core.tick(chore, on('2027-01-07', '10:00', 'B')),
  );
  expect(both).toMatchObject({ lastDoneBy: 'B', dueDate: '2027-01-14', prevDueDate: TODAY });
  expect(core.untick(both, on('2027-01-07'))).toMatchObject({ lastDoneAt: null, dueDate: TODAY });
});

test('Not done spares another phone’s tick of an earlier turn', () => {
  const chore = aChore();
  const twice = [TODAY, '2027-01-13'].reduce((each, day) => core.tick(each, on(day, '10:00', 'B')), chore);
  const taken = core.untick(merge(core.tick(chore, on(TODAY, '11:00', 'A')), twice), on('2027-01-13'));
  expect([taken.dueDate, core.ticksOf(taken).map(({ by }) => by)]).toEqual(['2027-01-13', ['A', 'B']]);
});

test('Not done leaves the chore not done when someone else ticked it first that day', () => {
  const again = core.tick(core.tick(aChore(), on(TODAY, '09:00', 'A')), on(TODAY));
  expect(core.ticksTakenBack(again, on(TODAY)).map(({ by }) => by)).toEqual(['device', 'A']);
  expect(core.untick(again, on(TODAY))).toMatchObject({ dueDate: TODAY, lastDoneAt: null });
});

test('a rhythm and its interval change together', () => {
  const chore = aChore();
  const monthly = core.withEdits(HOME, chore, { recurrence: 'monthly' }, on(TODAY, '12:00'));
  const everyThird = core.withEdits(HOME, chore, { interval: 3 }, on(TODAY, '09:00', 'B'));
  expect(merge(monthly, everyThird)).toMatchObject({ recurrence: 'monthly', interval: 1 });
});

describe('a chore that has been ticked for eleven weeks', () => {
  const weeks = numbered(11).map((_, week) => core.shiftDay(TODAY, 7 * (week - 11)));
  const used = weeks.reduce((chore, day) => core.tick(chore, on(day)), aChore({ dueDate: weeks[0] }));
  const undo = (act) => (before) => {
    const after = act(before);
    return core.takeBack({ kind: 'chores', before, after }, after, local(TODAY));
  };

  test.each([
    ['ticks and Undos', undo((chore) => core.tick(chore, on(TODAY)))],
    ['ticks and Not dones', (chore) => core.untick(core.tick(chore, on(TODAY)), on(TODAY, '10:00', 'B'))],
    ['put-offs and Undos', undo((chore) => core.postpone(HOME, chore, 'skip', on(TODAY)))],
    ['moves and Undos', undo((chore) => core.withEdits(HOME, chore, { roomId: aChore().roomId }, on(TODAY)))],
  ])('has its history whole after a hundred %s', (_what, fiddle) => {
    const fiddled = merge(used, numbered(100).reduce(fiddle, used));
    expect([outcomeOf(fiddled), core.daysDone(fiddled, TODAY)]).toEqual([
      outcomeOf(used),
      [...weeks].reverse(),
    ]);
  });

  test('and after twenty put-offs', () => {
    const late = numbered(20).reduce((chore) => core.postpone(HOME, chore, 'skip', on(TODAY)), used);
    expect(core.daysDone(late, TODAY)).toHaveLength(11);
  });

  test('goes back to today on Not done when its ticks have pushed every earlier step out', () => {
    expect(
      core.untick(
        numbered(8).reduce((chore) => core.tick(chore, on(TODAY)), used),
        on(TODAY),
      ).dueDate,
    ).toBe(TODAY);
  });
});

test('after a tick by a clock a year ahead, a tick counts from today, and later changes count as later', () => {
  const ahead = core.tick(aChore({ recurrence: 'daily' }), on('2028-01-06'));
  const note = (text, time) => core.revise('chores', ahead, { note: text }, on(TODAY, time));
  expect([core.asOf(ahead, TODAY).dueDate, core.tick(ahead, on(TODAY)).dueDate]).toEqual([
    TODAY,
    '2027-01-07',
  ]);
  expect(merge(note('Z, earlier', '11:00'), note('Later', '12:00')).note).toBe('Later');
});

test.each([
  ['2027-01-08', 'done'],
  ['2027-01-09', 'due'],
])('a tick dated %s leaves the chore %s on 6 January, and is not erased', (day, state) => {
  const ticked = core.tick(aChore(), on(day));
  const renamed = core.withEdits(HOME, core.asOf(ticked, TODAY), { name: 'Swab' }, on(TODAY));
  expect([core.choreState(core.asOf(renamed, TODAY), TODAY), core.doneOn(renamed, day)]).toEqual([
    state,
    day,
  ]);
});

describe('what a later release adds', () => {
  const ticked = core.tick(aChore(), on(TODAY));
  const { stamp } = ticked.facts;
  const later = (photo, offset) => ({
    ...ticked,
    ...{ photo, helper: 'Sam', constructor: 1 },
    facts: {
      ...ticked.facts,
      stamps: { photo: stamp - offset },
      changes: { helper: [[stamp, 0, 'Sam']] },
      more: [1],
    },
  });

  test('is kept through edits and merges, and the later change to it wins', () => {
    const edited = core.withEdits(
      HOME,
      core.untick(core.choreSchema.parse(later('old', 2)), on(TODAY)),
      { name: 'Swab' },
      on(TODAY),
    );
    for (const merged of [
      merge(merge(ticked, edited), later('new', 1)),
      merge(later('new', 1), merge(edited, ticked)),
    ])
      expect(core.choreSchema.parse(stored(merged))).toMatchObject({
        ...{ name: 'Swab', photo: 'new', helper: 'Sam', constructor: 1 },
        facts: { more: [1], changes: { helper: expect.arrayContaining([[stamp, 0, 'Sam']]) } },
      });
  });

  test('is refused beyond 1,000 characters', () => {
    expect(
      [900, 1000].map((length) => core.choreSchema.safeParse(later('x'.repeat(length), 1)).success),
    ).toEqual([true, false]);
  });
});
