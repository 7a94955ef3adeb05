import type { Feature } from '#platform/feature.ts';

/** Browsers cannot schedule a notification, so they get their reminders from the server. */
export const startDeviceReminders: Feature['start'] = undefined;
