import { ProblemError } from '@atrium/domain/engine/problem';

import { DatabaseUnavailableError, findRefusal } from '../db/errors.ts';
import type { Platform } from '../platform.ts';
import { getLaneName, type LockScope } from '../rows/locks.ts';
import { limitWrites } from '../user-concurrency.ts';
import { runBatch } from './batch.ts';
import type { Call, Outcome } from './call.ts';
import type { CommandStep } from './steps.ts';

const MAX_BATCH_SIZE = 250;

/** Commits calls that share `scope`, in order. Without a batch key, pass one call. Never rejects. */
export type CommandScheduler = (scope: LockScope, calls: readonly Call[]) => Promise<Outcome[]>;

interface OpenBatch {
  readonly calls: Call[];
  readonly outcomes: Promise<Outcome[]>;
}

/** Group commit: calls join their lane's open batch until its transaction starts. No timer delays a quiet lane. */
export function createCommandScheduler(platform: Platform, steps: readonly CommandStep[]): CommandScheduler {
  const openBatches = new Map<string, OpenBatch>();

  async function recoverCall(scope: LockScope, call: Call, error: unknown): Promise<Outcome[]> {
    const refusal = findRefusal(error);
    if (refusal && !(call.action instanceof ProblemError)) {
      return commitCalls(scope, [{ ...call, action: refusal }]);
    }

    platform.logger.error({ err: error }, 'Command failed');
    return [{ status: 'failed', error }];
  }

  /** After a rollback, bisects until the call that caused it is alone. */
  async function commitCalls(
    scope: LockScope,
    calls: readonly Call[],
    onStart?: () => void,
  ): Promise<Outcome[]> {
    try {
      return await platform.runTransaction(scope, (transaction) => {
        onStart?.();
        return runBatch({ platform, steps, transaction }, calls);
      });
    } catch (error) {
      // The transaction can fail before it starts.
      onStart?.();
      // No call caused it, and the commit may have succeeded.
      if (error instanceof DatabaseUnavailableError) return calls.map(() => ({ status: 'failed', error }));

      const [firstCall] = calls;
      if (firstCall && calls.length === 1) return recoverCall(scope, firstCall, error);

      const middleIndex = Math.ceil(calls.length / 2);
      const firstOutcomes = await commitCalls(scope, calls.slice(0, middleIndex));
      return [...firstOutcomes, ...(await commitCalls(scope, calls.slice(middleIndex)))];
    }
  }

  function commitAlone(scope: LockScope, call: Call): Promise<Outcome[]> {
    return limitWrites(call.identity.userId, () => commitCalls(scope, [call])).catch((error: unknown) => [
      { status: 'failed', error },
    ]);
  }

  function openBatch(scope: LockScope, lane: string): OpenBatch {
    const calls: Call[] = [];
    const closeBatch = (): void => {
      if (openBatches.get(lane)?.calls === calls) openBatches.delete(lane);
    };

    const batch = { calls, outcomes: commitCalls(scope, calls, closeBatch) };
    openBatches.set(lane, batch);
    return batch;
  }

  return async (scope, calls) => {
    if (scope.batchKey === undefined && calls[0]) return commitAlone(scope, calls[0]);

    const lane = getLaneName(scope);
    const currentBatch = openBatches.get(lane);
    const batch =
      currentBatch && currentBatch.calls.length < MAX_BATCH_SIZE ? currentBatch : openBatch(scope, lane);

    const startIndex = batch.calls.length;
    batch.calls.push(...calls);
    return (await batch.outcomes).slice(startIndex, startIndex + calls.length);
  };
}
