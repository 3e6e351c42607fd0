import { blankChoreDraft, isShared, liveChores, liveRooms, ticksOf } from '@room-based-chore/core';
import { SUGGESTIONS } from '@room-based-chore/core/suggestions';
import { homeRecords, nextId, numbered, storedEntries } from '../../../test-support/records';
import formatOne from '../fixtures/format-1.json';
import formatTwo from '../fixtures/format-2.json';
import formatTwoUnsent from '../fixtures/format-2-unsent.json';
import formatThree from '../fixtures/format-3.json';
import formatThreeUnsent from '../fixtures/format-3-unsent.json';
import formatFour from '../fixtures/format-4.json';
import { directServer } from '../support/directApi';
import { asSeen, fakeStorage, launch, settle } from '../support/fakeDevice';

const TODAY = '2027-01-06';
const RECORDS = homeRecords({ Kitchen: ['Mop', 'Sweep'], Hall: ['Dust'] });
const aStoredHome = () => fakeStorage(storedEntries(RECORDS));
const names = (records) => records.map(({ name }) => name).sort();
const keyOf = (storage, part) => [...storage.data.keys()].find((key) => key.includes(part));
const asideValues = (storage) =>
  [...storage.data].filter(([key]) => key.startsWith('rbc/aside/')).map(([, value]) => value);

const entriesOf = (fixture) => Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]);

function expectWhole({ home, settings, reminderLog, revocations, setAside }, fixture) {
  const stored = (part) =>
    Object.entries(fixture).flatMap(([key, value]) => (key.includes(part) ? [value] : []));
  const entries = [home.household, ...home.rooms.values(), ...home.chores.values()];
  expect(entries).toMatchObject(['/household', '/room/', '/chore/'].flatMap(stored).map(asSeen));
  const [{ history, mark, remoteVersion, ...membership }] = stored('/membership');
  expect({ membership: home.membership, settings, reminderLog, revocations, setAside }).toMatchObject({
    membership,
    settings: fixture['rbc/settings'],
    reminderLog: fixture['rbc/reminderLog'] ?? {},
    revocations: fixture['rbc/revocations'] ?? [],
    setAside: { total: 0 },
  });
  expect([...home.purged.keys()]).toEqual(
    [...stored('/graves'), ...stored('/purged')].flat().map(([id]) => id),
  );
  for (const { record } of stored('/chore/').filter(
    ({ record }) => record.facts?.since && record.facts.ticks,
  )) {
    const instants = record.facts.ticks.filter((tick) => !tick[5]).map((tick) => tick[3]);
    expect(ticksOf(home.chores.get(record.id).record).map(({ at }) => at)).toEqual(instants);
  }
}

test('a home stored in format 4 opens whole, and opening it writes nothing', async () => {
  const storage = fakeStorage(entriesOf(formatFour));
  expectWhole((await launch({ storage })).state(), formatFour);
  expect(storage.written).toEqual([]);
});

test.each([
  ['1', formatOne],
  ['2', formatTwo],
  ['2, with every kind of unsent change,', formatTwoUnsent],
  ['3', formatThree],
  ['3, with every kind of unsent change,', formatThreeUnsent],
])('a home stored in format %s opens whole, wherever its migration is cut off', async (_format, fixture) => {
  for (let writes = 0, isFinished = false; !isFinished; writes++) {
    const storage = Object.assign(fakeStorage(entriesOf(fixture)), { writesLeft: writes });
    const cutOff = (await launch({ storage })).state();
    isFinished = !cutOff.saveFailed;
    const left = fakeStorage(storage.data);
    for (const state of [cutOff, (await launch({ storage: left })).state()]) expectWhole(state, fixture);
    expect([left.data.size, JSON.parse(left.data.get('rbc/head')).format]).toEqual([
      Object.keys(fixture).length,
      4,
    ]);
  }
});

test.each([1, 2])('a home of format %d whose head is gone or damaged keeps its code', async (format) => {
  for (const head of [[], [['rbc/head', '{']]]) {
    const entries = entriesOf([formatOne, formatTwo][format - 1]).filter(([key]) => key !== 'rbc/head');
    const storage = fakeStorage([...entries, ...head]);
    for (let opening = 0; opening < 2; opening++) {
      const { home } = (await launch({ storage })).state();
      expect([home.chores.size, home.membership.joinCode]).toEqual([4, 'ABCD2345']);
    }
  }
});

test('a window that meets a later format stops writing', async () => {
  const storage = aStoredHome();
  const app = await launch({ storage });
  storage.data.set('rbc/head', '{"format":99,"slot":7}');
  await app.persistence.reread();
  app.actions.tick(app.chore('Mop').id);
  await settle();
  expect([app.state().phase, storage.written]).toEqual(['tooNew', []]);
});

test('a tick is one write, holding the record and its mark, however large the home', async () => {
  const storage = fakeStorage(storedEntries(homeRecords({ Kitchen: numbered(2000) })));
  const app = await launch({ storage });
  app.actions.tick(app.chore('Chore 7').id);
  await settle();
  expect(storage.written.map((key) => JSON.parse(storage.data.get(key)))).toEqual([
    { record: app.chore('Chore 7'), queued: true },
  ]);
});

describe('killed at every write', () => {
  const roomDraft = { name: 'Shed', type: 'custom', color: '#2F7A4B', icon: 'home' };
  const joinOther = async (app, { api }) => {
    const { joinCode } = await api.share(nextId(), homeRecords({ Garden: ['Mow', 'Weed'] }));
    await app.join(joinCode, 'replace');
  };
  const flatten = ({ home }) =>
    new Map(
      home
        ? [home.household, ...home.rooms.values(), ...home.chores.values()].map(({ record }) => [
            record.id,
            record,
          ])
        : [],
    );

  /** Runs the action once for each write that it makes, cutting storage off there, and opens what is left. */
  async function eachCut({ act, fresh, prepare }, check) {
    for (let writes = 0, isFinished = false; !isFinished; writes++) {
      const server = directServer(Date.now);
      const storage = fresh ? fakeStorage() : aStoredHome();
      const app = await launch({ storage, api: server.api });
      await prepare?.(app, server);
      await settle();
      const before = app.state();

      storage.writesLeft = writes;
      await act(app, server);
      await settle();
      isFinished = storage.writesLeft >= 0;
      expect(writes > 0 || !isFinished).toBe(true);

      const left = fakeStorage(storage.data);
      const reopened = await launch({ storage: left, api: server.api });
      expect(reopened.state()).toMatchObject({ phase: 'ready', setAside: { total: 0 } });
      if (isFinished)
        expect([reopened.state().home, reopened.state().revocations]).toEqual([
          app.state().home,
          app.state().revocations,
        ]);
      await check({ before, after: app.state(), reopened, left, server });
    }
  }

  test.each([
    ['tick', (app) => app.actions.tick(app.chore('Mop').id)],
    ['put off', (app) => app.actions.postpone(app.chore('Mop').id, 'tomorrow')],
    [
      'add a chore',
      (app) => app.actions.addChore({ ...blankChoreDraft(app.room('Hall').id, '2027-01-06'), name: 'New' }),
    ],
    ['add suggestions', (app) => app.actions.addSuggestions(app.room('Hall').id, SUGGESTIONS.slice(0, 3))],
    ['move a chore', (app) => app.actions.editChore(app.chore('Mop').id, { roomId: app.room('Hall').id })],
    ['delete a chore', (app) => app.actions.deleteChore(app.chore('Mop').id)],
    ['add a room', (app) => app.actions.addRoom(nextId(), roomDraft)],
    ['rename a room', (app) => app.actions.editRoom(app.room('Hall').id, { name: 'Porch' })],
    ['move a room', (app) => app.actions.moveRoom(app.room('Hall').id, -1)],
    ['delete a room', (app) => app.actions.deleteRoom(app.room('Kitchen').id)],
    ['rename the household', (app) => app.actions.renameHousehold('Flat 2')],
    ['switch the reminder on', (app) => app.reminders.setEnabled(true)],
    ['share', (app) => app.sharing.share()],
  ])('%s: each record is as it was before, or after', (_action, act) =>
    eachCut({ act }, ({ before, after, reopened }) => {
      const [was, is, opened] = [before, after, reopened.state()].map(flatten);
      for (const id of is.keys()) expect([was.get(id), is.get(id)]).toContainEqual(opened.get(id));
    }),
  );

  test.each([
    ['start a home', { fresh: true, act: (app) => app.actions.startHome() }],
    ['join on a new phone', { fresh: true, act: joinOther }],
    ['replace the home', { act: joinOther }],
    ['delete the household', { act: (app) => app.actions.deleteHousehold() }],
  ])('%s: the old home or the new one opens whole, and nothing of the other stays', (_action, scenario) =>
    eachCut(scenario, ({ before, after, reopened, left }) => {
      const { home, slot } = reopened.state();
      expect([before.home, after.home]).toContainEqual(home);
      expect(
        [...left.data.keys()].filter((key) => !home || (key.includes('/home/') && !key.includes(slot))),
      ).toEqual([]);
    }),
  );

  test('a pull: the cursor never gets ahead of its records', () => {
    const prepare = async (app, { api }) => {
      await app.sharing.share();
      await app.sync.run();
      await api.push(app.state().home.membership.joinCode, homeRecords({ Garden: ['Mow', 'Weed'] }));
    };
    return eachCut({ prepare, act: (app) => app.sync.run() }, async ({ reopened }) => {
      await reopened.sync.run();
      expect(names(liveChores(reopened.state().home, TODAY))).toEqual([
        'Dust',
        'Mop',
        'Mow',
        'Sweep',
        'Weed',
      ]);
    });
  });

  test.each(['disconnect', 'deleteHousehold'])(
    '%s: the share is never left on the server without its owner',
    (action) =>
      eachCut(
        {
          prepare: (app) => app.sharing.share(),
          act: (app) => ({ ...app.sharing, ...app.actions })[action](),
        },
        async ({ reopened, server }) => {
          await reopened.sync.run();
          await reopened.sync.run();
          const { home } = reopened.state();
          expect(server.store.shares.size).toBe(home && isShared(home) ? 1 : 0);
        },
      ),
  );
});

test('an owner who is stopped at any write of joining another home still has a home that is shared', async () => {
  for (let writes = 0, isFinished = false; !isFinished; writes++) {
    const [{ api, store }, storage] = [directServer(Date.now), aStoredHome()];
    const app = await launch({ storage, api });
    await app.sharing.share().then(app.sync.run).then(settle);
    const other = await api.share(nextId(), homeRecords({ Garden: ['Mow'] }));
    storage.writesLeft = writes;
    await app.join(other.joinCode, 'replace').then(settle);
    isFinished = storage.writesLeft >= 0;
    const reopened = await launch({ storage: fakeStorage(storage.data), api });
    await reopened.sync.run();
    const { joinCode } = reopened.state().home.membership;
    expect(new Set(store.shares.keys())).toEqual(new Set([joinCode, other.joinCode]));
  }
});

describe('a full disk', () => {
  let storage, app;
  beforeEach(async () => {
    storage = aStoredHome();
    app = await launch({ storage });
    storage.writesLeft = 0;
    app.actions.tick(app.chore('Mop').id);
    app.actions.deleteRoom(app.room('Hall').id);
    await settle();
  });

  test('is shown, and a retry stores every change made meanwhile', async () => {
    expect(app.state().saveFailed).toBe(true);
    storage.writesLeft = Infinity;
    await app.persistence.flush();
    expect(app.state().saveFailed).toBe(false);
    expect((await launch({ storage })).state().home).toEqual(app.state().home);
  });

  test('that takes no new values still lets the household be deleted', async () => {
    storage.writesLeft = Infinity;
    storage.multiSet = async ([[key, value]]) => {
      if (value.length > storage.data.get(key).length) throw new Error('The disk is full.');
      storage.data.set(key, value);
    };
    app.actions.deleteHousehold();
    await settle();
    expect([...storage.data]).toEqual([]);
  });
});

describe('a failed read', () => {
  const garbage = async (keys) => keys.map((key) => [key, `\u0000${Math.random()}`]);
  test.each([
    ['listing throws', 'getAllKeys', () => Promise.reject(new Error('I/O'))],
    ['reading throws', 'multiGet', () => Promise.reject(new Error('I/O'))],
    ['listing is empty', 'getAllKeys', async () => []],
    ['listing is garbage', 'getAllKeys', async () => 42],
    ['reading is empty', 'multiGet', async (keys) => keys.map((key) => [key, null])],
    ['reading is garbage', 'multiGet', garbage],
  ])('when %s, nothing is touched and a retry opens the home', async (_how, method, once) => {
    const storage = aStoredHome();
    jest.spyOn(storage, method).mockImplementationOnce(once);
    const app = await launch({ storage });
    expect(app.state().phase).toBe('unreadable');
    await app.open();
    expect(storage.written).toEqual([]);
    expect(names(liveChores(app.state().home, TODAY))).toEqual(['Dust', 'Mop', 'Sweep']);
  });

  test('a home from a later release is left alone', async () => {
    const storage = aStoredHome();
    storage.data.set('rbc/head', '{"format":99}');
    expect([(await launch({ storage })).state().phase, storage.written]).toEqual(['tooNew', []]);
  });
});

describe.each(['', '{"record":', 'null', '{"record":{"id":1},"queued":true}'])(
  'an entry damaged to %j',
  (damage) => {
    test.each([
      ['head', ['Hall', 'Kitchen'], 3],
      ['settings', ['Hall', 'Kitchen'], 3],
      ['household', ['Hall', 'Kitchen'], 3],
      ['membership', ['Hall', 'Kitchen'], 3],
      ['/room/', ['Hall', 'Recovered room'], 3],
      ['/chore/', ['Hall', 'Kitchen'], 2],
    ])('%s is set aside and reported, and the rest opens', async (part, rooms, choreCount) => {
      const storage = aStoredHome();
      storage.data.set(keyOf(storage, part), damage);
      for (const unseen of [1, 0]) {
        const { home, setAside } = (await launch({ storage })).state();
        expect([names(liveRooms(home)), liveChores(home, TODAY).length, setAside]).toEqual([
          rooms,
          choreCount,
          { total: 1, unseen },
        ]);
        expect(asideValues(storage)).toEqual([damage]);
      }
    });
  },
);

test('a home whose head has vanished still opens', async () => {
  const storage = aStoredHome();
  storage.data.delete('rbc/head');
  expect(liveChores((await launch({ storage })).state().home, TODAY)).toHaveLength(3);
});

test('a shared home gets a damaged record back from the server', async () => {
  const device = { storage: aStoredHome(), api: directServer(Date.now).api };
  const first = await launch(device);
  await first.sharing.share();
  await first.sync.run();
  await settle();
  for (const part of ['/room/', '/chore/']) device.storage.data.set(keyOf(device.storage, part), '?');
  const second = await launch(device);
  await second.sync.run();
  expect(second.state().home).toEqual(first.state().home);
});
