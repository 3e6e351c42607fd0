import mongoose, { type ClientSession } from 'mongoose';
import { connectToMongo } from './mongoSchema';
import type { Share, ShareSlice, ShareStore } from './shareStore';

const DUPLICATE_KEY = 11000;

export async function openMongoStore(uri: string): Promise<ShareStore> {
  const { connection, Shares, Records } = await connectToMongo(uri);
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

  const findShare = async (filter: Partial<Share>, session?: ClientSession): Promise<Share | undefined> =>
    (await Shares.findOne(filter, { _id: 0 }, { session }).lean()) ?? undefined;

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

    async create({ share, records }) {
      try {
        await atomically(async (session) => {
          await Shares.create([share], { session });
          await Records.insertMany(
            records.map((record) => ({ ...record, code: share.code })),
            { session, lean: true },
          );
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
        const { share, records } = decide(current);
        if (records.length === 0) return share;
        await Shares.updateOne(
          { code },
          { version: share.version, recordCount: share.recordCount },
          { session },
        );
        const puts = records.map((record) => ({
          replaceOne: { filter: { code, key: record.key }, replacement: { ...record, code }, upsert: true },
        }));
        await Records.collection.bulkWrite(puts, { session });
        return share;
      }),

    remove: (code) =>
      inTurn(code, async (session) => {
        await Shares.deleteOne({ code }, { session });
        await Records.deleteMany({ code }, { session });
      }),

    async purgeTombstones(before) {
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

    ping: async () => void (await findShare({ code: '' })),
    close: () => connection.close(),
  };
}
