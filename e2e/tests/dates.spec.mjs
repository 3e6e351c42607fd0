import { at, TODAY } from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';

async function openKitchen(app, chores, options) {
  await app.launch({ Kitchen: chores }, options);
  await app.openRoom('Kitchen');
}

const dueToday = async (app) => parseInt(await app.page.getByText(/due today$/).textContent(), 10) || 0;
const dueDates = async (app) =>
  Object.fromEntries((await app.storedChores()).map(({ id, dueDate }) => [id, dueDate]));

test('a long press puts a chore off, not struck, and Undo brings it back', async ({ app }) => {
  await openKitchen(app, [{ name: 'Mop', dueDate: '2027-01-03' }, 'Sweep']);
  await app.tap(app.row('Mop'), { delay: 700 });
  for (const name of [
    'Tomorrow, Thu 7 Jan',
    'Skip this time, Wed 13 Jan',
    'Done yesterday, next: Tue 12 Jan',
  ])
    await expect(app.button(name)).toBeVisible();
  await app.choose('Tomorrow');
  await app.expectChores(['Sweep', 'Mop']);
  await app.expectRow('Mop', 'Weekly · next: tomorrow');
  await expect(app.box('Mop')).not.toBeChecked();
  await app.press('Undo');
  await app.expectRow('Mop', '3 days late · Weekly');
});

test('on a small phone the editor shows what matters first, and saves what was typed with a move', async ({
  app,
}) => {
  await app.page.setViewportSize({ width: 375, height: 667 });
  await openKitchen(app, ['Mop']);
  await app.edit('Mop');
  for (const control of [
    ...['Name', 'Repeat', 'Next due'].map(app.field),
    app.button('Save'),
    app.choice('Skip this time'),
  ])
    await expect(control).toBeInViewport({ ratio: 1 });
  await app.field('Note').fill('Hot water');
  await app.field('Every').selectOption({ index: 1 });
  await app.press('Skip this time, Wed 20 Jan');
  await app.expectRow('Mop', 'Every 2 weeks · next: Wed 20 Jan · Hot water');
});

test('bins kept to Tuesdays come back on Tuesday, even after being put off', async ({ app }) => {
  await openKitchen(app, [{ name: 'Bins', dueDate: '2027-01-05' }]);
  await app.edit('Bins');
  await app.tap(app.role('switch', 'Keep to Tuesdays'));
  await app.choose('Tomorrow');
  await app.expectRow('Bins', 'Tuesdays · next: tomorrow');
  await app.edit('Bins');
  await expect(app.role('switch', 'Keep to Tuesdays')).toBeChecked();
  await app.press('Cancel');
  await app.tick('Bins');
  await app.expectRow('Bins', 'done today · next: Tue 12 Jan');
});

test('last night’s dishes, ticked at 00:20, don’t use up today’s', async ({ app }) => {
  await openKitchen(app, [{ name: 'Dishes', recurrence: 'daily' }], { time: at('2027-01-07', '00:20') });
  await app.tick('Dishes');
  await app.openDoneMenu('Dishes');
  await app.press('Done yesterday, due today');
  await app.expectRow('Dishes', 'Daily');
  await app.press('Undo');
  await app.expectRow('Dishes', 'done today · next: tomorrow');
});

test('seven chores in four rooms take eleven taps, and Back leads to Rooms', async ({ app }) => {
  const rooms = { Kitchen: ['A', 'B'], Shed: [], Bathroom: ['C', 'D'], Hall: ['E', 'F'], Porch: ['G'] };
  await app.launch(rooms);
  await app.page.evaluate(() =>
    addEventListener('click', () => (window.taps = (window.taps ?? 0) + 1), true),
  );
  for (const [index, [room, chores]] of Object.entries(rooms)
    .filter(([, { length }]) => length > 0)
    .entries()) {
    await (index === 0
      ? app.openRoom(room)
      : app.tapInRow(app.button(`Next: ${room}, ${chores.length} due`)));
    for (const name of chores) await app.tick(name);
  }
  await expect(app.page.getByRole('button', { name: /^Next: / })).toHaveCount(0);
  expect([await app.page.evaluate(() => window.taps), (await app.tickedNames()).length]).toEqual([11, 7]);
  await app.press('Back');
  await expect(app.text('Nothing due today')).toBeVisible();
});

test(
  'a house set up from every idea, and a holiday’s backlog, each come down to a day’s work in two taps',
  { tag: '@long' },
  async ({ app }) => {
    await app.launch();
    await app.press('Start a home');
    for (let room = 0; room < 4; room++) {
      await app.press('Add room', 'Save', 'Select all');
      await app.tap(app.page.getByRole('button', { name: /^Add \d+$/ }));
    }
    await expect(app.button('Spread out')).toHaveCount(0);
    await app.press('Not now');
    const before = await dueDates(app);

    async function spread() {
      const [staying] = (await app.page.getByText(/^Keep \d+ for today/).textContent()).match(/\d+/);
      expect(await dueToday(app)).toBeGreaterThan(staying * 2);
      await app.press('Spread out');
      await app.answer('Spread out');
      await expect.poll(() => dueToday(app)).toBe(Number(staying));
    }
    await spread();
    await app.press('Undo');
    expect(await dueDates(app)).toEqual(before);

    await app.press('Not now');
    await app.reopenAt(at('2027-01-12'));
    await expect(app.text('Our home')).toBeVisible();
    await expect(app.button('Spread out')).toHaveCount(0);
    await app.reopenAt(at('2027-01-13'));
    await spread();
    await app.reopenAt(at(TODAY).getTime() + 28 * 86_400_000);
    await spread();
  },
);

test('a tick in the year 0000, and one by a clock a year ahead, hide nothing and crash nothing', async ({
  app,
}) => {
  await app.launch({
    Kitchen: [
      {
        name: 'Ancient',
        lastDoneAt: '0000-01-01T00:00:00.000Z',
        prevDueDate: '0000-01-01',
        dueDate: '2027-01-13',
      },
      {
        name: 'Ahead',
        lastDoneAt: '2028-01-06T15:00:00.000Z',
        prevDueDate: '2027-01-06',
        dueDate: '2028-01-13',
      },
    ],
  });
  await app.openRoom('Kitchen');
  await app.expectRow('Ahead', 'Weekly');
  await app.edit('Ancient');
  await app.press('Cancel');
  await app.openDoneMenu('Ancient');
  await app.press('Cancel');
  await app.tick('Ahead');
  await expect(app.row('Ahead')).toHaveAccessibleName(/done today · next: Wed.13.Jan$/);
});
