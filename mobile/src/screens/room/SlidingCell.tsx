import { createContext, type Ref, useState } from 'react';
import { StyleSheet, type View, type ViewProps, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { glide, MotionView } from '../../components/ui/motion';
import { useRequired } from '../../context/required';
import { useReducedMotion } from '../../context/ThemeContext';
import { readingOrderProps } from '../../hooks/useReadingOrder';
import { timing } from '../../theme';
import { QUIET_ROW, type Sink } from './sink';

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
  const { store, isMoving } = useRequired(SinkContext);
  const reducedMotion = useReducedMotion();
  const id = useStore(store, ({ rows }) => rows[index] ?? '');
  const isTravelling = useStore(store, ({ travelling }) => travelling.has(id));
  const { top } = style;

  // A cell that now holds another chore was recycled, and must not fly in from its old place.
  const [placed, setPlaced] = useState({ id, top, glides: false });
  if (placed.id !== id || placed.top !== top)
    setPlaced({ id, top, glides: placed.id === id && isMoving() && !reducedMotion });

  const layer =
    isTravelling && !reducedMotion ? styles.travelling : id === QUIET_ROW ? styles.beneath : styles.resting;
  return (
    <MotionView
      {...rest}
      {...readingOrderProps(index, id)}
      style={[style, layer, placed.glides ? GLIDE : SNAP, { top: 0, transform: [{ translateY: top }] }]}
    />
  );
}

const styles = StyleSheet.create({
  beneath: { zIndex: 0 },
  resting: { zIndex: 1 },
  // It passes over other rows, and must not catch a tap meant for one of them.
  travelling: { zIndex: 2, pointerEvents: 'none' },
});
