// Takes the README's picture from the running web build.
import { chromium } from '@playwright/test';
import { inRoot } from '../scripts/lib/shell.mjs';
import { startServer } from '../test-support/server.js';
import { App } from './support/app.mjs';
import { LAUNCH, PHONE } from './support/browser.mjs';
import { SAMPLE_HOME } from './support/sampleHome.mjs';

const server = await startServer();
const browser = await chromium.launch(LAUNCH);

const openToday = (app) => app.openToday();
const openRoom = (name) => (app) => app.openRoom(name);

async function capture(colorScheme, open, ...ticks) {
  const app = new App(await browser.newPage({ ...PHONE, colorScheme, deviceScaleFactor: 2 }), server.url);
  await app.launch(SAMPLE_HOME);
  await open?.(app);
  for (const name of ticks) await app.tick(name);
  await app.page.waitForTimeout(1000);
  return `<img src="data:image/png;base64,${(await app.page.screenshot()).toString('base64')}">`;
}

const screens = [
  await capture('light'),
  await capture('light', openRoom('Kitchen'), 'Mop the floor'),
  await capture('light', openRoom('Bathroom'), 'Wipe the sink', 'Scrub the shower'),
  await capture('dark', openToday),
];
const sheet = await browser.newPage({ viewport: { width: 1680, height: 892 } });
await sheet.setContent(
  `<style>body { margin: 24px; display: flex; gap: 24px; background: #E5E0D6 } img { width: 390px; border-radius: 28px }</style>${screens.join('')}`,
);
await sheet.screenshot({ path: inRoot('docs/screens.png') });
await Promise.all([browser.close(), server.stop()]);
