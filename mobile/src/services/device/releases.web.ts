import { Workbox } from 'workbox-window';

/**
 * Stores this release, or fetches a later one in the background. Call it once the page has all of its code:
 * a later release then takes over as soon as it is stored whole, and shows at the next opening.
 */
export function keepAppOffline(): void {
  // Browsers offer service workers to HTTPS and localhost pages only.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const worker = new Workbox('/sw.js');
  worker.addEventListener('waiting', () => worker.messageSkipWaiting());
  worker
    .register({ immediate: true })
    .then(() => worker.update())
    .catch(console.warn);
}
