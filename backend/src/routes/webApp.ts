import { SCREEN_ADDRESS, SERVER_ADDRESS } from '@room-based-chore/core';
import type { RequestHandler } from 'express';
import staticCompressed from 'express-static-gzip';

const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

const screensOpenTheApp: RequestHandler = (request, _response, next) => {
  if (SCREEN_ADDRESS.test(request.url)) request.url = '/index.html';
  next();
};

/** Someone who has mistyped an address is better off in the app than with an error meant for programs. */
const straysGoHome: RequestHandler = ({ method, url, headers }, response, next) => {
  const isPerson = method === 'GET' && headers.accept?.includes('text/html') && !SERVER_ADDRESS.test(url);
  if (isPerson && !url.startsWith('/index.html')) response.redirect('/');
  else next();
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
  straysGoHome,
];
