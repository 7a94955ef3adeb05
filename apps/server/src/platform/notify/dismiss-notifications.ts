import { NOTIFICATIONS } from '@atrium/domain/notifications/rows';
import { dismissalSignal } from '@atrium/domain/notifications/signals';
import { chunk, groupBy } from 'es-toolkit';

import type { WorkspaceContext } from '../platform.ts';
import type { Transaction } from '../rows/transaction.ts';
import { enqueuePushes } from './push-jobs.ts';
import { markTopicsRead, selectUnreadTopics, type ShownTopic } from './unread-topics.ts';
import { selectUserRoutes, type UserRoutes } from './user-routes.ts';

/** Keeps a dismissal within the 4,096 bytes of a push message. */
const MAX_TOPICS_PER_DISMISSAL = 40;

interface Dismissal {
  readonly routes: UserRoutes;
  readonly topics: string[];
  readonly badgeCount: number;
}

async function storeDismissals(
  transaction: Transaction,
  shownTopics: readonly ShownTopic[],
): Promise<Dismissal[]> {
  const readTopicsByUser = groupBy(await markTopicsRead(transaction, shownTopics), ({ userId }) => userId);
  const userIds = Object.keys(readTopicsByUser);
  if (userIds.length === 0) return [];

  const [routesByUser, unreadTopicsByUser] = await Promise.all([
    selectUserRoutes(transaction, userIds, transaction.now),
    selectUnreadTopics(transaction, userIds),
  ]);
  const dismissals = [...routesByUser].flatMap(([userId, routes]) => {
    const readTopics = readTopicsByUser[userId]?.map(({ topic }) => topic) ?? [];
    const badgeCount = unreadTopicsByUser.get(userId)?.length ?? 0;
    return chunk(readTopics, MAX_TOPICS_PER_DISMISSAL).map((topics) => ({ routes, topics, badgeCount }));
  });

  // Browsers cancel a subscription whose pushes show nothing, so only phones get these.
  const pushes = dismissals.flatMap(({ routes, topics }) =>
    routes.pushTargets
      .filter(({ token }) => token.service === 'expo')
      .map((target) => ({ target, content: { type: 'dismissal' as const, topics } })),
  );
  enqueuePushes(transaction, pushes);
  return dismissals;
}

/** Removes the topics' notifications from all their users' devices, and lowers the count on the app icon. */
export async function dismissNotifications(
  { platform, workspaceId }: WorkspaceContext,
  shownTopics: readonly ShownTopic[],
): Promise<void> {
  const dismissals = await platform.runTransaction({ workspaceId, module: NOTIFICATIONS }, (transaction) =>
    storeDismissals(transaction, shownTopics),
  );

  await platform.activity.sendSignals(
    dismissalSignal,
    dismissals.map(({ routes, ...payload }) => ({ socketIds: routes.allSocketIds, payload })),
  );
}
