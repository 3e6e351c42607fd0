// Browsers offer both of these to HTTPS and localhost pages only.

export function keepAppOffline(): void {
  if (!__DEV__ && 'serviceWorker' in navigator)
    navigator.serviceWorker.register('/sw.js').catch(console.warn);
}

export function keepStorage(): void {
  if (window.isSecureContext) navigator.storage.persist().catch(console.warn);
}

/** Safari, and any browser on an iPhone, erases an unvisited site's storage unless it is on the home screen. */
export const isStorageAtRisk = (): boolean =>
  /AppleWebKit/.test(navigator.userAgent) &&
  !/Chrome|Chromium|Android/.test(navigator.userAgent) &&
  !window.matchMedia('(display-mode: standalone)').matches;
