import { Columns3 } from 'lucide-react';
import { lazy } from 'react';

import type { ConsoleModule } from '#platform/module.ts';

import { t } from './translations.ts';

export const crmModule: ConsoleModule = {
  pages: [
    {
      path: 'stages',
      label: t('stages'),
      icon: Columns3,
      Component: lazy(() => import('./stages-page.tsx')),
    },
  ],
};
