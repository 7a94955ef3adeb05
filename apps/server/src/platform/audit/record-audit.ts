import type { AuditEntry } from '@atrium/domain/audit/requests';
import { createId } from '@atrium/domain/engine/ids';

import { queryBuilder } from '../db/connection.ts';
import type { Transaction } from '../rows/transaction.ts';

declare module '../db/tables.ts' {
  interface Tables {
    auditEntries: WorkspaceColumn & AuditEntry;
  }
}

type NewAuditEntry = Pick<AuditEntry, 'action' | 'actorId'> &
  Partial<Pick<AuditEntry, 'targetId' | 'targetName' | 'details'>>;

/**
 * For events that are not operations at the `admin` level, which are recorded automatically.
 * Administrators read `details`, so it must hold no secret and no private content.
 */
export async function recordAudit(
  transaction: Pick<Transaction, 'query' | 'now'>,
  { action, actorId, targetId = null, targetName = null, details = {} }: NewAuditEntry,
): Promise<void> {
  await transaction.query(
    queryBuilder
      .insertInto('auditEntries')
      .values({ id: createId(), action, actorId, targetId, targetName, details, createdAt: transaction.now }),
  );
}
