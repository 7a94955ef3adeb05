import { contactsDomain } from '@atrium/domain/contacts/module';

import type { ServerModule } from '#platform/module';

import { handOverJobs } from './hand-over.ts';
import { companyImporter } from './imports/company-importer.ts';
import { contactImporter } from './imports/contact-importer.ts';
import { recordLastContact, resolveCommunications } from './last-contact.ts';
import { clearDeletedTeams } from './team-references.ts';

export const contactsModule: ServerModule = {
  domain: contactsDomain,
  importers: [contactImporter, companyImporter],
  migrations: new URL('./migrations/', import.meta.url),
  jobs: [resolveCommunications, recordLastContact, clearDeletedTeams, ...handOverJobs],
};
