import { notificationsDomain } from '@atrium/domain/notifications/module';

import type { Feature } from '#platform/feature.ts';

import { startInAppAlerts } from './alert-store.ts';
import { getNotificationsComponent } from './lazy.ts';
import { startSystemNotifications } from './system-notifications.ts';

export const notificationsFeature: Feature = {
  module: notificationsDomain.name,
  domain: notificationsDomain,
  start(client, ports) {
    const stops = [startInAppAlerts(client, ports), startSystemNotifications(client, ports)];
    return () => stops.forEach((stop) => stop());
  },
  slots: {
    'shell.overlay': getNotificationsComponent('AlertStack'),
    'settings.section': getNotificationsComponent('NotificationSection'),
  },
};
