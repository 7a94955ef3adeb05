import { setTimeout } from 'node:timers/promises';

/** Runs `task` at once when idle. Requests during a run, or within `intervalMs` after it, share the next run. */
export class ThrottledTask {
  private isRequested = false;
  private isClosed = false;
  private activeLoop: Promise<void> | undefined;

  /** `task` must not reject. */
  constructor(
    private readonly intervalMs: number,
    private readonly task: () => Promise<unknown>,
  ) {}

  requestRun(): void {
    if (this.isClosed) return;

    this.isRequested = true;
    this.activeLoop ??= Promise.resolve().then(() => this.runWhileRequested());
  }

  /** Completes the runs that were requested, and ignores later requests. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.activeLoop;
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRequested) {
      this.isRequested = false;
      await this.task();
      await setTimeout(this.intervalMs);
    }
    this.activeLoop = undefined;
  }
}
