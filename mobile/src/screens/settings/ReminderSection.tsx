import { PALETTE, settingsSchema } from '@room-based-chore/core';
import { useState } from 'react';
import { Platform } from 'react-native';
import { DateTimeInput } from '../../components/forms/DateTimeInput';
import { Row } from '../../components/settings/Row';
import { Section } from '../../components/settings/Section';
import { Button } from '../../components/ui/Button';
import { Remark } from '../../components/ui/Remark';
import { Toggle } from '../../components/ui/Toggle';
import { useAppState, useServices } from '../../context/ServicesContext';
import { t } from '../../locales';
import { dayAndTime } from '../../locales/phrases';

export function ReminderSection() {
  const { actions, reminders } = useServices();
  const { reminderEnabled, reminderTime } = useAppState((state) => state.settings);
  const [next] = useAppState((state) => state.scheduled);
  const failed = useAppState((state) => state.reminderFailed);
  const isBlocked = useAppState((state) => state.permission !== 'granted') && reminderEnabled;
  const [isTimeUnfinished, setTimeUnfinished] = useState(false);

  function changeTime(time: string) {
    const isWhole = settingsSchema.shape.reminderTime.safeParse(time).success;
    setTimeUnfinished(!isWhole);
    if (isWhole) actions.changeSettings({ reminderTime: time });
  }

  const wayToAllow = reminders.openSystemSettings ? (
    <Button kind="plain" label={t('reminder.openSettings')} onPress={reminders.openSystemSettings} />
  ) : (
    <Remark text={t('reminder.allowInBrowser')} />
  );

  const footer = (
    <>
      {isBlocked && wayToAllow}
      <Remark
        text={
          next ? t('reminder.next', { when: dayAndTime(next.at), title: next.title }) : t('reminder.none')
        }
      />
      <Remark text={failed && t('reminder.failed')} isError />
      <Remark text={Platform.OS === 'web' && t('reminder.browserOnly')} />
    </>
  );

  return (
    <Section title={t('reminder.section')} footer={footer}>
      <Row
        icon="notifications-outline"
        color={PALETTE.green}
        label={t('reminder.switch')}
        hint={t('reminder.switchHint')}
        error={isBlocked ? t('reminder.denied') : undefined}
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
        error={isTimeUnfinished ? t('reminder.unfinishedTime', { time: reminderTime }) : undefined}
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
