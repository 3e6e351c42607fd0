/** A browser clears all of a site's storage together, so a spare would go with the rest. */
export const spareFile = null;
