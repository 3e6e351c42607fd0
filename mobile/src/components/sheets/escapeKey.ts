/** A phone's input methods and pickers keep their keys to themselves. Returns how to stop. */
export const guardEscapeKey = () => (): void => {};
