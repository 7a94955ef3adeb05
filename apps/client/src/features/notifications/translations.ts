import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('notifications', {
  notifications: 'Notifications',
  dismiss: 'Dismiss notification',
});
