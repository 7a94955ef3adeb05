import { crmDomain } from '@atrium/domain/crm/module';

import type { ServerModule } from '#platform/module';

import { contactReferenceListeners } from './contact-references.ts';
import { handOverCrm } from './hand-over.ts';
import { updateLastContact } from './last-contact.ts';
import { opportunityImporter } from './opportunity-importer.ts';
import { ticketNotificationListeners } from './ticket-notifications.ts';
import { assignTicketNumber } from './ticket-numbers.ts';

export const crmModule: ServerModule = {
  domain: crmDomain,
  migrations: new URL('./migrations/', import.meta.url),
  importers: [opportunityImporter],
  steps: [assignTicketNumber],
  jobs: [updateLastContact, handOverCrm, ...contactReferenceListeners, ...ticketNotificationListeners],
};
