import { findBrowser } from '../../scripts/lib/browser.mjs';

// The full browser, because Playwright's cut-down one has no notifications.
export const LAUNCH = { channel: 'chromium', executablePath: findBrowser() };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  // It would come between a page and the tests' stand-ins for the network. Its own tests allow it.
  serviceWorkers: 'block',
  hasTouch: true,
  timezoneId: 'America/New_York',
  locale: 'en-GB',
};
