import { planReminder } from '@room-based-chore/core';
import { reminderText } from '../../locales/phrases';
import { oneAtATime } from '../oneAtATime';
import type { AppStore, World } from '../state';
import type { Notifier } from './scheduler';

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** The one place that applies the reminder plan. */
export function createReminders(
  store: AppStore,
  notifier: Notifier,
  world: World,
  flush: () => Promise<unknown>,
) {
  const { scheduler } = notifier;
  let mustRearm = true;

  async function applyPlan() {
    const permission = await notifier.getPermission();
    const pending = await scheduler.getScheduled();
    const { home, settings, reminderLog } = store.getState();
    const { entry, log } = planReminder({
      home,
      time: settings.reminderEnabled && permission === 'granted' ? settings.reminderTime : null,
      log: reminderLog,
      pendingAt: pending[0]?.at ?? null,
      now: world.now(),
    });
    const wanted = entry === 'keep' ? pending : entry ? [{ at: entry.at, ...reminderText(entry) }] : [];
    const replaces = entry !== 'keep' && (mustRearm || !isSame(wanted, pending));
    mustRearm = false;

    // Cancel, record, then schedule: wherever the process dies, no entry exists that the log doesn't know.
    if (replaces && pending.length > 0) await scheduler.cancelAll();
    if (!isSame(log, reminderLog)) {
      store.setState({ reminderLog: log });
      await flush();
    }
    for (const { at, title, body } of replaces ? wanted : []) await scheduler.schedule(at, title, body);
    store.setState({ permission, scheduled: await scheduler.getScheduled(), reminderFailed: false });
  }

  const replan = oneAtATime(async () => {
    if (store.getState().phase === 'ready')
      await applyPlan().catch(() => store.setState({ reminderFailed: true }));
  });

  return {
    replan,

    /** Schedules afresh, since a force-stop on Android drops the alarm but leaves the entry listed. */
    rearm() {
      mustRearm = true;
      return replan();
    },

    async setEnabled(reminderEnabled: boolean) {
      store.setState(({ settings }) => ({
        settings: { ...settings, reminderEnabled, reminderOffered: true },
      }));
      // A prompt that fails counts as a refusal, which Settings then shows.
      if (reminderEnabled) await notifier.requestPermission().catch(() => undefined);
      await replan();
    },

    onOpened: notifier.onOpened,
    openSystemSettings: notifier.openSystemSettings,
  };
}
