import { finished } from 'node:stream/promises';
import { Semaphore, withTimeout } from 'async-mutex';
import type { Response } from 'express';
import { ApiError } from '../services/apiError';

const KB = 1024;
const MB = 1024 * KB;
const LONGEST_WAIT_MS = 500;
const RETRY_AFTER_MS = 5000;

/** No more than a connection holds anyway, and their number is limited. */
const NEGLIGIBLE = 8 * KB;

/** Each size has a lane of its own, so that stalled large transfers can't hold up small ones. */
const LANES = [
  { upTo: 128 * KB, atOnce: 64 },
  { upTo: MB, atOnce: 8 },
  { upTo: 6 * MB, atOnce: 3 },
];

/** Anything larger goes alone. */
const LARGE_AT_ONCE = 1;

const laneOf = (atOnce: number) => withTimeout(new Semaphore(atOnce), LONGEST_WAIT_MS);

/** Bounds the bodies and replies that are in memory at once. */
export function createInFlightLimit() {
  const lanes = LANES.map(({ upTo, atOnce }) => ({ upTo, lane: laneOf(atOnce) }));
  const largeLane = laneOf(LARGE_AT_ONCE);

  /** Runs `work` once there is room for `bytes`, and keeps the room until the reply has left or been dropped. */
  return async (bytes: number, response: Response, work: () => Promise<void>): Promise<void> => {
    if (bytes <= NEGLIGIBLE) return work();
    const lane = lanes.find(({ upTo }) => bytes <= upTo)?.lane ?? largeLane;
    const [, release] = await lane.acquire().catch(() => {
      const retryAt = new Date(Date.now() + RETRY_AFTER_MS);
      throw new ApiError('unavailable', 'The server is busy. Try again shortly.', retryAt);
    });
    try {
      await work();
    } finally {
      void finished(response).then(release, release);
    }
  };
}
