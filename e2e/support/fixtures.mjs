import { test as base, expect } from '@playwright/test';
import { startServer } from '../../test-support/server.js';
import { App } from './app.mjs';

export { expect };

export const test = base.extend({
  server: [
    async ({ browserName: _ }, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** Opens a page in `context`, or by default in a browser profile of its own. Any uncaught error fails the test. */
  newApp: async ({ browser, server }, provide) => {
    const [errors, ownContexts] = [[], []];
    await provide(async ({ context, url = server.url, locale } = {}) => {
      if (!context) ownContexts.push((context = await browser.newContext(locale && { locale })));
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error));
      return new App(page, url);
    });
    await Promise.all(ownContexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  app: async ({ newApp, context }, provide) => provide(await newApp({ context })),
});
