import { numbered } from '../../test-support/records.js';
import { expect, test } from '../support/fixtures.mjs';

test.describe('in a small home', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ Kitchen: ['Mop', 'Sweep'], Hall: [] });
    await app.openRoom('Kitchen');
  });

  test('every field is saved, as typed', async ({ app }) => {
    const name = '<b>洗う</b> %{details} 🧽';
    await app.addChore(` ${name} `, {
      repeat: 'Monthly',
      every: '3',
      due: '2027-02-02',
      note: '<i>Gloves</i>',
    });
    await app.reopen();
    await app.openRoom('Kitchen');
    await app.expectRow(name, 'Every 3 months · next: 2 Feb · <i>Gloves</i>');
    await app.tick(name);
    await expect(app.page.getByRole('status')).toContainText(`${name}Done`);
  });

  test('bad input gets a message beside its field, and what was typed stays', async ({ app }) => {
    await app.press('Add chore');
    await app.field('Note').fill('n'.repeat(201));
    await app.field('Next due').pressSequentially('02302027');
    await app.press('Save');
    await expect(app.page.getByRole('alert')).toHaveText([
      'Enter a name.',
      'Enter a real date, from 2000 to 2199.',
      'That is too long. Use at most 200 characters.',
    ]);
    await app.field('Name').fill('x'.repeat(61));
    await app.press('Save');
    await expect(app.text('That is too long. Use at most 60 characters.')).toBeInViewport();
    await expect(app.field('Name')).toHaveValue('x'.repeat(61));
    await expect(app.field('Note')).toHaveValue('n'.repeat(201));
  });

  test('a duplicate name is warned of and allowed, and a double tap on Save adds it once', async ({
    app,
  }) => {
    await app.press('Add chore');
    await app.field('Name').fill(' MOP');
    await expect(app.page.getByText('already has a chore with this name')).toBeVisible();
    await app.button('Save').dblclick();
    await app.sheetClosed();
    await expect(app.page.getByRole('checkbox', { name: 'mop' })).toHaveCount(2);
  });

  test('a chore moves to another room', async ({ app }) => {
    await app.edit('Mop');
    await app.field('Room').selectOption({ label: 'Hall' });
    await app.press('Save');
    await app.expectChores(['Sweep']);
    await expect(app.page.getByRole('status')).toContainText('MopMoved to Hall');
    await app.press('Back');
    await app.expectTiles(['Kitchen, 1 due', 'Hall, 1 due']);
    await app.press('Undo');
    await app.expectTiles(['Kitchen, 2 due', 'Hall, all quiet']);
  });

  test('undoing a move keeps the name and note that were saved with it', async ({ app }) => {
    await app.edit('Mop');
    await app.field('Name').fill('Mop well');
    await app.field('Note').fill('Hot water');
    await app.field('Room').selectOption({ label: 'Hall' });
    await app.press('Save', 'Undo');
    await app.expectRow('Mop well', 'Weekly · Hot water');
  });

  test('a new room saved with Tomorrow is named by the toast, and undone with it', async ({ app }) => {
    await app.edit('Mop');
    await app.field('Note').fill('Hot water');
    await app.field('Room').selectOption({ label: 'Hall' });
    await app.choose('Tomorrow');
    await expect(app.page.getByRole('status')).toContainText('MopMoved to Hall · Back tomorrow');
    await app.press('Undo');
    await app.expectRow('Mop', 'Weekly · Hot water');
  });

  test('a done chore’s new rhythm shows its date before Save, and a date that is set wins', async ({
    app,
  }) => {
    await app.tick('Mop');
    await app.edit('Mop');
    await app.field('Repeat').selectOption({ label: 'Yearly' });
    await expect(app.field('Next due')).toHaveValue('2028-01-06');
    await app.press('Save');
    await app.expectRow('Mop', 'done today · next: 6 Jan 2028');

    await app.edit('Mop');
    await app.field('Repeat').selectOption({ label: 'Weekly' });
    await expect(app.field('Next due')).toHaveValue('2027-01-13');
    await app.field('Next due').fill('2028-01-06');
    await app.press('Save');
    await app.expectRow('Mop', 'done today · next: 6 Jan 2028');
  });

  test('check 12, on one device: Delete asks first', async ({ app }) => {
    await app.edit('Mop');
    await app.field('Note').fill('Still here');
    await app.press('Delete', 'Cancel');
    await expect(app.field('Note')).toHaveValue('Still here');
    await app.press('Delete');
    await app.answer('Delete');
    await app.expectChores(['Sweep']);
    await app.reopen();
    await app.expectTiles(['Kitchen, 1 due', 'Hall, all quiet']);
  });

  test('with the keyboard taking half of the screen, Save and the field at fault stay in sight', async ({
    app,
  }) => {
    await app.page.setViewportSize({ width: 320, height: 300 });
    await app.press('Add chore');
    await app.field('Note').fill('A note, far below the name');
    await expect(app.button('Save')).toBeInViewport({ ratio: 1 });
    await app.press('Save');
    await expect(app.text('Enter a name.')).toBeInViewport({ ratio: 1 });
  });

  test('Save stays above a keyboard that covers the page, as Safari’s does', async ({ app }) => {
    await app.press('Add chore');
    await app.page.evaluate(() => {
      Object.defineProperty(visualViewport, 'height', { value: 480 });
      visualViewport.dispatchEvent(new Event('resize'));
    });
    await expect.poll(async () => (await app.centreOf(app.button('Save')))[1]).toBeLessThan(455);
    await expect(app.field('Name')).toBeInViewport({ ratio: 1 });
  });

  test('Escape asks before dropping typed text', async ({ app }) => {
    await app.press('Add chore');
    await app.field('Name').fill('Half a tho');
    await app.page.keyboard.press('Escape');
    await app.press('Keep editing');
    await expect(app.field('Name')).toHaveValue('Half a tho');
    await app.page.keyboard.press('Escape');
    await app.press('Discard');
    await app.expectChores(['Mop', 'Sweep']);
  });

  test(
    'two tabs keep each other’s work, and the editor saves only what it changed',
    { tag: '@long' },
    async ({ app, context, newApp }) => {
      const otherTab = await newApp({ context });
      await otherTab.launch(null, { time: null });
      await otherTab.openRoom('Kitchen');
      await app.edit('Mop');
      await app.field('Name').fill('Mop well');
      await otherTab.tick('Mop');
      await otherTab.addChore('Dust');
      await app.press('Save');
      for (const tab of [app, otherTab]) {
        await tab.expectChores(['Dust', 'Sweep', 'Mop well']);
        await expect(tab.box('Mop well')).toBeChecked();
      }
    },
  );

  test('a failed write is shown and retried', { tag: '@long' }, async ({ app }) => {
    await app.page.evaluate(() => {
      window.realSetItem = Storage.prototype.setItem;
      Storage.prototype.setItem = () => {
        throw new DOMException('Full', 'QuotaExceededError');
      };
    });
    await app.tick('Mop');
    await expect(app.page.getByRole('alert')).toContainText('could not be saved');
    await app.page.evaluate(() => void (Storage.prototype.setItem = window.realSetItem));
    await expect(app.page.getByRole('alert')).toHaveCount(0);
    await app.reopen();
    await expect(app.button('Kitchen, 1 due')).toBeVisible();
  });

  test('an unreadable record is reported, and the rest opens', async ({ app }) => {
    const key = (await app.storedKeys()).find((stored) => stored.includes('/chore/'));
    await app.store([[key, '{oops']]);
    await app.page.goto(app.url);
    await expect(app.page.getByRole('alert')).toContainText('1 saved record could not be read');
    await expect(app.button('Kitchen, 1 due')).toBeVisible();
  });
});

test('a chore saved out of view is scrolled to', async ({ app }) => {
  await app.launch({ Kitchen: numbered(80) });
  await app.openRoom('Kitchen');
  await app.addChore('Windows');
  await expect(app.box('Windows')).toBeInViewport({ ratio: 1 });
  await app.edit('Windows');
  await app.field('Name').fill('Air the room');
  await app.press('Save');
  await expect(app.box('Air the room')).toBeInViewport({ ratio: 1 });
});

test('the 2,001st chore is refused', async ({ app }) => {
  await app.launch({ Kitchen: numbered(2000) });
  await app.openRoom('Kitchen');
  await app.press('Add chore');
  await app.field('Name').fill('One more');
  await app.press('Save');
  await expect(app.page.getByRole('alert')).toContainText('at most 2,000 chores');
});
