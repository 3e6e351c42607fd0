/** A phone's app is installed already, and the system keeps its code. */
export function keepAppOffline(): void {}
