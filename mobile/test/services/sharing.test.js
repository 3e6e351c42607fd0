import { once } from 'node:events';
import { createServer } from 'node:http';
import { queuedEntries } from '@room-based-chore/core';
import { aChore, nextId, numbered } from '../../../test-support/records';
import { ApiFailure, STALL_MS } from '../../src/api/client';
import { createHouseholdsApi } from '../../src/api/households';
import { outgoing } from '../../src/services/sync/outgoing';
import { createPolling, delayAfter } from '../../src/services/sync/polling';
import { directServer } from '../support/directApi';
import { launch, settle } from '../support/fakeDevice';
import { addChore, choreNames, householdOn, phoneOn, syncAll } from '../support/household';

const DAY = 86_400_000;
const offline = () => Promise.reject(new ApiFailure('offline'));

let now, server;
beforeEach(() => {
  now = Date.parse('2027-01-06T10:00Z');
  server = directServer(() => now++);
});

const clock = () => new Date(now);
const aPhone = (plan) => phoneOn(server.api, clock, plan);
const aSharedHome = (plan) => householdOn(server.api, clock, plan);

test('two ticks of one chore advance it once, and the later one stands', async () => {
  const { owner, member } = await aSharedHome();
  owner.actions.tick(owner.chore('Mop').id);
  now += 1000;
  member.actions.tick(member.chore('Mop').id);
  await syncAll(member, owner);
  expect(owner.chore('Mop')).toMatchObject({
    dueDate: '2027-01-13',
    lastDoneBy: member.state().settings.deviceId,
  });
});

test('the clean-up of a one-off does not beat a later undo', async () => {
  const { owner, member } = await aSharedHome({ Hall: [{ name: 'Bell', recurrence: 'once' }] });
  owner.actions.tick(owner.chore('Bell').id);
  await syncAll(owner, member);
  owner.actions.undo();
  now += DAY;
  member.actions.catchUpWithClock();
  await syncAll(member, owner);
  expect(choreNames(member)).toEqual(['Bell']);
});

test('long absence: a chore deleted 31 days ago stays deleted', async () => {
  const { owner, member } = await aSharedHome();
  owner.actions.deleteChore(owner.chore('Mop').id);
  await owner.sync.run();
  now += 31 * DAY;
  await server.purge();
  await syncAll(member, owner);
  for (const phone of [owner, member]) expect(choreNames(phone)).toEqual(['Dust', 'Sweep']);
});

test('stale phone: one that edited nothing undoes nothing', async () => {
  const { owner, member } = await aSharedHome();
  owner.actions.tick(owner.chore('Mop').id);
  const ticked = owner.chore('Mop');
  await owner.sync.run();
  now += 7 * DAY;
  member.actions.catchUpWithClock();
  await syncAll(member, owner);
  expect([owner.chore('Mop'), member.chore('Mop')]).toEqual([ticked, ticked]);
});

test('emptied server: sharing is lost, the home is whole, and a member can share it anew', async () => {
  const { member, code } = await aSharedHome();
  server.store.shares.clear();
  await member.sync.run();
  expect(member.state().home.membership).toMatchObject({ joinCode: code, sharingLost: true });
  await member.sharing.share();
  const { joinCode, role } = member.state().home.membership;
  expect([joinCode === code, role, (await server.api.join(joinCode)).chores.length]).toEqual([
    false,
    'owner',
    3,
  ]);
});

test.each(['during', 'after', 'never'])(
  'a spell on an empty database, dismissed %s: sharing goes on, with its owner',
  async (when) => {
    const { owner, member } = await aSharedHome();
    server.store.switches.notFound = true;
    await syncAll(owner, member);
    expect(owner.state().home.membership.sharingLost).toBe(true);
    owner.actions.tick(owner.chore('Mop').id);
    if (when === 'during') await Promise.resolve(owner.sharing.dismissLoss()).then(owner.sync.run);
    server.store.switches.notFound = false;
    if (when === 'after') owner.sharing.dismissLoss();

    await syncAll(owner, member);
    expect(member.chore('Mop').dueDate).toBe('2027-01-13');
    owner.sharing.disconnect();
    await owner.sync.run();
    expect(server.store.shares.size).toBe(0);
  },
);

test('Share resumes a lost share that is back, and one that was given up is never asked about', async () => {
  const { owner, member, code } = await aSharedHome();
  server.store.switches.notFound = true;
  await syncAll(owner, member);
  server.store.switches.notFound = false;
  await owner.sharing.share();
  member.sharing.disconnect();
  await member.sync.refresh();
  expect([owner, member].map((phone) => phone.state().home.membership.joinCode)).toEqual([code, null]);
});

test('a stopped share is stopped again once at each opening, for a year, and only the last five are', async () => {
  const owner = await aPhone({ Kitchen: ['Mop'] });
  for (let shares = 0; shares < 7; shares++)
    await owner.sharing.share().then(owner.sharing.disconnect).then(owner.sync.run);
  const revokes = jest.spyOn(server.api, 'revoke');
  const counts = [];
  for (const days of [0, 364, 2]) {
    now += days * DAY;
    owner.sync.noteOpening();
    await syncAll(owner);
    counts.push(revokes.mock.calls.splice(0).length);
  }
  expect(counts).toEqual([5, 5, 0]);
});

describe('joining the same household under a new code', () => {
  let owner, member, newCode;
  beforeEach(async () => {
    ({ owner, member } = await aSharedHome());
    owner.sharing.disconnect();
    await syncAll(owner, member);
    owner.actions.tick(owner.chore('Dust').id);
    await owner.sharing.share();
    newCode = owner.state().home.membership.joinCode;
  });

  test.each([
    ['keep', '2027-01-13'],
    ['replace', '2027-01-06'],
  ])('asks about this device’s tick, and can %s', async (choice, dueDate) => {
    member.actions.tick(member.chore('Mop').id);
    expect(await member.join(newCode)).toMatchObject({ keepable: 1 });
    await member.join(newCode, choice);
    await syncAll(member, owner);
    expect([owner.chore('Mop').dueDate, member.chore('Dust').dueDate]).toEqual([dueDate, '2027-01-13']);
  });

  test('asks nothing if there is nothing to lose', async () => {
    expect([await member.join(newCode), member.chore('Dust').dueDate]).toEqual([null, '2027-01-13']);
  });
});

test('Share in two windows at once leaves one share', async () => {
  const first = await aPhone({ Kitchen: ['Mop'] });
  const second = await launch(first.device);
  await Promise.all([first.sharing.share(), second.sharing.share()]);
  await syncAll(first, second);
  const reopened = await launch(first.device);
  expect([...server.store.shares.keys()]).toEqual([reopened.state().home.membership.joinCode]);
});

test('Share in two windows leaves one share when one hears of the other only after its reply', async () => {
  const first = await aPhone({ Kitchen: ['Mop'] });
  const second = await launch(first.device);
  await first.sharing.share();
  await syncAll(first);
  await second.sharing.share();
  await syncAll(second);
  // Each of the other window's writes brings a reading.
  await first.persistence.reread();
  await first.persistence.reread();
  await syncAll(first, second);
  const reopened = await launch(first.device);
  expect([...server.store.shares.keys()]).toEqual([reopened.state().home.membership.joinCode]);
});

test('a share that another window left running stays when that window shares a new home', async () => {
  const first = await aPhone({ Kitchen: ['Mop'] });
  await first.sharing.share();
  await syncAll(first);
  const second = await launch(first.device);
  second.actions.removeFromDevice();
  second.store.replaceHome((await aPhone({ Hall: ['Mat'] })).state().home);
  await second.sharing.share();
  await syncAll(second);
  const codes = [first, second].map((each) => each.state().home.membership.joinCode);
  await first.persistence.reread();
  await syncAll(first, second);
  expect([...server.store.shares.keys()]).toEqual(codes);
});

describe('a server of an earlier release', () => {
  const withoutFormat = (calls) => (call, name) =>
    calls.push(name) && call().then((reply) => reply && { ...reply, format: 0 });

  test('is sent no change and asked once a round, and gets the change when it has been updated', async () => {
    const { owner, member } = await aSharedHome();
    const calls = [];
    owner.line.carry = withoutFormat(calls);
    await owner.sync.run();
    owner.actions.tick(owner.chore('Mop').id);
    await owner.sync.run();
    expect([calls, owner.state().syncFailure]).toEqual([['changes', 'changes'], 'oldServer']);
    owner.line.carry = (call) => call();
    await owner.sync.run().then(member.sync.run);
    expect(member.chore('Mop').dueDate).toBe('2027-01-13');
  });

  test('is neither joined nor left holding a share', async () => {
    const { code } = await aSharedHome();
    const guest = await aPhone({ Shed: ['Tidy'] });
    guest.line.carry = withoutFormat([]);
    expect([await guest.join(code), await guest.sharing.share()]).toEqual(['oldServer', 'oldServer']);
    await guest.sync.run();
    expect([[...server.store.shares.keys()], guest.state().home.membership.ownerKey]).toEqual([[code], null]);
  });
});

test('the owner stops sharing while the Replace question is open: the code is not found, and the home is kept', async () => {
  const { owner, code } = await aSharedHome();
  const guest = await aPhone({ Shed: ['Tidy'] });
  expect(await guest.join(code)).toMatchObject({ missed: { unsent: 0, isBehind: false } });
  owner.sharing.disconnect();
  await owner.sync.run();
  expect([await guest.join(code, 'replace'), choreNames(guest)]).toEqual(['not_found', ['Tidy']]);
});

test('a full household is noticed in a few requests, and still takes ticks', async () => {
  const { owner, member, code } = await aSharedHome();
  await server.api.push(code, { rooms: [], chores: numbered(9996).map(() => aChore({ deleted: true })) });
  numbered(650).forEach((name) => addChore(owner, 'Kitchen', name));
  owner.actions.tick(owner.chore('Mop').id);
  const pushes = jest.spyOn(server.api, 'push');
  await syncAll(owner, member);
  expect([
    pushes.mock.calls.length,
    outgoing(owner.state()).full.length,
    member.chore('Mop').dueDate,
  ]).toEqual([2, 650, '2027-01-13']);
});

test('a record that can’t be read stops no other, is never overwritten, and is asked for again at launch', async () => {
  const { owner, member, code } = await aSharedHome();
  const later = (name, fields) => ({ ...owner.chore(name), ...fields, updatedAt: clock().toISOString() });
  const shed = { ...owner.room('Kitchen'), id: nextId(), type: 'spaceship' };
  await server.api.push(code, {
    rooms: [shed],
    chores: [later('Mop', { interval: 99 }), later('Dust', { name: 'Polish', roomId: shed.id })],
  });
  member.actions.tick(member.chore('Mop').id);
  await member.sync.run();
  member.actions.catchUpWithClock();
  await member.sync.run().then(settle);
  expect([choreNames(member), member.state().syncFailure]).toEqual([['Mop', 'Polish', 'Sweep'], null]);
  expect((await server.api.join(code)).unreadable).toEqual(member.state().home.membership.unreadable);
  expect(outgoing(member.state()).unreadable).toHaveLength(1);

  const asked = jest.spyOn(server.api, 'changes');
  await (await launch(member.device)).sync.run();
  expect(asked.mock.calls[0][1].mark).toBe('none');
});

test('leaving waits three seconds for a server that hangs', async () => {
  const { member } = await aSharedHome();
  member.line.carry = () => new Promise(() => {});
  member.actions.tick(member.chore('Mop').id);
  jest.useFakeTimers();
  const unsent = member.sharing.catchUp();
  jest.advanceTimersByTime(3000);
  jest.useRealTimers();
  expect(await unsent).toEqual({ unsent: 1, isBehind: true });
});

test('after a request hangs, a waiting change is tried again at once', async () => {
  jest.useFakeTimers();
  const starts = [];
  const hang = () => new Promise((resolve) => setTimeout(resolve, STALL_MS, !starts.push(performance.now())));
  void createPolling(
    hang,
    () => starts.length < 9,
    () => true,
  ).syncNow();
  await jest.advanceTimersByTimeAsync(100_000);
  jest.useRealTimers();
  expect([starts.length, starts[8] - starts[7]]).toEqual([9, expect.closeTo(STALL_MS, -1)]);
});

test('a refused record stays on the phone, blocks nothing, and is tried again on refresh', async () => {
  const { owner, member } = await aSharedHome();
  owner.line.carry = (call, name, [, sent]) =>
    name === 'push' && sent.chores.some((chore) => chore.name === 'Sweep')
      ? Promise.reject(new ApiFailure('invalid'))
      : call();
  for (const name of ['Mop', 'Sweep', 'Dust']) owner.actions.tick(owner.chore(name).id);
  await syncAll(owner, member);
  expect(['Mop', 'Sweep', 'Dust'].map((name) => member.chore(name).dueDate)).toEqual([
    '2027-01-13',
    '2027-01-06',
    '2027-01-13',
  ]);
  expect([...owner.state().refused.keys()]).toEqual([owner.chore('Sweep')]);

  owner.line.carry = (call) => call();
  await owner.sync.refresh();
  expect(queuedEntries(owner.state().home)).toEqual([]);
});

test('what sync brings is never refused, even past the limit', async () => {
  const { owner, code } = await aSharedHome({ Kitchen: numbered(2000) });
  await server.api.push(code, { rooms: [], chores: [aChore({ roomId: owner.room('Kitchen').id })] });
  await owner.sync.run();
  expect(choreNames(owner)).toHaveLength(2001);
});

test('a reply that comes after leaving is dropped', async () => {
  const { owner, member } = await aSharedHome();
  owner.actions.deleteChore(owner.chore('Mop').id);
  await owner.sync.run();
  member.line.carry = (call) => call().finally(member.sharing.disconnect);
  await member.sync.run();
  expect([choreNames(member).length, member.state().home.membership.remoteVersion]).toEqual([3, 0]);
});

describe('when the reply to sharing is lost', () => {
  let owner;
  beforeEach(async () => {
    owner = await aPhone({ Kitchen: ['Mop', 'Dust'] });
    owner.line.carry = (call) => call().then(offline);
    await owner.sharing.share();
    owner.line.carry = (call) => call();
  });

  test('a retry after a restart finds the same share', async () => {
    const restarted = await launch({ storage: owner.storage, api: server.api });
    await restarted.sharing.share();
    expect([...server.store.shares.keys()]).toEqual([restarted.state().home.membership.joinCode]);
  });

  test('it can be stopped', async () => {
    owner.sharing.disconnect();
    await owner.sync.run();
    expect([server.store.shares.size, choreNames(owner)]).toEqual([0, ['Dust', 'Mop']]);
  });

  test('deleting the household still takes it off the server', async () => {
    owner.actions.deleteHousehold();
    await owner.sync.run().then(settle);
    expect([server.store.shares.size, [...owner.storage.data.keys()]]).toEqual([0, ['rbc/revocations']]);
  });
});

test('nothing is shared while the owner’s key can’t be stored', async () => {
  const owner = await aPhone({ Kitchen: ['Mop'] });
  owner.storage.writesLeft = 0;
  expect([await owner.sharing.share(), server.store.shares.size]).toEqual(['notSaved', 0]);
});

test('a reply to Share that comes after joining another home leaves that home alone', async () => {
  const { code } = await aSharedHome();
  const late = await aPhone({ Shed: ['Tidy'] });
  late.line.carry = (call, name) => call().finally(() => name === 'share' && late.join(code, 'replace'));
  await late.sharing.share();
  expect(late.state().home.membership).toMatchObject({ joinCode: code, role: 'member' });
});

test('an owner who joins another home stops sharing their own, and their own code does nothing', async () => {
  const [first, second] = [await aSharedHome(), await aSharedHome()];
  expect(await first.owner.join(first.code.toLowerCase())).toBe('ownCode');
  await first.owner.join(second.code, 'replace');
  await first.owner.sync.run();
  expect([...server.store.shares.keys()]).toEqual([second.code]);
});

test('a background run hears of the others’ ticks before it plans', async () => {
  const { owner, member } = await aSharedHome();
  await member.reminders.setEnabled(true);
  owner.actions.tick(owner.chore('Mop').id);
  await owner.sync.run();
  await member.workInBackground();
  expect(member.state().scheduled).toMatchObject([{ title: '2 chores due today' }]);
});

test('polls come every 5 s, and failures back off with jitter to at most 30 s', () => {
  expect([0, 1, 2, 3, 5000].map((failures) => delayAfter(failures, 1))).toEqual([
    5000, 2000, 4000, 8000, 30_000,
  ]);
  expect([delayAfter(3, 0), delayAfter(5000, 1, true)]).toEqual([4000, 5000]);
});

describe('the client', () => {
  const apiError = (code) => JSON.stringify({ error: { code, message: '' } });
  test.each([
    ['its own not_found', 404, apiError('not_found'), 'not_found'],
    ['its own 429', 429, apiError('rate_limited'), 'rate_limited'],
    ['a proxy’s 404', 404, '<h1>Not Found</h1>', 'offline'],
    ['another service’s 404', 404, '{"error":"not_found"}', 'offline'],
    ['a log-in page', 200, '<h1>Welcome to the hotel</h1>', 'offline'],
    ['a 200 of another shape', 200, '{"rooms":[]}', 'offline'],
    ['any 5xx', 502, apiError('not_found'), 'offline'],
  ])('reads %s', async (_what, status, body, kind) => {
    const stub = createServer((_request, response) =>
      response.writeHead(status, { Connection: 'close' }).end(body),
    ).listen(0, '127.0.0.1');
    await once(stub, 'listening');
    const api = createHouseholdsApi(`http://127.0.0.1:${stub.address().port}`);
    const results = await Promise.allSettled([
      api.changes('ABCD2345', { since: 1 }),
      api.revoke('ABCD2345', 'key'),
    ]);
    stub.close();
    expect(results.map(({ reason }) => reason?.kind)).toEqual([kind, kind]);
  });
});
