import { contactsDomain } from '@atrium/domain/contacts/module';

import type { Feature } from '#platform/feature.ts';

export const contactsFeature: Feature = { module: contactsDomain.name, domain: contactsDomain };
