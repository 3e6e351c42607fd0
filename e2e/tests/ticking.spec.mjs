import { at, TODAY } from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';

async function openKitchen(app, chores, options) {
  await app.launch({ Kitchen: chores }, options);
  await app.openRoom('Kitchen');
}

const expectStrike = (app, name, line) =>
  expect(app.row(name).getByText(name, { exact: true })).toHaveCSS('text-decoration-line', line);

test('check 1: an empty start, with no account', async ({ app }) => {
  await app.launch();
  await expect(app.page.getByRole('button')).toHaveText([
    'Start a home',
    'Join a household',
    'Restore a backup',
  ]);
  await app.press('Start a home');
  await expect(app.text('No rooms yet')).toBeVisible();
  await expect(app.page.getByRole('textbox')).toHaveCount(0);
  await app.reopen();
  await expect(app.text('No rooms yet')).toBeVisible();
});

test('checks 3 and 4: a weekly chore strikes through and sinks, and Undo brings it back', async ({ app }) => {
  await openKitchen(app, ['Dust', 'Mop', { name: 'Oven', dueDate: '2028-02-02' }]);
  await app.tick('Dust');
  await app.expectChores(['Mop', 'Oven', 'Dust']);
  await expectStrike(app, 'Dust', 'line-through');
  await app.expectRow('Dust', 'done today · next: Wed 13 Jan');
  await app.expectRow('Oven', 'Weekly · next: 2 Feb 2028');
  await expect(app.page.getByRole('status')).toContainText('DustDone · Back Wed 13 Jan');

  await app.press('Undo');
  await app.expectChores(['Dust', 'Mop', 'Oven']);
  await expectStrike(app, 'Dust', 'none');
  await app.expectRow('Dust', 'Weekly');
  await expect(app.button('Undo')).toHaveCount(0);
});

test('check 5: a daily chore is back the next day, and its return writes nothing', async ({ app }) => {
  await openKitchen(app, [{ name: 'Wipe', recurrence: 'daily' }]);
  await app.tick('Wipe');
  await app.expectRow('Wipe', 'done today · next: tomorrow');
  const stored = await app.storedChores();
  await app.reopenAt(at('2027-01-07'));
  await app.press('Kitchen, 1 due');
  await expect(app.box('Wipe')).not.toBeChecked();
  await expectStrike(app, 'Wipe', 'none');
  expect(await app.storedChores()).toEqual(stored);
});

for (const [year, lastOfFebruary] of [
  [2027, 28],
  [2028, 29],
]) {
  test(`check 6: month-end clamping in ${year}`, async ({ app }) => {
    await openKitchen(app, [], { time: at(`${year}-01-31`) });
    await app.addChore('Oven', { repeat: 'Monthly' });
    await app.tick('Oven');
    await app.expectRow('Oven', `done today · next: ${lastOfFebruary} Feb`);
    await app.openDoneMenu('Oven');
    await app.choose('Done again');
    await app.expectRow('Oven', 'done today · next: 31 Mar');
    await app.press('Undo');
    await app.expectRow('Oven', `done today · next: ${lastOfFebruary} Feb`);
    await app.openDoneMenu('Oven');
    await app.choose('Not done');
    await expect(app.box('Oven')).not.toBeChecked();
  });
}

test('check 7: the room goes quiet, and its tile is muted and sorts last', async ({ app }) => {
  await app.launch({ Kitchen: [{ name: 'Mop', dueDate: '2027-01-03' }], Hall: ['Dust'] });
  await expect(app.tile('Kitchen')).toHaveCSS('background-color', 'rgb(47, 122, 75)');
  await app.openRoom('Kitchen');
  await app.expectRow('Mop', '3 days late · Weekly');
  await app.tick('Mop');
  await expect(app.text('All done here')).toBeVisible();
  await expect(app.text('Next up Wed 13 Jan')).toBeVisible();
  await app.press('Back');
  await app.expectTiles(['Hall, 1 due', 'Kitchen, all quiet']);
  await expect(app.tile('Kitchen')).not.toHaveCSS('background-color', 'rgb(47, 122, 75)');
});

test('Undo lasts five seconds, and reverses only its own tick', async ({ app }) => {
  await openKitchen(app, ['A', 'B', 'C']);
  await app.tick('A');
  await app.tick('B');
  await app.press('Undo');
  await app.expectChores(['B', 'C', 'A']);

  await app.page.clock.pauseAt(at(TODAY, '10:05'));
  await app.box('B').click();
  await expect(app.button('Undo')).toHaveCount(1);
  await app.page.waitForTimeout(100);
  await app.page.clock.runFor(4900);
  await expect(app.button('Undo')).toHaveCount(1);
  await app.page.clock.runFor(200);
  await expect(app.button('Undo')).toHaveCount(0);

  await app.box('C').click();
  await app.edit('C');
  await app.field('Note').fill('Changed');
  await app.press('Save');
  await app.press('Undo');
  await app.expectRow('C', 'Weekly · Changed');
});

test('a done chore’s menu says when it was done, and where each choice leads', async ({ app }) => {
  const elsewhere = {
    lastDoneAt: '2027-01-06T00:30:00.000Z',
    lastDoneBy: 'other',
    prevDueDate: '2027-01-05',
  };
  await openKitchen(app, [
    'Mop',
    { name: 'Bell', recurrence: 'once' },
    { name: 'Bins', dueDate: '2027-01-12', ...elsewhere },
  ]);
  await app.openDoneMenu('Bins');
  await expect(app.text('Done yesterday at 19:30, on another device')).toBeVisible();
  await expect(app.choice('Not done')).toHaveAccessibleName('Not done, due yesterday');
  await expect(app.choice('Done again')).toHaveAccessibleName('Done again, next: Tue 19 Jan');
  await app.press('Cancel');

  await app.tick('Bell');
  await app.openDoneMenu('Bell');
  await expect(app.page.getByText(/^Done today at 10:0\d$/)).toBeVisible();
  await expect(app.choice('Done again')).toHaveCount(0);
  await app.press('Cancel');

  await app.tick('Mop');
  for (const choice of ['Done again', 'Not done']) {
    await app.openDoneMenu('Mop');
    await app.choose(choice);
  }
  await app.expectRow('Mop', 'Weekly');
});

test('with the room left open, midnight removes a ticked one-off and returns a daily chore', async ({
  app,
}) => {
  await openKitchen(
    app,
    [
      { name: 'Fix the bell', recurrence: 'once' },
      { name: 'Wipe', recurrence: 'daily' },
    ],
    { time: at(TODAY, '23:58') },
  );
  await app.tick('Fix the bell');
  await app.tick('Wipe');
  await expectStrike(app, 'Fix the bell', 'line-through');
  await expect(app.text('All done here')).toBeVisible();
  await app.page.clock.fastForward('02:01');
  await app.expectChores(['Wipe']);
  await expect(app.box('Wipe')).not.toBeChecked();
  await expect(app.text('All done here')).toHaveCount(0);
});

test('a home that is not shared makes no request beyond loading the app', async ({ browser, newApp }) => {
  const context = await browser.newContext({ serviceWorkers: 'allow' });
  const app = await newApp({ context });
  await context.grantPermissions(['notifications']);
  const requests = [];
  context.on('request', (request) => requests.push(request.url().replace(app.url, '')));
  await app.launch();
  await app.press('Start a home', 'Add room', 'Save', 'Skip');
  await app.openRoom('Kitchen');
  await app.addChore('Mop');
  await app.tick('Mop');
  await app.press('Back', 'Remind me');
  await app.openTab('Settings');
  await app.press('Share');
  await app.page.clock.runFor(20_000);
  expect(
    requests.filter(
      (path) =>
        !/^\/(_expo\/static\/.*\.js|assets\/.*\.(ttf|png)|favicon\.ico|sw\.js|manifest\.webmanifest|index\.html|icon-\d+\.png)?$/.test(
          path,
        ),
    ),
  ).toEqual([]);
});
