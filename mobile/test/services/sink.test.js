import { commit, markSent, tick } from '@room-based-chore/core';
import { homeOf, named } from '../../../core/test/support';
import { numbered } from '../../../test-support/records';
import { changeIn } from '../../src/screens/room/sink/roomChanges';
import { createSink } from '../../src/screens/room/sink/sink';

const wait = (ms) => jest.advanceTimersByTime(ms);

/** A sink on a list that shows five rows. `change` gives the room its new true order. */
function aSink(choreIds) {
  let page = { choreIds, isQuiet: false };
  const list = {
    visibleRange: () => ({ startIndex: 0, endIndex: 4 }),
    heightAt: () => 64,
    bringIntoView: jest.fn(() => true),
  };
  const sink = createSink(() => page, list);
  function change(ids, order, { isTick = false, isQuiet = false, surprises = [] } = {}) {
    page = { choreIds: order, isQuiet };
    sink.follow({ ids, isTick, surprises });
  }
  const toBottom = (id, options) =>
    change([id], [...page.choreIds.filter((other) => other !== id), id], { isTick: true, ...options });
  const rows = () => sink.store.getState().rows;
  const steady = () => rows().filter(sink.isSteady).join('');
  return { ...sink, list, change, toBottom, rows, steady };
}

beforeEach(() => jest.useFakeTimers());

test('a tick holds for a second, slides, settles and rests', () => {
  const sink = aSink([...'ABC']);
  sink.toBottom('A');
  const seen = [999, 1, 300, 300].map((ms) => {
    wait(ms);
    return `${sink.phase()} ${sink.rows().join('')}`;
  });
  expect(seen).toEqual(['holding ABC', 'sliding BCA', 'settling BCA', 'resting BCA']);
});

test('each further change starts the wait again, and the changed rows keep their heights through it', () => {
  const sink = aSink([...'ABCD']);
  sink.toBottom('A');
  wait(900);
  sink.change(['B'], [...'CDA']);
  wait(999);
  expect([sink.rows().join(''), [...sink.store.getState().heldHeights.keys()]]).toEqual(['ABCD', ['A', 'B']]);
  wait(1);
  expect([sink.rows().join(''), sink.store.getState().heldHeights.size]).toEqual(['CDA', 0]);
});

test('the rows that move take no taps until 250 ms after they stop, and those above them always do', () => {
  const sink = aSink([...'ABCD']);
  sink.toBottom('B');
  expect([999, 1, 549, 1].map((ms) => (wait(ms), sink.steady()))).toEqual(['ABCD', 'A', 'A', 'ACDB']);
});

test('a chore that someone else has changed takes no tap for 250 ms', () => {
  const sink = aSink([...'ABC']);
  sink.toBottom('B', { surprises: ['B'] });
  expect([249, 1].map((ms) => (wait(ms), sink.steady()))).toEqual(['AC', 'ABC']);
});

test('a tick in mid-slide lets the slide end, and then waits its own second', () => {
  const sink = aSink([...'ABCD']);
  sink.toBottom('C');
  wait(1100);
  sink.toBottom('A');
  wait(999);
  expect([sink.phase(), sink.rows().join('')]).toEqual(['holding', 'ABDC']);
  wait(1);
  expect(sink.rows().join('')).toBe('BDCA');
});

test('a row bound for far below parks just out of sight, and is staged there on its way back', () => {
  const all = numbered(50);
  const sink = aSink(all);
  const place = () => [sink.phase(), sink.rows().indexOf('Chore 1')];
  sink.toBottom('Chore 1');
  expect([1000, 300, 300].map((ms) => (wait(ms), place()))).toEqual([
    ['sliding', 6],
    ['settling', 49],
    ['resting', 49],
  ]);
  sink.change(['Chore 1'], all);
  expect([0, 34].map((ms) => (wait(ms), place()))).toEqual([
    ['staging', 6],
    ['sliding', 0],
  ]);
});

test('"All done here" comes in after the slide, and unsteadies the rows that it pushes', () => {
  const sink = aSink(['A']);
  sink.toBottom('A', { isQuiet: true });
  wait(1299);
  expect([sink.rows(), sink.steady()]).toEqual([['A'], 'A']);
  wait(1);
  expect([sink.rows(), sink.steady()]).toEqual([['quiet', 'A'], '']);
});

test('a saved chore is scrolled to once it has come to rest', () => {
  const sink = aSink([...'AB']);
  sink.change(['C'], [...'ABC']);
  sink.reveal('C');
  expect([sink.list.bringIntoView.mock.calls, sink.steady()]).toEqual([[], 'ABC']);
  wait(600);
  expect([sink.list.bringIntoView.mock.calls, sink.steady()]).toEqual([[[2]], '']);
});

test('it is told of the one chore that changed without the others being read, and not of sending it', () => {
  const home = homeOf({ Kitchen: numbered(2000), Hall: [] });
  const chore = tick(named(home.chores, 'Chore 7'), 'device', new Date());
  const ticked = commit(home, { chores: [chore] });
  const reads = jest.spyOn(ticked.chores, 'get');
  expect(changeIn(chore.roomId, home.chores, ticked.chores)).toEqual({
    ids: [chore.id],
    surprises: [],
    isTick: true,
  });
  expect(new Set(reads.mock.calls.flat())).toEqual(new Set([chore.id]));
  expect(changeIn(named(home.rooms, 'Hall').id, home.chores, ticked.chores).ids).toEqual([]);
  expect(changeIn(chore.roomId, ticked.chores, markSent(ticked, { chores: [chore] }).chores).ids).toEqual([]);
});
