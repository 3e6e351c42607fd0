/** The server that served the page. */
export const serverAddress = (): string | null => window.location.origin;
