import { aPerson } from '../../test-support/records.js';
import { at } from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';

const peopleNamed = (...names) => names.map((name, index) => aPerson({ id: `p${index}`, name }));
const hold = async (app, name) => {
  await app.rowsStill();
  await app.tap(app.row(name), { delay: 700 });
};

async function addPeople(app, ...names) {
  await app.openTab('Settings');
  await app.press('People');
  for (const name of names) {
    await app.press('Add person');
    await app.field('Name').fill(name);
    await app.press('Save');
  }
}

test('with one name nothing shows, and with two a rota takes a tap a name, and a swap three', async ({
  app,
}) => {
  await app.launch({ Bath: ['Scrub'] });
  await addPeople(app, 'Sam', 'SAM');
  await expect(app.page.getByText('already has this name')).toBeVisible();
  await expect(app.field('Name')).toHaveValue('SAM');
  await app.press('Cancel', 'Done');
  await app.openTab('Rooms');
  await app.openToday();
  await expect(app.page.getByRole('radio')).toHaveCount(0);
  await app.edit('Scrub');
  await expect(app.box('Sam')).toHaveCount(0);
  await app.press('Cancel', 'Back');

  await addPeople(app, '%{count}', '<b>');
  await app.press('Done');
  await app.openTab('Rooms');
  await app.press('Sam');
  await expect(app.text('Which one are you?')).toHaveCount(0);
  await app.openRoom('Bath');
  await app.edit('Scrub');
  for (const name of ['Sam', '<b>', '%{count}']) await app.tap(app.box(name));
  await app.press('Save');
  await app.expectRow('Scrub', 'Your turn · Weekly');

  await hold(app, 'Scrub');
  await app.press('Give this turn to…', '%{count}');
  await app.expectRow('Scrub', "%{count}'s turn · Weekly");
  await app.tick('Scrub');
  await expect(app.page.getByRole('status')).toContainText('Done by %{count}');
  await app.openDoneMenu('Scrub');
  await app.press('Done by…', '<b>');
  await app.expectRow('Scrub', 'done today by <b> · next: Wed 13 Jan');
  await app.edit('Scrub');
  await expect(app.text('Last done: 6 Jan (<b>)')).toBeVisible();
  await expect(app.text('In turns: %{count}, Sam, <b>')).toBeVisible();
});

test('Today has Everyone, Mine and each other name, and a tick under Mine sinks there', async ({ app }) => {
  const people = peopleNamed('Ann', 'Ben', 'Kit');
  const chores = [
    { name: 'Mop', who: ['p0', 'p1'] },
    { name: 'Bins', who: ['p1', 'p0'] },
    { name: 'Toys', who: ['p2'] },
    'Dust',
  ];
  await app.launch({ Kitchen: chores }, { people, settings: { personId: 'p0' } });
  const code = await app.share();
  await app.page.request.put(`${app.url}/households/${code}/records`, {
    data: {
      rooms: [],
      chores: [],
      people: [{ ...people[1], phones: ['other'], updatedAt: '2027-01-06T16:00:00.000Z' }],
    },
  });
  await app.press('Refresh', '4 chores due today');
  await expect(app.role('radio', 'Everyone')).toBeChecked();
  await app.tap(app.role('radio', 'Kit'));
  await app.expectChores(['Toys']);
  await app.expectRow('Toys', 'Kit · Weekly');
  await app.tap(app.role('radio', 'Mine'));
  await app.expectChores(['Dust', 'Mop', 'Toys']);
  await app.tick('Mop');
  await app.expectChores(['Dust', 'Toys', 'Mop']);
  await app.expectRow('Mop', 'Kitchen · done today by Ann · next: Wed 13 Jan');
  await app.page.reload();
  await expect(app.role('radio', 'Mine')).toBeChecked();
  await app.press('Back');
  await expect(app.button('3 chores due today')).toBeVisible();
});

test('a room’s Who sets all of its chores, and that and removing a person have Undo', async ({ app }) => {
  await app.launch(
    { Den: ['Tidy', 'Dust'] },
    { people: peopleNamed('Ann', 'Kit', 'Lou'), settings: { personId: 'p0' } },
  );
  const setWho = async (...names) => {
    await app.press('Options for Den', 'Who…');
    for (const name of names) await app.tap(app.box(name));
    await app.press('Save');
  };
  await setWho('Kit', 'Lou');
  await setWho('Kit');
  await app.press('Undo');
  await app.openTab('Settings');
  await app.press('People', 'Kit', 'Remove', 'Undo');
  await app.openTab('Rooms');
  await app.openRoom('Den');
  for (const name of ['Tidy', 'Dust']) await app.expectRow(name, "Kit's turn · Weekly");
});

test('a parent’s one phone keeps two children’s turns for eight weeks', async ({ app }) => {
  await app.launch(
    { Den: [{ name: 'Tidy', who: ['p1', 'p2'] }] },
    { people: peopleNamed('Ann', 'Kit', 'Lou'), settings: { personId: 'p0' } },
  );
  for (let week = 0; week < 8; week++) {
    const name = week % 2 ? 'Lou' : 'Kit';
    await app.reopenAt(new Date(at('2027-01-06').getTime() + week * 7 * 86_400_000));
    await app.page.goto(`${app.url}/today/mine`);
    await app.expectRow('Tidy', `${name}'s turn · Weekly`);
    await app.tap(app.box('Tidy'));
    await expect(app.page.getByRole('status')).toContainText(`Done by ${name}`);
  }
});
