import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { EXPO, EXPO_ENV, inRoot, node } from './shell.mjs';
import { stamp } from './stamp.mjs';

const COMMON_INPUTS = ['package-lock.json', 'core/src', 'scripts/lib/build.mjs'];
const WEB_INPUTS = [
  'src',
  'assets',
  'public',
  'serviceWorker',
  'App.tsx',
  'index.ts',
  'app.config.ts',
  'metro.config.js',
].map((path) => `mobile/${path}`);

/** Defining a getter for every export is a fifth of a cold open. */
const PLAIN_EXPORTS = { EXPO_UNSTABLE_LIVE_BINDINGS: 'false' };

export function exportApp(platform, folder, ...flags) {
  rmSync(folder, { recursive: true, force: true });
  node([EXPO, 'export', '--platform', platform, '--output-dir', folder, ...flags], {
    cwd: inRoot('mobile'),
    env: { ...EXPO_ENV, NODE_ENV: 'production', ...(platform === 'web' && PLAIN_EXPORTS) },
    // `npm pack --json` runs this too, and must keep its own output clean.
    stdio: ['ignore', process.stderr, process.stderr],
  });
}

async function buildServiceWorker(folder) {
  const [{ getManifest }, { build }] = await Promise.all([import('workbox-build'), import('esbuild')]);
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*.{js,ttf,html,png,ico,webmanifest}'],
    // Expo puts the fonts under a folder named node_modules, which Workbox would pass over.
    globIgnores: [],
    modifyURLPrefix: { '': '/' },
    // Scripts have a hash in their names. Chromium keeps the code that it compiles as they run only if they
    // are stored under their own address, with no revision added.
    dontCacheBustURLsMatching: /\.js$/,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  await build({
    entryPoints: [inRoot('mobile/serviceWorker/index.ts')],
    outfile: join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(manifestEntries), 'process.env.NODE_ENV': '"production"' },
  });
}

function compressFiles(folder) {
  for (const name of readdirSync(folder, { recursive: true }).filter((file) =>
    /\.(js|ttf|html)$/.test(file),
  )) {
    const content = readFileSync(join(folder, name));
    writeFileSync(join(folder, `${name}.br`), brotliCompressSync(content));
    writeFileSync(join(folder, `${name}.gz`), gzipSync(content, { level: 9 }));
  }
}

async function buildWeb(folder) {
  exportApp('web', folder);
  await buildServiceWorker(folder);
  compressFiles(folder);
}

async function buildServer(outfile) {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(inRoot('package.json'), 'utf8'));
  const entryPoints = [inRoot('backend/src/index.ts')];
  await build({
    entryPoints,
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
  });
}

async function ensure(output, inputs, build) {
  const made = stamp(`${output}.built-from`, [...COMMON_INPUTS, ...inputs]);
  if (made.isFresh && existsSync(inRoot(output))) return;
  await build(inRoot(output));
  made.save();
}

export async function ensureBuilt() {
  await ensure('dist/server.cjs', ['backend/src'], buildServer);
  await ensure('dist/web', WEB_INPUTS, buildWeb);
}
