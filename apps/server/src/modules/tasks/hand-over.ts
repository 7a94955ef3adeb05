import { updateRow } from '@atrium/domain/engine/writes';
import { userDisabled } from '@atrium/domain/organisation/events';
import { type Task, taskKind } from '@atrium/domain/tasks/rows';

import { recordAudit } from '#platform/audit/record-audit';
import { queryBuilder } from '#platform/db/connection';
import { defineListener } from '#platform/jobs/job';
import type { Transaction } from '#platform/rows/transaction';

declare module '#platform/db/tables' {
  interface Tables {
    tasks: RowTable<Task>;
  }
}

const BATCH_SIZE = 500;

/** Returns the number of tasks that it reassigned. Finished tasks keep their assignee, as history. */
async function reassignBatch(transaction: Transaction, userId: string, successorId: string): Promise<number> {
  const tasks = await transaction.query(
    queryBuilder
      .selectFrom('tasks')
      .select('id')
      .where('assigneeId', '=', userId)
      .where('column', '!=', 'done')
      .limit(BATCH_SIZE),
  );
  if (tasks.length === 0) return 0;

  await transaction.write(tasks.map(({ id }) => updateRow(taskKind, id, { assigneeId: successorId })));
  await recordAudit(transaction, {
    action: 'task.handOver',
    actorId: null,
    targetId: userId,
    details: { successorId, count: tasks.length },
  });
  return tasks.length;
}

export const handOverTasks = defineListener(
  'tasks.handOver',
  userDisabled,
  async ({ platform, workspaceId }, events) => {
    for (const { userId, successorId } of events) {
      if (successorId === null) continue;

      let reassignedCount: number;
      do {
        reassignedCount = await platform.runTransaction(
          { workspaceId, module: taskKind.module },
          (transaction) => reassignBatch(transaction, userId, successorId),
        );
      } while (reassignedCount === BATCH_SIZE);
    }
  },
);
