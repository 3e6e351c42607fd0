import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useTheme } from '@/context/ThemeContext';
import { t } from '@/locales';
import { radius, shadow, space } from '@/theme';

export function TodayButton({ dueCount }: { dueCount: number }) {
  const navigation = useNavigation();
  const { colors, brand } = useTheme();
  const label = t('rooms.dueToday', { count: dueCount });
  return (
    <Tappable
      aria-label={label}
      onPress={() => navigation.navigate('Today')}
      style={[styles.button, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <Icon name={dueCount > 0 ? 'sunny' : 'sunny-outline'} size={22} color={brand.accent} />
      <AppText variant="action" style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={18} color={colors.grey} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    borderWidth: StyleSheet.hairlineWidth,
    ...shadow.card,
  },
  label: { flex: 1 },
});
