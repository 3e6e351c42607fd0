import { StyleSheet } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { radius, space } from '@/theme';
import { AppText } from '../ui/AppText';
import { Tappable } from '../ui/Tappable';

interface Props {
  role: 'checkbox' | 'radio';
  name: string;
  /** What is shown, if that is shorter than the name. */
  text?: string;
  isChosen: boolean;
  onPress: () => void;
}

export function Chip({ role, name, text, isChosen, onPress }: Props) {
  const { colors, brand } = useTheme();
  const fill = isChosen
    ? { backgroundColor: brand.accent, borderColor: brand.accent }
    : { borderColor: colors.fieldBorder };
  return (
    <Tappable
      role={role}
      aria-label={name}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.chip, text ? styles.short : styles.long, fill]}
    >
      <AppText variant="label" color={isChosen ? colors.onAccent : colors.ink} style={styles.text}>
        {text ?? name}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.field,
  },
  short: { paddingHorizontal: space.xxs + 1 },
  long: { paddingHorizontal: space.sm },
  text: { maxWidth: '100%' },
});
