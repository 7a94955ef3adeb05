import { deleteMessages, flagMessages, moveMessages } from '@atrium/domain/mail/commands';
import { mailConnection } from '@atrium/domain/mail/connection';
import { cancelSend, saveDraft } from '@atrium/domain/mail/draft-commands';
import { mailDomain } from '@atrium/domain/mail/module';

import { extendCommand, type StepContext } from '#platform/commands/steps';
import { handleConnection } from '#platform/connections/connection-handler';
import type { ServerModule } from '#platform/module';

import { accountHandlers, accountListeners } from './accounts.ts';
import { folderHandlers } from './folder-handlers.ts';
import { notifyOwnerJob } from './notifications.ts';
import { searchHandler } from './search.ts';
import { deliverMailJob, scheduleDeliveryStep, suspendQueuedMail } from './send.ts';
import { enqueueChanges } from './sync/changes.ts';
import { undoRefusedChangesHandler } from './sync/refusals.ts';
import { startSupervisor } from './sync/supervisor.ts';

function enqueuePush({
  transaction,
  viewer,
  input,
}: StepContext<{ id: string } | { ids: string[] }>): Promise<void> {
  return enqueueChanges(transaction, viewer.userId, 'ids' in input ? input.ids : [input.id]);
}

export const mailModule: ServerModule = {
  domain: mailDomain,
  migrations: new URL('./migrations/', import.meta.url),
  steps: [
    extendCommand(flagMessages, enqueuePush),
    extendCommand(moveMessages, enqueuePush),
    extendCommand(deleteMessages, enqueuePush),
    extendCommand(saveDraft, enqueuePush),
    extendCommand(cancelSend, enqueuePush),
    scheduleDeliveryStep,
  ],
  requests: [...accountHandlers, ...folderHandlers, searchHandler, undoRefusedChangesHandler],
  jobs: [...accountListeners, deliverMailJob, notifyOwnerJob],
  connections: [
    handleConnection(mailConnection, ({ platform, settings }) =>
      platform.ports.mailbox.checkServers(settings),
    ),
  ],
  afterRestore: { recoverWorkspace: suspendQueuedMail },
  start: startSupervisor,
};
