import { useEffect, useRef, useState } from 'react';

/** Runs one slow task at a time, and drops its result if the screen has gone by the time it comes. */
export function useBusy() {
  const [busy, setBusy] = useState(false);
  const isShown = useRef(true);

  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
    };
  }, []);

  function run<T>(task: () => Promise<T>, then?: (result: T) => void): void {
    if (busy) return;
    setBusy(true);
    void task()
      .then((result) => isShown.current && then?.(result))
      .finally(() => setBusy(false));
  }

  return { busy, run };
}
