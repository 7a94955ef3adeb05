import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('ui', {
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear {{label}}',
  close: 'Close',
  hidePassword: 'Hide password',
  loading: 'Loading',
  none: 'None',
  send: 'Send',
  showPassword: 'Show password',
  today: 'Today',
  unreadCount: '{{count}} unread',
  yesterday: 'Yesterday',
});
