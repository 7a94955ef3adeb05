import { contactMade } from '@atrium/domain/contacts/events';
import { clampToPresent } from '@atrium/domain/contacts/log-rows';
import { advanceLastContact } from '@atrium/domain/crm/last-contact';
import { type Opportunity, opportunityKind } from '@atrium/domain/crm/rows';
import type { Write } from '@atrium/domain/engine/writes';

import { defineListener } from '#platform/jobs/job';
import { updateMatchingRows } from '#platform/rows/matching-rows';

export const updateLastContactListener = defineListener(
  'crm.updateLastContact',
  contactMade,
  async (context, events) => {
    const now = context.platform.ports.getCurrentTime().toISOString();

    for (const { companyId, contactId, channel, at } of events) {
      const buildWrites = (opportunity: Opportunity): Write[] =>
        advanceLastContact(opportunity, { channel, at: clampToPresent(at, now) });

      if (companyId) await updateMatchingRows(context, opportunityKind, { companyId }, buildWrites);
      if (contactId) {
        await updateMatchingRows(context, opportunityKind, { contactIds: contactId }, buildWrites);
      }
    }
  },
);
