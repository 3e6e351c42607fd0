import { numbered } from '../../test-support/records.js';
import { at, TODAY } from '../support/app.mjs';
import { fingerOn } from '../support/finger.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { filmRows } from '../support/motion.mjs';
import { otherPhoneOf } from '../support/otherPhone.mjs';

const A_TO_G = [...'ABCDEFG'];
const DONE = { dueDate: '2027-01-13', prevDueDate: TODAY, lastDoneAt: '2027-01-06T14:00:00.000Z' };
const BELL = { name: 'Bell', recurrence: 'once' };

let app, finger;
test.beforeEach(async ({ app: opened }) => {
  app = opened;
  finger = await fingerOn(app);
});

const touch = async (locator) => finger.tapInTurn([await app.centreOf(locator)], 600);
const doubleTapAt = (spot, gap = 250) => finger.tapInTurn([spot, spot], gap).then(app.rowsStill);
const doubleTap = async (locator, gap) => doubleTapAt(await app.centreOf(locator), gap);
const boxesOf = (names) => Promise.all(names.map((name) => app.centreOf(app.box(name))));

async function openKitchen(chores, options) {
  await app.launch({ Kitchen: chores }, options);
  await touch(app.tile('Kitchen'));
}

async function openSharedKitchen(chores) {
  await app.launch({ Kitchen: chores });
  const other = await otherPhoneOf(app);
  await touch(app.tile('Kitchen'));
  return other;
}

for (const gap of [150, 330, 500, 900]) {
  test(
    `taps on A, B and C where they stand, ${gap} ms apart, tick those three`,
    { tag: '@long' },
    async () => {
      await openKitchen(A_TO_G);
      const spots = await boxesOf(['A', 'B', 'C']);
      const film = await filmRows(app, 10);
      for (const spot of spots) await finger.tap(spot).then(() => film.run(gap));
      expect(await app.tickedNames()).toEqual(['A', 'B', 'C']);
      await film.run(3400);
      await app.expectChores([...'DEFGABC']);
    },
  );
}

test('a row whose small print grows when it is ticked pushes no other until the wait is over', async () => {
  await app.page.setViewportSize({ width: 290, height: 844 });
  await openKitchen(A_TO_G.map((name) => ({ name, interval: 2 })));
  const heightOfA = async () => (await app.box('A').boundingBox()).height;
  const [spots, before] = [await boxesOf(['A', 'B', 'C']), await heightOfA()];
  const film = await filmRows(app, 50);
  for (const spot of spots) await finger.tap(spot).then(() => film.run(200));
  expect([await boxesOf(['A', 'B', 'C']), await app.tickedNames()]).toEqual([spots, ['A', 'B', 'C']]);
  await film.run(3400);
  expect(await heightOfA()).toBeGreaterThan(before);
});

test('six chores ticked 1.4 s apart, each where it then stands, are all ticked', async () => {
  const names = [...'ABCDEF'];
  await openKitchen(names);
  const film = await filmRows(app, 20);
  for (const name of names) await finger.tap(film.seen().rows[name].centre).then(() => film.run(1400));
  expect(await app.tickedNames()).toEqual(names);
});

for (const gap of [1080, 1250, 1400, 1500]) {
  for (const aim of [0, 250]) {
    test(
      `${gap} ms after a tick, a tap where the next box stood ${aim} ms earlier ticks it`,
      { tag: '@long' },
      async () => {
        await openKitchen(A_TO_G);
        const film = await filmRows(app, 10);
        await finger.tap(film.seen().rows.A.centre);
        await film.run(gap);
        await finger.tap(film.seen(aim).rows.B.centre);
        expect(await app.tickedNames()).toEqual(['A', 'B']);
        await app.sheetClosed();
      },
    );
  }
}

for (const [what, target, result] of [
  ['its text opens the editor', () => app.row('Mop'), () => app.role('heading', 'Edit chore')],
  ['its box opens the menu', () => app.box('Mop'), () => app.choice('Not done')],
  ['Next opens the next room', () => app.button('Next: Hall, 1 due'), () => app.role('heading', 'Hall')],
]) {
  for (const gap of [1560, 1700]) {
    test(`${gap} ms after a room’s last tick, ${what}`, { tag: '@long' }, async () => {
      await app.launch({ Kitchen: ['Mop'], Hall: ['Mat'] });
      await touch(app.tile('Kitchen'));
      const film = await filmRows(app, 20);
      await finger.tap(...(await boxesOf(['Mop'])));
      await film.run(gap);
      await finger.tap(await app.centreOf(target()));
      await film.run(600);
      await expect(result()).toBeVisible();
    });
  }
}

test('a chore that is held while it moves opens its own menu', async () => {
  await openKitchen(A_TO_G);
  const spot = await app.centreOf(app.row('B'));
  const film = await filmRows(app, 20);
  await finger.tap(...(await boxesOf(['A'])));
  await film.run(1160);
  await finger.tap(spot, { whileDown: () => film.run(800) });
  await film.run(400);
  await expect(app.role('heading', 'B')).toBeVisible();
});

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`a tap between two moving rows is refused in sight, and the next lands (${reducedMotion})`, async () => {
    await app.page.emulateMedia({ reducedMotion });
    await openKitchen(A_TO_G);
    const [a, , c] = await boxesOf(['A', 'B', 'C']);
    const film = await filmRows(app, 10);
    await finger.tap(a);
    await film.run(1350);
    await finger.tap(c);
    await expect(app.refusedRows()).toHaveCount(2);
    await film.run(120);
    // The second half of a double tap.
    await finger.tap(c);
    await film.run(180);
    expect(await app.tickedNames()).toEqual(['A']);
    const sideways = new Set(film.frames.map(({ rows }) => rows.C.centre[0]));
    expect(sideways.size > 1).toBe(reducedMotion !== 'reduce');
    await finger.tap(c);
    expect(await app.tickedNames()).toEqual(['A', 'D']);
  });
}

test('ticking down a full page at 0.5 s a tap reaches every box in sight', async () => {
  await openKitchen(numbered(30));
  const film = await filmRows(app, 50);
  const inSight = Object.entries(film.seen().rows).filter(([, { centre }]) => centre[1] < 760);
  for (const [, { centre }] of inSight) await finger.tap(centre).then(() => film.run(500));
  expect(inSight.length).toBeGreaterThanOrEqual(9);
  expect(await app.tickedNames()).toEqual(inSight.map(([name]) => name).sort());
});

for (const width of [320, 390]) {
  test(`at ${width} px the toast is clear of the spiral and the list, with the name on one line`, async () => {
    await app.page.setViewportSize({ width, height: 568 });
    const name = 'A long job: pull out the fridge, vacuum the coils, push back';
    await openKitchen([name, ...numbered(20)]);
    await touch(app.box(name));
    const toast = await app.page.getByRole('status').boundingBox();
    const plus = await app.button('Add chore').boundingBox();
    expect(toast).toMatchObject({ y: plus.y, height: plus.height });
    expect(toast.x).toBeGreaterThan(40);
    const rowsBeside = await app.page.evaluate(
      ([x, y]) => document.elementsFromPoint(x, y).filter((element) => element.closest('[data-row]')).length,
      [plus.x - 4, plus.y],
    );
    expect(rowsBeside).toBe(0);
  });
}

test('a tap just after another phone has ticked that chore is refused in sight', async () => {
  const other = await openSharedKitchen(A_TO_G);
  const [top] = await boxesOf(['A']);
  const film = await filmRows(app, 50);
  await other.tick('A');
  await film.run(100);
  await finger.tap(top);
  await expect(app.refusedRows()).toHaveCount(1);
  await film.run(500);
  expect(await app.tickedNames()).toEqual(['A']);
  await app.sheetClosed();
});

for (const [what, fields] of [
  ['deleted the row above', { deleted: true }],
  [
    'made the row above taller',
    { name: 'A very long name that needs three lines on this page to fit', note: 'Gloves' },
  ],
]) {
  test(`a tap just after another phone has ${what} goes to the chore that it was aimed at`, async () => {
    const other = await openSharedKitchen(A_TO_G);
    const [spot] = await boxesOf(['C']);
    const film = await filmRows(app, 10);
    await other.edit('A', fields);
    await film.run(220);
    await finger.tap([spot[0], spot[1] + (fields.deleted ? 15 : -15)]);
    expect(await app.tickedNames()).toEqual(['C']);
  });
}

test('a tap just after midnight has brought a chore back does not tick it', async () => {
  await openKitchen(['Mop', { name: 'Again', ...DONE, dueDate: '2027-01-07' }], { time: at(TODAY, '23:58') });
  const [spot] = await boxesOf(['Again']);
  const film = await filmRows(app, 50);
  await app.page.clock.setSystemTime(at('2027-01-07', '00:00'));
  while (await app.box('Again').isChecked()) await film.run(50);
  await finger.tap(spot);
  await expect(app.refusedRows()).toHaveCount(1);
  await film.run(1000);
  await expect(app.page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await app.sheetClosed();
});

for (const gap of [120, 450]) {
  test(`a double tap on a box, ${gap} ms apart, ticks once and opens nothing`, async () => {
    await openKitchen(['A', 'B', 'C']);
    await doubleTap(app.box('A'), gap);
    await app.expectChores(['B', 'C', 'A']);
    await app.sheetClosed();
    await app.expectRow('A', 'done today · next: Wed 13 Jan');
    expect(await app.tickedNames()).toEqual(['A']);
  });
}

for (const row of [7, 8, 9]) {
  test(
    `a double tap on the box of a done chore in row ${row} opens its menu and changes nothing`,
    { tag: '@long' },
    async () => {
      await openKitchen([...numbered(row - 1), { name: 'Done', ...DONE }]);
      const before = await app.storedChores();
      await doubleTap(app.box('Done'));
      await expect(app.choice('Not done')).toBeVisible();
      expect(await app.storedChores()).toEqual(before);
    },
  );
}

test('on a small phone, a double tap on the right end of Delete household leaves the question waiting', async () => {
  await app.page.setViewportSize({ width: 375, height: 667 });
  await app.launch({ Kitchen: ['Mop'] });
  await touch(app.role('tab', 'Settings'));
  await app.button('Delete household').scrollIntoViewIfNeeded();
  const { x, y, width, height } = await app.button('Delete household').boundingBox();
  await doubleTapAt([x + width - 15, y + height / 2], 150);
  await expect(app.page.getByRole('alertdialog')).toBeVisible();
  expect(await app.storedChores()).toHaveLength(1);
});

test('a double tap on Keep editing keeps the note', async () => {
  await openKitchen(['Mop']);
  await touch(app.row('Mop'));
  await app.field('Note').fill('Gloves');
  await finger.tapInTurn([[195, 30]], 600);
  await doubleTap(app.button('Keep editing'));
  await expect(app.field('Note')).toBeVisible();
  await expect(app.field('Note')).toHaveValue('Gloves');
});

test('a double tap on the fifth tile’s “…” opens its menu and moves nothing', async () => {
  await app.launch(Object.fromEntries(numbered(6, 'Room').map((name) => [name, []])));
  await doubleTap(app.button('Options for Room 5'));
  await touch(app.button('Cancel'));
  await app.expectTiles(numbered(6, 'Room').map((name) => `${name}, all quiet`));
});

test('a double tap on Add 3, or on a question’s Delete, stays on Rooms', async () => {
  await app.launch({});
  for (const name of ['Add room', 'Save']) await touch(app.button(name));
  for (const index of [0, 1, 2]) await touch(app.page.getByRole('checkbox').nth(index));
  await doubleTap(app.button('Add 3'), 350);
  await expect(app.button('Kitchen, 3 due')).toBeVisible();
  for (const name of ['Options for Kitchen', 'Delete']) await touch(app.button(name));
  await doubleTap(app.button('Delete'), 350);
  await expect(app.text('No rooms yet')).toBeVisible();
});

test('two taps on a tile’s icon, 450 ms apart, open the room and tick nothing', async () => {
  await openKitchen(['A']);
  const [spot] = await boxesOf(['A']);
  await touch(app.button('Back'));
  await doubleTapAt(spot, 450);
  await app.expectChores(['A']);
  expect(await app.tickedNames()).toEqual([]);
});

test('the toast leaves + where it is', async () => {
  await openKitchen(A_TO_G);
  const plus = await app.centreOf(app.button('Add chore'));
  await finger.tapInTurn([...(await boxesOf(['A'])), plus], 600);
  await expect(app.role('heading', 'New chore')).toBeVisible();
  expect(await app.tickedNames()).toEqual(['A']);
});

test('a double tap on Undo undoes once, and one on + opens an empty editor', async () => {
  await openKitchen(numbered(20));
  await touch(app.box('Chore 1'));
  await doubleTap(app.button('Undo'), 450);
  await app.sheetClosed();
  expect(await app.tickedNames()).toEqual([]);
  await doubleTap(app.button('Add chore'));
  await expect(app.field('Name')).toBeFocused();
  await expect(app.page.getByRole('alert')).toHaveCount(0);
});

test('a tap just too late for Undo does not reach the tile beneath', async () => {
  await app.launch(Object.fromEntries(numbered(12, 'Room').map((name) => [name, ['Mop']])));
  for (const control of [app.tile('Room 1'), app.box('Mop'), app.button('Back')]) await touch(control);
  const spot = await app.centreOf(app.button('Undo'));
  await app.page.clock.pauseAt((await app.page.evaluate(() => Date.now())) + 500);
  while (await app.button('Undo').count()) await app.pause(50);
  await app.pause(100);
  await finger.tap(spot);
  await app.pause(900);
  await expect(app.button('Back')).toHaveCount(0);
  await finger.tap(spot);
  await expect(app.button('Back')).toHaveCount(1);
});

test('a tile held for 1.5 s keeps its menu when it is let go', async () => {
  await app.launch({ Kitchen: ['Mop'] });
  await finger.tap(await app.centreOf(app.tile('Kitchen')), {
    whileDown: () => app.page.waitForTimeout(1500),
  });
  await app.pause(600);
  await expect(app.button('Move up')).toBeVisible();
});

for (const slideBy of [
  [3, 0],
  [10, 0],
  [0, -10],
]) {
  test(`a thumb that slides by ${slideBy} ticks, and undoes`, { tag: '@long' }, async () => {
    await openKitchen(numbered(20));
    await finger.tap(...(await boxesOf(['Chore 2'])), { slideBy });
    expect(await app.tickedNames()).toEqual(['Chore 2']);
    await app.pause(600);
    await finger.tap(await app.centreOf(app.button('Undo')), { slideBy });
    expect(await app.tickedNames()).toEqual([]);
  });
}

test.describe('across midnight', () => {
  const LATE = { time: at(TODAY, '23:57') };
  const passMidnight = () => app.page.clock.fastForward('04:00').then(() => app.pause(1500));

  for (const undoes of [true, false]) {
    test(
      `a one-off ticked at 23:59:57 keeps its Undo, and then ${undoes ? 'is back' : 'goes'}`,
      { tag: '@long' },
      async () => {
        await openKitchen([BELL, 'Mop'], LATE);
        await app.page.clock.pauseAt(at(TODAY, '23:59:57'));
        await finger.tap(...(await boxesOf(['Bell'])));
        await expect(app.button('Undo')).toHaveCount(1);
        await app.pause(4700);
        const undo = await app.centreOf(app.button('Undo'));
        if (undoes) await finger.tap(undo);
        await app.page.clock.resume();
        await app.expectChores(undoes ? ['Bell', 'Mop'] : ['Mop']);
        await expect
          .poll(async () => (await app.storedChores()).some(({ deleted }) => deleted))
          .toBe(!undoes);
      },
    );
  }

  test('a ticked one-off whose editor is open can be made Weekly', async () => {
    await openKitchen([{ ...BELL, ...DONE, dueDate: TODAY }], LATE);
    await touch(app.row('Bell'));
    await passMidnight();
    await app.field('Repeat').selectOption({ label: 'Weekly' });
    await touch(app.button('Save'));
    await app.expectRow('Bell', '1 day late · Weekly');
  });

  test('a chore whose date was left alone is due on the day that it is saved', async () => {
    await openKitchen(['Mop'], LATE);
    await touch(app.button('Add chore'));
    await app.field('Name').fill('Dust');
    await passMidnight();
    await expect(app.field('Next due')).toHaveValue('2027-01-07');
    await touch(app.button('Save'));
    await app.expectRow('Dust', 'Weekly');
  });
});

test('saving again brings the first error back into view', async () => {
  await app.page.setViewportSize({ width: 390, height: 380 });
  await openKitchen(['Mop']);
  await touch(app.button('Add chore'));
  await app.field('Note').fill('n'.repeat(201));
  for (let save = 0; save < 2; save++) {
    await app.field('Room').scrollIntoViewIfNeeded();
    await expect(app.field('Name')).not.toBeInViewport();
    await touch(app.button('Save'));
    await expect(app.field('Name')).toBeInViewport({ ratio: 1 });
    await expect(app.text('Enter a name.')).toBeInViewport({ ratio: 1 });
  }
});

test('an Escape that cancels an input method’s candidate leaves the sheet open', async () => {
  await openKitchen(['Mop']);
  await touch(app.button('Add chore'));
  const devTools = await app.page.context().newCDPSession(app.page);
  const compose = (text) =>
    devTools.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  await compose('そ');
  await app.page.keyboard.down('Escape');
  await compose('');
  await app.page.keyboard.up('Escape');
  await app.pause(600);
  await expect(app.field('Name')).toBeVisible();
  await app.page.keyboard.press('Escape');
  await app.sheetClosed();
});

test('the keyboard is never delayed, and a second Enter saves nothing twice', async () => {
  await openKitchen(['A', 'B']);
  await app.page.clock.pauseAt(at(TODAY, '10:05'));
  await finger.tap(...(await boxesOf(['A'])));
  await app.pause(1100);
  await app.box('B').press('Space');
  expect(await app.tickedNames()).toEqual(['A', 'B']);
  await app.button('Add chore').press('Enter');
  await app.field('Name').fill('C');
  await app.button('Save').focus();
  for (let press = 0; press < 2; press++) await app.page.keyboard.press('Enter');
  expect(await app.storedChores()).toHaveLength(3);
});
