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
    findUnseenSince: (instant) =>
      [...shares].flatMap(([code, { share }]) => (share.seenAt < instant ? code : [])),
    findTombstones: (before) =>
      [...shares].flatMap(([code, { records }]) =>
        [...records.values()]
          .filter(({ tombstonedAt }) => (tombstonedAt ?? before) < before)
          .map(({ key }) => ({ code, key })),
      ),
    noteSeen(code, seenAt) {
      const held = find(code);
      if (held) held.share = { ...held.share, seenAt };
    },
    create({ share, records }) {
      if (shares.has(share.code) || byOwner(share.ownerKeyHash)) return false;
      shares.set(share.code, {
        share,
        records: new Map(records.map((record) => [record.key, record])),
      });
      return true;
    },
    update(code, keys, decide) {
      const held = find(code);
      if (!held) return undefined;
      const { share, records } = decide({
        share: held.share,
        records: keys.flatMap((key) => held.records.get(key) ?? []),
      });
      for (const record of records) held.records.set(record.key, record);
      held.share = share;
      return share;
    },
    remove: (code) => void shares.delete(code),
    forgetOldestPurged(code) {
      const records = find(code)?.records ?? new Map();
      const purged = [...records.values()]
        .filter(({ version }) => version < 0)
        .sort((a, b) => a.version - b.version);
      for (const { key } of purged.slice(10_000)) records.delete(key);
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
