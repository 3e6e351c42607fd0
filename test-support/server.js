const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtempSync, rmSync } = require('node:fs');
const { createServer } = require('node:net');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

const BUILT_SERVER = [process.execPath, join(__dirname, '../dist/server.cjs')];
const NO_LIMITS = { REQUESTS_PER_MINUTE: '1000000000', SHARES_PER_HOUR: '1000000000' };

const scratchFolder = () => mkdtempSync(join(tmpdir(), 'room-based-chore-'));
const removeFolder = (folder) => rmSync(folder, { recursive: true, force: true });

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Starts the built server on a free loopback port. Rejects with its output if it exits instead. */
async function startServer(env = {}, [command, ...args] = BUILT_SERVER) {
  const ownFolder = 'DATA_DIR' in env ? undefined : scratchFolder();
  const child = spawn(command, args, {
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      MONGODB_URI: '',
      DATA_DIR: ownFolder,
      ...NO_LIMITS,
      ...env,
    },
  });
  const exited = once(child, 'close').finally(() => ownFolder && removeFolder(ownFolder));
  let output = '';
  const url = await new Promise((resolve, reject) => {
    const read = (chunk) => {
      output += chunk;
      const address = output.match(/is at (http:\S+)\n/);
      if (address) resolve(address[1]);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    exited.then(([code]) => reject(new Error(`Exit ${code}: ${output}`)), reject);
  });

  /** Resolves to the exit code. */
  const stop = async (signal = 'SIGTERM') => {
    child.kill(signal);
    return (await exited)[0];
  };
  return { url, pid: child.pid, output: () => output, stop };
}

module.exports = { NO_LIMITS, freePort, scratchFolder, removeFolder, startServer };
