/** The server's stand-in store. Set `switches.fail`, `.delayMs` or `.notFound` to make it misbehave. */
function createMemoryStore() {
  const shares = new Map();
  const switches = { fail: false, delayMs: 0, notFound: false };
  const find = (code) => (switches.notFound ? undefined : shares.get(code));
  const byOwner = (hash) => [...shares.values()].find(({ share }) => share.ownerKeyHash === hash)?.share;

  const calls = {
    findByCode: (code) => find(code)?.share,
    findByOwner: byOwner,
    readSince(code, since) {
      const held = find(code);
      return (
        held && {
          share: held.share,
          records: [...held.records.values()].filter(({ version }) => version > since),
        }
      );
    },
    countSince: (code, since) => calls.readSince(code, since)?.records.length ?? 0,
    readHistory: (code) => find(code)?.history ?? [],
    findWrittenAt: (code, serial) => find(code)?.history.find((entry) => entry.serial === serial)?.writtenAt,
    create({ share, records, history }) {
      if (shares.has(share.code) || byOwner(share.ownerKeyHash)) return false;
      shares.set(share.code, {
        share,
        history,
        records: new Map(records.map((record) => [record.key, record])),
      });
      return true;
    },
    update(code, keys, decide) {
      const held = find(code);
      if (!held) return undefined;
      const { share, records, history } = decide({
        share: held.share,
        records: keys.flatMap((key) => held.records.get(key) ?? []),
      });
      for (const record of records) held.records.set(record.key, record);
      held.share = share;
      held.history = [...held.history, ...history].slice(-10_000);
      return share;
    },
    remove: (code) => void shares.delete(code),
    purgeTombstones(before) {
      for (const held of shares.values()) {
        held.history = held.history.map((entry) =>
          entry.writtenAt < before ? { ...entry, json: null } : entry,
        );
        for (const { key, version, tombstonedAt } of held.records.values()) {
          if (tombstonedAt === null || tombstonedAt >= before) continue;
          const { purgedVersion, recordCount } = held.share;
          held.share = {
            ...held.share,
            purgedVersion: Math.max(purgedVersion, version),
            recordCount: recordCount - 1,
          };
          held.records.delete(key);
        }
      }
    },
    ping() {},
    close() {},
  };

  const obeyingSwitches =
    (call) =>
    async (...args) => {
      if (switches.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, switches.delayMs));
      if (switches.fail) throw new Error('The store is switched to fail.');
      return call(...args);
    };
  return {
    switches,
    shares,
    /** Returns how to put back what the store holds now. */
    backUp() {
      const copy = (from) =>
        [...from].map(([code, held]) => [code, { ...held, records: new Map(held.records) }]);
      const backup = copy(shares);
      return () => {
        shares.clear();
        for (const [code, held] of copy(backup)) shares.set(code, held);
      };
    },
    ...Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, obeyingSwitches(call)])),
  };
}

module.exports = { createMemoryStore };
