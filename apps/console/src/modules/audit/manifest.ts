import { ScrollText } from 'lucide-react';
import { lazy } from 'react';

import type { ConsoleModule } from '#platform/module.ts';

import { t } from './translations.ts';

export const auditModule: ConsoleModule = {
  pages: [
    { path: 'audit', label: t('title'), icon: ScrollText, Component: lazy(() => import('./audit-page.tsx')) },
  ],
};
