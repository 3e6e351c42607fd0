import { TOMBSTONE_LIFE_MS } from '@room-based-chore/core';
import { createMemoryStore } from '../../test-support/memoryStore';
import { startMongo } from '../../test-support/mongo';
import { aChore, homeRecords, nextId, numbered } from '../../test-support/records';
import { removeFolder, scratchFolder } from '../../test-support/server';
import { openMongoStore } from '../src/models/mongoStore';
import { openSqliteStore } from '../src/models/sqliteStore';
import { createHouseholds } from '../src/services/households';
import { describeWithMongo, failure, later, serve, shareHome, sortedIds } from './support';

function contract(open) {
  let store, cleanUp, api;
  beforeAll(async () => {
    ({ store, cleanUp } = await open());
    api = await serve(store);
  });
  afterAll(async () => {
    api.close();
    await store.close();
    await cleanUp?.();
  });

  const stored = async (code) => (await api.join(code)).body;

  test('a shared home comes back whole to whoever has its code', async () => {
    const home = homeRecords({ '<b>台所</b>': [{ name: '🧹 "$&" \\ %{count}', note: 'a\nb\u0000\ud800' }] });
    const shared = await api.share({ ...home, extra: 1, rooms: [{ ...home.rooms[0], extra: 1 }] });
    expect(shared).toMatchObject({
      status: 201,
      body: { joinCode: expect.stringMatching(/^[A-HJKMNP-Z2-9]{8}$/) },
    });
    const joined = await api.join(shared.body.joinCode.toLowerCase().replace(/..../, '$&-'));
    expect(joined.body).toEqual({
      ...home,
      full: true,
      remoteVersion: shared.body.remoteVersion,
      history: shared.body.history,
    });
    expect(joined.headers.get('cache-control')).toBe('no-store');
  });

  test('a retry with the same key merges into the same share, even at the same moment', async () => {
    const [home, key] = [homeRecords({ Kitchen: ['Mop'] }), nextId()];
    const replies = await Promise.all([1, 2, 3].map(() => api.share({ ...home, chores: [aChore()] }, key)));
    expect(new Set(replies.map(({ body }) => body.joinCode)).size).toBe(1);
    expect((await stored(replies[0].body.joinCode)).chores).toHaveLength(3);
  });

  test('two shares with one household id are separate', async () => {
    const { home, code, chores } = await shareHome(api);
    const other = (await api.share(home)).body.joinCode;
    await api.push(other, { chores: [later(chores[0], { name: 'Changed' })] });
    expect((await stored(code)).chores).toEqual(expect.arrayContaining(chores));
  });

  test('changes hold only what came after the cursor, tombstones included', async () => {
    const { code, version, chores, household } = await shareHome(api);
    const nothing = {
      remoteVersion: version,
      history: expect.any(String),
      full: false,
      household: null,
      rooms: [],
      chores: [],
    };
    expect((await api.changes(code, version)).body).toEqual(nothing);

    const tombstone = later(chores[0], { deleted: true });
    const renamed = later(household, { name: 'Flat 2' });
    await api.push(code, { chores: [tombstone] });
    const { remoteVersion } = (await api.push(code, { household: renamed })).body;
    expect((await api.changes(code, version)).body).toEqual({
      ...nothing,
      remoteVersion,
      household: renamed,
      chores: [tombstone],
    });
    expect(await api.changes(code, remoteVersion + 1)).toMatchObject(failure(409, 'cursor_ahead'));
  });

  test('the latest change wins, and a repeated or older push changes nothing', async () => {
    const { code, chores } = await shareHome(api, { Kitchen: ['Mop'] });
    const [older, newer] = [later(chores[0], { name: 'Older' }), later(chores[0], { name: 'Newer' }, 2)];
    const { body } = await api.push(code, { chores: [newer, older] });
    expect((await api.push(code, { chores: [newer] })).body).toEqual(body);
    expect((await api.push(code, { chores: [older] })).body).toEqual(body);
    expect((await stored(code)).chores).toEqual([newer]);
  });

  test.each([[[0, 1, 2]], [[2, 1, 0]], [[1, 2, 0]]])(
    'equal stamps end the same in order %j',
    async (order) => {
      const { code, chores } = await shareHome(api, { Kitchen: ['Mop'] });
      const rivals = [{ name: 'A' }, { name: 'B' }, { name: 'C', deleted: true }].map((fields) =>
        later(chores[0], fields),
      );
      for (const index of order) await api.push(code, { chores: [rivals[index]] });
      expect((await stored(code)).chores).toEqual([rivals[1]]);
    },
  );

  test('one bad record stores none of its push', async () => {
    const { code, version } = await shareHome(api);
    const reply = await api.push(code, { chores: [aChore(), aChore({ dueDate: '2027-02-30' })] });
    expect(reply).toMatchObject(failure(400, 'invalid', expect.stringContaining('chores.1.dueDate')));
    expect((await stored(code)).remoteVersion).toBe(version);
  });

  test('a full household refuses new records but takes edits, and a purge makes room', async () => {
    const { code, chores } = await shareHome(api, { Kitchen: numbered(9999) });
    const refused = api.push(code, { chores: [later(chores[1], { name: 'Lost' }), aChore()] });
    const taken = api.push(code, { chores: [later(chores[0], { deleted: true })] });
    expect([await refused, (await taken).status]).toMatchObject([failure(413, 'too_large'), 200]);
    expect((await stored(code)).chores).toContainEqual(chores[1]);
    await store.purgeTombstones(Date.now() + 1);
    expect((await api.push(code, { chores: [aChore()] })).status).toBe(200);
  });

  test('tombstones last 30 days from their arrival, and an older cursor then gets everything', async () => {
    const { code, version, chores } = await shareHome(api);
    const purgeIn = (ms) => createHouseholds(store, () => Date.now() + ms).purgeTombstones();
    const { remoteVersion } = (await api.push(code, { chores: [later(chores[0], { deleted: true })] })).body;
    await purgeIn(TOMBSTONE_LIFE_MS - 60_000);
    expect((await api.changes(code, version)).body).toMatchObject({
      full: false,
      chores: [{ deleted: true }],
    });
    await purgeIn(TOMBSTONE_LIFE_MS + 60_000);
    expect((await api.changes(code, version)).body).toMatchObject({ full: true, chores: [chores[1]] });
    expect((await api.changes(code, remoteVersion)).body.full).toBe(false);
  });

  test('a push that says what it was built on is refused whole if one of its records has changed', async () => {
    const { code, version, chores } = await shareHome(api);
    const push = (...pushed) => api.push(code, { chores: pushed }, `?since=${version}`);
    const rivals = ['A', 'B', 'C'].map((name) => later(chores[0], { name }));
    const statuses = (await Promise.all(rivals.map((rival) => push(rival)))).map(({ status }) => status);
    expect([...statuses].sort()).toEqual([200, 409, 409]);

    const other = later(chores[1], { name: 'Other' });
    expect(await push(other, later(chores[0], {}, 9))).toMatchObject(failure(409, 'stale'));
    expect((await stored(code)).chores).toContainEqual(chores[1]);
    expect((await push(other, rivals[statuses.indexOf(200)])).status).toBe(200);
  });

  test('a cursor from another history gets everything, with the versions replaced since, until they are 30 days old', async () => {
    const { code, version, chores } = await shareHome(api);
    const { history } = (await api.push(code, { chores: [later(chores[0], { deleted: true })] })).body;
    const elsewhere = history.replace(/\d+$/, (time) => time - 1);
    const pull = async (name) => (await api.changes(code, `${version + 1}&history=${name}`)).body;
    await api.push(code, { chores: [aChore()] });
    expect(await pull(history)).toMatchObject({ full: false, chores: [{ deleted: false }] });
    expect(await pull(elsewhere)).toMatchObject({
      full: true,
      restored: true,
      earlier: [chores[0]],
      purged: [],
    });
    expect(await api.push(code, {}, `?since=1&history=${elsewhere}`)).toMatchObject(failure(409, 'stale'));

    await store.purgeTombstones(Date.now() + 1);
    expect(await pull(elsewhere)).toMatchObject({ earlier: [], purged: [chores[0].id] });
  });

  test('history keeps its last 10,000 entries', async () => {
    const { code, chores } = await shareHome(api, { Kitchen: numbered(5001) });
    for (const seconds of [1, 2])
      await api.push(code, { chores: chores.map((chore) => later(chore, {}, seconds)) });
    const history = await store.readHistory(code);
    expect([history.length, history.at(-1).serial]).toEqual([10_000, 10_003]);
  });

  test('pushes at the same moment all land', async () => {
    const { code, chores } = await shareHome(api);
    const added = numbered(30).map((name) => aChore({ name }));
    await Promise.all(added.map((chore) => api.push(code, { chores: [chore] })));
    expect(sortedIds((await stored(code)).chores)).toEqual(sortedIds([...chores, ...added]));
  });

  test('only the owner can revoke, and then every call is not_found', async () => {
    const { code, key } = await shareHome(api);
    expect(await api.revoke(code)).toMatchObject(failure(403, 'not_owner'));
    expect(await api.revoke(code, nextId())).toMatchObject(failure(403, 'not_owner'));
    expect((await api.revoke(code, key)).status).toBe(204);
    for (const reply of [api.join(code), api.changes(code, 0), api.push(code, {}), api.revoke(code, key)]) {
      expect(await reply).toMatchObject(failure(404, 'not_found'));
    }

    // A new share that happened to draw the same code would find none of the old records.
    const share = {
      code,
      ownerKeyHash: nextId(),
      version: 1,
      purgedVersion: 0,
      recordCount: 0,
      serial: 1,
      writtenAt: 1,
    };
    await store.create({
      share,
      records: [],
      history: [{ serial: 1, version: 1, writtenAt: 1, key: null, json: null }],
    });
    expect((await store.readSince(code, 0)).records).toEqual([]);
  });

  test('health is 200', async () => {
    expect((await api.call('GET', '/health')).status).toBe(200);
  });
}

describe('in memory', () => contract(() => ({ store: createMemoryStore() })));

describe('SQLite', () =>
  contract(() => {
    const folder = scratchFolder();
    return { store: openSqliteStore(folder), cleanUp: () => removeFolder(folder) };
  }));

describeWithMongo('MongoDB', () =>
  contract(async () => {
    const mongo = await startMongo();
    return { store: await openMongoStore(mongo.uri('contract')), cleanUp: mongo.remove };
  }),
);
