/** A page can't tell. */
export const watchScreenReader = () => (): void => {};
