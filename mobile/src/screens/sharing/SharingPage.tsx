import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { TopBar } from '@/components/ui/TopBar';
import { useServices } from '@/context/ServicesContext';
import { t } from '@/locales';

export function SharingPage({ title, children }: { title: string; children: ReactNode }) {
  const { sharing } = useServices();
  return (
    <Page topBar={<TopBar />}>
      <AppText variant="screenTitle" role="heading">
        {title}
      </AppText>
      <Card>{sharing.isSetUp ? children : <AppText>{t('share.notSetUp')}</AppText>}</Card>
    </Page>
  );
}
