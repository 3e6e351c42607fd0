import { spawn } from 'node:child_process';
import { ensureBuilt } from './lib/build.mjs';
import { ensureInstalled } from './lib/install.mjs';
import { EXPO, EXPO_ENV, inRoot, node } from './lib/shell.mjs';

ensureInstalled();
await ensureBuilt();

// Like Expo's own server, the API has to listen on the network for the phone to reach it.
const PORT = process.env.PORT || '3000';
const api = spawn(process.execPath, [inRoot('dist/server.cjs')], {
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { HOST: '0.0.0.0', ...process.env, PORT },
});

process.on('exit', () => api.kill());

node([EXPO, 'start', ...process.argv.slice(2)], {
  cwd: inRoot('mobile'),
  env: { ...EXPO_ENV, EXPO_PUBLIC_API_PORT: PORT },
});
api.kill();
