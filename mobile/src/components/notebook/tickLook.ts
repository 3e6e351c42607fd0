import type { ChoreState } from '@room-based-chore/core';

/** A tick is `fresh` until its row has sunk, and then `fading` on its way to the quiet look of `done`. */
export type TickLook = ChoreState | 'fresh' | 'fading';
