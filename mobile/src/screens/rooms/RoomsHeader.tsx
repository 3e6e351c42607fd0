import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LostSharingNotice } from '@/components/LostSharingNotice';
import { RefreshButton } from '@/components/RefreshButton';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useAppState, useHome, useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { t } from '@/locales';
import { space } from '@/theme';
import { PausedNotice } from './PausedNotice';
import { TodayButton } from './TodayButton';

/** `dueCount` is null in a home with no rooms. */
export function RoomsHeader({ dueCount, children }: { dueCount: number | null; children: ReactNode }) {
  const { actions } = useServices();
  const { colors } = useTheme();
  const name = useHome((home) => home.household.record.name);
  const setAside = useAppState((state) => state.setAside.unseen);

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <AppText variant="screenTitle" role="heading">
            {name}
          </AppText>
        </View>
        <RefreshButton color={colors.grey} />
      </View>
      {dueCount !== null && <TodayButton dueCount={dueCount} />}
      <PausedNotice />
      <LostSharingNotice />
      {setAside > 0 && (
        <Notice
          message={t('trouble.setAside', { count: setAside })}
          actionLabel={t('common.dismiss')}
          onAction={actions.dismissSetAside}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingHorizontal: space.xxs + 3, paddingTop: space.xxl, paddingBottom: space.xs },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start' },
  title: { flex: 1 },
});
