/** The web addresses that open the app, with or without a query. */
export const SCREEN_ADDRESS = /^\/(today|settings|share|join|room\/[\w-]+)?\/?(\?|$)/;

/** The addresses that only the server answers. Any other leads a browser to the app. */
export const SERVER_ADDRESS = /^\/(households|health)(\/|\?|$)/;

/** A file of the web build with such a name never changes. */
export const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

/** The code is in the fragment, which a browser sends to no server. */
export const joinLink = (server: string, code: string): string => `${server}/join#${code}`;
