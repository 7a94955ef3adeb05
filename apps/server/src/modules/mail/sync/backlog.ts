import { chunk, groupBy, noop, sumBy } from 'es-toolkit';

import { settleAll } from '#platform/settle';

import { runOwnerTransaction, writeStatus } from '../owner.ts';
import type { SyncContext } from './context.ts';
import {
  type Batch,
  fetchSourceGroups,
  MAX_INLINE_MESSAGE_COUNT,
  prepareDownload,
  type SourceGroup,
} from './download.ts';
import type { ListedFolder } from './folders.ts';
import { selectDetachedCopies } from './scan.ts';
import { storeDownload } from './store.ts';

/** Small, because a batch's transaction holds a lane that other people's mail shares. */
const MESSAGES_PER_BATCH = 50;
/** Fetching pauses while more than this waits to be parsed or stored. */
const MAX_PENDING_GROUP_COUNT = 3;
const MAX_PENDING_BYTES = 24_000_000;

interface PendingGroup {
  readonly byteCount: number;
  /** Settles once this group and all earlier ones have. */
  readonly completion: Promise<void>;
}

function getFailureKey(folder: ListedFolder, uid: number): string {
  return `${folder.id}/${uid}`;
}

/** Dovecot answers an unreadable message by closing the connection, so any failure counts. */
function recordFailure({ fetchFailureCounts }: SyncContext, { folder, uids }: Batch): void {
  const keys = uids.map((uid) => getFailureKey(folder, uid));
  for (const key of keys) fetchFailureCounts.set(key, (fetchFailureCounts.get(key) ?? 0) + 1);
}

/**
 * The newest screenful of every folder comes first. The messages of a batch that failed once are fetched
 * one by one, which isolates an unreadable one. After its second failure it is left out.
 */
function planBatches({ fetchFailureCounts }: SyncContext, backlogs: readonly Batch[]): Batch[] {
  const listUids = ({ folder, uids }: Batch, failureCount: number): number[] =>
    uids.filter((uid) => (fetchFailureCounts.get(getFailureKey(folder, uid)) ?? 0) === failureCount);

  const splitBacklogs = (batchSize: number, selectUids: (backlog: Batch) => number[]): Batch[] =>
    backlogs.flatMap((backlog) =>
      chunk(selectUids(backlog), batchSize).map((uids) => ({ ...backlog, uids })),
    );

  return [
    ...splitBacklogs(MESSAGES_PER_BATCH, (backlog) =>
      listUids(backlog, 0).slice(0, MAX_INLINE_MESSAGE_COUNT),
    ),
    ...splitBacklogs(1, (backlog) => listUids(backlog, 1)),
    ...splitBacklogs(MESSAGES_PER_BATCH, (backlog) => listUids(backlog, 0).slice(MAX_INLINE_MESSAGE_COUNT)),
  ];
}

async function* fetchBatch(context: SyncContext, batch: Batch): AsyncGenerator<SourceGroup> {
  try {
    yield* fetchSourceGroups(context, batch);
  } catch (error) {
    recordFailure(context, batch);
    throw error;
  }
}

function exceedsLimits(pendingGroups: readonly PendingGroup[]): boolean {
  return (
    pendingGroups.length > MAX_PENDING_GROUP_COUNT ||
    sumBy(pendingGroups, ({ byteCount }) => byteCount) > MAX_PENDING_BYTES
  );
}

/**
 * Fetches, parses and stores different batches at the same time, and commits them in order.
 * Returns the folders whose whole backlog was stored, or `undefined` after yielding.
 */
export async function downloadBacklogs(
  context: SyncContext,
  backlogs: readonly Batch[],
  shouldYield: () => boolean,
): Promise<ListedFolder[] | undefined> {
  const { ownerId } = context;
  const queue = planBatches(context, backlogs);
  const detachedByHash = groupBy(await selectDetachedCopies(context), (copy) => copy.sourceHash);
  const fetchedCounts = new Map<ListedFolder, number>();
  const pendingGroups: PendingGroup[] = [];

  async function storeGroup(group: SourceGroup, previousGroup: PendingGroup | undefined): Promise<void> {
    const pendingCount = sumBy(queue, ({ uids }) => uids.length);
    const preparation = prepareDownload(context, group, detachedByHash).catch((error: unknown) => {
      recordFailure(context, { folder: group.folder, uids: group.remotes.map(({ uid }) => uid) });
      throw error;
    });
    const [download] = await settleAll([preparation, previousGroup?.completion]);

    await runOwnerTransaction(context, async (transaction) => {
      await storeDownload(transaction, ownerId, download);
      if (pendingCount > 0) await writeStatus(transaction, ownerId, 'syncing', pendingCount);
    });
  }

  try {
    for (let batch = queue.shift(); batch; batch = shouldYield() ? undefined : queue.shift()) {
      for await (const group of fetchBatch(context, batch)) {
        const completion = storeGroup(group, pendingGroups.at(-1));
        // It is awaited later, and until then a rejection would count as unhandled.
        completion.catch(noop);
        pendingGroups.push({ completion, byteCount: group.byteCount });
        while (exceedsLimits(pendingGroups)) await pendingGroups.shift()?.completion;
      }
      fetchedCounts.set(batch.folder, (fetchedCounts.get(batch.folder) ?? 0) + batch.uids.length);
      // Someone may be waiting for this screenful, so later batches do not compete with it.
      if (batch.uids.length <= MAX_INLINE_MESSAGE_COUNT) await pendingGroups.at(-1)?.completion;
    }
  } finally {
    await pendingGroups.at(-1)?.completion;
  }
  if (queue.length > 0) return undefined;

  return backlogs
    .filter(({ folder, uids }) => (fetchedCounts.get(folder) ?? 0) === uids.length)
    .map(({ folder }) => folder);
}
