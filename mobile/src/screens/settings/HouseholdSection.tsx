import { useNavigation } from '@react-navigation/native';
import { PALETTE } from '@room-based-chore/core';
import { ActionRow } from '@/components/settings/Row';
import { Section } from '@/components/settings/Section';
import { useHome, useIsShared, useServices } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { useBusy } from '@/hooks/useBusy';
import { t } from '@/locales';
import { sentences, missedWarning } from '@/locales/phrases';
import type { Missed } from '@/services/sync/sharing';
import { PeopleSheet } from '../people/PeopleSheet';
import { HouseholdNameRow } from './HouseholdNameRow';
import { PauseRow } from './PauseRow';
import { SyncStatus } from './SyncStatus';

export function HouseholdSection() {
  const navigation = useNavigation();
  const { actions, sharing } = useServices();
  const { ask, open } = useSheets();
  const { busy, run } = useBusy();
  const name = useHome((home) => home.household.record.name) ?? '';
  const isMember = useHome((home) => home.membership.role === 'member');
  const isShared = useIsShared();
  const ownsShare = useHome(({ membership }) => membership.role === 'owner' && membership.joinCode !== null);

  const askToLeave = (missed: Missed) =>
    ask({
      title: t('settings.leaveTitle', { name }),
      message: sentences(t('settings.leaveMessage'), missedWarning(missed)),
      confirmLabel: t('settings.leave'),
      onConfirm: sharing.disconnect,
    });

  const askToDelete = (missed: Missed) =>
    ask({
      title: t('settings.deleteTitle', { name }),
      message: sentences(
        t('settings.deleteMessage'),
        ownsShare && t('settings.deleteOrRemove'),
        missedWarning(missed),
      ),
      confirmLabel: t('common.delete'),
      onConfirm: actions.deleteHousehold,
      alternative: ownsShare
        ? { label: t('settings.remove'), onPress: actions.removeFromDevice, destructive: true }
        : undefined,
    });

  return (
    <Section title={t('settings.household')} footer={<SyncStatus />}>
      <HouseholdNameRow />
      <ActionRow
        icon="person-outline"
        color={PALETTE.pink}
        label={t('people.title')}
        onPress={() => open(<PeopleSheet />)}
      />
      <PauseRow />
      <ActionRow
        icon="people-outline"
        color={PALETTE.purple}
        label={t('share.title')}
        onPress={() => navigation.navigate('Share')}
      />
      <ActionRow
        icon="enter-outline"
        color={PALETTE.teal}
        label={t('join.title')}
        onPress={() => navigation.navigate('Join')}
      />
      {isMember && isShared ? (
        <ActionRow
          icon="exit-outline"
          color={PALETTE.red}
          label={t('settings.leave')}
          destructive
          busy={busy}
          onPress={() => run(sharing.catchUp, askToLeave)}
        />
      ) : (
        <ActionRow
          icon="trash-outline"
          color={PALETTE.red}
          label={t('settings.delete')}
          destructive
          busy={busy}
          onPress={() => run(sharing.catchUp, askToDelete)}
        />
      )}
    </Section>
  );
}
