import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { transformSync } from '@babel/core';

/** Loads a fresh copy of the code with one piece of one source file rewritten, to prove that a test notices. */
export function withRuleRemoved({ file, from, to }, load) {
  const filename = join(__dirname, '../../..', file);
  const source = readFileSync(filename, 'utf8');
  if (!source.includes(from)) throw new Error(`${file} no longer has: ${from}`);
  const { code } = transformSync(source.replace(from, to), { filename });

  let loaded;
  jest.resetModules();
  jest.isolateModules(() => {
    jest.doMock(filename, () => {
      const exports = {};
      new Function('exports', 'require', code)(exports, (name) =>
        require(name.startsWith('.') ? join(dirname(filename), name) : name),
      );
      return exports;
    });
    loaded = load();
  });
  jest.dontMock(filename);
  return loaded;
}
