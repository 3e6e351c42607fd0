import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { changeIn, pageOf } from './roomChanges';
import { createSink } from './sink';

function bringIntoView(list: FlashListRef<string>, index: number): boolean {
  const { y = 0, height = 0 } = list.getLayout(index) ?? {};
  const top = y - list.getAbsoluteLastScrollOffset();
  if (top >= 0 && top + height <= list.getWindowSize().height) return false;
  void list.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  return true;
}

/** Returns the sink for a room, and the ref to give its list. */
export function useSink(roomId: string) {
  const { store } = useServices();
  const [connected] = useState(() => {
    let list: FlashListRef<string> | null = null;
    const sink = createSink(() => pageOf(store.getState(), roomId), {
      visibleRange: () => list?.computeVisibleIndices() ?? { startIndex: 0, endIndex: 0 },
      heightAt: (index) => list?.getLayout(index)?.height,
      bringIntoView: (index) => list !== null && bringIntoView(list, index),
    });
    return { sink, attachList: (mounted: FlashListRef<string> | null) => void (list = mounted) };
  });
  const { sink } = connected;

  useLayoutEffect(() => {
    const unsubscribe = store.subscribe(({ home, today }, previous) => {
      if (!home || !previous.home) return;
      const change = changeIn(roomId, previous.home.chores, home.chores);
      const isNewDay = today !== previous.today;
      // Midnight can change any row's state and height.
      if (isNewDay) sink.noteShift(0, 0);
      if (isNewDay || change.ids.length > 0) sink.follow(change);
    });
    return () => {
      unsubscribe();
      sink.stop();
    };
  }, [store, sink, roomId]);

  return connected;
}
