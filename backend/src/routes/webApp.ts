import staticCompressed from 'express-static-gzip';

const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

/** Serves the web build, with the Brotli and gzip copies that the build left beside each file. */
export const webApp = (folder: string) =>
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
  });
