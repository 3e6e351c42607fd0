// Preloaded into a script, so that it prints its commands instead of running them.
require('node:child_process').spawnSync = (_command, [, ...args], { env }) => {
  console.log([...args, ...(env.CI ? [`CI=${env.CI}`] : [])].join(' '));
  return { status: 0 };
};
require('node:module').syncBuiltinESMExports();
