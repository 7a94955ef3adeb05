import { crmDomain } from '@atrium/domain/crm/module';

import type { ServerModule } from '#platform/module';

import { contactReferenceListeners } from './contact-references.ts';
import { handOverOpportunitiesListener, handOverTicketsListener } from './hand-over.ts';
import { updateLastContactListener } from './last-contact.ts';
import { notifyOfAssignmentListener, notifyOfCommentListener } from './notifications.ts';
import { opportunityImporter } from './opportunity-importer.ts';
import { assignTicketNumberStep } from './ticket-numbers.ts';

export const crmModule: ServerModule = {
  domain: crmDomain,
  migrations: new URL('./migrations/', import.meta.url),
  importers: [opportunityImporter],
  steps: [assignTicketNumberStep],
  jobs: [
    updateLastContactListener,
    handOverOpportunitiesListener,
    handOverTicketsListener,
    ...contactReferenceListeners,
    notifyOfAssignmentListener,
    notifyOfCommentListener,
  ],
};
