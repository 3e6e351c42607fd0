import { cleanJoinCode } from '@room-based-chore/core';
import { useEffect, useState } from 'react';
import { TextField } from '@/components/forms/TextField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { useBusy } from '@/hooks/useBusy';
import { t } from '@/locales';
import { replacementText } from '@/locales/phrases';
import { watchLinkedCode } from '@/navigation/addresses';
import type { JoinFailure, Replacement } from '@/services/sync/joining';
import { joinFailureText } from './failureText';
import { SharingPage } from './SharingPage';

export function JoinScreen() {
  const { join } = useServices();
  const { ask } = useSheets();
  const { busy, run } = useBusy();
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<JoinFailure | null>(null);

  useEffect(() => watchLinkedCode((linked) => setCode(cleanJoinCode(linked))), []);

  const askToReplace = ({ current, joined, unsent }: Replacement) =>
    ask({ ...replacementText(current, joined, unsent), onConfirm: () => submit({ isAgreed: true }) });

  function submit(options?: { isAgreed: boolean }) {
    setFailure(null);
    run(
      () => join(code, options),
      (result) => (typeof result === 'string' ? setFailure(result) : result && askToReplace(result)),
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
        onSubmitEditing={() => submit()}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="join"
        error={joinFailureText(failure)}
      />
      <Button label={t('join.submit')} busy={busy} onPress={() => submit()} />
    </SharingPage>
  );
}
