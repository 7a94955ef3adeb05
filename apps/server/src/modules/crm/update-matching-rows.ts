import type { Row, RowKind } from '@atrium/domain/engine/kind';
import { type Filter, matchesFilter } from '@atrium/domain/engine/query';
import type { Write } from '@atrium/domain/engine/writes';
import { chunk } from 'es-toolkit';

import type { JobContext } from '#platform/jobs/job';
import { buildFilterCondition } from '#platform/rows/conditions';
import { selectRecords } from '#platform/rows/select';

const BATCH_SIZE = 200;

/** Commits `buildWrites` for each row that matches `filter`, in short transactions. Returns the number of writes. */
export async function updateMatchingRows<TRow extends Row>(
  { platform, workspaceId }: JobContext,
  kind: RowKind<TRow>,
  filter: Filter<NoInfer<TRow>>,
  buildWrites: (row: TRow) => Write[],
): Promise<number> {
  const records = await platform.database.readSnapshot(workspaceId, (connection) =>
    selectRecords(connection, kind, buildFilterCondition(kind, filter)),
  );

  let writeCount = 0;
  for (const batch of chunk(records, BATCH_SIZE)) {
    writeCount += await platform.runTransaction({ workspaceId, module: kind.module }, async (transaction) => {
      // The rows are read again under the lock, since they may have changed after the snapshot.
      const currentRows = await transaction.read((rows) =>
        batch.flatMap(({ row }) => rows.find(kind, row.id) ?? []),
      );
      const writes = currentRows.filter((row) => matchesFilter(row, filter)).flatMap(buildWrites);

      await transaction.write(writes);
      return writes.length;
    });
  }
  return writeCount;
}
