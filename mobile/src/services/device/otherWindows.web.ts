import type { OutsideWriteListener } from './otherWindows';

/** Long enough for the next event of a burst to have come. */
const BURST_GAP_MS = 30;

export const HAS_OTHER_WINDOWS: boolean = true;

export function watchOtherWindows(listener: OutsideWriteListener): () => void {
  const watching = new AbortController();
  const { signal } = watching;
  let timer: ReturnType<typeof setTimeout> | undefined;

  // Each key is an event of its own, and reading a whole home for each would freeze the tab.
  function afterBurst() {
    clearTimeout(timer);
    timer = setTimeout(listener, BURST_GAP_MS);
  }
  window.addEventListener('storage', afterBurst, { signal });
  // A page that was frozen, or restored by the Back button, heard nothing while it was away.
  document.addEventListener('resume', listener, { signal });
  window.addEventListener('pageshow', ({ persisted }) => persisted && listener(), { signal });
  return () => {
    watching.abort();
    clearTimeout(timer);
  };
}
