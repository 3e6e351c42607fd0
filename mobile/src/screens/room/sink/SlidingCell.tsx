import { createContext, type Ref, useEffectEvent, useLayoutEffect, useState } from 'react';
import { StyleSheet, type View, type ViewProps, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { glide, MotionView } from '@/components/ui/motion';
import { useRequired } from '@/context/required';
import { useIsScreenReaderOn } from '@/context/ScreenReaderContext';
import { useReducedMotion } from '@/context/ThemeContext';
import { readingOrderProps } from '@/hooks/useReadingOrder';
import { timing } from '@/theme';
import { QUIET_ROW } from './order';
import type { Sink } from './sink';

export const SinkContext = createContext<Sink | null>(null);

const GLIDE = glide(timing.sink);
const SNAP = glide(0);

interface Props extends Omit<ViewProps, 'style'> {
  ref: Ref<View>;
  index: number;
  style: ViewStyle & { top: number };
}

/** Turns the list's `top` into a transform, which can be eased without laying anything out again. */
export function SlidingCell({ index, style, ...rest }: Props) {
  const { store, phase, noteShift } = useRequired(SinkContext);
  const reducedMotion = useReducedMotion();
  const id = useStore(store, ({ rows }) => rows[index] ?? '');
  const isTravelling = useStore(store, ({ travelling }) => travelling.has(id));
  const height = useStore(store, ({ heldHeights }) => heldHeights.get(id));
  const { top } = style;

  // A cell that now holds another chore was recycled, and must not fly in from its old place.
  const [placed, setPlaced] = useState({ id, top, hasMoved: false });
  if (placed.id !== id || placed.top !== top)
    setPlaced({ id, top, hasMoved: placed.id === id && phase() !== 'resting' });

  // Only the cell knows when a row above it has changed height.
  const reportMove = useEffectEvent(() => noteShift(index, timing.sink));
  useLayoutEffect(() => {
    if (placed.hasMoved) reportMove();
  }, [placed]);

  // TalkBack orders views by their laid-out places, and ignores transforms.
  const place = useIsScreenReaderOn()
    ? { top }
    : [placed.hasMoved && !reducedMotion ? GLIDE : SNAP, { top: 0, transform: [{ translateY: top }] }];
  const layer =
    isTravelling && !reducedMotion ? styles.travelling : id === QUIET_ROW ? styles.beneath : styles.resting;
  return <MotionView {...rest} {...readingOrderProps(index, id)} style={[style, layer, place, { height }]} />;
}

const styles = StyleSheet.create({
  beneath: { zIndex: 0 },
  resting: { zIndex: 1 },
  travelling: { zIndex: 2 },
});
