import { sessionEnded } from '@atrium/domain/auth/events';
import { notificationsDomain } from '@atrium/domain/notifications/module';
import { topicShown } from '@atrium/domain/presence/events';

import { defineListener } from '../jobs/job.ts';
import type { ServerModule } from '../module.ts';
import { dismissNotifications } from './dismiss-notifications.ts';
import { notificationHandlers } from './handlers.ts';
import { checkReceiptsJob, sendPushesJob } from './push-jobs.ts';
import { deletePushTokens } from './push-tokens.ts';
import { pruneUnreadTopics } from './unread-topics.ts';

const deleteTokensListener = defineListener(
  'pushToken.delete',
  sessionEnded,
  ({ platform, workspaceId }, sessions) => {
    const sessionIds = sessions.map((session) => session.sessionId);
    return platform.database.writeTables(workspaceId, (connection) =>
      deletePushTokens(connection, 'session_id', sessionIds),
    );
  },
);

export const notifyModule: ServerModule = {
  domain: notificationsDomain,
  migrations: new URL('./migrations/', import.meta.url),
  requests: notificationHandlers,
  afterRestore: { discardedJobs: [sendPushesJob] },
  jobs: [
    sendPushesJob,
    checkReceiptsJob,
    deleteTokensListener,
    defineListener('notification.dismiss', topicShown, dismissNotifications),
  ],
  pruneTables: pruneUnreadTopics,
};
