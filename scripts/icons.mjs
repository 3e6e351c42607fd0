// Draws the app's PNG icons from mobile/assets/mark.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findBrowser } from './lib/browser.mjs';
import { inRoot } from './lib/shell.mjs';

const mark = readFileSync(inRoot('mobile/assets/mark.svg'), 'utf8');

// Android tints these, so the tick is cut out of one flat shape.
const silhouette = mark
  .replace(/<svg[^>]*>/, '$&<mask id="shape">')
  .replace('#CFDCC0', 'none')
  .replace(/#FFF9EC|#E2B15C/g, 'white')
  .replace('#2F7A4B', 'black')
  .replace('</svg>', '</mask><rect width="1024" height="1024" fill="white" mask="url(#shape)"/></svg>');

const zoomed = (svg, inset) =>
  svg.replace('0 0 1024 1024', `${inset - 10} ${inset} ${1024 - 2 * inset} ${1024 - 2 * inset}`);

const browser = await chromium.launch({ executablePath: findBrowser() });
for (const [name, svg, side, background] of [
  ['assets/icon', zoomed(mark, 150), 1024, '#2F7A4B'],
  ['assets/mark', mark, 1024],
  ['assets/silhouette', silhouette, 1024],
  ['assets/notification', zoomed(silhouette, 255), 96],
  ['public/icon-192', zoomed(mark, 150), 192, '#2F7A4B'],
  ['public/icon-512', zoomed(mark, 100), 512, '#2F7A4B'],
]) {
  const page = await browser.newPage({ viewport: { width: side, height: side } });
  await page.setContent(`<body style="margin:0;display:grid;background:${background ?? 'none'}">${svg}`);
  await page.screenshot({ path: inRoot(`mobile/${name}.png`), omitBackground: !background });
}
await browser.close();
