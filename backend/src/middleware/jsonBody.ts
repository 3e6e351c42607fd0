import { LIMITS } from '@room-based-chore/core';
import express from 'express';
import { ApiError } from '../services/apiError';

export const BODY_LIMIT_MB = 8;

const DEEPEST = 32;
const MOST_VALUES = LIMITS.sharedRecords * 32;

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\,[]{}');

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

export const jsonBody = express.json({
  limit: `${BODY_LIMIT_MB}mb`,
  verify: (_request, _response, body, encoding) => {
    if (encoding !== 'utf-8') throw new ApiError('invalid', 'The body must be UTF-8.');
    refuseWildShapes(body);
  },
});
