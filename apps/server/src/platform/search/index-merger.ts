import { sql } from 'kysely';

import type { Foundation } from '../foundation.ts';
import { ThrottledTask } from '../throttled-task.ts';

const MERGE_INTERVAL_MS = 200;

/**
 * New tokens wait in the GIN index's pending list, which every search scans.
 * Merging it in the background keeps it short, and spares a commit the pause of merging a full one.
 */
export function createIndexMerger({ database, logger }: Foundation): ThrottledTask {
  const mergePendingList = (): Promise<unknown> =>
    database.query(sql`select gin_clean_pending_list('search_entries_tokens')`).catch((error: unknown) => {
      logger.error({ err: error }, 'Merging the pending list of the search index failed');
    });

  return new ThrottledTask(mergePendingList, MERGE_INTERVAL_MS);
}
