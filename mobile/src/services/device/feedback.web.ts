/** The toast sits in a live region, which a screen reader speaks by itself. */
export function confirmTick(): void {}

/** A page can't tell. */
export const isScreenReaderOn = async (): Promise<boolean> => false;
