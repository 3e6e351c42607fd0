import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { t } from '@/locales';
import { space } from '@/theme';
import { AppText } from '../ui/AppText';
import { CheckMark } from '../ui/CheckMark';
import { Tappable } from '../ui/Tappable';

interface Props {
  id: string;
  name: string;
  detail: string;
  checked: boolean;
  onPress: () => void;
}

/** One of a list to choose from. */
export function CheckRow({ id, name, detail, checked, onPress }: Props) {
  const { brand } = useTheme();
  return (
    <Tappable
      role="checkbox"
      subject={id}
      repeats
      aria-checked={checked}
      aria-label={t('common.withDetail', { name, detail })}
      onPress={onPress}
      style={styles.row}
    >
      <CheckMark checked={checked} color={brand.accent} />
      <View style={styles.text}>
        <AppText>{name}</AppText>
        <AppText variant="caption" tone="grey">
          {detail}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  text: { flex: 1 },
});
