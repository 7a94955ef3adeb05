import { ORGANISATION } from '@atrium/domain/organisation/rows';
import { lazy } from 'react';

import type { Feature } from '#platform/feature.ts';

export const profilePhotoFeature: Feature = {
  module: ORGANISATION,
  slots: {
    'settings.section': lazy(async () => ({ default: (await import('./photo-section.tsx')).PhotoSection })),
  },
};
