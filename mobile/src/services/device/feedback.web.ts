/** The toast sits in a live region, which a screen reader speaks by itself. */
export function confirmTick(): void {}

const TWO_BUZZES_MS = [15, 60, 15];

/** Safari can't vibrate. */
export function signalRefusal(): void {
  navigator.vibrate?.(TWO_BUZZES_MS);
}
