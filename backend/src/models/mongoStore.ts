import { setTimeout as sleep } from 'node:timers/promises';
import mongoose, { type ClientSession } from 'mongoose';
import { connectToMongo } from './mongoSchema';
import { FIRST_MARK, PURGED_KEPT, type Share, type ShareSlice, type ShareStore } from './shareStore';

const DUPLICATE_KEY = 11000;
// Shares of earlier schemas lack these, and a backup of one can be restored under a running server.
const NEVER_SEEN = { marks: FIRST_MARK, seenAt: 0 };
const PING_TIMEOUT_MS = 2000;

export async function openMongoStore(uri: string): Promise<ShareStore> {
  const { connection, Shares, Records, Meta } = await connectToMongo(uri);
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
    return share ? { ...NEVER_SEEN, ...share } : undefined;
  };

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
    findUnseenSince: (instant) => Shares.distinct('code', { seenAt: { $lt: instant } }),
    findTombstones: (before) =>
      Records.find({ tombstonedAt: { $gte: 0, $lt: before } }, { _id: 0, code: 1, key: 1 }).lean(),
    noteSeen: (code, seenAt) =>
      inTurn(code, async (session) => void (await Shares.updateOne({ code }, { seenAt }, { session }))),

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
        const { version, purgedVersion, recordCount, marks } = share;
        await Shares.updateOne({ code }, { version, purgedVersion, recordCount, marks }, { session });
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

    forgetOldestPurged: (code) =>
      inTurn(code, async (session) => {
        const old = await Records.find({ code, version: { $lt: 0 } }, { key: 1 }, { session })
          .sort({ version: 1 })
          .skip(PURGED_KEPT)
          .lean();
        await Records.deleteMany({ code, key: { $in: old.map(({ key }) => key) } }, { session });
      }),

    async ping() {
      const touch = Meta.collection.updateOne({}, { $currentDate: { checkedAt: true } });
      // The driver's own timeouts don't end a write that is waiting for a lock.
      const deadline = sleep(PING_TIMEOUT_MS).then(() => Promise.reject(new Error('No answer.')));
      await Promise.race([touch, deadline]);
    },
    close: () => connection.close(),
  };
}
