import { appendFileSync, existsSync, mkdirSync, renameSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { buildFirstRelease, FIRST_RELEASE } from '../../test-support/firstRelease.js';
import { compressFiles } from './build.mjs';
import { EXPO, EXPO_ENV, inRoot, node } from './shell.mjs';

/** Adds the web build to release 1.0.0, for the upgrade test and as the benchmarks' yardstick. */
export async function ensureFirstRelease() {
  await buildFirstRelease();
  const { folder } = FIRST_RELEASE;
  if (existsSync(join(folder, 'web'))) return;

  const links = join(folder, 'mobile/node_modules/@room-based-chore');
  if (!existsSync(links)) {
    mkdirSync(links, { recursive: true });
    symlinkSync(join(folder, 'core'), join(links, 'core'), 'junction');
    symlinkSync(inRoot('node_modules'), join(folder, 'node_modules'), 'junction');
    appendFileSync(
      join(folder, 'mobile/metro.config.js'),
      `config.watchFolders.push(${JSON.stringify(inRoot('node_modules'))});`,
    );
  }
  const unfinished = join(folder, 'mobile/dist');
  node([EXPO, 'export', '--platform', 'web'], {
    cwd: join(folder, 'mobile'),
    env: { ...EXPO_ENV, NODE_ENV: 'production' },
  });
  compressFiles(unfinished);
  renameSync(unfinished, join(folder, 'web'));
}
