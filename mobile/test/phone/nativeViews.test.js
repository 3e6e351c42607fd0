import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, ScrollView, StyleSheet, TextInput } from 'react-native';
import Animated from 'react-native-reanimated';
import { box, button, openApp, openSettings, press, tap, wait } from './phone';

// What the native side needs of our views, which neither the web build nor a query by role would miss.

const hosts = (matches) =>
  screen.root.findAll((node) => typeof node.type === 'string' && matches(node.props));
const motionStyles = () =>
  screen.UNSAFE_getAllByType(Animated.View).map(({ props }) => StyleSheet.flatten(props.style));

async function openKitchen() {
  await openApp({ Kitchen: ['Dust', 'Mop'], Hall: [] });
  await press(/^Kitchen,/);
}

test('the views that a sheet hides, and the one that takes VoiceOver’s escape, are never flattened', async () => {
  await openKitchen();
  await press(/^Edit Mop/, 'Delete');
  const [escape] = hosts((props) => props.onAccessibilityEscape);
  const [navigator] = hosts((props) => props['aria-hidden'] === true);
  const [covered] = escape.findAll((node) => node.props.style?.display === 'none');
  expect([escape, navigator, covered].map(({ props }) => props.collapsable)).toEqual([false, false, false]);
  fireEvent(escape, 'accessibilityEscape');
  expect(button('Save')).toBeOnTheScreen();
});

test('the switch is named by the prop that its native view reads', async () => {
  await openApp({});
  await openSettings();
  expect(screen.getByLabelText('Daily reminder').props.accessibilityLabel).toBe('Daily reminder');
});

test('at rest, rows are laid out where they stand, with no transform', async () => {
  await openKitchen();
  const cells = motionStyles().filter(({ left, zIndex }) => left === 0 && zIndex === 1);
  expect(cells.map(({ top, transform }) => [top, transform])).toEqual([
    [0, undefined],
    [64, undefined],
  ]);
});

test('Reanimated is given a stroke for each line of the name, and the sink from the real place', async () => {
  await openKitchen();
  await tap(box('Dust'), 10);
  const lines = [0, 22].map((y) => ({ x: 0, y, width: 100, height: 22 }));
  fireEvent(screen.getAllByText('Dust')[0], 'textLayout', { nativeEvent: { lines } });
  expect(motionStyles().filter(({ left }) => left === -4)).toMatchObject([
    { top: 0, animationName: { to: { transform: 'scaleX(1)' } }, animationDelay: 0 },
    { top: 22, animationDelay: 120 },
  ]);
  await wait(1100);
  expect(motionStyles()).toContainEqual(
    expect.objectContaining({
      top: 128,
      animationName: { from: { transform: 'translateY(-128px)' }, to: { transform: 'translateY(0px)' } },
    }),
  );
  // Android would put a plain transform back after the slide.
  expect(motionStyles().filter(({ left, transform }) => left === 0 && transform)).toEqual([]);
});

test('a new chore’s name is focused only once the sheet is up', async () => {
  await openKitchen();
  await tap(button('Add chore'), 10);
  expect([
    screen.getByLabelText('Name').props.autoFocus,
    TextInput.prototype.focus.mock.calls.length,
  ]).toEqual([undefined, 0]);
  await wait();
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

test('the focused field is scrolled to when the keyboard shows', async () => {
  await openKitchen();
  await press(/^Edit Mop/);
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValueOnce({ measureLayout: (_in, report) => report(0, 300) });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400, height: 300 } }));
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 268 });
});

test('a toast that is not a tick’s is spoken', async () => {
  const { actions, store } = await openApp({ Kitchen: ['Mop'], Hall: [] });
  const { chores, rooms } = store.getState().home;
  act(() => void actions.editChore([...chores.keys()][0], { roomId: [...rooms.keys()][1] }));
  await wait();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Mop Moved to Hall');
});
