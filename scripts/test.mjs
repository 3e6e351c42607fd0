import { ensureBrowser } from './lib/browser.mjs';
import { ensureBuilt } from './lib/build.mjs';
import { ensureInstalled } from './lib/install.mjs';
import { inRoot, JEST, MONGOD, node, PLAYWRIGHT } from './lib/shell.mjs';

ensureInstalled();
await ensureBuilt();
await ensureBrowser();

node([JEST, '--ignoreProjects', 'long', 'android'], { env: { MONGOD } });
node([PLAYWRIGHT, 'test', '--project', 'app'], { cwd: inRoot('e2e') });
if (!MONGOD)
  console.log('\nThe MongoDB tests were skipped: there is no mongod on PATH, and MONGOD is not set.');
