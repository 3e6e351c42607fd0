import { timing } from '@/theme/timing';

const SAME_SPOT_PX = 24;

/** Where a finger was, and when by the event's own clock, which a busy app doesn't make late. */
export interface Spot {
  x: number;
  y: number;
  at: number;
}

/** What a control says about itself at the moment of a touch. */
export interface TapRules {
  /** What it acts on, for a control that a list recycles. */
  subject?: string;
  /** Whether a second tap on it is meant, as on a switch. */
  repeats?: boolean;
  /** False if something else stood in its place a moment ago. */
  isSteady?: () => boolean;
}

interface Touch {
  spot: Spot;
  subject?: string;
  isStray: boolean;
  endedAt?: number;
}

/**
 * Tells the touches that were meant from the stray ones: the second half of a double tap, and a tap on
 * something that has just moved. A touch is judged as the finger lands, since that is when it was aimed.
 */
export function createTapGuard() {
  let lastTap: (Spot & { control: object }) | null = null;

  /** One control's side of the guard. */
  function watchControl() {
    const control = {};
    let touch: Touch | null = null;

    const isSecondHalf = ({ x, y, at }: Spot, repeats?: boolean) =>
      lastTap !== null &&
      at - lastTap.at <= timing.doubleTap &&
      Math.hypot(x - lastTap.x, y - lastTap.y) <= SAME_SPOT_PX &&
      !(repeats && lastTap.control === control);

    const isStray = (spot: Spot, { repeats, isSteady }: TapRules) =>
      isSecondHalf(spot, repeats) || isSteady?.() === false;

    /** The touch under way, or the one whose press is still to be reported. */
    const currentTouch = () =>
      touch?.endedAt !== undefined && performance.now() - touch.endedAt > timing.doubleTap ? null : touch;

    return {
      land(spot: Spot, rules: TapRules) {
        touch = { spot, subject: rules.subject, isStray: isStray(spot, rules) };
      },
      /** Without `at`, the touch was taken over, as by a scroll, and so was no tap. */
      lift(at?: number) {
        if (!touch || touch.endedAt !== undefined) return;
        touch.endedAt = performance.now();
        if (at !== undefined && !touch.isStray) lastTap = { ...touch.spot, at, control };
      },
      /** A browser can send a `click` to a control that the finger never landed on, as after a long press. */
      admits(rules: TapRules, click?: Spot): boolean {
        const own = currentTouch();
        if (own) return !own.isStray && own.subject === rules.subject;
        return !click || !isStray(click, rules);
      },
    };
  }

  return { watchControl };
}

export type TapGuard = ReturnType<typeof createTapGuard>;
export type WatchedControl = ReturnType<TapGuard['watchControl']>;
