import { ERROR_STATUS } from '@room-based-chore/core';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import { ApiError } from '../services/apiError';
import { logFailure } from '../services/logFailure';
import { tooLarge } from './jsonBody';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Express and its body parser mark the caller's own mistakes with a status.
  const { status = 500, message, limit = 0 } = error as { status?: number; message?: string; limit?: number };
  if (status === 413) return tooLarge(limit);
  if (status < 500) return new ApiError('invalid', `The request can't be read: ${message}`);
  logFailure('A request', error);
  return new ApiError('unavailable', 'The database is not answering. Try again shortly.');
}

export const replyWithError: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) return next(error);
  const { code, message, retryAt } = toApiError(error);
  if (retryAt)
    response.set('Retry-After', String(Math.max(1, Math.ceil((retryAt.getTime() - Date.now()) / 1000))));
  response.status(ERROR_STATUS[code]).json({ error: { code, message } });
};

/** Not `not_found`: a phone behind a misdirected proxy would take that for the end of its sharing. */
export const replyUnknownRoute: RequestHandler = (_request, response) => {
  response.status(404).json({ error: { code: 'unknown_route', message: 'There is no such call or page.' } });
};
