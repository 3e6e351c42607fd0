import { pausedUntil } from '@room-based-chore/core';
import { Notice } from '@/components/ui/Notice';
import { useHome, useServices, useToday } from '@/context/ServicesContext';
import { t } from '@/locales';
import { dayName } from '@/locales/dates';

export function PausedNotice() {
  const { actions } = useServices();
  const today = useToday();
  const until = useHome((home) => pausedUntil(home, today));
  if (!until) return null;
  return (
    <Notice
      isCalm
      message={t('pause.homeStatus', { day: dayName(until, today) })}
      actionLabel={t('pause.resume')}
      onAction={() => actions.resume()}
    />
  );
}
