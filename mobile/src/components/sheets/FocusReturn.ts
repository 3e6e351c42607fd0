/** Phones give the focus back by themselves when a modal closes. */
export const FocusReturn = (): null => null;
