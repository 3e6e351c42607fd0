/** The toast sits in a live region, which a screen reader speaks by itself. */
export function confirmTick(): void {}
