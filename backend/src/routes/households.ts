import { cleanJoinCode, householdSchema, OWNER_KEY_HEADER } from '@room-based-chore/core';
import { type Request, Router } from 'express';
import * as z from 'zod/mini';
import type { ServerSettings } from '../config/settings';
import { jsonBody } from '../middleware/jsonBody';
import { createWrongCodeGuard, limitPerAddress, MINUTE_MS } from '../middleware/rateLimits';
import { checked, checkedRecords } from '../middleware/validation';
import type { ShareStore } from '../models/shareStore';
import { createHouseholds } from '../services/households';

const ownerKeySchema = z.string().check(z.minLength(32), z.maxLength(256));
const joinSchema = z.object({ code: z.string() });
const sinceSchema = z.optional(z.string().check(z.regex(/^\d{1,16}$/, 'must be a whole number')));

export function householdRoutes(store: ShareStore, settings: ServerSettings): Router {
  const households = createHouseholds(store);
  const guardCode = createWrongCodeGuard();
  const limitShares = limitPerAddress(settings.SHARES_PER_HOUR, 60 * MINUTE_MS, 'new shares');

  const findShare = async (request: Request, code: string) =>
    guardCode(request, await store.findByCode(cleanJoinCode(code)));

  return Router()
    .use(limitPerAddress(settings.REQUESTS_PER_MINUTE, MINUTE_MS, 'requests'))

    .get('/:code/changes', async (request, response) => {
      const since = Number(checked(sinceSchema, request.query.since, 'since') ?? 0);
      const share = await findShare(request, request.params.code);
      response.type('json').end(await households.changesSince(share, since));
    })

    .put('/:code/records', jsonBody, async (request, response) => {
      const { code } = await findShare(request, request.params.code);
      response.json({ remoteVersion: await households.push(code, checkedRecords(request.body)) });
    })

    .post('/join', jsonBody, async (request, response) => {
      const { code } = await findShare(request, checked(joinSchema, request.body).code);
      response.type('json').end(await households.fullSnapshot(code));
    })

    .post('/', limitShares, jsonBody, async (request, response) => {
      const ownerKey = checked(ownerKeySchema, request.get(OWNER_KEY_HEADER), OWNER_KEY_HEADER);
      const records = checkedRecords(request.body);
      const household = checked(householdSchema, records.household, 'household');
      response.status(201).json(await households.share(ownerKey, { ...records, household }));
    })

    .delete('/:code', async (request, response) => {
      await households.revoke(
        await findShare(request, request.params.code),
        request.get(OWNER_KEY_HEADER) ?? '',
      );
      response.status(204).end();
    });
}
