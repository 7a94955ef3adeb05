import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('console', {
  consoleName: 'Atrium console',
  signInTitle: 'Sign in to the console',
  signOut: 'Sign out',
  menu: 'Menu',
  actions: 'Actions',
  actionsFor: 'Actions for {{name}}',
  rowRange: '{{first}}–{{last}} of {{total}}',
  noOneFound: 'No one found',
  close: 'Close',
  copied: 'Copied',
  copyFailed: 'Select the text to copy it',
  cancel: 'Cancel',
  loading: 'Loading',
  retry: 'Retry',
  openApp: 'Open the app',
  insecureTitle: 'PUBLIC_URL is not an HTTPS address',
  insecureMessage:
    'Invitations and meeting links lead to {{publicUrl}}. Without HTTPS, passwords travel unencrypted, and browsers withhold the microphone, the camera and notifications. Serve Atrium over HTTPS, and set PUBLIC_URL on the server to that address.',
  noAccessTitle: 'No access',
  noAccessMessage: 'The console is for administrators.',
});
