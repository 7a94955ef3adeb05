import { parseTopic } from '@atrium/domain/notifications/alert';
import {
  dismissTopic,
  getPushConfiguration,
  listUnreadTopics,
  registerPushToken,
} from '@atrium/domain/notifications/requests';
import { partition } from 'es-toolkit';

import { handleRequest, type RequestContext, type RequestHandler } from '../commands/requests.ts';
import { loadLinkAccess } from './access.ts';
import { dismissNotifications } from './dismiss-notifications.ts';
import { storePushToken } from './push-tokens.ts';
import { selectUnreadTopics } from './unread-topics.ts';

async function dismissCallerTopics(
  { platform, identity }: RequestContext,
  topics: readonly string[],
): Promise<void> {
  if (topics.length === 0) return;

  const { workspaceId, userId } = identity;
  const shownAt = platform.ports.getCurrentTime().toISOString();
  await dismissNotifications(
    { platform, workspaceId },
    topics.map((topic) => ({ userId, topic, shownAt })),
  );
}

/** Also dismisses the topics that the caller can no longer open, which would otherwise stay on the app icon. */
const listUnreadTopicsHandler = handleRequest(listUnreadTopics, async (context) => {
  const { platform } = context;
  const { workspaceId, userId } = context.identity;

  const [readableTopics, lostTopics] = await platform.database.readSnapshot(
    workspaceId,
    async (connection) => {
      const topics = (await selectUnreadTopics(connection, [userId])).get(userId) ?? [];
      const canReadLink = await loadLinkAccess(platform, connection, [userId], topics.map(parseTopic));
      return partition(topics, (topic) => canReadLink(userId, parseTopic(topic)));
    },
  );

  await dismissCallerTopics(context, lostTopics);
  return { topics: readableTopics };
});

export const notificationHandlers: readonly RequestHandler[] = [
  listUnreadTopicsHandler,
  handleRequest(dismissTopic, async (context) => {
    await dismissCallerTopics(context, [context.input.topic]);
    return {};
  }),
  handleRequest(getPushConfiguration, ({ platform }) => platform.ports.push.configuration),
  handleRequest(registerPushToken, async ({ identity, input, runTransaction }) => {
    await runTransaction((transaction) => storePushToken(transaction, identity, input.token));
    return {};
  }),
];
