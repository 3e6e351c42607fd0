export type OutsideWriteListener = (key: string | null, value: string | null) => void;

/** A phone runs one copy of the app, so nothing else writes its storage. */
export const watchOtherWindows = (_listener: OutsideWriteListener) => (): void => {};
