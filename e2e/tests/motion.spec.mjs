import { numbered } from '../../test-support/records.js';
import { expect, test } from '../support/fixtures.mjs';
import { expectEvenRules, expectNoJumps, filmRows } from '../support/motion.mjs';

const LONG_NAME = 'A long job: pull out the fridge, vacuum the coils, push back';
const OVEN = { name: 'Oven', dueDate: '2027-02-02' };
const KITCHEN_GREEN = 'rgb(47, 122, 75)';

async function filmKitchen(app, chores, scrollBy) {
  await app.launch({ Kitchen: chores });
  await app.openRoom('Kitchen');
  await app.page.mouse.move(200, 400);
  for (const distance of scrollBy ?? [])
    await app.page.mouse.wheel(0, distance).then(() => app.page.waitForTimeout(400));
  await app.page.waitForTimeout(400);
  return filmRows(app);
}

const tapOn = async (app, locator) => app.page.mouse.click(...(await app.centreOf(locator)));
const inSight = (film) =>
  Object.entries(film.frames[0].rows)
    .filter(([, row]) => row.inSight)
    .sort((a, b) => a[1].y - b[1].y)
    .map(([name]) => name);

function expectTravel(film, name, direction) {
  const all = film.placesOf(name);
  // Before its own tick, a row may first close up behind another.
  const places = direction > 0 ? all.slice(all.indexOf(Math.min(...all))) : all;
  expect(places.length).toBeGreaterThanOrEqual(10);
  expect(places).toEqual([...places].sort((a, b) => (a - b) * direction));
}

for (const [what, chores] of [
  ['a short list', numbered(6)],
  ['1,000 rows', numbered(1000)],
  ['a wrapped name', [LONG_NAME, ...numbered(40)]],
]) {
  test(`in ${what}, the row is seen to sink and, on Undo, to rise`, async ({ app }) => {
    const [name] = chores;
    const film = await filmKitchen(app, chores);
    await tapOn(app, app.box(name));
    await film.run(1800);
    expectTravel(film, name, 1);
    expectNoJumps(film.frames);
    expect(new Set(film.frames.map(({ scrollTop }) => scrollTop))).toEqual(new Set([0]));

    film.frames.splice(0, film.frames.length - 1);
    await tapOn(app, app.button('Undo'));
    await film.run(800);
    expectTravel(film, name, -1);
    expectNoJumps(film.frames);
    expect(film.placesOf(name).at(-1)).toBe(0);
  });
}

test('the pen goes through each line of a long name, and the tick stays bold until it has sunk', async ({
  app,
}) => {
  const film = await filmKitchen(app, [LONG_NAME, 'Mop']);
  await tapOn(app, app.box(LONG_NAME));
  const fill = app.box(LONG_NAME).locator('> div');
  const strokes = app.page.getByTestId('stroke');
  const lengths = [];
  await expect(fill).toHaveCSS('background-color', KITCHEN_GREEN);
  await film.run(32);
  await film.run(448, async () => lengths.push((await strokes.first().boundingBox())?.width));
  expect(new Set(lengths).size).toBeGreaterThanOrEqual(10);

  const name = await app.row(LONG_NAME).getByText(LONG_NAME).boundingBox();
  const drawn = await Promise.all((await strokes.all()).map((stroke) => stroke.boundingBox()));
  expect(name.height).toBeGreaterThan(40);
  expect(drawn.map(({ y }) => y - name.y)).toEqual(
    Array.from({ length: name.height / 22 }, (_, line) => line * 22),
  );
  expect(film.placesOf(LONG_NAME)).toEqual([0]);

  await film.run(810);
  await expect(fill).toHaveCSS('background-color', KITCHEN_GREEN);
  await film.run(600);
  await expect(fill).not.toHaveCSS('background-color', KITCHEN_GREEN);
  await expect(strokes).toHaveCount(0);
});

for (const [what, chores, tallest] of [
  ['the first tick', numbered(4), 64],
  ['a long page', numbered(40), 64],
  ['mixed heights', [LONG_NAME, { name: 'Mop', note: 'Gloves' }, 'Sweep', OVEN], 110],
  ['the last tick', ['Dust', OVEN], 215],
  ['the only tick', ['Dust'], 215],
]) {
  test(`the rules show no gap and no doubled line at ${what}, or its Undo`, async ({ app }) => {
    const film = await filmKitchen(app, chores);
    await tapOn(app, app.box(chores[0]));
    await film.run(1800);
    await tapOn(app, app.button('Undo'));
    await film.run(500);
    expectEvenRules(film.frames, 44, tallest);
  });
}

test('a row that is no longer done rises out of sight from the foot of a long page', async ({ app }) => {
  const done = { dueDate: '2027-01-13', prevDueDate: '2027-01-06', lastDoneAt: '2027-01-06T14:00:00.000Z' };
  await app.launch({ Kitchen: [...numbered(60), { name: 'Bins', ...done }, { name: 'Mop', ...done }] });
  await app.openRoom('Kitchen');
  await app.page.mouse.move(200, 400);
  await expect(async () => {
    await app.page.mouse.wheel(0, 9000);
    await expect(app.box('Mop')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await app.openDoneMenu('Bins');
  const film = await filmRows(app);
  await app.choice('Not done').dispatchEvent('click');
  await film.run(800);
  expectTravel(film, 'Bins', -1);
  expect(new Set(film.frames.map(({ scrollTop }) => scrollTop)).size).toBe(1);
  expectNoJumps(film.frames);
});

for (const gap of [150, 400]) {
  test(`five ticks ${gap} ms apart in the middle of 1,000 rows all travel`, async ({ app }) => {
    const film = await filmKitchen(app, numbered(1000), [20_000, -300]);
    const names = inSight(film).slice(1, 6);
    for (const name of names) {
      await app.box(name).dispatchEvent('click');
      await film.run(gap);
    }
    await film.run(3500);
    for (const name of names) expectTravel(film, name, 1);
    expectNoJumps(film.frames);
    expect(new Set(film.frames.map(({ scrollTop }) => scrollTop)).size).toBe(1);
  });
}

test('a sink waits for a scroll to end, and disturbs no other row', async ({ app }) => {
  const film = await filmKitchen(app, numbered(1000), [20_000]);
  const name = inSight(film)[5];
  await tapOn(app, app.box(name));
  await film.run(1500, () => app.page.mouse.wheel(0, 3).then(() => app.page.waitForTimeout(30)));
  expect(film.placesOf(name)).toHaveLength(1);
  await film.run(800);
  expectTravel(film, name, 1);
  expectNoJumps(film.frames);
  expect(film.frames.at(-1).rows[name]).toBeUndefined();
});

test('"All done here" and the headings come and go with the sink, in one movement', async ({ app }) => {
  const film = await filmKitchen(app, ['Dust', OVEN]);
  const headings = () =>
    app.page
      .getByRole('heading')
      .allTextContents()
      .then((texts) => texts.sort());
  await tapOn(app, app.box('Dust'));
  await film.run(980);
  expect(await headings()).toEqual(['Coming up', 'Kitchen']);
  await film.run(340);
  expect(await headings()).toEqual(['All done here', 'Coming up', 'Done', 'Kitchen']);
  const { rows } = film.seen();
  await film.run(800);
  expect(film.seen().rows).toEqual(rows);
  await tapOn(app, app.button('Undo'));
  await film.run(400);
  expect(await headings()).toEqual(['Coming up', 'Kitchen']);
  expectNoJumps(film.frames);
});

test('reduced motion skips the travel and keeps the result', async ({ app }) => {
  await app.page.emulateMedia({ reducedMotion: 'reduce' });
  const film = await filmKitchen(app, numbered(4));
  await tapOn(app, app.box('Chore 1'));
  await film.run(1500);
  expect(film.placesOf('Chore 1')).toEqual([0, 3 * 64 + 44]);
});
