import type { DomainEvent } from '@atrium/domain/engine/event';
import type { RowKind } from '@atrium/domain/engine/kind';
import { z } from 'zod';

import type { Platform } from '../platform.ts';
import type { ExternalService } from './service-limits.ts';

export interface JobContext {
  readonly platform: Platform;
  readonly workspaceId: string;
}

/** Work that runs after a commit. It is retried when it throws and can run twice, so `run` must be idempotent. */
export interface Job<TPayload = unknown> {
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
  run(context: JobContext, payload: TPayload): Promise<void>;
}

export interface JobOptions {
  readonly runAt?: Date;
  /** A waiting job with the same name and key is replaced. */
  readonly key?: string;
}

export interface QueuedJob extends JobOptions {
  readonly job: Job;
  readonly payload: unknown;
}

export function defineJob<TPayload>(job: Job<TPayload>): Job<TPayload> {
  return job;
}

/** `run` gets the payloads of all such events of one or more commits, oldest first. */
export function defineListener<TPayload>(
  name: string,
  event: DomainEvent<TPayload>,
  run: (context: JobContext, payloads: TPayload[]) => Promise<void>,
): Job<TPayload[]> {
  return { name, eventName: event.name, payload: z.array(event.payload), run };
}

/** `run` follows any commit that changes a row of `kinds`, and reads the current state. Waiting runs merge into one. */
export function defineChangeListener(
  name: string,
  kinds: readonly RowKind[],
  run: (context: JobContext) => Promise<void>,
): Job<null> {
  return { name, kindNames: kinds.map((kind) => kind.name), payload: z.null(), run };
}
