/** A phone's app is installed already, and the system keeps its code and its storage. */
export function keepAppOffline(): void {}

export function keepStorage(): void {}

export const isStorageAtRisk = (): boolean => false;
