import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useReducedMotion } from '@/context/ThemeContext';
import { timing } from '@/theme';
import { MotionView, play } from '../ui/motion';
import type { TextLine } from './useTextLines';

const GROW = { from: { transform: 'scaleX(0)' }, to: { transform: 'scaleX(1)' } };
/** The pen takes the lines in turn, and any after the third together. */
const DRAW = [0, 0.6, 1.2].map((start) => play(GROW, timing.strike, { delay: start * timing.strike }));

/** In a box of 100 by 22: it lands heavily, rises a little, and thins as the pen lifts. */
const STROKE =
  'M1 12.2C30 10.9 68 10.2 99.4 9.2Q100.3 9.9 99.4 10.7C68 12.6 30 13.9 1 15.1Q-0.6 13.7 1 12.2z';
const OVERSHOOT = 4;

export function PenStroke({ line, index, color }: { line: TextLine; index: number; color: string }) {
  const width = line.width + 2 * OVERSHOOT;
  const draw = !useReducedMotion() && DRAW[Math.min(index, DRAW.length - 1)];
  return (
    <MotionView testID="stroke" style={[styles.stroke, { left: line.x - OVERSHOOT, top: line.y }, draw]}>
      <Svg width={width} height={line.height} viewBox="0 0 100 22" preserveAspectRatio="none">
        <Path d={STROKE} fill={color} />
      </Svg>
    </MotionView>
  );
}

const styles = StyleSheet.create({ stroke: { position: 'absolute', transformOrigin: 'left' } });
