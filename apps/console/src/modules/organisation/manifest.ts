import { Blocks, Users } from 'lucide-react';
import { lazy } from 'react';

import type { ConsoleModule } from '#platform/module.ts';

import { t } from './translations.ts';

export const organisationModule: ConsoleModule = {
  pages: [
    { path: 'people', label: t('people'), icon: Users, Component: lazy(() => import('./people-page.tsx')) },
    {
      path: 'modules',
      label: t('modules'),
      icon: Blocks,
      Component: lazy(() => import('./modules-page.tsx')),
    },
  ],
};
