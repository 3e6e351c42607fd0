import { seeded } from '../../test-support/chance.js';
import { numbered } from '../../test-support/records.js';
import { fingerOn } from '../support/finger.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { filmRows } from '../support/motion.mjs';
import { otherPhoneOf } from '../support/otherPhone.mjs';

const STEP_MS = 50;
const AIM_MS = 250;
const ROUNDS = 4;
const TAPS_A_ROUND = 7;
const ABOVE_THE_TOAST = 700;
const QUICK = [150, 900];
const ANY_PACE = [150, 2000];
// Most of these taps fall while the rows are moving.
const DAWDLING = [1000, 1500];

/** The rows that could be aimed at in a frame: in plain sight, and not being passed by another. */
function targetsIn({ rows }) {
  const all = Object.entries(rows).map(([name, row]) => ({ name, ...row }));
  const isClear = (row) => all.every((other) => other === row || Math.abs(other.y - row.y) > 40);
  return all
    .filter((row) => row.y >= 0 && row.centre[1] < ABOVE_THE_TOAST && !row.isChecked && isClear(row))
    .sort((a, b) => a.y - b.y);
}

/** Someone ticks down a page, aiming at what was on screen 250 ms earlier. Resolves to what each tap did. */
async function play(app, seed, [shortestGap, longestGap]) {
  const chance = seeded(seed);
  await app.launch({ Kitchen: numbered(60) });
  const [other, finger] = [await otherPhoneOf(app), await fingerOn(app)];
  await app.openRoom('Kitchen');
  const film = await filmRows(app, STEP_MS);
  const tally = { landed: 0, ignored: 0, wrong: 0 };
  let undoable = null;

  async function tap(spot, meant) {
    const before = await app.tickedNames();
    await finger.tap(spot.map((place) => place + chance.between(-8, 8)));
    const after = await app.tickedNames();
    const changed = [...before, ...after].filter((name) => before.includes(name) !== after.includes(name));
    const isWrong =
      changed.some((name) => name !== meant) || (await app.page.getByRole('dialog').count()) > 0;
    tally[isWrong ? 'wrong' : changed.length > 0 ? 'landed' : 'ignored']++;
    return changed.length > 0;
  }

  async function anyDueInSight(frame) {
    const ticked = await app.tickedNames();
    return chance.pick(targetsIn(frame).filter(({ name }) => !ticked.includes(name)));
  }

  for (let round = 0; round < ROUNDS && tally.wrong === 0; round++) {
    await film.run(2000);
    undoable = null;
    for (let taps = 0; taps < TAPS_A_ROUND && tally.wrong === 0; taps++) {
      const target = await anyDueInSight(film.frames.at(-1 - AIM_MS / STEP_MS));
      if (undoable?.age >= 500 && undoable.age < 4500 && chance.between(0, 3) === 0) {
        await tap(await app.centreOf(app.button('Undo')), undoable.name);
        undoable = null;
      } else if (target && (await tap(target.centre, target.name))) undoable = { name: target.name, age: 0 };

      const gap = chance.between(shortestGap / STEP_MS, longestGap / STEP_MS) * STEP_MS;
      const untilOtherTicks = chance.between(0, gap / STEP_MS) * STEP_MS;
      await film.run(untilOtherTicks);
      const theirs = chance.between(0, 4) === 0 && (await anyDueInSight(film.frames.at(-1)));
      if (theirs) await other.tick(theirs.name);
      await film.run(gap - untilOtherTicks);
      if (undoable) undoable.age += gap;
    }
  }
  return tally;
}

/** Serves the app with one of its timings changed. */
const withTiming = (app, name, value) =>
  app.page.route('**/*.js', async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript',
      body: script.replace(new RegExp(`\\b${name}:[\\de]+`), `${name}:${value}`),
    });
  });

test.slow();

for (const seed of [1, 2]) {
  test(`at gaps up to 900 ms every tap lands (seed ${seed})`, async ({ app }) => {
    const { landed, ...rest } = await play(app, seed, QUICK);
    expect(rest).toEqual({ ignored: 0, wrong: 0 });
    expect(landed).toBeGreaterThan(20);
  });
}

for (const [seed, gaps] of [
  [3, ANY_PACE],
  [4, ANY_PACE],
  [5, DAWDLING],
]) {
  test(`at gaps of ${gaps.join(' to ')} ms no wrong chore is changed (seed ${seed})`, async ({ app }) => {
    const { landed, wrong } = await play(app, seed, gaps);
    expect(wrong).toBe(0);
    expect(landed).toBeGreaterThan(10);
  });
}

test('without the wait, quick taps are lost', async ({ app }) => {
  await withTiming(app, 'beforeSink', 260);
  expect((await play(app, 1, QUICK)).ignored).toBeGreaterThan(0);
});

test('without the guard, a wrong chore is changed', async ({ app }) => {
  await withTiming(app, 'aim', -9999);
  expect((await play(app, 5, DAWDLING)).wrong).toBeGreaterThan(0);
});
