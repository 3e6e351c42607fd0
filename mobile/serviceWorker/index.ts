import { clientsClaim } from 'workbox-core';
import { matchPrecache, type PrecacheEntry, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';
import { SCREEN_ADDRESS } from '../../core/src/addresses';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const APP_FILES: PrecacheEntry[];

// An open tab has loaded all of its code, so taking over at once changes nothing until the next opening.
void self.skipWaiting();
clientsClaim();

const freshPage = new NetworkOnly({ networkTimeoutSeconds: 1.5 });

/** The newest page if the server answers promptly, and otherwise the stored one. It isn't told the screen. */
async function page({ event }: { event: ExtendableEvent }): Promise<Response> {
  const fresh = await freshPage.handle({ event, request: '/' }).catch(() => undefined);
  return (fresh?.ok && !fresh.redirected ? fresh : await matchPrecache('/index.html')) ?? Response.error();
}

registerRoute(new NavigationRoute(page, { allowlist: [SCREEN_ADDRESS] }));
precacheAndRoute(APP_FILES);

async function openToday() {
  const [tab] = await self.clients.matchAll({ type: 'window' });
  tab?.postMessage('reminderOpened');
  await (tab ? tab.focus() : self.clients.openWindow('/today'));
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openToday());
});
