import { planReminder } from '@room-based-chore/core';
import { reminderText } from '@/locales/phrases';
import { oneAtATime } from '../oneAtATime';
import type { ClockAndIds } from '../state';
import type { AppStore } from '../store';
import type { Notifier } from './scheduler';

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** The one place that applies the reminder plan. */
export function createReminders(
  store: AppStore,
  notifier: Notifier,
  device: ClockAndIds & { isInFront(): boolean },
  flush: () => Promise<unknown>,
) {
  const { scheduler } = notifier;
  let mustRearm = true;

  async function applyPlan() {
    const permission = await notifier.getPermission();
    const [pending] = await scheduler.getScheduled();
    const now = device.now();
    // A system delivers unseen, so an entry whose time has passed counts as shown. A page knows.
    const mayHaveCome =
      !notifier.deliver || (pending !== undefined && (await notifier.deliver(pending, now)));
    const { home, settings, reminderLog } = store.getState();
    const { entry, log } = planReminder({
      home,
      personId: settings.personId,
      time: settings.reminderEnabled && permission === 'granted' ? settings.reminderTime : null,
      log: mayHaveCome ? reminderLog : { ...reminderLog, planned: null },
      pending: mayHaveCome ? pending : undefined,
      isUnattended: !notifier.deliver && !device.isInFront(),
      now,
    });

    // Logged first: wherever the process dies, no entry comes and goes without the log knowing of it.
    if (!isSame(log, reminderLog)) {
      store.logReminder(log);
      await flush();
    }
    if (entry === null && pending) await scheduler.cancelAll();
    if (entry !== null && entry !== 'keep') {
      const { at, repeat } = entry;
      const { title, body } = reminderText(entry);
      if (mustRearm || !isSame({ at, repeat, title, body }, pending))
        await scheduler.schedule(at, title, body, repeat);
      store.setStatus({ scheduledCount: entry.dueCount });
    }
    mustRearm = false;
    store.setStatus({ permission, scheduled: await scheduler.getScheduled(), reminderFailed: false });
  }

  const replan = oneAtATime(async () => {
    if (store.getState().phase !== 'ready') return;
    await applyPlan().catch(() => store.setStatus({ reminderFailed: true }));
  });

  async function askPermission() {
    store.setStatus({ isAskingPermission: true });
    // A prompt that fails leaves permission as it was, which the screen then shows.
    await notifier.requestPermission().catch(() => undefined);
    await replan();
    store.setStatus({ isAskingPermission: false });
  }

  return {
    replan,
    askPermission,

    /** Schedules afresh, since a force-stop on Android drops the alarm but leaves the entry listed. */
    async comeToFront() {
      mustRearm = true;
      await replan();
      await notifier.clearDelivered().catch(console.warn);
    },

    async setEnabled(reminderEnabled: boolean) {
      store.changeSettings({ reminderEnabled, reminderOffered: true });
      await (reminderEnabled ? askPermission() : replan());
    },

    reach: notifier.reach,
    isPossible: notifier.reach === 'always' || notifier.reach === 'whileOpen',
    onPermissionChange: notifier.onPermissionChange,
    onOpened: notifier.onOpened,
    openSystemSettings: notifier.openSystemSettings,
  };
}
