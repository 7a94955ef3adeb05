import type { z } from 'zod';

import type { ExternalService } from './service-limits.ts';

/** What enqueueing a job needs to know of it. */
export interface JobDefinition<TPayload = unknown> {
  readonly name: string;
  readonly payload: z.ZodType<TPayload>;
  /** Defaults to 25, which the exponential backoff spreads over three days. */
  readonly maxAttempts?: number;
  /** Runs one at a time per workspace, so that a backlog of slow jobs cannot occupy every worker. */
  readonly isSerial?: boolean;
  /** The external service that `run` waits for. One that hangs then occupies only its own share of the workers. */
  readonly service?: ExternalService;
  /** The name of the event that enqueues the job, if it is a listener. */
  readonly eventName?: string;
  /** The names of the kinds whose changes enqueue the job, if it is a change listener. */
  readonly kindNames?: readonly string[];
}

export interface JobOptions {
  readonly runAt?: Date;
  /** A waiting job with the same name and key is replaced. */
  readonly key?: string;
}

export interface QueuedJob extends JobOptions {
  readonly job: JobDefinition;
  readonly payload: unknown;
}
