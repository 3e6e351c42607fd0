import { blankChoreDraft, liveChores, liveRooms, PALETTE } from '@room-based-chore/core';
import { seeded } from '../../../test-support/chance';
import { homeRecords, nextId, storedEntries } from '../../../test-support/records';
import { directServer, throughEachCall } from './directApi';
import { fakeStorage, launch, settle } from './fakeDevice';
import { createIntentions, liveRecords } from './intentions';
import { DAY, HOUR } from './localClock';
import { createNetwork } from './network';

const STEPS = 200;

const shown = (home) =>
  JSON.stringify([...liveRecords(home)].sort().map(([, record]) => Object.entries(record).sort()));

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
  // Not every run has every trouble, so that what one of them excuses is still checked in other runs.
  const [hasLongAbsences, hasRestores] = [seed % 2, Math.floor(seed / 2) % 2];
  let now = Date.parse('2027-01-06T10:00Z');
  const server = directServer(() => now++);
  const network = createNetwork(chance);
  const records = homeRecords({
    Kitchen: ['Mop', 'Sweep'],
    Hall: ['Dust', { name: 'Bell', recurrence: 'once' }],
  });
  const phones = [storedEntries(records), [], []].map((entries) => ({
    storage: fakeStorage(entries),
    skew: chance.pick([-48, -1, 0, 0, 48]) * HOUR,
  }));
  let restore = null;
  let isRestoreUnheard = false;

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
  }

  function edit(phone, chore) {
    const before = phone.app.state().home;
    randomEdit(chance, phone.app, chore);
    intentions.note(phones.indexOf(phone), before, phone.app.state().home);
  }

  async function syncAll(rounds) {
    await network.drain();
    network.isPerfect = true;
    for (let round = 0; round < rounds; round++) {
      for (const { app } of phones) {
        app.actions.catchUpWithClock();
        app.sync.askAgain();
        await app.sync.run();
      }
    }
    network.isPerfect = false;
  }

  async function passAMonth() {
    // What a restore lost can be told from later work only for 30 days, and no backup is as old as that.
    if (isRestoreUnheard) await syncAll(1);
    await network.drain();
    const away = chance.pick(phones);
    for (const phone of phones) phone.isAway = phone === away;
    [restore, isRestoreUnheard] = [null, false];
    now += 31 * DAY;
    intentions.weather.months++;
    await server.households.purgeTombstones();
  }

  // Equal stamps need two phones on one chore at one moment, which chance alone seldom arranges.
  function allEditOneChore() {
    const chore = chance.pick(liveChores(phones[0].app.state().home));
    for (const phone of phones) edit(phone, chore?.id);
  }

  function backUpOrRestore() {
    if (!restore || chance.between(0, 2) === 0) return (restore = server.store.backUp());
    restore();
    isRestoreUnheard = true;
    intentions.weather.restores++;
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

  // The longest chain: a restore is noticed, the lost version and its change go, then a clean-up, then the news.
  await syncAll(5);
  const homes = phones.map(({ app }) => app.state().home);
  if (homes.some(({ membership }) => membership.sharingLost || !membership.joinCode))
    return 'sharing did not resume';
  return new Set(homes.map(shown)).size > 1 ? 'the phones disagree' : intentions.faultIn(homes[0]);
}
