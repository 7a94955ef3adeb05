import { crmDomain } from '@atrium/domain/crm/module';

import type { Feature } from '#platform/feature.ts';

export const crmFeature: Feature = { module: crmDomain.name, domain: crmDomain };
