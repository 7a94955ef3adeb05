import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('notifications', {
  notifications: 'Notifications',
  dismiss: 'Dismiss notification',
  notificationsOff: 'Notifications are off.',
  callsMayBeMissed: 'Incoming calls may be missed.',
  allowInBrowser:
    "Incoming calls may be missed. Allow notifications in your browser's settings for this site.",
  unsupported: 'Incoming calls may be missed. This browser cannot show notifications for this site.',
  turnOn: 'Turn on',
  turnOnNotifications: 'Turn on notifications',
  openSettings: 'Open Settings',
  backgroundOffer: 'Get these when Atrium is in the background.',
  pausedByDoNotDisturb: 'Paused while you are on Do not disturb.',
  appliesEverywhere: 'Your choices apply on all your devices.',
});
