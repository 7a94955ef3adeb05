import { NOTIFICATIONS } from '@atrium/domain/notifications/rows';

import type { Feature } from '#platform/feature.ts';

import { startDeviceReminders } from './device-reminders';

export const remindersFeature: Feature = { module: NOTIFICATIONS, start: startDeviceReminders };
