import { presenceDomain } from '@atrium/domain/presence/module';
import { lazy } from 'react';

import type { Feature } from '#platform/feature.ts';

import { startActivityReports } from './report-activity.ts';

export const presenceFeature: Feature = {
  module: presenceDomain.name,
  domain: presenceDomain,
  start: startActivityReports,
  slots: {
    'account.status': lazy(async () => ({ default: (await import('./presence-menu.tsx')).PresenceMenu })),
    'settings.section': lazy(async () => ({
      default: (await import('./settings-section.tsx')).PresenceSection,
    })),
  },
};
