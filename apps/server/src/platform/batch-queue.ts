import { getOrCreate } from '@atrium/domain/engine/collections';
import type { Logger } from 'pino';

import { ThrottledTask } from './throttled-task.ts';

const MIN_BATCH_INTERVAL_MS = 50;

/** Processes an item at once when idle. Under load, it processes one batch per workspace and interval. */
export class BatchQueue<TItem = void> {
  private itemsByWorkspace = new Map<string, TItem[]>();
  private readonly task = new ThrottledTask(() => this.processBatches(), MIN_BATCH_INTERVAL_MS);

  constructor(
    private readonly logger: Logger,
    private readonly processBatch: (workspaceId: string, items: TItem[]) => Promise<void>,
  ) {}

  addItem(workspaceId: string, item: TItem): void {
    getOrCreate(this.itemsByWorkspace, workspaceId, () => []).push(item);
    void this.task.requestRun();
  }

  close(): Promise<void> {
    return this.task.close();
  }

  private async processBatches(): Promise<void> {
    const batches = [...this.itemsByWorkspace];
    this.itemsByWorkspace = new Map();

    await Promise.all(
      batches.map(([workspaceId, items]) =>
        this.processBatch(workspaceId, items).catch((error: unknown) => {
          this.logger.error({ err: error, workspaceId }, 'Processing a batch failed');
        }),
      ),
    );
  }
}
