import type { PressableProps } from 'react-native';

/** Phones activate any focused control from a keyboard by themselves. */
export const spaceKeyProps = (_role: PressableProps['role']): object | null => null;
