import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { t } from '../../locales';
import type { Notifier, ReminderPermission } from './scheduler';

const REMINDER_ID = 'daily-reminder';

// Without a handler, a reminder that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows no permission prompt until a channel exists. */
async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(REMINDER_ID, {
    name: t('reminder.switch'),
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

/** On Android the user can silence the channel and leave the app's permission alone. */
const isChannelOff = async () =>
  Platform.OS === 'android' &&
  (await Notifications.getNotificationChannelAsync(REMINDER_ID))?.importance ===
    Notifications.AndroidImportance.NONE;

async function getPermission(): Promise<ReminderPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return (await isChannelOff()) ? 'denied' : 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const notifier: Notifier = {
  getPermission,

  async requestPermission() {
    await ensureChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  scheduler: {
    async schedule(at, title, body) {
      if ((await getPermission()) !== 'granted') return;
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        // iOS reads a date trigger back as an interval, so the time travels in the data.
        content: { title, body, sound: true, data: { at: at.toISOString() } },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: REMINDER_ID },
      });
    },
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    getScheduled: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ content }) => ({
        at: new Date(String(content.data?.at)),
        title: content.title ?? '',
        body: content.body ?? '',
      })),
  },

  onOpened(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  },

  openSystemSettings: () => void Linking.openSettings(),
};
