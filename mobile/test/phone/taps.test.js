import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';
import { box, button, openApp, openSettings, press, tap, wait } from './phone';
import { touch } from './thumb';

const boxAt = (place) => [50, place * 64 + 32];

async function openKitchen() {
  await openApp({ Kitchen: ['Dust', 'Mop', 'Sweep'] });
  await press(/^Kitchen,/);
}

test.each([3, 10])(
  'Undo works with the thumb sliding %d px, though the toast asks for the touch',
  async (slide) => {
    await openKitchen();
    await tap(box('Dust'));
    expect(await touch(button('Undo'), { slide })).toBe(true);
    expect(box('Dust')).not.toBeChecked();
  },
);

test('the second half of a double tap does not answer the question that the first half raised', async () => {
  await openApp({ Kitchen: ['Mop'] });
  await openSettings();
  await touch(button('Delete household'), { thenWait: 300 });
  await touch(button('Delete'), { thenWait: 300 });
  expect(screen.getByText('Delete “Our home”?')).toBeOnTheScreen();
  await touch(button('Delete'), { thenWait: 800 });
  expect(button('Start a home')).toBeOnTheScreen();
});

test('nor does it flip a switch', async () => {
  const { store } = await openApp({ Kitchen: ['Mop'] });
  await touch(screen.getByRole('tab', { name: 'Settings' }));
  for (const isMeant of [false, true]) {
    await touch(screen.getByLabelText('Daily reminder'), { thenWait: 0 });
    fireEvent(screen.getByLabelText('Daily reminder'), 'valueChange', true);
    await wait(600);
    expect(store.getState().settings.reminderEnabled).toBe(isMeant);
  }
});

test('a scroll is no first half, though it ends as a tap does', async () => {
  await openKitchen();
  await touch(box('Mop'), { at: boxAt(1), slide: 40, isScroll: true });
  expect(box('Mop')).not.toBeChecked();
  await touch(box('Mop'), { at: boxAt(1) });
  expect(box('Mop')).toBeChecked();
});

test('a field that a tap brings up or uncovers takes no touch until a second half can’t come', async () => {
  const isShielded = (view) =>
    Boolean(view) && (view.props.pointerEvents === 'box-only' || isShielded(view.parent));
  const shields = () => ['Name', 'Note'].map((label) => isShielded(screen.getByLabelText(label)));
  await openKitchen();
  for (const [first, then] of [
    [/^Edit Mop/, () => press('Delete')],
    ['Cancel', () => {}],
  ]) {
    await touch(button(first), { thenWait: 400 });
    expect(shields()).toEqual([true, true]);
    await wait(200);
    expect(shields()).toEqual([false, false]);
    await then();
  }
});

test.each([
  [false, 'Mop'],
  [true, 'Sweep'],
])('with a screen reader %s, a touch on Sweep where Mop just stood ticks %s', async (isOn, name) => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isOn);
  await openKitchen();
  await tap(box('Dust'), 1200);
  await touch(box('Sweep'), { at: boxAt(1) });
  expect(['Mop', 'Sweep'].filter((each) => box(each).props.accessibilityState.checked)).toEqual([name]);
});

test('a touch between two moving rows is refused, and that is felt', async () => {
  await openKitchen();
  await tap(box('Dust'), 1400);
  await touch(box('Sweep'), { at: boxAt(1) });
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(1);
  expect(screen.getAllByTestId('refused').length).toBeGreaterThanOrEqual(2);
  if (Platform.OS === 'ios') expect(Haptics.notificationAsync).toHaveBeenCalledWith('warning');
  else expect(Haptics.performAndroidHapticsAsync).toHaveBeenLastCalledWith('long-press');
});
