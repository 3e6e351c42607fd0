import { useAppState, useServices } from '@/context/ServicesContext';
import { t } from '@/locales';
import { Button } from '../ui/Button';
import { Remark } from '../ui/Remark';
import { useReminderStatus } from './useReminderStatus';

/** The next reminder, or how to allow one. */
export function ReminderRemarks() {
  const { reminders } = useServices();
  const { obstacle, isAsking, nextText } = useReminderStatus();
  const failed = useAppState((state) => state.reminderFailed);
  return (
    <>
      {obstacle === 'undetermined' && (
        <Button kind="plain" label={t('reminder.allow')} onPress={() => void reminders.askPermission()} />
      )}
      {obstacle === 'denied' &&
        (reminders.openSystemSettings ? (
          <Button kind="plain" label={t('reminder.openSettings')} onPress={reminders.openSystemSettings} />
        ) : (
          <Remark text={t('reminder.allowInBrowser')} />
        ))}
      <Remark text={isAsking ? t('reminder.asking') : nextText} />
      <Remark text={failed && t('reminder.failed')} isError />
      <Remark text={reminders.reach === 'whileOpen' && t('reminder.whileOpen')} />
    </>
  );
}
