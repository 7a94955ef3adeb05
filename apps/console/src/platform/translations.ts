import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('console', {
  consoleName: 'Atrium console',
  signInTitle: 'Sign in to the console',
  signIn: 'Sign in',
  signOut: 'Sign out',
  signInUnreachable: "Can't reach sign-in, retry",
  workspace: 'Workspace',
  workspaceExample: 'company.example',
  email: 'E-mail',
  password: 'Password',
  menu: 'Menu',
  close: 'Close',
  cancel: 'Cancel',
  loading: 'Loading',
  retry: 'Retry',
  openApp: 'Open the app',
  noAccessTitle: 'No access',
  noAccessMessage: 'The console is for administrators.',
});
