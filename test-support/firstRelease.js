const { execFileSync } = require('node:child_process');
const { existsSync, mkdirSync } = require('node:fs');
const { join } = require('node:path');

const COMMIT = 'f64bfe1';
const root = join(__dirname, '..');
const folder = join(root, '.cache', `release-${COMMIT}`);

/** Release 1.0.0, built from the repository's history: its server, and its app below the screens. */
const FIRST_RELEASE = { folder, server: join(folder, 'server.cjs'), services: join(folder, 'services.cjs') };

async function buildFirstRelease() {
  if (existsSync(FIRST_RELEASE.services)) return;
  mkdirSync(folder, { recursive: true });
  const input = execFileSync('git', ['archive', COMMIT], { cwd: root, maxBuffer: 2 ** 26 });
  execFileSync('tar', ['-x'], { cwd: folder, input });

  const { build } = require('esbuild');
  const alias = { '@room-based-chore/core': join(folder, 'core/src/index.ts') };
  const options = { bundle: true, platform: 'node', packages: 'external', alias };
  await build({
    ...options,
    entryPoints: [join(folder, 'backend/src/index.ts')],
    outfile: FIRST_RELEASE.server,
  });
  const contents = ['services/createServices', 'api/households']
    .map((path) => `export * from './${path}';`)
    .join('');
  await build({
    ...options,
    stdin: { contents, resolveDir: join(folder, 'mobile/src') },
    outfile: FIRST_RELEASE.services,
  });
}

module.exports = { FIRST_RELEASE, buildFirstRelease };
