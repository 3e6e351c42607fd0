import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import { useTouchProps, useWatchedControl } from '@/components/taps/useTap';
import { signalRefusal } from '@/services/device/feedback';
import { timing } from '@/theme';
import type { Verdict } from './aim';
import type { Sink } from './sink';

/** A tap that the list passes on to a line. `x` is from the list's left edge. */
export interface AimedTap {
  id: string;
  x: number;
  isHeld: boolean;
}

interface Touch {
  x: number;
  y: number;
  landedAt: number;
  /** Decided once, when the list or a control first asks, so that the two always agree. */
  verdict?: Verdict | null;
}

function trackTouches(sink: Sink) {
  let touch: Touch | undefined;
  let holdTimer: ReturnType<typeof setTimeout> | undefined;

  function verdict() {
    if (touch && touch.verdict === undefined) touch.verdict = sink.judge(touch.y, touch.landedAt);
    return touch?.verdict ?? null;
  }
  return {
    isTaken: () => verdict() !== null,
    begin(landed: Touch, onHeld: () => void) {
      touch = landed;
      clearTimeout(holdTimer);
      holdTimer = setTimeout(onHeld, timing.longPress);
    },
    /** Gives the touch once, whether it is lifted or held. */
    end() {
      const ended = touch && holdTimer !== undefined ? { x: touch.x, verdict: verdict() } : null;
      clearTimeout(holdTimer);
      holdTimer = undefined;
      return ended;
    },
  };
}

/**
 * While the lines are moving, or just were, the list takes each touch from the control that it happened to
 * land on, and gives it to the line that it was aimed at. Spread `viewProps` on a view around the list.
 */
export function useAimedTaps(sink: Sink, scrollOffset: () => number, deliver: (tap: AimedTap) => void) {
  const view = useRef<View>(null);
  const top = useRef<number>(undefined);
  const control = useWatchedControl();
  const [touches] = useState(() => trackTouches(sink));
  useEffect(() => () => void touches.end(), [touches]);

  function finish(isHeld: boolean) {
    const touch = touches.end();
    if (!touch?.verdict || !control.isTap()) return;
    const { meant, refused } = touch.verdict;
    if (meant !== undefined) return deliver({ id: meant, x: touch.x, isHeld });
    if (refused.length === 0) return;
    control.noteRefused();
    sink.refuse(refused);
    signalRefusal();
  }

  const touchProps = useTouchProps({
    ...control,
    // The controls inside decide what a browser may do with a touch.
    admits: () => true,
    land(spot, rules) {
      control.land(spot, rules);
      const frame = view.current?.getBoundingClientRect();
      const [x, y] = [spot.x - (frame?.left ?? 0), spot.y - (frame?.top ?? 0) + scrollOffset()];
      touches.begin({ x, y, landedAt: performance.now() }, () => finish(true));
    },
    lift(at) {
      control.lift(at);
      finish(false);
    },
  });

  // A notice or a longer title above the list moves every line.
  function onLayout() {
    const before = top.current;
    top.current = view.current?.getBoundingClientRect().top;
    if (before !== undefined && before !== top.current) sink.noteJump();
  }

  return { isTaken: touches.isTaken, viewProps: { ref: view, onLayout, ...touchProps } };
}
