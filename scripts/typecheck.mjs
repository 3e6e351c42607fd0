// The compiler sees only the phone's half of each pair, so a file is written that compares the twins.
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { inRoot, node } from './lib/shell.mjs';

const WEB_SUFFIX = /\.web\.tsx?$/;

const checks = readdirSync(inRoot('mobile/src'), { recursive: true })
  .filter((file) => WEB_SUFFIX.test(file))
  .map((file) => `../mobile/src/${file.replace(WEB_SUFFIX, '').replaceAll('\\', '/')}`)
  .map(
    (path, index) =>
      `export type Pair${index} = Twins<typeof import('${path}'), typeof import('${path}.web')>;`,
  );

mkdirSync(inRoot('.cache'), { recursive: true });
writeFileSync(
  inRoot('.cache/twins.ts'),
  [
    'type Twins<Phone, Web extends Phone & Record<Exclude<keyof Web, keyof Phone>, never>> = Web;',
    ...checks,
  ].join('\n'),
);

for (const project of ['core', 'backend', 'mobile', 'mobile/serviceWorker'])
  node([inRoot('node_modules/typescript/bin/tsc'), '-p', project]);
