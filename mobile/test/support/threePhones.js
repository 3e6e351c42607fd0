import {
  blankChoreDraft,
  hasExpired,
  isSameData,
  liveChores,
  liveRooms,
  merge,
  PALETTE,
  RECURRENCES,
  shiftDay,
} from '@room-based-chore/core';
import { seeded } from '../../../test-support/chance';
import { homeRecords, nextId, storedEntries } from '../../../test-support/records';
import { directServer, throughEachCall } from './directApi';
import { fakeStorage, launch, settle } from './fakeDevice';
import { allRecords, createIntentions, liveRecords } from './intentions';
import { DAY, HOUR } from './localClock';
import { createNetwork } from './network';

const STEPS = 200;

const shown = (home) => Object.fromEntries(liveRecords(home));

function randomEdit(chance, { actions, state }, chosenChore) {
  const { home, today } = state();
  // With none left, an unknown id stands for one that has just been deleted.
  const chore = chosenChore ?? chance.pick(liveChores(home))?.id ?? nextId();
  const room = chance.pick(liveRooms(home))?.id ?? nextId();
  const name = `Name ${chance.between(1, 1e9)}`;
  const recurrence = chance.pick(['once', 'daily', 'monthly']);
  chance.weighted([
    [14, () => actions.tick(chore)],
    [3, () => [actions.tick(chore), actions.undo()]],
    [2, () => actions.postpone(chore, chance.pick(['tomorrow', 'nextWeek', 'skip']))],
    [1, () => actions.doneYesterday(chore)],
    [2, actions.spreadOut],
    [2, () => actions.editChore(chore, { recurrence: chance.pick(RECURRENCES) })],
    [2, () => actions.editChore(chore, { interval: chance.between(1, 4) })],
    [1, () => actions.editChore(chore, { keepsWeekday: chance.pick([true, false]) })],
    [2, () => actions.editChore(chore, { dueDate: shiftDay(today, chance.between(-9, 30)) })],
    [4, actions.undo],
    [3, () => actions.untick(chore)],
    [7, () => actions.editChore(chore, { name })],
    [7, () => actions.editChore(chore, { note: name })],
    [5, () => actions.editChore(chore, { roomId: room })],
    [3, () => actions.deleteChore(chore)],
    [7, () => actions.addChore({ ...blankChoreDraft(room, today), name, recurrence })],
    [2, () => actions.moveRoom(room, chance.pick([-1, 1]))],
    [
      2,
      () => actions.editRoom(room, chance.pick([{ name }, { color: chance.pick(Object.values(PALETTE)) }])),
    ],
    [3, () => actions.addRoom(nextId(), { name, type: 'custom', color: '#2F7A4B', icon: 'home' })],
    [3, () => actions.deleteRoom(room)],
    [1, () => actions.renameHousehold(name)],
  ])();
}

/** One run of three phones on one household. Resolves to what went wrong, or null. */
export async function simulateSharing(seed) {
  const chance = seeded(seed);
  const [hasLongAbsences, hasRestores, hasSkew] = [1, 2, 4].map((bit) => Number((seed & bit) > 0));
  let now = Date.parse('2027-01-06T10:00Z');
  const server = directServer(() => now++);
  const network = createNetwork(chance);
  const records = homeRecords({
    Kitchen: ['Mop', 'Sweep'],
    Hall: ['Dust', { name: 'Bell', recurrence: 'once' }],
  });
  const phones = [storedEntries(records), [], []].map((entries) => ({
    storage: fakeStorage(entries),
    skew: chance.pick([-48, -1, 0, 0, 48]) * HOUR * hasSkew,
  }));
  let restore = null;
  /** What all the changes come to when each reaches one server, which never forgets. */
  const undisturbed = new Map();
  const erased = new Set();

  function witness({ home }) {
    for (const [id, record] of home ? allRecords(home) : [])
      undisturbed.set(id, merge(undisturbed.get(id) ?? record, record));
    for (const id of home?.graves.keys() ?? []) erased.add(id);
  }

  async function restart(phone) {
    const life = (phone.life = {});
    // A reply to a process that has since died goes nowhere.
    const carry = (call) =>
      network.carry(phone, call).finally(() => phone.life === life || new Promise(() => {}));
    phone.app = await launch({
      storage: phone.storage,
      api: throughEachCall(server.api, carry),
      now: () => new Date(now + phone.skew),
    });
    witness(phone.app.state());
    phone.app.store.subscribe((state, previous) => state.home !== previous.home && witness(state));
  }

  function edit(phone, chore) {
    const before = phone.app.state();
    randomEdit(chance, phone.app, chore);
    intentions.note(before, phone.app.state());
    // Skewed clocks make equal stamps; true ones must give a last change.
    if (!hasSkew) now += 10;
  }

  async function syncAll(rounds) {
    await network.drain();
    network.isPerfect = true;
    for (let round = 0; round < rounds; round++) {
      for (const { app } of phones) {
        app.actions.catchUpWithClock();
        await app.sync.run();
      }
    }
    network.isPerfect = false;
  }

  async function passAMonth() {
    await network.drain();
    const away = chance.pick(phones);
    for (const phone of phones) phone.isAway = phone === away;
    now += 31 * DAY;
    for (const { key } of await server.store.findTombstones(now - 30 * DAY)) erased.add(key.split('/')[1]);
    await server.purge();
  }

  // Equal stamps need two phones on one chore at one moment, which chance alone seldom arranges.
  function allEditOneChore() {
    const chore = chance.pick(liveChores(phones[0].app.state().home));
    for (const phone of phones) edit(phone, chore?.id);
  }

  function backUpOrRestore() {
    if (!restore || chance.between(0, 2) === 0) return (restore = server.store.backUp());
    restore();
  }

  /** For a few calls the database fails, or is an empty one. */
  async function breakServer() {
    const fault = chance.pick(['fail', 'notFound']);
    server.store.switches[fault] = true;
    for (let calls = 0; calls < 3; calls++) await Promise.resolve(network.moveOne()).then(settle);
    server.store.switches[fault] = false;
  }

  for (const phone of phones) await restart(phone);
  await phones[0].app.sharing.share();
  for (const { app } of phones.slice(1)) await app.join(phones[0].app.state().home.membership.joinCode);
  const intentions = createIntentions(phones[0].app.state().home);
  await syncAll(1).then(settle);

  for (let step = 0; step < STEPS; step++) {
    const phone = chance.pick(phones);
    now += chance.between(1, 600_000);
    await chance.weighted([
      [18, () => edit(phone)],
      [2, allEditOneChore],
      [18, () => void phone.app.sync.run()],
      [60, network.moveOne],
      [2, phone.app.actions.catchUpWithClock],
      [1, breakServer],
      [3, () => restart(phone)],
      [4, () => (phone.isAway = !phone.isAway && chance.between(0, 2) === 0)],
      [hasLongAbsences, passAMonth],
      [3 * hasRestores, backUpOrRestore],
    ])();
    await settle();
  }

  // The longest chain: what was lost is sent again, that finishes a one-off, its clean-up is sent, and is heard of.
  await syncAll(4);
  const homes = phones.map(({ app }) => app.state().home);
  if (homes.some(({ membership }) => membership.sharingLost || !membership.joinCode))
    return 'sharing did not resume';
  if (homes.some((home) => !isSameData(shown(home), shown(homes[0])))) return 'the phones disagree';
  const end = liveRecords(homes[0]);
  for (const [id, record] of undisturbed) {
    // A finished one-off is cleaned up as soon as a phone has let go of it.
    if (hasExpired(record, phones[0].app.state().today) && !end.has(id)) continue;
    const isAsItWouldBe = record.deleted
      ? !end.has(id)
      : end.has(id) && (erased.has(id) || isSameData(end.get(id), record));
    if (!isAsItWouldBe) return 'the troubles changed the outcome';
  }
  return intentions.faultIn(homes[0], { areClocksTrue: !hasSkew, erased });
}
