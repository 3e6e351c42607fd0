import { useState } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Remark } from '../../components/ui/Remark';
import { useHome, useServices } from '../../context/ServicesContext';
import { useBusy } from '../../hooks/useBusy';
import { t, type TextKey } from '../../locales';
import type { ShareFailure } from '../../services/sync/sharing';
import { SyncStatus } from '../settings/SyncStatus';
import { JoinCodePanel } from './JoinCodePanel';
import { SharingPage } from './SharingPage';

const FAILURES: Partial<Record<ShareFailure, TextKey>> = {
  rate_limited: 'share.tooManyTries',
  too_large: 'share.tooLarge',
  invalid: 'share.turnedDown',
  notSaved: 'trouble.saveFailed',
};

export function ShareScreen() {
  const { sharing } = useServices();
  const { busy, run } = useBusy();
  const code = useHome((home) => home.membership.joinCode);
  const sharingLost = useHome((home) => home.membership.sharingLost);
  const [failure, setFailure] = useState<ShareFailure | null>(null);

  return (
    <SharingPage title={t('share.title')}>
      {code ? (
        <JoinCodePanel code={code} />
      ) : (
        <>
          <Remark text={sharingLost && t('share.lost')} isError />
          <AppText>{t('share.explanation')}</AppText>
          <Remark text={failure !== null && !busy && t(FAILURES[failure] ?? 'share.offline')} isError />
          <Button label={t('share.title')} busy={busy} onPress={() => run(sharing.share, setFailure)} />
          <SyncStatus />
        </>
      )}
    </SharingPage>
  );
}
