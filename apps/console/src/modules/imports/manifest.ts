import { lazy } from 'react';

import type { ConsoleModule } from '#platform/module.ts';

export const importsModule: ConsoleModule = {
  slots: { 'people.actions': lazy(() => import('./people-actions.tsx')) },
};
