import { WeekdaysField } from '@/components/forms/WeekdaysField';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { useTrailingState } from '@/context/ServicesContext';
import { t } from '@/locales';
import { space, timing, WHITE } from '@/theme';
import { useSpread } from '../rooms/useSpread';

/** Shown whenever spreading would move anything. */
export function SpreadButton() {
  const { home, today } = useTrailingState();
  const { plan, askToSpread } = useSpread(home, today, timing.strike * 1.5, WeekdaysField);
  if (!plan?.leaving.length) return null;
  return (
    <Tappable onPress={askToSpread} style={styles.button}>
      <AppText variant="bar" color={WHITE}>
        {t('spread.action')}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { justifyContent: 'center', paddingHorizontal: space.sm } });
