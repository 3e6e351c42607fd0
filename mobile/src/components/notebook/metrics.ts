export const RULE_HEIGHT = 64;

/** The left margin that the spiral takes. */
export const BINDING = 26;

export const CHECKBOX_COLUMN = 58;
