import { liveChores } from '@room-based-chore/core';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { useAppState, useServices } from '../../context/ServicesContext';
import { t } from '../../locales';
import { space } from '../../theme';

/** Shown once the first chores exist, until it is answered. */
export function ReminderOffer() {
  const { actions, reminders } = useServices();
  const time = useAppState(({ settings }) => settings.reminderTime);
  const isOffered = useAppState(
    ({ home, settings }) => !settings.reminderOffered && home !== null && liveChores(home).length > 0,
  );
  if (!isOffered) return null;
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="action">{t('reminder.offerTitle')}</AppText>
        <AppText variant="caption" tone="grey">
          {t('reminder.offerMessage', { time })}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button label={t('reminder.accept')} onPress={() => void reminders.setEnabled(true)} />
        <Button
          label={t('reminder.decline')}
          kind="plain"
          onPress={() => actions.changeSettings({ reminderOffered: true })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { margin: space.xxs + 3 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
