import { ORGANISATION } from '@atrium/domain/organisation/rows';

import type { Feature } from '#platform/feature.ts';

import { getProfilePhotoComponent } from './lazy.ts';

export const profilePhotoFeature: Feature = {
  module: ORGANISATION,
  slots: {
    'settings.section': getProfilePhotoComponent('PhotoSection'),
  },
};
