import { setTimeout } from 'node:timers/promises';

import { noop } from 'es-toolkit';

/** Runs `task` at once when idle. Requests during a run, or within `intervalMs` after it, share the next run. */
export class ThrottledTask {
  private readonly closing = new AbortController();
  private nextRun: Promise<void> | undefined;
  /** Resolves once the last scheduled run and its interval have ended. */
  private cooldown = Promise.resolve();

  constructor(
    private readonly task: () => Promise<unknown>,
    private readonly intervalMs = 0,
  ) {}

  /** Settles with a run that starts after this call. An error of `task` is reported nowhere else. */
  requestRun(): Promise<void> {
    if (this.closing.signal.aborted) return Promise.resolve();

    return (this.nextRun ??= this.scheduleRun());
  }

  /** Completes the requested runs without their intervals, and ignores later requests. */
  close(): Promise<void> {
    this.closing.abort();
    return this.cooldown;
  }

  private scheduleRun(): Promise<void> {
    const { signal } = this.closing;
    const run = this.cooldown.then(async () => {
      this.nextRun = undefined;
      await this.task();
    });

    this.cooldown = run.finally(() => setTimeout(this.intervalMs, undefined, { signal })).catch(noop);
    return run;
  }
}
