import * as core from '@room-based-chore/core';
import { aChore } from '../../../test-support/records';
import { readBackup } from '../../src/services/backup/backupFile';
import { directServer } from '../support/directApi';
import { launch, settle } from '../support/fakeDevice';
import { addChore, phoneOn, syncAll } from '../support/household';
import { DAY } from '../support/localClock';

let now, server, phones, code;
const clock = () => new Date(now++);
const sync = () => syncAll(...Object.values(phones));
const homeOn = (name = 'A') => phones[name].state().home;
const idOf = (name) => core.recordsOf(homeOn().people).find((person) => person.name === name).id;
const mop = (on = 'A') => phones[on].chore('Mop');

/** Each letter of `withPhones` has one, and `who` take the weekly Mop. */
async function aHousehold({ withPhones = 'ABC', without = 'KL', who = 'ABC' } = {}) {
  now = Date.parse('2027-01-06T08:00Z');
  server = directServer(() => now++);
  phones = { A: await phoneOn(server.api, clock, { Kitchen: ['Mop'] }) };
  for (const name of withPhones + without) phones.A.actions.addPerson(name);
  phones.A.actions.editChore(mop().id, { who: [...who].map(idOf) });
  await phones.A.sharing.share();
  code = homeOn().membership.joinCode;
  for (const name of withPhones) {
    if (name !== 'A') await (phones[name] = await phoneOn(server.api, clock)).join(code);
    phones[name].actions.setMe(idOf(name));
  }
  await sync();
}

/** The order of turns, which must be the same on every phone. */
async function turns() {
  await sync();
  const orders = Object.keys(phones).map((on) =>
    core
      .takersOf(homeOn(on), mop(on))
      .map(({ name }) => name)
      .join(''),
  );
  expect(new Set(orders).size).toBe(1);
  return orders[0];
}

const doers = () =>
  core
    .ticksOf(mop())
    .map(({ doneBy }) => core.findPerson(homeOn(), doneBy)?.name)
    .reverse()
    .join('');
const tick = (on) => phones[on].actions.tick(mop(on).id);
const dueNames = (on, isWanted) =>
  core
    .planOfDay(homeOn(on), '2027-01-06', isWanted)
    .due.flatMap(({ chores }) => chores.map(({ name }) => name));

test.each([
  ['ABC', false],
  ['ABCDEFGH', false],
  ['ABCDEFGH', true],
])('%s each tick on their turn for a year (with an Undo before each: %s)', async (who, fiddles) => {
  await aHousehold({ withPhones: who, without: '', who });
  for (let week = 0; week < 52; week++, now += 7 * DAY) {
    const [next] = await turns();
    expect(next).toBe(who[week % who.length]);
    if (fiddles) [tick, (on) => phones[on].actions.undo()].forEach((act) => act(next));
    tick(next);
  }
});

describe('when A, B and C take turns', () => {
  beforeEach(() => aHousehold());

  test('covering for someone leaves them next', async () => {
    tick('C');
    expect([await turns(), doers()]).toEqual(['ABC', 'C']);
  });

  test('Undo gives the turn back, and so does anyone’s Not done', async () => {
    tick('A');
    phones.A.actions.undo();
    expect(await turns()).toBe('ABC');
    tick('A');
    expect(await turns()).toBe('BCA');
    now += DAY;
    phones.C.actions.untick(mop().id);
    expect(await turns()).toBe('ABC');
  });

  test('a skip and twenty put-offs pass no turn on, and lose no name', async () => {
    for (const on of 'ABC') await Promise.resolve(tick(on)).then(sync);
    for (let times = 0; times < 21; times++) {
      now = Date.parse(mop().dueDate) + DAY / 2;
      phones.A.actions.postpone(mop().id, times === 0 ? 'skip' : 'tomorrow');
    }
    expect([await turns(), doers(), mop().dueDate]).toEqual(['ABC', 'ABC', '2027-02-23']);
  });

  test('a turn can be given away, and taken back', async () => {
    phones.A.actions.giveTurn(mop().id, idOf('C'));
    expect(await turns()).toBe('CAB');
    phones.A.actions.undo();
    expect(await turns()).toBe('ABC');
  });

  test('two ticks made apart advance it once, and both count', async () => {
    [...'AB'].forEach(tick);
    expect([await turns(), doers(), mop().dueDate]).toEqual(['CAB', 'AB', '2027-01-13']);
  });

  test('adding someone to Who leaves the turn where it is, even beside a clock that is behind', async () => {
    tick('A');
    await sync();
    now -= DAY;
    phones.C.actions.editChore(mop().id, { who: [...core.takerIdsOf(homeOn('C'), mop('C')), idOf('K')] });
    expect(await turns()).toBe('BCAK');
    tick('B');
    expect(await turns()).toBe('CAKB');
  });

  test('someone who is removed drops out with no chore rewritten, and their name goes once Undo has', async () => {
    tick('A');
    await sync();
    const [{ actions, state }, before, id] = [phones.A, homeOn().chores, idOf('B')];
    actions.removePerson(id);
    actions.catchUpWithClock();
    expect([await turns(), homeOn().chores]).toEqual(['CA', before]);
    phones.C.actions.catchUpWithClock();
    actions.undo();
    expect(await turns()).toBe('BCA');

    actions.removePerson(id);
    actions.expireUndo(state().lastAction);
    actions.catchUpWithClock();
    await sync().then(settle);
    const everywhere = [
      ...Object.values(phones).map(({ storage }) => [...storage.data]),
      await server.api.join(code),
    ];
    expect(JSON.stringify(everywhere)).not.toMatch(/name\\?":\\?"B/);
  });

  test('a tick is by the new name of someone who was renamed apart', async () => {
    tick('A');
    phones.B.actions.renamePerson(idOf('A'), 'Ann');
    await sync();
    expect(doers()).toBe('Ann');
  });

  test('a tablet that is nobody’s ticks for whoever has the turn', async () => {
    await (phones.T = await phoneOn(server.api, clock)).join(code);
    [...'TTT'].forEach(tick);
    await sync();
    expect(doers()).toBe('ABC');
  });

  test('Done by corrects a tick, keeps its date, and has Undo', async () => {
    tick('A');
    phones.A.actions.doneBy(mop().id, idOf('B'));
    expect([await turns(), doers(), mop().dueDate]).toEqual(['ACB', 'B', '2027-01-13']);
    phones.A.actions.undo();
    expect([await turns(), doers()]).toEqual(['BCA', 'A']);
  });

  test('Mine and the reminder leave out only the turns of others who have a phone', async () => {
    const { actions, reminders, state, chore } = phones.A;
    for (const [name, who] of Object.entries({ Bins: 'BA', Toys: 'K', Dust: '' })) {
      addChore(phones.A, 'Kitchen', name);
      actions.editChore(chore(name).id, { who: [...who].map(idOf) });
    }
    await reminders.setEnabled(true);
    expect([
      dueNames('A'),
      dueNames('A', core.mineOf(idOf('A'))),
      dueNames('A', (person) => person?.name === 'K'),
    ]).toEqual([['Bins', 'Dust', 'Mop', 'Toys'], ['Dust', 'Mop', 'Toys'], ['Toys']]);
    expect(state().scheduled).toMatchObject([{ title: '3 chores due today' }]);
  });

  test('the reminder expects the others to tick on time, and doesn’t repeat for a chore taken in turns', async () => {
    phones.A.actions.giveTurn(mop().id, idOf('B'));
    await sync();
    await phones.A.reminders.setEnabled(true);
    expect(phones.A.state().scheduled).toMatchObject([
      { at: new Date('2027-01-13T09:00Z'), title: '1 chore due today' },
    ]);
    phones.A.actions.editChore(mop().id, { recurrence: 'daily' });
    await sync();
    for (const on of 'BC') await phones[on].reminders.setEnabled(true);
    expect([...'BC'].map((on) => phones[on].state().scheduled)).toMatchObject([
      [{ at: new Date('2027-01-06T09:00Z'), repeat: undefined }],
      [{ at: new Date('2027-01-08T09:00Z'), repeat: undefined }],
    ]);
  });

  test('a ticked row stays on the page where it was ticked, and coming days follow the turns', async () => {
    phones.A.actions.editChore(mop().id, { recurrence: 'daily' });
    await sync();
    tick('C');
    await sync();
    const pages = [...'ABC'].map((name) => core.planOfDay(homeOn(), '2027-01-06', core.mineOf(idOf(name))));
    expect(
      pages.map(({ doneToday, coming }) => [doneToday.length, ...coming.map(({ day }) => day.slice(8))]),
    ).toEqual([
      [1, '07', '10'],
      [0, '08', '11'],
      [1, '09', '12'],
    ]);
  });

  test('a backup on a new phone is still its person’s', async () => {
    const backup = readBackup(phones.B.backups.make().text);
    const fresh = await phoneOn(server.api, clock);
    await fresh.backups.restore(backup, await fresh.backups.plan(backup));
    expect([fresh.state().settings.personId, core.livePeople(fresh.state().home).length]).toEqual([
      idOf('B'),
      5,
    ]);
  });

  test.each([
    ['says otherwise', (phone) => phone.actions.setMe()],
    ['leaves', (phone) => phone.sharing.disconnect()],
    ['takes the home off it', (phone) => phone.actions.removeFromDevice()],
  ])('a person has no phone once it %s', async (_what, act) => {
    const hasPhone = () => core.hasPhone(core.findPerson(homeOn(), idOf('B')));
    expect(hasPhone()).toBe(true);
    act(phones.B);
    await sync();
    expect(hasPhone()).toBe(false);
  });

  test('in a copy that is no longer shared, every turn is Mine', async () => {
    phones.C.sharing.disconnect();
    phones.C.actions.catchUpWithClock();
    expect(dueNames('C', core.mineOf(idOf('C')))).toEqual(['Mop']);
  });

  test('a program that knows only rooms and chores erases nobody', async () => {
    await server.api.push(code, { rooms: [], chores: [aChore({ roomId: mop().roomId })] });
    await sync().then(settle);
    expect([await turns(), core.livePeople((await launch(phones.B.device)).state().home).length]).toEqual([
      'ABC',
      5,
    ]);
  });

  test.each([
    [' \n', 'emptyName'],
    ['x'.repeat(21), 'tooLong'],
    [' k ', 'nameTaken'],
  ])('the name %j is refused', (name, kind) => {
    expect([
      phones.A.actions.addPerson(name).name.kind,
      phones.A.actions.renamePerson(idOf('A'), name).name.kind,
    ]).toEqual([kind, kind]);
  });

  test('a ninth person is refused, and a name can change its case', () => {
    const { actions } = phones.A;
    expect([
      actions.renamePerson(idOf('K'), 'k'),
      ...[...'XYZW'].map((name) => actions.addPerson(name)?.form.kind ?? null),
    ]).toEqual([null, null, null, null, 'tooManyPeople']);
  });
});

test.each([
  ['KL', 'KLKL', 'KL'],
  ['AK', 'AKAK', 'AK'],
  ['B', 'AAAA', 'B'],
  ['', 'AAAA', ''],
])('with Who %j, four ticks on A’s phone are by %s', async (who, names, after) => {
  await aHousehold({ who });
  [...'AAAA'].forEach(tick);
  expect([doers(), await turns()]).toEqual([names, after]);
});

test('with one name no chore is anyone’s', async () => {
  await aHousehold({ withPhones: 'A', without: 'K', who: 'KA' });
  phones.A.actions.removePerson(idOf('K'));
  tick('A');
  expect([await turns(), doers()]).toEqual(['', '']);
});
