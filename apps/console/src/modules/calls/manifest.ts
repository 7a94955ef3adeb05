import { pbxConnection } from '@atrium/domain/calls/connection';
import { Phone } from 'lucide-react';

import type { ConsoleModule } from '#platform/module.ts';

import { t } from './translations.ts';

export const callsModule: ConsoleModule = {
  connections: [
    {
      definition: pbxConnection,
      label: t('title'),
      description: t('description'),
      icon: Phone,
      fields: [
        {
          name: 'webSocketUrl',
          label: t('webSocketUrl'),
          description: t('webSocketUrlHint'),
          placeholder: t('webSocketUrlExample'),
        },
        { name: 'ariUrl', label: t('ariUrl'), description: t('ariUrlHint'), placeholder: t('ariUrlExample') },
        { name: 'amiPort', label: t('amiPort'), description: t('amiPortHint'), type: 'number' },
        { name: 'username', label: t('username') },
        { name: 'password', label: t('password') },
        { name: 'trunk', label: t('trunk'), description: t('trunkHint') },
        { name: 'emergencyNumbers', label: t('emergencyNumbers'), description: t('emergencyNumbersHint') },
        { name: 'ringSeconds', label: t('ringSeconds'), description: t('ringSecondsHint'), type: 'number' },
        { name: 'stunUrl', label: t('stunUrl') },
        { name: 'turnUrl', label: t('turnUrl'), description: t('turnUrlHint') },
        { name: 'turnSecret', label: t('turnSecret') },
        { name: 'isVideoEnabled', label: t('isVideoEnabled'), type: 'switch' },
      ],
    },
  ],
};
