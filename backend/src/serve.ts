import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { createApp } from './app';
import { openStore } from './config/openStore';
import { readSettings } from './config/settings';
import { logFailure } from './services/logFailure';
import { purge } from './services/upkeep';

const PURGE_EVERY_MS = 60 * 60 * 1000;
const STOP_GRACE_MS = 5000;

export async function serve(askedToStop: Promise<unknown>): Promise<void> {
  const settings = readSettings(process.env);
  const store = await openStore(settings);
  const server = createApp(store, settings, join(__dirname, 'web')).listen(settings.PORT, settings.HOST);
  await once(server, 'listening').catch((error: Error) => {
    throw new Error(`Can't listen on HOST ${settings.HOST}, PORT ${settings.PORT}: ${error.message}`);
  });

  const purgeNow = () => void purge(store, Date.now()).catch((error) => logFailure('Purging', error));
  const purging = setInterval(purgeNow, PURGE_EVERY_MS);
  purgeNow();

  const { address, family, port } = server.address() as AddressInfo;
  console.log(`Room Based Chore is at http://${family === 'IPv6' ? `[${address}]` : address}:${port}`);

  await askedToStop;
  clearInterval(purging);
  // Requests under way are answered; their connections close as they fall idle.
  setInterval(() => server.closeIdleConnections(), 50).unref();
  setTimeout(() => server.closeAllConnections(), STOP_GRACE_MS).unref();
  await once(server.close(), 'close');
  await store.close();
}
