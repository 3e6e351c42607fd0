import { Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion, useTheme } from '@/context/ThemeContext';
import { timing, type Tints, type } from '@/theme';
import { easeColors, MotionText, MotionView, play } from '../ui/motion';
import { PenStroke } from './PenStroke';
import type { TickLook } from './tickLook';
import { useTextLines } from './useTextLines';

const FADE = easeColors(timing.fade);
const FADE_OUT = play({ from: { opacity: 1 }, to: { opacity: 0 } }, timing.fade);

/** A fresh tick is struck with a pen through each line of the name, which then fades to a plain line. */
export function StruckName({ name, look, tints }: { name: string; look: TickLook; tints: Tints }) {
  const { colors } = useTheme();
  const isFresh = look === 'fresh';
  const isFading = !useReducedMotion() && look === 'fading';
  const [lines, measuring] = useTextLines(name, isFresh);

  const color = look === 'due' || isFresh ? colors.ink : look === 'upcoming' ? colors.grey : colors.faded;
  // Android can't colour the line, and so can't hide it beneath the pen's.
  const isStruck = look === 'done' || look === 'fading' || (isFresh && Platform.OS !== 'android');
  return (
    <View>
      <MotionText
        {...measuring}
        maxFontSizeMultiplier={type.item.mostScale}
        style={[
          type.item.style,
          styles.name,
          look === 'upcoming' && styles.light,
          isStruck && [styles.struck, { textDecorationColor: isFresh ? 'transparent' : tints.accent }],
          { color },
          isFading && FADE,
        ]}
      >
        {name}
      </MotionText>
      {(isFresh || isFading) && (
        <MotionView aria-hidden style={[styles.strokes, isFading && FADE_OUT]}>
          {lines.map((line, index) => (
            <PenStroke key={index} line={line} index={index} color={tints.accent} />
          ))}
        </MotionView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { textAlign: 'left' },
  light: { fontWeight: '400' },
  struck: { textDecorationLine: 'line-through' },
  strokes: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
