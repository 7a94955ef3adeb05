import { listWorkspaceIds } from '../db/database.ts';
import type { ServerModule } from '../module.ts';
import type { Platform, WorkspaceContext } from '../platform.ts';

export async function maintainModule(context: WorkspaceContext, module: ServerModule): Promise<void> {
  const { database, ports } = context.platform;
  const { pruneTables } = module;

  if (pruneTables) {
    const now = ports.getCurrentTime().toISOString();
    await database.writeTables(context.workspaceId, (connection) => pruneTables(connection, now));
  }
  await module.runMaintenance?.(context);
}

/** A failure in one module or workspace stops no other. */
export async function runMaintenance(platform: Platform, modules: readonly ServerModule[]): Promise<void> {
  for (const workspaceId of await listWorkspaceIds(platform.database)) {
    for (const module of modules) {
      await maintainModule({ platform, workspaceId }, module).catch((error: unknown) => {
        platform.logger.error({ err: error, workspaceId }, 'Maintenance failed');
      });
    }
  }
}
