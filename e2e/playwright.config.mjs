import { defineConfig } from '@playwright/test';
import { LAUNCH, PHONE } from './support/browser.mjs';

export default defineConfig({
  projects: [
    { name: 'app', testDir: 'tests', grepInvert: /@long/ },
    // Most of these drive two pages at once, in real time, and a busy machine can stall one. A retry is reported as flaky.
    { name: 'long', testDir: 'tests', grep: /@long/, workers: '75%', retries: 1 },
    { name: 'install', testDir: 'install', timeout: 30 * 60_000 },
  ],
  fullyParallel: true,
  workers: '100%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { ...PHONE, launchOptions: LAUNCH, actionTimeout: 15_000 },
});
