import type { OutsideWriteListener } from './otherWindows';

export function watchOtherWindows(listener: OutsideWriteListener): () => void {
  const watching = new AbortController();
  const { signal } = watching;
  window.addEventListener('storage', ({ key, newValue }) => listener(key, newValue), { signal });
  // A page restored by the Back button heard nothing while it was away.
  window.addEventListener('pageshow', ({ persisted }) => persisted && listener(null, null), { signal });
  return () => watching.abort();
}
