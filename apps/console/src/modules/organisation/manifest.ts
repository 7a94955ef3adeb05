import { Blocks, Building2, Network, ShieldCheck, Users } from 'lucide-react';
import { lazy } from 'react';

import type { ConsoleModule } from '#platform/module.ts';

import { t } from './translations.ts';

export const organisationModule: ConsoleModule = {
  pages: [
    { path: 'people', label: t('people'), icon: Users, Component: lazy(() => import('./people-page.tsx')) },
    { path: 'teams', label: t('teams'), icon: Network, Component: lazy(() => import('./teams-page.tsx')) },
    {
      path: 'roles',
      label: t('roles'),
      icon: ShieldCheck,
      Component: lazy(() => import('./roles-page.tsx')),
    },
    {
      path: 'modules',
      label: t('modules'),
      icon: Blocks,
      Component: lazy(() => import('./modules-page.tsx')),
    },
    {
      path: 'workspace',
      label: t('workspace'),
      icon: Building2,
      Component: lazy(() => import('./workspace-page.tsx')),
    },
  ],
};
