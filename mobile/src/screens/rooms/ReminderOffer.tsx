import { countChores } from '@room-based-chore/core';
import { type ReactNode, useState } from 'react';
import { ReminderRemarks } from '@/components/reminder/ReminderRemarks';
import { useReminderStatus } from '@/components/reminder/useReminderStatus';
import { Offer } from '@/components/ui/Offer';
import { Remark } from '@/components/ui/Remark';
import { useAppState, useServices } from '@/context/ServicesContext';
import { t } from '@/locales';

function Invitation({ onAccept }: { onAccept: () => void }) {
  const { actions, reminders } = useServices();
  const { time } = useReminderStatus();
  return (
    <Offer
      title={t('reminder.offerTitle')}
      accept={{ label: t('reminder.accept'), onPress: onAccept }}
      dismiss={{
        label: t('common.notNow'),
        onPress: () => actions.changeSettings({ reminderOffered: true }),
      }}
    >
      <Remark text={t('reminder.offerMessage', { time })} />
      <Remark text={reminders.reach === 'whileOpen' && t('reminder.whileOpen')} />
    </Offer>
  );
}

function Outcome({ onDismiss }: { onDismiss: () => void }) {
  const { isAsking, obstacleText } = useReminderStatus();
  return (
    <Offer
      title={obstacleText ?? t(isAsking ? 'reminder.offerTitle' : 'reminder.isOn')}
      isOutcome={!isAsking}
      dismiss={{ label: t('common.dismiss'), onPress: onDismiss }}
    >
      <ReminderRemarks />
    </Offer>
  );
}

/** Shown once the first chores exist. If it is accepted, it stays to say what came of that. */
export function ReminderOffer({ otherwise }: { otherwise: ReactNode }) {
  const { reminders } = useServices();
  const [isAccepted, setAccepted] = useState(false);
  const isEnabled = useAppState(({ settings }) => settings.reminderEnabled);
  const isOffered = useAppState(
    ({ home, settings }) => !settings.reminderOffered && home !== null && countChores(home) > 0,
  );

  function accept() {
    setAccepted(true);
    void reminders.setEnabled(true);
  }

  if (isAccepted && isEnabled) return <Outcome onDismiss={() => setAccepted(false)} />;
  return isOffered && reminders.isPossible ? <Invitation onAccept={accept} /> : otherwise;
}
