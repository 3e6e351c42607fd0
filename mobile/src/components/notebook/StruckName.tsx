import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { timing } from '@/theme';
import { AppText } from '../ui/AppText';
import { MotionView, play } from '../ui/motion';

interface Props {
  name: string;
  struck: boolean;
  /** True while the line is being drawn or rubbed out. */
  changing: boolean;
  inkColor: string;
  lineColor: string;
}

const at = (percent: number) => ({ transform: `translateX(${percent}%)` });

// The clip slides one way and its content the other, so the text stands still as more of it shows.
const DRAW = { clip: play(at(-100), at(0), timing.strike), content: play(at(100), at(0), timing.strike) };
const RUB_OUT = { clip: play(at(0), at(-100), timing.strike), content: play(at(0), at(100), timing.strike) };

/** The line is a struck copy of the text, revealed from the left, so it crosses every line of a long name. */
export function StruckName({ name, struck, changing, inkColor, lineColor }: Props) {
  const { colors } = useTheme();
  const text = (isStruck: boolean) => (
    <AppText
      variant="item"
      color={isStruck ? colors.faded : inkColor}
      style={isStruck && [styles.struck, { textDecorationColor: lineColor }]}
    >
      {name}
    </AppText>
  );
  const motion = struck ? DRAW : RUB_OUT;

  return (
    <View style={styles.name}>
      {text(struck && !changing)}
      {changing && (
        <MotionView
          key={String(struck)}
          aria-hidden
          style={[StyleSheet.absoluteFill, styles.clip, motion.clip]}
        >
          <MotionView style={[StyleSheet.absoluteFill, { backgroundColor: colors.paper }, motion.content]}>
            {text(true)}
          </MotionView>
        </MotionView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { alignSelf: 'flex-start', maxWidth: '100%' },
  clip: { overflow: 'hidden' },
  struck: { textDecorationLine: 'line-through' },
});
