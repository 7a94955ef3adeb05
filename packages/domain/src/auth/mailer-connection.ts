import { z } from 'zod';

import { createRequiredTextField, createTextField, emailField } from '../engine/fields.ts';
import { defineConnection } from '../organisation/connections.ts';

export const SMTP_SECURITY_MODES = ['starttls', 'tls', 'none'] as const;

const PORT_HINT = 'Enter a port from 1 to 65535.';

const smtpSettingsSchema = z.object({
  host: createRequiredTextField(253, 'Enter the host name, such as smtp.company.example.').regex(
    /^[^\s/]*$/,
    'Enter only the host name, such as smtp.company.example.',
  ),
  port: z.int(PORT_HINT).min(1, PORT_HINT).max(65_535, PORT_HINT).default(587),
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
