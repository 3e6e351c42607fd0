import { RULE_HEIGHT } from '@/components/notebook/metrics';

// What the sink assumes of FlashList beyond its documentation. `flashList.test.js` holds it to each.

/** The list always draws at least this many rows below the screen. */
export const SPARE_ROWS = 2;

/** Sinking rows park just out of sight and must still be drawn there. As little as 0.6 of this lies below. */
export const drawDistanceFor = (linesBeyond: number): number =>
  (5 + 2 * Math.max(0, linesBeyond - 1)) * RULE_HEIGHT;

/** Each batch costs a layout, so a screenful is drawn in one. */
export const FIRST_DRAW = { initialDrawBatchSize: 12 };
