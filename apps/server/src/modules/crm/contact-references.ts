import { companyDeleted, companyMerged, contactDeleted, contactMerged } from '@atrium/domain/contacts/events';
import { opportunityKind } from '@atrium/domain/crm/rows';
import { ticketKind } from '@atrium/domain/crm/ticket-rows';
import { updateRow } from '@atrium/domain/engine/writes';

import { defineListener } from '#platform/jobs/job';
import type { WorkspaceContext } from '#platform/platform';
import { updateMatchingRows } from '#platform/rows/matching-rows';

async function replaceCompany(
  context: WorkspaceContext,
  previousId: string,
  companyId: string | null,
): Promise<void> {
  const filter = { companyId: previousId };

  await updateMatchingRows(context, opportunityKind, filter, ({ id }) => [
    updateRow(opportunityKind, id, { companyId }),
  ]);
  await updateMatchingRows(context, ticketKind, filter, ({ id }) => [
    updateRow(ticketKind, id, { companyId }),
  ]);
}

async function replaceContact(
  context: WorkspaceContext,
  previousId: string,
  nextId: string | null,
): Promise<void> {
  await updateMatchingRows(context, opportunityKind, { contactIds: previousId }, (opportunity) => {
    const contactIds = opportunity.contactIds.flatMap((id) => (id === previousId ? (nextId ?? []) : id));
    return [updateRow(opportunityKind, opportunity.id, { contactIds: [...new Set(contactIds)] })];
  });
  await updateMatchingRows(context, ticketKind, { requesterId: previousId }, ({ id }) => [
    updateRow(ticketKind, id, { requesterId: nextId }),
  ]);
}

export const contactReferenceListeners = [
  defineListener('crm.replaceMergedCompany', companyMerged, async (context, events) => {
    for (const { id, duplicateId } of events) await replaceCompany(context, duplicateId, id);
  }),
  defineListener('crm.clearDeletedCompany', companyDeleted, async (context, events) => {
    for (const { id } of events) await replaceCompany(context, id, null);
  }),
  defineListener('crm.replaceMergedContact', contactMerged, async (context, events) => {
    for (const { id, duplicateId } of events) await replaceContact(context, duplicateId, id);
  }),
  defineListener('crm.clearDeletedContact', contactDeleted, async (context, events) => {
    for (const { id } of events) await replaceContact(context, id, null);
  }),
];
