import { crmDomain } from '@atrium/domain/crm/module';

import type { ServerModule } from '#platform/module';

import { contactReferenceListeners } from './contact-references.ts';
import { handOverOpportunities, handOverTickets } from './hand-over.ts';
import { updateLastContact } from './last-contact.ts';
import { notifyOfAssignment, notifyOfComment } from './notifications.ts';
import { opportunityImporter } from './opportunity-importer.ts';
import { assignTicketNumber } from './ticket-numbers.ts';

export const crmModule: ServerModule = {
  domain: crmDomain,
  migrations: new URL('./migrations/', import.meta.url),
  importers: [opportunityImporter],
  steps: [assignTicketNumber],
  jobs: [
    updateLastContact,
    handOverOpportunities,
    handOverTickets,
    ...contactReferenceListeners,
    notifyOfAssignment,
    notifyOfComment,
  ],
};
