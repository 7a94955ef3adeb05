import type { RowReader } from '@atrium/domain/engine/row-reader';

import type { WorkspaceContext } from '../platform.ts';
import { RecordCache } from './record-cache.ts';

/** Reads from a snapshot, without a module's lock and without access checks. `select` must be pure. */
export function readRows<TResult>(
  { platform, workspaceId }: WorkspaceContext,
  select: (rows: RowReader) => TResult,
): Promise<TResult> {
  return platform.database.readSnapshot(workspaceId, (connection) =>
    new RecordCache(connection, platform.registry).read(select),
  );
}
