import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { liveChores, liveRooms, recordsOf } from '@room-based-chore/core';
import Sqlite from 'better-sqlite3';
import { homeRecords, nextId, storedEntries } from '../../../test-support/records';
import formatTwoUnsent from '../fixtures/format-2-unsent.json';
import formatThreeUnsent from '../fixtures/format-3-unsent.json';
import { directServer, throughEachCall } from '../support/directApi';
import { fakeStorage, launch } from '../support/fakeDevice';
import { phoneOn, syncAll } from '../support/household';
import { DAY } from '../support/localClock';

let now, server;
const clock = () => new Date(now++);
const instant = (day, time = '10:00') => `2027-01-${day}T${time}:00.000Z`;

beforeEach(() => {
  now = Date.parse(instant('10', '18:00'));
  server = directServer(() => now++);
});

const valuesUnder = (entries, part) =>
  Object.entries(entries).flatMap(([key, value]) => (key.includes(part) ? value : []));

/** Opens what an earlier release stored, as a member of a share that holds `records`. */
async function upgraded(entries, records, api = server.api) {
  const { joinCode, remoteVersion } = await server.api.share(nextId(), records);
  const stored = Object.entries(entries).map(([key, value]) => [
    key,
    JSON.stringify(key.endsWith('/membership') ? { ...value, joinCode, remoteVersion } : value),
  ]);
  return { ...(await launch({ storage: fakeStorage(stored), api, now: clock })), joinCode };
}

test('changes that 1.1.0 left unsent merge with what a partner on 1.1.0 has done since', async () => {
  const [household] = valuesUnder(formatTwoUnsent, '/household').map(({ base }) => base);
  const rooms = valuesUnder(formatTwoUnsent, '/room/').map(({ base, record }) => base ?? record);
  const chores = valuesUnder(formatTwoUnsent, '/chore/')
    .map(({ record, base, offered }) => (record.name.includes('lost reply') ? offered[0] : (base ?? record)))
    .map((chore) => ({ ...chore, note: 'Theirs', updatedAt: instant('06', '12:00') }));
  const app = await upgraded(formatTwoUnsent, { household, rooms, chores });
  await app.sync.run();
  const merged = (await server.api.join(app.joinCode)).chores.filter(({ deleted }) => !deleted);
  expect(Object.fromEntries(merged.map(({ name, note, dueDate }) => [name, `${note} ${dueDate}`]))).toEqual({
    Ticked: 'Theirs 2027-01-13',
    'A new name': 'Theirs 2027-01-06',
    'Put off': 'Theirs 2027-01-07',
    'Not done': 'Theirs 2027-01-06',
    'Undone after a lost reply': 'Theirs 2027-01-06',
    'New rhythm': 'Theirs 2027-02-06',
    Added: 'Theirs 2027-01-06',
  });
});

describe('a phone that was on 1.1.0', () => {
  const records = homeRecords({ Kitchen: [{ name: 'Mop', recurrence: 'daily' }], Hall: ['Dust'] });
  const [mop, dust] = records.chores;
  const tickedOn = (day, by) => ({
    ...{ ...mop, lastDoneAt: instant(day), lastDoneBy: by, updatedAt: instant(day) },
    ...{ prevDueDate: `2027-01-${day}`, dueDate: `2027-01-${String(Number(day) + 1).padStart(2, '0')}` },
  });
  const renamed = (name, day, time) => ({ ...mop, name, updatedAt: instant(day, time) });

  /** Its storage, with everything sent but for one version of Mop. */
  const stored = (unsent) =>
    Object.fromEntries(
      storedEntries(records, {}, 2).map(([key, json]) => {
        const value = JSON.parse(json);
        if (unsent && key.endsWith(mop.id)) return [key, { record: unsent, queued: true, base: mop }];
        return [key, value.record ? { ...value, queued: false } : value];
      }),
    );

  test.each([
    ['tick', tickedOn('06', 'B'), tickedOn('10', 'A'), { dueDate: '2027-01-11', lastDoneBy: 'A' }],
    ['name', renamed('B’s', '06'), renamed('A’s', '08'), { name: 'A’s' }],
    ['name, if that is later,', renamed('B’s', '09'), renamed('A’s', '08'), { name: 'B’s' }],
  ])('doesn’t put its unsent %s over what was done since', async (_what, unsent, since, result) => {
    const app = await upgraded(stored(unsent), { ...records, chores: [since, dust] });
    await app.sync.run();
    expect((await server.api.join(app.joinCode)).chores).toContainEqual(expect.objectContaining(result));
  });

  test('sends nothing to its old server, and its tick outlasts a rename made there meanwhile', async () => {
    const line = { isOld: true, calls: [] };
    const api = throughEachCall(server.api, async (call, name) => {
      line.calls.push(name);
      return { ...(await call()), ...(line.isOld && { format: 0 }) };
    });
    const app = await upgraded(stored(), records, api);
    app.actions.tick(mop.id);
    await app.sync.run();
    expect([line.calls, app.state().syncFailure]).toEqual([['changes'], 'oldServer']);

    await server.api.push(app.joinCode, { chores: [renamed('Swab', '10', '19:00')] });
    line.isOld = false;
    await app.sync.run();
    expect((await server.api.join(app.joinCode)).chores).toContainEqual(
      expect.objectContaining({ name: 'Swab', dueDate: '2027-01-11' }),
    );
  });

  test('doesn’t bring back a room of which the server has kept nothing', async () => {
    const app = await upgraded(stored(), records);
    const gone = (record) => ({ ...record, deleted: true, updatedAt: instant('07') });
    await server.api.push(app.joinCode, { rooms: [gone(records.rooms[0])], chores: [gone(mop)] });
    now += 31 * DAY;
    await server.purge();
    const rows = server.store.shares.get(app.joinCode).records;
    for (const [key, { version }] of rows) if (version < 0) rows.delete(key);

    const other = await phoneOn(server.api, clock);
    await other.join(app.joinCode);
    await syncAll(app, other);
    for (const { home, today } of [app.state(), other.state()])
      expect([...liveRooms(home), ...liveChores(home, today)].map(({ name }) => name)).toEqual([
        'Hall',
        'Dust',
      ]);
  });
});

test('changes that 1.2.0 left unsent reach a partner, and stand beside the partner’s', async () => {
  const database = new Sqlite(':memory:').exec(
    readFileSync(join(__dirname, '../../../backend/test/fixtures/schema-3.sql'), 'utf8'),
  );
  const [[share], rows] = ['shares', 'records'].map((table) =>
    database.prepare(`SELECT * FROM ${table}`).all(),
  );
  await server.store.create({ share, records: rows });
  now = Date.parse(instant('06', '18:00'));
  const partner = await phoneOn(server.api, clock);
  await partner.join(share.code);
  for (const { id } of recordsOf(partner.state().home.chores))
    partner.actions.editChore(id, { note: 'Theirs' });
  await partner.sync.run();

  const stored = Object.entries(formatThreeUnsent).map(([key, value]) => [key, JSON.stringify(value)]);
  const app = await launch({ storage: fakeStorage(stored), api: server.api, now: clock });
  await syncAll(app, partner);
  for (const { record } of valuesUnder(formatThreeUnsent, '/chore/')) {
    const { facts, updatedAt, note, ...fields } = record;
    const isNoted = !['Added', 'Gate'].includes(record.name);
    expect(partner.state().home.chores.get(record.id).record).toMatchObject({
      ...fields,
      note: isNoted ? 'Theirs' : null,
    });
  }
});
