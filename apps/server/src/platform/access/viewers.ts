import { getUserKey, listAdminKeys, type Viewer, WORKSPACE_KEY } from '@atrium/domain/engine/access';
import type { Registry } from '@atrium/domain/engine/registry';
import { computeRights } from '@atrium/domain/organisation/roles';
import type { Role, User, Workspace } from '@atrium/domain/organisation/rows';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

import { queryBuilder } from '../db/connection.ts';
import type { WorkspaceConnection } from '../db/database.ts';

declare module '../db/tables.ts' {
  interface Tables {
    workspaces: RowTable<Workspace>;
    roles: RowTable<Role>;
    users: RowTable<User>;
  }
}

const MAX_CACHED_KEY_COUNT = 2_000_000;

/**
 * Loads the current access of users, by id. Disabled and unknown users are left out.
 * In a transaction, call it before flushing a change to a user, a role or the workspace.
 */
export type ViewerLoader = (
  connection: WorkspaceConnection,
  userIds: readonly string[],
) => Promise<Map<string, Viewer>>;

interface CachedViewer {
  readonly version: string;
  readonly viewer: Viewer;
}

async function selectViewers(
  connection: WorkspaceConnection,
  registry: Registry,
  userIds: readonly string[],
): Promise<Viewer[]> {
  const [[workspace], roles, users] = await Promise.all([
    connection.query(queryBuilder.selectFrom('workspaces').select('enabledModules')),
    connection.query(queryBuilder.selectFrom('roles').selectAll()),
    connection.query(sql<{ id: string; roleIds: string[]; keys: string[] }>`
      select id, role_ids, to_json(array(select key from access_keys where user_id = users.id)) as keys
      from users where id = any(${userIds}) and not is_disabled`),
  ]);

  return users.map((user) => {
    const userRoles = roles.filter((role) => user.roleIds.includes(role.id));
    const rights = computeRights(registry.modules, workspace?.enabledModules ?? [], userRoles);
    const keys = new Set([WORKSPACE_KEY, getUserKey(user.id), ...listAdminKeys(rights), ...user.keys]);

    return { userId: user.id, workspaceId: connection.workspaceId, keys, rights };
  });
}

export function createViewerLoader(registry: Registry): ViewerLoader {
  const cache = new LRUCache<string, CachedViewer>({
    maxSize: MAX_CACHED_KEY_COUNT,
    sizeCalculation: ({ viewer }) => viewer.keys.size,
  });

  return async (connection, userIds) => {
    const versionRows = await connection.query(sql<{ subject: string; version: number }>`
      select subject, version from access_versions where subject = any(${[WORKSPACE_KEY, ...userIds.map(getUserKey)]})`);
    const versions = new Map(versionRows.map(({ subject, version }) => [subject, version]));
    const getVersion = (userId: string): string =>
      [connection.workspaceId, versions.get(WORKSPACE_KEY), versions.get(getUserKey(userId))].join('/');

    const viewers = new Map<string, Viewer>();
    for (const userId of userIds) {
      const cached = cache.get(userId);
      if (cached?.version === getVersion(userId)) viewers.set(userId, cached.viewer);
    }

    const uncachedIds = userIds.filter((userId) => !viewers.has(userId));
    if (uncachedIds.length === 0) return viewers;

    for (const viewer of await selectViewers(connection, registry, uncachedIds)) {
      cache.set(viewer.userId, { version: getVersion(viewer.userId), viewer });
      viewers.set(viewer.userId, viewer);
    }
    return viewers;
  };
}
