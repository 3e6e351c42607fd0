import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { apiCalls } from '../../../test-support/apiCalls';
import { aChore, numbered } from '../../../test-support/records';
import { startServer } from '../../../test-support/server';
import { peakMbDuring, shareLargestHome, stallDownloads, stallUploads } from '../../../test-support/stalling';
import { failure, later, shareHome } from '../support';

const MOST_MB = 300;

let server, api, large, sockets;
beforeAll(async () => {
  server = await startServer();
  api = apiCalls(server.url);
  large = await shareLargestHome(server.url);
});
afterEach(() => sockets?.forEach((socket) => socket.destroy()));
afterAll(() => server.stop('SIGKILL'));

test.each([
  ['100 uploads of 7 MB with an unknown code', () => stallUploads(server.url, 'AAAAAAAA', 100)],
  ['100 uploads of 7 MB with a real code', () => stallUploads(server.url, large.code, 100)],
  ['30 downloads of 21 MB', () => stallDownloads(server.url, large.code, 30)],
  ['30 compressed downloads of 21 MB', () => stallDownloads(server.url, large.code, 30, 'gzip')],
])('while %s stall, memory stays down and others are served', async (_what, stall) => {
  const { code } = await shareHome(api, { Kitchen: numbered(2000) });
  const peak = await peakMbDuring(server.pid, async () => {
    sockets = stall();
    await sleep(2000);
    const replies = [
      await api.push(code, { chores: [aChore()] }),
      await api.join(code),
      await api.changes(code, 1),
    ];
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
  });
  expect(peak).toBeLessThan(MOST_MB);
});

test('the largest pushes and joins, one after another, stay under the bound too', async () => {
  const peak = await peakMbDuring(server.pid, async () => {
    for (let round = 1; round <= 8; round++) {
      await api.push(large.code, { chores: large.chores.map((chore) => later(chore, {}, round)) });
      expect((await api.changes(large.code, '1&mark=')).body.chores).toHaveLength(9999);
    }
  });
  expect(peak).toBeLessThan(MOST_MB);
});

test('the excess is told to try again, and a stalled upload is cut off', async () => {
  sockets = stallUploads(server.url, large.code, 1);
  await sleep(300);
  const refused = await api.join(large.code);
  expect([refused, refused.headers.get('retry-after')]).toMatchObject([failure(503, 'unavailable'), '5']);
  await once(sockets[0].resume(), 'close');
  expect((await api.join(large.code)).status).toBe(200);
});

test('a push’s code is judged before its body has come', async () => {
  sockets = stallUploads(server.url, 'AAAAAAAA', 1, 1000);
  expect(String(await once(sockets[0], 'data'))).toMatch(/^HTTP\/1.1 404/);
});

test('replies are compressed, and their connections outlive a proxy’s reuse', async () => {
  const { headers } = await api.join((await shareHome(api, { Kitchen: numbered(20) })).code);
  expect([headers.get('content-encoding'), headers.get('keep-alive')]).toEqual([
    expect.stringMatching(/gzip|br/),
    'timeout=125',
  ]);
});
