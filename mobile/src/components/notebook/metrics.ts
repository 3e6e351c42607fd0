export const RULE_HEIGHT = 64;

/** From the screen's edges to the page's. */
export const PAGE_LEFT = 19;
export const PAGE_RIGHT = 11;

/** The margin of the page that the spiral takes. */
export const BINDING = 26;
