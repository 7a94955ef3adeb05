import { groupBy, uniq } from 'es-toolkit';

import type { Connection } from '../db/connection.ts';
import { selectLiveLeases, type LiveLease } from '../presence/queries.ts';
import { type PushTarget, selectPushTargets } from './push-tokens.ts';

/** How a user can be reached now. An alert takes one route per session: the first that the session has. */
export interface UserRoutes {
  readonly userId: string;
  /** The first route. */
  readonly foregroundSocketIds: readonly string[];
  /** The second route. */
  readonly pushTargets: readonly PushTarget[];
  /** The third route. */
  readonly backgroundSocketIds: readonly string[];
  readonly allSocketIds: readonly string[];
  readonly shownTopics: readonly string[];
  readonly omitSessions: (sessionIds: readonly string[]) => UserRoutes;
}

function listSocketIds(leases: readonly LiveLease[]): string[] {
  return uniq(leases.map((lease) => lease.socketId));
}

function excludeSessions<TRoute extends { readonly sessionId: string }>(
  routes: readonly TRoute[],
  preferredRoutes: readonly { readonly sessionId: string }[],
): TRoute[] {
  return routes.filter((route) => !preferredRoutes.some(({ sessionId }) => sessionId === route.sessionId));
}

function buildRoutes(
  userId: string,
  leases: readonly LiveLease[] = [],
  targets: readonly PushTarget[] = [],
): UserRoutes {
  const foregroundLeases = leases.filter((lease) => lease.isForeground);
  const pushTargets = excludeSessions(targets, foregroundLeases);

  return {
    userId,
    foregroundSocketIds: listSocketIds(foregroundLeases),
    pushTargets,
    backgroundSocketIds: listSocketIds(excludeSessions(leases, [...foregroundLeases, ...pushTargets])),
    allSocketIds: listSocketIds(leases),
    shownTopics: foregroundLeases.flatMap((lease) => lease.shownTopics),
    omitSessions(sessionIds) {
      const sessions = sessionIds.map((sessionId) => ({ sessionId }));
      return buildRoutes(userId, excludeSessions(leases, sessions), excludeSessions(targets, sessions));
    },
  };
}

/** By user id. Leaves out the users who cannot be reached. */
export async function selectUserRoutes(
  connection: Connection,
  userIds: readonly string[],
  now: string,
): Promise<Map<string, UserRoutes>> {
  const [leases, targets] = await Promise.all([
    selectLiveLeases(connection, userIds, now),
    selectPushTargets(connection, userIds, now),
  ]);
  const leasesByUser = groupBy(leases, (lease) => lease.userId);
  const targetsByUser = groupBy(targets, (target) => target.userId);

  return new Map(
    uniq([...leases, ...targets].map(({ userId }) => userId)).map((userId) => [
      userId,
      buildRoutes(userId, leasesByUser[userId], targetsByUser[userId]),
    ]),
  );
}
