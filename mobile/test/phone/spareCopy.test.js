import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import {
  box,
  button,
  changeAppState,
  leaveAndReturn,
  openApp,
  openSettings,
  press,
  tap,
  wait,
} from './phone';

/** Android's AsyncStorage does this to itself after one failed opening. */
async function reopenWithStorageEmptied() {
  screen.unmount();
  await AsyncStorage.clear();
  await changeAppState('active');
  await openApp();
  await wait();
}

async function tickAndLeave(name) {
  await tap(box(name));
  await leaveAndReturn();
}

if (Platform.OS === 'ios') {
  test('no spare copy is left where iCloud would take it', async () => {
    await openApp({ Kitchen: ['Mop'] });
    await leaveAndReturn();
    expect(Paths.document.list()).toEqual([]);
  });
} else {
  test('a home whose storage emptied itself is back as it was left, and says so', async () => {
    await openApp({ Kitchen: ['Dust', 'Mop', 'Oven'] });
    await press(/^Kitchen,/);
    await tickAndLeave('Oven');
    await wait(4000);
    await tickAndLeave('Mop');
    await reopenWithStorageEmptied();
    expect(button('Kitchen, 1 due')).toBeOnTheScreen();
    expect(screen.getByText(/^Restored “Our home”/)).toBeOnTheScreen();

    await reopenWithStorageEmptied();
    expect(button('Kitchen, 1 due')).toBeOnTheScreen();
  });

  test('one that was deleted on purpose stays deleted, and leaves no file', async () => {
    await openApp({ Kitchen: ['Mop'] });
    await leaveAndReturn();
    await openSettings();
    await press('Delete household', 'Delete');
    await reopenWithStorageEmptied();
    expect([button('Start a home'), Paths.document.list()]).toEqual([expect.anything(), []]);
  });

  test('an older spare never replaces what storage holds', async () => {
    await openApp({ Kitchen: ['Mop'] });
    await leaveAndReturn();
    await press(/^Kitchen,/);
    await tap(box('Mop'));
    screen.unmount();
    await openApp();
    expect(button('Kitchen, all quiet')).toBeOnTheScreen();
  });

  test('a full disk keeps the last spare', async () => {
    await openApp({ Kitchen: ['Mop'] });
    await leaveAndReturn();
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });
    await press(/^Kitchen,/);
    await tickAndLeave('Mop');
    await reopenWithStorageEmptied();
    expect(button('Kitchen, 1 due')).toBeOnTheScreen();
  });
}
