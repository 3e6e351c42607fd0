import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { inRoot, root } from './shell.mjs';

const filesUnder = (path) =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesUnder(join(path, name)))
    : [path];

/** Remembers what something was made from. Contents count, not dates, so a checkout is never misjudged. */
export function stamp(file, inputs) {
  const hash = createHash('sha256').update(process.versions.modules);
  for (const path of inputs.flatMap((input) => filesUnder(inRoot(input))))
    hash.update(relative(root, path)).update(readFileSync(path));
  const digest = hash.digest('hex');
  return {
    isFresh: existsSync(inRoot(file)) && readFileSync(inRoot(file), 'utf8') === digest,
    save: () => writeFileSync(inRoot(file), digest),
  };
}
