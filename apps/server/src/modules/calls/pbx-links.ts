import { pbxConnection } from '@atrium/domain/calls/connection';
import { isEqual } from 'es-toolkit';
import pLimit from 'p-limit';

import { readConnection, subscribeToConnection } from '#platform/connections/store';
import { listWorkspaceIds } from '#platform/db/database';
import type { Stop } from '#platform/module';
import type { Platform, WorkspaceContext } from '#platform/platform';

import { signalPbxChange, PbxLink } from './pbx-link.ts';

const linksByPlatform = new WeakMap<Platform, Map<string, PbxLink>>();

export function findPbxLink(platform: Platform, workspaceId: string): PbxLink | undefined {
  return linksByPlatform.get(platform)?.get(workspaceId);
}

/** Does nothing while the PBX is unreachable, because connecting writes the directory too. */
export async function syncDirectory({ platform, workspaceId }: WorkspaceContext): Promise<void> {
  const link = findPbxLink(platform, workspaceId);
  if (link?.isConnected) await link.syncDirectory();
}

/** Keeps a link open for each workspace that has PBX settings. */
export async function startPbxLinks(platform: Platform): Promise<Stop> {
  const links = new Map<string, PbxLink>();
  const enqueue = pLimit(1);
  linksByPlatform.set(platform, links);

  async function reloadLink(workspaceId: string): Promise<void> {
    if (!linksByPlatform.has(platform)) return;

    const settings = await readConnection(platform, workspaceId, pbxConnection);
    const previousLink = links.get(workspaceId);
    if (isEqual(settings, previousLink?.settings)) return;

    await previousLink?.close();
    if (settings) {
      links.set(workspaceId, new PbxLink({ platform, workspaceId }, settings));
    } else {
      links.delete(workspaceId);
      await signalPbxChange({ platform, workspaceId });
    }
  }

  subscribeToConnection(platform, pbxConnection, (workspaceId) => {
    enqueue(reloadLink, workspaceId).catch((error: unknown) =>
      platform.logger.error({ err: error, workspaceId }, 'Cannot reload the PBX settings'),
    );
  });
  for (const workspaceId of await listWorkspaceIds(platform.database)) await enqueue(reloadLink, workspaceId);

  return async () => {
    linksByPlatform.delete(platform);
    await enqueue(() => Promise.all([...links.values()].map((link) => link.close())));
  };
}
