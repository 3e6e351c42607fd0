import {
  blankChoreDraft,
  deletedItems,
  entriesOf,
  canBeDoneYesterday,
  findChore,
  hasExpired,
  isFinished,
  isSameData,
  liveChores,
  livePeople,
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
import { createIntentions, liveRecords } from './intentions';
import { DAY, HOUR } from './localClock';
import { createNetwork } from './network';

const STEPS = 200;

const shown = (home) => Object.fromEntries(liveRecords(home));

/** Gives one or two actions, each as its kind and how to do it. */
function randomEdits(chance, { actions, state }, chosenChore) {
  const { home, today } = state();
  // With none left, an unknown id stands for one that has just been deleted.
  const chore = chosenChore ?? chance.pick(liveChores(home, today))?.id ?? nextId();
  const room = chance.pick(liveRooms(home))?.id ?? nextId();
  const name = `Name ${chance.between(1, 1e9)}`;
  const recurrence = chance.pick(['once', 'daily', 'monthly']);
  const row = findChore(home, chore, today);
  // As on screen, a finished one-off can't be ticked again, and Done yesterday is not always offered.
  const tick = ['tick', () => row && !isFinished(row) && actions.tick(chore)];
  const undo = ['undo', actions.undo];
  const editing = (fields, kind = 'edit') => [kind, () => actions.editChore(chore, fields)];
  const putOff = ['putOff', () => actions.postpone(chore, chance.pick(['tomorrow', 'nextWeek', 'skip']))];
  const other = (act) => ['other', act];
  const people = livePeople(home).map(({ id }) => id);
  const person = chance.pick(people);
  const deleted = chance.pick(deletedItems(home))?.id;
  const [, ...edits] = chance.weighted(
    [
      [14, tick],
      [3, tick, undo],
      [3, putOff],
      [1, putOff, undo],
      [2, ['yesterday', () => row && canBeDoneYesterday(home, row, today) && actions.doneYesterday(chore)]],
      [2, ['putOff', actions.spreadOut]],
      [2, editing({ recurrence: chance.pick(RECURRENCES) })],
      [2, editing({ interval: chance.between(1, 4) })],
      [3, editing({ weekdays: chance.pick([null, [3], [2, 5], [1, 2, 3, 4, 5]]) })],
      [1, editing({ recurrence: 'monthly', nthWeekday: chance.pick([null, [1, 6], [-1, 7]]) })],
      [2, editing({ dueDate: shiftDay(today, chance.between(-9, 30)) }, 'date')],
      [4, undo],
      [3, ['notDone', () => actions.untick(chore)]],
      [5, editing({ name })],
      [5, editing({ note: name })],
      [5, editing({ roomId: room })],
      [2, other(() => actions.deleteChore(chore))],
      [2, ['bringBack', () => actions.bringBack(new Set([deleted]))]],
      [5, other(() => actions.addChore({ ...blankChoreDraft(room, today), name, recurrence }))],
      [2, other(() => actions.moveRoom(room, chance.pick([-1, 1])))],
      [
        2,
        other(() =>
          actions.editRoom(room, chance.pick([{ name }, { color: chance.pick(Object.values(PALETTE)) }])),
        ),
      ],
      [1, other(() => actions.pause(room, shiftDay(today, chance.between(1, 9))))],
      [3, other(() => actions.addRoom(nextId(), { name, type: 'custom', color: '#2F7A4B', icon: 'home' }))],
      [2, other(() => actions.deleteRoom(room))],
      [1, other(() => actions.renameHousehold(name))],
      [3, other(() => actions.addPerson(name))],
      [1, other(() => actions.renamePerson(person, name))],
      [1, other(() => actions.removePerson(person))],
      [2, other(() => actions.setMe(person))],
      [2, editing({ who: people.filter(() => chance.between(0, 2) > 0) })],
      [1, other(() => actions.setWhoInRoom(room, people))],
      [2, other(() => person && actions.giveTurn(chore, person))],
      [1, other(() => person && actions.doneBy(chore, person))],
    ].map((choice) => [choice[0], choice]),
  );
  return edits;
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
  const [erased, finishedOneOffs] = [new Set(), new Set()];

  function witness({ home }) {
    for (const { kind, record } of home ? entriesOf(home) : [])
      undisturbed.set(record.id, merge(kind, undisturbed.get(record.id) ?? record, record));
    for (const { record } of home?.chores.values() ?? [])
      if (isFinished(record)) finishedOneOffs.add(record.id);
    for (const id of home?.purged.keys() ?? []) erased.add(id);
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
    for (const [kind, act] of randomEdits(chance, phone.app, chore)) {
      const before = phone.app.state();
      act();
      intentions.note(before, phone.app.state(), kind);
    }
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
    for (const { app } of phones) app.actions.expireUndo(app.state().lastAction);
    now += 31 * DAY;
    for (const { key } of await server.store.findTombstones(now - 30 * DAY)) erased.add(key.split('/')[1]);
    await server.purge();
  }

  // Equal stamps need two phones on one chore at one moment, which chance alone seldom arranges.
  function allEditOneChore() {
    const chore = chance.pick(liveChores(phones[0].app.state().home, phones[0].app.state().today));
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
  const saidMe = (person) =>
    phones
      .flatMap(({ app }) =>
        app.state().settings.personId === person.id ? app.state().settings.deviceId : [],
      )
      .sort();
  if (livePeople(homes[0]).some((person) => !isSameData(person.phones ?? [], saidMe(person))))
    return 'a person has a phone, or none, by itself';
  const end = liveRecords(homes[0]);
  for (const [id, record] of undisturbed) {
    // A finished one-off is cleaned up as soon as a phone has let go of it.
    if (hasExpired(record, phones[0].app.state().today) && !end.has(id)) continue;
    // A purge drops a deleted chore's edits. If a move then brings it back, it may be a one-off again, and be finished.
    if (erased.has(id) && finishedOneOffs.has(id) && record.recurrence !== 'once') continue;
    const isAsItWouldBe = record.deleted
      ? !end.has(id)
      : end.has(id) && (erased.has(id) || isSameData(end.get(id), record));
    if (!isAsItWouldBe) return 'the troubles changed the outcome';
  }
  return intentions.faultIn(homes[0], { areClocksTrue: !hasSkew, erased, merged: undisturbed });
}
