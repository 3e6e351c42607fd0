import { useEffect, useLayoutEffect, useRef } from 'react';

/**
 * Gives the focus back to whatever opened the modal, without scrolling. react-native-web's own return would
 * scroll after a row that has begun to slide, so the opener is blurred before that can take note of it.
 */
export function FocusReturn(): null {
  const opener = useRef<HTMLElement>(null);
  useLayoutEffect(() => {
    if (document.activeElement instanceof HTMLElement) opener.current = document.activeElement;
    opener.current?.blur();
  }, []);
  // A passive effect ends after the modal's focus trap does.
  useEffect(() => () => opener.current?.focus({ preventScroll: true }), []);
  return null;
}
