import axe from 'axe-core';
import { numbered } from '../../test-support/records.js';
import { expect, test } from '../support/fixtures.mjs';
import { layoutFaults, setTextSize } from '../support/layout.mjs';
import { SAMPLE_HOME } from '../support/sampleHome.mjs';

const PALETTE =
  '#B5443C #AD5417 #8A6A0B #667320 #2F7A4B #17787A #256FA3 #4D5BB5 #7B4FAD #B03F78 #82593C #56677A'.split(
    ' ',
  );

/** Goes through every screen and sheet, calling `inspect` on each. */
async function tour(app, inspect) {
  const visit = async (name, ...buttons) => {
    await app.press(...buttons);
    await app.page.waitForTimeout(500);
    await test.step(name, inspect);
  };
  await app.launch();
  await visit('Onboarding');
  await visit('No rooms', 'Start a home');
  await visit('Add room', 'Add room');
  await visit('Suggestions', 'Save');
  await visit('Empty room', 'Skip', 'Kitchen, all quiet');

  await app.page.evaluate(() => localStorage.clear());
  await app.launch(SAMPLE_HOME, { time: null, settings: { reminderOffered: false, reminderEnabled: true } });
  await visit('Rooms');
  await visit('Room menu', 'Options for Kitchen');
  await visit('Edit room', 'Edit room');
  await visit('Room', 'Cancel', 'Kitchen, 4 due');
  await app.edit('Mop the floor');
  await visit('Editor');
  await app.press('Cancel', 'Add chore');
  await visit('Editor, with an error', 'Save');
  await app.press('Cancel', 'Back', 'Laundry, 1 due');
  await app.tick('Wash the towels');
  await visit('Quiet room, with the toast');
  await app.press('Back');
  await app.openTab('Settings');
  await visit('Settings');
  await visit('A question', 'Delete household');
  await visit('Share', 'Cancel', 'Share');
  await visit('Shared', 'Share');
  await visit('Join, with an error', 'Back', 'Join a household', 'Join');
}

async function expectNoSeriousFault(app) {
  await app.page.evaluate(axe.source);
  const { violations } = await app.page.evaluate(() => window.axe.run());
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect
    .soft(
      serious.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 160)} ${failureSummary}`),
      ),
    )
    .toEqual([]);
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    test('axe finds no serious fault on any screen', { tag: '@long' }, ({ app }) =>
      tour(app, () => expectNoSeriousFault(app)),
    );

    test('every room colour is readable', { tag: '@long' }, async ({ app }) => {
      await app.page.setViewportSize({ width: 390, height: 1200 });
      await app.launch(Object.fromEntries(PALETTE.map((color) => [color, { color, chores: ['Mop'] }])));
      for (const color of PALETTE) {
        await expectNoSeriousFault(app);
        await app.openRoom(color);
        await app.tick('Mop');
        await app.page.waitForTimeout(400);
        await expectNoSeriousFault(app);
        await app.press('Back');
      }
    });
  });
}

for (const percent of [100, 200]) {
  test(
    `at 320 px with text at ${percent}%, nothing runs off the side and every target is 44 px`,
    { tag: '@long' },
    async ({ app }) => {
      await app.page.setViewportSize({ width: 320, height: 568 });
      await setTextSize(app.page, percent);
      await tour(app, async () => expect.soft(await layoutFaults(app.page)).toEqual([]));
      await expect(app.text('Join')).toHaveCSS('font-size', `${0.16 * percent}px`);
    },
  );
}

test('a name of one long word pushes nothing off the screen', async ({ app }) => {
  const word = 'W'.repeat(60);
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.launch({ Kitchen: [word] });
  await app.openRoom('Kitchen');
  await app.tick(word);
  await expect(app.button('Undo')).toBeInViewport({ ratio: 1 });
  await app.openDoneMenu(word);
  await expect(app.role('heading', word)).toBeInViewport({ ratio: 1 });
});

test('a wide window keeps a centred, phone-wide column', async ({ app }) => {
  await app.page.setViewportSize({ width: 1280, height: 800 });
  await app.launch({});
  expect(await app.page.getByRole('main').boundingBox()).toMatchObject({ x: 400, width: 480 });
});

test.describe('by keyboard', () => {
  const focusedName = (app) =>
    app.page.evaluate(() => document.activeElement.ariaLabel ?? document.activeElement.textContent);

  async function tabThrough(app, presses) {
    const names = [];
    for (let press = 0; press < presses; press++)
      names.push(await app.page.keyboard.press('Tab').then(() => focusedName(app)));
    return names;
  }

  async function activate(app, name, key = 'Enter') {
    for (let press = 0; press < 90 && !(await focusedName(app)).startsWith(name); press++)
      await app.page.keyboard.press('Tab');
    expect(await focusedName(app)).toContain(name);
    await app.page.keyboard.press(key);
    await app.page.waitForTimeout(700);
  }

  test('the whole job works', async ({ app }) => {
    await app.launch();
    await expect(app.button('Start a home')).toBeVisible();
    for (const name of ['Start a home', 'Add room', 'Save']) await activate(app, name);
    await activate(app, 'Empty the bin', 'Space');
    for (const name of ['Add 1', 'Kitchen, 1 due']) await activate(app, name);
    await activate(app, 'Empty the bin', 'Space');
    await expect(app.box('Empty the bin')).toBeChecked();
    await activate(app, 'Undo');
    await expect(app.box('Empty the bin')).not.toBeChecked();
    for (const name of ['Back', 'Options for Kitchen']) await activate(app, name);
    await expect(app.button('Edit room')).toBeVisible();
  });

  test('Tab follows the order on screen after a sink, and skips the tab that is not shown', async ({
    app,
  }) => {
    await app.launch({ Kitchen: ['A', 'B', 'C'] });
    await app.openRoom('Kitchen');
    await app.tick('A');
    await app.button('Suggestions').focus();
    expect((await tabThrough(app, 6)).filter((name) => name.length === 1)).toEqual(['B', 'C', 'A']);
    await app.press('Back');
    await app.openTab('Settings');
    expect(await tabThrough(app, 14)).not.toContain('Add room');
  });

  test('in a long list, Tab goes on in order, and focus stays in place when a row sinks out of sight', async ({
    app,
  }) => {
    await app.launch({ Kitchen: numbered(300) });
    await app.openRoom('Kitchen');
    await app.box('Chore 1').focus();
    await app.page.keyboard.press('Space');
    await expect(app.box('Chore 2')).toBeFocused();
    const names = [];
    for (let row = 0; row < 40; row++) names.push((await tabThrough(app, 2))[1]);
    expect(names).toEqual(numbered(42).slice(2));
  });
});
