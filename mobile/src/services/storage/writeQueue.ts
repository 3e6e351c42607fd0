import { oneAtATime } from '../oneAtATime';
import type { KeyValueStorage } from './format';
import type { Step } from './writeSteps';

/** A step that fails stays at the front, so a retry keeps the order and skips nothing. */
export function createWriteQueue(storage: KeyValueStorage, report: (failed: boolean) => void) {
  let steps: Step[] = [];

  /** Resolves to whether everything added so far is stored. */
  const flush = oneAtATime(async () => {
    try {
      for (let step = steps[0]; step; step = steps[0]) {
        await step(storage);
        if (steps[0] === step) steps.shift();
      }
    } catch {
      report(true);
      return false;
    }
    report(false);
    return true;
  });

  return {
    flush,
    isIdle: () => steps.length === 0,
    add(more: Step[]) {
      steps.push(...more);
      void flush();
    },
    clear() {
      steps = [];
    },
  };
}
