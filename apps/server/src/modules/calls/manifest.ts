import { sessionEnded } from '@atrium/domain/auth/events';
import { pbxConnection } from '@atrium/domain/calls/connection';
import { callsDomain } from '@atrium/domain/calls/module';
import { forwardRuleKind } from '@atrium/domain/calls/rows';
import { contactKind, favouriteKind } from '@atrium/domain/contacts/rows';
import { roleKind, userKind, workspaceKind } from '@atrium/domain/organisation/rows';
import { doNotDisturbChanged } from '@atrium/domain/presence/events';

import { handleConnection } from '#platform/connections/connection-handler';
import { defineChangeListener, defineListener, type Job } from '#platform/jobs/job';
import type { ServerModule } from '#platform/module';

import { notifyMissedCallJob } from './call-log.ts';
import { callHandlers } from './handlers.ts';
import { startPbxLinks, syncDirectory } from './pbx-links.ts';

const DIRECTORY_KINDS = [workspaceKind, roleKind, userKind, forwardRuleKind, favouriteKind, contactKind];

const directoryJobs = [
  defineChangeListener('calls.syncDirectory', DIRECTORY_KINDS, syncDirectory),
  defineListener('calls.syncDoNotDisturb', doNotDisturbChanged, syncDirectory),
  defineListener('calls.revokeAccounts', sessionEnded, syncDirectory),
].map((job): Job => ({ ...job, service: 'pbx' }));

export const callsModule: ServerModule = {
  domain: callsDomain,
  migrations: new URL('./migrations/', import.meta.url),
  requests: callHandlers,
  jobs: [notifyMissedCallJob, ...directoryJobs],
  connections: [
    handleConnection(pbxConnection, ({ platform, viewer, settings }) =>
      platform.ports.pbx.testSettings(viewer.workspaceId, settings),
    ),
  ],
  start: startPbxLinks,
  // Removes the accounts of sessions that expired.
  runMaintenance: syncDirectory,
};
