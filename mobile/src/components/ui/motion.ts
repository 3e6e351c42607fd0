import type { ComponentType, Ref } from 'react';
import type { TextProps, View, ViewProps, ViewStyle } from 'react-native';
import Animated, { type CSSStyle } from 'react-native-reanimated';

/** By `from`, `to` or a percentage. Without `from`, it starts at the view's own style. */
export type Keyframes = Record<string, { opacity?: number; transform?: string }>;

export interface Timing {
  delay?: number;
  easing?: 'linear' | 'ease-in' | 'ease-out' | 'ease-in-out';
}

/** These take the styles below. Reanimated runs them off the JavaScript thread. */
export const MotionView = Animated.View as unknown as ComponentType<ViewProps & { ref?: Ref<View> }>;
export const MotionText = Animated.Text as unknown as ComponentType<TextProps>;

/** A style for a view or a text. */
export type Motion = Pick<ViewStyle, 'opacity'>;

const asViewStyle = (style: CSSStyle) => style as Motion;

export const easeColors = (ms: number): Motion =>
  asViewStyle({
    transitionProperty: ['color', 'backgroundColor', 'textDecorationColor'],
    transitionDuration: ms,
  });

/** Plays once when the style is applied, and holds the last frame. */
export const play = (keyframes: Keyframes, ms: number, { delay = 0, easing = 'ease-out' }: Timing = {}) =>
  asViewStyle({
    animationName: keyframes,
    animationDuration: ms,
    animationDelay: delay,
    animationTimingFunction: easing,
    animationFillMode: 'both',
  });
