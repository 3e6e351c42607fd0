import { useTextScale } from '@/theme';

const BOX_SIDE = 27;
const BOX_MARGINS = 27;
const MOST_BOX_SCALE = 1.5;

/** A box grows with the text, though less, to leave the name room. */
export const useBoxSide = (): number =>
  Math.round(BOX_SIDE * Math.min(Math.max(1, useTextScale()), MOST_BOX_SCALE));

export const useBoxColumn = (): number => useBoxSide() + BOX_MARGINS;
