import { findBrowser } from '../../scripts/lib/browser.mjs';

// The full browser, because Playwright's cut-down one has no notifications.
export const LAUNCH = { channel: 'chromium', executablePath: findBrowser() };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  timezoneId: 'America/New_York',
  locale: 'en-GB',
};
