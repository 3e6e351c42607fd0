import { timing } from '@/theme/timing';

/** Decides how long the lines hold still after a tick, from the pace at which the user is working. */
export function createPace() {
  let lastTickAt = -Infinity;
  let lastTapAt = -Infinity;
  let heldUntil = -Infinity;

  function hold(): boolean {
    lastTapAt = performance.now();
    const isWorkingDown = lastTapAt - lastTickAt <= timing.workingPace;
    heldUntil = Math.max(heldUntil, lastTapAt + (isWorkingDown ? timing.longHold : timing.hold));
    return isWorkingDown;
  }

  return {
    noteTick() {
      hold();
      lastTickAt = lastTapAt;
    },
    /** It would have been the next tick of a run, so the run goes on. */
    noteRefusal() {
      if (hold()) lastTickAt = lastTapAt;
    },
    timeLeft: (isAnythingDue: boolean) =>
      (isAnythingDue ? heldUntil : lastTapAt + timing.hold) - performance.now(),
  };
}
