import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { TapRules, WatchedControl } from './tapGuard';

/** The props that report a view's touches to the guard. */
export const touchProps = (control: WatchedControl, rules: TapRules): ViewProps => ({
  onTouchStart: ({ nativeEvent: { pageX, pageY, timestamp } }) =>
    control.land({ x: pageX, y: pageY, at: timestamp }, rules),
  onTouchMove: ({ nativeEvent: { pageX, pageY } }) => control.move({ x: pageX, y: pageY }),
  onTouchEnd: ({ nativeEvent }) => control.lift(nativeEvent.timestamp),
  onTouchCancel: () => control.lift(),
});

/** A keyboard or a screen reader presses with no touch, and so is always admitted. */
export const admitsPress = (
  control: WatchedControl,
  rules: TapRules,
  _event?: GestureResponderEvent,
): boolean => control.admits(rules);
