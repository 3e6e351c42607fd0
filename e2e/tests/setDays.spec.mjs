import { numbered } from '../../test-support/records.js';
import { at, TODAY } from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';

const TUESDAY = '2027-01-05';
const tapDays = async (app, ...days) => {
  for (const day of days) await app.tap(app.box(day));
};

test('Tuesdays and Fridays takes two taps and Save, and Monday to Friday five', async ({ app }) => {
  await app.launch(
    { Kitchen: ['Bins', 'Lunches'].map((name) => ({ name, dueDate: TUESDAY })) },
    { time: at(TUESDAY) },
  );
  await app.openRoom('Kitchen');
  await app.edit('Bins');
  await expect(app.box('Friday')).toHaveCount(0);
  await app.tap(app.role('switch', 'Keep to Tuesdays'));
  await tapDays(app, 'Tuesday', 'Friday');
  await expect(app.box('Tuesday')).toBeChecked();
  await expect(app.role('switch', 'Keep to these days')).toBeChecked();
  await app.press('Save');
  await app.edit('Lunches');
  await app.tap(app.role('switch', 'Keep to Tuesdays'));
  await tapDays(app, 'Monday', 'Wednesday', 'Thursday', 'Friday');
  await app.press('Save');
  await app.expectRow('Lunches', 'Mon to Fri');

  await app.reopenAt(at('2027-01-07'));
  await app.openRoom('Kitchen');
  await app.expectRow('Bins', '2 days late · Tue, Fri');
  await app.reopenAt(at('2027-01-08'));
  await app.openRoom('Kitchen');
  await app.expectRow('Bins', 'Tue, Fri');
  await app.tick('Bins');
  await app.expectRow('Bins', 'done today · next: Tue 12 Jan');
});

test('a monthly chore keeps to the first Saturday, and a fourth that is the last offers both', async ({
  app,
}) => {
  await app.launch({ Hall: ['Mat'] });
  await app.openRoom('Hall');
  await app.press('Add chore');
  await app.field('Name').fill('Market');
  await app.field('Repeat').selectOption({ label: 'Monthly' });
  await app.field('Next due').fill('2027-02-28');
  await expect(app.page.getByRole('switch')).toHaveCount(2);
  await expect(app.role('switch', 'Keep to the last Sunday')).not.toBeChecked();
  await app.field('Next due').fill('2027-02-06');
  await app.tap(app.role('switch', 'Keep to the first Saturday'));
  await app.press('Save');
  await app.expectRow('Market', 'First Saturday · next: 6 Feb');
  await app.tick('Market');
  await app.expectRow('Market', 'done today · next: 6 Mar');
});

test.describe('on a phone whose weeks start on Sunday', () => {
  test.use({ locale: 'en-US' });

  test('the days are in that order, and a weekend is still one week of a fortnight', async ({ app }) => {
    await app.launch(
      { Hall: [{ name: 'Mow', interval: 2, dueDate: '2027-01-09' }] },
      { time: at('2027-01-09') },
    );
    await app.openRoom('Hall');
    await app.edit('Mow');
    await app.tap(app.role('switch', 'Keep to Saturdays'));
    await expect(app.page.getByRole('group').getByRole('checkbox').first()).toHaveAccessibleName('Sunday');
    await tapDays(app, 'Sunday');
    await app.press('Save');
    await app.tick('Mow');
    await app.reopenAt(at('2027-01-10'));
    await app.openRoom('Hall');
    await app.tick('Mow');
    expect(await app.storedChores()).toMatchObject([{ dueDate: '2027-01-23' }]);
  });
});

test('a paused home says so with Resume, shows one date, and its pause can be changed and undone', async ({
  app,
}) => {
  await app.launch({ Kitchen: ['Mop'] });
  await app.openTab('Settings');
  await app.press('Pause the home…', 'Pause', 'Paused until Wed\u00A020\u00A0Jan');
  await app.field('Until').fill('2027-02-03');
  await app.press('Pause', 'Undo', 'Paused until Wed\u00A020\u00A0Jan');
  await app.field('Until').fill('2027-01-30');
  await app.press('Pause');
  await app.openTab('Rooms');
  await expect(app.text('The home is paused until 30 Jan')).toBeVisible();
  await app.press('Options for Kitchen');
  await expect(app.page.getByRole('dialog').getByRole('button', { name: 'Resume' })).toHaveCount(0);
  await app.press('Cancel');

  await app.openRoom('Kitchen');
  await app.edit('Mop');
  await expect(app.field('Next due')).toHaveValue('2027-01-30');
  await app.field('Note').fill('Hot');
  await app.press('Save', 'Back');
  expect(await app.storedChores()).toMatchObject([{ dueDate: TODAY, note: 'Hot' }]);

  await app.openToday();
  await app.press('Resume');
  await app.expectChores(['Mop']);
  await app.press('Undo');
  await expect(app.role('heading', 'Paused until 30 Jan')).toBeVisible();
});

test('a chore added on Today starts in a room that isn’t paused, and a toast says where one off the page is', async ({
  app,
}) => {
  await app.launch({
    Garden: { pausedUntil: '2027-04-01', chores: ['Mow'] },
    Hall: [{ name: 'Dishes', recurrence: 'daily' }],
  });
  await app.openToday();
  await app.addChore('Mat');
  await app.expectChores(['Dishes', 'Mat']);
  await expect(app.text('Back again: Dishes').first()).toBeVisible();
  await app.addChore('Boiler', { due: '2027-03-01' });
  await expect(app.page.getByRole('status')).toHaveText('BoilerHall · next: 1 Mar');
});

test('when the last of fifteen has sunk, the quiet picture is in view', async ({ app }) => {
  const names = numbered(15);
  await app.launch({ Kitchen: names });
  await app.openToday();
  for (const name of names) await app.tap(app.box(name));
  await app.rowsStill();
  await app.pause(1000);
  await expect(app.role('heading', 'All done for today')).toBeInViewport({ ratio: 1 });
});

test('Spread out keeps to the days that are chosen, and remembers them', async ({ app }) => {
  await app.launch({ Kitchen: numbered(13) });
  await app.press('Spread out');
  await tapDays(app, 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday');
  await expect(app.page.getByRole('alertdialog')).toContainText('Spread out 13 chores?');
  await app.answer('Spread out');
  expect(new Set((await app.storedChores()).map(({ dueDate }) => dueDate))).toEqual(
    new Set(['2027-01-09', '2027-01-10']),
  );
  await app.press('Undo');
  await app.reopen();
  await app.press('Spread out');
  await expect(app.page.getByRole('checkbox', { checked: true })).toHaveCount(2);
});
