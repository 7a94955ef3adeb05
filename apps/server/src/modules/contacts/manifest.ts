import { contactsDomain } from '@atrium/domain/contacts/module';

import type { ServerModule } from '#platform/module';

import { recordLastContact, resolveCommunications } from './last-contact.ts';
import { clearDeletedTeams, transferOwnership } from './organisation-listeners.ts';

export const contactsModule: ServerModule = {
  domain: contactsDomain,
  migrations: new URL('./migrations/', import.meta.url),
  jobs: [resolveCommunications, recordLastContact, clearDeletedTeams, transferOwnership],
};
