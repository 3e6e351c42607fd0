/** Marks a recycled list's cell with its place in the list. */
export const readingOrderProps = (_index: number, _id: string): object | null => null;

/** Returns what to call after the list lays out. A phone's screen reader goes by position, so nothing. */
export const useReadingOrder = (): (() => void) | undefined => undefined;
