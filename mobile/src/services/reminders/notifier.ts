import { type ReminderTiming, repeatSchema } from '@room-based-chore/core';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { t } from '@/locales';
import type { Notifier, ReminderPermission } from './scheduler';

/** One id for every entry, so that each replaces the last, both as planned and as shown. */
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
  const { granted, status } = await Notifications.getPermissionsAsync();
  if (granted) return (await isChannelOff()) ? 'denied' : 'granted';
  // Android says `denied` even before its prompt, but this is shown only once the user has been asked.
  return status === Notifications.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}

function triggerFor({ at, repeat }: ReminderTiming): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  if (!repeat) return { type: DATE, date: at };
  // Not read from `at`, which daylight saving may have moved for that one day.
  const clock = { hour: Number(repeat.time.slice(0, 2)), minute: Number(repeat.time.slice(3)) };
  return repeat.everyDays === 1
    ? { type: DAILY, ...clock }
    : { type: WEEKLY, weekday: at.getDay() + 1, ...clock };
}

export const notifier: Notifier = {
  reach: 'always',
  clearDelivered: Notifications.dismissAllNotificationsAsync,
  getPermission,

  // Android's shade can switch notifications off without the app leaving the front.
  onPermissionChange(listener) {
    const subscription = Platform.OS === 'android' ? AppState.addEventListener('focus', listener) : null;
    return () => subscription?.remove();
  },

  async requestPermission() {
    await ensureChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  scheduler: {
    async schedule(at, title, body, repeat) {
      if ((await getPermission()) !== 'granted') return;
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        // No trigger reads back with its first date, so the timing travels in the data.
        content: { title, body, sound: true, data: { at: at.toISOString(), ...repeat } },
        trigger: { ...triggerFor({ at, repeat }), channelId: REMINDER_ID },
      });
    },
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    getScheduled: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ content }) => ({
        at: new Date(String(content.data?.at)),
        repeat: repeatSchema.safeParse(content.data).data,
        title: content.title ?? '',
        body: content.body ?? '',
      })),
  },

  onOpened(listener) {
    function noteOpened() {
      Notifications.clearLastNotificationResponse();
      listener();
    }
    // The tap that started the app came before anything could listen.
    if (Notifications.getLastNotificationResponse()) noteOpened();
    const subscription = Notifications.addNotificationResponseReceivedListener(noteOpened);
    return () => subscription.remove();
  },

  openSystemSettings: () => void Linking.openSettings(),
};
