/** The web addresses that open the app, with or without a query. */
export const SCREEN_ADDRESS = /^\/(today|settings|share|join|room\/[\w-]+)?\/?(\?|$)/;

/** The code is in the fragment, which a browser sends to no server. */
export const joinLink = (server: string, code: string): string => `${server}/join#${code}`;
