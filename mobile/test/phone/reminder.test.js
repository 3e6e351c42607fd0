import { act, fireEvent, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { AndroidImportance } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { defineBackgroundWork } from '../../src/services/device/backgroundTask';
import { createDeviceServices } from '../../src/services/deviceServices';
import { box, button, leaveAndReturn, openApp, openSettings, press, storeHome, tap, wait } from './phone';
import { nativeModules, scheduled, system } from './system';

const NOTICE = 'Notifications are off in system settings';
const TWO_DUE = { Kitchen: ['Mop'], Hall: ['Dust'] };
const ON = { settings: { reminderEnabled: true } };
const january = (day, hour = 9, minute = 0) => new Date(2027, 0, day, hour, minute);
const tomorrows = { at: january(7), title: '2 chores due today', body: 'Kitchen, Hall' };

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
  expect(screen.getByText('Next reminder: Thu 7 Jan, 09:00 · 2 chores due today')).toBeOnTheScreen();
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
    expect(scheduled()).toEqual([{ at: january(13), title: '1 chore due today', body: 'Kitchen' }]),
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

test('with the app closed, the background task waits for a late delivery and then plans the next', async () => {
  async function wakeAt(time) {
    jest.setSystemTime(time);
    defineBackgroundWork(createDeviceServices());
    expect(await defineTask.mock.lastCall[1]()).toBe(1);
    return scheduled().map(({ at }) => at);
  }
  allow();
  await storeHome(TWO_DUE, ON.settings);
  expect(await wakeAt(january(6, 22))).toEqual([january(7)]);
  expect(await wakeAt(january(7, 9, 40))).toEqual([january(7)]);
  system.requests.clear();
  expect(await wakeAt(january(7, 10, 40))).toEqual([january(8)]);
});

test('tapping it opens Rooms', async () => {
  await openApp(TWO_DUE);
  await openSettings();
  await press('Share');
  act(() =>
    DeviceEventEmitter.emit('onDidReceiveNotificationResponse', {
      notification: { request: { content: {} } },
    }),
  );
  await wait();
  expect(button('Kitchen, 1 due')).toBeOnTheScreen();
});

test('a new time zone restarts the runtime, and only a new one', async () => {
  await openApp(TWO_DUE);
  await leaveAndReturn();
  expect(reloadAppAsync).not.toHaveBeenCalled();
  await leaveAndReturn(() => (system.timeZone = 'Asia/Tokyo'));
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
