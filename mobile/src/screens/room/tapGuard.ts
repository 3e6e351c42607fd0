import { timing } from '../../theme/timing';

const SAME_SPOT_PX = 24;

export interface Tap {
  choreId: string;
  /** Absent or zero for a keyboard or a screen reader. */
  pageX?: number;
  pageY?: number;
  /** A browser's count of clicks in a row, which also catches a double click on the tile that led here. */
  detail?: number;
}

const isNear = (a: Tap, b: Tap) =>
  Boolean(a.pageY && b.pageY) &&
  Math.hypot((a.pageX ?? 0) - (b.pageX ?? 0), (a.pageY ?? 0) - (b.pageY ?? 0)) < SAME_SPOT_PX;

/** Knows the second half of a double tap, even if another row has slid under the finger by then. */
export function createTapGuard() {
  let last: (Tap & { at: number }) | null = null;
  return {
    note(tap: Tap) {
      last = { ...tap, at: Date.now() };
    },
    forget() {
      last = null;
    },
    isRepeat: (tap: Tap) =>
      (tap.detail ?? 1) > 1 ||
      (last !== null &&
        Math.abs(Date.now() - last.at) < timing.doubleTap &&
        (last.choreId === tap.choreId || isNear(last, tap))),
  };
}
