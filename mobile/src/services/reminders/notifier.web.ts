import { dayOf, DELIVERY_GRACE_MS } from '@room-based-chore/core';
import { createMemoryScheduler } from './memoryScheduler';
import type { Notifier, ReminderPermission, ScheduledReminder } from './scheduler';

const openedListeners = new Set<() => void>();

let lastShown: Notification | undefined;

// Browsers offer notifications to HTTPS and localhost pages only.
const isOffered = window.isSecureContext && 'Notification' in window && 'locks' in navigator;

async function getPermission(): Promise<ReminderPermission> {
  if (!isOffered) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

const noteOpened = () => openedListeners.forEach((listener) => listener());

async function clearDelivered() {
  lastShown?.close();
  const registration = await navigator.serviceWorker?.getRegistration();
  for (const notification of (await registration?.getNotifications?.()) ?? []) notification.close();
}

async function show(title: string, options: NotificationOptions) {
  await clearDelivered();
  try {
    lastShown = new Notification(title, options);
    lastShown.onclick = () => {
      window.focus();
      noteOpened();
    };
  } catch (refusal) {
    // A phone's browser shows only what comes through a service worker.
    const registration = await navigator.serviceWorker?.getRegistration();
    if (!registration) throw refusal;
    await registration.showNotification(title, options);
  }
}

/** The first tab takes the day's lock and keeps it, so the others stay silent. */
function showOnce({ at, title, body }: ScheduledReminder) {
  return new Promise<void>((shown, failed) => {
    navigator.locks
      .request(`reminder-${dayOf(at)}`, { ifAvailable: true }, async (lock) => {
        if (lock) await show(title, { body, icon: '/icon-192.png' });
        shown();
        if (lock) await new Promise(() => {});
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
    // Some versions of Safari can't be asked. Permission is then read again when the app comes to the front.
    navigator.permissions
      ?.query({ name: 'notifications' })
      .then((status) => status.addEventListener('change', listener, { signal: listening.signal }))
      .catch(() => undefined);
  }
  return () => listening.abort();
}

navigator.serviceWorker?.addEventListener('message', ({ data }) => data === 'reminderOpened' && noteOpened());

export const notifier: Notifier = {
  scheduler: createMemoryScheduler(getPermission),
  reach: isOffered ? 'whileOpen' : window.isSecureContext ? 'notInThisBrowser' : 'notOverHttp',
  deliver,
  clearDelivered,
  onPermissionChange,
  getPermission,
  requestPermission: async () => isOffered && Notification.requestPermission(),
  onOpened(listener) {
    openedListeners.add(listener);
    return () => openedListeners.delete(listener);
  },
  openSystemSettings: null,
};
