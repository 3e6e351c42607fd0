/** The web addresses that open the app, with or without a query. */
export const SCREEN_ADDRESS = /^\/(today(\/[\w-]+)?|settings|share|join|room\/[\w-]+)?\/?(\?|$)/;

/** The addresses that only the server answers. Any other leads a browser to the app. */
export const SERVER_ADDRESS = /^\/(households|health)(\/|\?|$)/;

/** The code is in the fragment, which a browser sends to no server. */
export const joinLink = (server: string, code: string): string => `${server}/join#${code}`;
