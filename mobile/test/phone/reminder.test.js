import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { AndroidImportance } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState, DeviceEventEmitter, Linking, Platform } from 'react-native';
import { defineBackgroundWork } from '../../src/services/device/backgroundTask';
import { createDeviceServices } from '../../src/services/deviceServices';
import {
  box,
  button,
  changeAppState,
  leaveAndReturn,
  openApp,
  openSettings,
  press,
  storeHome,
  tap,
  wait,
} from './phone';
import { nativeModules, scheduled, system } from './system';

const NOTICE = 'Notifications are off in system settings';
const TWO_DUE = { Kitchen: ['Mop'], Hall: ['Dust'] };
const ON = { settings: { reminderEnabled: true } };
const january = (day, hour = 9, minute = 0) => new Date(2027, 0, day, hour, minute);
const NINE = { hour: 9, minute: 0 };
const tomorrows = { type: 'daily', ...NINE, title: '2 chores due today', body: 'Kitchen, Hall' };

const allow = () => (system.permission = { granted: true, canAskAgain: true });

async function setSwitch(isOn) {
  fireEvent(screen.getByLabelText('Daily reminder'), 'valueChange', isOn);
  await wait();
}

test('permission is asked only when it is switched on, and then there is one entry until it is switched off', async () => {
  await openApp(TWO_DUE);
  await openSettings();
  expect([system.prompts, scheduled()]).toEqual([0, []]);

  await setSwitch(true);
  expect([system.prompts, scheduled(), system.backgroundTasks.size]).toEqual([1, [tomorrows], 1]);
  expect(screen.getByText('Next reminder: Thu 7 Jan, 09:00 · 2 chores due')).toBeOnTheScreen();
  expect([...system.requests.values()][0].given.channelId).toBe('daily-reminder');

  await setSwitch(false);
  expect([scheduled(), system.backgroundTasks.size]).toEqual([[], 0]);
});

test('ticking the last due chore moves it to the next day with something due', async () => {
  allow();
  await openApp({ Kitchen: ['Mop'] }, ON);
  await press(/^Kitchen,/);
  await tap(box('Mop'), 1);
  await leaveAndReturn(() =>
    expect(scheduled()).toEqual([
      { type: 'weekly', weekday: 4, ...NINE, title: '1 chore due today', body: 'Kitchen' },
    ]),
  );
});

test('an entry more than a week ahead is dated', async () => {
  allow();
  await openApp({ Kitchen: [{ dueDate: '2027-01-14' }] }, ON);
  expect(scheduled()).toMatchObject([{ type: 'date', timestamp: january(14).getTime() }]);
});

test('ticks made just after a reminder correct the count that will repeat', async () => {
  allow();
  await openApp(TWO_DUE, ON);
  await leaveAndReturn(() => {
    jest.setSystemTime(january(7, 9, 5));
    system.delivered = ['daily-reminder'];
  });
  await press(/^Kitchen,/);
  await tap(box('Mop'));
  expect([system.delivered, scheduled()]).toEqual([
    [],
    [{ ...tomorrows, title: '1 chore due today', body: 'Hall' }],
  ]);
});

test.each([
  [true, 'Next reminder: Thu 7 Jan, 9:00 am · 2 chores due'],
  [false, NOTICE],
])('the offer says what came of it when the prompt is answered %s', async (answer, outcome) => {
  Object.assign(system, { answersPrompt: answer, uses24hourClock: false });
  await openApp(TWO_DUE, { settings: { reminderOffered: false } });
  expect(screen.getByText(/One reminder at 9:00 am/)).toBeOnTheScreen();
  await press('Remind me');
  expect(screen.getByText(outcome)).toBeOnTheScreen();
  await press('Dismiss');
  expect(screen.queryByText(outcome)).toBeNull();
});

test('an open prompt is not a refusal', async () => {
  jest.spyOn(nativeModules.permissions, 'requestPermissionsAsync').mockReturnValueOnce(new Promise(() => {}));
  system.permission.status = 'denied';
  await openApp(TWO_DUE);
  await openSettings();
  await setSwitch(true);
  expect(screen.queryByText(NOTICE)).toBeNull();
  expect(screen.getByText(/Waiting for you to allow/)).toBeOnTheScreen();
});

test('one that falls due with the app open is shown', async () => {
  DeviceEventEmitter.emit('onHandleNotification', { id: 'due', notification: { request: { content: {} } } });
  await wait(100);
  expect(nativeModules.handler.handleNotificationAsync).toHaveBeenCalledWith(
    'due',
    expect.objectContaining({ shouldShowBanner: true }),
  );
});

test('refused, granted later, then revoked', async () => {
  system.answersPrompt = false;
  await openApp(TWO_DUE);
  await openSettings();
  await setSwitch(true);
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  expect(scheduled()).toEqual([]);
  await press('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await leaveAndReturn(allow);
  expect([screen.queryByText(NOTICE), scheduled()]).toEqual([null, [tomorrows]]);

  // On Android, silencing the channel is a way of its own to revoke.
  await leaveAndReturn(() =>
    Platform.OS === 'android'
      ? (system.channel.importance = AndroidImportance.NONE)
      : (system.permission = { granted: false }),
  );
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  expect(scheduled()).toEqual([]);
});

test('a reminder that could not be set is shown, and tried again', async () => {
  allow();
  const refusal = jest
    .spyOn(nativeModules.scheduler, 'scheduleNotificationAsync')
    .mockRejectedValue(new Error('No'));
  await openApp(TWO_DUE, ON);
  await openSettings();
  expect(screen.getByText(/could not be set/)).toBeOnTheScreen();
  refusal.mockRestore();
  await wait(5000);
  expect([screen.queryByText(/could not be set/), scheduled()]).toEqual([null, [tomorrows]]);
});

test('coming back arms the entry again, but an unrelated change does not', async () => {
  allow();
  const { actions } = await openApp(TWO_DUE, ON);
  act(() => void actions.renameHousehold('Flat 2'));
  await wait();
  expect(system.timesArmed).toBe(1);
  await leaveAndReturn();
  expect([system.timesArmed, scheduled()]).toEqual([2, [tomorrows]]);
});

async function wakeAt(time) {
  jest.setSystemTime(time);
  AppState.currentState = 'background';
  defineBackgroundWork(createDeviceServices());
  return defineTask.mock.lastCall[1]();
}

test('a task that wakes a screen in the background leaves a late reminder alone, and coming to the front does not', async () => {
  allow();
  const services = await openApp(TWO_DUE, ON);
  await changeAppState('background');
  jest.setSystemTime(january(7, 9, 20));
  await act(services.workInBackground);
  await wait(3000);
  expect(system.timesArmed).toBe(1);
  await changeAppState('active');
  await wait();
  expect(system.timesArmed).toBe(2);
});

test('the background task closes up the rhythm and the count, but waits for a late delivery', async () => {
  allow();
  await storeHome({ Kitchen: [{ dueDate: '2027-01-09' }], Hall: [{ dueDate: '2027-01-10' }] }, ON.settings);
  const seen = [];
  for (const time of [january(6, 22), january(8, 22), january(9, 9, 40), january(9, 11, 40)]) {
    expect(await wakeAt(time)).toBe(1);
    seen.push(scheduled().map(({ type, title }) => `${type}: ${title}`));
  }
  expect(seen.flat()).toEqual([
    'weekly: 1 chore due today',
    'daily: 1 chore due today',
    'daily: 1 chore due today',
    'daily: 2 chores due today',
  ]);
});

test('loading the bundle defines the background task, with no screen', async () => {
  allow();
  await storeHome(TWO_DUE, ON.settings);
  require('../../index');
  await defineTask.mock.lastCall[1]();
  expect(scheduled()).toEqual([tomorrows]);
});

test('a tap that starts the app opens Today, once', async () => {
  system.lastResponse = { notification: { request: { content: {} } } };
  await openApp(TWO_DUE);
  await wait();
  expect([screen.getByRole('heading', { name: 'Today' }), system.lastResponse]).toEqual([
    expect.anything(),
    null,
  ]);
});

test('tapping it opens Today, with Rooms beneath', async () => {
  await openApp(TWO_DUE);
  await openSettings();
  await press('Share');
  act(() =>
    DeviceEventEmitter.emit('onDidReceiveNotificationResponse', {
      notification: { request: { content: {} } },
    }),
  );
  await wait();
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  await press('Back');
  expect(button('Kitchen, 1 due')).toBeOnTheScreen();
});

test('a new time zone restarts the runtime, and only a new one', async () => {
  await openApp(TWO_DUE);
  await leaveAndReturn();
  expect(reloadAppAsync).not.toHaveBeenCalled();
  await leaveAndReturn(() => (system.timeZone = 'Asia/Tokyo'));
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('a zone that changed before the screen came restarts it too', async () => {
  system.timeZone = 'Asia/Tokyo';
  await openApp(TWO_DUE);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('the restart waits until everything is saved', async () => {
  const { actions } = await openApp(TWO_DUE);
  const write = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockRejectedValue(new Error('Full'));
  act(() => void actions.renameHousehold('Flat 2'));
  await leaveAndReturn(() => (system.timeZone = 'Asia/Tokyo'));
  AsyncStorage.multiSet.mockImplementation(write);
  expect(reloadAppAsync).not.toHaveBeenCalled();
  await leaveAndReturn();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('a background run that can’t restart in the new zone plans nothing by the old one', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  reloadAppAsync.mockRejectedValueOnce(new Error('The current activity is no longer available'));
  allow();
  await storeHome(TWO_DUE, ON.settings);
  system.timeZone = 'Asia/Tokyo';
  expect([await wakeAt(january(6, 22)), scheduled()]).toEqual([2, []]);
});
