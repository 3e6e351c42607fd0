import { numbered } from '../../test-support/records.js';
import { at, TODAY } from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';

const ON = { settings: { reminderEnabled: true } };
const dueOn = (dueDate) => [{ dueDate }];

/** Returns the notifications that any of the context's pages raise. */
async function catchNotifications(context) {
  const shown = [];
  await context.exposeFunction('noteShown', (notification) => shown.push(notification));
  await context.addInitScript(() => {
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.noteShown({ title, body: options.body });
        window.lastNotification = this;
      }
    };
  });
  return shown;
}

test.describe('with permission', () => {
  test.use({ permissions: ['notifications'] });

  test('check 8: none for a day with nothing due', async ({ app }) => {
    await app.launch({ Kitchen: dueOn('2027-01-09') }, ON);
    await app.openTab('Settings');
    await expect(app.text('Next reminder: Sat 9 Jan, 09:00 · 1 chore due')).toBeVisible();
    await app.openTab('Rooms');
    await app.press('Options for Kitchen', 'Delete');
    await app.answer('Delete');
    await app.openTab('Settings');
    await expect(app.text('No reminder planned')).toBeVisible();
  });

  test('check 9: exactly one at the set time, however many tabs', async ({ app, context, newApp }) => {
    const shown = await catchNotifications(context);
    await app.launch({ Kitchen: dueOn('2027-01-07'), Hall: dueOn('2027-01-07') });
    await app.openTab('Settings');
    await expect(app.role('switch', 'Daily reminder')).not.toBeChecked();
    await app.tap(app.role('switch', 'Daily reminder'));
    await app.field('Reminder time').fill('07:30');
    const otherTab = await newApp({ context });
    await otherTab.launch(null, { time: null });
    await otherTab.openTab('Settings');
    for (const tab of [app, otherTab])
      await expect(tab.text('Next reminder: Thu 7 Jan, 07:30 · 2 chores due')).toBeVisible();

    await context.clock.setSystemTime(at('2027-01-07', '07:29:58'));
    for (const tab of [app, otherTab])
      await expect(tab.text('Next reminder: Fri 8 Jan, 07:30 · 2 chores due')).toBeVisible();
    expect(shown).toEqual([{ title: '2 chores due today', body: 'Kitchen, Hall' }]);

    await app.field('Reminder time').fill('18:00');
    await expect(app.text('Next reminder: Fri 8 Jan, 18:00 · 2 chores due')).toBeVisible();
  });

  test('it names three rooms as they were typed, and a click opens Today', async ({ app, context }) => {
    const shown = await catchNotifications(context);
    const rooms = ['<b>台所</b>', '%{count} $&', '🛁', 'Hall', 'Shed'];
    await app.launch(Object.fromEntries(rooms.map((name) => [name, ['Dust']])), {
      ...ON,
      time: at(TODAY, '08:00'),
    });
    await app.openTab('Settings');
    await expect(app.page.getByText('Next reminder: Wed 6 Jan')).toBeVisible();
    await app.page.clock.fastForward('01:00:00');
    await expect
      .poll(() => shown)
      .toEqual([{ title: '5 chores due today', body: '<b>台所</b>, %{count} $&, 🛁 and 2 more' }]);
    await app.page.evaluate(() => window.lastNotification.dispatchEvent(new Event('click')));
    await expect(app.role('heading', '%{count} $&')).toBeVisible();
  });

  test('a day on which the page was closed at the time is not spent', async ({ app }) => {
    await app.launch({ Kitchen: ['Mop'] }, { ...ON, time: at(TODAY, '08:00') });
    await expect.poll(app.storedKeys).toContain('rbc/reminderLog');
    await app.page.goto(`${app.url}/health`);
    await app.page.clock.setSystemTime(at(TODAY, '10:00'));
    await app.page.goto(app.url);
    await app.openTab('Settings');
    await app.field('Reminder time').fill('18:00');
    await expect(app.page.getByText('Next reminder: Wed 6 Jan, 18:00')).toBeVisible();
  });

  test.describe('on a 12-hour clock', () => {
    test.use({ locale: 'en-US' });
    test('times are told that way', async ({ app }) => {
      await app.launch({ Kitchen: ['Mop'] }, { settings: { reminderEnabled: true, reminderTime: '19:30' } });
      await app.openTab('Settings');
      await expect(app.page.getByText('Next reminder: Wed, Jan 6, 7:30 PM')).toBeVisible();
    });
  });

  test('Rooms offers it once, after the first chores exist', async ({ app }) => {
    await app.launch({ Kitchen: [] }, { settings: { reminderOffered: false } });
    await expect(app.tile('Kitchen')).toBeVisible();
    await expect(app.button('Remind me')).toHaveCount(0);
    await app.openRoom('Kitchen');
    await app.addChore('Mop');
    await app.press('Back', 'Remind me');
    await expect(app.text('Next reminder: Thu 7 Jan, 09:00 · 1 chore due')).toBeVisible();
    await app.reopen();
    await expect(app.tile('Kitchen')).toBeVisible();
    await expect(app.button('Remind me')).toHaveCount(0);
    await app.openTab('Settings');
    await expect(app.role('switch', 'Daily reminder')).toBeChecked();
  });
});

test('without permission, Settings says so and nothing is planned', async ({ app, context }) => {
  await context.grantPermissions([]);
  await app.launch({ Kitchen: ['Mop'] });
  await app.openTab('Settings');
  await app.tap(app.role('switch', 'Daily reminder'));
  await expect(app.text('Notifications are off in system settings')).toBeVisible();
  await expect(app.text('No reminder planned')).toBeVisible();
});

test('the offer is in plain sight above nine rooms, tells of a refusal, and follows a change of mind', async ({
  app,
  context,
}) => {
  await context.grantPermissions([]);
  await app.page.setViewportSize({ width: 360, height: 640 });
  await app.launch(
    Object.fromEntries(numbered(9, 'Room').map((name) => [name, [{ name: 'Dust', recurrence: 'daily' }]])),
    {
      settings: { reminderOffered: false },
    },
  );
  await expect(app.button('Remind me')).toBeInViewport({ ratio: 1 });
  expect((await app.centreOf(app.button('Remind me')))[1]).toBeLessThan(
    (await app.tile('Room 1').boundingBox()).y,
  );
  await app.press('Remind me');
  await expect(app.text('Notifications are off in system settings')).toBeInViewport();
  await expect(app.page.getByText('Allow them in this site’s settings')).toBeInViewport();
  await context.grantPermissions(['notifications']);
  await expect(app.page.getByText('Next reminder: Thu 7 Jan')).toBeVisible();
});

test('a prompt that is open, or was closed unanswered, is not a refusal', async ({ app, context }) => {
  await context.addInitScript(() => {
    Object.defineProperty(Notification, 'permission', { get: () => 'default' });
    Notification.requestPermission = () => new Promise((resolve) => (window.closePrompt = resolve));
  });
  await app.launch({ Kitchen: ['Mop'] });
  await app.openTab('Settings');
  await app.tap(app.role('switch', 'Daily reminder'));
  await expect(app.page.getByText('Waiting for you to allow')).toBeVisible();
  await expect(app.page.getByRole('alert')).toHaveCount(0);
  await app.page.evaluate(() => window.closePrompt('default'));
  await expect(app.page.getByRole('alert')).toHaveText('Notifications have not been allowed yet');
  await app.press('Allow notifications');
  await expect(app.page.getByText('Waiting for you to allow')).toBeVisible();
});

test('a new home with a lot due is offered the reminder first, and Spread out after it', async ({ app }) => {
  const rooms = numbered(9, 'Room').map((name) => [name, numbered(5)]);
  await app.launch(Object.fromEntries(rooms), { settings: { reminderOffered: false } });
  await expect(app.button('Remind me')).toBeVisible();
  await expect(app.button('Spread out')).toHaveCount(0);
  await app.press('Not now');
  await expect(app.button('Spread out')).toBeVisible();
});
