import {
  type Day,
  daysBetween,
  findPerson,
  hasHousehold,
  type Home,
  isWorthSpreading,
  lastPauseEnd,
  liveRooms,
} from '@room-based-chore/core';
import { useMemo } from 'react';
import { RestoreNews } from '@/components/RestoreNews';
import { useAppState } from '@/context/ServicesContext';
import { isStorageAtRisk } from '@/services/device/installation';
import { later } from '../later';
import { InstallHint } from './InstallHint';
import { ReminderOffer } from './ReminderOffer';
import { SpreadOffer } from './SpreadOffer';

const WhoAreYouOffer = later('WhoAreYouOffer');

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
    personId,
    askedInHousehold,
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

  const isUnasked =
    askedInHousehold !== home.household.record.id && hasHousehold(home) && !findPerson(home, personId);
  if (isUnasked) return <WhoAreYouOffer home={home} />;
  if (offersSpread) return <SpreadOffer home={home} today={today} />;
  return !installHintSeen && liveRooms(home).length > 0 && isStorageAtRisk() && <InstallHint />;
}

/** One offer at a time. The reminder is half of what the app is for, so it comes first. */
export function Offers(props: Props) {
  const hasRestoreNews = useAppState(({ restoreNews }) => restoreNews !== null);
  return hasRestoreNews ? <RestoreNews /> : <ReminderOffer otherwise={<LesserOffer {...props} />} />;
}
