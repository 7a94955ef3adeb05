import { MIN_PASSWORD_LENGTH } from '@atrium/domain/auth/protocol';
import { t } from '@atrium/domain/auth/translations';

const PLAIN_TEXT = {
  autoCapitalize: 'none',
  autoCorrect: false,
  submitBehavior: 'submit',
  enterKeyHint: 'go',
} as const;

export const WORKSPACE_FIELD = {
  ...PLAIN_TEXT,
  name: 'workspace',
  label: t('workspace'),
  placeholder: t('workspaceExample'),
  inputMode: 'url',
  autoComplete: 'off',
  enterKeyHint: 'next',
} as const;

export const EMAIL_FIELD = {
  ...PLAIN_TEXT,
  name: 'email',
  label: t('email'),
  inputMode: 'email',
  autoComplete: 'username',
} as const;

export const PASSWORD_FIELD = {
  ...PLAIN_TEXT,
  name: 'password',
  label: t('password'),
  secureTextEntry: true,
  autoComplete: 'current-password',
} as const;

export const NEW_PASSWORD_FIELD = {
  ...PASSWORD_FIELD,
  name: 'newPassword',
  label: t('newPassword'),
  hint: t('newPasswordHint', { count: MIN_PASSWORD_LENGTH }),
  autoComplete: 'new-password',
} as const;

export const TWO_STEP_CODE_FIELD = {
  ...PLAIN_TEXT,
  name: 'twoStepCode',
  label: t('code'),
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
} as const;

export const RECOVERY_CODE_FIELD = {
  ...PLAIN_TEXT,
  name: 'twoStepCode',
  label: t('recoveryCode'),
  autoComplete: 'off',
} as const;
