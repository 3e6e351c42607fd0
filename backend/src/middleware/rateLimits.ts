import { joinCodeSchema } from '@room-based-chore/core';
import type { Request } from 'express';
import { type AugmentedRequest, ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { LRUCache } from 'lru-cache';
import { ApiError, found } from '../services/apiError';

export const MINUTE_MS = 60_000;

const WRONG_CODES = 20;
const WRONG_CODE_WINDOW_MS = 15 * MINUTE_MS;
const GOOD_CODE_MEMORY_MS = 7 * 24 * 60 * MINUTE_MS;
const MOST_REMEMBERED = 20_000;

const addresses = new WeakMap<Request, string>();

/** Express works `ip` out afresh each time that it is read. */
function addressOf(request: Request): string {
  const address = addresses.get(request) ?? ipKeyGenerator(request.ip ?? '');
  addresses.set(request, address);
  return address;
}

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

/** Allows an address so many different wrong codes, and never cuts off a code that it has been using. */
export function createWrongCodeGuard() {
  const wrongCodes = new LRUCache<string, { codes: Set<string>; until: number }>({ max: MOST_REMEMBERED });
  const goodCodes = new LRUCache<string, true>({ max: MOST_REMEMBERED, ttl: GOOD_CODE_MEMORY_MS });

  const noteGood = (request: Request, code: string) =>
    void goodCodes.set(`${addressOf(request)} ${code}`, true);

  /** Judges a look-up once its result is known, so that a burst of guesses is counted one by one. */
  function judge<T>(request: Request, code: string, result: T | undefined): T {
    const address = addressOf(request);
    if (!goodCodes.has(`${address} ${code}`)) {
      const earlier = wrongCodes.get(address);
      const tally =
        earlier && earlier.until > Date.now()
          ? earlier
          : { codes: new Set<string>(), until: Date.now() + WRONG_CODE_WINDOW_MS };
      if (tally.codes.size >= WRONG_CODES)
        throw new ApiError('rate_limited', 'Too many wrong codes.', new Date(tally.until));
      if (result === undefined) {
        tally.codes.add(joinCodeSchema.safeParse(code).success ? code : 'malformed');
        wrongCodes.set(address, tally);
      }
    }
    if (result !== undefined) noteGood(request, code);
    return found(result);
  }

  return { judge, noteGood };
}
