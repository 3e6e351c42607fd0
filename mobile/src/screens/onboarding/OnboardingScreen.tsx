import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { Remark } from '@/components/ui/Remark';
import { useAppState, useServices } from '@/context/ServicesContext';
import { useRestore } from '@/hooks/useRestore';
import { t } from '@/locales';
import type { ScreenProps } from '@/navigation/routes';
import { isRevoking } from '@/services/sync/revocations';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const { actions } = useServices();
  const { restore, busy, error } = useRestore();
  const isStopping = useAppState((state) => state.syncFailure !== null && isRevoking(state));
  return (
    <Page centered>
      <Card>
        <EmptyState icon="home-outline" title={t('onboarding.title')} message={t('onboarding.message')}>
          <Button label={t('onboarding.start')} onPress={actions.startHome} />
          <Button label={t('join.title')} kind="soft" onPress={() => navigation.navigate('Join')} />
          <Button label={t('backup.restore')} kind="plain" busy={busy} onPress={restore} />
          <Remark text={error} isError />
        </EmptyState>
      </Card>
      <Remark text={isStopping && t('share.revoking')} />
    </Page>
  );
}
