import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import type { Services } from '../createServices';
import { followTimeZone } from './timeZone';

const TASK = 'plan-next-reminder';
const MINUTES_BETWEEN_RUNS = 60;

/** Must run as the bundle loads: the system may start the app for this task alone, with no screen. */
export function defineBackgroundWork({ workInBackground, persistence }: Services): void {
  TaskManager.defineTask(TASK, async () => {
    // A plan made by the wrong clock would be worse than the one that stands.
    const succeeded = (await followTimeZone(persistence.flush)) && (await workInBackground());
    return succeeded
      ? BackgroundTask.BackgroundTaskResult.Success
      : BackgroundTask.BackgroundTaskResult.Failed;
  });
}

export function setBackgroundWork(wanted: boolean): void {
  const change = wanted
    ? BackgroundTask.registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN_RUNS })
    : BackgroundTask.unregisterTaskAsync(TASK);
  // The system may refuse. The entry already planned stands, and the next launch asks again.
  change.catch(console.warn);
}
