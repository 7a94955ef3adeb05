import { presenceDomain } from '@atrium/domain/presence/module';

import type { Feature } from '#platform/feature.ts';

import { getPresenceComponent } from './lazy.ts';
import { startActivityReports } from './report-activity.ts';

export const presenceFeature: Feature = {
  module: presenceDomain.name,
  domain: presenceDomain,
  start: startActivityReports,
  slots: {
    'account.status': getPresenceComponent('PresenceMenu'),
    'settings.section': getPresenceComponent('PresenceSection'),
  },
};
