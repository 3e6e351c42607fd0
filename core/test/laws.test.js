import { seedCount } from '../../test-support/chance';
import * as core from '../src';
import { choreIn, historyOf, mergeHomes, play } from './histories';
import { outcomeOf } from './support';

// The four laws of docs/architecture.md. Odd seeds have clocks that are up to 20 hours out.

function forEachHistory(check, options) {
  for (let seed = 1; seed <= seedCount(150); seed++) {
    try {
      check(historyOf(seed, options));
    } catch (error) {
      throw Object.assign(error, { message: `Seed ${seed}: ${error.message}` });
    }
  }
}

const datesOf = (home) => [choreIn(home).dueDate, choreIn(home).prevDueDate];

/** All that a phone shows. */
const shown = (home) => ({
  chore: outcomeOf(choreIn(home)),
  days: core.ticksOf(choreIn(home)).slice(0, 9).map(core.dayOfTick),
  turns: core.takerIdsOf(home, choreIn(home)),
  doers: core
    .ticksOf(choreIn(home))
    .slice(0, 9)
    .map(({ doneBy }) => doneBy),
  rooms: core.recordsOf(home.rooms).map(outcomeOf),
  pausedUntil: home.household.record.pausedUntil,
});

test('a button leads to the date on it, and no copy that its phone had seen changes that', () =>
  forEachHistory(({ home, lines }) => {
    const seen = [[home], [home], [home]];
    play(home, lines, ({ phone, action, author, n }, before, after) => {
      const today = core.dayOf(author.now);
      const chore = core.findChore(before, choreIn(before).id, today);
      const promises = {
        tick: () => core.nextDueDate(core.rhythmOf(chore), chore.dueDate, today),
        putOff: () =>
          core
            .postponements(before, chore, today)
            .find(({ kind }) => kind === ['tomorrow', 'nextWeek', 'skip'][n % 3])?.day,
        choose: () => core.shiftDay(today, (n % 30) - 3),
      };
      const promised = chore && promises[action]?.();
      if (promised) expect(choreIn(after).dueDate).toBe(promised);
      if (action === 'writeWhole') return;
      for (const old of seen[phone].slice(-6))
        expect(datesOf(mergeHomes(after, old))).toEqual(datesOf(after));
      seen[phone].push(after);
    });
  }));

test('an action and its Undo change nothing, whenever the phones meet', () =>
  forEachHistory(({ home, lines, chance }) => {
    // Phones that were about to meet may also do so between the two.
    const index = chance.pick(lines.flatMap((line, at) => (line.meet ? [] : at)));
    const { phone, author } = lines[index];
    const meeting = lines
      .slice(index + 1, index + 2)
      .filter(({ meet }) => meet && chance.pick([true, false]));
    const action = chance.pick([
      'tick',
      'yesterday',
      'putOff',
      'spread',
      'move',
      'pause',
      'resume',
      'remove',
      'removeRoom',
      'doneBy',
      'who',
      'give',
      'removePerson',
    ]);
    const detour = {
      willBeUndone: true,
      phone,
      action,
      author: { ...author, now: new Date(author.now.getTime() + 1000) },
      n: chance.between(0, 999),
    };
    const undo = { phone, undo: detour, author: { ...author, now: new Date(author.now.getTime() + 2000) } };
    const [head, tail] = [lines.slice(0, index + 1), lines.slice(index + 1)];
    expect(shown(play(home, [...head, detour, ...meeting, undo, ...tail]))).toEqual(shown(play(home, lines)));
  }));

test('a tick ends its turn, and stays in the history until that very tick is taken back', () =>
  forEachHistory(({ home, lines, chance, end }) => {
    const ticks = new Map();
    let isTicked;
    const last = { phone: chance.between(0, 2), action: 'tick', author: { by: 'D', now: end } };
    const result = play(home, [...lines, last], (line, before, after) => {
      const [had, has] = [before, after].map((each) => core.ticksOf(choreIn(each)));
      const isIn = (list) => (tick) => list.some(({ id }) => id === tick.id);
      // Writing a record whole replaces what came before it.
      if (line.action === 'writeWhole')
        ticks.set('origin', Math.max(ticks.get('origin') ?? 0, line.author.now.getTime()));
      else for (const tick of has) if (!isIn(had)(tick)) ticks.set(tick.id, tick.stamp);
      if (line.action === 'notDone') for (const tick of had) if (!isIn(has)(tick)) ticks.delete(tick.id);
      isTicked = has.some(({ by }) => by === 'D') && choreIn(after).recurrence !== 'once';
    });
    const chore = choreIn(result);
    const newest = [...ticks]
      .filter(([, stamp]) => stamp > (ticks.get('origin') ?? 0))
      .sort((a, b) => b[1] - a[1])
      .slice(0, 8);
    expect(core.ticksOf(chore).map(({ id }) => id)).toEqual(expect.arrayContaining(newest.map(([id]) => id)));
    if (isTicked && chore.recurrence !== 'once') expect(chore.dueDate > core.dayOf(end)).toBe(true);
  }));

test('a chore rests no longer than someone said, and is deleted only if someone deleted or finished it', () =>
  forEachHistory(({ home, lines }) => {
    const said = [];
    const result = play(home, lines, (line, before, after) =>
      said.push({ ...line, before: choreIn(before), after: choreIn(after) }),
    );
    const chore = choreIn(result);

    // Either someone saw this very date, or it is one turn of the present rhythm on from a tick.
    const longestTurn = Math.ceil(core.periodOf(chore)) + (core.countsInMonths(chore.recurrence) ? 38 : 6);
    const ticks = said.filter(
      ({ before, after }) =>
        after.prevDueDate && (after.lastDoneAt !== before.lastDoneAt || after.dueDate !== before.dueDate),
    );
    const countsFrom = ({ after, author }) =>
      core.laterDay(core.dayOf(author.now), after.recurrence === chore.recurrence ? after.prevDueDate : '');
    const isSaid = [choreIn(home), ...said.map(({ after }) => after)].some(
      ({ dueDate }) => dueDate === chore.dueDate,
    );
    expect(
      isSaid || ticks.some((tick) => core.daysBetween(countsFrom(tick), chore.dueDate) <= longestTurn),
    ).toBe(true);

    const isMeant =
      said.some(({ after }) => after.deleted) ||
      (chore.recurrence === 'once' &&
        said.some(({ before, after }) => core.isFinished(after) && !core.isFinished(before)));
    if (chore.deleted || core.isFinished(chore)) expect(isMeant).toBe(true);
  }));
