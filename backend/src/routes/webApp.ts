import { SCREEN_ADDRESS } from '@room-based-chore/core';
import type { RequestHandler } from 'express';
import staticCompressed from 'express-static-gzip';

const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

const screensOpenTheApp: RequestHandler = (request, _response, next) => {
  if (SCREEN_ADDRESS.test(request.url)) request.url = '/index.html';
  next();
};

/** Serves the web build, with the Brotli and gzip copies that the build left beside each file. */
export const webApp = (folder: string): RequestHandler[] => [
  screensOpenTheApp,
  staticCompressed(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders: (response, path) =>
        response.setHeader(
          'Cache-Control',
          HAS_CONTENT_HASH.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    },
  }),
];
