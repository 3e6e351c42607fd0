import { PALETTE, timeSchema } from '@room-based-chore/core';
import { useState } from 'react';
import { DateTimeInput } from '@/components/forms/DateTimeInput';
import { ReminderRemarks } from '@/components/reminder/ReminderRemarks';
import { useReminderStatus } from '@/components/reminder/useReminderStatus';
import { Row } from '@/components/settings/Row';
import { Section } from '@/components/settings/Section';
import { Remark } from '@/components/ui/Remark';
import { Toggle } from '@/components/ui/Toggle';
import { useAppState, useServices } from '@/context/ServicesContext';
import { t } from '@/locales';

export function ReminderSection() {
  const { actions, reminders } = useServices();
  const { reminderEnabled, reminderTime } = useAppState((state) => state.settings);
  const { time, obstacleText } = useReminderStatus();
  const [isTimeUnfinished, setTimeUnfinished] = useState(false);

  function changeTime(typed: string) {
    const isComplete = timeSchema.safeParse(typed).success;
    setTimeUnfinished(!isComplete);
    if (isComplete) actions.changeSettings({ reminderTime: typed });
  }

  if (reminders.reach === 'notInThisBrowser' || reminders.reach === 'notOverHttp')
    return (
      <Section title={t('reminder.section')} footer={<Remark text={t(`reminder.${reminders.reach}`)} />} />
    );

  return (
    <Section title={t('reminder.section')} footer={<ReminderRemarks />}>
      <Row
        icon="notifications-outline"
        color={PALETTE.green}
        label={t('reminder.switch')}
        hint={t('reminder.switchHint')}
        error={obstacleText}
      >
        <Toggle
          label={t('reminder.switch')}
          value={reminderEnabled}
          onChange={(enabled) => void reminders.setEnabled(enabled)}
        />
      </Row>
      <Row
        icon="time-outline"
        color={PALETTE.sky}
        label={t('reminder.time')}
        error={isTimeUnfinished ? t('reminder.unfinishedTime', { time }) : undefined}
      >
        <DateTimeInput
          mode="time"
          label={t('reminder.time')}
          value={isTimeUnfinished ? '' : reminderTime}
          onChange={changeTime}
        />
      </Row>
    </Section>
  );
}
