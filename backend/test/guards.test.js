import { revise } from '@room-based-chore/core';
import * as fc from 'fast-check';
import { createMemoryStore } from '../../test-support/memoryStore';
import { aChore, homeRecords, numbered, wellUsed } from '../../test-support/records';
import { failure, serve, shareHome } from './support';

let store, api;
async function start(environment) {
  store = createMemoryStore();
  api = await serve(store, environment);
}
afterEach(() => {
  api.close();
  jest.restoreAllMocks();
});

const statuses = async (count, call) =>
  (await Promise.all(Array.from({ length: count }, call))).map(({ status }) => status);
const tally = (list, status) => list.filter((item) => item === status).length;

describe('limits', () => {
  test('good requests never spend the wrong-code allowance, even many at once', async () => {
    await start();
    const { code } = await shareHome(api);
    store.switches.delayMs = 20;
    await statuses(19, () => api.join('AAAAAAAA'));
    expect(tally(await statuses(60, () => api.changes(code, 0)), 200)).toBe(60);
  });

  const wrongCodes = (count) =>
    Array.from({ length: count }, (_, index) => `AAAAAA${'ABCDEFGH'[index % 8]}${'ABCDEFGH'[index >> 3]}`);

  test('after 20 wrong codes, even at once, only a code that the address has been using works', async () => {
    await start({ TRUST_PROXY: '1' });
    const [ours, theirs] = [await shareHome(api), await shareHome(api)];
    const join = (code, address = '192.0.2.1') =>
      api.call('POST', '/households/join', { code }, { 'X-Forwarded-For': address });
    await join(ours.code);
    store.switches.delayMs = 20;
    const guesses = await statuses(50, (_, index) => join(wrongCodes(50)[index]));
    expect([tally(guesses, 404), tally(guesses, 429)]).toEqual([20, 30]);

    const blocked = await join(theirs.code);
    expect(blocked).toMatchObject(failure(429, 'rate_limited'));
    expect(Number(blocked.headers.get('retry-after'))).toBeGreaterThan(800);
    expect([(await join(ours.code)).status, (await join(theirs.code, '192.0.2.2')).status]).toEqual([
      200, 200,
    ]);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 15 * 60_000);
    expect((await join(theirs.code)).status).toBe(200);
  });

  test('50 members who ask about one stopped share spend one wrong code', async () => {
    await start();
    expect(tally(await statuses(50, () => api.changes('AAAAAAAZ', 0)), 404)).toBe(50);
    expect(tally(await statuses(20, (_, index) => api.join(wrongCodes(20)[index])), 404)).toBe(19);
  });

  test('new shares have their own limit', async () => {
    await start({ SHARES_PER_HOUR: '2' });
    expect(tally(await statuses(3, () => api.share(homeRecords({}))), 429)).toBe(1);
  });

  test.each([
    [undefined, 429],
    ['1', 404],
  ])('with TRUST_PROXY %s, a second forwarded address gets %d', async (TRUST_PROXY, status) => {
    await start({ REQUESTS_PER_MINUTE: '1', TRUST_PROXY });
    const from = (address) =>
      api.call('POST', '/households/join', { code: '' }, { 'X-Forwarded-For': address });
    await from('192.0.2.1');
    expect((await from('192.0.2.2')).status).toBe(status);
  });
});

describe('trouble', () => {
  beforeEach(() => start());

  test('a failing store is a 503 whose log has no code', async () => {
    const { code } = await shareHome(api);
    const log = jest.spyOn(console, 'error').mockImplementation(() => {});
    store.switches.fail = true;
    expect(await api.changes(code, 0)).toMatchObject(failure(503, 'unavailable'));
    expect(await api.call('GET', '/health')).toMatchObject(failure(503, 'unavailable'));
    expect(log).toHaveBeenCalledTimes(2);
    expect(String(log.mock.calls)).not.toContain(code);
  });

  test('only a missing household is not_found', async () => {
    const { code } = await shareHome(api);
    expect(await api.call('GET', `/api/households/${code}/changes`)).toMatchObject(
      failure(404, 'unknown_route'),
    );
    store.switches.notFound = true;
    expect(await api.changes(code, 0)).toMatchObject(failure(404, 'not_found'));
  });
});

describe('bad input', () => {
  let code, version;
  beforeEach(async () => {
    await start();
    ({ code, version } = await shareHome(api));
  });
  const put = (body, headers) => api.call('PUT', `/households/${code}/records`, body, headers);
  const naming = (status, cause) =>
    failure(status, status === 400 ? 'invalid' : 'too_large', expect.stringContaining(cause));

  test.each([
    ['a short owner key', () => api.share(homeRecords({}), 'short'), 400, 'X-Owner-Key'],
    ['a share with no household', () => api.share({ rooms: [], chores: [] }), 400, 'household'],
    ['a code that is not text', () => api.join({ $ne: null }), 400, 'code'],
    ['a cursor that is not a number', () => api.changes(code, '-1'), 400, 'since'],
    ['a broken path', () => api.changes('%E0%A4%A', 0), 400, 'decode'],
    ['a body that is not JSON', () => put('rooms=1', { 'Content-Type': 'text/plain' }), 400, 'JSON body'],
    ['UTF-16', () => put('{}', { 'Content-Type': 'application/json; charset=utf-16' }), 400, 'UTF-8'],
    [
      'a malformed step',
      () => api.push(code, { chores: [aChore({ facts: { stamp: 1, origin: [1, 1], steps: [[1]] } })] }),
      400,
      'chores.0.facts.steps',
    ],
    [
      'a large unknown field',
      () => api.push(code, { chores: [aChore({ photo: 'x'.repeat(1000) })] }),
      400,
      'at most 1000 characters',
    ],
    ['a large join', () => api.join('x'.repeat(9000)), 413, '8 KB'],
    ['two marks', () => api.changes(code, '1&mark=a&mark=b'), 400, 'mark'],
    ['over 8 MB', () => put(`"${'x'.repeat(8 * 1024 * 1024)}"`), 413, '8 MB'],
    ['millions of brackets', () => put('['.repeat(8e6)), 400, 'nested'],
    ['millions of empty records', () => put(`{"rooms":[${'{},'.repeat(2e6)}{}]}`), 413, 'values'],
    ['too many records', () => api.share(homeRecords({ Kitchen: numbered(10_000) })), 413, '10000'],
  ])('%s is refused by name', async (_what, send, status, cause) => {
    expect(await send()).toMatchObject(naming(status, cause));
  });

  test('unknown fields that are too large only once merged are refused, and the record stays readable', async () => {
    const chore = aChore();
    const adding = (field) =>
      api.push(code, {
        chores: [revise('chores', chore, { [field]: 'x'.repeat(600) }, { by: field, now: new Date() })],
      });
    expect([(await adding('photo')).status, await adding('sketch')]).toMatchObject([
      200,
      naming(400, 'too large'),
    ]);
  });

  test('a well-used home at the stated limits can be shared', async () => {
    const home = homeRecords({ Kitchen: numbered(2000) });
    expect(
      (await api.share({ ...home, chores: home.chores.map((chore) => wellUsed(chore, 8)) })).status,
    ).toBe(201);
  });

  test('brackets and quotes inside text are not structure', async () => {
    expect((await api.push(code, { chores: [aChore({ note: `\\"${'['.repeat(100)}\\` })] })).status).toBe(
      200,
    );
  });

  test('no malformed, deeply nested or oversized body gets a 5xx or writes anything', async () => {
    const withGoodRecord = (bad) => `{"rooms":[],"chores":[${JSON.stringify(aChore())},${bad}]}`;
    const wrongType = fc.oneof(
      fc.array(fc.jsonValue()),
      fc.dictionary(fc.string(), fc.jsonValue()),
      fc.constant('x'.repeat(201)),
    );
    const cases = fc.oneof(
      fc
        .tuple(fc.constantFrom(...Object.keys(aChore())), wrongType)
        .map(([field, value]) => [withGoodRecord(JSON.stringify(aChore({ [field]: value }))), field]),
      fc.integer({ min: 1, max: 300 }).map((cut) => [withGoodRecord('{}').slice(0, cut), "can't be read"]),
      fc
        .integer({ min: 40, max: 200_000 })
        .map((depth) => [withGoodRecord('['.repeat(depth) + ']'.repeat(depth)), 'nested']),
      fc
        .integer({ min: 10_000, max: 50_000 })
        .map((count) => [withGoodRecord(Array(count).fill('{}').join()), 'at most']),
      fc.uint8Array({ minLength: 1 }).map((bytes) => [bytes, '']),
      fc.json().map((json) => [json, '']),
    );
    const property = fc.asyncProperty(cases, async ([body, cause]) => {
      const reply = await put(body);
      expect([400, 413]).toContain(reply.status);
      expect(reply).toMatchObject(naming(reply.status, cause));
    });
    await fc.assert(property, { seed: 7, numRuns: 300 });
    expect((await api.join(code)).body.remoteVersion).toBe(version);
  });
});
