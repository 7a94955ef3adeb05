import type { ConsoleModule } from '#platform/module.ts';

import { organisationModule } from './modules/organisation/manifest.ts';

/** In the order of the navigation. */
export const consoleModules: readonly ConsoleModule[] = [organisationModule];
