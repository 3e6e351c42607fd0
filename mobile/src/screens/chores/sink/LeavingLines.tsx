import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { MotionView, play } from '@/components/ui/motion';
import { useReducedMotion } from '@/context/ThemeContext';
import { timing } from '@/theme';
import type { Line } from '../page';
import type { Sink } from './sink';

const FADE_OUT = play({ from: { opacity: 1 }, to: { opacity: 0 } }, timing.sink / 2);

/** What a slide takes off the page fades where it stood, while the rest closes over it. */
export function LeavingLines({ sink, draw }: { sink: Sink; draw: (line: Line) => ReactNode }) {
  const leaving = useStore(sink.store, ({ slide }) => slide?.leaving);
  if (useReducedMotion()) return null;
  return leaving?.map(({ line, y }) => (
    <MotionView key={line.id} aria-hidden style={[styles.line, { top: y }, FADE_OUT]}>
      {draw(line)}
    </MotionView>
  ));
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
