export type OutsideWriteListener = () => void;

/** A phone runs one copy of the app, so nothing else writes its storage. */
export const HAS_OTHER_WINDOWS: boolean = false;

/** Calls back when another window may have written. Returns how to stop. */
export const watchOtherWindows = (_listener: OutsideWriteListener) => (): void => {};
