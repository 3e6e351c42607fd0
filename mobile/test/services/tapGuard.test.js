import { createTapGuard } from '../../src/components/taps/tapGuard';

let first, second;
beforeEach(() => {
  jest.useFakeTimers();
  const guard = createTapGuard();
  [first, second] = [guard.watchControl(), guard.watchControl()];
});

function tap(control, { x = 100, at, rules = {} }) {
  control.land({ x, y: 100, at }, rules);
  control.lift(at);
  return control.admits(rules);
}

test.each([
  [500, 24, false],
  [501, 0, true],
  [10, 25, true],
])('a tap %d ms and %d px after one on another control acts: %s', (at, away, acts) => {
  expect([tap(first, { at: 0 }), tap(second, { at, x: 100 + away })]).toEqual([true, acts]);
});

test('a control takes a second tap only if it repeats, and only after a first tap of its own', () => {
  const rules = { repeats: true };
  tap(first, { at: 0 });
  expect([tap(first, { at: 100 }), tap(first, { at: 200, rules }), tap(second, { at: 300, rules })]).toEqual([
    false,
    true,
    false,
  ]);
});

test('an ignored tap leaves no trace', () => {
  expect([0, 300, 600].map((at) => tap(first, { at }))).toEqual([true, false, true]);
});

test('a touch that became a scroll is no first half', () => {
  first.land({ x: 100, y: 100, at: 0 }, {});
  first.lift();
  expect(tap(second, { at: 100 })).toBe(true);
});

test('the click that ends a long press is the second half of it', () => {
  first.land({ x: 100, y: 100, at: 0 }, {});
  first.lift(1500);
  expect(second.admits({}, { x: 100, y: 100, at: 1500 })).toBe(false);
});

test.each([
  [14, false],
  [16, true],
])('after a touch that slid %d px and was not cancelled, a tap there acts: %s', (slide, acts) => {
  first.land({ x: 100, y: 100, at: 0 }, {});
  first.move({ x: 100, y: 100 + slide });
  first.move({ x: 100, y: 100 });
  first.lift(50);
  expect(tap(second, { at: 100 })).toBe(acts);
});

test.each([
  [250, false],
  [251, true],
])('a tap %d ms after a refused one acts: %s', (at, acts) => {
  tap(first, { at: 0 });
  first.noteRefused();
  expect(tap(first, { at })).toBe(acts);
});

test('a touch is dropped if its row is recycled before it lifts', () => {
  first.land({ x: 0, y: 0, at: 0 }, { subject: 'A' });
  expect([first.admits({ subject: 'A' }), first.admits({ subject: 'B' })]).toEqual([true, false]);
});

test('a control leaves a touch to the list that has taken it, but never a press with no touch', () => {
  const rules = { isTaken: () => true };
  expect([first.admits(rules), tap(first, { at: 0, rules })]).toEqual([true, false]);
  jest.advanceTimersByTime(501);
  expect(first.admits(rules)).toBe(true);
});
