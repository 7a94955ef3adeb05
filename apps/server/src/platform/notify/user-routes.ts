import { getOrCreate } from '@atrium/domain/engine/collections';

import type { Connection } from '../db/connection.ts';
import { selectLiveLeases } from '../presence/queries.ts';

/** How a user's sessions can be reached now. Each session has one route. */
export interface UserRoutes {
  readonly foregroundSocketIds: Set<string>;
  readonly backgroundSocketIds: Set<string>;
  readonly shownTopics: string[];
}

/** Leaves out the users who cannot be reached. */
export async function selectUserRoutes(
  connection: Connection,
  userIds: readonly string[],
  now: string,
): Promise<Map<string, UserRoutes>> {
  const leases = await selectLiveLeases(connection, userIds, now);
  const routesByUser = new Map<string, UserRoutes>();
  const getRoutes = (userId: string): UserRoutes =>
    getOrCreate(routesByUser, userId, () => ({
      foregroundSocketIds: new Set<string>(),
      backgroundSocketIds: new Set<string>(),
      shownTopics: [],
    }));

  const routedSessionIds = new Set<string>();
  for (const { userId, sessionId, socketId, shownTopics } of leases.filter((lease) => lease.isForeground)) {
    getRoutes(userId).foregroundSocketIds.add(socketId);
    getRoutes(userId).shownTopics.push(...shownTopics);
    routedSessionIds.add(sessionId);
  }
  for (const { userId, sessionId, socketId } of leases) {
    if (!routedSessionIds.has(sessionId)) getRoutes(userId).backgroundSocketIds.add(socketId);
  }
  return routesByUser;
}
