import type { ConnectionDefinition } from '@atrium/domain/connections/definition';
import { writeConnection } from '@atrium/server/platform/connections/store';
import type { Platform } from '@atrium/server/platform/platform';

/** Stores `settings` with the defaults of `definition`, without an administrator's session. */
export function storeConnection(
  platform: Platform,
  workspaceId: string,
  definition: ConnectionDefinition,
  settings: object,
): Promise<void> {
  return platform.database.writeTables(workspaceId, (transaction) =>
    writeConnection(platform, transaction, definition, definition.settings.parse(settings)),
  );
}
