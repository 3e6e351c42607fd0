export const timing = {
  strike: 200,
  /** From a tick to its sink. */
  hold: 1000,
  /** The same, for someone whose ticks come within `workingPace` of each other. */
  longHold: 3000,
  workingPace: 2500,
  sink: 300,
  /** From the look of a fresh tick to that of a done chore. */
  fade: 400,
  /** People tap where a thing was between these two times ago. */
  aimFrom: 400,
  aimUntil: 150,
  /** Nobody answers what they see sooner than this. */
  reaction: 250,
  shake: 300,
  doubleTap: 500,
  longPress: 500,
  sheet: 200,
  undo: 5000,
  /** Reaching the toast by swiping takes longer than by sight. */
  undoWithScreenReader: 20_000,
} as const;
