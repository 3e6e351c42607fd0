import { cleanJoinCode, isShared } from '@room-based-chore/core';
import { useEffect, useState } from 'react';
import { TextField } from '@/components/forms/TextField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Remark } from '@/components/ui/Remark';
import { useServices } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { useBusy } from '@/hooks/useBusy';
import { t } from '@/locales';
import { endsOwnShare, missedWarning, replacementText, sentences } from '@/locales/phrases';
import { watchLinkedCode } from '@/navigation/addresses';
import type { ScreenProps } from '@/navigation/routes';
import type { JoinChoice, JoinFailure, Replacement } from '@/services/sync/joining';
import { joinFailureText } from './failureText';
import { SharingPage } from './SharingPage';

export function JoinScreen({ navigation }: ScreenProps<'Join'>) {
  const { store, join } = useServices();
  const [isFromLink, setFromLink] = useState(false);
  const { ask } = useSheets();
  const { busy, run } = useBusy();
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<JoinFailure | null>(null);

  useEffect(
    () =>
      watchLinkedCode((linked) => {
        const { home } = store.getState();
        // Someone who follows their own household's invitation is there already.
        if (home && isShared(home) && home.membership.joinCode === cleanJoinCode(linked))
          return navigation.popToTop();
        setCode(cleanJoinCode(linked));
        setFromLink(true);
      }),
    [store, navigation],
  );

  function askToReplace({ current, joined, missed, keepable }: Replacement) {
    const question = { ...replacementText(current, joined, missed), onConfirm: () => submit('replace') };
    if (keepable === 0) return ask(question);
    ask({
      ...question,
      title: t('join.againTitle', { name: joined.household.record.name }),
      message: sentences(
        t('join.againMessage', { count: keepable }),
        endsOwnShare(current, joined),
        missedWarning(missed),
      ),
      alternative: { label: t('join.keep'), onPress: () => submit('keep') },
    });
  }

  function submit(choice?: JoinChoice) {
    setFailure(null);
    run(
      () => join(code, choice),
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
      <Remark text={isFromLink && t('join.inTheApp')} />
    </SharingPage>
  );
}
