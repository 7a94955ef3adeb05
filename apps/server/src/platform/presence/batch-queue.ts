import { setTimeout } from 'node:timers/promises';

import { getOrCreate } from '@atrium/domain/engine/collections';
import type { Logger } from 'pino';

const MIN_BATCH_INTERVAL_MS = 50;

/** Processes an item at once when idle. Under load, it processes one batch per workspace and interval. */
export class BatchQueue<TItem> {
  private itemsByWorkspace = new Map<string, TItem[]>();
  private draining: Promise<void> | undefined;
  private isClosed = false;

  constructor(
    private readonly logger: Logger,
    private readonly processBatch: (workspaceId: string, items: TItem[]) => Promise<void>,
  ) {}

  addItem(workspaceId: string, item: TItem): void {
    if (this.isClosed) return;

    getOrCreate(this.itemsByWorkspace, workspaceId, () => []).push(item);
    this.draining ??= Promise.resolve().then(() => this.drainQueue());
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.draining;
  }

  private async drainQueue(): Promise<void> {
    while (this.itemsByWorkspace.size > 0) {
      const batches = [...this.itemsByWorkspace];
      this.itemsByWorkspace = new Map();

      await Promise.all(
        batches.map(([workspaceId, items]) =>
          this.processBatch(workspaceId, items).catch((error: unknown) => {
            this.logger.error({ err: error, workspaceId }, 'Processing a presence batch failed');
          }),
        ),
      );
      await setTimeout(MIN_BATCH_INTERVAL_MS);
    }
    this.draining = undefined;
  }
}
