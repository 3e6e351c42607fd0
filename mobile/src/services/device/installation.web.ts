/** Only HTTPS and localhost pages can ask, and only in some browsers. */
export function keepStorage(): void {
  navigator.storage?.persist?.().catch(console.warn);
}

/** Safari, and any browser on an iPhone, erases an unvisited site's storage unless it is on the home screen. */
export const isStorageAtRisk = (): boolean =>
  /AppleWebKit/.test(navigator.userAgent) &&
  !/Chrome|Chromium|Android/.test(navigator.userAgent) &&
  !window.matchMedia('(display-mode: standalone)').matches;
