import type { RowReader } from '@atrium/domain/engine/row-reader';

import type { JobContext } from '../jobs/job.ts';
import { RecordCache } from './record-cache.ts';

/** Reads from a snapshot, without a module's lock and without access checks. `select` must be pure. */
export function readRows<TResult>(
  { platform, workspaceId }: JobContext,
  select: (rows: RowReader) => TResult,
): Promise<TResult> {
  return platform.database.readSnapshot(workspaceId, (connection) =>
    new RecordCache(connection, platform.registry).read(select),
  );
}
