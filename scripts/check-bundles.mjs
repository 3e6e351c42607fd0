// Exports both phone bundles, which catches imports that only the web accepts.
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { exportApp } from './lib/build.mjs';
import { inRoot } from './lib/shell.mjs';

const MOST_MB = 6;

// Hermes ships no compiler for Linux on Arm.
const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

for (const platform of ['android', 'ios']) {
  const folder = inRoot('.cache/export', platform);
  exportApp(platform, folder, ...flags);
  const files = readdirSync(folder, { recursive: true })
    .map((name) => statSync(join(folder, name)))
    .filter((entry) => entry.isFile());
  const megabytes = files.reduce((sum, { size }) => sum + size, 0) / 1e6;
  console.log(`The ${platform} export is ${megabytes.toFixed(2)} MB.`);
  if (megabytes > MOST_MB) throw new Error(`That is over the budget of ${MOST_MB} MB.`);
}
