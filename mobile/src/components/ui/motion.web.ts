import { StyleSheet, Text, View } from 'react-native';
import type { Keyframes, Motion, Timing } from './motion';

// These are CSS already, so the browser runs them and Reanimated stays out of the web bundle.
export const MotionView = View;
export const MotionText = Text;

export const easeColors = (ms: number) =>
  ({
    transitionProperty: 'color, background-color, text-decoration-color',
    transitionDuration: `${ms}ms`,
  }) as Motion;

export const play = (keyframes: Keyframes, ms: number, { delay = 0, easing = 'ease-out' }: Timing = {}) =>
  StyleSheet.create({
    style: {
      animationKeyframes: [keyframes],
      animationDuration: `${ms}ms`,
      animationDelay: `${delay}ms`,
      animationTimingFunction: easing,
      animationFillMode: 'both',
    } as Motion,
  }).style;
