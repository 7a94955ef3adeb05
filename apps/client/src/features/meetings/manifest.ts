import { meetingsDomain } from '@atrium/domain/meetings/module';

import type { Feature } from '#platform/feature.ts';

export const meetingsFeature: Feature = { module: meetingsDomain.name, domain: meetingsDomain };
