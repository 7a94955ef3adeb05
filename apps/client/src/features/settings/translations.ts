import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('settings', {
  settings: 'Settings',
  signOut: 'Sign out',
  signOutTitle: 'Sign out and lose unsent work?',
  unsentWork_one: '{{count}} draft or change has not been sent. Signing out deletes it from this device.',
  unsentWork_other:
    '{{count}} drafts and changes have not been sent. Signing out deletes them from this device.',
  signOutAnyway: 'Sign out anyway',
});
