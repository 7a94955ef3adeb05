import { createLookup } from '@atrium/domain/engine/registry';

import type { ServerModule } from '../module.ts';
import { measureCommands } from '../monitoring/metrics.ts';
import type { Platform } from '../platform.ts';
import { createLocalRateLimit, type RateLimit } from '../rate-limits.ts';
import type { RequestHandler } from './requests.ts';
import { type CommandScheduler, createCommandScheduler } from './scheduler.ts';

/** What REST and the socket share, so that both run the same operations under the same limit. */
export interface Gateway {
  readonly platform: Platform;
  readonly scheduleCommands: CommandScheduler;
  readonly requestHandlers: readonly RequestHandler[];
  readonly getRequestHandler: (name: string) => RequestHandler;
  /** Keyed by user id. Each HTTP request and socket message costs one point. */
  readonly userRateLimit: RateLimit;
}

export function createGateway(platform: Platform, modules: readonly ServerModule[]): Gateway {
  const requestHandlers = modules.flatMap((module) => module.requests ?? []);
  const steps = modules.flatMap((module) => module.steps ?? []);

  return {
    platform,
    scheduleCommands: measureCommands(platform.metrics, createCommandScheduler(platform, steps)),
    requestHandlers,
    getRequestHandler: createLookup('request', requestHandlers),
    userRateLimit: createLocalRateLimit({ points: 10_000, durationSeconds: 10 }),
  };
}
