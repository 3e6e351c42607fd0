import { cpSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { inRoot } from '../../scripts/lib/shell.mjs';
import { apiCalls } from '../../test-support/apiCalls.js';
import { removeFolder, scratchFolder, startServer } from '../../test-support/server.js';
import { at, TODAY } from '../support/app.mjs';
import { LAUNCH } from '../support/browser.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { startTlsProxy } from '../support/tlsProxy.mjs';

const HOME = { Kitchen: ['Mop', 'Sweep'] };
const TRUST_THE_PROXY = [
  '--ignore-certificate-errors',
  '--host-resolver-rules=MAP chores.test 127.0.0.1',
  '--no-proxy-server',
];

test.use({
  serviceWorkers: 'allow',
  permissions: ['notifications'],
  launchOptions: { ...LAUNCH, args: TRUST_THE_PROXY },
});

const controlled = (app) =>
  expect.poll(() => app.page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');

const storedAddresses = (app) =>
  app.page.evaluate(async () => {
    const lists = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return lists.flat().map(({ url }) => url);
  });

let DATA_DIR, proxy, cleanUps;
test.beforeEach(async () => {
  [DATA_DIR, proxy] = [scratchFolder(), await startTlsProxy()];
  cleanUps = [proxy.stop, () => removeFolder(DATA_DIR)];
});
test.afterEach(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

/** Puts a build behind the proxy, on the same data. */
async function deploy(file = inRoot('dist/server.cjs')) {
  const server = await startServer({ DATA_DIR, TRUST_PROXY: '1' }, [process.execPath, file]);
  cleanUps.push(server.stop);
  proxy.target = server.url;
  return server;
}

async function sharedWithServerDown(newApp, context) {
  const server = await deploy();
  const app = await newApp({ context, url: proxy.url });
  await app.launch(HOME);
  await controlled(app);
  const code = await app.share();
  await server.stop();
  return { app, code };
}

test(
  'after one visit over HTTPS, every screen and sheet works with no connection',
  { tag: '@long' },
  async ({ newApp, context }) => {
    await deploy();
    const first = await newApp({ context, url: proxy.url });
    await context.addInitScript(() => (navigator.storage.persist = async () => (window.askedToKeep = true)));
    await first.launch();
    await controlled(first);
    const devTools = await context.newCDPSession(first.page);
    await devTools.send('Network.clearBrowserCache');
    await first.page.close();
    proxy.stop();

    const app = await newApp({ context, url: proxy.url });
    await app.launch();
    await app.press('Start a home', 'Add room', 'Save', 'Select all', 'Skip');
    expect(await app.page.evaluate(() => window.askedToKeep)).toBe(true);
    await app.press('Options for Kitchen', 'Edit room', 'Cancel');
    await app.openRoom('Kitchen');
    await app.addChore('Mop');
    await app.tick('Mop');
    await app.page.reload();
    await app.openDoneMenu('Mop');
    await app.press('Cancel', 'Back');
    await app.openTab('Settings');
    await Promise.all([app.page.waitForEvent('download'), app.press('Save a backup')]);
    await app.press('Share', 'Share');
    await expect(app.text('Connect to share')).toBeVisible();
    expect(
      await app.page.evaluate(
        () => document.fonts.check('16px ionicons') && [...document.fonts].map(({ status }) => status),
      ),
    ).toEqual(['loaded']);
  },
);

// The browser installs nothing from the proxy, whose certificate it was only told to put up with.
test('the browser finds it fit for the home screen', async ({ app, context }) => {
  await app.launch();
  await controlled(app);
  const devTools = await context.newCDPSession(app.page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  const { errors, data } = await devTools.send('Page.getAppManifest');
  expect([...errors, ...installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')]).toEqual(
    [],
  );
  for (const { src } of JSON.parse(data).icons) expect((await fetch(app.url + src)).status).toBe(200);
});

test('each script is stored under the address that it runs from, which keeps its compiled code', async ({
  app,
}) => {
  await app.launch(HOME, { time: null });
  await controlled(app);
  const loaded = await app.page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  const scripts = loaded.filter((address) => address.endsWith('.js'));
  expect(scripts.length).toBeGreaterThan(1);
  expect(await storedAddresses(app)).toEqual(expect.arrayContaining(scripts));
});

test(
  'with the server down behind its proxy the app still opens, and no reply of the API is kept',
  { tag: '@long' },
  async ({ newApp, context }) => {
    const { app } = await sharedWithServerDown(newApp, context);
    await app.reopen();
    await expect(app.tile('Kitchen')).toBeVisible();
    const kept = await storedAddresses(app);
    expect([kept.length > 3, kept.filter((url) => url.includes('households'))]).toEqual([true, []]);
  },
);

/** This build with another title, and with every script under another name. */
function laterBuild() {
  const folder = inRoot('.cache', `later-build-${process.pid}`);
  cpSync(inRoot('dist'), folder, { recursive: true });
  cleanUps.push(() => removeFolder(folder));
  const rehash = (text) => text.replace(/-[0-9a-f]{4}([0-9a-f]{28}\.js)/g, '-0000$1');
  for (const name of readdirSync(join(folder, 'web'), { recursive: true })) {
    const path = join(folder, 'web', name);
    if (/\.(br|gz)$/.test(name)) rmSync(path);
    if (!/\.(js|html)$/.test(name)) continue;
    const text = rehash(readFileSync(path, 'utf8')).replace(/<title>.*<\/title>/, '<title>Later</title>');
    writeFileSync(path, text.replace(/(revision:")/g, '$1later'));
    renameSync(path, rehash(path));
  }
  return join(folder, 'server.cjs');
}

test(
  'a new build interrupts no draft and loses no unsent tick, and the next opening has it',
  { tag: '@long' },
  async ({ newApp, context }) => {
    const { app, code } = await sharedWithServerDown(newApp, context);
    await app.openRoom('Kitchen');
    await app.tick('Mop');
    await app.press('Add chore');
    await app.field('Name').fill('Half a thought');

    const later = await deploy(laterBuild());
    await app.page.evaluate(async () => {
      const changed = new Promise((resolve) => (navigator.serviceWorker.oncontrollerchange = resolve));
      await (await navigator.serviceWorker.getRegistration()).update();
      await changed;
    });
    await app.press('Save', 'Suggestions', 'Skip');
    await expect(app.page).toHaveTitle('Room Based Chore');

    await app.reopen();
    await expect(app.page).toHaveTitle('Later');
    const onServer = async () =>
      (await apiCalls(later.url).join(code)).body.chores
        .map(({ name, dueDate }) => `${name} ${dueDate}`)
        .sort();
    await expect.poll(onServer).toEqual(['Half a thought 2027-01-06', 'Mop 2027-01-13', 'Sweep 2027-01-06']);
    proxy.stop();
    await app.reopen();
    await expect(app.page).toHaveTitle('Later');
    await expect(app.button('Kitchen, 2 due')).toBeVisible();
  },
);

async function expectWorking(app) {
  await app.reopen();
  await app.openRoom('Kitchen');
  await app.edit('Mop');
  await expect(app.field('Name')).toHaveValue('Mop');
}

test(
  'with the connection cut at each request of an update in turn, the app opens, and ends on the new release',
  { tag: '@long' },
  async ({ newApp }) => {
    test.slow();
    const [present, later] = [await deploy(), await deploy(laterBuild())];
    for (let requests = 0, isWhole = false; !isWhole; requests++) {
      Object.assign(proxy, { target: present.url, requestsLeft: Infinity });
      const app = await newApp({ url: proxy.url });
      await app.launch(HOME);
      await controlled(app);

      Object.assign(proxy, { target: later.url, requestsLeft: requests });
      await expectWorking(app);
      await expect(app.page).toHaveTitle('Room Based Chore');
      await expect
        .poll(() => app.page.evaluate(async () => (await navigator.serviceWorker.ready).installing))
        .toBeNull();
      isWhole = proxy.requestsLeft >= 0;
      proxy.requestsLeft = 0;
      await expectWorking(app);

      proxy.requestsLeft = Infinity;
      await expect(async () => {
        await app.reopen();
        await app.page.waitForTimeout(700);
        expect(await app.page.title()).toBe('Later');
      }).toPass({ intervals: [0] });
      proxy.requestsLeft = 0;
      await expectWorking(app);
      await app.page.context().close();
    }
  },
);

test('an opening never waits for a server that hangs, at any address', async ({ newApp, context }) => {
  await deploy();
  const app = await newApp({ context, url: proxy.url });
  await app.launch(HOME);
  await controlled(app);
  Object.assign(proxy, { requestsLeft: 0, hangs: true });
  await expectWorking(app);
  await app.page.goto(`${proxy.url}/setings`);
  await expect(app.tile('Kitchen')).toBeVisible();
});

test('where a page may not raise a notification, the service worker does, and a click on it opens Today', async ({
  app,
  context,
}) => {
  await context.addInitScript(() => {
    window.Notification = new Proxy(Notification, {
      construct() {
        throw new TypeError('Illegal constructor');
      },
    });
  });
  await app.launch(HOME, { time: at(TODAY, '08:00'), settings: { reminderEnabled: true } });
  await controlled(app);
  await app.openTab('Settings');
  await app.page.clock.fastForward('01:00:00');
  const [worker] = context.serviceWorkers();
  const shown = () =>
    worker.evaluate(async () => (await self.registration.getNotifications()).map(({ title }) => title));
  await expect.poll(shown).toEqual(['2 chores due today']);
  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    self.dispatchEvent(
      Object.assign(new Event('notificationclick'), {
        notification,
        waitUntil: (work) => work.catch(() => {}),
      }),
    );
  });
  await expect(app.role('heading', 'Today')).toBeVisible();
  await expect.poll(shown).toEqual([]);
});

test.describe('in Safari on an iPhone', () => {
  test.use({
    userAgent:
      'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 Version/18.0 Safari/604.1',
  });

  test('on a small phone, Add room is in sight in a new home', async ({ app }) => {
    await app.page.setViewportSize({ width: 320, height: 568 });
    await app.launch({});
    await expect(app.button('Add room')).toBeInViewport({ ratio: 1 });
  });

  test('Rooms says once how to keep the home, and no reminder is offered', async ({ app, context }) => {
    await context.addInitScript(() => delete window.Notification);
    await app.launch(HOME, { settings: { reminderOffered: false } });
    await expect(app.page.getByText('Add to Home Screen')).toBeVisible();
    await app.press('Dismiss');
    await app.reopen();
    await expect(app.tile('Kitchen')).toBeVisible();
    await expect(app.page.getByText(/Home Screen|Remind me/)).toHaveCount(0);
    await app.openTab('Settings');
    await expect(app.page.getByText('This browser can’t show reminders')).toBeVisible();
  });
});
