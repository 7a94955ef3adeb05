import { accountNameSchema, currentPasswordField } from '@atrium/domain/auth/protocol';
import { t } from '@atrium/domain/auth/translations';
import { z } from 'zod';

// The field also takes a server's address, which `parseWorkspaceAddress` reduces to a domain.
export const accountFormSchema = accountNameSchema.extend({
  workspace: z.string().trim().min(1, t('workspaceRequired')),
});

export const passwordFormSchema = accountFormSchema.extend({ password: currentPasswordField });
