import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { type TextVariant, type } from '@/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: 'ink' | 'grey' | 'faded' | 'late';
  /** Overrides the tone. */
  color?: string;
  centered?: boolean;
}

export function AppText({ variant = 'body', tone = 'ink', color, centered, style, ...rest }: Props) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={type[variant].mostScale}
      style={[
        styles.text,
        type[variant].style,
        { color: color ?? colors[tone] },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: {
    // In a row on the web, one long word would otherwise push its neighbours off the screen.
    minWidth: 0,
    // Text in a right-to-left script would otherwise go to the far side from the lines around it.
    textAlign: 'left',
  },
});
