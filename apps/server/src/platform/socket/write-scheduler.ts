import type { Writable } from 'node:stream';

export const MAX_WRITES_PER_ITERATION = 250;

/**
 * Spreads the system calls of a change that reaches thousands of sockets over several
 * iterations of the event loop, so that other people's commands do not wait behind it.
 */
export class WriteScheduler {
  private readonly corkedStreams = new Set<Writable>();
  private writeCount = 0;
  private isFlushScheduled = false;

  /** Call before each write. Past the iteration's limit, `stream` buffers its writes until a later one. */
  prepareWrite(stream: Writable): void {
    this.writeCount += 1;
    this.scheduleFlush();

    if (this.writeCount <= MAX_WRITES_PER_ITERATION) {
      this.uncorkStream(stream);
    } else if (!this.corkedStreams.has(stream)) {
      stream.cork();
      this.corkedStreams.add(stream);
    }
  }

  private scheduleFlush(): void {
    if (this.isFlushScheduled) return;

    this.isFlushScheduled = true;
    setImmediate(() => this.flushOldestStreams());
  }

  private flushOldestStreams(): void {
    this.isFlushScheduled = false;
    this.writeCount = 0;

    let flushedCount = 0;
    for (const stream of this.corkedStreams) {
      if (flushedCount === MAX_WRITES_PER_ITERATION) return this.scheduleFlush();

      this.uncorkStream(stream);
      flushedCount += 1;
    }
  }

  private uncorkStream(stream: Writable): void {
    if (this.corkedStreams.delete(stream)) stream.uncork();
  }
}
