import * as fc from 'fast-check';
import { aChore, wellUsed } from '../../test-support/records';
import * as core from '../src';
import { homeWith, on } from './support';

const TODAY = '2027-01-06';
const stored = (value) => JSON.parse(JSON.stringify(value));
const used = stored(core.doneYesterday(core.tick(wellUsed(aChore()), on(TODAY)), on(TODAY)));
const withFacts = (facts) => ({ ...used, facts: { ...used.facts, ...facts } });
const [[step], [tick]] = [used.facts.steps, used.facts.ticks];

test.each([
  ['a step of no known kind', withFacts({ steps: [[step[0], 0, ['hourly', 1, 2]]] }), 'facts.steps'],
  ['a step beyond the calendar', withFacts({ steps: [[step[0], 0, ['putOff', 1, 1e9]]] }), 'facts.steps'],
  ['too many steps', withFacts({ steps: Array(9).fill(step) }), 'facts.steps'],
  ['too many ticks', withFacts({ ticks: Array(1e6).fill(tick) }), 'facts.ticks'],
  ['a tick with a date as text', withFacts({ ticks: [[tick[0], 0, [TODAY]]] }), 'facts.ticks'],
  ['corrections of corrections', withFacts({ ticks: [[...tick.slice(0, 6), [tick]]] }), 'facts.ticks'],
  ['an earlier room that is no id', withFacts({ changes: { roomId: [[1, 0, null]] } }), 'facts.changes'],
  [
    'earlier values of a field with no Undo',
    withFacts({ changes: { name: [[1, 0, 'Mop']] } }),
    'facts.changes',
  ],
  ['no set days', { ...used, weekdays: [] }, 'weekdays'],
  ['an eighth day', { ...used, weekdays: [2, 8] }, 'weekdays.1'],
  ['a day twice', { ...used, weekdays: [2, 2] }, 'weekdays'],
  ['a fifth Saturday', { ...used, nthWeekday: [5, 6] }, 'nthWeekday.0'],
  ['a large unknown field', { ...used, photo: 'x'.repeat(1e6) }, ''],
  ['a large unknown fact', withFacts({ more: Array(1000).fill(1) }), ''],
])('%s is refused by name', (_what, chore, path) => {
  expect(core.choreSchema.safeParse(chore).error.issues[0].path.join('.')).toBe(path);
});

const pathsIn = (value, path = []) =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap((key) => [[...path, key], ...pathsIn(value[key], [...path, key])])
    : [];

test('whatever is put anywhere in a chore, it is refused, or can be shown, changed, merged and read again', () => {
  const odd = fc.oneof(
    fc.constantFrom(
      null,
      0,
      1,
      -1,
      7,
      199,
      [],
      {},
      'once',
      'chosen',
      'rhythm',
      -719_528,
      2_932_896,
      -62_167_219_200_000,
      253_402_300_799_999,
    ),
    fc.constantFrom('0000-01-01', '9999-12-31', '0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z'),
    fc.jsonValue({ maxDepth: 2 }),
  );
  setTimeZone('America/New_York');
  let accepted = 0;
  const property = fc.property(fc.constantFrom(...pathsIn(used)), odd, (path, value) => {
    const sent = stored(used);
    path.slice(0, -1).reduce((part, key) => part[key], sent)[path.at(-1)] = value;
    const chore = core.choreSchema.safeParse(stored(sent)).data;
    if (!chore) return;
    accepted++;
    const home = homeWith(chore);
    const { due, doneToday, coming } = core.planOfDay(home, TODAY);
    expect(due.length + doneToday.length + coming.length).toBeLessThan(2);
    for (const day of core.daysDone(chore, TODAY)) core.daySchema.parse(day);
    const results = [
      ...[core.tick, core.untick, core.doneYesterday].map((change) => change(chore, on(TODAY))),
      core.postpone(home, chore, 'skip', on(TODAY)) ?? chore,
      core.withEdits(home, chore, { recurrence: 'monthly' }, on(TODAY)),
      core.merge('chores', chore, used),
    ];
    for (const result of results) core.choreSchema.parse(stored(result));
  });
  fc.assert(property, { seed: 24, numRuns: 3000 });
  setTimeZone('UTC');
  expect(accepted).toBeGreaterThan(200);
});
