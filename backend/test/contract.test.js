import { revise, tick, TOMBSTONE_LIFE_MS, tombstoneOf } from '@room-based-chore/core';
import { createMemoryStore } from '../../test-support/memoryStore';
import { startMongo } from '../../test-support/mongo';
import { aChore, aPerson, homeRecords, nextId, numbered } from '../../test-support/records';
import { removeFolder, scratchFolder } from '../../test-support/server';
import { openMongoStore } from '../src/models/mongoStore';
import { openSqliteStore } from '../src/models/sqliteStore';
import { createHouseholds } from '../src/services/households';
import { purge, SHARE_LIFE_MS } from '../src/services/upkeep';
import recordedRequests from './fixtures/requests-1.1.json';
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
  const purgeIn = (ms) => purge(store, Date.now() + ms);

  test('a shared home comes back whole to whoever has its code', async () => {
    const home = homeRecords({ '<b>台所</b>': [{ name: '🧹 "$&" \\ %{count}', note: 'a\nb\u0000\ud800' }] });
    home.rooms[0].fromALaterRelease = { roomId: [1] };
    const shared = await api.share({ ...home, extra: 1 });
    expect(shared).toMatchObject({
      status: 201,
      body: { joinCode: expect.stringMatching(/^[A-HJKMNP-Z2-9]{8}$/) },
    });
    const joined = await api.join(shared.body.joinCode.toLowerCase().replace(/..../, '$&-'));
    expect(joined.body).toEqual({
      ...home,
      full: true,
      format: 4,
      people: [],
      purgedVersion: 0,
      remoteVersion: shared.body.remoteVersion,
      mark: shared.body.mark,
    });
    expect(joined.headers.get('cache-control')).toBe('no-store');
  });

  test('people are kept like any other record, and a push that leaves them out erases none', async () => {
    const { code, chores } = await shareHome(api);
    const people = [aPerson()];
    await api.push(code, { people });
    await api.push(code, { chores: [later(chores[0], { name: 'Swab' })] });
    expect((await stored(code)).people).toEqual(people);
    expect(await api.push(code, { people: [aPerson({ name: '' })] })).toMatchObject(
      failure(400, 'invalid', expect.stringContaining('people.0.name')),
    );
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
      mark: expect.any(String),
      format: 4,
      people: [],
      purgedVersion: 0,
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

  test('of versions with equal stamps, the same live one wins in any order', async () => {
    const home = homeRecords({ Kitchen: ['Mop'] });
    const rivals = [{ name: 'A' }, { name: 'B' }, { name: 'C', deleted: true }].map((fields) =>
      later(home.chores[0], fields),
    );
    const winners = [];
    for (const order of ['012', '210', '120']) {
      const code = (await api.share(home)).body.joinCode;
      for (const index of order) await api.push(code, { chores: [rivals[index]] });
      winners.push(...(await stored(code)).chores);
    }
    expect(rivals.slice(0, 2).map((rival) => Array(3).fill(rival))).toContainEqual(winners);
  });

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
    await purgeIn(TOMBSTONE_LIFE_MS + 1);
    expect((await api.push(code, { chores: [aChore()] })).status).toBe(200);
  });

  test('tombstones last 30 days from their arrival, and an older cursor then gets everything', async () => {
    const { code, version, chores } = await shareHome(api);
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

  test('changes to one record that arrive at the same moment are all kept', async () => {
    const { code, chores } = await shareHome(api, { Kitchen: ['Mop'] });
    const now = new Date('2027-01-06T12:00');
    const changes = [
      tick(chores[0], { by: 'A', now }),
      revise('chores', chores[0], { name: 'Swab' }, { by: 'B', now }),
      revise('chores', chores[0], { note: 'Hot' }, { by: 'B', now }),
    ];
    await Promise.all(changes.map((chore) => api.push(code, { chores: [chore] })));
    expect((await stored(code)).chores).toMatchObject([{ name: 'Swab', note: 'Hot', dueDate: '2027-01-13' }]);
  });

  test('a program that passes facts on unread changes the record whole, and gets it back as the spec has it', async () => {
    const { code, chores } = await shareHome(api, { Kitchen: ['Mop'] });
    const ticked = tick(chores[0], { by: 'A', now: new Date('2027-01-06T12:00') });
    const { facts, ...changed } = later(ticked, {
      dueDate: '2027-01-06',
      lastDoneAt: null,
      prevDueDate: null,
    });
    for (const chore of [ticked, { ...changed, facts }, ticked]) await api.push(code, { chores: [chore] });
    expect((await stored(code)).chores).toEqual([changed]);
  });

  test('the requests of release 1.1.0 are all answered', async () => {
    let [code, reply] = [];
    for (const { method, path, ownerKey = '', body } of recordedRequests) {
      const url = path.replace(/[A-Z2-9]{8}/, code);
      reply = await api.call(method, url, body?.code ? { code } : body, { 'X-Owner-Key': ownerKey });
      code ??= reply.body.joinCode;
      expect(reply.status).toBeLessThan(300);
    }
    expect(reply.body.chores).toEqual(
      expect.arrayContaining(recordedRequests.find(({ method }) => method === 'PUT').body.chores),
    );
  });

  test('a cursor whose mark is not the server’s, or is over 128 versions old, gets everything', async () => {
    const { code, chores } = await shareHome(api);
    const { remoteVersion, mark } = await stored(code);
    const isFull = async (since, name) => (await api.changes(code, `${since}&mark=${name}`)).body.full;
    expect([await isFull(remoteVersion, 'other'), await isFull(remoteVersion + 1, mark)]).toEqual([
      true,
      true,
    ]);
    for (let writes = 1; writes < 128; writes++)
      await api.push(code, { chores: [later(chores[0], {}, writes)] });
    expect(await isFull(remoteVersion, mark)).toBe(false);
    await api.push(code, { chores: [aChore()] });
    expect(await isFull(remoteVersion, mark)).toBe(true);
  });

  test('after 30 days a deleted record’s text is gone, and its deletion still stands', async () => {
    const { code, chores } = await shareHome(api, { Kitchen: ['A secret'] });
    await api.push(code, { chores: [tombstoneOf('chores', chores[0], { by: 'A', now: new Date() })] });
    await purgeIn(TOMBSTONE_LIFE_MS + 1);
    await store.update(code, [`chores/${chores[0].id}`], (slice) => {
      expect(slice.records).toMatchObject([{ json: expect.not.stringContaining('secret') }]);
      return { ...slice, records: [] };
    });
    await api.push(code, { chores: [tick(chores[0], { by: 'A', now: new Date(Date.now() + 9000) })] });
    expect((await stored(code)).chores).toMatchObject([{ deleted: true }]);
  });

  test('only the newest 10,000 of those are remembered', async () => {
    const { code, chores } = await shareHome(api);
    for (const batch of [[chores[0]], [chores[1]], numbered(9999).map(() => aChore())]) {
      await api.push(code, { chores: batch.map((chore) => later(chore, { deleted: true })) });
      await purgeIn(TOMBSTONE_LIFE_MS + 1);
    }
    await api.push(code, { chores });
    expect((await stored(code)).chores.filter(({ deleted }) => !deleted)).toEqual([chores[0]]);
  });

  test('a household that nobody has asked about for two years is deleted', async () => {
    const [asked, abandoned] = [await shareHome(api), await shareHome(api)];
    await createHouseholds(store, () => Date.now() + SHARE_LIFE_MS / 2).find(asked.code);
    const statuses = () =>
      Promise.all([asked, abandoned].map(async ({ code }) => (await api.join(code)).status));
    await purgeIn(SHARE_LIFE_MS - 60_000);
    expect(await statuses()).toEqual([200, 200]);
    await purgeIn(SHARE_LIFE_MS + 60_000);
    expect(await statuses()).toEqual([200, 404]);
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
      marks: 'first',
      seenAt: 1,
    };
    await store.create({
      share,
      records: [],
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
