import type { RowKind } from '@atrium/domain/engine/kind';
import type { SharedRow } from '@atrium/domain/sharing/shares';

import type { Job } from '../jobs/job.ts';
import { defineHandOver, type HandOver } from '../organisation/hand-over.ts';

/** Private rows stay private. Each shared row gets its own transaction, since it can have thousands of children. */
export function defineSharedRowHandOver<TRow extends SharedRow>(
  kind: RowKind<TRow>,
  planWrites: HandOver<TRow>['planWrites'],
): Job {
  return defineHandOver({ kind, userField: 'ownerId', filter: { isShared: true }, batchSize: 1, planWrites });
}
