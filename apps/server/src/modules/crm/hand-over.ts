import { opportunityKind } from '@atrium/domain/crm/rows';
import { getOutcome } from '@atrium/domain/crm/stages';
import { isUnresolved, ticketKind } from '@atrium/domain/crm/ticket-rows';
import { updateRow } from '@atrium/domain/engine/writes';

import { defineHandOver } from '#platform/organisation/hand-over';

/** Won and lost opportunities keep their owner, as history. */
export const handOverOpportunitiesListener = defineHandOver({
  kind: opportunityKind,
  userField: 'ownerId',
  planWrites: (opportunity, { successorId }) =>
    getOutcome(opportunity) === 'open'
      ? [updateRow(opportunityKind, opportunity.id, { ownerId: successorId })]
      : [],
});

export const handOverTicketsListener = defineHandOver({
  kind: ticketKind,
  userField: 'assigneeId',
  planWrites: (ticket, { successorId }) =>
    isUnresolved(ticket) ? [updateRow(ticketKind, ticket.id, { assigneeId: successorId })] : [],
});
