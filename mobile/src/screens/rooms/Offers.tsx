import { daysBetween, type Home, isWorthSpreading, liveRooms } from '@room-based-chore/core';
import { useMemo } from 'react';
import { RestoreNews } from '@/components/RestoreNews';
import { useAppState } from '@/context/ServicesContext';
import { isStorageAtRisk } from '@/services/device/installation';
import { InstallHint } from './InstallHint';
import { ReminderOffer } from './ReminderOffer';
import { SpreadOffer } from './SpreadOffer';

const DAYS_DISMISSED = 7;

/** One offer at a time, the most pressing first. */
export function Offers({ home, today }: { home: Home; today: string }) {
  const dismissedOn = useAppState(({ settings }) => settings.spreadDismissedOn);
  const isDismissed = dismissedOn !== undefined && Math.abs(daysBetween(dismissedOn, today)) < DAYS_DISMISSED;
  const offersSpread = useMemo(
    () => !isDismissed && isWorthSpreading(home, today),
    [isDismissed, home, today],
  );
  const isHintSeen = useAppState(({ settings }) => settings.installHintSeen);
  const hasRestoreNews = useAppState(({ restoreNews }) => restoreNews !== null);

  if (hasRestoreNews) return <RestoreNews />;
  if (offersSpread) return <SpreadOffer home={home} today={today} />;
  return !isHintSeen && liveRooms(home).length > 0 && isStorageAtRisk() ? <InstallHint /> : <ReminderOffer />;
}
