import * as core from '@room-based-chore/core';
import { nextId } from '../../../test-support/records';
import { readBackup } from '../../src/services/backup/backupFile';
import { directServer } from '../support/directApi';
import { addChore, choreNames, householdOn, phoneOn, syncAll } from '../support/household';
import { DAY, HOUR } from '../support/localClock';

const LAST_WEEK = {
  lastDoneAt: '2026-12-30T12:00:00.000Z',
  lastDoneBy: 'earlier',
  prevDueDate: '2026-12-30',
};

let now, server, a, b;
const clock = () => new Date(now++);
const at = (day, time = '10:00') => (now = Date.parse(`2027-${day}T${time}Z`));

beforeEach(() => {
  at('01-06');
  server = directServer(() => now++);
});
afterEach(() => setTimeZone('UTC'));

const idOn = (phone, name = 'Mop') => phone.chore(name).id;
const tick = (phone, name) => phone.actions.tick(idOn(phone, name));
const edit = (phone, fields, name) => phone.actions.editChore(idOn(phone, name), fields);
const putOff = (phone, kind, name) => phone.actions.postpone(idOn(phone, name), kind);

/** What a phone shows of a chore now: its state and its date. */
function shown(phone, name) {
  phone.actions.catchUpWithClock();
  const { home, today } = phone.state();
  const chore = core.findChore(home, idOn(phone, name), today);
  return chore ? `${core.stateIn(home, chore, today)} ${chore.dueDate.slice(5)}` : 'gone';
}

const roomNames = (phone) => core.liveRooms(phone.state().home).map(({ name }) => name);

describe.each(['A', 'B'])('apart, and then %s syncs first', (first) => {
  async function share(mop = {}, more = {}) {
    const plan = { Kitchen: [{ name: 'Mop', ...mop }], Hall: [], Shed: [], ...more };
    ({ owner: a, member: b } = await householdOn(server.api, clock, plan));
  }

  async function meet() {
    for (const round of [0, 1]) {
      await syncAll(...(first === 'A' ? [a, b] : [b, a]));
      if (round === 0) [a, b].forEach(({ actions }) => actions.catchUpWithClock());
    }
  }

  async function expectBoth(read, result) {
    await meet();
    expect([read(a), read(b)]).toEqual([result, result]);
  }
  const expectShown = (result) => expectBoth((phone) => shown(phone), result);

  test('Spread out and a move, both undone, spare the other’s four changes', async () => {
    const names = ['Skipped', 'Put off', 'Dated', 'Moved'];
    await share(
      {},
      {
        Den: [...names, ...'ABCDEFGHIJKLMNOPQRST'].map((name) => ({
          name,
          dueDate: names.includes(name) ? '2027-01-06' : '2027-01-01',
        })),
      },
    );
    putOff(a, 'skip', 'Skipped');
    putOff(a, 'tomorrow', 'Put off');
    edit(a, { dueDate: '2027-03-01' }, 'Dated');
    edit(a, { roomId: a.room('Hall').id }, 'Moved');
    b.actions.spreadOut();
    expect(names.map((name) => shown(b, name))).not.toContain('due 01-06');
    b.actions.undo();
    edit(b, { roomId: b.room('Shed').id }, 'Moved');
    b.actions.undo();
    await expectBoth(
      (phone) => [...names.map((name) => shown(phone, name)), phone.chore('Moved').roomId],
      ['upcoming 01-13', 'upcoming 01-07', 'upcoming 03-01', 'due 01-06', a.room('Hall').id],
    );
  });

  test('a deleted room stays gone when a move out of it is undone', async () => {
    await share({}, { Shed: ['Tidy'] });
    a.actions.deleteRoom(a.room('Shed').id);
    edit(b, { roomId: b.room('Hall').id }, 'Tidy');
    b.actions.undo();
    await expectBoth((phone) => [roomNames(phone), shown(phone, 'Tidy')], [['Kitchen', 'Hall'], 'gone']);
  });

  test('last week’s tick doesn’t finish a new one-off', async () => {
    await share(LAST_WEEK);
    edit(a, { recurrence: 'once', dueDate: '2027-03-01' });
    putOff(b, 'tomorrow');
    b.actions.undo();
    await expectShown('upcoming 03-01');
  });

  test('nor does a tick that its maker hadn’t heard of', async () => {
    await share();
    tick(b);
    at('01-08');
    edit(a, { recurrence: 'once', dueDate: '2027-03-01' });
    await expectShown('upcoming 03-01');
  });

  test('a skip outlasts a tick that is undone after they have met', async () => {
    await share();
    putOff(a, 'skip');
    tick(b);
    await meet();
    b.actions.undo();
    await expectShown('upcoming 01-13');
  });

  test('Done yesterday doesn’t untick today', async () => {
    await share({ recurrence: 'daily', dueDate: '2027-01-05' });
    tick(a);
    now += HOUR;
    b.actions.doneYesterday(idOn(b));
    await expectShown('done 01-07');
  });

  test('a later tick of an earlier turn doesn’t bring the bins back', async () => {
    await share({ anchorDay: 3 });
    tick(a);
    at('01-12');
    tick(a);
    now += HOUR;
    tick(b);
    await expectShown('done 01-20');
  });

  test('Done again stands beside one tick', async () => {
    await share();
    [a, a, b].forEach((phone) => tick(phone));
    await expectShown('done 01-20');
  });

  test('a yearly chore that is made weekly, and ticked, is back in a week', async () => {
    await share({ recurrence: 'yearly', anchorDay: 6 });
    edit(a, { recurrence: 'weekly' });
    tick(b);
    await expectShown('done 01-13');
  });

  test('a tick counts from a mistyped date once that is corrected', async () => {
    await share({ dueDate: '2028-01-10' });
    tick(b);
    edit(a, { dueDate: '2027-01-10' });
    await expectShown('done 01-17');
  });

  test.each([
    ['weekly', null, null],
    ['monthly', 6, 1],
  ])('a date chosen for a %s chore beats a later Spread out', async (recurrence, anchorDay, anchorAfter) => {
    await share(
      { recurrence, anchorDay, suggestionId: 'idea' },
      { Hall: [{ name: 'Dust', dueDate: '2027-01-01' }] },
    );
    edit(a, { dueDate: '2027-03-01' });
    now += HOUR;
    b.actions.spreadOut();
    expect(shown(b)).toMatch(/^upcoming 01-/);
    await expectBoth(
      (phone) => [shown(phone), phone.chore('Mop').anchorDay],
      ['upcoming 03-01', anchorAfter],
    );
  });

  test.each([HOUR, -HOUR])(
    'a new interval and Keep to switched off, %d ms later, both stand',
    async (gap) => {
      await share({ anchorDay: 3 });
      tick(a);
      await meet();
      at('01-07');
      edit(a, { interval: 2 });
      now += gap;
      edit(b, { weekdays: null });
      await expectBoth(
        (phone) => [shown(phone), core.rhythmOf(phone.chore('Mop'))],
        ['done 01-20', { recurrence: 'weekly', interval: 2 }],
      );
    },
  );

  test('a tick that was taken back stays so, though it was moved to yesterday', async () => {
    await share();
    tick(a);
    await meet();
    a.actions.untick(idOn(a));
    b.actions.doneYesterday(idOn(b));
    await expectShown('due 01-06');
  });

  test('Not done takes back both of two ticks, and says whose they are', async () => {
    await share();
    [a, b].forEach((phone) => tick(phone));
    await meet();
    const ids = [b, a].map((phone) => phone.state().settings.deviceId);
    expect(core.ticksTakenBack(b.chore('Mop'), { by: ids[0], now: clock() }).map(({ by }) => by)).toEqual(
      ids,
    );
    b.actions.untick(idOn(b));
    await expectShown('due 01-06');
  });

  test('a tick by a clock a year ahead hides nothing, from the page or the reminder', async () => {
    await share({ recurrence: 'daily' });
    now += 365 * DAY;
    tick(a);
    at('01-09');
    await expectShown('due 01-06');
    await b.reminders.setEnabled(true);
    expect(b.state().scheduled).toMatchObject([
      { at: new Date('2027-01-10T09:00Z'), title: '1 chore due today' },
    ]);
  });

  test('a chore that one phone lacks and brings back from a backup keeps the other’s tick and name', async () => {
    await share();
    addChore(a, 'Kitchen', 'Soap');
    const backup = readBackup(a.backups.make().text);
    tick(a, 'Soap');
    edit(a, { name: 'Suds' }, 'Soap');
    now += HOUR;
    expect(b.actions.bringBack(new Set([idOn(a, 'Suds')]), backup.home)).toBeNull();
    expect(shown(b, 'Soap')).toBe('due 01-06');
    await expectBoth((phone) => shown(phone, 'Suds'), 'done 01-13');
  });

  test('a finished one-off stays gone when a put-off arrives 35 days later', async () => {
    await share({ recurrence: 'once' });
    putOff(b, 'tomorrow');
    tick(a);
    a.actions.expireUndo(a.state().lastAction);
    now += DAY;
    a.actions.catchUpWithClock();
    await a.sync.run();
    now += 34 * DAY;
    await server.purge();
    a.actions.catchUpWithClock();
    await expectBoth(choreNames, []);
  });

  test('a deletion stands against a Bring back that didn’t know of it', async () => {
    await share();
    a.actions.deleteChore(idOn(a));
    now += HOUR;
    b.actions.deleteChore(idOn(b));
    b.actions.bringBack(new Set([idOn(b)]));
    await expectShown('gone');
  });

  test('a backup brings back what was deleted so long ago that only the server remembers', async () => {
    await share();
    const backup = readBackup(a.backups.make().text);
    a.actions.deleteChore(idOn(a));
    await a.sync.run();
    now += 31 * DAY;
    await server.purge();
    a.actions.catchUpWithClock();
    b = await phoneOn(server.api, clock);
    await b.join(a.state().home.membership.joinCode);
    b.actions.bringBack(new Set(backup.home.chores.keys()), backup.home);
    await expectShown('due 01-06');
  });

  test('Keep my changes deletes nothing for the others, and doesn’t rename their home', async () => {
    await share();
    b.sharing.disconnect();
    edit(b, { note: 'Hot' });
    b.actions.deleteRoom(b.room('Kitchen').id);
    b.actions.renameHousehold('Mine');
    addChore(b, 'Hall', 'Dust');
    tick(a);
    a.sharing.disconnect();
    await a.sharing.share();
    await b.join(a.state().home.membership.joinCode, 'keep');
    await expectBoth(
      (phone) => [
        phone.state().home.household.record.name,
        choreNames(phone),
        shown(phone),
        phone.chore('Mop').note,
      ],
      ['Our home', ['Dust', 'Mop'], 'done 01-13', 'Hot'],
    );
  });
});

describe('on one phone', () => {
  const start = async (mop, more) =>
    (a = await phoneOn(server.api, clock, { Kitchen: [{ name: 'Mop', ...mop }], ...more }));
  const daysDone = () => core.daysDone(a.chore('Mop'), a.state().today);

  test('Done yesterday after a new unit counts from the tick', async () => {
    await start({ recurrence: 'yearly', dueDate: '2027-12-01', anchorDay: 1 });
    tick(a);
    edit(a, { recurrence: 'weekly' });
    a.actions.doneYesterday(idOn(a));
    expect(shown(a)).toBe('done 01-13');
  });

  test('an early tick stays in the history when a second one for that date is undone', async () => {
    await start({ dueDate: '2027-01-08' });
    tick(a);
    edit(a, { dueDate: '2027-01-08' });
    at('01-08');
    tick(a);
    a.actions.undo();
    expect([shown(a), daysDone()]).toEqual(['due 01-08', ['2027-01-06']]);
  });

  test.each([
    ['Europe/Berlin', 'tick', 'America/Los_Angeles', '2027-01-06'],
    ['Europe/London', 'doneYesterday', 'Europe/Paris', '2027-01-05'],
  ])('in %s, %s keeps its day in %s', async (here, action, there, day) => {
    setTimeZone(here);
    at('01-06', '07:00');
    await start();
    a.actions[action](idOn(a));
    setTimeZone(there);
    const chore = JSON.parse(JSON.stringify(a.chore('Mop')));
    expect([
      core.doneOn(chore, '2027-01-06'),
      core.daysDone(chore, '2027-01-06'),
      core.hasTime(core.ticksOf(chore)[0]),
    ]).toEqual([day, [day], false]);
  });

  test.each([
    ['a due weekly chore', {}, [], true],
    ['one ticked today', {}, ['01-06'], true],
    ['one ticked twice today', {}, ['01-06', '01-06'], false],
    ['one ticked yesterday and today', {}, ['01-05', '01-06'], false],
    ['one that is not due', { dueDate: '2027-01-07' }, [], false],
    ['a daily that came due today', { recurrence: 'daily' }, [], false],
    ['the same once ticked', { recurrence: 'daily' }, ['01-06'], false],
    ['a daily that was due yesterday', { recurrence: 'daily', dueDate: '2027-01-05' }, ['01-06'], true],
  ])('Done yesterday for %s: %j, ticked on %j, offered %s', async (_what, fields, days, isOffered) => {
    await start(fields);
    for (const day of days) {
      at(day);
      tick(a);
    }
    expect(core.canBeDoneYesterday(a.state().home, a.chore('Mop'), '2027-01-06')).toBe(isOffered);
  });

  describe('Recently deleted', () => {
    const listed = (backup) =>
      core
        .deletedItems(a.state().home, backup?.home)
        .map(({ name, room, chores }) => (room ? `${name} ${chores.length}` : name));

    test('lists 30 days of rooms and chores, the latest first, and no finished one-off', async () => {
      await start({}, { Hall: ['Old', 'Dust', 'Mat', { name: 'Bell', recurrence: 'once' }] });
      a.actions.deleteChore(idOn(a, 'Old'));
      at('02-04');
      a.actions.deleteChore(idOn(a, 'Dust'));
      tick(a, 'Bell');
      a.actions.deleteRoom(a.room('Hall').id);
      at('02-06');
      a.actions.catchUpWithClock();
      expect(listed()).toEqual(['Hall 1', 'Dust']);

      a.actions.bringBack(new Set([idOn(a, 'Dust')]));
      expect([roomNames(a), choreNames(a), listed()]).toEqual([
        ['Kitchen', 'Hall'],
        ['Dust', 'Mop'],
        ['Mat'],
      ]);
    });

    test('with a backup, a room comes back as it was when deleted, and what is not chosen stays away', async () => {
      await start({}, { Hall: ['Dust', 'Mat'] });
      a.actions.deleteChore(idOn(a, 'Mat'));
      await a.sharing.share();
      const backup = readBackup(a.backups.make().text);
      addChore(a, 'Kitchen', 'Soap');
      a.actions.deleteChore(idOn(a, 'Dust'));
      a.actions.deleteRoom(a.room('Kitchen').id);
      expect([await a.backups.plan(backup), listed(backup)]).toEqual([
        { kind: 'bringBack' },
        ['Kitchen 2', 'Dust', 'Mat'],
      ]);
      expect(core.deletedSince(core.deletedItems(a.state().home, backup.home), backup.savedAt)).toEqual([
        a.room('Kitchen').id,
        idOn(a, 'Dust'),
      ]);
      a.actions.bringBack(new Set([a.room('Kitchen').id]), backup.home);
      expect(choreNames(a)).toEqual(['Mop', 'Soap']);
    });

    test('brings back nothing that would pass a limit', async () => {
      await start({}, Object.fromEntries(Array.from({ length: 99 }, (_, index) => [`Room ${index}`, []])));
      a.actions.deleteRoom(a.room('Kitchen').id);
      a.actions.addRoom(nextId(), { name: 'Den', type: 'custom', color: '#2F7A4B', icon: 'home' });
      expect([a.actions.bringBack(new Set([a.room('Kitchen').id])).form.kind, choreNames(a)]).toEqual([
        'tooManyRooms',
        [],
      ]);
    });
  });
});
