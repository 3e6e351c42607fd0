import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useReducedMotion } from '@/context/ThemeContext';
import { timing } from '@/theme';
import type { Line, PageSource } from '../page';
import { changesBetween } from './changes';
import { createSink } from './sink';

type List = FlashListRef<Line>;

function bringIntoView(list: List, index: number): boolean {
  const { y = 0, height = 0 } = list.getLayout(index) ?? {};
  const top = y - list.getAbsoluteLastScrollOffset();
  if (top >= 0 && top + height <= list.getWindowSize().height) return false;
  void list.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  return true;
}

/** Returns the sink for a page, and the ref to give its list. The source is that of the first render. */
export function useSink(source: PageSource) {
  const { store } = useServices();
  const reducedMotion = useReducedMotion();
  const [connected] = useState(() => {
    let list: List | null = null;
    let slideMs: number = timing.sink;
    const readPage = () => {
      const { home, today } = store.getState();
      return home ? source(home, today) : [];
    };
    const sink = createSink(readPage, {
      visibleRange: () => list?.computeVisibleIndices() ?? { startIndex: 0, endIndex: -1 },
      placeAt: (index) => list?.getLayout(index),
      bringIntoView: (index) => list !== null && bringIntoView(list, index),
      slideMs: () => slideMs,
    });
    return {
      sink,
      attachList: (mounted: List | null) => void (list = mounted),
      scrollOffset: () => list?.getAbsoluteLastScrollOffset() ?? 0,
      setSlideMs: (ms: number) => void (slideMs = ms),
    };
  });
  const { sink, setSlideMs } = connected;

  useLayoutEffect(() => setSlideMs(reducedMotion ? 0 : timing.sink), [reducedMotion, setSlideMs]);

  useLayoutEffect(() => {
    const unsubscribe = store.subscribe((state, previous) => {
      const changes = changesBetween(previous, state);
      const isPageAsItWas =
        state.today === previous.today &&
        state.home?.rooms === previous.home?.rooms &&
        state.home?.people === previous.home?.people &&
        state.home?.household === previous.home?.household;
      if (changes.changed.length > 0 || !isPageAsItWas) sink.follow(changes);
    });
    return () => {
      unsubscribe();
      sink.stop();
    };
  }, [store, sink]);

  return connected;
}
