import type { Viewer } from '@atrium/domain/engine/access';
import { authorizeOperation } from '@atrium/domain/engine/operation';
import type { OnlineRequest } from '@atrium/domain/engine/request';
import type { z } from 'zod';

import { auditRequest } from '../audit/operations.ts';
import { loadCaller, readAsCaller } from '../auth/callers.ts';
import type { Identity } from '../auth/tokens.ts';
import type { WorkspaceConnection } from '../db/database.ts';
import type { Platform } from '../platform.ts';
import { RecordCache } from '../rows/record-cache.ts';
import type { Transaction } from '../rows/transaction.ts';
import { limitWrites } from '../user-concurrency.ts';

export interface RequestContext<TInput = unknown> {
  readonly platform: Platform;
  readonly identity: Identity;
  readonly viewer: Viewer;
  readonly input: TInput;
  /**
   * Locks the request's module and repeats its access checks, so that slow work before it cannot outlast
   * a revocation. For a request at the `admin` level, it also writes an audit entry.
   */
  readonly runTransaction: <TResult>(
    work: (transaction: Transaction) => Promise<TResult>,
  ) => Promise<TResult>;
}

export interface RequestHandler<TInput extends z.ZodType = z.ZodType, TOutput extends z.ZodType = z.ZodType> {
  readonly name: string;
  readonly request: OnlineRequest<TInput, TOutput>;
  handle(context: RequestContext<z.output<TInput>>): Promise<z.input<TOutput>> | z.input<TOutput>;
}

export function handleRequest<TInput extends z.ZodType, TOutput extends z.ZodType>(
  request: OnlineRequest<TInput, TOutput>,
  handle: RequestHandler<TInput, TOutput>['handle'],
): RequestHandler<TInput, TOutput> {
  return { name: request.name, request, handle };
}

/** `input` must already be parsed. */
export async function runRequest(
  platform: Platform,
  handler: RequestHandler,
  identity: Identity,
  input: unknown,
): Promise<unknown> {
  const { request } = handler;
  const { workspaceId } = identity;

  async function authorizeCaller(connection: WorkspaceConnection, viewer: Viewer): Promise<Viewer> {
    const cache = new RecordCache(connection, platform.registry);
    await cache.evaluate((source) => authorizeOperation(request, input, viewer, source));
    return viewer;
  }

  const result = await handler.handle({
    platform,
    identity,
    input,
    viewer: await readAsCaller(platform, identity, authorizeCaller),
    runTransaction: (work) =>
      limitWrites(identity.userId, () =>
        platform.runTransaction({ workspaceId, module: request.module }, async (transaction) => {
          const viewer = await authorizeCaller(
            transaction,
            await loadCaller(platform, transaction, identity),
          );
          transaction.caller = viewer;
          const workResult = await work(transaction);
          if (request.level === 'admin') {
            await auditRequest(transaction, { operation: request, input, viewer });
          }
          return workResult;
        }),
      ),
  });

  // Parsing strips every property that the output schema does not declare.
  return request.output.parse(result);
}
