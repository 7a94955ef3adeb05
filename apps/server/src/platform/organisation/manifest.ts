import { createFieldError } from '@atrium/domain/engine/problem';
import { listSwitchableModules } from '@atrium/domain/engine/registry';
import { disableUser, setModuleEnabled, updateWorkspace } from '@atrium/domain/organisation/commands';
import { organisationDomain } from '@atrium/domain/organisation/module';
import { endUserSessions, getServerAddress, listModules } from '@atrium/domain/organisation/requests';

import { revokeSessions } from '../auth/end-sessions.ts';
import { handleRequest } from '../commands/requests.ts';
import { extendCommand } from '../commands/steps.ts';
import type { ServerModule } from '../module.ts';
import { assertKnownRegion } from './region.ts';
import { userImporter } from './user-importer.ts';
import { createUserHandler } from './users.ts';

export const organisationModule: ServerModule = {
  domain: organisationDomain,
  migrations: new URL('./migrations/', import.meta.url),
  importers: [userImporter],
  requests: [
    createUserHandler,
    handleRequest(endUserSessions, async ({ input, runTransaction }) => {
      await runTransaction((transaction) => revokeSessions(transaction, input.id));
      return {};
    }),
    handleRequest(getServerAddress, ({ platform }) => ({ publicUrl: platform.settings.publicUrl })),
    handleRequest(listModules, ({ platform }) => ({ modules: listSwitchableModules(platform.registry) })),
  ],
  steps: [
    extendCommand(disableUser, ({ transaction, input }) => revokeSessions(transaction, input.id)),
    extendCommand(updateWorkspace, ({ input }) => assertKnownRegion(input)),
    extendCommand(setModuleEnabled, ({ platform, input }) => {
      if (!listSwitchableModules(platform.registry).includes(input.module)) {
        throw createFieldError('invalid_input', 'module', `There is no module named ${input.module}.`);
      }
    }),
  ],
};
