import { aChore, homeRecords, numbered, storedEntries, wellUsed } from '../../test-support/records.js';
import { expect, test } from '../support/fixtures.mjs';

const LONGEST = { name: 'n'.repeat(55), note: 'n'.repeat(200) };

function aFullHome() {
  const rooms = numbered(100, 'Room').map((room) => [
    room,
    numbered(20, LONGEST.name).map((name) => ({ ...LONGEST, name })),
  ]);
  return homeRecords(Object.fromEntries(rooms));
}

async function expectTickIsKept(app, entries) {
  await app.store(entries);
  await app.launch();
  await app.openRoom('Room 1');
  await app.tick(`${LONGEST.name} 1`);
  await expect(app.page.getByRole('alert')).toHaveCount(0);
  await app.reopen();
  await expect(app.tile('Room 1').first()).toHaveAccessibleName('Room 1, 19 due');
}

test('a well-used home at the stated limits fits, with 1,000 tombstones too', async ({ app }) => {
  const home = aFullHome();
  const updatedAt = '2027-01-05T10:00:00.000Z';
  const tombstones = numbered(1000).map(() => aChore({ deleted: true, updatedAt }));
  await expectTickIsKept(
    app,
    storedEntries({ ...home, chores: [...home.chores, ...tombstones].map(wellUsed) }),
  );
});

test('a home of format 2 with 2,000 chores and 2,000 tombstones is migrated, and saves', async ({ app }) => {
  const home = aFullHome();
  const tombstones = numbered(2000).map(() =>
    aChore({ ...LONGEST, deleted: true, updatedAt: '2027-01-05T10:00:00.000Z' }),
  );
  await expectTickIsKept(app, storedEntries({ ...home, chores: [...home.chores, ...tombstones] }, {}, 2));
  expect(await app.page.evaluate(() => JSON.parse(localStorage['rbc/head']).format)).toBe(3);
});
