import { z } from 'zod';

import { createHostField, defineConnection, portField } from '../connections/definition.ts';
import { createTextField } from '../engine/fields.ts';

export const MAIL_SECURITY_MODES = ['tls', 'starttls'] as const;

const CERTIFICATE = /-----BEGIN CERTIFICATE-----([\w+/=\s]+)-----END CERTIFICATE-----/g;

/** Restores the line breaks of PEM text, which a single-line input drops. */
export function listCertificates(text: string): string[] {
  return Array.from(text.matchAll(CERTIFICATE), ([, body = '']) => {
    const lines = body.replace(/\s/g, '').match(/.{1,64}/g) ?? [];
    return ['-----BEGIN CERTIFICATE-----', ...lines, '-----END CERTIFICATE-----'].join('\n');
  });
}

const mailServersSchema = z.object({
  imapHost: createHostField('imap.company.example'),
  imapPort: portField.default(993),
  imapSecurity: z.enum(MAIL_SECURITY_MODES).default('tls'),
  smtpHost: createHostField('smtp.company.example'),
  smtpPort: portField.default(587),
  smtpSecurity: z.enum(MAIL_SECURITY_MODES).default('starttls'),
  certificateAuthority: createTextField(20_000)
    .refine((text) => text === '' || listCertificates(text).length > 0, 'Paste a certificate in PEM format.')
    .default(''),
});

export type MailServers = z.infer<typeof mailServersSchema>;

export const mailConnection = defineConnection({
  name: 'mail',
  settings: mailServersSchema,
  secretFields: [],
  addressFields: [],
});
