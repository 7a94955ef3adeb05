import { hasLevel } from '@atrium/domain/engine/access';
import { formatPhoneNumber, normalizeAddress } from '@atrium/domain/engine/normalize-address';
import { workspaceKind } from '@atrium/domain/organisation/rows';
import { findUserByAddress } from '@atrium/domain/organisation/user-lookup';

import type { WorkspaceContext } from '#platform/platform';
import { RecordCache } from '#platform/rows/record-cache';

import { t } from './translations.ts';

/** The name that `userId` may see for `number`, or else the formatted number. */
export async function getCallerName(
  { platform, workspaceId }: WorkspaceContext,
  userId: string,
  number: string,
): Promise<string> {
  if (number === '') return t('withheldNumber');

  return platform.database.readSnapshot(workspaceId, async (connection) => {
    const viewer = (await platform.loadViewers(connection, [userId])).get(userId);
    const readableModules = platform.registry.modules.filter(
      ({ name }) => viewer && hasLevel(viewer, name, 'read'),
    );

    return new RecordCache(connection, platform.registry).read((rows) => {
      const { country } = rows.get(workspaceKind, workspaceId);
      const normalize = (address: string): string => normalizeAddress(address, country);
      const owner =
        findUserByAddress(rows, number, normalize) ??
        readableModules.flatMap(
          ({ addressBook }) => addressBook?.findOwner(rows, number, normalize) ?? [],
        )[0];

      return owner?.name ?? formatPhoneNumber(number, country);
    });
  });
}
