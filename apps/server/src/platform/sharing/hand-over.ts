import type { RowKind } from '@atrium/domain/engine/kind';
import type { RowReader } from '@atrium/domain/engine/row-reader';
import type { Write } from '@atrium/domain/engine/writes';
import { userDisabled } from '@atrium/domain/organisation/events';
import type { SharedRow } from '@atrium/domain/sharing/shares';

import { recordAudit } from '../audit/record-audit.ts';
import { defineListener, type Job } from '../jobs/job.ts';

/** Gives a disabled user's shared rows to their successor, in one transaction per row. Private rows stay private. */
export function defineSharedRowHandOver<TRow extends SharedRow>(
  kind: RowKind<TRow>,
  planHandOver: (rows: RowReader, row: TRow, successorId: string) => Write[],
): Job {
  return defineListener(
    `${kind.module}.handOver`,
    userDisabled,
    async ({ platform, workspaceId }, events) => {
      const scope = { workspaceId, module: kind.module };

      for (const { userId, successorId } of events) {
        if (successorId === null) continue;

        const sharedRows = await platform.runTransaction(scope, (transaction) =>
          transaction.read((rows) => rows.list<SharedRow>(kind, { ownerId: userId, isShared: true })),
        );
        for (const { id } of sharedRows) {
          await platform.runTransaction(scope, async (transaction) => {
            const writes = await transaction.read((rows) => {
              const row = rows.find(kind, id);
              return row?.ownerId === userId ? planHandOver(rows, row, successorId) : [];
            });
            if (writes.length === 0) return;

            await transaction.write(writes);
            await recordAudit(transaction, {
              action: `${kind.name}.handOver`,
              actorId: null,
              targetId: userId,
              details: { successorId, count: writes.length },
            });
          });
        }
      }
    },
  );
}
