import { MAIL_SECURITY_MODES, mailConnection } from '@atrium/domain/mail/connection';
import { Mail } from 'lucide-react';

import type { ConsoleModule } from '#platform/module.ts';

import { MailboxMenuItem } from './mailbox-menu-item.tsx';
import { t } from './translations.ts';

const SECURITY_OPTIONS = MAIL_SECURITY_MODES.map((value) => ({ value, label: t(value) }));

export const mailModule: ConsoleModule = {
  slots: { 'person.menu': MailboxMenuItem },
  connections: [
    {
      definition: mailConnection,
      label: t('mailboxes'),
      description: t('mailboxesDescription'),
      icon: Mail,
      fields: [
        { name: 'imapHost', label: t('imapHost'), placeholder: 'imap.company.example' },
        { name: 'imapPort', label: t('imapPort'), type: 'number' },
        { name: 'imapSecurity', label: t('imapSecurity'), type: 'select', options: SECURITY_OPTIONS },
        { name: 'smtpHost', label: t('smtpHost'), placeholder: 'smtp.company.example' },
        { name: 'smtpPort', label: t('smtpPort'), type: 'number' },
        { name: 'smtpSecurity', label: t('smtpSecurity'), type: 'select', options: SECURITY_OPTIONS },
        {
          name: 'certificateAuthority',
          label: t('certificateAuthority'),
          description: t('certificateAuthorityHint'),
        },
      ],
    },
  ],
};
