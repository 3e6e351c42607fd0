import { dayOf, instantOfTime } from '@room-based-chore/core';
import { useAppState, useToday } from '@/context/ServicesContext';
import { t } from '@/locales';
import { dayAndTime, timeOfDay } from '@/locales/dates';
import { uses24HourClock } from '@/services/device/hourCycle';

/** How the reminder stands, in the words that Rooms and Settings share. */
export function useReminderStatus() {
  const { reminderEnabled, reminderTime } = useAppState((state) => state.settings);
  const permission = useAppState((state) => state.permission);
  const isAsking = useAppState((state) => state.isAskingPermission);
  const [next] = useAppState((state) => state.scheduled);
  const count = useAppState((state) => state.scheduledCount);
  const today = useToday();
  const is24Hour = uses24HourClock();
  const obstacle = reminderEnabled && !isAsking && permission !== 'granted' ? permission : null;
  return {
    isAsking,
    obstacle,
    obstacleText: obstacle ? t(`reminder.${obstacle}`) : undefined,
    time: timeOfDay(instantOfTime(reminderTime), is24Hour),
    nextText: next
      ? t('reminder.next', {
          when: dayAndTime(next.at, is24Hour, today),
          title: dayOf(next.at) === today ? next.title : t('reminder.dueThen', { count }),
        })
      : t('reminder.none'),
  };
}
