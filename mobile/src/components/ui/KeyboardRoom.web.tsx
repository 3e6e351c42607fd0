import { useSyncExternalStore } from 'react';
import { View, type ViewProps } from 'react-native';

function subscribe(onChange: () => void) {
  const listening = new AbortController();
  for (const event of ['resize', 'scroll'])
    visualViewport?.addEventListener(event, onChange, { signal: listening.signal });
  return () => listening.abort();
}

/** Zooming in narrows the view too, but covers nothing. */
const viewport = () => (visualViewport && Math.abs(visualViewport.scale - 1) < 0.01 ? visualViewport : null);

const hiddenAbove = () => Math.round(viewport()?.offsetTop ?? 0);

function hiddenBelow() {
  const { offsetTop = 0, height = Infinity } = viewport() ?? {};
  return Math.max(0, Math.round(document.documentElement.clientHeight - offsetTop - height));
}

/** Safari lays its keyboard over the page without making the page smaller, and may push the page up. */
export function KeyboardRoom({ style, ...rest }: ViewProps) {
  const marginTop = useSyncExternalStore(subscribe, hiddenAbove);
  const marginBottom = useSyncExternalStore(subscribe, hiddenBelow);
  return <View {...rest} style={[style, { marginTop, marginBottom }]} />;
}
