import { canRead } from '@atrium/domain/engine/access';
import { getRecordKey } from '@atrium/domain/engine/change-set';
import type { Link } from '@atrium/domain/engine/kind';

import type { WorkspaceConnection } from '../db/database.ts';
import type { Foundation } from '../foundation.ts';
import { selectLinkedRecords } from '../rows/select.ts';

export type LinkAccessCheck = (userId: string, link: Link) => boolean;

/** Loads what is needed to tell whether any of `userIds` may now read any of `links`. */
export async function loadLinkAccess(
  { registry, loadViewers }: Foundation,
  connection: WorkspaceConnection,
  userIds: readonly string[],
  links: readonly Link[],
): Promise<LinkAccessCheck> {
  const [viewers, records] = await Promise.all([
    loadViewers(connection, userIds),
    selectLinkedRecords(connection, registry, links),
  ]);
  const recordsByKey = new Map(records.map((record) => [getRecordKey(record.kind, record.row.id), record]));

  return (userId, { kind, id }) => {
    const viewer = viewers.get(userId);
    const record = recordsByKey.get(getRecordKey(kind, id));
    return (
      viewer !== undefined && record !== undefined && canRead(viewer, registry.getKind(kind).module, record)
    );
  };
}
