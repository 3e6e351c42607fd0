import { apiCalls } from '../../test-support/apiCalls.js';
import { numbered } from '../../test-support/records.js';
import { fingerOn } from '../support/finger.mjs';
import { expect, test } from '../support/fixtures.mjs';

const idea = (app, name) => app.page.getByRole('dialog').getByRole('checkbox', { name: `${name}, ` });
const radios = (app, group) => app.role('radiogroup', group).getByRole('radio');

test('check 2: a green Kitchen with three suggestions shows three due', async ({ app }) => {
  await app.launch();
  await app.press('Start a home', 'Add room');
  for (const name of ['Kitchen', 'Green']) await app.tap(app.role('radio', name));
  await app.press('Save');
  await expect(idea(app, 'Empty the bin')).toHaveAccessibleName('Empty the bin, Every 2 days');
  for (const name of ['Wash the dishes', 'Empty the bin', 'Mop the floor']) await app.tap(idea(app, name));
  await app.press('Add 3');
  await expect(app.button('Kitchen, 3 due')).toHaveCSS('background-color', 'rgb(47, 122, 75)');
});

test('seven taps and no typing lead from first launch to the first tick', async ({ app }) => {
  await app.launch();
  await app.press('Start a home', 'Add room', 'Save');
  await app.tap(idea(app, 'Wash the dishes'));
  await app.press('Add 1', 'Kitchen, 1 due');
  await app.box('Wash the dishes').click();
  await expect(app.box('Wash the dishes')).toBeChecked();
});

test('a type fills in the name, icon and an unused colour, but not over the user’s choice', async ({
  app,
}) => {
  await app.launch({ Kitchen: { color: '#256FA3' } });
  await app.press('Add room');
  await expect(radios(app, 'Room type')).toHaveCount(15);
  await expect(radios(app, 'Colour')).toHaveCount(12);
  await expect(radios(app, 'Icon')).toHaveCount(36);

  await app.tap(app.role('radio', 'Bathroom'));
  await expect(app.field('Name')).toHaveValue('Bathroom');
  await expect(app.role('radio', 'Droplet')).toBeChecked();
  await expect(app.role('radio', 'Sky')).not.toBeChecked();

  await app.field('Name').fill('x'.repeat(31));
  await app.tap(app.role('radio', 'Teal'));
  await app.tap(app.role('radio', 'Garden'));
  for (const name of ['Teal', 'Leaf']) await expect(app.role('radio', name)).toBeChecked();
  await app.press('Save');
  await expect(app.page.getByRole('alert')).toContainText('at most 30 characters');
});

test('suggestions open from an empty room and from the header, and hide what the room has', async ({
  app,
}) => {
  await app.launch({ Kitchen: [] });
  await app.openRoom('Kitchen');
  await expect(app.text('Nothing here yet')).toBeVisible();
  await expect(app.text('All done here')).toHaveCount(0);
  await app.tap(app.button('Suggestions').last());
  await expect(idea(app, 'Wash the dishes')).toBeVisible();
  await app.press('Skip');
  await app.addChore('wash  THE dishes');
  await app.press('Suggestions');
  await expect(idea(app, 'Empty the bin')).toBeVisible();
  await expect(idea(app, 'Wash the dishes')).toHaveCount(0);
});

test('a Custom room sees every type’s ideas, and a name under two types is one choice', async ({ app }) => {
  await app.launch({ Shed: { type: 'custom' } });
  await app.openRoom('Shed');
  await app.tap(app.button('Suggestions').first());
  const scrollTo = (locator) =>
    expect(async () => {
      await app.page.mouse.wheel(0, 300);
      await expect(locator).toBeInViewport({ timeout: 50 });
    }).toPass({ intervals: [0] });

  await app.tap(idea(app, 'Mop the floor'));
  await scrollTo(idea(app, 'Scrub the bath'));
  await expect(idea(app, 'Mop the floor').last()).toBeChecked();
  await scrollTo(idea(app, 'Check the outside tap for leaks'));
  await app.press('Add 1');
  await app.expectChores(['Mop the floor']);
});

test('a long press offers reorder, rename and delete', async ({ app }) => {
  await app.launch({ Kitchen: ['Mop', 'Sweep'], Shed: [], Hall: ['Dust'] });
  await app.tap(app.tile('Hall'), { delay: 800 });
  await expect(app.button('Move down')).toBeDisabled();
  await app.press('Move up', 'Done');
  await app.expectTiles(['Hall, 1 due', 'Kitchen, 2 due', 'Shed, all quiet']);

  await app.press('Options for Hall', 'Edit room');
  await app.field('Name').fill('Porch');
  for (const name of ['Purple', 'Key']) await app.tap(app.role('radio', name));
  await app.press('Save');
  await expect(app.button('Porch, 1 due')).toHaveCSS('background-color', 'rgb(123, 79, 173)');

  await app.press('Options for Kitchen', 'Delete');
  await expect(app.text('Its 2 chores will be deleted too.')).toBeVisible();
  await app.answer('Delete');
  await app.expectTiles(['Porch, 1 due', 'Shed, all quiet']);
});

test('a room moves five places from one menu, and a second bedroom gets a name of its own', async ({
  app,
}) => {
  const rooms = [...numbered(5, 'Room'), 'Bedroom'];
  await app.launch(Object.fromEntries(rooms.map((name) => [name, []])));
  await app.press('Options for Bedroom');
  const finger = await fingerOn(app);
  await finger.tapInTurn(Array(5).fill(await app.centreOf(app.button('Move up'))), 200);
  await expect(app.page.getByText('Room 1 of 6')).toBeVisible();
  await app.press('Done', 'Add room');
  await app.tap(app.role('radio', 'Bedroom'));
  await app.press('Save', 'Skip');
  await app.expectTiles(['Bedroom', ...numbered(5, 'Room'), 'Bedroom 2'].map((name) => `${name}, all quiet`));
});

test('a Hebrew name and its note stand on the same side', async ({ app }) => {
  await app.launch({ Kitchen: [{ name: 'לשטוף כלים', note: 'עם סבון' }] });
  await app.openRoom('Kitchen');
  const leftOf = (text) =>
    app.text(text).evaluate((element) => {
      const range = document.createRange();
      range.selectNodeContents(element);
      return Math.round(range.getBoundingClientRect().left);
    });
  expect(await leftOf('עם סבון')).toBe(await leftOf('לשטוף כלים'));
});

test('the 101st room is refused', async ({ app }) => {
  await app.launch(Object.fromEntries(numbered(100, 'Room').map((name) => [name, []])));
  await app.press('Add room', 'Save');
  await expect(app.page.getByRole('alert')).toContainText('at most 100 rooms');
});

test('the household is renamed as it is typed, and a bad name changes nothing', async ({ app }) => {
  await app.launch({});
  await app.openTab('Settings');
  await expect(app.page.getByText('Nothing is collected')).toBeVisible();
  await app.field('Household name').fill('<b>Flat</b> %{count}');
  await app.field('Household name').blur();
  await app.field('Household name').press('End');
  await app.field('Household name').pressSequentially('x'.repeat(26));
  await expect(app.page.getByRole('alert')).toContainText('at most 40 characters');
  const shown = await app.field('Household name').inputValue();
  await app.reopen();
  expect(shown).toBe('<b>Flat</b> %{count}'.padEnd(40, 'x'));
  await expect(app.role('heading', shown)).toBeVisible();
});

test('on a small phone a tile’s name breaks inside no word', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.launch({ Conservatory: [], 'Downstairs bathroom': [] });
  const linesOf = async (name) => Math.round((await app.text(name).boundingBox()).height / 23);
  expect([await linesOf('Conservatory'), await linesOf('Downstairs bathroom')]).toEqual([1, 2]);
});

test('the name field follows a partner’s rename, even while it is focused', async ({ app }) => {
  await app.launch({ Kitchen: [] });
  const [code, api] = [await app.share(), apiCalls(app.url)];
  await app.openTab('Settings');
  await app.field('Household name').fill('Mine');
  const { household } = (await api.join(code)).body;
  await api.push(code, {
    household: { ...household, name: 'Theirs', updatedAt: '2027-01-07T00:00:00.000Z' },
  });
  await expect(app.field('Household name')).toHaveValue('Theirs');
  await app.field('Household name').fill('');
  await app.field('Household name').blur();
  await expect(app.field('Household name')).toHaveValue('Theirs');
});

test('deleting the household cancels the reminder and leaves nothing in storage', async ({
  app,
  context,
}) => {
  await context.grantPermissions(['notifications']);
  await app.launch({ Kitchen: ['Mop'] }, { settings: { reminderEnabled: true } });
  await app.openTab('Settings');
  await expect(app.page.getByText('Next reminder:')).toBeVisible();
  await app.press('Delete household');
  await app.answer('Delete');
  await app.sheetClosed();
  await expect(app.button('Start a home')).toBeVisible();
  await expect.poll(app.storedKeys).toEqual([]);
  await app.press('Start a home');
  await app.openTab('Settings');
  await expect(app.text('No reminder planned')).toBeVisible();
});
