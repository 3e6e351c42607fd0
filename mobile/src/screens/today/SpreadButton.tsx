import { planSpread } from '@room-based-chore/core';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { useServices, useTrailingState } from '@/context/ServicesContext';
import { t } from '@/locales';
import { space, timing, WHITE } from '@/theme';
import { useAskToSpread } from '../rooms/useAskToSpread';

/** Shown whenever spreading would move anything. */
export function SpreadButton() {
  const { store } = useServices();
  const askToSpread = useAskToSpread();
  const { home, today } = useTrailingState();
  const [wouldMove, setWouldMove] = useState(false);

  // A large plan is worked out after the page has opened, or a tick has been drawn.
  useEffect(() => {
    if (!home) return;
    const planning = setTimeout(
      () => setWouldMove(planSpread(home, today).leaving.length > 0),
      timing.strike * 1.5,
    );
    return () => clearTimeout(planning);
  }, [home, today]);

  function ask() {
    const latest = store.getState();
    if (latest.home) askToSpread(planSpread(latest.home, latest.today));
  }

  if (!wouldMove) return null;
  return (
    <Tappable onPress={ask} style={styles.button}>
      <AppText variant="bar" color={WHITE}>
        {t('spread.action')}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { justifyContent: 'center', paddingHorizontal: space.sm } });
