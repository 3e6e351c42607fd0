import { joinLink } from '@room-based-chore/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Remark } from '@/components/ui/Remark';
import { useAppState, useHome, useServices } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { useBusy } from '@/hooks/useBusy';
import { t } from '@/locales';
import { sentences, missedWarning } from '@/locales/phrases';
import type { Missed } from '@/services/sync/sharing';
import { handOverInvitation, INVITATION_ROUTE } from '@/services/device/invitation';
import { space } from '@/theme';
import { shareFailureText } from './failureText';

export function JoinCodePanel({ code }: { code: string }) {
  const { sharing, serverAddress } = useServices();
  const { ask } = useSheets();
  const { busy, run } = useBusy();
  const name = useHome((home) => home.household.record.name) ?? '';
  const isOwner = useHome((home) => home.membership.role === 'owner');
  const failure = useAppState((state) => state.syncFailure);
  const [handedOver, setHandedOver] = useState<boolean>();

  const invite = () =>
    void handOverInvitation(
      t('share.invitation', { name, code, link: joinLink(serverAddress ?? '', code) }),
    ).then(setHandedOver);
  const askToStop = (missed: Missed) =>
    ask({
      title: t('share.stopTitle'),
      message: sentences(t('share.stopsSharing'), t('share.keepCopies'), missedWarning(missed)),
      confirmLabel: t('share.stop'),
      onConfirm: sharing.disconnect,
    });

  return (
    <>
      <AppText variant="screenTitle" selectable centered style={styles.code}>
        {code}
      </AppText>
      <AppText tone="grey" centered>
        {t('share.codeHint')}
      </AppText>
      <Remark text={shareFailureText(failure)} isError />
      <Button label={t(`share.${INVITATION_ROUTE}`)} onPress={invite} />
      <Remark text={handedOver === true && INVITATION_ROUTE === 'copy' && t('share.copied')} />
      <Remark text={handedOver === false && t('share.notSent')} isError />
      {isOwner && (
        <Button
          label={t('share.stop')}
          kind="plain"
          destructive
          busy={busy}
          onPress={() => run(sharing.catchUp, askToStop)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 2, paddingVertical: space.xs } });
