import { notificationsDomain } from '@atrium/domain/notifications/module';
import { lazy } from 'react';

import type { Feature } from '#platform/feature.ts';

import { receiveAlerts } from './alert-store.ts';

export const notificationsFeature: Feature = {
  module: notificationsDomain.name,
  domain: notificationsDomain,
  start: receiveAlerts,
  slots: {
    'shell.overlay': lazy(async () => ({ default: (await import('./alert-stack.tsx')).AlertStack })),
  },
};
