import { daysBetween, type Home, spreadToOffer } from '@room-based-chore/core';
import { useMemo } from 'react';
import { RestoreNews } from '@/components/RestoreNews';
import { Offer } from '@/components/ui/Offer';
import { Remark } from '@/components/ui/Remark';
import { useAppState, useServices } from '@/context/ServicesContext';
import { t } from '@/locales';
import { isStorageAtRisk } from '@/services/device/installation';
import { InstallHint } from './InstallHint';
import { ReminderOffer } from './ReminderOffer';
import { useAskToSpread } from './useAskToSpread';

const DAYS_DISMISSED = 7;

/** One offer at a time, the most pressing first. */
export function Offers({ home, today }: { home: Home; today: string }) {
  const { actions } = useServices();
  const askToSpread = useAskToSpread();
  const dismissedOn = useAppState(({ settings }) => settings.spreadDismissedOn);
  const isDismissed = dismissedOn !== undefined && Math.abs(daysBetween(dismissedOn, today)) < DAYS_DISMISSED;
  const spread = useMemo(() => (isDismissed ? null : spreadToOffer(home, today)), [isDismissed, home, today]);
  const isHintSeen = useAppState(({ settings }) => settings.installHintSeen);
  if (useAppState((state) => state.restoreNews)) return <RestoreNews />;
  if (!spread) return !isHintSeen && isStorageAtRisk() ? <InstallHint /> : <ReminderOffer />;

  return (
    <Offer
      title={t('spread.offerTitle')}
      accept={{ label: t('spread.action'), onPress: () => askToSpread(spread) }}
      dismiss={{
        label: t('common.notNow'),
        onPress: () => actions.changeSettings({ spreadDismissedOn: today }),
      }}
    >
      <Remark text={t('spread.offerMessage', { staying: spread.staying })} />
    </Offer>
  );
}
