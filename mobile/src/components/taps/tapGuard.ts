import { timing } from '@/theme/timing';

const SAME_SPOT_PX = 24;
/** A thumb slides a little in any tap. Further than this, it is scrolling. */
const SLIDE_PX = 15;

export interface Point {
  x: number;
  y: number;
}

/** Where a finger was, and when by the event's own clock, which a busy app doesn't make late. */
export interface Spot extends Point {
  at: number;
}

/** What a control says about itself at the moment of a touch. */
export interface TapRules {
  /** What it acts on, for a control that a list recycles. */
  subject?: string;
  /** Whether a second tap on it is meant, as on a switch. */
  repeats?: boolean;
  /** True if the list around it has taken the touch, to give it to the row that it was aimed at. */
  isTaken?: () => boolean;
}

interface Touch {
  spot: Spot;
  subject?: string;
  isSecondHalf: boolean;
  isScroll?: boolean;
  endedAt?: number;
}

const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

/** Drops the second half of a double tap, wherever it lands. */
export function createTapGuard() {
  let lastTap: (Spot & { control: object; span: number; heardAt: number }) | null = null;

  /** One control's side of the guard. Controls may be nested, and then the innermost hears first. */
  function watchControl() {
    const control = {};
    let touch: Touch | null = null;

    const isSecondHalf = (spot: Spot, { repeats }: TapRules) =>
      lastTap !== null &&
      spot.at - lastTap.at <= lastTap.span &&
      distance(spot, lastTap) <= SAME_SPOT_PX &&
      !(repeats && lastTap.control === control);

    /** The touch under way, or the one whose press is still to be reported. */
    const currentTouch = () =>
      touch?.endedAt !== undefined && performance.now() - touch.endedAt > timing.doubleTap ? null : touch;

    const isTap = () => touch !== null && !touch.isSecondHalf && !touch.isScroll;

    return {
      isTap,
      land(spot: Spot, rules: TapRules) {
        touch = { spot, subject: rules.subject, isSecondHalf: isSecondHalf(spot, rules) };
      },
      /** On iOS a scroll doesn't cancel its touch, so only the distance tells. */
      move(point: Point) {
        if (touch && touch.endedAt === undefined && distance(touch.spot, point) > SLIDE_PX)
          touch.isScroll = true;
      },
      /** Without `at`, the touch was taken over, as by a scroll. */
      lift(at?: number) {
        if (!touch || touch.endedAt !== undefined) return;
        const heardAt = (touch.endedAt = performance.now());
        if (at === undefined) touch.isScroll = true;
        else if (isTap()) lastTap = { ...touch.spot, at, control, span: timing.doubleTap, heardAt };
      },
      /** Once a refusal can have been seen, the next tap is another try and not a second half. */
      noteRefused() {
        if (lastTap) lastTap.span = timing.reaction;
      },
      /** A browser can send a `click` to a control that the finger never landed on, as after a long press. */
      admits(rules: TapRules, click?: Spot): boolean {
        const own = currentTouch();
        if (!own && !click) return true;
        const isStray = own
          ? own.isSecondHalf || own.subject !== rules.subject
          : click && isSecondHalf(click, rules);
        return !isStray && !rules.isTaken?.();
      },
    };
  }

  /** For how many more milliseconds the last tap's second half may come. */
  const secondHalfLeft = () => (lastTap ? lastTap.heardAt + lastTap.span - performance.now() : 0);

  return { watchControl, secondHalfLeft };
}

export type TapGuard = ReturnType<typeof createTapGuard>;
export type WatchedControl = ReturnType<TapGuard['watchControl']>;
