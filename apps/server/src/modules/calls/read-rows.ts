import { createRowReader, type RowReader } from '@atrium/domain/engine/row-reader';

import type { WorkspaceConnection } from '#platform/db/database';
import type { Platform } from '#platform/platform';
import { RecordCache } from '#platform/rows/record-cache';

/** A transaction's `read`, without its locks. `select` must be pure. */
export function readRows<TResult>(
  { registry }: Platform,
  connection: WorkspaceConnection,
  select: (rows: RowReader) => TResult,
): Promise<TResult> {
  return new RecordCache(connection, registry).evaluate((source) => select(createRowReader(source)));
}
