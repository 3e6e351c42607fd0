// The tests that take minutes: more seeds, a server under load, a second phone preset, WebKit, and long visits.
import { ensureBrowser } from './lib/browser.mjs';
import { ensureBuilt } from './lib/build.mjs';
import { ensureInstalled } from './lib/install.mjs';
import { findOnPath, inRoot, JEST, node, PLAYWRIGHT, run } from './lib/shell.mjs';

ensureInstalled();
await ensureBuilt();
await ensureBrowser();

node([JEST, 'convergence', 'laws', 'reminderYear', 'test/long/'], { env: { SEED_FACTOR: '10' } });
node([JEST, '--selectProjects', 'android']);
node([PLAYWRIGHT, 'test', '--project', 'long'], { cwd: inRoot('e2e') });
if (findOnPath('WebKitWebDriver') && findOnPath('xvfb-run'))
  run('xvfb-run', ['-a', process.execPath, '--test', 'e2e/webkit/core.test.mjs']);
else console.log('\nThe WebKit run was skipped: it needs WebKitWebDriver and xvfb-run on PATH.');
