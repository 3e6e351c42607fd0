#!/usr/bin/env node
import { once } from 'node:events';
import { parentPort, Worker } from 'node:worker_threads';

/** Node sizes its heap by the machine, and on a large one lets hundreds of megabytes of garbage wait. */
const resourceLimits = { maxOldGenerationSizeMb: 256 };

function runInWorker() {
  const worker = new Worker(__filename, { resourceLimits }).on(
    'error',
    (error: Error & { isRefusal?: boolean }) => {
      console.error(error.isRefusal ? error.message : error.stack);
      process.exit(1);
    },
  );
  // The listeners stay, because npm and the terminal may each pass on the same Ctrl-C.
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => worker.postMessage('stop'));
}

if (parentPort) {
  const askedToStop = once(parentPort, 'message');
  // A bad setting or database is told in one line. Any other error is a crash, and needs its stack.
  const refuse = (error: Error) => Promise.reject(Object.assign(error, { isRefusal: true }));
  void import('./serve').then(({ serve }) => serve(askedToStop).catch(refuse));
} else {
  runInWorker();
}
