import { defineTranslations } from '../engine/i18n.ts';

/** The text of the sign-in steps, which the app and the console share. */
export const t = defineTranslations('signIn', {
  signInTitle: 'Sign in to Atrium',
  signInSubtitle: 'Use the account your organisation gave you.',
  signInHelp: 'Trouble signing in?\nAsk your workspace administrator.',
  signIn: 'Sign in',
  signInUnreachable: "Can't reach sign-in, retry",
  checkCredentials: 'Check both, and the workspace, and try again.',
  workspace: 'Workspace',
  workspaceExample: 'company.example',
  workspaceRequired: 'Enter your workspace, such as company.example.',
  email: 'E-mail',
  password: 'Password',
  continue: 'Continue',
  backToSignIn: 'Back to sign-in',

  forgotPassword: 'Forgot your password?',
  resetTitle: 'Reset your password',
  resetSubtitle: 'We send you a link to choose a new one.',
  sendLink: 'Send link',
  resetSentTitle: 'Check your e-mail',
  resetSentSubtitle:
    'If {{email}} has an account here, a link is on its way. If nothing arrives, ask your workspace administrator for one.',
  signedInTitle: 'You are already signed in',
  signedInSubtitle: 'This link is for {{email}}. To use it, sign out in Settings and open it again.',
  openSettings: 'Open Settings',

  newPasswordTitle: 'Choose your password',
  newPasswordSubtitle: 'You will use it to sign in as {{email}}.',
  newPassword: 'New password',
  newPasswordHint: 'At least {{count}} characters.',

  codeTitle: 'Enter your code',
  codeSubtitle: 'Your authenticator app shows a 6-digit code for Atrium.',
  recoverySubtitle: 'Use one of the recovery codes that you saved. Each works once.',
  codeHelp:
    'Lost your phone and your recovery codes?\nYour workspace administrator can reset two-step sign-in.',
  code: '6-digit code',
  recoveryCode: 'Recovery code',
  recoveryCodeAlsoWorks: 'A recovery code works here too.',
  useRecoveryCode: 'Use a recovery code',
  useAuthenticator: 'Use the authenticator app',

  setupTitle: 'Set up two-step sign-in',
  setupSubtitle: 'Your workspace asks for a code from your phone at each sign-in.',
  saveCodesTitle: '1. Save your recovery codes',
  saveCodesMessage: 'If you lose your phone, each code signs you in once. They are not shown again.',
  copyCodes: 'Copy codes',
  scanTitle: '2. Add Atrium to your authenticator app',
  scanMessage: 'Scan the QR code, or enter this key:',
  qrCode: 'QR code for your authenticator app',
  copyKey: 'Copy key',
  copied: 'Copied',
  openAuthenticator: 'Open authenticator app',
  noAuthenticator: 'No authenticator app was found. Install one, or copy the key.',
  confirmTitle: '3. Enter the code that it shows',
});
