import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, type PrecacheEntry, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { SERVER_ADDRESS } from '../../core/src/sync/addresses';

declare const self: ServiceWorkerGlobalScope;
/** Workbox's manifest, filled in by the build. */
declare const APP_FILES: PrecacheEntry[];

precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [SERVER_ADDRESS] }));
clientsClaim();

// Taking over drops the earlier release's files, so it waits for the page to say that it has all that it needs.
self.addEventListener('message', ({ data }) => {
  if ((data as { type?: string } | null)?.type === 'SKIP_WAITING') void self.skipWaiting();
});

async function openToday() {
  const [tab] = await self.clients.matchAll({ type: 'window' });
  tab?.postMessage('reminderOpened');
  await (tab ? tab.focus() : self.clients.openWindow('/today/mine'));
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openToday());
});
