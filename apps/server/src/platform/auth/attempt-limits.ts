import { hasProblemCode } from '@atrium/domain/engine/problem';
import { mapValues, memoize } from 'es-toolkit';

import type { Database } from '../db/database.ts';
import { createSharedRateLimit, type RateLimit } from '../rate-limits.ts';

const QUARTER_HOUR_SECONDS = 15 * 60;
const HOUR_SECONDS = 60 * 60;

/**
 * The tight sign-in limit is per account and address, so that neither an office behind
 * one address nor the owner of an account that is attacked from elsewhere is locked out by it.
 */
const QUOTAS = {
  signInPair: { points: 10, durationSeconds: QUARTER_HOUR_SECONDS },
  signInAccount: { points: 100, durationSeconds: QUARTER_HOUR_SECONDS },
  signInAddress: { points: 2000, durationSeconds: QUARTER_HOUR_SECONDS },
  twoStepCode: { points: 10, durationSeconds: HOUR_SECONDS },
  passwordConfirmation: { points: 10, durationSeconds: QUARTER_HOUR_SECONDS },
  resetAccount: { points: 5, durationSeconds: HOUR_SECONDS },
  resetAddress: { points: 200, durationSeconds: HOUR_SECONDS },
};

export const getAttemptLimits = memoize((database: Database) =>
  mapValues(QUOTAS, (quota, name) => createSharedRateLimit(database, name, quota)),
);

/** Counts `attempt` against each limit and key only if it fails with `invalid_credentials`. */
export async function limitFailures<TResult>(
  limits: readonly (readonly [RateLimit, string])[],
  attempt: () => Promise<TResult>,
): Promise<TResult> {
  // Consumed before the attempt, so that parallel guesses cannot exceed the quota.
  for (const [limit, key] of limits) await limit.consume(key);
  const refundPoints = (): Promise<unknown> => Promise.all(limits.map(([limit, key]) => limit.refund(key)));

  const result = await attempt().catch(async (error: unknown) => {
    if (!hasProblemCode(error, 'invalid_credentials')) await refundPoints();
    throw error;
  });
  await refundPoints();
  return result;
}
