import type { KeyboardEvent } from 'react';
import type { PressableProps } from 'react-native';

const pressOnSpace = {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};

/** React Native for Web gives Space to buttons only, but people expect it of checkboxes, radios and tabs. */
export const spaceKeyProps = (role: PressableProps['role']): object | null =>
  role === 'button' ? null : pressOnSpace;
