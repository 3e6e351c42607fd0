import { isDeepStrictEqual } from 'node:util';
import { blankChoreDraft, liveChores, liveRooms } from '@room-based-chore/core';
import { homeRecords, nextId, storedEntries } from '../../../test-support/records';
import { ApiFailure } from '../../src/api/client';
import { seeded } from '../../../test-support/chance';
import { directServer, throughEachCall } from './directApi';
import { fakeStorage, launch, settle } from './fakeDevice';

const STEPS = 150;
const HOUR = 3_600_000;

const keptIn = (home) => [home.household, ...home.rooms.values(), ...home.chores.values()];
const liveById = (records) =>
  Object.fromEntries(records.filter((record) => !record.deleted).map((record) => [record.id, { ...record }]));
const same = (a, b) => isDeepStrictEqual(JSON.parse(JSON.stringify(a)), JSON.parse(JSON.stringify(b)));

/** Every change that anyone made, to hold the end result against. */
function createLedger(initial) {
  const changes = new Map(initial.map((record) => [record.id, [record]]));
  const note = (record) => changes.set(record.id, [...(changes.get(record.id) ?? []), record]);
  const edited = [];
  const purged = new Set();
  return {
    note,
    watch: (store) =>
      store.subscribe(({ home }, previous) => {
        const before = new Map(keptIn(previous.home).map(({ record }) => [record.id, record]));
        for (const { record, queued } of keptIn(home)) {
          if (!queued || before.get(record.id) === record) continue;
          note(record);
          if (before.has(record.id)) edited.push(before.get(record.id));
        }
      }),
    // Once a tombstone is purged, only what reaches the server afterwards can count.
    forget(id) {
      changes.set(id, []);
      purged.add(id);
    },
    faultIn(result) {
      for (const [id, versions] of changes) {
        const newest = versions
          .map(({ updatedAt }) => updatedAt)
          .sort()
          .at(-1);
        const live = versions.filter(({ updatedAt, deleted }) => updatedAt === newest && !deleted);
        const isLatest = result[id] ? live.some((version) => same(version, result[id])) : live.length === 0;
        if (!isLatest) return 'a record did not end as its latest change';
      }
      const lostEdit = edited.some(
        (version) => !purged.has(version.id) && result[version.id] && same(version, result[version.id]),
      );
      return lostEdit ? 'an edit lost to the version that it edited' : null;
    },
  };
}

/** Calls wait here until chance delivers, delays or loses each request and reply. */
function createNetwork(chance) {
  const inFlight = [];
  const offline = () => new ApiFailure('offline');
  const network = {
    isPerfect: true,
    carry: (phone, send) =>
      new Promise((resolve, reject) => {
        if (network.isPerfect) return send().then(resolve, reject);
        if (phone.isAway) return reject(offline());
        const fail = () => reject(offline());
        const answer = (reply) =>
          inFlight.push(
            chance.weighted([
              [6, reply],
              [1, fail],
            ]),
          );
        const deliver = () =>
          send().then(
            (reply) => answer(() => resolve(reply)),
            (error) => answer(() => reject(error)),
          );
        const arriveAfterTimeout = () => {
          fail();
          inFlight.push(() => send().catch(() => {}));
        };
        inFlight.push(
          chance.weighted([
            [10, deliver],
            [1, fail],
            [1, arriveAfterTimeout],
          ]),
        );
      }),
    moveOne: () => inFlight.length > 0 && inFlight.splice(chance.between(0, inFlight.length - 1), 1)[0](),
    async drain() {
      while (inFlight.length > 0) await Promise.resolve(network.moveOne()).then(settle);
    },
  };
  return network;
}

function randomEdit(chance, { actions, state }, chosenChore) {
  const { home, today } = state();
  // With none left, an unknown id stands for one that has just been deleted.
  const chore = chosenChore ?? chance.pick(liveChores(home))?.id ?? nextId();
  const room = chance.pick(liveRooms(home))?.id ?? nextId();
  const name = `Name ${chance.between(1, 999)}`;
  const recurrence = chance.pick(['once', 'daily', 'monthly']);
  chance.weighted([
    [16, () => actions.tick(chore)],
    [4, actions.undo],
    [4, () => actions.untick(chore)],
    [8, () => actions.editChore(chore, { name })],
    [8, () => actions.deleteChore(chore)],
    [8, () => actions.addChore({ ...blankChoreDraft(room, today), name, recurrence })],
    [2, () => actions.moveRoom(room, chance.pick([-1, 1]))],
    [2, () => actions.addRoom(nextId(), { name, type: 'custom', color: '#2F7A4B', icon: 'home' })],
    [1, () => actions.deleteRoom(room)],
    [2, () => actions.renameHousehold(name)],
    [2, actions.catchUpWithClock],
  ])();
}

/** One run of three phones on one household. Resolves to what went wrong, or null. */
export async function simulateSharing(seed) {
  const chance = seeded(seed);
  let now = Date.parse('2027-01-06T10:00Z');
  const server = directServer(() => now);
  const network = createNetwork(chance);
  const records = homeRecords({ Kitchen: ['Mop', 'Sweep'], Hall: ['Dust'] });
  const ledger = createLedger([records.household, ...records.rooms, ...records.chores]);

  const phones = [storedEntries(records), [], []].map((entries) => ({
    storage: fakeStorage(entries),
    skew: chance.pick([-48, -1, 0, 0, 48]) * HOUR,
  }));

  async function restart(phone) {
    const life = (phone.life = {});
    const carry = (call, name, [, sent]) => {
      const send = () => {
        if (name === 'push') [...sent.rooms, ...sent.chores].forEach(ledger.note);
        return call();
      };
      // A reply to a process that has since died goes nowhere.
      return network.carry(phone, send).finally(() => phone.life === life || new Promise(() => {}));
    };
    const app = await launch({
      storage: phone.storage,
      api: throughEachCall(server.api, carry),
      now: () => new Date(now + phone.skew),
    });
    // Opening may delete a finished one-off, which is a change like any other.
    if (phone.app) keptIn(app.state().home).forEach(({ record, queued }) => queued && ledger.note(record));
    if (phone.app) ledger.watch(app.store);
    phone.app = app;
  }

  async function passAMonth() {
    const away = chance.pick(phones);
    await network.drain();
    for (const phone of phones) phone.isAway = phone === away;
    now += 31 * 24 * HOUR;
    const [{ records: held }] = server.store.shares.values();
    for (const { key, tombstonedAt } of held.values())
      if (tombstonedAt !== null) ledger.forget(key.split('/')[1]);
    await server.households.purgeTombstones();
  }

  // Equal stamps need two phones on one chore at one moment, which chance alone seldom arranges.
  function allEditOneChore() {
    const chore = chance.pick(liveChores(phones[0].app.state().home));
    for (const { app } of phones) randomEdit(chance, app, chore?.id);
  }

  const failFor = async (moves) => {
    server.store.switches.fail = true;
    await Promise.resolve(moves()).then(settle);
    server.store.switches.fail = false;
  };

  for (const phone of phones) await restart(phone);
  await phones[0].app.sharing.share();
  const { joinCode } = phones[0].app.state().home.membership;
  for (const { app } of phones.slice(1)) app.sharing.join(await app.sharing.lookUp(joinCode));
  for (const { app } of phones) ledger.watch(app.store);
  await settle();

  network.isPerfect = false;
  for (let step = 0; step < STEPS; step++) {
    const phone = chance.pick(phones);
    now += chance.between(0, 600_000);
    await chance.weighted([
      [22, () => randomEdit(chance, phone.app)],
      [3, allEditOneChore],
      [18, () => void phone.app.sync.run()],
      [48, network.moveOne],
      [2, () => failFor(network.moveOne)],
      [3, () => restart(phone)],
      [5, () => (phone.isAway = !phone.isAway && chance.between(0, 2) === 0)],
      [2, passAMonth],
    ])();
    await settle();
  }

  network.isPerfect = true;
  await network.drain();
  for (const { app } of [...phones, ...phones]) await app.sync.run();

  const results = phones.map(({ app }) => liveById(keptIn(app.state().home).map(({ record }) => record)));
  return results.every((result) => same(result, results[0]))
    ? ledger.faultIn(results[0])
    : 'the phones disagree';
}
