import AsyncStorage from '@react-native-async-storage/async-storage';
import dateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import timeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  KeyboardAvoidingView,
  Modal,
  NativeModules,
  Platform,
  RefreshControl,
  ScrollView,
  Share,
} from 'react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { nextId } from '../../../test-support/records';
import { serverAddress } from '../../src/api/address';
import { TapGuardProvider } from '../../src/components/taps/useTap';
import { ServicesContext } from '../../src/context/ServicesContext';
import * as smallPrint from '../../src/screens/chores/smallPrint';
import { PillTabBar } from '../../src/navigation/PillTabBar';
import { createServices } from '../../src/services/createServices';
import { deviceLocales } from '../../src/services/device/locales';
import { notifier } from '../../src/services/reminders/notifier';
import { directServer } from '../support/directApi';
import { createDeviceServices } from '../../src/services/deviceServices';
import { box, button, changeAppState, openApp, openSettings, press, tap, wait } from './phone';

const servicesWith = (api) =>
  createServices({
    storage: AsyncStorage,
    notifier,
    locales: deviceLocales,
    api,
    isInFront: createDeviceServices().isInFront,
    now: () => new Date(),
    newId: nextId,
  });
const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const ancestors = (element) => (element ? [element, ...ancestors(element.parent)] : []);

async function pick(label, mode, date) {
  if (Platform.OS === 'android') {
    (mode === 'date' ? dateDialog : timeDialog).open.mockResolvedValue(
      date ? { action: `${mode}SetAction`, timestamp: date.getTime() } : { action: 'dismissedAction' },
    );
    return press(label);
  }
  if (date) fireEvent(screen.getByLabelText(label), 'change', { nativeEvent: { timestamp: date.getTime() } });
  return wait();
}

test('from first launch to a first tick, and on to deleting the household', async () => {
  await openApp();
  await press('Start a home');
  shows('No rooms yet');
  await press('Add room', 'Save', 'Skip', 'Kitchen, all quiet');
  shows('Nothing here yet');
  await tap(screen.getAllByRole('button', { name: 'Suggestions' })[1]);
  await tap(box(/^Wash the dishes/));
  await press('Add 1');
  await tap(box('Wash the dishes'));
  await tap(box('Wash the dishes'));
  await press(/^Not done/, 'Back');

  fireEvent(button('Kitchen, 1 due'), 'longPress');
  await wait();
  await press('Edit room');
  type('Name', 'Galley');
  await press('Save');
  expect(button('Galley, 1 due')).toBeOnTheScreen();

  await openSettings();
  await press('Delete household', 'Delete');
  expect(button('Start a home')).toBeOnTheScreen();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('the editor takes the native pickers, ignores a cancelled one, and keeps Save above the keyboard', async () => {
  await openApp({ Kitchen: ['Mop'] });
  await press(/^Kitchen,/, /^Edit Mop/);
  if (Platform.OS === 'ios') await press('Every');
  fireEvent(screen.getAllByLabelText('Every').at(-1), 'valueChange', 3, 2);
  await pick('Next due', 'date', new Date(2027, 1, 2, 12));
  await pick('Next due', 'date', null);

  const aroundSave = ancestors(button('Save')).map((element) => element.type);
  expect([aroundSave.includes(KeyboardAvoidingView), aroundSave.includes(ScrollView)]).toEqual([true, false]);
  await press('Save');
  expect(button('Edit Mop, Every 3 weeks · next: 2 Feb')).toBeOnTheScreen();
});

test('the reminder time takes the native picker', async () => {
  const { store } = await openApp({});
  await openSettings();
  await pick('Reminder time', 'time', new Date(2027, 0, 6, 18, 5));
  expect(store.getState().settings.reminderTime).toBe('18:05');
});

test('the back button closes a sheet, but asks before dropping typed text', async () => {
  async function goBack() {
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await wait();
  }
  await openApp({ Kitchen: ['Mop'] });
  await press(/^Kitchen,/, 'Add chore');
  type('Name', 'Half a tho');
  await goBack();
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half a tho');
  type('Name', '');
  await goBack();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('the notebook keeps clear of the status bar and the home bar', async () => {
  useSafeAreaInsets.mockReturnValue({ top: 59, bottom: 34, left: 0, right: 0 });
  await openApp({ Kitchen: ['Mop'] });
  await press(/^Kitchen,/);
  const styles = ancestors(button('Add chore')).flatMap((element) => element.props.style);
  expect(styles).toContainEqual(expect.objectContaining({ paddingTop: 59, paddingBottom: 34 }));
});

test('sharing sends an invitation through the share sheet, and pulling down syncs', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const { api } = directServer(Date.now);
  const services = servicesWith(api);
  await openApp({ Kitchen: ['Mop'] }, { services });
  await openSettings();
  await press('Share', 'Share', 'Send invitation', 'Back', 'Join a household');
  const [[{ message }]] = share.mock.calls;
  type('Join code', message);
  await press('Join');
  shows('That is this household’s own code.');

  await press('Back');
  await tap(screen.getByRole('tab', { name: 'Rooms' }));
  const changes = jest.spyOn(api, 'changes');
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(changes).toHaveBeenCalledTimes(1);
});

test('a backup goes to the share sheet or, on Android, a folder, and comes back through the document picker', async () => {
  const isAndroid = Platform.OS === 'android';
  const folder = new Directory(Paths.document, 'picked');
  folder.create({ idempotent: true });
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' })
    .mockResolvedValueOnce(folder);
  await openApp({ Kitchen: ['Mop'] });
  await openSettings();
  await press('Save a backup');
  expect(screen.queryByText(/could not be saved|in the folder/)).toBeNull();
  await press('Save a backup');
  expect(screen.queryAllByText(/in the folder/)).toHaveLength(Number(isAndroid));
  expect(Directory.pickDirectoryAsync.mock.lastCall).toEqual(
    isAndroid ? [expect.stringMatching(/^content:.*Documents$/)] : undefined,
  );
  await press('Delete household', 'Delete');
  const uri = isAndroid ? folder.list()[0].uri : shareAsync.mock.lastCall[0];
  expect(uri).toMatch(/chores-2027-01-06\.json$/);

  getDocumentAsync
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockResolvedValueOnce({ assets: [{ uri }] });
  await press('Restore a backup', 'Restore a backup');
  // Android reads the user's own file, which must stay; iOS reads a copy, which must not.
  expect([button('Kitchen, 1 due'), new File(uri).exists]).toEqual([expect.anything(), isAndroid]);
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: !isAndroid });
});

test('a video is refused by its size, unread', async () => {
  const video = new File(Paths.document, 'film.mp4');
  video.write('…');
  const reading = jest.spyOn(File.prototype, 'text');
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: video.uri, size: 900_000_000 }] });
  await openApp();
  await press('Restore a backup');
  expect([screen.getByText(/over 20 MB/), reading.mock.calls]).toEqual([expect.anything(), []]);
});

test('a change is pushed straight away, and not at the next poll', async () => {
  const { api } = directServer(Date.now);
  const { sharing } = await openApp({ Kitchen: ['Mop'] }, { services: servicesWith(api) });
  await act(sharing.share);
  await press(/^Kitchen,/);
  const pushes = jest.spyOn(api, 'push');
  await tap(box('Mop'), 200);
  expect(pushes.mock.calls).toMatchObject([[expect.any(String), { chores: [{ dueDate: '2027-01-13' }] }]]);
});

test('the tab bar emits tabPress, and obeys a listener that prevents it', () => {
  const navigation = { emit: jest.fn(() => ({ defaultPrevented: true })), navigate: jest.fn() };
  const routes = ['Rooms', 'Settings'].map((name) => ({ name, key: `${name}-key` }));
  const state = { index: 0, routes, routeNames: ['Rooms', 'Settings'] };
  render(
    <ServicesContext value={servicesWith(null)}>
      <TapGuardProvider>
        <PillTabBar state={state} navigation={navigation} insets={{ bottom: 0 }} />
      </TapGuardProvider>
    </ServicesContext>,
  );
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  expect([navigation.emit.mock.calls, navigation.navigate.mock.calls]).toMatchObject([
    [[{ type: 'tabPress', target: 'Settings-key' }]],
    [],
  ]);
});

test('polls pause in the background, and start again on return', async () => {
  const { api } = directServer(Date.now);
  const { sharing } = await openApp({ Kitchen: ['Mop'] }, { services: servicesWith(api) });
  await act(sharing.share);
  await wait(5100);
  const changes = jest.spyOn(api, 'changes');
  await changeAppState('background');
  await wait(12_000);
  expect(changes).not.toHaveBeenCalled();
  await changeAppState('active');
  await wait(5100);
  expect(changes).toHaveBeenCalledTimes(2);
});

test('a build with no server says so', async () => {
  await openApp(null, { services: servicesWith(null) });
  await press('Join a household');
  shows(/Sharing is not set up/);
});

describe('the server address', () => {
  afterEach(() => {
    global.__DEV__ = true;
    delete process.env.EXPO_PUBLIC_API_URL;
  });

  test.each([
    [false, 'https://chores.example/', 'https://chores.example'],
    [false, 'http://chores.example', null],
    [false, '', null],
    [true, '', 'http://dev.example:3000'],
  ])('in development %s, given %j, is %j', (isDevelopment, given, address) => {
    NativeModules.SourceCode.getConstants = () => ({ scriptURL: 'http://dev.example:8081/index.bundle' });
    global.__DEV__ = isDevelopment;
    process.env.EXPO_PUBLIC_API_URL = given;
    expect(serverAddress()).toBe(address);
  });
});

test('failed read: a message with a retry, and never onboarding', async () => {
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('I/O'));
  await openApp({ Kitchen: ['Mop'] });
  shows('Your home could not be opened');
  await press('Try again');
  expect(button('Kitchen, 1 due')).toBeOnTheScreen();
});

test('a crash while drawing offers a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await openApp({ Kitchen: ['Mop'] });
  jest.spyOn(smallPrint, 'smallPrintOf').mockImplementation(() => {
    throw new Error('Broken');
  });
  await press(/^Kitchen,/);
  shows('Something went wrong');
  await press('Back to my rooms');
  expect(button('Kitchen, 1 due')).toBeOnTheScreen();
});
