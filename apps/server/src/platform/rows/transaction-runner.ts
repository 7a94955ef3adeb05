import { getOrCreate } from '@atrium/domain/engine/collections';
import { retry } from 'es-toolkit';
import { sql } from 'kysely';
import pLimit, { type LimitFunction } from 'p-limit';

import { planAccessChanges } from '../access/access-changes.ts';
import { buildAcknowledgementStatements } from '../commands/devices.ts';
import type { OpenTransaction } from '../db/database.ts';
import { isDeadlock } from '../db/errors.ts';
import { appendLogEntry } from '../feed/change-log.ts';
import { type Commit, summarizeChanges } from '../feed/delta.ts';
import type { Feed } from '../feed/feed.ts';
import type { Foundation } from '../foundation.ts';
import type { JobDefinition } from '../jobs/definition.ts';
import { buildJobStatements, listChangeListenerJobs } from '../jobs/enqueue.ts';
import type { EventOutbox } from '../jobs/event-outbox.ts';
import { listAttachmentIndexJobs } from '../search/attachment-jobs.ts';
import type { ThrottledTask } from '../throttled-task.ts';
import { buildLockStatement, getLaneName, type LockScope } from './locks.ts';
import { StagedTransaction } from './transaction.ts';

const MAX_DEADLOCK_RETRY_COUNT = 3;

/**
 * Runs `work` under the locks of `scope` and commits it. `work` runs again after a
 * deadlock, so it must have no effect outside the transaction. It must not start another one.
 */
export type TransactionRunner = <TResult>(
  scope: LockScope,
  work: (transaction: StagedTransaction) => Promise<TResult>,
) => Promise<TResult>;

/** The parts that act on each commit. */
interface CommitConsumers {
  readonly feed: Feed;
  readonly eventOutbox: EventOutbox;
  readonly indexMerger: ThrottledTask;
  readonly jobs: readonly JobDefinition[];
}

export function createTransactionRunner(
  foundation: Foundation,
  { feed, eventOutbox, indexMerger, jobs }: CommitConsumers,
): TransactionRunner {
  const { database, registry, ports } = foundation;
  // Waiting here, and not for the advisory lock, keeps a busy lane from occupying the whole pool.
  const laneQueues = new Map<string, LimitFunction>();

  /** All but a bulk change leaves in one round trip. The log entry comes last, because its counter blocks other commits. */
  async function commitTransaction(
    connection: OpenTransaction,
    transaction: StagedTransaction,
  ): Promise<Commit | undefined> {
    const rowChanges = [...transaction.changes.values()];
    const access = planAccessChanges(rowChanges, transaction.accessChanges);
    const queuedJobs = [
      ...transaction.jobs,
      ...listAttachmentIndexJobs(rowChanges),
      ...listChangeListenerJobs(jobs, rowChanges),
    ];
    const content = {
      ...summarizeChanges(rowChanges),
      accessChanges: access.changes,
      acknowledgements: transaction.acknowledgements,
    };
    const isLogged = rowChanges.length + content.accessChanges.length + content.acknowledgements.length > 0;

    const statements = [
      ...(await transaction.flushExceptLastChunk()),
      ...access.statements,
      ...buildAcknowledgementStatements(transaction.acknowledgements),
      ...eventOutbox.buildInsertStatements(transaction.events),
      ...buildJobStatements(connection.workspaceId, queuedJobs),
      ...(isLogged
        ? [sql`set constraints all immediate`, feed.buildWakeStatement(connection.workspaceId)]
        : []),
    ];
    const [, cursor] = await Promise.all([
      Promise.all(statements.map((statement) => connection.query(statement))),
      isLogged ? appendLogEntry(connection, content, transaction.now) : undefined,
      connection.commit(),
    ]);
    return cursor && { ...content, cursor };
  }

  const runOnce: TransactionRunner = (scope, work) =>
    database.writeTables(scope.workspaceId, async (connection) => {
      const transaction = new StagedTransaction(connection, registry, ports.getCurrentTime().toISOString());
      const [, result] = await Promise.all([connection.query(buildLockStatement(scope)), work(transaction)]);

      const commit = await commitTransaction(connection, transaction);
      if (commit) feed.publishCommit(scope.workspaceId, commit);
      if (transaction.events.length > 0) eventOutbox.requestDispatch(scope.workspaceId);
      if (transaction.changes.size > 0) void indexMerger.requestRun();
      return result;
    });

  const runWithRetries: TransactionRunner = (scope, work) =>
    retry(() => runOnce(scope, work), { retries: MAX_DEADLOCK_RETRY_COUNT, shouldRetry: isDeadlock });

  return (scope, work) => {
    const enqueue = getOrCreate(laneQueues, getLaneName(scope), () => pLimit(1));
    return enqueue(() => runWithRetries(scope, work));
  };
}
