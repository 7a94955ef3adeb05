import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { noop } from 'es-toolkit';
import { run, type Runner, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';

import { createConnection } from '../db/connection.ts';
import type { Stop } from '../module.ts';
import { createRunnerLease } from './runner-lease.ts';
import { ServiceLimits } from './service-limits.ts';

/** Counted from the database's return. The channels reconnect sooner, so they can carry the alerts of overdue jobs. */
const RESTART_DELAY_MS = 1000;

/** `stop` rejects if the runner has already stopped by itself. `promise` waits for its running jobs. */
async function stopRunner(runner: Runner): Promise<void> {
  await runner.stop().catch(noop);
  await runner.promise;
}

/**
 * Runs graphile-worker, and replaces its runner after a database error. A runner stops for good when it
 * cannot store a result, and one whose fetch failed may have locked a job that it never received.
 */
export async function startSupervisedRunner(
  pool: pg.Pool,
  logger: Logger,
  options: RunnerOptions,
): Promise<Stop> {
  const serviceLimits = new ServiceLimits();
  /** The current runner, and the replaced ones that are finishing their jobs. */
  const runners = new Set<Runner>();
  const stopRequest = new AbortController();
  let replacement: Promise<void> | undefined;

  async function startRunner(): Promise<void> {
    const lease = createRunnerLease(createConnection(pool), logger);
    const events: WorkerEvents = new EventEmitter();
    const failure = new Promise((resolve) => {
      events.on('worker:getJob:error', resolve);
      events.on('pool:fatalError', resolve);
    });
    serviceLimits.trackWorkers(events);

    const runner = await run({
      ...options,
      pgPool: pool,
      events,
      noHandleSignals: true,
      forbiddenFlags: serviceLimits.listSaturatedServices,
      preset: {
        plugins: [lease.plugin, serviceLimits.plugin],
        // Only batched results are awaited at stop. Unbatched, a failure to store one is an unhandled rejection.
        worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 },
      },
    });
    runners.add(runner);

    void runner.promise.then(() => {
      runners.delete(runner);
      lease.stopRenewing();
    });
    void failure.then(() => {
      replacement = startReplacement();
      return stopRunner(runner);
    });
  }

  async function startReplacement(): Promise<void> {
    const { signal } = stopRequest;

    while (!signal.aborted) {
      try {
        await pool.query('select');
        await setTimeout(RESTART_DELAY_MS, undefined, { signal });
        return await startRunner();
      } catch (error) {
        if (!signal.aborted) logger.warn({ err: error }, 'Cannot restart the job runner');
      }
    }
  }

  await startRunner();

  return async () => {
    stopRequest.abort();
    await replacement;
    await Promise.all([...runners].map(stopRunner));
  };
}
