import type { MouseEvent, PointerEvent, SyntheticEvent } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { Spot, TapRules, WatchedControl } from './tapGuard';

const spotOf = ({ clientX, clientY, timeStamp }: MouseEvent): Spot => ({
  x: clientX,
  y: clientY,
  at: timeStamp,
});

export function touchProps(control: WatchedControl, rules: TapRules): ViewProps {
  // Left alone, the browser would move the focus or open a picker for a stray tap.
  const stopIfStray = (event: SyntheticEvent) => {
    if (event.cancelable && !control.admits(rules)) event.preventDefault();
  };
  const handlers = {
    onPointerDown: (event: PointerEvent) => event.button === 0 && control.land(spotOf(event), rules),
    onPointerMove: (event: PointerEvent) => control.move(spotOf(event)),
    onPointerUp: ({ timeStamp }: PointerEvent) => control.lift(timeStamp),
    onPointerCancel: () => control.lift(),
    onPointerLeave: () => control.lift(),
    onMouseDown: stopIfStray,
    onTouchEnd: stopIfStray,
  };
  return handlers as unknown as ViewProps;
}

export function admitsPress(
  control: WatchedControl,
  rules: TapRules,
  event?: GestureResponderEvent,
): boolean {
  if (!event) return control.admits(rules);
  const click = event as unknown as MouseEvent;
  // `detail` is 0 for what a keyboard or a screen reader presses.
  return !click.detail || control.admits(rules, spotOf(click));
}
