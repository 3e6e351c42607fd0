import mongoose from 'mongoose';
import { assertKnownSchema, SCHEMA_VERSION, type Share, type StoredRecord } from './shareStore';

const options = { versionKey: false, bufferCommands: false, autoIndex: false, autoCreate: false } as const;

const shareSchema = new mongoose.Schema<Share>(
  {
    code: { type: String, unique: true },
    ownerKeyHash: { type: String, unique: true },
    version: Number,
    purgedVersion: Number,
    recordCount: Number,
    marks: String,
    seenAt: Number,
  },
  options,
);

const recordSchema = new mongoose.Schema<StoredRecord & { code: string }>(
  { code: String, key: String, version: Number, json: String, tombstonedAt: Number },
  options,
)
  .index({ code: 1, key: 1 }, { unique: true })
  .index({ code: 1, version: 1 })
  .index({ tombstonedAt: 1 }, { partialFilterExpression: { tombstonedAt: { $gte: 0 } } });

const metaSchema = new mongoose.Schema(
  { _id: String, version: { type: Number, required: true }, checkedAt: Date },
  options,
);

export async function connectToMongo(uri: string) {
  const connection = mongoose.createConnection(uri, {
    writeConcern: { w: 'majority', journal: true },
    readConcern: { level: 'majority' },
    readPreference: 'primary',
    maxPoolSize: 10,
    // Phones treat 503 as offline and retry, so an absent database is reported rather than waited for.
    serverSelectionTimeoutMS: 1500,
    heartbeatFrequencyMS: 1000,
    connectTimeoutMS: 2000,
  });
  await connection.asPromise();

  const hello = await connection.getClient().db().command({ hello: 1 });
  if (!hello.setName && hello.msg !== 'isdbgrid') {
    throw new Error('transactions need a replica set (one node is enough)');
  }

  const Meta = connection.model('Meta', metaSchema, 'meta');
  const meta = await Meta.findByIdAndUpdate(
    'schema',
    { $setOnInsert: { version: SCHEMA_VERSION } },
    { upsert: true },
  );
  assertKnownSchema(meta?.version ?? SCHEMA_VERSION);

  const Shares = connection.model('Share', shareSchema, 'shares');
  const Records = connection.model('Record', recordSchema, 'records');
  await Promise.all([Shares.createIndexes(), Records.createIndexes()]);

  // Each step is safe to repeat, and the number goes first, so that no earlier release starts on half of them.
  await Meta.updateOne({ _id: 'schema' }, { version: SCHEMA_VERSION });
  await Shares.collection.updateMany(
    { seenAt: { $exists: false } },
    { $set: { seenAt: Date.now() }, $unset: { serial: '', writtenAt: '' } },
  );
  await connection.collection('history').drop();
  return { connection, Shares, Records, Meta };
}
