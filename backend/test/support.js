import { once } from 'node:events';
import { apiCalls } from '../../test-support/apiCalls';
import { hasMongo } from '../../test-support/mongo';
import { homeRecords, nextId } from '../../test-support/records';
import { NO_LIMITS } from '../../test-support/server';
import { createApp } from '../src/app';
import { readSettings } from '../src/config/settings';

export const describeWithMongo = hasMongo ? describe : describe.skip;

/** The real routes on `store`, in this process. */
export async function serve(store, environment) {
  const server = createApp(store, readSettings({ ...NO_LIMITS, ...environment }), __dirname).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  return { ...apiCalls(url), url, close: () => server.close().closeAllConnections() };
}

export async function shareHome(api, plan = { Kitchen: ['Mop', 'Sweep'] }) {
  const home = homeRecords(plan);
  const key = nextId();
  const { body } = await api.share(home, key);
  return { ...home, home, key, code: body.joinCode, version: body.remoteVersion };
}

export const later = (record, fields, seconds = 1) => ({
  ...record,
  ...fields,
  updatedAt: new Date(Date.parse(record.updatedAt) + seconds * 1000).toISOString(),
});

export const failure = (status, code, message = expect.any(String)) => ({
  status,
  body: { error: { code, message } },
});

export const sortedIds = (records) => records.map(({ id }) => id).sort();
