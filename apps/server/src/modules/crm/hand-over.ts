import { CRM, opportunityKind } from '@atrium/domain/crm/rows';
import { getOutcome } from '@atrium/domain/crm/stages';
import { isUnresolved, ticketKind } from '@atrium/domain/crm/ticket-rows';
import { updateRow } from '@atrium/domain/engine/writes';
import { userDisabled } from '@atrium/domain/organisation/events';

import { recordAudit } from '#platform/audit/record-audit';
import { defineListener, type JobContext } from '#platform/jobs/job';

import { updateMatchingRows } from './update-matching-rows.ts';

/** Won and lost opportunities and resolved tickets keep their user, as history. */
async function reassignOpenWork(context: JobContext, userId: string, successorId: string): Promise<void> {
  const opportunityCount = await updateMatchingRows(
    context,
    opportunityKind,
    { ownerId: userId },
    (opportunity) =>
      getOutcome(opportunity) === 'open'
        ? [updateRow(opportunityKind, opportunity.id, { ownerId: successorId })]
        : [],
  );
  const ticketCount = await updateMatchingRows(context, ticketKind, { assigneeId: userId }, (ticket) =>
    isUnresolved(ticket) ? [updateRow(ticketKind, ticket.id, { assigneeId: successorId })] : [],
  );
  if (opportunityCount + ticketCount === 0) return;

  await context.platform.runTransaction({ workspaceId: context.workspaceId, module: CRM }, (transaction) =>
    recordAudit(transaction, {
      action: 'crm.handOver',
      actorId: null,
      targetId: userId,
      details: { successorId, opportunityCount, ticketCount },
    }),
  );
}

export const handOverCrm = defineListener('crm.handOver', userDisabled, async (context, events) => {
  for (const { userId, successorId } of events) {
    if (successorId !== null) await reassignOpenWork(context, userId, successorId);
  }
});
