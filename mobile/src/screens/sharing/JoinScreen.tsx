import { cleanJoinCode, liveRooms } from '@room-based-chore/core';
import { useState } from 'react';
import { TextField } from '../../components/forms/TextField';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { useServices } from '../../context/ServicesContext';
import { useSheets } from '../../context/SheetContext';
import { useBusy } from '../../hooks/useBusy';
import { t, type TextKey } from '../../locales';
import { sentences, unsentWarning } from '../../locales/phrases';
import type { Invitation, JoinFailure } from '../../services/sync/sharing';
import { SharingPage } from './SharingPage';

const FAILURES: Partial<Record<JoinFailure, TextKey>> = {
  not_found: 'join.notFound',
  rate_limited: 'share.tooManyTries',
  malformed: 'join.badLength',
  ownCode: 'join.ownCode',
};

export function JoinScreen() {
  const { store, sharing } = useServices();
  const { ask } = useSheets();
  const { busy, run } = useBusy();
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<JoinFailure | null>(null);

  function enter(invitation: Invitation) {
    const { home } = store.getState();
    if (!home || (liveRooms(home).length === 0 && !home.membership.joinCode)) return sharing.join(invitation);
    const { role, joinCode } = home.membership;
    ask({
      title: t('join.replaceTitle', { name: home.household.record.name }),
      message: sentences(
        t('join.replaceMessage', { name: invitation.reply.household.name }),
        role === 'owner' && joinCode !== null && t('share.stopsSharing'),
        unsentWarning(invitation.unsent),
      ),
      confirmLabel: t('join.replace'),
      onConfirm: () => sharing.join(invitation),
    });
  }

  function submit() {
    setFailure(null);
    run(
      () => sharing.lookUp(code),
      (result) => (typeof result === 'string' ? setFailure(result) : enter(result)),
    );
  }

  function type(typed: string) {
    setCode(cleanJoinCode(typed));
    setFailure(null);
  }

  return (
    <SharingPage title={t('join.title')}>
      <AppText>{t('join.explanation')}</AppText>
      <TextField
        label={t('join.code')}
        value={code}
        onChangeText={type}
        onSubmitEditing={submit}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="join"
        error={failure ? t(FAILURES[failure] ?? 'join.offline') : undefined}
      />
      <Button label={t('join.submit')} busy={busy} onPress={submit} />
    </SharingPage>
  );
}
