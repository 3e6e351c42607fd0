import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import {
  cleanJoinCode,
  householdSchema,
  OWNER_KEY_HEADER,
  type RecordLists,
  type RecordSet,
} from '@room-based-chore/core';
import compression from 'compression';
import type { Express, Request, Response } from 'express';
import * as z from 'zod/mini';
import type { ServerSettings } from '../config/settings';
import { createInFlightLimit } from '../middleware/inFlight';
import { JOIN_BODY_BYTES, jsonBodyOfAtMost, RECORDS_BODY_BYTES } from '../middleware/jsonBody';
import { createWrongCodeGuard, limitPerAddress, MINUTE_MS } from '../middleware/rateLimits';
import { checked, checkedCursor, checkedRecords } from '../middleware/validation';
import type { ShareStore } from '../models/shareStore';
import { createHouseholds } from '../services/households';
import { createSnapshots, FEW_RECORDS, type PendingSnapshot } from '../services/snapshots';

/** A record with all its facts, and its name and note full of four-byte characters. */
const BYTES_A_RECORD = 2500;

const JSON_TYPE = 'application/json; charset=utf-8';

const ownerKeySchema = z.string().check(z.minLength(32), z.maxLength(256));
const joinSchema = z.object({ code: z.string() });

const recordsBody = jsonBodyOfAtMost(RECORDS_BODY_BYTES);
const joinBody = jsonBodyOfAtMost(JOIN_BODY_BYTES);
const compress = promisify(compression());

const sendJson = (response: Response, json: string) =>
  void response.setHeader('Content-Type', JSON_TYPE).end(json);

export function addHouseholdRoutes(app: Express, store: ShareStore, settings: ServerSettings): void {
  const households = createHouseholds(store);
  const snapshots = createSnapshots(store);
  const codeGuard = createWrongCodeGuard();
  const withRoomFor = createInFlightLimit();
  const limitCalls = limitPerAddress(settings.REQUESTS_PER_MINUTE, MINUTE_MS, 'requests');
  const limitShares = limitPerAddress(settings.SHARES_PER_HOUR, 60 * MINUTE_MS, 'new shares');

  async function findShare(request: Request, typed = String(request.params.code)) {
    const code = cleanJoinCode(typed);
    return codeGuard.judge(request, code, await households.find(code));
  }

  async function sendSnapshot(request: Request, response: Response, { mostRecords, read }: PendingSnapshot) {
    async function send() {
      const pieces = await read();
      if (mostRecords <= FEW_RECORDS) return sendJson(response, [...pieces].join(''));
      // A caller who goes away in mid-reply is no failure of ours.
      await pipeline(pieces, response.setHeader('Content-Type', JSON_TYPE)).catch(() => undefined);
    }
    if (mostRecords === 0) return send();
    await compress(request, response);
    await withRoomFor(mostRecords * BYTES_A_RECORD, response, send);
  }

  const receiveRecords = (
    request: Request,
    response: Response,
    take: (records: RecordSet & RecordLists) => Promise<object>,
  ) =>
    withRoomFor(recordsBody.sizeOf(request), response, async () => {
      sendJson(
        response,
        JSON.stringify(await take(checkedRecords(await recordsBody.read(request, response)))),
      );
    });

  app
    .get('/households/:code/changes', limitCalls, async (request, response) => {
      const cursor = checkedCursor(request.query);
      const share = await findShare(request);
      await sendSnapshot(request, response, await snapshots.changes(share, cursor));
    })

    .put('/households/:code/records', limitCalls, async (request, response) => {
      const share = await findShare(request);
      await receiveRecords(request, response, (records) => households.push(share, records));
    })

    .post('/households/join', limitCalls, async (request, response) => {
      const { code } = checked(joinSchema, await joinBody.read(request, response));
      await sendSnapshot(request, response, snapshots.whole(await findShare(request, code)));
    })

    .post('/households', limitCalls, limitShares, async (request, response) => {
      const ownerKey = checked(ownerKeySchema, request.get(OWNER_KEY_HEADER), OWNER_KEY_HEADER);
      await receiveRecords(request, response, async (records) => {
        const household = checked(householdSchema, records.household, 'household');
        const reply = await households.share(ownerKey, { ...records, household });
        codeGuard.noteGood(request, reply.joinCode);
        response.status(201);
        return reply;
      });
    })

    .delete('/households/:code', limitCalls, async (request, response) => {
      await households.revoke(await findShare(request), request.get(OWNER_KEY_HEADER) ?? '');
      response.status(204).end();
    });
}
