import {
  type Day,
  daysBetween,
  type Home,
  isWorthSpreading,
  lastPauseEnd,
  liveRooms,
} from '@room-based-chore/core';
import { useMemo } from 'react';
import { RestoreNews } from '@/components/RestoreNews';
import { useAppState } from '@/context/ServicesContext';
import { isStorageAtRisk } from '@/services/device/installation';
import { InstallHint } from './InstallHint';
import { ReminderOffer } from './ReminderOffer';
import { SpreadOffer } from './SpreadOffer';

const DAYS_DISMISSED = 7;

interface Props {
  home: Home;
  today: Day;
}

function LesserOffer({ home, today }: Props) {
  const {
    spreadDismissedOn: dismissedOn,
    spreadWeekdays,
    installHintSeen,
  } = useAppState((state) => state.settings);
  // The pile that a pause ends on is not the one that was sent away.
  const isDismissed =
    dismissedOn !== undefined &&
    Math.abs(daysBetween(dismissedOn, today)) < DAYS_DISMISSED &&
    dismissedOn >= lastPauseEnd(home, today);
  const offersSpread = useMemo(
    () => !isDismissed && isWorthSpreading(home, today, spreadWeekdays),
    [isDismissed, home, today, spreadWeekdays],
  );

  if (offersSpread) return <SpreadOffer home={home} today={today} />;
  return !installHintSeen && liveRooms(home).length > 0 && isStorageAtRisk() && <InstallHint />;
}

/** One offer at a time. The reminder is half of what the app is for, so it comes first. */
export function Offers(props: Props) {
  const hasRestoreNews = useAppState(({ restoreNews }) => restoreNews !== null);
  return hasRestoreNews ? <RestoreNews /> : <ReminderOffer otherwise={<LesserOffer {...props} />} />;
}
