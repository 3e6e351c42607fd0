import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../../test-support/server.js';
import { startWebKit, until } from './driver.mjs';

test('in WebKit: start a home, tick, undo, edit and reopen', async (t) => {
  const server = await startServer();
  t.after(() => server.stop());
  const browser = await startWebKit();
  t.after(() => browser.stop());

  const page = () =>
    browser.run(() =>
      [...document.querySelectorAll('[data-row] [role="checkbox"]')]
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((box) => (box.ariaChecked === 'true' ? `✓${box.ariaLabel}` : box.ariaLabel))
        .join(' '),
    );
  const expectPage = (rows) => until(async () => (await page()) === rows, rows);

  await browser.open(server.url);
  await browser.press('Start a home', 'Add room', 'Save', 'Skip', 'Kitchen, ');
  for (const name of ['Dust', 'Mop']) {
    await browser.press('Add chore', 'Name');
    await browser.type('Name', name);
    await browser.press('Save');
  }
  await browser.press('Dust');
  await expectPage('Mop ✓Dust');
  await browser.press('Undo');
  await expectPage('Dust Mop');

  await browser.press('Edit Mop', 'Note');
  await browser.type('Note', 'Hot water');
  await browser.press('Save', 'Dust');
  await expectPage('Mop ✓Dust');

  await browser.open(server.url);
  await browser.press('Kitchen, 1 due');
  await expectPage('Mop ✓Dust');
  await browser.find('Edit Mop, Weekly · Hot water');
  const selection = await browser.run(
    () => getComputedStyle(document.querySelector('[data-row] button div div')).webkitUserSelect,
  );
  assert.equal(selection, 'none');
});
