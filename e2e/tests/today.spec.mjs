import { at, TODAY } from '../support/app.mjs';
import { fingerOn } from '../support/finger.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { expectEvenRules, filmRows } from '../support/motion.mjs';

const LAST_SATURDAY = {
  dueDate: '2027-01-09',
  prevDueDate: '2027-01-02',
  lastDoneAt: '2027-01-02T15:00:00.000Z',
};
const HOME = {
  Kitchen: [
    'Mop',
    { name: 'Kettle', recurrence: 'monthly', dueDate: '2027-01-03' },
    { name: 'Bins', dueDate: '2027-01-07' },
  ],
  Bedroom: { color: '#B03F78', chores: ['Air', { name: 'Sheets', ...LAST_SATURDAY }] },
  Garden: [
    { name: 'Rake', dueDate: '2027-01-10' },
    { name: 'Sow', dueDate: '2027-04-10' },
  ],
};

/** Headings and chores, from the top of the page down. */
const linesOn = (app) =>
  app.page
    .locator('[data-row]')
    .locator('[role="heading"], [role="checkbox"]')
    .filter({ visible: true })
    .evaluateAll((lines) =>
      lines
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((line) => (line.role === 'heading' ? `# ${line.ariaLabel ?? line.textContent}` : line.ariaLabel))
        .join(', '),
    );
const expectLines = (app, lines) => expect.poll(() => linesOn(app)).toBe(lines);

test('one tap shows the day by room and the weekend’s work, and a tick sinks to Done today', async ({
  app,
}) => {
  await app.page.setViewportSize({ width: 390, height: 1000 });
  await app.launch(HOME);
  await expect(app.text('Kettle')).toBeVisible();
  await app.press('3 chores due today');
  await expect(app.page).toHaveURL(/\/today$/);
  const ahead = '# Tomorrow, Bins, # Saturday, Sheets, # Sunday, Rake';
  await expectLines(app, `# Kitchen, Kettle, Mop, # Bedroom, Air, ${ahead}`);
  await app.expectRow('Sheets', 'Bedroom · Weekly');
  await expect(app.box('Sheets')).not.toBeChecked();

  const film = await filmRows(app);
  await app.box('Air').click();
  await expect(app.box('Air').locator('> div')).toHaveCSS('background-color', 'rgb(176, 63, 120)');
  await film.run(1800);
  expectEvenRules(film.frames, 42, 64);
  await expectLines(app, `# Kitchen, Kettle, Mop, # Done today, Air, ${ahead}`);
  await app.expectRow('Air', 'Bedroom · next: Wed 13 Jan');
});

test('nine chores in six rooms take ten taps from Rooms', async ({ app }) => {
  const rooms = {
    Kitchen: ['A', 'B'],
    Bath: ['C', 'D'],
    Hall: ['E', 'F'],
    Porch: ['G'],
    Shed: ['H'],
    Den: ['I'],
  };
  await app.launch(rooms);
  const finger = await fingerOn(app);
  await app.page.evaluate(() =>
    addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true),
  );
  await app.openToday();
  const film = await filmRows(app, 50);
  for (const name of Object.values(rooms).flat()) {
    // The last ones come into sight when the first have sunk.
    if (!film.seen().rows[name]?.isWhole) await film.run(3000);
    await finger.tap(film.seen(200).rows[name].centre);
    await film.run(1100);
  }
  await film.run(500);
  expect([await app.page.evaluate(() => window.taps), (await app.tickedNames()).length]).toEqual([10, 9]);
  await expect(app.role('heading', 'All done for today')).toBeVisible();
});

test('a heading opens its room, and Back finds Today up to date', async ({ app }) => {
  await app.launch(HOME);
  await app.page.goto(`${app.url}/today`);
  await app.tap(app.role('heading', 'Bedroom'));
  await app.tick('Air');
  await app.press('Back');
  await expect.poll(() => linesOn(app)).toMatch(/^# Kitchen, Kettle, Mop, # Done today, Air, # Tomorrow/);
  await app.press('Back');
  await expect(app.button('2 chores due today')).toBeVisible();
});

test('its rows have the room’s menus and editor, which says when a chore was last done', async ({ app }) => {
  await app.launch(HOME);
  await app.openToday();
  await app.tap(app.row('Mop'), { delay: 700 });
  await app.choose('Done yesterday');
  await app.tick('Sheets');
  await app.expectRow('Sheets', 'Bedroom · next: Sat 16 Jan');
  await app.reopenAt(at('2027-01-16'));
  await app.openToday();
  await app.edit('Sheets');
  await expect(app.text('Last done: 6 Jan, 2 Jan')).toBeVisible();
});

test('it offers Spread out for as long as that would move anything', async ({ app }) => {
  await app.launch({ Kitchen: ['Mop', 'Sweep', 'Dust'] });
  await expect(app.button('Spread out')).toHaveCount(0);
  await app.openToday();
  await app.press('Spread out');
  await app.answer('Spread out');
  await expect(app.page.getByRole('status')).toContainText('2 chores moved');
  await expect(app.button('Spread out')).toHaveCount(0);
});

test('a garden paused for the winter is quiet, can be ticked, and is not late in spring', async ({ app }) => {
  await app.launch({ Garden: [{ name: 'Mow', dueDate: '2027-01-03' }, 'Weed'] });
  await app.press('Options for Garden', 'Pause until…');
  await app.field('Until').fill(TODAY);
  await app.press('Pause');
  await expect(app.text('Choose a day after today.')).toBeVisible();
  await app.field('Until').fill('2027-04-01');
  await app.press('Pause');
  await expect(app.button('Nothing due today')).toBeVisible();
  await app.press('Garden, paused until 1 Apr');
  await expect(app.role('heading', 'Paused until 1 Apr')).toBeVisible();
  await app.expectRow('Mow', 'Weekly · next: 1 Apr');
  await app.tick('Weed');
  await expect(app.page.getByRole('status')).toContainText('Back 1 Apr');

  await app.reopenAt(at('2027-04-01'));
  await app.press('Garden, 2 due');
  await app.expectRow('Mow', 'Weekly');
});

test.describe('with the reminder on', () => {
  test.use({ permissions: ['notifications'] });

  test('a holiday has no reminder until its end, and Resume ends it early', async ({ app }) => {
    await app.launch(HOME, { settings: { reminderEnabled: true } });
    await app.openTab('Settings');
    await app.press('Pause the home…');
    await app.field('Until').fill('2027-01-20');
    await app.press('Pause');
    await expect(app.text('Next reminder: Wed 20 Jan, 09:00 · 6 chores due')).toBeVisible();
    await app.reopenAt(at('2027-01-12'));
    await app.openTab('Settings');
    await app.press('Resume');
    await app.openTab('Rooms');
    await app.press('6 chores due today');
    await app.expectRow('Kettle', 'Monthly');
  });
});

test('deleting a chore or a room has Undo, and in a shared home says that it goes for everyone', async ({
  app,
}) => {
  await app.launch(HOME);
  await app.share();
  await app.press('Options for Kitchen', 'Delete');
  await expect(app.page.getByRole('alertdialog')).toContainText('for everyone');
  await app.answer('Delete');
  await expect(app.page.getByRole('status')).toContainText('KitchenDeleted');
  await app.press('Undo', 'Kitchen, 2 due');
  await app.edit('Mop');
  await app.press('Delete');
  await app.answer('Delete');
  await app.expectChores(['Kettle', 'Bins']);
  await app.press('Undo');
  await app.expectChores(['Kettle', 'Mop', 'Bins']);
});
