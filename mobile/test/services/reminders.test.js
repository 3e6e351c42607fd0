import { homeRecords, storedEntries } from '../../../test-support/records';
import { fakeNotifier, fakeStorage, launch, settle } from '../support/fakeDevice';

let now, device;
const at = (time, day = '06') => new Date(`2027-01-${day}T${time}Z`);

beforeEach(() => {
  now = at('08:00');
  const storage = fakeStorage(storedEntries(homeRecords({ Kitchen: ['Mop'] }), { reminderEnabled: true }));
  device = { storage, notifier: fakeNotifier(), now: () => now };
});

test('an entry is in the stored log before the system is given it', async () => {
  const { multiSet } = device.storage;
  device.storage.multiSet = (pairs) => settle().then(() => multiSet(pairs));
  const logged = [];
  device.notifier.scheduler.schedule = async () => logged.push(device.storage.data.get('rbc/reminderLog'));
  await (await launch(device)).reminders.replan();
  expect(logged).toEqual([expect.stringContaining('2027-01-06T09:00')]);
});

test('a day stays spent when the household is deleted, and the log goes once that day is past', async () => {
  let app = await launch(device);
  await app.reminders.replan();
  now = at('10:00');
  app.actions.deleteHousehold();
  await app.reminders.replan().then(settle);
  const left = new Map(device.storage.data);

  app = await launch(device);
  app.actions.startHome();
  app.actions.addRoom(app.newId(), { name: 'Hall', type: 'custom', color: '#2F7A4B', icon: 'home' });
  app.actions.addChore({ name: 'Dust', recurrence: 'weekly', interval: 1, roomId: app.room('Hall').id });
  app.actions.changeSettings({ reminderTime: '18:00' });
  await app.reminders.setEnabled(true);
  expect(app.state().scheduled).toMatchObject([{ at: at('18:00', '07') }]);

  now = at('10:00', '09');
  const storage = fakeStorage(left);
  await (await launch({ ...device, storage, notifier: fakeNotifier() })).reminders.replan().then(settle);
  expect([[...left.keys()], storage.data.size]).toEqual([['rbc/reminderLog'], 0]);
});
