import { ListPlus } from 'lucide-react';
import { lazy } from 'react';

import type { ConsoleModule } from '#platform/module.ts';

import { t } from './translations.ts';

export const customFieldsModule: ConsoleModule = {
  pages: [
    {
      path: 'custom-fields',
      label: t('title'),
      icon: ListPlus,
      Component: lazy(() => import('./custom-fields-page.tsx')),
    },
  ],
};
