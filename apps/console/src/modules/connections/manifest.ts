import { Plug } from 'lucide-react';
import { lazy } from 'react';

import type { ConsoleModule } from '#platform/module.ts';

import { t } from './translations.ts';

export const connectionsModule: ConsoleModule = {
  pages: [
    {
      path: 'connections',
      label: t('title'),
      icon: Plug,
      Component: lazy(() => import('./connections-page.tsx')),
    },
  ],
};
