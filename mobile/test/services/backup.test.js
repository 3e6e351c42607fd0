import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readBackup, writeBackup } from '../../src/services/backup/backupFile';
import { directServer } from '../support/directApi';
import { asSeen } from '../support/fakeDevice';
import { addChore, choreNames, householdOn, phoneOn, syncAll } from '../support/household';
import { DAY } from '../support/localClock';

const FIXTURE = readFileSync(join(__dirname, '../fixtures/backup-1.json'), 'utf8');
const pretty = JSON.stringify(JSON.parse(FIXTURE), null, '\t');

test.each(['backup-1', 'backup-1-unsent', 'backup-2'])('%s opens whole', (name) => {
  const text = readFileSync(join(__dirname, `../fixtures/${name}.json`), 'utf8');
  const { rooms, chores, household, membership, reminderTime } = JSON.parse(text);
  const { history, ...kept } = membership;
  const backup = readBackup(text);
  expect(backup).toMatchObject({ reminderTime, home: { household: asSeen(household), membership: kept } });
  expect([...backup.home.rooms.values(), ...backup.home.chores.values()]).toMatchObject(
    [...rooms, ...chores].map(asSeen),
  );
  expect(writeBackup(backup)).toMatch(/^[ -~]+$/);
  expect(readBackup(writeBackup(backup))).toEqual(backup);
});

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
  ['{"app":"room-based-chore","format":3}', 'newer'],
  [FIXTURE.replace('"weekly"', '"hourly"'), 'damaged'],
])('bad file %# is refused', (text, problem) => expect(readBackup(text)).toBe(problem));

describe('a shared home', () => {
  let now, server, owner, member;
  const clock = () => new Date(now++);
  const backupOf = (phone) => readBackup(phone.backups.make().text);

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
    fresh.backups.restore(backup);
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
      owner.backups.restore(backup);
      await owner.sync.run();
      expect([server.store.shares.size, owner.state().home.membership.role]).toEqual([1, 'owner']);
    }
  });

  test('is taken off the server when its owner restores another home', async () => {
    owner.backups.restore(backupOf(await phoneOn(server.api, clock, { Shed: [] })));
    await owner.sync.run();
    expect(server.store.shares.size).toBe(0);
  });
});
