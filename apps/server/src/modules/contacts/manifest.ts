import { contactsDomain } from '@atrium/domain/contacts/module';

import type { ServerModule } from '#platform/module';

export const contactsModule: ServerModule = {
  domain: contactsDomain,
  migrations: new URL('./migrations/', import.meta.url),
};
