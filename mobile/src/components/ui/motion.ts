import type { ComponentType, Ref } from 'react';
import type { View, ViewProps, ViewStyle } from 'react-native';
import Animated, { type CSSStyle } from 'react-native-reanimated';

export type Keyframe = { opacity?: number; transform?: string };

/** A view that takes the styles below. Reanimated runs them off the JavaScript thread. */
export const MotionView = Animated.View as unknown as ComponentType<ViewProps & { ref?: Ref<View> }>;

const asViewStyle = (style: CSSStyle) => style as ViewStyle;

/** Eases any change of `transform`. */
export const glide = (ms: number): ViewStyle =>
  asViewStyle({
    transitionProperty: 'transform',
    transitionDuration: ms,
    transitionTimingFunction: 'ease-in-out',
  });

/** Plays once when the style is applied, and holds the last frame. */
export const play = (from: Keyframe, to: Keyframe, ms: number): ViewStyle =>
  asViewStyle({
    animationName: { from, to },
    animationDuration: ms,
    animationTimingFunction: 'ease-out',
    animationFillMode: 'both',
  });
