import { contactsDomain } from '@atrium/domain/contacts/module';

import type { ServerModule } from '#platform/module';

import { handOverListeners } from './hand-over.ts';
import { companyImporter } from './imports/company-importer.ts';
import { contactImporter } from './imports/contact-importer.ts';
import { recordLastContactListener, resolveCommunicationsListener } from './last-contact.ts';
import { clearDeletedTeamsListener } from './team-references.ts';

export const contactsModule: ServerModule = {
  domain: contactsDomain,
  importers: [contactImporter, companyImporter],
  migrations: new URL('./migrations/', import.meta.url),
  jobs: [
    resolveCommunicationsListener,
    recordLastContactListener,
    clearDeletedTeamsListener,
    ...handOverListeners,
  ],
};
