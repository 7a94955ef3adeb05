import { chunk, groupBy, sumBy } from 'es-toolkit';

import { runOwnerTransaction, writeStatus } from '../owner.ts';
import type { SyncContext } from './context.ts';
import { type Batch, downloadBatch } from './download.ts';
import type { ListedFolder } from './folders.ts';
import { selectDetachedCopies } from './scan.ts';
import { type Download, storeDownload } from './store.ts';

/** Small, because a batch's transaction holds a lane that other people's mail shares. */
const MESSAGES_PER_BATCH = 25;

function getFailureKey(folder: ListedFolder, uid: number): string {
  return `${folder.id}/${uid}`;
}

/**
 * The newest batch of every folder comes first. The messages of a batch that failed once are fetched one by one,
 * which isolates an unreadable one. After its second failure it is left out.
 */
function planBatches({ fetchFailureCounts }: SyncContext, backlogs: readonly Batch[]): Batch[] {
  function splitBacklog({ folder, uids }: Batch, failureCount: number, batchSize: number): Batch[] {
    const matchingUids = uids.filter(
      (uid) => (fetchFailureCounts.get(getFailureKey(folder, uid)) ?? 0) === failureCount,
    );
    return chunk(matchingUids, batchSize).map((batchUids) => ({ folder, uids: batchUids }));
  }

  const batchesByFolder = backlogs.map((backlog) => splitBacklog(backlog, 0, MESSAGES_PER_BATCH));
  return [
    ...batchesByFolder.flatMap((batches) => batches.slice(0, 1)),
    ...backlogs.flatMap((backlog) => splitBacklog(backlog, 1, 1)),
    ...batchesByFolder.flatMap((batches) => batches.slice(1)),
  ];
}

/** Returns the folders whose whole backlog was stored, or `undefined` after yielding. */
export async function downloadBacklogs(
  context: SyncContext,
  backlogs: readonly Batch[],
  shouldYield: () => boolean,
): Promise<ListedFolder[] | undefined> {
  const { ownerId, fetchFailureCounts } = context;
  const queue = planBatches(context, backlogs);
  const detachedByHash = groupBy(await selectDetachedCopies(context), (copy) => copy.sourceHash);
  const fetchedCounts = new Map<ListedFolder, number>();

  async function downloadNextBatch(): Promise<Download | undefined> {
    const batch = queue.shift();
    if (!batch) return undefined;

    try {
      const result = await downloadBatch(context, batch, detachedByHash);
      fetchedCounts.set(batch.folder, (fetchedCounts.get(batch.folder) ?? 0) + batch.uids.length);
      return result;
    } catch (error) {
      // Dovecot answers an unreadable message by closing the connection, so any failure counts.
      const keys = batch.uids.map((uid) => getFailureKey(batch.folder, uid));
      for (const key of keys) fetchFailureCounts.set(key, (fetchFailureCounts.get(key) ?? 0) + 1);
      throw error;
    }
  }

  function storeBatch(download: Download): Promise<void> {
    const pendingCount = sumBy(queue, ({ uids }) => uids.length);

    return runOwnerTransaction(context, async (transaction) => {
      await storeDownload(transaction, ownerId, download);
      if (pendingCount > 0) await writeStatus(transaction, ownerId, 'syncing', pendingCount);
    });
  }

  let download = await downloadNextBatch();
  while (download) {
    // PostgreSQL indexes one batch while the next is parsed. Both settle first, so neither outlives a failed pass.
    const steps = [
      storeBatch(download),
      shouldYield() ? Promise.resolve(undefined) : downloadNextBatch(),
    ] as const;
    await Promise.allSettled(steps);
    [, download] = await Promise.all(steps);
  }
  if (queue.length > 0) return undefined;

  return backlogs
    .filter(({ folder, uids }) => (fetchedCounts.get(folder) ?? 0) === uids.length)
    .map(({ folder }) => folder);
}
