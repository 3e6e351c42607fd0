import { StyleSheet } from 'react-native';
import { LostSharingNotice } from '@/components/LostSharingNotice';
import { Section } from '@/components/settings/Section';
import { AppText } from '@/components/ui/AppText';
import { Page } from '@/components/ui/Page';
import { Remark } from '@/components/ui/Remark';
import { useAppState, useLanguage } from '@/context/ServicesContext';
import { t } from '@/locales';
import { size, space } from '@/theme';
import { BackupSection } from './BackupSection';
import { HouseholdSection } from './HouseholdSection';
import { LanguageCard } from './LanguageCard';
import { ReminderSection } from './ReminderSection';

export function SettingsScreen() {
  const setAside = useAppState((state) => state.setAside.total);
  // Drawn again rather than started afresh, so that the choice keeps its focus and its place.
  const language = useLanguage();
  return (
    <Page clearance={size.tabBar}>
      <AppText variant="screenTitle" role="heading" style={styles.title}>
        {t('settings.title')}
      </AppText>
      <LostSharingNotice />
      <ReminderSection />
      <HouseholdSection />
      <BackupSection />
      <LanguageCard language={language} />
      <Section title={t('settings.privacy')} footer={<Remark text={t('settings.privacyNote')} />} />
      <Remark text={setAside > 0 && t('trouble.setAside', { count: setAside })} />
    </Page>
  );
}

const styles = StyleSheet.create({ title: { marginTop: space.sm } });
