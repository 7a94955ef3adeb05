import type { Row, RowKind } from '@atrium/domain/engine/kind';
import { type Filter, matchesFilter } from '@atrium/domain/engine/query';
import type { Write } from '@atrium/domain/engine/writes';
import { chunk } from 'es-toolkit';

import type { WorkspaceContext } from '../platform.ts';
import { buildFilterCondition } from './conditions.ts';
import { selectRecords } from './select.ts';
import type { Transaction } from './transaction.ts';

const DEFAULT_BATCH_SIZE = 200;

export interface RowSelection<TRow extends Row> {
  readonly kind: RowKind<TRow>;
  readonly filter?: Filter;
  /** The number of rows per transaction. */
  readonly batchSize?: number | undefined;
}

/** Runs `processBatch` on the matching rows in short transactions, so that bulk work does not hold a module's lock. */
export async function processMatchingRows<TRow extends Row>(
  { platform, workspaceId }: WorkspaceContext,
  { kind, filter = {}, batchSize = DEFAULT_BATCH_SIZE }: RowSelection<TRow>,
  processBatch: (transaction: Transaction, rows: TRow[]) => Promise<void>,
): Promise<void> {
  const records = await platform.database.readSnapshot(workspaceId, (connection) =>
    selectRecords(connection, kind, buildFilterCondition(kind, filter)),
  );

  for (const batch of chunk(records, batchSize)) {
    await platform.runTransaction({ workspaceId, module: kind.module }, async (transaction) => {
      // The rows are read again under the lock, since they may have changed after the snapshot.
      const currentRows = await transaction.read((rows) =>
        batch.flatMap(({ row }) => rows.find(kind, row.id) ?? []),
      );
      const matchingRows = currentRows.filter((row) => matchesFilter(row, filter));

      await processBatch(transaction, matchingRows);
    });
  }
}

export function updateMatchingRows<TRow extends Row>(
  context: WorkspaceContext,
  kind: RowKind<TRow>,
  filter: Filter<NoInfer<TRow>>,
  planWrites: (row: TRow) => Write[],
): Promise<void> {
  return processMatchingRows(context, { kind, filter }, (transaction, rows) =>
    transaction.write(rows.flatMap(planWrites)),
  );
}
