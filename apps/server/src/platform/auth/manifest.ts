import { disableUser } from '@atrium/domain/organisation/commands';

import { extendCommand } from '../commands/steps.ts';
import type { ServerModule } from '../module.ts';
import { accountHandlers } from './account-handlers.ts';
import { adminHandlers } from './admin-handlers.ts';
import { expireAllSessions } from './end-sessions.ts';
import { deleteAllLinkCodes, deleteLinkCodes } from './link-codes.ts';
import { sendInvitationJob, sendPasswordResetJob } from './link-mail.ts';
import { registerSessionRoutes } from './routes.ts';
import { pruneSessions } from './sessions.ts';

export const authModule: ServerModule = {
  migrations: new URL('./migrations/', import.meta.url),
  requests: [...accountHandlers, ...adminHandlers],
  steps: [extendCommand(disableUser, ({ transaction, input }) => deleteLinkCodes(transaction, [input.id]))],
  jobs: [sendInvitationJob, sendPasswordResetJob],
  afterRestore: {
    discardedJobs: [sendInvitationJob, sendPasswordResetJob],
    // Any session may have been revoked, and any link used, since the backup.
    recoverWorkspace: ({ platform, workspaceId }) =>
      platform.runTransaction({ workspaceId, module: 'sessions' }, async (transaction) => {
        await expireAllSessions(transaction);
        await deleteAllLinkCodes(transaction);
      }),
  },
  registerRoutes: registerSessionRoutes,
  pruneTables: pruneSessions,
};
