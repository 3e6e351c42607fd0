import { expect, test } from '../support/fixtures.mjs';

const HOME = { Kitchen: ['Mop'], Hall: ['Dust'] };

async function back(app) {
  await app.page.evaluate(() => history.back());
  await app.pause(600);
}

async function expectLastStop(app) {
  await expect(app.tile('Kitchen')).toBeVisible();
  await expect(app.page).toHaveURL(`${app.url}/`);
  await app.page.goBack();
  await expect(app.page).toHaveURL(/health|about:blank/);
}

test('Back closes a sheet, then leaves the screen, and leaves the app only from Rooms', async ({ app }) => {
  await app.launch(HOME);
  await app.openTab('Settings');
  await app.press('Share');
  await back(app);
  await expect(app.role('heading', 'Settings')).toBeVisible();
  await back(app);
  await app.openRoom('Kitchen');
  await app.edit('Mop');
  await app.press('Cancel');
  await app.edit('Mop');
  await back(app);
  await app.sheetClosed();
  await app.tick('Mop');
  await app.tapInRow(app.button('Next: Hall, 1 due'));
  await back(app);
  await expectLastStop(app);
});

test('Back asks before it drops a draft, as often as it is pressed', async ({ app }) => {
  await app.launch(HOME);
  await app.openRoom('Kitchen');
  await app.press('Add chore');
  await app.field('Name').fill('Half a tho');
  for (const isAsked of [true, false, true]) {
    await back(app);
    await expect(isAsked ? app.button('Discard') : app.field('Name')).toBeVisible();
  }
  await app.answer('Discard');
  await app.expectChores(['Mop']);
  await back(app);
  await expectLastStop(app);
});

test('a reload stays on its screen, and asks first if a sheet holds changes', async ({ app }) => {
  const asked = [];
  app.page.on('dialog', (dialog) => asked.push(dialog.type()) && dialog.accept());
  await app.launch(HOME);
  await app.openRoom('Kitchen');
  await app.page.reload();
  await app.press('Add chore');
  expect(asked).toEqual([]);
  await app.field('Name').fill('Half a tho');
  await app.page.reload();
  await app.expectChores(['Mop']);
  expect(asked).toEqual(['beforeunload']);
  await back(app);
  await expectLastStop(app);
});

test('an address opened afresh has Rooms behind it, and one for a room that has gone opens Rooms', async ({
  app,
}) => {
  await app.launch(HOME);
  await app.page.goto(`${app.url}/room/gone`);
  await expect(app.tile('Kitchen')).toBeVisible();
  await app.page.goto(`${app.url}/health`);
  await app.page.goto(`${app.url}/settings`);
  await expect(app.role('heading', 'Settings')).toBeVisible();
  await back(app);
  await expectLastStop(app);
});

test.describe('the invitation’s link', () => {
  test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

  test('opens Join with the code filled in, and tells no server of it', async ({ newApp }) => {
    const [host, guest] = [await newApp(), await newApp()];
    await host.launch(HOME);
    await host.openTab('Settings');
    await host.press('Share', 'Share', 'Copy invitation');
    const [link, code] = (await host.page.evaluate(() => navigator.clipboard.readText())).match(
      /http\S+#(\w+)/,
    );

    const requests = [];
    guest.page.on('request', (request) => requests.push(request.url().split('#')[0]));
    await guest.page.goto(link);
    await expect(guest.field('Join code')).toHaveValue(code);
    await guest.page.reload();
    await expect(guest.field('Join code')).toHaveValue(code);
    await expect(guest.page.getByText('If you have the app installed')).toBeVisible();
    expect(requests.join()).not.toContain(code);
    await guest.press('Join');
    await expect(guest.tile('Kitchen')).toBeVisible();
    await expect(guest.page).toHaveURL(`${guest.url}/`);

    await guest.page.goto(link);
    await expect(guest.tile('Kitchen')).toBeVisible();
    await expect(guest.field('Join code')).toHaveCount(0);
  });
});

test('a mistyped address leads into the app, and a program is still told that it is wrong', async ({
  app,
}) => {
  await app.launch(HOME);
  await app.page.goto(`${app.url}/setings`);
  await expect(app.tile('Kitchen')).toBeVisible();
  expect((await fetch(`${app.url}/setings`)).status).toBe(404);
});

test('after a home is replaced from deep in Settings, Rooms is the last stop', async ({ app, newApp }) => {
  const host = await newApp();
  await host.launch(HOME);
  const code = await host.share();
  await app.launch({ Shed: [] });
  await app.openTab('Settings');
  await app.join(code);
  await app.answer('Replace');
  await expect(app.tile('Kitchen')).toBeVisible();
  await app.pause(600);
  await expectLastStop(app);
});
