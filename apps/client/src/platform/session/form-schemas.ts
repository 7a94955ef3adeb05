import {
  accountNameSchema,
  currentPasswordField,
  newPasswordField,
  twoStepCodeField,
} from '@atrium/domain/organisation/sessions';
import { z } from 'zod';

import { t } from './translations.ts';

// The field also takes a server's address, which `parseWorkspaceAddress` reduces to a domain.
export const accountFormSchema = accountNameSchema.extend({
  workspace: z.string().trim().min(1, t('workspaceRequired')),
});

export const passwordFormSchema = accountFormSchema.extend({ password: currentPasswordField });
export const newPasswordFormSchema = z.object({ newPassword: newPasswordField });
export const twoStepFormSchema = z.object({ twoStepCode: twoStepCodeField });
