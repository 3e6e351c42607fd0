import { dayOf } from '@room-based-chore/core';
import { AppState as NativeAppState } from 'react-native';
import type { Services } from './createServices';
import { setBackgroundWork } from './device/backgroundTask';
import { keepStorage } from './device/installation';
import { HAS_OTHER_WINDOWS, watchOtherWindows } from './device/otherWindows';
import { followTimeZone } from './device/timeZone';
import { createPolling } from './sync/polling';

/** Long enough for the tap's own frame to be painted first. */
const AFTER_CHANGE_MS = 60;
/** The last two hold back a finished one-off's deletion. */
const FOLLOWED = [
  'home',
  'settings',
  'language',
  'today',
  'revocations',
  'lastAction',
  'openChoreId',
] as const;
const HEARTBEAT_MS = 1000;
const BEATS_BETWEEN_RETRIES = 5;

/** Decides when the services run, for as long as there is a screen. Returns how to stop. */
export function runWhileShown(services: Services): () => void {
  const { store, actions, language, persistence, reminders, spareCopy, sync } = services;
  let isRunning = true;
  const isInFront = () => isRunning && services.isInFront();
  const polling = createPolling(
    sync.run,
    isInFront,
    () => sync.hasNews() && !['rate_limited', 'oldServer'].includes(store.getState().syncFailure ?? ''),
  );
  let afterChange: ReturnType<typeof setTimeout> | undefined;
  let beats = 0;

  /** A browser may fail to fetch it, and the heartbeat then tries again. */
  const followLanguage = () => language.follow().catch(() => undefined);

  function followChanges() {
    actions.catchUpWithClock();
    clearTimeout(afterChange);
    afterChange = undefined;
    void reminders.replan();
    if (sync.hasNews()) void polling.syncNow();
  }

  /** What the clock does to a home must not be worked out from a copy that another window has overtaken. */
  const readWhatWasMissed = async () => HAS_OTHER_WINDOWS && persistence.reread();

  async function comeToFront() {
    await followTimeZone(persistence.flush);
    if (!isRunning) return;
    actions.catchUpWithClock();
    void reminders.comeToFront();
    sync.noteOpening();
    void polling.syncNow();
  }

  // Timers stop in the background and clocks get changed, so the time is looked at rather than waited for.
  function heartbeat() {
    const { today, scheduled, saveFailed, reminderFailed } = store.getState();
    const now = new Date();
    const isRetryBeat = ++beats % BEATS_BETWEEN_RETRIES === 0;
    if (dayOf(now) !== today) void readWhatWasMissed().then(actions.catchUpWithClock);
    if (scheduled.some(({ at }) => at <= now) || (reminderFailed && isRetryBeat)) void reminders.replan();
    if (isRetryBeat) void followLanguage();
    if (saveFailed && isRetryBeat) void persistence.flush();
  }

  const stopFollowing = store.subscribe((state, previous) => {
    const hasChanged = FOLLOWED.some((part) => state[part] !== previous[part]);
    if (hasChanged) afterChange ??= setTimeout(followChanges, AFTER_CHANGE_MS);
    if (state.settings.language !== previous.settings.language) void followLanguage();
    if (state.home && !previous.home) keepStorage();
    if (state.settings.reminderEnabled !== previous.settings.reminderEnabled)
      setBackgroundWork(state.settings.reminderEnabled);
  });

  const appStateChanges = NativeAppState.addEventListener('change', (status) => {
    if (status === 'active') void Promise.all([followLanguage(), readWhatWasMissed().then(comeToFront)]);
    if (status !== 'background') return;
    polling.pause();
    void persistence.flush();
    if (afterChange) followChanges();
    spareCopy.write();
  });

  const stopWatchingWindows = watchOtherWindows(() => void persistence.reread());
  const stopWatchingPermission = reminders.onPermissionChange(() => void reminders.replan());
  const beating = setInterval(heartbeat, HEARTBEAT_MS);
  setBackgroundWork(store.getState().settings.reminderEnabled);
  void comeToFront();
  if (store.getState().home) keepStorage();

  return () => {
    isRunning = false;
    polling.pause();
    clearTimeout(afterChange);
    clearInterval(beating);
    stopFollowing();
    stopWatchingWindows();
    stopWatchingPermission();
    appStateChanges.remove();
  };
}
