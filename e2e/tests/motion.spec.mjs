import { numbered } from '../../test-support/records.js';
import { expect, test } from '../support/fixtures.mjs';
import { expectNoJumps, filmRows } from '../support/motion.mjs';

const LONG_NAME = 'A long job: pull out the fridge, vacuum the coils, push back';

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

test('the line is drawn across every line of a long name before the row moves', async ({ app }) => {
  const film = await filmKitchen(app, [LONG_NAME, 'Mop']);
  await tapOn(app, app.box(LONG_NAME));
  const [plain, struck] = [0, 1].map((index) => app.page.getByText(LONG_NAME, { exact: true }).nth(index));
  const box = await plain.boundingBox();
  const drawn = [];
  await film.run(180, async () =>
    drawn.push(
      await struck.evaluate((text) => text.parentElement.parentElement.getBoundingClientRect().right),
    ),
  );
  expect(box.height).toBeGreaterThan(40);
  expect(await struck.boundingBox()).toMatchObject({ x: expect.closeTo(box.x, 0), height: box.height });
  expect(new Set(drawn).size).toBeGreaterThanOrEqual(10);
  expect(film.placesOf(LONG_NAME)).toEqual([0]);
});

for (const gap of [150, 400]) {
  test(`five ticks ${gap} ms apart in the middle of 1,000 rows all travel`, async ({ app }) => {
    const film = await filmKitchen(app, numbered(1000), [20_000, -300]);
    const names = inSight(film).slice(1, 6);
    for (const name of names) {
      await app.box(name).dispatchEvent('click');
      await film.run(gap);
    }
    await film.run(1800);
    for (const name of names) expectTravel(film, name, 1);
    expectNoJumps(film.frames);
    expect(new Set(film.frames.map(({ scrollTop }) => scrollTop)).size).toBe(1);
  });
}

test('a tick in mid-scroll disturbs no other row', async ({ app }) => {
  const film = await filmKitchen(app, numbered(1000), [20_000]);
  const name = inSight(film)[5];
  await tapOn(app, app.box(name));
  await film.run(2000, () => app.page.mouse.wheel(0, 10));
  expectTravel(film, name, 1);
  expectNoJumps(film.frames);
  expect(film.frames.at(-1).rows[name]).toBeUndefined();
});

test('"All done here" comes after the last sink, and the rows make way smoothly', async ({ app }) => {
  const film = await filmKitchen(app, ['Dust', { name: 'Oven', dueDate: '2027-02-02' }]);
  await tapOn(app, app.box('Dust'));
  await film.run(1250);
  await expect(app.text('All done here')).toHaveCount(0);
  await film.run(600);
  await expect(app.text('All done here')).toBeVisible();
  await tapOn(app, app.button('Undo'));
  await film.run(700);
  await expect(app.text('All done here')).toHaveCount(0);
  expectNoJumps(film.frames);
});

test('reduced motion skips the travel and keeps the result', async ({ app }) => {
  await app.page.emulateMedia({ reducedMotion: 'reduce' });
  const film = await filmKitchen(app, numbered(4));
  await tapOn(app, app.box('Chore 1'));
  await film.run(1500);
  expect(film.placesOf('Chore 1')).toEqual([0, 192]);
});
