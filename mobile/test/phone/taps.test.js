import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { box, button, openApp, openSettings, press, tap, wait } from './phone';
import { touch } from './thumb';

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

test.each([false, true])('with a screen reader %s, a moving row takes a touch only then', async (isOn) => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isOn);
  await openKitchen();
  await tap(box('Dust'), 1100);
  await touch(box('Mop'));
  expect(box('Mop').props.accessibilityState.checked).toBe(isOn);
});
