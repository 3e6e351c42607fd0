import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { radius, space, type Tints } from '@/theme';
import { AppText } from './AppText';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Pick<TappableProps, 'style' | 'disabled' | 'repeats'> {
  label: string;
  /** A second line, which is also part of the name. */
  detail?: string;
  onPress: () => void;
  kind?: 'filled' | 'soft' | 'plain';
  destructive?: boolean;
  busy?: boolean;
  tints?: Tints;
}

export function Button({
  label,
  detail,
  onPress,
  kind = 'filled',
  destructive,
  busy,
  tints,
  disabled,
  style,
  ...tapRules
}: Props) {
  const { colors, brand } = useTheme();
  const { accent, wash } = tints ?? brand;
  const strong = destructive ? colors.late : accent;
  const [background, text] = {
    filled: [strong, colors.onAccent] as const,
    soft: [wash, destructive ? colors.late : colors.ink] as const,
    plain: ['transparent', strong] as const,
  }[kind];

  return (
    <Tappable
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...tapRules}
      onPress={onPress}
      style={[styles.button, kind !== 'plain' && styles.solid, { backgroundColor: background }, style]}
    >
      {busy && <ActivityIndicator color={text} aria-hidden />}
      <View style={styles.label}>
        <AppText variant="action" color={text} centered>
          {label}
        </AppText>
        {detail && (
          <AppText variant="caption" color={text} centered>
            {detail}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
  },
  solid: { minHeight: 50, paddingHorizontal: space.lg, paddingVertical: space.xs },
  label: { flexShrink: 1, minWidth: 0 },
});
