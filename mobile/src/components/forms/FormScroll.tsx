import {
  createContext,
  type ReactNode,
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
} from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { space } from '@/theme';

const ROOM_FOR_A_LABEL = space.xxl;

/** How a field at fault asks to be scrolled into view. The value is new after each refused save. */
export const RevealContext = createContext<{ refusals: number; reveal: (field: View) => void } | null>(null);

/** The scrolling part of a form. Of several fields at fault, it shows the topmost. */
export function FormScroll({ refusals, children }: { refusals: number; children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const topmost = useRef(Infinity);

  useLayoutEffect(() => {
    topmost.current = Infinity;
  }, [refusals]);

  // iOS scrolls to a focused field of one line by itself, but not to one of several.
  useEffect(() => {
    const showing = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y) =>
        scroller.current?.scrollTo({ y: y - ROOM_FOR_A_LABEL }),
      );
    });
    return () => showing.remove();
  }, []);

  const reveal = useCallback((field: View) => {
    if (!content.current) return;
    field.measureLayout(content.current, (_x, y) => {
      topmost.current = Math.min(topmost.current, y);
      scroller.current?.scrollTo({ y: topmost.current });
    });
  }, []);
  const revealer = useMemo(() => ({ refusals, reveal }), [refusals, reveal]);

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" style={styles.scroller}>
      <View ref={content} collapsable={false} style={styles.content}>
        <RevealContext value={revealer}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  content: { paddingHorizontal: space.lg, paddingVertical: space.xxs, gap: space.sm },
});
