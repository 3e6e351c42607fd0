#!/usr/bin/env node
import { once } from 'node:events';
import { parentPort, Worker } from 'node:worker_threads';

/** Node sizes its heap by the machine, and on a large one lets hundreds of megabytes of garbage wait. */
const resourceLimits = { maxOldGenerationSizeMb: 256 };

function runInWorker() {
  const worker = new Worker(__filename, { resourceLimits }).on('error', (error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
  // The listeners stay, because npm and the terminal may each pass on the same Ctrl-C.
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => worker.postMessage('stop'));
}

if (parentPort) {
  const askedToStop = once(parentPort, 'message');
  void import('./serve').then(({ serve }) => serve(askedToStop));
} else {
  runInWorker();
}
