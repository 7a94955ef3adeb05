import type { Link } from '@atrium/domain/engine/kind';
import { truncateText } from '@atrium/domain/engine/text';
import { type Alert, formatTopic } from '@atrium/domain/notifications/alert';
import { type Recipient, shouldAlert } from '@atrium/domain/notifications/decision';
import { NOTIFICATIONS, notificationSettingKind } from '@atrium/domain/notifications/rows';
import { alertSignal } from '@atrium/domain/notifications/signals';

import type { WorkspaceConnection } from '../db/database.ts';
import type { Platform, WorkspaceContext } from '../platform.ts';
import { selectDoNotDisturbUserIds } from '../presence/queries.ts';
import { selectRecordsByField } from '../rows/select.ts';
import { loadLinkAccess } from './access.ts';
import { enqueuePushes } from './push-jobs.ts';
import { markTopicsUnread } from './unread-topics.ts';
import { selectUserRoutes, type UserRoutes } from './user-routes.ts';

/** An Expo message holds both twice, at up to six bytes per code unit, and must stay within 4,096 bytes. */
const MAX_TITLE_LENGTH = 80;
const MAX_TEXT_LENGTH = 200;

export interface Notification {
  /** The row that a tap opens. Only its current readers are alerted, and its module's toggle applies. */
  readonly link: Link;
  /** The row whose screen shows `link`, such as a message's conversation. Defaults to `link`. */
  readonly topic?: Link;
  readonly title: string;
  readonly text: string;
  readonly recipients: readonly Recipient[];
  readonly reminderAt?: string;
  /** Sessions whose device shows this notification by itself. */
  readonly excludedSessionIds?: readonly string[];
}

interface Delivery {
  readonly alert: Alert;
  readonly routes: readonly UserRoutes[];
}

function buildAlert({ link, topic = link, title, text, reminderAt }: Notification): Alert {
  return {
    link: { kind: link.kind, id: link.id },
    topic: formatTopic(topic),
    title: truncateText(title, MAX_TITLE_LENGTH),
    text: truncateText(text, MAX_TEXT_LENGTH),
    reminderAt,
  };
}

/** Keeps the candidates with a recipient who can be reached and does not have the topic on screen. */
export async function selectReachable<TCandidate extends Pick<Notification, 'link' | 'topic' | 'recipients'>>(
  connection: WorkspaceConnection,
  candidates: readonly TCandidate[],
  now: string,
): Promise<{ reachable: TCandidate[]; routesByUser: Map<string, UserRoutes> }> {
  const userIds = new Set(candidates.flatMap(({ recipients }) => recipients.map(({ userId }) => userId)));
  const routesByUser = await selectUserRoutes(connection, [...userIds], now);

  const reachable = candidates.filter(({ link, topic = link, recipients }) => {
    const topicName = formatTopic(topic);
    return recipients.some(
      ({ userId }) => routesByUser.get(userId)?.shownTopics.includes(topicName) === false,
    );
  });
  return { reachable, routesByUser };
}

async function planDeliveries(
  platform: Platform,
  connection: WorkspaceConnection,
  notifications: readonly Notification[],
  now: string,
): Promise<Delivery[]> {
  const { reachable, routesByUser } = await selectReachable(connection, notifications, now);
  if (reachable.length === 0) return [];

  const userIds = [...routesByUser.keys()];
  const links = reachable.map((notification) => notification.link);
  const [canReadLink, doNotDisturbIds, settings] = await Promise.all([
    loadLinkAccess(platform, connection, userIds, links),
    selectDoNotDisturbUserIds(connection, userIds),
    selectRecordsByField(connection, notificationSettingKind, 'id', userIds),
  ]);
  const disabledModulesByUser = new Map(settings.map(({ row }) => [row.id, row.disabledModules]));

  return reachable.map((notification) => {
    const alert = buildAlert(notification);
    const subject = { module: platform.registry.getKind(alert.link.kind).module, topic: alert.topic };

    const routes = notification.recipients.flatMap((recipient) => {
      const { userId } = recipient;
      const userRoutes = routesByUser.get(userId);
      if (!userRoutes || !canReadLink(userId, alert.link)) return [];

      const state = {
        isDoNotDisturb: doNotDisturbIds.has(userId),
        disabledModules: disabledModulesByUser.get(userId) ?? [],
        shownTopics: userRoutes.shownTopics,
      };
      return shouldAlert(subject, recipient, state) ? userRoutes : [];
    });
    const { excludedSessionIds } = notification;
    return {
      alert,
      routes: [...new Set(routes)].map((user) =>
        excludedSessionIds ? user.omitSessions(excludedSessionIds) : user,
      ),
    };
  });
}

/** Records the alerts that go to a device's tray, and enqueues those that need a push service. */
async function storeSystemAlerts(
  { platform, workspaceId }: WorkspaceContext,
  deliveries: readonly Delivery[],
  now: string,
): Promise<void> {
  const unreadTopics = deliveries.flatMap(({ alert, routes }) =>
    routes
      .filter((user) => user.pushTargets.length + user.backgroundSocketIds.length > 0)
      .map(({ userId }) => ({ userId, topic: alert.topic })),
  );
  if (unreadTopics.length === 0) return;

  const pushes = deliveries.flatMap(({ alert, routes }) =>
    routes
      .flatMap((user) => user.pushTargets)
      .map((target) => ({ target, content: { type: 'alert' as const, alert } })),
  );
  await platform.runTransaction({ workspaceId, module: NOTIFICATIONS }, async (transaction) => {
    await markTopicsUnread(transaction, unreadTopics, now);
    enqueuePushes(transaction, pushes);
  });
}

/** Alerts those recipients who may read the link and want to be told. The query count does not grow with the batch. */
export async function sendNotifications(
  { platform, workspaceId }: WorkspaceContext,
  notifications: readonly Notification[],
): Promise<void> {
  if (notifications.every(({ recipients }) => recipients.length === 0)) return;

  const now = platform.ports.getCurrentTime().toISOString();
  const deliveries = await platform.database.readSnapshot(workspaceId, (connection) =>
    planDeliveries(platform, connection, notifications, now),
  );

  await storeSystemAlerts({ platform, workspaceId }, deliveries, now);
  await platform.activity.sendSignals(
    alertSignal,
    deliveries.flatMap(({ alert, routes }) => [
      {
        socketIds: routes.flatMap((user) => [...user.foregroundSocketIds]),
        payload: { alert, display: 'app' as const },
      },
      {
        socketIds: routes.flatMap((user) => [...user.backgroundSocketIds]),
        payload: { alert, display: 'system' as const },
      },
    ]),
  );
}
