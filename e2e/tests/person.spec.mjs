import { seeded } from '../../test-support/chance.js';
import { numbered } from '../../test-support/records.js';
import { fingerOn } from '../support/finger.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { filmRows } from '../support/motion.mjs';
import { otherPhoneOf } from '../support/otherPhone.mjs';

const FRAME_MS = 25;
const TAPS = 150;
const MOST_TRIES = 3;

/** Log-normal, from 300 ms to 4 s: half are within 0.8 to 1.5 s, and one in twenty is over 2.5 s. */
function humanGap(chance) {
  const normal = Array.from({ length: 12 }, () => chance.between(0, 1000) / 1000).reduce((a, b) => a + b) - 6;
  return Math.min(4000, Math.max(300, 1100 * Math.exp(0.5 * normal)));
}

/** Someone at a page of chores, who aims at what was on screen 150 to 400 ms earlier. */
async function personAt(app, seed, { chores = 60, isShared = false } = {}) {
  const chance = seeded(seed);
  await app.launch({ Kitchen: numbered(chores) });
  const other = isShared && (await otherPhoneOf(app));
  const finger = await fingerOn(app);
  await app.openRoom('Kitchen');
  const film = await filmRows(app, FRAME_MS);
  const wait = (ms) => film.run(Math.round(ms / FRAME_MS) * FRAME_MS);
  const tally = { first: 0, refused: 0, wrong: 0, silent: 0 };
  let ticked = [];

  const dueIn = ({ rows }) =>
    Object.entries(rows)
      .filter(([name, { isWhole }]) => isWhole && !ticked.includes(name))
      .sort(([, a], [, b]) => a.y - b.y)
      .map(([name]) => name);

  async function tap(spot, meant) {
    const before = ticked;
    await finger.tap(spot.map((place) => place + chance.between(-8, 8)));
    ticked = await app.tickedNames();
    const changed = [...before, ...ticked].filter((name) => before.includes(name) !== ticked.includes(name));
    if (changed.some((name) => name !== meant) || (await app.page.getByRole('dialog').count()) > 0)
      tally.wrong++;
    else if (changed.length === 0) tally[(await app.refusedRows().count()) > 0 ? 'refused' : 'silent']++;
    return changed.length > 0;
  }

  const aim = () => film.seen(chance.between(150, 400));

  return {
    chance,
    tally,
    wait,
    dueCount: () => dueIn(film.seen()).length,
    /** Ticks the next chore, or now and then skips some, and taps again if nothing happened. */
    async tickNext(skips = 0, retryAfter = () => chance.between(450, 900)) {
      let frame = aim();
      const name = dueIn(frame).at(Math.min(skips, dueIn(frame).length - 1));
      tally.first++;
      for (let tries = 1; !(await tap(frame.rows[name].centre, name)) && tries < MOST_TRIES; tries++) {
        await wait(retryAfter());
        frame = aim();
      }
      return name;
    },
    undo: async (name) => tap(await app.centreOf(app.button('Undo')), name),
    async otherTicks() {
      await other.tick(chance.pick(dueIn(film.seen())));
      ticked = await app.tickedNames();
    },
  };
}

async function workThrough(person, taps, nextGap, between = () => {}) {
  const { chance, tally, wait } = person;
  while (tally.first < taps && tally.wrong === 0) {
    // With no box left in sight, they wait for the page to clear.
    if (person.dueCount() < 2) await wait(3800);
    const name = await person.tickNext(chance.between(0, 4) === 0 ? chance.between(1, 2) : 0);
    await between(name);
    await wait(nextGap(chance));
  }
  return tally;
}

test.slow();

for (const seed of [1, 2]) {
  test(
    `at a human pace no wrong chore is changed, and 98% of first taps land (seed ${seed})`,
    { tag: '@long' },
    async ({ app }) => {
      const { refused, ...rest } = await workThrough(
        await personAt(app, seed, { chores: 200 }),
        TAPS,
        humanGap,
      );
      expect(rest).toEqual({ first: TAPS, wrong: 0, silent: 0 });
      expect(refused).toBeLessThanOrEqual(TAPS * 0.02);
    },
  );
}

test(
  'with Undo, and another phone ticking too, no wrong chore is changed',
  { tag: '@long' },
  async ({ app }) => {
    const person = await personAt(app, 3, { isShared: true, chores: 100 });
    const { chance, wait } = person;
    const tally = await workThrough(person, 40, humanGap, async (name) => {
      const turn = chance.between(0, 3);
      if (turn === 0) await wait(chance.between(500, 4000)).then(() => person.undo(name));
      if (turn === 1) await wait(chance.between(0, 1500)).then(person.otherTicks);
    });
    expect(tally).toMatchObject({ first: 40, wrong: 0, silent: 0 });
  },
);

for (const gap of [300, 700, 1100, 1300, 1400, 1500, 2000, 2500, 3300, 4000]) {
  test(
    `a run of eight ticks, ${gap} ms apart, has at most one refusal`,
    { tag: '@long' },
    async ({ app }) => {
      const person = await personAt(app, gap);
      for (let ticks = 0; ticks < 8; ticks++)
        await person.tickNext(0, () => gap).then(() => person.wait(gap));
      expect(await app.tickedNames()).toEqual(numbered(8));
      expect(person.tally).toMatchObject({ wrong: 0, silent: 0 });
      expect(person.tally.refused).toBeLessThanOrEqual(1);
    },
  );
}

test(
  'when every tap falls in a sink, each lands where it was aimed or is refused in sight',
  { tag: '@long' },
  async ({ app }) => {
    const person = await personAt(app, 4, { chores: 100 });
    for (let round = 0; round < 25; round++) {
      await person.tickNext(person.chance.between(0, 2));
      await person.wait(1000 + round * FRAME_MS);
      await person.tickNext(person.chance.between(0, 3));
      await person.wait(3800);
    }
    expect(person.tally).toMatchObject({ wrong: 0, silent: 0 });
    expect(person.tally.refused).toBeGreaterThan(0);
  },
);
