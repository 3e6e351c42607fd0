import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useReducedMotion, useTheme } from '@/context/ThemeContext';
import { timing, type Tints } from '@/theme';
import { easeColors, MotionView, play } from '../ui/motion';
import { useBoxSide } from './boxSize';
import type { TickLook } from './tickLook';

const GROW = { from: { transform: 'scaleX(0)' }, to: { transform: 'scaleX(1)' } };
const DOWN_MS = timing.strike * 0.3;
const DRAW_DOWN = play(GROW, DOWN_MS, { easing: 'linear' });
const DRAW_UP = play(GROW, timing.strike - DOWN_MS, { delay: DOWN_MS });
const POP = play(
  { from: { transform: 'scale(0.86)' }, '55%': { transform: 'scale(1.12)' }, to: { transform: 'scale(1)' } },
  timing.strike * 1.3,
);
const FADE = easeColors(timing.fade);

/** The check's two strokes, in parts of the box's side. Each starts at (x, y). */
const STROKES = [
  { x: 0.21, y: 0.47, length: 0.345, angle: '45deg', draw: DRAW_DOWN },
  { x: 0.37, y: 0.715, length: 0.61, angle: '-47deg', draw: DRAW_UP },
];
const WEIGHT = 0.125;

/** Only the drawing; the control around it has the role. */
export function TickBox({ look, tints }: { look: TickLook; tints: Tints }) {
  const { colors } = useTheme();
  const isMoving = !useReducedMotion();
  const side = useBoxSide();
  const shape = { width: side, height: side, borderRadius: side / 3 };
  if (look === 'due') return <View style={[shape, styles.due, { borderColor: tints.accent }]} />;
  if (look === 'upcoming')
    return <View style={[shape, styles.upcoming, { borderColor: colors.fieldBorder }]} />;

  const isFresh = look === 'fresh';
  const motion = (whenFresh: ViewStyle) => isMoving && (isFresh ? whenFresh : look === 'fading' && FADE);
  const weight = side * WEIGHT;
  const ink = {
    height: weight,
    borderRadius: weight,
    backgroundColor: isFresh ? colors.onAccent : tints.accent,
  };
  return (
    <MotionView style={[shape, { backgroundColor: isFresh ? tints.accent : tints.doneBox }, motion(POP)]}>
      {STROKES.map(({ x, y, length, angle, draw }) => (
        <View
          key={angle}
          style={[
            styles.stroke,
            {
              left: x * side,
              top: y * side - weight / 2,
              width: length * side,
              transform: [{ rotate: angle }],
            },
          ]}
        >
          <MotionView style={[styles.ink, ink, motion(draw)]} />
        </View>
      ))}
    </MotionView>
  );
}

const styles = StyleSheet.create({
  due: { borderWidth: 2 },
  upcoming: { borderWidth: 1 },
  stroke: { position: 'absolute', transformOrigin: 'left' },
  ink: { transformOrigin: 'left' },
});
