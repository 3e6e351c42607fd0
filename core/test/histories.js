import { seeded } from '../../test-support/chance';
import { aPerson, numbered } from '../../test-support/records';
import * as core from '../src';
import { anchorFor, homeOf } from './support';

const HOUR = 3_600_000;
const START = Date.parse('2027-01-06T10:00Z');
/** Phones that are apart for longer can push a step off the list; docs/api.md states the bound. */
const MOST_ACTIONS_APART = 3;

export const mergeHomes = (home, other) =>
  core.resolveRecords(home, core.wholeHome(other), (local, record, kind) => ({
    record: local ? core.merge(kind, local.record, record) : record,
  }));

export const choreIn = (home) => core.recordsOf(home.chores)[0];

/** Each takes a home, its one chore as shown, an author and a number to choose by, and gives the changes. */
const editing = (fields) => (home, chore, author, n) =>
  core.editChore(home, chore.id, fields(n, home, author), author).changes;
const changing = (change) => (_home, chore, author) => ({ chores: [change(chore, author)] });
const nth = (list, n) => list[n % list.length];
const inDays = ({ now }, days) => core.shiftDay(core.dayOf(now), days);

export const ACTIONS = {
  tick: (home, chore, author) =>
    core.isFinished(chore)
      ? {}
      : { chores: [core.tick(chore, author, { doneBy: core.creditFor(home, chore, author.by) })] },
  doneBy: (_home, chore, author, n) => ({ chores: [core.creditTo(nth('ABCK', n), chore, author)] }),
  who: (home, chore, author, n) =>
    core.setWhoInRoom(home, chore.roomId, [...nth(['', 'K', 'CA', 'ABCK'], n)], author).changes,
  give: (home, chore, author, n) => core.giveTurn(home, chore.id, nth('ABC', n), author).changes,
  removePerson: (home, _chore, author, n) => core.removePerson(home, nth('ABCK', n), author).changes,
  yesterday: (home, chore, author) =>
    core.canBeDoneYesterday(home, chore, inDays(author, 0))
      ? { chores: [core.doneYesterday(chore, author)] }
      : {},
  notDone: changing(core.untick),
  putOff: (home, chore, author, n) =>
    core.moveChore(home, chore.id, { putOff: nth(['tomorrow', 'nextWeek', 'skip'], n) }, author).changes,
  spread: (home, _chore, author) => core.spreadOut(home, author).changes,
  move: editing((n, home) => ({ roomId: nth(core.liveRooms(home), n).id })),
  choose: editing((n, _home, author) => ({ dueDate: inDays(author, (n % 30) - 3) })),
  unit: editing((n) => ({ recurrence: nth(core.RECURRENCES, n) })),
  interval: editing((n) => ({ interval: 1 + (n % 3) })),
  keepTo: editing((n) => ({
    weekdays: nth([null, [3], [2, 5], [1, 2, 3, 4, 5]], n),
    nthWeekday: nth([null, [1, 6], [-1, 7]], n),
  })),
  pause: (home, chore, author, n) =>
    core.pause(home, nth([chore.roomId, undefined], n), inDays(author, 1 + (n % 9)), author).changes,
  resume: (home, chore, author, n) => core.resume(home, nth([chore.roomId, undefined], n), author).changes,
  remove: (home, chore, author) => core.deleteChore(home, chore.id, author).changes,
  removeRoom: (home, chore, author) =>
    core.liveRooms(home).length > 1 ? core.deleteRoom(home, chore.roomId, author).changes : {},
  /** By a program that knows only the spec's fields. */
  writeWhole: (
    _home,
    { facts, monthDay, weekdays, nthWeekday, seriesStart, who, ...fields },
    { now },
    n,
  ) => ({
    chores: [{ ...fields, name: `Name ${n}`, updatedAt: now.toISOString() }],
  }),
};

const OFTEN = [...Object.keys(ACTIONS), ...Array(6).fill('tick'), 'putOff', 'putOff', 'choose', 'unit'];

/** A random history of three phones and one chore. A line is an action, or the phones that then meet. */
export function historyOf(seed, { without = [] } = {}) {
  const chance = seeded(seed);
  const recurrence = chance.pick([...core.RECURRENCES, 'weekly', 'monthly']);
  const dueDate = chance.pick(['2027-01-06', '2026-12-31']);
  const chore = {
    recurrence,
    dueDate,
    anchorDay: anchorFor(recurrence, dueDate, chance.pick([true, false])),
    suggestionId: 'idea',
  };
  const people = [...'ABCK'].map((id) => aPerson({ id, name: id, phones: id === 'K' ? [] : [id] }));
  const home = core.commit(homeOf({ Kitchen: [{ ...chore, who: [...'ABC'] }], Hall: [], Shed: [] }), {
    people,
  });
  const skews = [0, 1, 2].map(() => (seed % 2) * chance.pick([-20, -1, 0, 20]) * HOUR);
  let now = START;
  const lines = numbered(chance.between(4, 30)).flatMap((_, index) => {
    const phone = chance.between(0, 2);
    now += chance.pick([60_000, HOUR, 24 * HOUR, 5 * 24 * HOUR]);
    const action = chance.pick(OFTEN.filter((name) => !without.includes(name)));
    const line = {
      phone,
      action,
      author: { by: 'ABC'[phone], now: new Date(now + skews[phone]) },
      n: chance.between(0, 999),
    };
    if ((index + 1) % MOST_ACTIONS_APART === 0) return [line, { meet: [0, 1, 2] }];
    return chance.between(0, 2) === 0 ? [line, { meet: [phone, chance.between(0, 2)] }] : line;
  });
  return { home, lines, chance, end: new Date(now + 21 * HOUR) };
}

/** What one line does to a phone's home. A phone whose chore is deleted brings it back instead, which has no Undo. */
function act(home, { action, author, n, willBeUndone }) {
  const chore = core.findChore(home, choreIn(home).id, core.dayOf(author.now));
  if (chore) return ACTIONS[action](home, chore, author, n) ?? {};
  if (willBeUndone) return {};
  const ids = new Set(core.deletedItems(home).map(({ id }) => id));
  return core.bringBack(home, ids, author.now).changes;
}

/** Plays the lines, and gives the home that all three end on. A line can also `undo` an earlier one. */
export function play(home, lines, watch) {
  const [phones, done] = [[home, home, home], new Map()];
  for (const line of lines) {
    if (line.meet) {
      const all = line.meet.map((phone) => phones[phone]).reduce(mergeHomes);
      for (const phone of line.meet) phones[phone] = all;
      continue;
    }
    const before = phones[line.phone];
    const changes = line.undo
      ? core.undo(before, done.get(line.undo), line.author.now).changes
      : act(before, line);
    done.set(line, core.editsIn(before, changes));
    phones[line.phone] = core.commit(before, changes);
    watch?.(line, before, phones[line.phone]);
  }
  return phones.reduce(mergeHomes);
}
