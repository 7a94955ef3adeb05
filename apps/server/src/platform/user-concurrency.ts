import { getOrCreate } from '@atrium/domain/engine/collections';
import { ProblemError } from '@atrium/domain/engine/problem';
import pLimit, { type LimitFunction } from 'p-limit';

const MAX_CONCURRENT_READS_PER_USER = 4;
const MAX_CONCURRENT_WRITES_PER_USER = 4;
const MAX_OPERATIONS_PER_USER = 1000;

/** Runs `work` when the user has a free slot. Rejects with `rate_limited` if too many of their operations wait. */
type UserConcurrencyLimit = <TResult>(userId: string, work: () => Promise<TResult>) => Promise<TResult>;

/** Keeps one user's backlog out of the queues that everyone shares: the pool's and the lanes'. */
function createUserConcurrencyLimit(concurrency: number): UserConcurrencyLimit {
  const queuesByUser = new Map<string, { readonly enqueue: LimitFunction; operationCount: number }>();

  return async (userId, work) => {
    const queue = getOrCreate(queuesByUser, userId, () => ({
      enqueue: pLimit(concurrency),
      operationCount: 0,
    }));
    if (queue.operationCount >= MAX_OPERATIONS_PER_USER) {
      throw new ProblemError(
        'rate_limited',
        `At most ${MAX_OPERATIONS_PER_USER} requests may be unanswered.`,
        {
          retryAfterSeconds: 1,
        },
      );
    }

    queue.operationCount += 1;
    try {
      return await queue.enqueue(work);
    } finally {
      queue.operationCount -= 1;
      if (queue.operationCount === 0) queuesByUser.delete(userId);
    }
  };
}

export const limitReads = createUserConcurrencyLimit(MAX_CONCURRENT_READS_PER_USER);
export const limitWrites = createUserConcurrencyLimit(MAX_CONCURRENT_WRITES_PER_USER);
