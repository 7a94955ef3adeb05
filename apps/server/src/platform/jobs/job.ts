import type { DomainEvent } from '@atrium/domain/engine/event';
import type { RowKind } from '@atrium/domain/engine/kind';
import { z } from 'zod';

import type { WorkspaceContext } from '../platform.ts';
import type { JobDefinition } from './definition.ts';

/** Work that runs after a commit. It is retried when it throws and can run twice, so `run` must be idempotent. */
export interface Job<TPayload = unknown> extends JobDefinition<TPayload> {
  run(context: WorkspaceContext, payload: TPayload): Promise<void>;
}

export function defineJob<TPayload>(job: Job<TPayload>): Job<TPayload> {
  return job;
}

/** `run` gets the payloads of all such events of one or more commits, oldest first. */
export function defineListener<TPayload>(
  name: string,
  event: DomainEvent<TPayload>,
  run: (context: WorkspaceContext, payloads: TPayload[]) => Promise<void>,
): Job<TPayload[]> {
  return { name, eventName: event.name, payload: z.array(event.payload), run };
}

/** `run` follows any commit that changes a row of `kinds`, and reads the current state. Waiting runs merge into one. */
export function defineChangeListener(
  name: string,
  kinds: readonly RowKind[],
  run: (context: WorkspaceContext) => Promise<void>,
): Job<null> {
  return { name, kindNames: kinds.map((kind) => kind.name), payload: z.null(), run };
}
