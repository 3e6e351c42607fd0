const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { existsSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');
const { MongoClient } = require('mongoose').mongo;
const { freePort, removeFolder, scratchFolder } = require('./server');

const MONGOD = process.env.MONGOD;

/** A one-node replica set on loopback, which can be stopped and started again on the same data. */
async function startMongo() {
  const folder = scratchFolder();
  const port = await freePort();
  const host = `127.0.0.1:${port}`;
  let child;

  async function start(isNew = false) {
    const args = [
      '--dbpath',
      folder,
      '--port',
      port,
      '--bind_ip',
      '127.0.0.1',
      '--replSet',
      'test',
      '--nounixsocket',
    ];
    child = spawn(MONGOD, args, { stdio: 'ignore' });
    const client = await MongoClient.connect(`mongodb://${host}/?directConnection=true`);
    const admin = client.db('admin');
    if (isNew) await admin.command({ replSetInitiate: { _id: 'test', members: [{ _id: 0, host }] } });
    while (!(await admin.command({ hello: 1 })).isWritablePrimary) await sleep(100);
    await client.close();
  }

  async function stop() {
    if (child.kill('SIGKILL')) await once(child, 'close');
  }

  await start(true);
  return {
    uri: (database) => `mongodb://${host}/${database}?replicaSet=test`,
    start,
    stop,
    remove: () => stop().then(() => removeFolder(folder)),
  };
}

const toolPath = (name) => join(dirname(MONGOD), name);

module.exports = {
  hasMongo: Boolean(MONGOD),
  hasMongoTools: Boolean(MONGOD) && existsSync(toolPath('mongodump')),
  toolPath,
  startMongo,
};
