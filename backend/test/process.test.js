import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { snapshotSchema, tick, ticksOf } from '@room-based-chore/core';
import Sqlite from 'better-sqlite3';
import mongoose from 'mongoose';
import { apiCalls } from '../../test-support/apiCalls';
import { startMongo } from '../../test-support/mongo';
import { aChore, numbered } from '../../test-support/records';
import { removeFolder, scratchFolder, startServer } from '../../test-support/server';
import { describeWithMongo, failure, shareHome, sortedIds } from './support';

let DATA_DIR;
let running = [];

async function start(environment) {
  const server = await startServer({ DATA_DIR, ...environment });
  running.push(server);
  return { ...server, ...apiCalls(server.url) };
}

beforeEach(() => (DATA_DIR = scratchFolder()));
afterEach(async () => {
  await Promise.all(running.map((server) => server.stop('SIGKILL')));
  running = [];
  removeFolder(DATA_DIR);
});

const inDatabase = (sql) => new Sqlite(join(DATA_DIR, 'households.sqlite')).exec(sql).close();

const fixture = (schema) => readFileSync(join(__dirname, `fixtures/schema-${schema}.sql`), 'utf8');

/** A fixture's rows by table. MongoDB's documents had the same fields. */
function rowsOf(schema) {
  const database = new Sqlite(':memory:').exec(fixture(schema));
  const tables = database.prepare("SELECT name FROM sqlite_master WHERE type = 'table'").pluck().all();
  return Object.fromEntries(tables.map((name) => [name, database.prepare(`SELECT * FROM ${name}`).all()]));
}

async function expectOpensWhole(server, schema) {
  const { shares, records } = rowsOf(schema);
  const [{ code, version }] = shares;
  const { body } = await server.join(code);
  const live = records
    .filter((row) => row.tombstonedAt === null && row.version > 0)
    .map(({ json }) => ({ ...JSON.parse(json), facts: undefined }))
    .map((fields) => expect.objectContaining(JSON.parse(JSON.stringify(fields))));
  expect([body.household, ...body.rooms, ...body.chores]).toEqual(expect.arrayContaining(live));
  expect(snapshotSchema.parse(body).unreadable).toEqual([]);
  expect((await server.push(code, { chores: [aChore()] })).body.remoteVersion).toBe(version + 1);
  expect((await server.changes(code, `${version}&mark=${body.mark}`)).body).toMatchObject({
    full: false,
    chores: [{}],
  });
}

/** Eight writers push pairs of chores until each has sent `pushes` or is refused. */
async function write(servers, code, pushes, onAcknowledged) {
  const writer = async (_, index) => {
    for (let sent = 0; sent < pushes; sent++) {
      const chores = [aChore(), aChore()];
      const reply = await servers[index % servers.length].push(code, { chores }).catch(() => null);
      if (reply?.status !== 200) return;
      onAcknowledged(chores);
    }
  };
  await Promise.all(Array.from({ length: 8 }, writer));
}

test.each([
  ['SIGKILL', null],
  ['SIGTERM', 0],
])('%s during writes loses nothing acknowledged, and splits no push', async (signal, exitCode) => {
  let server = await start();
  const { code } = await shareHome(server, {});
  const acknowledged = [];
  for (const stopAt of [100, 400, 900]) {
    let stopped;
    await write([server], code, 300, (chores) => {
      if (acknowledged.push(...chores) >= stopAt) stopped ??= server.stop(signal);
    });
    expect(await stopped).toBe(exitCode);
    expect(server.output()).not.toContain(code);
    server = await start();
    const { chores } = (await server.join(code)).body;
    expect(sortedIds(chores)).toEqual(expect.arrayContaining(sortedIds(acknowledged)));
    expect(chores.length % 2).toBe(0);
  }
});

test('the owner key is never on disk, nor a revoked household', async () => {
  const server = await start();
  const { code, key } = await shareHome(server, { Kitchen: ['A private chore'] });
  const onDisk = () =>
    readdirSync(DATA_DIR)
      .map((name) => readFileSync(join(DATA_DIR, name), 'latin1'))
      .join();
  expect([onDisk().includes('A private chore'), onDisk().includes(key)]).toEqual([true, false]);
  await server.revoke(code, key);
  expect(onDisk().includes('A private chore')).toBe(false);
});

test('a database of schema 1 opens whole, and its old tombstones are purged at start', async () => {
  inDatabase(fixture(1));
  const { body } = await (await start()).changes('ABCD2345', 1);
  expect(body).toMatchObject({
    remoteVersion: 2,
    full: true,
    household: { name: 'Our home' },
    rooms: [{ name: 'Kitchen' }],
    chores: [{ name: 'Mop the floor' }],
  });
});

test.each([1, 2, 3])('a database of schema %d opens whole, and takes pushes', async (schema) => {
  inDatabase(fixture(schema));
  await expectOpensWhole(await start(), schema);
});

test('on a database of schema 3, old records merge, purged ones stay deleted, and 1.2.0’s own changes are refused', async () => {
  inDatabase(fixture(3));
  const [server, { shares, records }] = [await start(), rowsOf(3)];
  const [{ code }] = shares;
  const old = JSON.parse(records.find(({ json }) => json.includes('"Ticked"')).json);
  const purged = aChore({
    id: records.find(({ version }) => version < 0).key.split('/')[1],
    updatedAt: '2026-11-01T08:00:00.000Z',
  });
  const chores = async () => (await server.join(code)).body.chores;
  const find = async ({ id }) => (await chores()).find((chore) => chore.id === id);

  expect(await server.push(code, { chores: [old] })).toMatchObject(failure(400, 'invalid'));
  await server.push(code, {
    chores: [purged, tick(await find(old), { by: 'A', now: new Date('2027-01-06T12:00') })],
  });
  expect([(await find(purged)).deleted, ticksOf(await find(old)).length]).toEqual([true, 7]);

  const passedOn = { ...old, name: 'Changed whole', updatedAt: '2027-01-07T12:00:00.000Z' };
  await server.push(code, { chores: [passedOn] });
  expect(await find(old)).toEqual({ ...passedOn, facts: undefined });
});

test('a household’s size on disk doesn’t grow with its ticks', async () => {
  let server = await start();
  let { code, chores } = await shareHome(server, { Kitchen: numbered(10) });
  async function sizeAfter(firstDay, days) {
    for (let day = firstDay; day < firstDay + days; day++) {
      chores = chores.map((chore) => tick(chore, { by: 'device', now: new Date(2027, 0, 6 + day) }));
      await Promise.all(chores.map((chore) => server.push(code, { chores: [chore] })));
    }
    await server.stop();
    const { size } = statSync(join(DATA_DIR, 'households.sqlite'));
    server = await start();
    return size;
  }
  expect(await sizeAfter(0, 30)).toBe(await sizeAfter(30, 335));
});

test('a crash prints its stack and exits with 1, where a bad setting gets one line', async () => {
  const crash = join(DATA_DIR, 'crash.cjs');
  writeFileSync(
    crash,
    "require('worker_threads').parentPort?.on('message', function faulty() { null.boom; });",
  );
  const server = await start({ NODE_OPTIONS: `--require ${crash}` });
  expect(await server.stop()).toBe(1);
  expect(server.output()).toMatch(/TypeError.*\n\s+at .*faulty/);
  await expect(start({ PORT: 'x' })).rejects.toThrow(/^Exit 1: PORT [^\n]*\n$/);
});

test('health fails once the database can’t be written', async () => {
  // A limit on the size of files stands in for a full disk.
  const command = ['sh', '-c', `ulimit -f 1000; exec "${process.execPath}" dist/server.cjs`];
  const server = await startServer({ DATA_DIR }, command);
  running.push(server);
  const api = apiCalls(server.url);
  const { code } = await shareHome(api);
  expect((await api.call('GET', '/health')).status).toBe(200);
  while ((await api.push(code, { chores: [aChore()] })).status === 200);
  // The last few pages, too few for a push, may still take a check.
  const checks = [];
  for (let check = 0; check < 20; check++) checks.push((await api.call('GET', '/health')).status);
  expect([checks.at(-1), (await api.join(code)).status]).toEqual([503, 200]);
});

test('a database from a later release is left alone', async () => {
  inDatabase('PRAGMA user_version = 99');
  await expect(start()).rejects.toThrow(/DATA_DIR.*version 99/);
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['HOST', 'not a host'],
  ['DATA_DIR', __filename],
  ['MONGODB_URI', 'postgres://127.0.0.1'],
  ['TRUST_PROXY', 'true'],
  ['REQUESTS_PER_MINUTE', '0'],
  ['SHARES_PER_HOUR', '1.5'],
])('a bad %s (%s) stops start-up with its name', async (name, value) => {
  await expect(start({ [name]: value })).rejects.toThrow(new RegExp(`^Exit 1: .*${name}`));
});

test('the app is served compressed, its scripts cached for good and its page never stale', async () => {
  const { url } = await start();
  const page = await fetch(url);
  const [, path] = (await page.text()).match(/<script src="([^"]+)"/);
  const script = await fetch(url + path, { headers: { 'Accept-Encoding': 'gzip' } });
  expect(page.headers.get('cache-control')).toBe('no-cache');
  expect(page.headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  expect(script.headers.get('content-encoding')).toBe('gzip');
  expect(script.headers.get('cache-control')).toContain('immutable');
  await script.text();
});

test('a screen’s address is answered with the app, and nothing else is', async () => {
  const { url } = await start();
  const answers = async (...paths) =>
    Promise.all(paths.map(async (path) => (await fetch(url + path, { redirect: 'manual' })).status));
  expect(await answers('/settings', '/join', '/room/a-1?sheet', '/sw.js')).toEqual([200, 200, 200, 200]);
  expect(await answers('/households', '/api/join', '/room/a/b', '/_expo/gone.js')).toEqual([
    404, 404, 404, 404,
  ]);
});

describeWithMongo('on MongoDB', () => {
  let mongo;
  beforeAll(async () => (mongo = await startMongo()));
  afterAll(() => mongo.remove());

  test('two processes with eight writers lose nothing for a polling reader', async () => {
    const servers = await Promise.all([1, 2].map(() => start({ MONGODB_URI: mongo.uri('two') })));
    const { code } = await shareHome(servers[0], {});
    const [written, seen] = [[], []];
    let cursor = 0;
    let isWriting = true;

    const poll = async () => {
      const { body } = await servers[cursor % 2].changes(code, cursor);
      seen.push(...body.chores);
      cursor = body.remoteVersion;
    };
    const writing = write(servers, code, 25, (chores) => written.push(...chores)).finally(
      () => (isWriting = false),
    );
    while (isWriting) await poll();
    await writing.then(poll);

    expect(written).toHaveLength(400);
    expect(sortedIds(seen)).toEqual(sortedIds(written));
  });

  test.each([1, 2, 3])('a database of schema %d opens whole, and takes pushes', async (schema) => {
    const MONGODB_URI = mongo.uri(`schema${schema}`);
    const client = await mongoose.mongo.MongoClient.connect(MONGODB_URI);
    const collections = { ...rowsOf(schema), meta: [{ _id: 'schema', version: schema }] };
    for (const [name, rows] of Object.entries(collections))
      await client.db().collection(name).insertMany(rows);
    await expectOpensWhole(await start({ MONGODB_URI }), schema);
    expect(await client.db().collection('history').countDocuments()).toBe(0);
    await client.close();
  });

  test('health fails while the database takes no writes', async () => {
    const server = await start({ MONGODB_URI: mongo.uri('locked') });
    const client = await mongoose.mongo.MongoClient.connect(mongo.uri('admin'));
    await client.db().command({ fsync: 1, lock: true });
    const locked = await server.call('GET', '/health');
    await client.db().command({ fsyncUnlock: 1 });
    await client.close();
    expect([locked.status, (await server.call('GET', '/health')).status]).toEqual([503, 200]);
  });

  test('with MongoDB stopped the reply is 503, and service resumes when it is back', async () => {
    const server = await start({ MONGODB_URI: mongo.uri('outage') });
    const { code, chores } = await shareHome(server);
    await mongo.stop();
    for (const reply of await Promise.all([
      server.changes(code, 0),
      server.push(code, { chores }),
      server.call('GET', '/health'),
    ])) {
      expect(reply).toMatchObject(failure(503, 'unavailable'));
    }
    await mongo.start();
    while ((await server.join(code)).status !== 200) await sleep(200);
    expect((await server.push(code, { chores: [aChore()] })).status).toBe(200);
    expect((await server.join(code)).body.chores).toHaveLength(3);
  });
});
