// Preloaded into a script, so that it prints its commands instead of running them.
require('node:child_process').spawnSync = (command, [, ...args], { env }) => {
  console.log([...args, ...(command === process.execPath && env.CI ? [`CI=${env.CI}`] : [])].join(' '));
  return { status: 0 };
};
require('node:module').syncBuiltinESMExports();
