import { seeded } from '../../test-support/chance';
import { nextId } from '../../test-support/records';
import * as core from '../src';
import { choresOf, contextAt, homeOf, local, named, on, ZONES } from './support';

const [TUE_FRI, MON_TO_FRI] = [{ weekdays: [2, 5] }, { weekdays: [1, 2, 3, 4, 5] }];
const FORTNIGHTLY = { weekdays: [4], interval: 2 };
const monthlyOn = (week, weekday, interval = 1) => ({
  recurrence: 'monthly',
  nthWeekday: [week, weekday],
  interval,
});
const full = (day) => (day.length === 5 ? `2027-${day}` : day);

afterEach(() => setTimeZone('UTC'));

/** One chore in a home of its own, worked as the app's actions work it. Days in 2027 can leave the year off. */
function aChore(fields, due, rooms = { Kitchen: [] }) {
  let home = homeOf(rooms);
  const apply = ({ changes, problems }) => {
    expect(problems).toBeUndefined();
    home = core.commit(home, changes);
    return self;
  };
  const chore = () => core.choreSchema.parse(JSON.parse(JSON.stringify(choresOf(home)[0])));
  const self = {
    chore,
    home: () => home,
    due: () => core.dueOn(home, chore()),
    shown: () => self.due().slice(5),
    late: (day) => core.daysLate(home, chore(), full(day)),
    state: (day) => core.stateIn(home, chore(), full(day)),
    tick: (day) =>
      apply({
        changes: { chores: [core.tick(chore(), on(full(day)), core.tickTerms(home, chore(), full(day)))] },
      }),
    putOff: (day, putOff) => apply(core.moveChore(home, chore().id, { putOff }, on(full(day)))),
    edit: (day, edited) => apply(core.editChore(home, chore().id, edited, on(full(day)))),
    pause: (day, until, roomId) => apply(core.pause(home, roomId, full(until), on(full(day)))),
  };
  const draft = { ...core.blankChoreDraft(core.liveRooms(home)[0].id, full(due)), name: 'Bins', ...fields };
  return apply(core.addChores(home, [draft], contextAt(local('2027-01-01'))));
}

describe.each(ZONES)('in %s', (zone) => {
  beforeEach(() => setTimeZone(zone));

  test.each([
    [TUE_FRI, '01-05', ['01-04', '01-08'], ['01-08', '01-12']],
    [TUE_FRI, '01-05', ['01-05', '01-08'], ['01-08', '01-12']],
    [TUE_FRI, '01-05', ['01-07'], ['01-12']],
    [{ weekdays: [2, 4] }, '01-05', ['01-06'], ['01-07']],
    [MON_TO_FRI, '01-08', ['01-08'], ['01-11']],
    [FORTNIGHTLY, '01-14', ['01-26'], ['01-28']],
    [FORTNIGHTLY, '01-14', ['01-27'], ['02-11']],
    [{ weekdays: [7, 6], interval: 2 }, '01-09', ['01-09', '01-10', '01-23'], ['01-10', '01-23', '01-24']],
    [{ weekdays: [7], interval: 4 }, '01-03', ['01-05'], ['01-31']],
    [monthlyOn(1, 6), '02-06', ['02-06', '03-06', '04-03', '05-01'], ['03-06', '04-03', '05-01', '06-05']],
    [monthlyOn(-1, 7), '01-31', ['01-31', '02-28'], ['02-28', '03-28']],
  ])('%j due %s, ticked on %j, is next on %j', (fields, due, days, expected) => {
    const bins = aChore(fields, due);
    expect(days.map((day) => bins.tick(day).shown())).toEqual(expected);
  });

  test('a skip leads to the next set day, even from its eve', () => {
    expect([
      aChore(MON_TO_FRI, '01-08').putOff('01-08', 'skip').shown(),
      aChore(TUE_FRI, '01-05').putOff('01-07', 'skip').shown(),
    ]).toEqual(['01-11', '01-08']);
  });

  test('a new turn replaces a missed one, and an every-day chore is never late', () => {
    const [bins, dishes] = [aChore(TUE_FRI, '01-05'), aChore({ recurrence: 'daily' }, '01-05')];
    expect([
      bins.late('01-07'),
      bins.late('01-08'),
      bins.state('01-08'),
      dishes.late('02-07'),
      dishes.state('02-07'),
    ]).toEqual([2, 0, 'due', 0, 'due']);
    expect(aChore({ recurrence: 'daily', interval: 2 }, '01-05').late('02-07')).toBe(33);
  });

  test.each([
    [FORTNIGHTLY, '05-06', '05-07', '05-20'],
    [FORTNIGHTLY, '05-06', '05-13', '05-27'],
    [monthlyOn(1, 6, 2), '02-06', '02-13', '04-03'],
    [monthlyOn(1, 6, 2), '02-06', '03-06', '05-01'],
  ])('%j due %s, with Next due set to %s and ticked then, is next on %s', (fields, due, moved, next) => {
    expect(
      aChore(fields, due)
        .edit('01-06', { dueDate: full(moved) })
        .tick(moved)
        .shown(),
    ).toBe(next);
  });

  test.each([
    ['2027-01-31', [[-1, 7]]],
    ['2027-02-06', [[1, 6]]],
    ['2027-01-23', [[4, 6]]],
    [
      '2027-02-28',
      [
        [4, 7],
        [-1, 7],
      ],
    ],
  ])('%s can be kept to %j', (day, choices) => expect(core.nthWeekdaysOf(day)).toEqual(choices));

  test.each([
    ['stays if it is one of them', {}, '01-05', null, TUE_FRI, 'due 01-05'],
    ['moves to the first of them from today', {}, '01-04', null, TUE_FRI, 'upcoming 01-08'],
    ['is the next of them after a tick', {}, '01-05', '01-05', TUE_FRI, 'done 01-08'],
    ['is not in the past after a tick', {}, '01-03', '01-03', { weekdays: [1, 4] }, 'done 01-07'],
    ['stays in its fortnight', { interval: 2 }, '01-05', '01-05', { weekdays: [2] }, 'done 01-19'],
    [
      'stays for a done monthly chore',
      { recurrence: 'monthly' },
      '2026-12-28',
      '2026-12-29',
      { nthWeekday: [-1, 4] },
      'done 01-28',
    ],
    ['stays when they are switched off', TUE_FRI, '01-05', '01-05', { weekdays: null }, 'done 01-08'],
  ])('with new set days on 6 January, the date %s', (_what, fields, due, ticked, edited, result) => {
    const bins = aChore(fields, due);
    if (ticked) bins.tick(ticked);
    bins.edit('01-06', edited);
    expect(`${bins.state('01-06')} ${bins.shown()}`).toBe(result);
  });

  describe('a pause', () => {
    test('brings a chore back on its first set day, which an early tick then answers', () => {
      const bins = aChore({ weekdays: [2] }, '02-16').pause('02-15', '02-28');
      expect([bins.shown(), bins.state('02-28'), bins.late('03-02')]).toEqual(['03-02', 'upcoming', 0]);
      expect(bins.tick('02-28').shown()).toBe('03-09');
    });

    test('shows one date, which a note doesn’t change, and from which set days start', () => {
      const mop = aChore({ interval: 2 }, '01-06').pause('01-06', '01-30').edit('01-07', { note: 'Hot' });
      expect([mop.shown(), mop.chore().dueDate]).toEqual(['01-30', '2027-01-06']);
      expect(mop.edit('01-07', { weekdays: [6] }).shown()).toBe('01-30');
    });

    test.each(['04-01', '02-10'])('leaves a chore that is moved out on %s due, and not late', (day) => {
      const mow = aChore({}, '01-16', { Garden: [], Kitchen: [] });
      mow
        .pause('01-16', '04-01', mow.chore().roomId)
        .edit(day, { roomId: named(mow.home().rooms, 'Kitchen').id });
      expect([mow.state(day), mow.late(day)]).toEqual(['due', 0]);
    });

    test('of a room is refused, and not offered Resume, where the home’s covers it', () => {
      const mow = aChore({}, '01-06');
      const { roomId } = mow.chore();
      const home = mow.pause('01-06', '01-10', roomId).pause('01-06', '01-20').home();
      expect([
        core.canResume(home, roomId, '2027-01-06'),
        core.pause(home, roomId, '2027-01-15', on('2027-01-06')).problems.until.kind,
      ]).toEqual([false, 'homeIsPaused']);
      expect(core.canResume(mow.pause('01-06', '01-21', roomId).home(), roomId, '2027-01-06')).toBe(true);
    });
  });

  test.each([
    TUE_FRI,
    MON_TO_FRI,
    FORTNIGHTLY,
    { weekdays: [6, 7], interval: 3 },
    { weekdays: [7, 1], interval: 2 },
    monthlyOn(1, 6),
    monthlyOn(4, 3, 2),
    monthlyOn(-1, 7, 5),
  ])('ten years of %j follow a plain walk through the calendar', (fields) => {
    const { weekdays, nthWeekday, interval = 1 } = fields;
    const chance = seeded(zone.length + interval + (weekdays ?? nthWeekday)[0]);

    // The walk knows only that days follow each other, and shares nothing with the rules.
    const days = [];
    for (
      let [date, weekday, week, month, count] = [new Date('2027-01-04T00:00Z'), 1, 0, 0, 0];
      count < 4100;
      count++
    ) {
      const next = new Date(date.getTime() + 86_400_000);
      const isLast = new Date(date.getTime() + 7 * 86_400_000).getUTCMonth() !== date.getUTCMonth();
      const isNth =
        nthWeekday && (nthWeekday[0] < 0 ? isLast : Math.ceil(date.getUTCDate() / 7) === nthWeekday[0]);
      const isSet = weekdays
        ? week % interval === 0 && weekdays.includes(weekday)
        : month % interval === 0 && weekday === nthWeekday[1] && isNth;
      days.push({ day: date.toISOString().slice(0, 10), isSet });
      [date, week, weekday, month] = [
        next,
        week + Number(weekday === 7),
        (weekday % 7) + 1,
        month + Number(next.getUTCDate() === 1),
      ];
    }
    const setFrom = (index) => (days[index].isSet ? index : setFrom(index + 1));

    let [due, pauseEnd] = [setFrom(0), 0];
    const shown = () => (due >= pauseEnd ? due : setFrom(pauseEnd));
    const bins = aChore(fields, days[due].day);
    for (
      let today = 0;
      today < 3653;
      today = Math.max(today, shown() + chance.pick([-3, -1, 0, 0, 0, 1, 2, 6, 13, 30]))
    ) {
      const { day } = days[today];
      const act = chance.weighted([
        [8, 'tick'],
        [2, 'skip'],
        [2, 'tomorrow'],
        [1, 'pause'],
      ]);
      if (act === 'pause') bins.pause(day, days[(pauseEnd = today + chance.between(1, 30))].day);
      else if (act === 'tick') {
        const answered = pauseEnd > today ? due : shown();
        const coversTomorrow =
          today > answered && days[today + 1].isSet && !days[today].isSet && !days[today - 1].isSet;
        due = setFrom(Math.max(today, answered) + (coversTomorrow ? 2 : 1));
        bins.tick(day);
      } else {
        const skipped = setFrom(Math.max(today, shown()) + 1);
        due = act === 'skip' ? skipped : today + 1 > shown() && today + 1 !== skipped ? today + 1 : due;
        bins.putOff(day, act);
      }
      expect([day, act, bins.due()]).toEqual([day, act, days[shown()].day]);
    }
  });
});

describe('Today’s coming days', () => {
  const DAILY = { recurrence: 'daily' };
  const read = (home) =>
    core
      .planOfDay(home, '2027-01-06')
      .coming.map(
        ({ day, chores, back }) => `${day.slice(8)} ${[...chores, ...back].map(({ name }) => name)}`,
      );

  test('have all that each day will bring', () => {
    const home = homeOf({
      Kitchen: [
        { name: 'Wipe', ...DAILY },
        { name: 'Dishes', ...DAILY, dueDate: '2026-12-01' },
        { name: 'Mop', dueDate: '2027-01-07' },
        { name: 'Bins', anchorDay: 2, weekdays: [2, 5], dueDate: '2027-01-08' },
      ],
    });
    expect(read(home)).toEqual([
      '07 Mop,Dishes,Wipe',
      '08 Bins,Dishes,Wipe',
      '09 Dishes,Wipe',
      '10 Dishes,Wipe',
      '11 Dishes,Wipe',
      '12 Bins,Dishes,Wipe',
    ]);
  });

  test('leave out what a pause holds back', () => {
    const ticked = {
      lastDoneAt: local('2027-01-06').toISOString(),
      prevDueDate: '2027-01-06',
      dueDate: '2027-01-07',
    };
    const chores = [
      { name: 'Water', ...DAILY, ...ticked },
      { name: 'Mow', dueDate: '2027-01-08' },
    ];
    expect(read(homeOf({ Garden: { pausedUntil: '2027-01-11', chores } }))).toEqual([
      '11 Mow,Water',
      '12 Water',
    ]);
  });
});

describe('Spread out', () => {
  const many = (fields, count = 6) => Array.from({ length: count }, () => ({ id: nextId(), ...fields }));

  test('keeps to the days that were chosen, for chores that come weekly or less often, and leaves set days alone', () => {
    const home = homeOf({
      Kitchen: [
        ...many({ name: 'Weekly' }),
        ...many({ name: 'Monthly', recurrence: 'monthly', suggestionId: 'idea' }),
        ...many({ name: 'Often', recurrence: 'daily', interval: 3 }),
        { name: 'Bins', anchorDay: 3 },
        { name: 'Market', recurrence: 'monthly', nthWeekday: [1, 3], suggestionId: 'idea' },
      ],
    });
    const spread = choresOf(core.commit(home, core.spreadOut(home, on('2027-01-06'), [6, 7]).changes));
    const weekdaysOf = (name) =>
      [
        ...new Set(
          spread.filter((chore) => chore.name === name).map(({ dueDate }) => core.weekdayOf(dueDate)),
        ),
      ].sort();
    expect(['Weekly', 'Monthly', 'Often', 'Bins', 'Market'].map(weekdaysOf)).toEqual([
      [6, 7],
      [6],
      [3, 4, 5],
      [3],
      [3],
    ]);
  });

  test('is offered for the pile that a pause ends on, and not for as many that came due by themselves', () => {
    const pile = (pausedUntil) =>
      homeOf({ Kitchen: { pausedUntil, chores: many({ lastDoneAt: '2026-12-30T10:00:00.000Z' }, 9) } });
    expect([
      core.isWorthSpreading(pile('2027-01-20'), '2027-01-20'),
      core.isWorthSpreading(pile(), '2027-01-20'),
    ]).toEqual([true, false]);
  });
});

test.each([
  ['paused', { pausedUntil: '2027-04-01' }, '2027-01-06', undefined],
  ['not yet under way', {}, '2027-03-01', undefined],
  ['due', {}, '2027-01-06', { everyDays: 1, time: '09:00' }],
])(
  'in a shared home whose every-day chore is %s, the reminder’s repeat fits',
  (_what, room, dueDate, repeat) => {
    const home = homeOf({
      Kitchen: ['Mop'],
      Garden: { ...room, chores: [{ recurrence: 'daily', dueDate }] },
    });
    const input = {
      home: core.withMembership(home, { joinCode: 'ABCD2345' }),
      time: '09:00',
      log: core.EMPTY_REMINDER_LOG,
      now: local('2027-01-06'),
    };
    expect(core.planReminder(input).entry).toMatchObject({ dueCount: repeat ? 2 : 1, repeat });
  },
);
