import { companyKind, contactKind, CONTACTS } from '@atrium/domain/contacts/rows';
import type { RowKind } from '@atrium/domain/engine/kind';
import { updateRow } from '@atrium/domain/engine/writes';
import { teamDeleted, userDisabled } from '@atrium/domain/organisation/events';

import { defineListener, type JobContext } from '#platform/jobs/job';
import { buildFilterCondition } from '#platform/rows/conditions';
import { selectRecords } from '#platform/rows/select';

const ROWS_PER_TRANSACTION = 250;

async function replaceReferences(
  { platform, workspaceId }: JobContext,
  kind: RowKind,
  field: 'ownerId' | 'teamId',
  oldId: string,
  newId: string | null,
): Promise<void> {
  const condition = buildFilterCondition(kind, { [field]: oldId });
  let rowCount;

  do {
    rowCount = await platform.runTransaction({ workspaceId, module: CONTACTS }, async (transaction) => {
      const records = await selectRecords(transaction, kind, condition, ROWS_PER_TRANSACTION);
      await transaction.write(records.map(({ row }) => updateRow(kind, row.id, { [field]: newId })));
      return records.length;
    });
  } while (rowCount === ROWS_PER_TRANSACTION);
}

export const clearDeletedTeams = defineListener(
  'contacts.clearDeletedTeams',
  teamDeleted,
  async (context, events) => {
    for (const { teamId } of events) await replaceReferences(context, contactKind, 'teamId', teamId, null);
  },
);

export const transferOwnership = defineListener(
  'contacts.transferOwnership',
  userDisabled,
  async (context, events) => {
    for (const { userId, successorId } of events) {
      if (successorId === null || successorId === userId) continue;

      await replaceReferences(context, contactKind, 'ownerId', userId, successorId);
      await replaceReferences(context, companyKind, 'ownerId', userId, successorId);
    }
  },
);
