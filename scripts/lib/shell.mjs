import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));
export const inRoot = (...parts) => join(root, ...parts);

export const EXPO = inRoot('node_modules/expo/bin/cli');
export const JEST = inRoot('node_modules/jest/bin/jest.js');
export const PLAYWRIGHT = inRoot('node_modules/@playwright/test/cli.js');

/** Expo needs no account and no network here, and is told to send nothing. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command in the foreground. If it fails, so does this script, and its output stays the last word. */
export function run(command, args, { cwd = root, env, ...options } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  if (error) console.error(`${command} could not be run: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

export const node = (args, options) => run(process.execPath, args, options);

// On Windows, npm is a batch file and needs a shell.
export const npm = (args, options) => run('npm', args, { shell: process.platform === 'win32', ...options });

export const findOnPath = (...names) =>
  names
    .flatMap((name) => (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name)))
    .find(existsSync);

export const MONGOD = process.env.MONGOD || findOnPath('mongod');
