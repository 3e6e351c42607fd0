import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Keyframe } from './motion';

// These are CSS already, so the browser runs them and Reanimated stays out of the web bundle.
export const MotionView = View;

export const glide = (ms: number) =>
  ({
    transitionProperty: 'transform',
    transitionDuration: `${ms}ms`,
    transitionTimingFunction: 'ease-in-out',
  }) as ViewStyle;

export const play = (from: Keyframe, to: Keyframe, ms: number): ViewStyle =>
  StyleSheet.create({
    style: {
      animationKeyframes: [{ from, to }],
      animationDuration: `${ms}ms`,
      animationTimingFunction: 'ease-out',
      animationFillMode: 'both',
    } as ViewStyle,
  }).style;
