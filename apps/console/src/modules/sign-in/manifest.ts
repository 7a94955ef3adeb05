import { mailerConnection, SMTP_SECURITY_MODES } from '@atrium/domain/mailer/connection';
import { Send } from 'lucide-react';
import { lazy } from 'react';

import type { ConsoleModule } from '#platform/module.ts';

import { InviteButton } from './invite-button.tsx';
import { SignInMenuItems } from './sign-in-menu-items.tsx';
import { t } from './translations.ts';

export const signInModule: ConsoleModule = {
  slots: {
    'people.actions': InviteButton,
    'person.menu': SignInMenuItems,
    'workspace.sections': lazy(() => import('./two-step-section.tsx')),
  },
  connections: [
    {
      definition: mailerConnection,
      label: t('mailer'),
      description: t('mailerDescription'),
      icon: Send,
      fields: [
        { name: 'host', label: t('host'), placeholder: t('hostExample') },
        { name: 'port', label: t('port'), type: 'number' },
        {
          name: 'security',
          label: t('encryption'),
          type: 'select',
          options: SMTP_SECURITY_MODES.map((value) => ({ value, label: t(value) })),
        },
        { name: 'senderAddress', label: t('senderAddress'), placeholder: t('senderExample') },
        { name: 'username', label: t('username'), description: t('usernameHint') },
        { name: 'password', label: t('password') },
      ],
    },
  ],
};
