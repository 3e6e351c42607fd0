import { execFile } from 'node:child_process';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { root } from '../../scripts/lib/shell.mjs';
import { removeFolder, scratchFolder, startServer } from '../../test-support/server.js';
import { expect, test } from '../support/fixtures.mjs';

const npm = (cwd, ...args) => promisify(execFile)('npm', args, { cwd });

async function tarball(folder) {
  await npm(root, 'pack', '--pack-destination', folder);
  return join(folder, readdirSync(folder)[0]);
}

// Git installs what is committed, not the working tree.
const gitUrl = () => `git+${pathToFileURL(root)}`;

for (const source of [tarball, gitUrl]) {
  test(`installed from a ${source.name}, it starts and a chore can be ticked`, async ({ newApp }) => {
    const [downloads, folder, home] = [scratchFolder(), scratchFolder(), scratchFolder()];
    let server;
    try {
      writeFileSync(join(folder, 'package.json'), '{}');
      await npm(folder, 'install', await source(downloads));
      expect(
        readdirSync(join(folder, 'node_modules')).filter((name) => /expo|metro|react/.test(name)),
      ).toEqual([]);

      server = await startServer({ DATA_DIR: '', HOME: home }, [
        join(folder, 'node_modules/.bin/room-based-chore'),
      ]);
      const app = await newApp({ url: server.url });
      await app.launch();
      await app.press('Start a home', 'Add room', 'Save', 'Skip');
      await app.share();
      await app.openRoom('Kitchen');
      await app.addChore('Mop');
      await app.tick('Mop');
      await expect(app.box('Mop')).toBeChecked();
      expect(existsSync(join(home, '.room-based-chore/households.sqlite'))).toBe(true);
    } finally {
      await server?.stop();
      [downloads, folder, home].forEach(removeFolder);
    }
  });
}
