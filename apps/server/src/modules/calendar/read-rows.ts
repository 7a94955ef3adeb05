import { createRowReader, type RowReader } from '@atrium/domain/engine/row-reader';

import type { JobContext } from '#platform/jobs/job';
import { RecordCache } from '#platform/rows/record-cache';

/** Reads from a snapshot, without the module's lock. `select` must be pure. */
export function readRows<TResult>(
  { platform, workspaceId }: JobContext,
  select: (rows: RowReader) => TResult,
): Promise<TResult> {
  return platform.database.readSnapshot(workspaceId, (connection) =>
    new RecordCache(connection, platform.registry).evaluate((source) => select(createRowReader(source))),
  );
}
