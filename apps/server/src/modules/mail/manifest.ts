import { deleteMessages, flagMessages, moveMessages } from '@atrium/domain/mail/commands';
import { mailConnection } from '@atrium/domain/mail/connection';
import { cancelSend, saveDraft } from '@atrium/domain/mail/draft-commands';
import { mailDomain } from '@atrium/domain/mail/module';

import { extendCommand, type StepContext } from '#platform/commands/steps';
import { handleConnection } from '#platform/connections/handler';
import type { ServerModule } from '#platform/module';

import { accountHandlers, accountListeners } from './accounts.ts';
import { folderHandlers } from './folder-handlers.ts';
import { notifyOwner } from './notifications.ts';
import { searchHandler } from './search.ts';
import { deliverMail, scheduleDelivery, withholdQueuedMail } from './send.ts';
import { queueChanges } from './sync/changes.ts';
import { undoRefusedChangesHandler } from './sync/refusals.ts';
import { startSupervisor } from './sync/supervisor.ts';

function queuePush({
  transaction,
  viewer,
  input,
}: StepContext<{ id: string } | { ids: string[] }>): Promise<void> {
  return queueChanges(transaction, viewer.userId, 'ids' in input ? input.ids : [input.id]);
}

export const mailModule: ServerModule = {
  domain: mailDomain,
  migrations: new URL('./migrations/', import.meta.url),
  steps: [
    extendCommand(flagMessages, queuePush),
    extendCommand(moveMessages, queuePush),
    extendCommand(deleteMessages, queuePush),
    extendCommand(saveDraft, queuePush),
    extendCommand(cancelSend, queuePush),
    scheduleDelivery,
  ],
  requests: [...accountHandlers, ...folderHandlers, searchHandler, undoRefusedChangesHandler],
  jobs: [...accountListeners, deliverMail, notifyOwner],
  connections: [
    handleConnection(mailConnection, ({ platform, settings }) =>
      platform.ports.mailbox.checkServers(settings),
    ),
  ],
  afterRestore: { recoverWorkspace: withholdQueuedMail },
  start: startSupervisor,
};
