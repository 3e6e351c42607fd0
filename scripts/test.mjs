import { ensureBrowser } from './lib/browser.mjs';
import { ensureBuilt } from './lib/build.mjs';
import { ensureInstalled } from './lib/install.mjs';
import { findOnPath, inRoot, JEST, MONGOD, node, PLAYWRIGHT, run } from './lib/shell.mjs';

ensureInstalled();
await ensureBuilt();
await ensureBrowser();

node([JEST], { env: { MONGOD } });
node([PLAYWRIGHT, 'test', '--project', 'app'], { cwd: inRoot('e2e') });
if (findOnPath('WebKitWebDriver') && findOnPath('xvfb-run'))
  run('xvfb-run', ['-a', process.execPath, '--test', 'e2e/webkit/core.test.mjs']);
else console.log('\nThe WebKit run was skipped: it needs WebKitWebDriver and xvfb-run on PATH.');
if (!MONGOD)
  console.log('\nThe MongoDB tests were skipped: there is no mongod on PATH, and MONGOD is not set.');
