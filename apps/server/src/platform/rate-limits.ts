import { createHash } from 'node:crypto';

import { ProblemError } from '@atrium/domain/engine/problem';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';

import type { Database } from './db/database.ts';

interface Quota {
  readonly points: number;
  readonly durationSeconds: number;
}

export interface RateLimit {
  /** Refuses with `rate_limited` once the key's quota is used up. */
  consume(key: string): Promise<void>;
  /** Gives back one point, for an attempt that turned out to be legitimate. */
  refund(key: string): Promise<void>;
}

function wrapLimiter(limiter: RateLimiterAbstract, toStorageKey: (key: string) => string): RateLimit {
  return {
    async consume(key) {
      await limiter.consume(toStorageKey(key)).catch((rejection: unknown) => {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;

        const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
        const delay = retryAfterSeconds > 90 ? `${Math.ceil(retryAfterSeconds / 60)} minutes` : 'a minute';
        throw new ProblemError('rate_limited', `Too many attempts. Try again in ${delay}.`, {
          retryAfterSeconds,
        });
      });
    },

    async refund(key) {
      await limiter.reward(toStorageKey(key));
    },
  };
}

/** Counts per process. For limits that protect capacity. */
export function createLocalRateLimit({ points, durationSeconds }: Quota): RateLimit {
  return wrapLimiter(new RateLimiterMemory({ points, duration: durationSeconds }), (key) => key);
}

/** Counts across processes and restarts. For limits that protect a secret from guessing. */
export function createSharedRateLimit(
  database: Database,
  name: string,
  { points, durationSeconds }: Quota,
): RateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: database.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points,
    duration: durationSeconds,
  });
  return wrapLimiter(limiter, (key) => createHash('sha256').update(key).digest('base64'));
}
