/** What the phone's system holds, behind the native modules. It follows each platform's source. */
export const system = {};

const isAndroid = () => require('react-native').Platform.OS === 'android';

export function resetSystem() {
  Object.assign(system, {
    permission: { granted: false, canAskAgain: true, status: 'undetermined' },
    delivered: [],
    lastResponse: null,
    uses24hourClock: true,
    answersPrompt: true,
    prompts: 0,
    channel: null,
    requests: new Map(),
    timesArmed: 0,
    backgroundTasks: new Set(),
    timeZone: 'UTC',
    locales: [{ languageTag: 'en-GB', regionCode: 'GB' }],
  });
}
resetSystem();

export const nativeModules = {
  scheduler: {
    async scheduleNotificationAsync(identifier, content, trigger) {
      if (!['date', 'daily', 'weekly'].includes(trigger.type))
        throw new Error('That trigger fails on Android.');
      const seconds = (trigger.timestamp - Date.now()) / 1000;
      if (seconds <= 0 && !isAndroid()) throw new Error('The time interval must be greater than 0.');
      const readBack = isAndroid()
        ? trigger
        : { type: trigger.type === 'date' ? 'timeInterval' : 'calendar' };
      // Android hands the data back as text.
      const { data, ...rest } = content;
      const stored = isAndroid() ? { ...rest, dataString: JSON.stringify(data) } : content;
      system.requests.set(identifier, { identifier, content: stored, trigger: readBack, given: trigger });
      system.timesArmed++;
      return identifier;
    },
    cancelAllScheduledNotificationsAsync: async () => system.requests.clear(),
    getAllScheduledNotificationsAsync: async () => [...system.requests.values()],
  },
  permissions: {
    getPermissionsAsync: async () => system.permission,
    async requestPermissionsAsync() {
      if (!system.permission.granted && system.permission.canAskAgain && (!isAndroid() || system.channel)) {
        system.prompts++;
        system.permission = {
          granted: system.answersPrompt,
          canAskAgain: isAndroid(),
          status: system.answersPrompt ? 'granted' : 'denied',
        };
      }
      return system.permission;
    },
  },
  channels: {
    setNotificationChannelAsync: async (id, channel) => (system.channel ??= { id, ...channel }),
    getNotificationChannelAsync: async () => system.channel,
  },
  presenter: { dismissAllNotificationsAsync: async () => void (system.delivered = []) },
  handler: { handleNotificationAsync: jest.fn(async () => {}), addListener() {}, removeListeners() {} },
  emitter: {
    addListener() {},
    removeListeners() {},
    getLastNotificationResponse: () => system.lastResponse,
    clearLastNotificationResponse: () => void (system.lastResponse = null),
  },
};

/** The entries, each with the trigger that reached the native side. */
export const scheduled = () =>
  [...system.requests.values()].map(({ content, given: { channelId: _, ...trigger } }) => ({
    ...trigger,
    title: content.title,
    body: content.body,
  }));
