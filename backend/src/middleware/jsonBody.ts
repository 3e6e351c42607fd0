import { promisify } from 'node:util';
import { LIMITS } from '@room-based-chore/core';
import express, { type Request, type Response } from 'express';
import { ApiError } from '../services/apiError';

export const RECORDS_BODY_BYTES = 8 * 1024 * 1024;
export const JOIN_BODY_BYTES = 8 * 1024;

const DEEPEST = 32;
const MOST_VALUES = LIMITS.sharedRecords * 64;

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\,[]{}');

export const tooLarge = (limit: number) =>
  new ApiError(
    'too_large',
    `This call takes at most ${limit < 2 ** 20 ? `${limit / 1024} KB` : `${limit / 2 ** 20} MB`}.`,
  );

/** 8 MB of brackets would take seconds and hundreds of megabytes to parse, so the shape is sized up first. */
function refuseWildShapes(body: Buffer): void {
  let depth = 0;
  let values = 0;
  let inString = false;
  for (let index = 0; index < body.length; index++) {
    const byte = body[index];
    if (byte === QUOTE) inString = !inString;
    else if (inString) index += Number(byte === BACKSLASH);
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--;
    else if (byte === COMMA || byte === OPEN_LIST || byte === OPEN_OBJECT) {
      if (byte !== COMMA && ++depth > DEEPEST)
        throw new ApiError('invalid', `The body is nested deeper than ${DEEPEST} levels.`);
      if (++values > MOST_VALUES)
        throw new ApiError('too_large', `The body holds more than ${MOST_VALUES} values.`);
    }
  }
}

export function jsonBodyOfAtMost(limit: number) {
  const parse = promisify(
    express.json({
      limit,
      verify: (_request, _response, body, encoding) => {
        if (encoding !== 'utf-8') throw new ApiError('invalid', 'The body must be UTF-8.');
        refuseWildShapes(body);
      },
    }),
  );

  /** The most that it can come to. A body that declares too much is refused unread. */
  function sizeOf({ headers }: Request): number {
    const declared = headers['content-encoding'] ? limit : Number(headers['content-length'] ?? limit);
    if (declared > limit) throw tooLarge(limit);
    return declared;
  }

  return {
    sizeOf,
    async read(request: Request, response: Response): Promise<unknown> {
      sizeOf(request);
      await parse(request, response);
      const body: unknown = request.body;
      // The request outlives the call for as long as its reply is unread.
      request.body = undefined;
      return body;
    },
  };
}
