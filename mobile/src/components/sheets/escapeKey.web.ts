const INPUT_METHOD_KEY_CODE = 229;

/**
 * The modal closes when Escape is let go, even if the press was taken by an input method or an open list of
 * options. This lets it hear only of an Escape that the page was given whole.
 */
export function guardEscapeKey(): () => void {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  let isForPage = false;

  function onPress({ key, isComposing, keyCode }: KeyboardEvent) {
    // Safari ends the composition first, and only the key code tells.
    isForPage = key === 'Escape' && !isComposing && keyCode !== INPUT_METHOD_KEY_CODE;
  }
  function onRelease(event: KeyboardEvent) {
    if (event.key !== 'Escape') return;
    if (!isForPage) event.stopPropagation();
    isForPage = false;
  }

  window.addEventListener('keydown', onPress, options);
  window.addEventListener('keyup', onRelease, options);
  return () => listening.abort();
}
