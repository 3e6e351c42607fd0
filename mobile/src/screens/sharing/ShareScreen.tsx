import { isShared } from '@room-based-chore/core';
import { useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Remark } from '@/components/ui/Remark';
import { useHome, useServices } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { useBusy } from '@/hooks/useBusy';
import { t } from '@/locales';
import type { ShareFailure } from '@/services/sync/sharing';
import { SyncStatus } from '../settings/SyncStatus';
import { shareFailureText } from './failureText';
import { JoinCodePanel } from './JoinCodePanel';
import { SharingPage } from './SharingPage';

export function ShareScreen() {
  const { sharing } = useServices();
  const { ask } = useSheets();
  const { busy, run } = useBusy();
  const code = useHome((home) => isShared(home) && home.membership.joinCode);
  const isUnanswered = useHome(
    ({ membership }) => membership.ownerKey !== null && membership.joinCode === null,
  );
  const sharingLost = useHome((home) => home.membership.sharingLost);
  const isOwner = useHome((home) => home.membership.role === 'owner');
  const [failure, setFailure] = useState<ShareFailure | null>(null);

  const share = () => run(sharing.share, setFailure);
  const askToGiveUp = (confirmLabel: string, onConfirm: () => void) =>
    ask({
      title: t('share.giveUpTitle'),
      message: t(isOwner ? 'share.giveUpAsOwner' : 'share.giveUpAsMember'),
      confirmLabel,
      onConfirm,
    });

  return (
    <SharingPage title={t('share.title')}>
      {code ? (
        <JoinCodePanel code={code} />
      ) : (
        <>
          <Remark text={sharingLost && t('share.lost')} isError />
          <AppText>{t('share.explanation')}</AppText>
          <Remark text={!busy && shareFailureText(failure)} isError />
          <Button
            label={t('share.title')}
            busy={busy}
            onPress={() => (sharingLost && isOwner ? askToGiveUp(t('share.anew'), share) : share())}
          />
          {sharingLost && !busy && (
            <Button
              label={t('share.giveUp')}
              kind="plain"
              destructive
              onPress={() => askToGiveUp(t('share.giveUp'), sharing.disconnect)}
            />
          )}
          {isUnanswered && !busy && (
            <>
              <Remark text={t('share.unanswered')} />
              <Button label={t('share.stop')} kind="plain" destructive onPress={sharing.disconnect} />
            </>
          )}
          <SyncStatus />
        </>
      )}
    </SharingPage>
  );
}
