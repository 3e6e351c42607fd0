import { dayOf, DELIVERY_GRACE_MS } from '@room-based-chore/core';
import { createMemoryScheduler } from './memoryScheduler';
import type { Notifier, ReminderPermission, ScheduledReminder } from './scheduler';

const openedListeners = new Set<() => void>();

let lastShown: Notification | undefined;

// Browsers offer notifications to HTTPS and localhost pages only.
const isOffered = window.isSecureContext && 'Notification' in window;

async function getPermission(): Promise<ReminderPermission> {
  if (!isOffered) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** The first tab takes the day's lock and keeps it, so the others stay silent. */
function showOnce({ at, title, body }: ScheduledReminder) {
  return new Promise<void>((shown, failed) => {
    navigator.locks
      .request(`reminder-${dayOf(at)}`, { ifAvailable: true }, (lock) => {
        if (!lock) return shown();
        // Under one tag, a new reminder would replace an unread one without a sound.
        lastShown?.close();
        lastShown = new Notification(title, { body });
        lastShown.onclick = () => {
          window.focus();
          openedListeners.forEach((listener) => listener());
        };
        shown();
        return new Promise(() => {});
      })
      .catch(failed);
  });
}

async function deliver(entry: ScheduledReminder, now: Date): Promise<boolean> {
  const lateBy = now.getTime() - entry.at.getTime();
  if (lateBy < 0 || lateBy >= DELIVERY_GRACE_MS || (await getPermission()) !== 'granted') return false;
  await showOnce(entry);
  return true;
}

function onPermissionChange(listener: () => void) {
  const listening = new AbortController();
  if (isOffered) {
    void navigator.permissions
      .query({ name: 'notifications' })
      .then((status) => status.addEventListener('change', listener, { signal: listening.signal }));
  }
  return () => listening.abort();
}

export const notifier: Notifier = {
  scheduler: createMemoryScheduler(getPermission),
  reach: isOffered ? 'whileOpen' : 'never',
  deliver,
  clearDelivered: async () => lastShown?.close(),
  onPermissionChange,
  getPermission,
  requestPermission: async () => isOffered && Notification.requestPermission(),
  onOpened(listener) {
    openedListeners.add(listener);
    return () => openedListeners.delete(listener);
  },
  openSystemSettings: null,
};
