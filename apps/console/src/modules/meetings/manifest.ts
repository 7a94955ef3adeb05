import { mediaServerConnection } from '@atrium/domain/meetings/connection';
import { Video } from 'lucide-react';

import type { ConsoleModule } from '#platform/module.ts';

import { t } from './translations.ts';

export const meetingsModule: ConsoleModule = {
  connections: [
    {
      definition: mediaServerConnection,
      label: t('title'),
      description: t('description'),
      icon: Video,
      fields: [
        { name: 'url', label: t('url'), placeholder: t('urlExample') },
        { name: 'apiSecret', label: t('apiSecret') },
        {
          name: 'turnUrls',
          label: t('turnUrls'),
          placeholder: t('turnUrlsExample'),
          description: t('turnUrlsHint'),
        },
        { name: 'turnSecret', label: t('turnSecret') },
      ],
    },
  ],
};
