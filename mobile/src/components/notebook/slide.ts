import { timing } from '@/theme';
import type { StyleProp, ViewStyle } from 'react-native';
import { play } from '../ui/motion';

/**
 * Eases a view to its place from `offset`. That goes in a keyframe, because on Android Reanimated would put a
 * plain transform back when the animation is removed, and the rows would jump.
 */
export const slideFrom = (offset: number): StyleProp<ViewStyle> =>
  offset !== 0 &&
  play(
    { from: { transform: `translateY(${offset}px)` }, to: { transform: 'translateY(0px)' } },
    timing.sink,
    { easing: 'ease-in-out' },
  );
