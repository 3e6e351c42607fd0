import { createContext, memo, type ReactNode, type Ref } from 'react';
import { StyleSheet, type View, type ViewProps, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { Rule } from '@/components/notebook/Rule';
import { slideFrom } from '@/components/notebook/slide';
import { MotionView, play } from '@/components/ui/motion';
import { useRequired } from '@/context/required';
import { useReducedMotion, useTheme } from '@/context/ThemeContext';
import { readingOrderProps } from '@/hooks/useReadingOrder';
import { timing, type Tints } from '@/theme';
import type { Sink } from './sink';

export const PageContext = createContext<{ sink: Sink; tints: Tints } | null>(null);

const by = (x: number) => ({ transform: `translateX(${x}px)` });

const FADE_IN = play({ from: { opacity: 0 }, '40%': { opacity: 0 }, to: { opacity: 1 } }, timing.sink);
const FLASH = play({ from: { opacity: 0.22 }, to: { opacity: 0 } }, timing.shake, { easing: 'ease-in' });
const SHAKE = play({ '20%': by(-6), '45%': by(6), '70%': by(-3), to: by(0) }, timing.shake);

/** Apart from its cell, so that a slide draws neither it nor the row in it again. */
const Paper = memo(function Paper({
  color,
  flash,
  children,
}: {
  color?: string;
  flash: string | false;
  children: ReactNode;
}) {
  const shakes = !useReducedMotion() && flash;
  return (
    <MotionView style={[styles.paper, { backgroundColor: color }, shakes && SHAKE]}>
      {children}
      {flash && <MotionView testID="refused" style={[styles.flash, { backgroundColor: flash }, FLASH]} />}
    </MotionView>
  );
});

interface Props extends Omit<ViewProps, 'style'> {
  ref: Ref<View>;
  index: number;
  style: ViewStyle & { top: number };
}

/** One line, laid out at its real place, and the rule above that place. */
export function SlidingCell({ index, style, children, ...rest }: Props) {
  const { sink, tints } = useRequired(PageContext);
  const { paper } = useTheme().colors;
  const reducedMotion = useReducedMotion();
  const id = useStore(sink.store, ({ lines }) => lines[index]?.id ?? '');
  const isEnd = useStore(sink.store, ({ lines }) => lines[index]?.kind === 'end');
  const slide = useStore(sink.store, (state) => (reducedMotion ? null : state.slide));
  const height = useStore(sink.store, ({ heldHeights }) => heldHeights.get(id));
  const isRefused = useStore(sink.store, ({ refused }) => refused.has(id));
  const { top } = style;

  const origin = slide?.origins.get(id);
  const ruleOrigin = slide?.ruleOrigins.get(index);
  const isNew = origin === undefined && ruleOrigin !== undefined;
  // Its edges are feathered, so that the text that it passes fades under it and is not cut.
  const travelling = slide?.travellers.has(id) && [styles.above, { boxShadow: `0 0 8px 6px ${paper}` }];
  const layer = isNew || isEnd ? styles.beneath : travelling || styles.level;

  return (
    <>
      <MotionView
        {...rest}
        {...readingOrderProps(index, id)}
        style={[style, layer, { height }, isNew ? FADE_IN : slideFrom((origin ?? top) - top)]}
      >
        <Paper color={isEnd ? undefined : paper} flash={isRefused && tints.accent}>
          {/* The list adds an empty separator, in a new array each time. */}
          {Array.isArray(children) ? children[0] : children}
        </Paper>
      </MotionView>
      {index > 0 && (
        <Rule
          top={top - 1}
          color={tints.sheerRule}
          goesOn={isEnd}
          offset={ruleOrigin === undefined ? 0 : ruleOrigin - top}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  beneath: { zIndex: 0 },
  level: { zIndex: 1 },
  above: { zIndex: 2 },
  // It keeps to its cell's height while the sink holds that.
  paper: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
  flash: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
