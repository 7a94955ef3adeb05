import { notificationsDomain } from '@atrium/domain/notifications/module';
import { lazy } from 'react';

import type { Feature } from '#platform/feature.ts';

import { startInAppAlerts } from './alert-store.ts';
import { startSystemNotifications } from './system-notifications.ts';

export const notificationsFeature: Feature = {
  module: notificationsDomain.name,
  domain: notificationsDomain,
  start(client, ports) {
    const stops = [startInAppAlerts(client), startSystemNotifications(client, ports)];
    return () => stops.forEach((stop) => stop());
  },
  slots: {
    'shell.overlay': lazy(async () => ({ default: (await import('./alert-stack.tsx')).AlertStack })),
    'settings.section': lazy(async () => ({
      default: (await import('./settings-section.tsx')).NotificationSection,
    })),
  },
};
