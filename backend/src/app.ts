import type { Server } from 'node:http';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import type { ServerSettings } from './config/settings';
import { httpServerFor } from './httpServer';
import { replyUnknownRoute, replyWithError } from './middleware/errors';
import type { ShareStore } from './models/shareStore';
import { addHouseholdRoutes } from './routes/households';
import { webApp } from './routes/webApp';

export function createApp(store: ShareStore, settings: ServerSettings, webFolder: string): Server {
  const app = express()
    .set('trust proxy', settings.TRUST_PROXY)
    .set('etag', false)
    // A household may open the app over plain HTTP on its own network, where the upgrade would break the page.
    .use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }))
    .use((_request, response, next) => {
      response.setHeader('Cache-Control', 'no-store');
      next();
    })
    .use(cors());
  addHouseholdRoutes(app, store, settings);
  app
    .get('/health', async (_request, response) => {
      await store.ping();
      response.json({ status: 'ok' });
    })
    .use(webApp(webFolder))
    .use(replyUnknownRoute)
    .use(replyWithError);
  return httpServerFor(app);
}
