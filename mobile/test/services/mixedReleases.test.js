import { FIRST_RELEASE } from '../../../test-support/firstRelease';
import { homeRecords, storedEntries } from '../../../test-support/records';
import { removeFolder, scratchFolder, startServer } from '../../../test-support/server';
import { createHouseholdsApi } from '../../src/api/households';
import { fakeStorage, launch, settle } from '../support/fakeDevice';
import { addChore, choreNames, phoneOn, syncAll } from '../support/household';

const first = require(FIRST_RELEASE.services);
const OLD_SERVER = [process.execPath, FIRST_RELEASE.server];
const HOME = { Kitchen: ['Mop', 'Sweep'], Garage: ['Bike', 'Oil'] };

let now = Date.parse('2027-01-06T10:00Z');
const clock = () => new Date((now += 1000));

let server, DATA_DIR;
beforeEach(() => (DATA_DIR = scratchFolder()));
afterEach(() => server.stop().then(() => removeFolder(DATA_DIR)));

/** An owner on release 1.0.0, and a member on this one. */
async function aMixedHousehold(command) {
  server = await startServer({ DATA_DIR }, command);
  const storage = fakeStorage(storedEntries(homeRecords(HOME), {}, 1));
  const old = await launch(
    { storage, api: first.createHouseholdsApi(server.url), now: clock },
    first.createServices,
  );
  await old.sharing.share();
  const current = await phoneOn(createHouseholdsApi(server.url), clock);
  await current.join(old.state().home.membership.joinCode);
  return { old, current, storage };
}

describe.each([
  ['1.0.0', OLD_SERVER],
  ['this release', undefined],
])('on the server of %s', (_release, command) => {
  test('ticks, edits and deletions cross both ways, and this release takes nothing from the other', async () => {
    const { old, current } = await aMixedHousehold(command);
    old.actions.tick(old.chore('Mop').id);
    old.actions.deleteRoom(old.room('Garage').id);
    current.actions.editChore(current.chore('Mop').id, { note: 'Hot water' });
    current.actions.editChore(current.chore('Bike').id, { roomId: current.room('Kitchen').id });
    current.actions.deleteChore(current.chore('Sweep').id);
    await syncAll(old, current);
    for (const phone of [old, current]) {
      expect(choreNames(phone)).toEqual(['Bike', 'Mop']);
      expect(phone.chore('Mop')).toMatchObject({ dueDate: '2027-01-13', note: 'Hot water' });
    }

    old.sharing.disconnect();
    await syncAll(old, current);
    expect(current.state().home.membership.sharingLost).toBe(true);
  });

  test('an owner who updates with changes unsent sends them, and is still the owner', async () => {
    const { old, current, storage } = await aMixedHousehold(command);
    old.actions.tick(old.chore('Mop').id);
    addChore(old, 'Garage', 'Paint');
    await settle();
    const updated = await launch({ storage, api: createHouseholdsApi(server.url), now: clock });
    await syncAll(updated, current);
    expect([choreNames(current).length, current.chore('Mop').dueDate]).toEqual([5, '2027-01-13']);
    updated.sharing.disconnect();
    await syncAll(updated, current);
    expect(current.state().home.membership.sharingLost).toBe(true);
  });
});

test('the server is updated under a household, which carries on', async () => {
  const { old, current } = await aMixedHousehold(OLD_SERVER);
  await server.stop();
  old.actions.tick(old.chore('Mop').id);
  current.actions.tick(current.chore('Sweep').id);
  server = await startServer({ DATA_DIR, PORT: new URL(server.url).port });
  await syncAll(old, current);
  expect([old.chore('Sweep').dueDate, current.chore('Mop').dueDate]).toEqual(['2027-01-13', '2027-01-13']);
  expect(current.state().home.membership.history).toMatch(/^2-/);
});
