import type { Viewer } from '@atrium/domain/engine/access';
import { getRecordKey } from '@atrium/domain/engine/change-set';
import type { Link } from '@atrium/domain/engine/kind';
import type { Registry } from '@atrium/domain/engine/registry';
import { truncateText } from '@atrium/domain/engine/text';
import type { ResolvedLink } from '@atrium/domain/search/requests';

import type { Connection } from '../db/connection.ts';
import { selectReadableRecords } from '../rows/select.ts';

const MAX_TITLE_LENGTH = 200;

/** Keeps the order of `links`, and leaves out those that `viewer` may not read. */
export async function resolveLinksFor(
  connection: Connection,
  registry: Registry,
  viewer: Viewer,
  links: readonly Link[],
): Promise<ResolvedLink[]> {
  const records = await selectReadableRecords(connection, registry, viewer, links);
  const rowsByKey = new Map(records.map(({ kind, row }) => [getRecordKey(kind, row.id), row]));

  return links.flatMap(({ kind, id }) => {
    const row = rowsByKey.get(getRecordKey(kind, id));
    const text = row && registry.getKind(kind).getSearchText?.(row);
    return text ? { kind, id, title: truncateText(text.title, MAX_TITLE_LENGTH) } : [];
  });
}
