import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { deletedItems, deletedSince, isShared } from '@room-based-chore/core';
import { nextId, numbered } from '../../../test-support/records';
import { readBackup, writeBackup } from '../../src/services/backup/backupFile';
import { directServer } from '../support/directApi';
import { asSeen, launch, settle } from '../support/fakeDevice';
import { addChore, choreNames, householdOn, phoneOn, syncAll } from '../support/household';
import { DAY } from '../support/localClock';

const FIXTURE = readFileSync(join(__dirname, '../fixtures/backup-1.json'), 'utf8');
const pretty = JSON.stringify(JSON.parse(FIXTURE), null, '\t');

test.each(['backup-1', 'backup-1-unsent', 'backup-2', 'backup-2-unsent', 'backup-3'])(
  '%s opens whole',
  (name) => {
    const text = readFileSync(join(__dirname, `../fixtures/${name}.json`), 'utf8');
    const { rooms, chores, household, membership, reminderTime } = JSON.parse(text);
    const { history, mark, remoteVersion, ...kept } = membership;
    const backup = readBackup(text);
    expect(backup).toMatchObject({ reminderTime, home: { household: asSeen(household), membership: kept } });
    expect([...backup.home.rooms.values(), ...backup.home.chores.values()]).toMatchObject(
      [...rooms, ...chores].map(asSeen),
    );
    expect(writeBackup(backup)).toMatch(/^[ -~]+$/);
    expect(readBackup(writeBackup(backup))).toEqual(backup);
  },
);

test('so does one that an editor has saved again', () => {
  expect(readBackup(`\uFEFF${pretty.replaceAll('\n', '\r\n')}\r\n`)).toEqual(readBackup(FIXTURE));
});

test('one cut off anywhere is said to be', () => {
  const verdicts = [FIXTURE, pretty].flatMap((text) =>
    Array.from(text, (_, length) => readBackup(text.slice(0, length))),
  );
  expect(new Set(verdicts)).toEqual(new Set(['cutOff']));
});

test.each([
  ['{"rooms":[]}', 'foreign'],
  ['null', 'foreign'],
  ['name,room\nMop,Kitchen', 'foreign'],
  ['{"app":"room-based-chore","format":4}', 'newer'],
  [FIXTURE.replace('"weekly"', '"hourly"'), 'damaged'],
])('bad file %# is refused', (text, problem) => expect(readBackup(text)).toBe(problem));

describe('a shared home', () => {
  let now, server, owner, member;
  const clock = () => new Date(now++);
  const backupOf = (phone) => readBackup(phone.backups.make().text);

  async function restoreOn(phone, backup) {
    const plan = await phone.backups.plan(backup);
    if (plan.kind === 'replace') return phone.backups.restore(backup, plan);
    phone.backups.takeIdentity(backup);
    return deletedItems(phone.state().home, backup.home);
  }
  const codeOf = (phone) => phone.state().home.membership.joinCode;

  beforeEach(async () => {
    now = Date.parse('2027-01-06T10:00Z');
    server = directServer(() => now++);
    ({ owner, member } = await householdOn(server.api, clock));
  });

  test.each([1, 40])('restored %d days later catches up, and reverts nobody’s work', async (days) => {
    owner.actions.editChore(owner.chore('Mop').id, { note: 'Cold' });
    addChore(owner, 'Kitchen', 'Paint');
    const backup = backupOf(owner);
    await syncAll(owner, member);
    member.actions.editChore(member.chore('Mop').id, { note: 'Hot' });
    member.actions.tick(member.chore('Sweep').id);
    for (const name of ['Dust', 'Paint']) member.actions.deleteChore(member.chore(name).id);
    await member.sync.run();
    now += days * DAY;
    await server.purge();

    const fresh = await phoneOn(server.api, clock);
    await restoreOn(fresh, backup);
    await syncAll(fresh, member);
    for (const phone of [fresh, member])
      expect([choreNames(phone), phone.chore('Mop').note, phone.chore('Sweep').dueDate]).toEqual([
        ['Mop', 'Sweep'],
        'Hot',
        '2027-01-13',
      ]);
  });

  test('restored over itself stays shared, and its owner stays the owner', async () => {
    for (const backup of [backupOf(owner), backupOf(member)]) {
      await restoreOn(owner, backup);
      await owner.sync.run();
      expect([server.store.shares.size, owner.state().home.membership.role]).toEqual([1, 'owner']);
    }
  });

  test('makes an owner who joined by code on a new phone the owner again, and says so', async () => {
    const fresh = await phoneOn(server.api, clock);
    await fresh.join(codeOf(owner));
    await restoreOn(fresh, backupOf(member));
    expect(fresh.state().home.membership.role).toBe('member');
    await restoreOn(fresh, backupOf(owner));
    expect(fresh.state().restoreNews).toContain('now the owner');
    fresh.sharing.disconnect();
    await fresh.sync.run();
    expect(server.store.shares.size).toBe(0);
  });

  test('keeps what a later release added, on the device, on the server and in a backup', async () => {
    await server.api.push(codeOf(owner), {
      chores: [{ ...owner.chore('Mop'), photo: 'a.jpg', updatedAt: clock().toISOString() }],
    });
    await owner.sync.run();
    for (const phone of [owner, member]) phone.actions.tick(phone.chore('Mop').id);
    await syncAll(member, owner).then(settle);
    const fresh = await phoneOn(server.api, clock);
    await restoreOn(fresh, backupOf(await launch(member.device)));
    expect([owner, fresh].map((phone) => phone.chore('Mop').photo)).toEqual(['a.jpg', 'a.jpg']);
  });

  test('is taken off the server when its owner restores another home', async () => {
    await restoreOn(owner, backupOf(await phoneOn(server.api, clock, { Shed: [] })));
    await owner.sync.run();
    expect(server.store.shares.size).toBe(0);
  });

  test.each(['restore', 'clear'])(
    'goes on when its owner changes phones, and first does the %s',
    async (first) => {
      const backup = backupOf(owner);
      member.actions.tick(member.chore('Mop').id);
      await member.sync.run();
      const fresh = await phoneOn(server.api, clock);
      const steps = [
        () => restoreOn(fresh, backup),
        () => (owner.actions.removeFromDevice(), owner.sync.run()),
      ];
      for (const step of first === 'restore' ? steps : steps.reverse()) await step();
      fresh.actions.tick(fresh.chore('Dust').id);
      await syncAll(owner, fresh, member).then(settle);
      expect([fresh.chore('Mop').dueDate, member.chore('Dust').dueDate]).toEqual([
        '2027-01-13',
        '2027-01-13',
      ]);
      expect([fresh.state().home.membership.role, owner.storage.data.size]).toEqual(['owner', 0]);
    },
  );

  test.each([0, 40])(
    'gets back a room deleted %d days ago, for everyone, and work done since stands',
    async (days) => {
      addChore(owner, 'Kitchen', 'Bell');
      owner.actions.editChore(owner.chore('Bell').id, { recurrence: 'once' });
      await syncAll(owner, member);
      const backup = backupOf(owner);
      member.actions.tick(member.chore('Bell').id);
      member.actions.addRoom(nextId(), { name: 'Hall', type: 'custom', color: '#2F7A4B', icon: 'home' });
      member.actions.editChore(member.chore('Mop').id, { roomId: member.room('Hall').id, note: 'Hot' });
      now += DAY;
      member.actions.catchUpWithClock();
      member.actions.expireUndo(member.state().lastAction);
      member.actions.catchUpWithClock();
      member.actions.deleteRoom(member.room('Kitchen').id);
      await syncAll(member, owner);
      now += days * DAY;
      await server.purge();
      for (const phone of [owner, member]) phone.actions.catchUpWithClock();

      const items = await restoreOn(owner, backup);
      expect(items).toMatchObject([{ name: 'Kitchen', chores: [{}, {}] }]);
      owner.actions.bringBack(new Set(deletedSince(items, backup.savedAt)), backup.home);
      await syncAll(owner, member);
      for (const phone of [owner, member])
        expect([choreNames(phone), phone.chore('Mop').note]).toEqual([['Dust', 'Mop', 'Sweep'], 'Hot']);
    },
  );

  test('that was stopped and shared again goes on under its present code', async () => {
    const backup = backupOf(owner);
    owner.sharing.disconnect();
    await owner.sharing.share();
    const code = codeOf(owner);
    await restoreOn(owner, backup).then(owner.sync.run);
    expect([codeOf(owner), ...server.store.shares.keys()]).toEqual([code, code]);
  });

  test('whose code is dead is restored with no promise of catching up', async () => {
    const backup = backupOf(owner);
    owner.sharing.disconnect();
    await owner.sync.run();
    for (const phone of [await phoneOn(server.api, clock), owner]) {
      await restoreOn(phone, backup).then(phone.sync.run);
      expect([isShared(phone.state().home), phone.state().restoreNews]).toEqual([
        false,
        expect.stringContaining('no longer works'),
      ]);
    }
  });

  test.each([true, false])('brings the reminder’s switch: %s', async (isOn) => {
    await owner.reminders.setEnabled(isOn);
    const fresh = await phoneOn(server.api, clock, { Shed: ['Tidy'] });
    await fresh.reminders.setEnabled(!isOn);
    await restoreOn(fresh, backupOf(owner)).then(settle);
    expect(fresh.state().scheduled).toHaveLength(Number(isOn));
  });

  test('stays, with its share, when its replacement doesn’t fit', async () => {
    const other = await householdOn(server.api, clock, { Shed: numbered(50) });
    const [before, { multiSet }] = [new Map(owner.storage.data), owner.storage];
    owner.storage.multiSet = async (pairs) => {
      for (const pair of pairs) {
        if (owner.storage.data.size > 40) throw new Error('The disk is full.');
        await multiSet([pair]);
      }
    };
    expect([await owner.join(other.code, 'replace'), await restoreOn(owner, backupOf(other.member))]).toEqual(
      ['noRoom', false],
    );
    await owner.sync.run();
    expect([owner.storage.data, server.store.shares.size, owner.state().restoreNews]).toEqual([
      before,
      2,
      null,
    ]);
  });
});
