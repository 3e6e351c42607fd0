import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { numbered } from '../../../test-support/records';
import * as smallPrint from '../../src/screens/chores/smallPrint';
import { box, button, leaveAndReturn, openApp, press, tap, wait } from './phone';

const topOf = (element) => StyleSheet.flatten(element.props.style)?.top ?? topOf(element.parent);

const order = () =>
  screen
    .getAllByRole('checkbox')
    .sort((a, b) => topOf(a) - topOf(b))
    .map((element) => element.props.accessibilityLabel);

async function openKitchen(chores = ['Dust', 'Mop', 'Sweep']) {
  await openApp({ Kitchen: chores });
  await press(/^Kitchen,/);
}

test('a tick is felt, spoken and struck through, then sinks, and Undo brings it back', async () => {
  await openKitchen();
  await tap(box('Dust'), 10);
  expect(box('Dust')).toBeChecked();
  expect(order()).toEqual(['Dust', 'Mop', 'Sweep']);
  expect(
    Platform.OS === 'ios' ? Haptics.impactAsync : Haptics.performAndroidHapticsAsync,
  ).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls[0][0]).toMatch(/^Done: Dust/);

  await wait(1600);
  expect(order()).toEqual(['Mop', 'Sweep', 'Dust']);
  expect(screen.getAllByText('Dust')[0]).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(button('Edit Dust, done today · next: Wed 13 Jan')).toBeOnTheScreen();

  await press('Undo');
  expect(box('Dust')).not.toBeChecked();
  expect(order()).toEqual(['Dust', 'Mop', 'Sweep']);
});

test.each([
  [false, 5000],
  [true, 20_000],
])('with a screen reader %s, Undo lasts %d ms', async (isOn, ms) => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isOn);
  await openKitchen();
  await tap(box('Mop'), ms - 100);
  expect(button('Undo')).toBeOnTheScreen();
  await wait(200);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a tick draws its own row again and no other', async () => {
  await openKitchen(numbered(500));
  const describeRow = jest.spyOn(smallPrint, 'smallPrintOf');
  await tap(box('Chore 3'), 10);
  expect(new Set(describeRow.mock.calls.map(([chore]) => chore.name))).toEqual(new Set(['Chore 3']));
});

test('with the app left open, a chore is back at midnight', async () => {
  await openKitchen([{ name: 'Wipe', recurrence: 'daily' }]);
  await tap(box('Wipe'), 6000);
  jest.setSystemTime(new Date(2027, 0, 6, 23, 59, 58));
  await wait(1000);
  expect(box('Wipe')).toBeChecked();
  await wait(2500);
  expect(box('Wipe')).not.toBeChecked();
});

test('the room goes quiet, and the chore is back on returning the next day', async () => {
  await openKitchen([{ name: 'Wipe', recurrence: 'daily' }]);
  await tap(box('Wipe'), 1600);
  expect(screen.getByText('All done here')).toBeOnTheScreen();
  await leaveAndReturn(() => jest.setSystemTime(new Date(2027, 0, 7, 8)));
  expect(box('Wipe')).not.toBeChecked();
  expect(screen.queryByText('All done here')).toBeNull();
});
