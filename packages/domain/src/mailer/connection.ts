import { z } from 'zod';

import { createHostField, defineConnection, portField } from '../connections/definition.ts';
import { createTextField, emailField } from '../engine/fields.ts';

export const SMTP_SECURITY_MODES = ['starttls', 'tls', 'none'] as const;

const smtpSettingsSchema = z.object({
  host: createHostField('smtp.company.example'),
  port: portField.default(587),
  security: z.enum(SMTP_SECURITY_MODES).default('starttls'),
  username: createTextField(254).default(''),
  password: z.string().max(1000).default(''),
  senderAddress: emailField,
});

export type SmtpSettings = z.infer<typeof smtpSettingsSchema>;

/** The SMTP server for invitations and password reset links. */
export const mailerConnection = defineConnection({
  name: 'mailer',
  settings: smtpSettingsSchema,
  secretFields: ['password'],
  addressFields: ['host', 'port', 'security'],
});
