import { setTimeout as sleep } from 'node:timers/promises';
import mongoose, { type ClientSession } from 'mongoose';
import { connectToMongo } from './mongoSchema';
import { HISTORY_KEPT, type Share, type ShareSlice, type ShareStore, type ShareWrite } from './shareStore';

const DUPLICATE_KEY = 11000;
// Shares of schema 1 lack these, and a backup of one can be restored under a running server.
const NO_HISTORY = { serial: 0, writtenAt: 0 };
const PING_TIMEOUT_MS = 2000;

export async function openMongoStore(uri: string): Promise<ShareStore> {
  const { connection, Shares, Records, History, Meta } = await connectToMongo(uri);
  const lastWrites = new Map<string, Promise<unknown>>();

  function atomically<T>(work: (session: ClientSession) => Promise<T>): Promise<T> {
    // The driver would go on retrying against an absent database for two minutes.
    const attempt = async (session: ClientSession) => {
      if (connection.readyState !== mongoose.ConnectionStates.connected) throw new Error('Not connected.');
      return work(session);
    };
    return connection
      .getClient()
      .withSession((session) => session.withTransaction(attempt, { readConcern: { level: 'snapshot' } }));
  }

  /** Writers to one share always conflict, so those in this process take turns instead of retrying. */
  function inTurn<T>(code: string, work: (session: ClientSession) => Promise<T>): Promise<T> {
    const run = () => atomically(work);
    const turn = (lastWrites.get(code) ?? Promise.resolve()).then(run, run);
    lastWrites.set(code, turn);
    return turn.finally(() => lastWrites.get(code) === turn && lastWrites.delete(code));
  }

  const findShare = async (filter: Partial<Share>, session?: ClientSession): Promise<Share | undefined> => {
    const share = await Shares.findOne(filter, { _id: 0 }, { session }).lean();
    return share ? { ...NO_HISTORY, ...share } : undefined;
  };

  async function addHistory({ share: { code, serial }, history }: ShareWrite, session: ClientSession) {
    await History.insertMany(
      history.map((entry) => ({ ...entry, code })),
      { session, lean: true },
    );
    if (serial > HISTORY_KEPT)
      await History.deleteMany({ code, serial: { $lte: serial - HISTORY_KEPT } }, { session });
  }

  async function readSlice(
    code: string,
    filter: object,
    session: ClientSession,
  ): Promise<ShareSlice | undefined> {
    const share = await findShare({ code }, session);
    return (
      share && {
        share,
        records: await Records.find({ code, ...filter }, { _id: 0, code: 0 }, { session }).lean(),
      }
    );
  }

  return {
    findByCode: (code) => findShare({ code }),
    findByOwner: (ownerKeyHash) => findShare({ ownerKeyHash }),
    readSince: (code, since) =>
      atomically((session) => readSlice(code, { version: { $gt: since } }, session)),
    countSince: (code, since) => Records.countDocuments({ code, version: { $gt: since } }),
    readHistory: (code) => History.find({ code }, { _id: 0, code: 0 }).sort({ serial: 1 }).lean(),
    findWrittenAt: async (code, serial) =>
      (await History.findOne({ code, serial }, { writtenAt: 1 }).lean())?.writtenAt,

    async create(write) {
      const { share, records } = write;
      try {
        await atomically(async (session) => {
          await Shares.create([share], { session });
          await Records.insertMany(
            records.map((record) => ({ ...record, code: share.code })),
            { session, lean: true },
          );
          await addHistory(write, session);
        });
        return true;
      } catch (error) {
        if (error instanceof mongoose.mongo.MongoServerError && error.code === DUPLICATE_KEY) return false;
        throw error;
      }
    },

    update: (code, keys, decide) =>
      inTurn(code, async (session) => {
        const current = await readSlice(code, { key: { $in: keys } }, session);
        if (!current) return undefined;
        const write = decide(current);
        const { share, records } = write;
        if (records.length === 0) return share;
        await Shares.updateOne(
          { code },
          {
            version: share.version,
            recordCount: share.recordCount,
            serial: share.serial,
            writtenAt: share.writtenAt,
          },
          { session },
        );
        const puts = records.map((record) => ({
          replaceOne: { filter: { code, key: record.key }, replacement: { ...record, code }, upsert: true },
        }));
        await Records.collection.bulkWrite(puts, { session });
        await addHistory(write, session);
        return share;
      }),

    remove: (code) =>
      inTurn(code, async (session) => {
        await Shares.deleteOne({ code }, { session });
        await Records.deleteMany({ code }, { session });
        await History.deleteMany({ code }, { session });
      }),

    async purgeTombstones(before) {
      await History.collection.updateMany(
        { writtenAt: { $lt: before }, json: { $type: 'string' } },
        { $set: { json: null } },
      );
      const isOld = { tombstonedAt: { $gte: 0, $lt: before } };
      for (const code of await Records.distinct('code', isOld)) {
        await inTurn(code, async (session) => {
          const old = await Records.find({ code, ...isOld }, { version: 1 }, { session }).lean();
          const purgedVersion = Math.max(0, ...old.map((record) => record.version));
          await Shares.updateOne(
            { code },
            { $max: { purgedVersion }, $inc: { recordCount: -old.length } },
            { session },
          );
          await Records.deleteMany({ code, ...isOld }, { session });
        });
      }
    },

    async ping() {
      const touch = Meta.collection.updateOne({}, { $currentDate: { checkedAt: true } });
      // The driver's own timeouts don't end a write that is waiting for a lock.
      const deadline = sleep(PING_TIMEOUT_MS).then(() => Promise.reject(new Error('No answer.')));
      await Promise.race([touch, deadline]);
    },
    close: () => connection.close(),
  };
}
