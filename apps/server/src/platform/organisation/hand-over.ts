import type { FieldName, Row } from '@atrium/domain/engine/kind';
import type { RowReader } from '@atrium/domain/engine/row-reader';
import type { Write } from '@atrium/domain/engine/writes';
import { userDisabled } from '@atrium/domain/organisation/events';

import { recordAudit } from '../audit/record-audit.ts';
import { defineListener, type Job } from '../jobs/job.ts';
import type { WorkspaceContext } from '../platform.ts';
import { processMatchingRows, type RowSelection } from '../rows/matching-rows.ts';

export interface HandOver<TRow extends Row> extends RowSelection<TRow> {
  /** The field that names the disabled user. */
  readonly userField: FieldName<NoInfer<TRow>>;
  /** Returns no writes for a row that keeps its user. Must be pure. */
  readonly planWrites: (row: TRow, context: { successorId: string; rows: RowReader; now: string }) => Write[];
}

/** Gives a disabled user's rows of one kind to their successor, with an audit entry for each transaction. */
export function defineHandOver<TRow extends Row>({
  userField,
  planWrites,
  ...selection
}: HandOver<TRow>): Job {
  const action = `${selection.kind.name}.handOver`;

  function handOverRows(context: WorkspaceContext, userId: string, successorId: string): Promise<void> {
    const filter = { ...selection.filter, [userField]: userId };

    return processMatchingRows(context, { ...selection, filter }, async (transaction, batch) => {
      const { now } = transaction;
      const writes = await transaction.read((rows) =>
        batch.flatMap((row) => planWrites(row, { successorId, rows, now })),
      );
      if (writes.length === 0) return;

      await transaction.write(writes);
      await recordAudit(transaction, {
        action,
        actorId: null,
        targetId: userId,
        details: { successorId, count: writes.length },
      });
    });
  }

  return defineListener(action, userDisabled, async (context, events) => {
    for (const { userId, successorId } of events) {
      if (successorId !== null) await handOverRows(context, userId, successorId);
    }
  });
}
