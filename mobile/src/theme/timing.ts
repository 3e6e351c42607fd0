export const timing = {
  strike: 200,
  /** From a tick to its sink. Each further tick starts it again. */
  beforeSink: 1000,
  /** People tap where a thing was this long ago. */
  aim: 250,
  sink: 300,
  doubleTap: 500,
  sheet: 200,
  undo: 5000,
  /** Reaching the toast by swiping takes longer than by sight. */
  undoWithScreenReader: 20_000,
} as const;
