import type { Request } from 'express';
import {
  type AugmentedRequest,
  ipKeyGenerator,
  MemoryStore,
  type Options,
  rateLimit,
} from 'express-rate-limit';
import { ApiError, found } from '../services/apiError';

export const MINUTE_MS = 60_000;

const WRONG_CODES = 20;
const WRONG_CODE_WINDOW_MS = 15 * MINUTE_MS;

const addressOf = (request: Request) => ipKeyGenerator(request.ip ?? '');

export const limitPerAddress = (limit: number, windowMs: number, what: string) =>
  rateLimit({
    limit,
    windowMs,
    keyGenerator: addressOf,
    legacyHeaders: false,
    handler: (request, _response, next) =>
      next(
        new ApiError('rate_limited', `Too many ${what}.`, (request as AugmentedRequest).rateLimit?.resetTime),
      ),
  });

/**
 * Judges a look-up by code once its result is known. The library's own way counts every request and refunds
 * the good ones, which would let a burst of good requests spend the allowance.
 */
export function createWrongCodeGuard() {
  const wrongCodes = new MemoryStore();
  wrongCodes.init({ windowMs: WRONG_CODE_WINDOW_MS } as Options);

  return async <T>(request: Request, result: T | undefined): Promise<T> => {
    const address = addressOf(request);
    const isWrong = result === undefined;
    const tally = await (isWrong ? wrongCodes.increment(address) : wrongCodes.get(address));
    const earlierWrongCodes = (tally?.totalHits ?? 0) - Number(isWrong);
    if (earlierWrongCodes >= WRONG_CODES && Number(tally?.resetTime) > Date.now()) {
      throw new ApiError('rate_limited', 'Too many wrong codes.', tally?.resetTime);
    }
    return found(result);
  };
}
