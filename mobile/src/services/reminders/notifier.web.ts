import { dayOf, DELIVERY_GRACE_MS } from '@room-based-chore/core';
import { createMemoryScheduler } from './memoryScheduler';
import type { Notifier, ReminderPermission, ScheduledReminder } from './scheduler';

const openedListeners = new Set<() => void>();

// Browsers offer notifications to HTTPS and localhost pages only.
const isOffered = () => window.isSecureContext && 'Notification' in window;

async function getPermission(): Promise<ReminderPermission> {
  if (!isOffered()) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

const memory = createMemoryScheduler(getPermission);

/** The first tab takes the day's lock and keeps it, so the others stay silent. */
function showOnce({ at, title, body }: ScheduledReminder) {
  const tag = `reminder-${dayOf(at)}`;
  return new Promise<void>((shown, failed) => {
    navigator.locks
      .request(tag, { ifAvailable: true }, (lock) => {
        if (!lock) return shown();
        new Notification(title, { body, tag }).onclick = () => {
          window.focus();
          openedListeners.forEach((listener) => listener());
        };
        shown();
        return new Promise(() => {});
      })
      .catch(failed);
  });
}

/** No system delivers for a page, so an entry is shown when it is looked at after its time. */
async function getScheduled() {
  const [entry] = await memory.getScheduled();
  const lateBy = entry ? Date.now() - entry.at.getTime() : -1;
  if (entry && lateBy >= 0) {
    await memory.cancelAll();
    if (lateBy < DELIVERY_GRACE_MS) await showOnce(entry);
  }
  return memory.getScheduled();
}

export const notifier: Notifier = {
  scheduler: { ...memory, getScheduled },
  getPermission,
  requestPermission: async () => isOffered() && Notification.requestPermission(),
  onOpened(listener) {
    openedListeners.add(listener);
    return () => openedListeners.delete(listener);
  },
  openSystemSettings: null,
};
