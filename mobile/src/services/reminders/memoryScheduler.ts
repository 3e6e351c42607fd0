import type { Notifier, ReminderScheduler, ScheduledReminder } from './scheduler';

export function createMemoryScheduler(getPermission: Notifier['getPermission']): ReminderScheduler {
  let entries: ScheduledReminder[] = [];
  return {
    async schedule(at, title, body, repeat) {
      if ((await getPermission()) === 'granted') entries = [{ at, repeat, title, body }];
    },
    async cancelAll() {
      entries = [];
    },
    getScheduled: async () => entries,
  };
}
