import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { radius, shadow, space } from '@/theme';

export function Card({ flush, style, ...rest }: ViewProps & { flush?: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        !flush && styles.padded,
        { backgroundColor: colors.card, borderColor: colors.border },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: StyleSheet.hairlineWidth, ...shadow.card },
  padded: { padding: space.lg, gap: space.sm },
});
