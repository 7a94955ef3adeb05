import type { ConsoleModule } from '#platform/module.ts';

import { assistantModule } from './modules/assistant/manifest.ts';
import { auditModule } from './modules/audit/manifest.ts';
import { callsModule } from './modules/calls/manifest.ts';
import { connectionsModule } from './modules/connections/manifest.ts';
import { crmModule } from './modules/crm/manifest.ts';
import { customFieldsModule } from './modules/custom-fields/manifest.ts';
import { importsModule } from './modules/imports/manifest.ts';
import { mailModule } from './modules/mail/manifest.ts';
import { meetingsModule } from './modules/meetings/manifest.ts';
import { organisationModule } from './modules/organisation/manifest.ts';
import { signInModule } from './modules/sign-in/manifest.ts';

/** In the order of the navigation. */
export const consoleModules: readonly ConsoleModule[] = [
  organisationModule,
  importsModule,
  signInModule,
  mailModule,
  customFieldsModule,
  crmModule,
  meetingsModule,
  assistantModule,
  callsModule,
  connectionsModule,
  auditModule,
];
