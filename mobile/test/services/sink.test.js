import { commit, resolveRecords, tick } from '@room-based-chore/core';
import { homeOf, named } from '../../../core/test/support';
import { numbered } from '../../../test-support/records';
import { changesBetween } from '../../src/screens/chores/sink/changes';
import { createSink } from '../../src/screens/chores/sink/sink';

const ROW = 64;
const wait = (ms) => jest.advanceTimersByTime(ms);
const centreOf = (place) => (place + 0.5) * ROW;

/** A sink on a list that shows five rows. `change` gives the page its new true order. */
function aSink(ids, { startIndex = 0 } = {}) {
  let order = ids;
  const list = {
    visibleRange: () => ({ startIndex, endIndex: startIndex + 4 }),
    placeAt: (index) => ({ y: index * ROW, height: ROW }),
    bringIntoView: jest.fn(() => true),
    slideMs: () => 300,
  };
  const sink = createSink(() => order.map((id) => ({ id, kind: id === 'quiet' ? id : 'chore' })), list);
  sink.store.subscribe((state, previous) => state.lines !== previous.lines && sink.noteLayout());
  function change(changed, next, ticked = []) {
    order = next;
    sink.follow({ changed, ticked, flipped: ticked });
  }
  return {
    ...sink,
    list,
    change,
    tick: (id, ...above) => change([id], [...above, ...order.filter((other) => other !== id), id], [id]),
    rows: () => sink.store.getState().lines.flatMap(({ id, kind }) => (kind === 'end' ? [] : id)),
    /** How long from now until the rows move. */
    holdLeft() {
      const start = performance.now();
      while (!sink.store.getState().slide) wait(1);
      return performance.now() - start;
    },
    tapAt: (y) => sink.judge(y, performance.now()),
  };
}

beforeEach(() => jest.useFakeTimers());

test('a tick holds for a second, and stays fresh until it has sunk', () => {
  const sink = aSink([...'ABC']);
  sink.tick('A');
  const seen = [999, 1, 300, 40].map((ms) => {
    wait(ms);
    return `${sink.rows().join('')} ${[...sink.store.getState().fresh]}`;
  });
  expect(seen).toEqual(['ABC A', 'BCA A', 'BCA A', 'BCA ']);
});

test.each([
  [400, 3000],
  [2500, 3000],
  [2501, 1000],
])('a tick %d ms after the last holds for %d', (gap, hold) => {
  const sink = aSink([...'ABCD']);
  sink.tick('A');
  wait(gap);
  sink.tick('B');
  expect(sink.holdLeft()).toBe(hold);
});

test('new lines wait for others to make way, but not on an empty page', () => {
  const movingPlaces = (ids) => {
    const sink = aSink(ids);
    sink.change(['N'], ['N', ...ids]);
    return [...sink.store.getState().slide.ruleOrigins.keys()];
  };
  expect([movingPlaces(['A']), movingPlaces([])]).toEqual([[0, 1, 2], []]);
});

test('with nothing left due, a second is enough', () => {
  const sink = aSink([...'AB']);
  sink.tick('A');
  wait(400);
  sink.tick('B', 'quiet');
  expect([sink.holdLeft(), sink.rows()]).toEqual([1000, ['quiet', 'A', 'B']]);
});

test.each([
  [1400, 3000],
  [3300, 1000],
])('after a refusal %d ms from the last tick, a tick 2 s later holds for %d', (gap, hold) => {
  const sink = aSink([...'ABCD']);
  sink.tick('A');
  wait(gap);
  sink.refuse(['B']);
  wait(2000);
  sink.tick('B');
  expect(sink.holdLeft()).toBe(hold);
});

test('another change joins the hold without lengthening it, and keeps its row’s height until then', () => {
  const sink = aSink([...'ABCD']);
  sink.tick('A');
  wait(900);
  sink.change(['B'], [...'CDA']);
  expect([sink.rows().join(''), [...sink.store.getState().heldHeights.keys()]]).toEqual(['ABCD', ['A', 'B']]);
  expect([sink.holdLeft(), sink.rows().join(''), sink.store.getState().heldHeights.size]).toEqual([
    100,
    'CDA',
    0,
  ]);
});

test('a change in mid-slide waits for the slide to end', () => {
  const sink = aSink([...'ABCD']);
  sink.tick('A');
  wait(1100);
  sink.change(['A'], [...'ABCD']);
  expect([200, 100].map((ms) => (wait(ms), sink.rows().join('')))).toEqual(['BCDA', 'ABCD']);
});

test.each([
  [900, 1, null],
  [1100, 1, { meant: 'B' }],
  [1050, 0, { meant: 'A' }],
  [1250, 0, { meant: 'B' }],
  [1400, 0, { meant: 'B' }],
  [1400, 1, { refused: ['C', 'B'] }],
  [1620, 1, { meant: 'C' }],
  [1700, 1, null],
])('%d ms after the top row’s tick, a tap on place %d is %j', (ms, place, verdict) => {
  const sink = aSink([...'ABCDEFGH']);
  sink.tick('A');
  wait(ms);
  expect(sink.tapAt(centreOf(place))).toEqual(verdict);
});

test('the tap after a refusal lands, however soon', () => {
  const sink = aSink([...'ABCDEFGH']);
  sink.tick('A');
  wait(1350);
  sink.refuse(sink.tapAt(centreOf(1)).refused);
  wait(10);
  expect(sink.tapAt(centreOf(1))).toBeNull();
});

test('a chore whose box has only just changed refuses a tap, and the others take theirs', () => {
  const sink = aSink([...'ABC']);
  sink.tick('B');
  wait(399);
  expect([sink.tapAt(centreOf(0)), sink.tapAt(centreOf(1))]).toEqual([null, { refused: ['B'] }]);
  wait(1);
  expect(sink.tapAt(centreOf(1))).toBeNull();
});

test('a row bound for far below parks just out of sight, and sets off from there on its way back', () => {
  const all = numbered(50);
  const sink = aSink(all);
  const place = () => sink.rows().indexOf('Chore 1');
  sink.tick('Chore 1');
  expect([1000, 400].map((ms) => (wait(ms), place()))).toEqual([6, 49]);
  sink.change(['Chore 1'], all);
  expect([place(), sink.store.getState().slide.origins.get('Chore 1')]).toEqual([0, 6 * ROW]);
});

test('a row bound for far above parks just out of sight too', () => {
  const all = numbered(50);
  const sink = aSink(all, { startIndex: 40 });
  sink.change(['Chore 43'], ['Chore 43', ...all.filter((id) => id !== 'Chore 43')]);
  expect([0, 400].map((ms) => (wait(ms), sink.rows().indexOf('Chore 43')))).toEqual([39, 0]);
});

test('a saved chore is scrolled to once it has come to rest, and taps during that are refused', () => {
  const sink = aSink([...'AB']);
  sink.change(['C'], [...'ABC']);
  sink.reveal('C');
  expect(sink.list.bringIntoView.mock.calls).toEqual([]);
  wait(800);
  expect([sink.list.bringIntoView.mock.calls, sink.tapAt(centreOf(0))]).toEqual([[[2]], { refused: ['A'] }]);
});

test('it is told of the one chore that changed without the others being read, and not of sending it', () => {
  const home = homeOf({ Kitchen: numbered(2000) });
  const chore = tick(named(home.chores, 'Chore 7'), { by: 'device', now: new Date(2027, 0, 6, 10) });
  const ticked = commit(home, { chores: [chore] });
  const between = (...homes) => changesBetween(...homes.map((each) => ({ home: each, today: '2027-01-06' })));
  const reads = jest.spyOn(ticked.chores, 'get');
  expect(between(home, ticked)).toEqual({ changed: [chore.id], ticked: [chore.id], flipped: [chore.id] });
  expect(new Set(reads.mock.calls.flat())).toEqual(new Set([chore.id]));
  expect(
    between(
      ticked,
      resolveRecords(ticked, { chores: [structuredClone(chore)] }, (_, record) => ({
        record,
        queued: false,
      })),
    ).changed,
  ).toEqual([]);
});
