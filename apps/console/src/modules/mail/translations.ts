import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('consoleMail', {
  mailboxes: 'Mailboxes',
  mailboxesDescription:
    "The IMAP and SMTP servers of people's own mail. After a change of host, everyone enters their password again.",
  imapHost: 'IMAP server',
  imapPort: 'IMAP port',
  imapSecurity: 'IMAP security',
  smtpHost: 'Submission server',
  smtpPort: 'Submission port',
  smtpSecurity: 'Submission security',
  tls: 'TLS',
  starttls: 'STARTTLS',
  certificateAuthority: 'Private CA certificate',
  certificateAuthorityHint: 'In PEM format. Leave it empty if the servers have public certificates.',
  connectMailbox: 'Connect mailbox',
  connectTitle: 'Connect the mailbox of {{name}}',
  connectHint: 'The password is stored encrypted. This gives you no access to the mail in Atrium.',
  username: 'User name',
  password: 'Mailbox password',
  connected: 'The mailbox of {{name}} is connected.',
});
