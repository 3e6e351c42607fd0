/** A phone keeps an app's storage unasked. */
export function keepStorage(): void {}

export const isStorageAtRisk = (): boolean => false;
