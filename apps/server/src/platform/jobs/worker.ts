import {
  type Job as WorkerJob,
  Logger as WorkerLogger,
  parseCronItems,
  run,
  runMigrations,
  type Task,
  type TaskList,
} from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';
import { z } from 'zod';

import { listWorkspaceIds } from '../db/database.ts';
import type { ServerModule, Stop } from '../module.ts';
import type { Platform } from '../platform.ts';
import type { Job } from './job.ts';

const CONCURRENT_JOB_COUNT = 6;
const POLL_INTERVAL_MS = 1000;
const MAINTENANCE_TASK = 'maintenance';

/** The queue's own statements are short, and jobs do their work on the main pool. */
export const JOB_POOL_SIZE = 4;

const envelopeSchema = z.object({ workspaceId: z.uuid(), payload: z.unknown() });

function adaptLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message: string, meta) => {
    // The message of a failed job quotes its error, which must pass through the serializer.
    if (meta?.failure) {
      const { task_identifier: jobName, attempts } = meta.job as WorkerJob;
      logger.error({ err: meta.error, jobName, attempts }, 'Job failed');
    } else if (level === 'error') logger.error(message);
    else logger.debug(message);
  });
}

function createTask(platform: Platform, job: Job): Task {
  return (envelope) => {
    const { workspaceId, payload } = envelopeSchema.parse(envelope);
    return job.run({ platform, workspaceId }, job.payload.parse(payload));
  };
}

async function runMaintenance(platform: Platform, modules: readonly ServerModule[]): Promise<void> {
  for (const workspaceId of await listWorkspaceIds(platform.database)) {
    for (const module of modules) {
      await module.runMaintenance?.(platform, workspaceId).catch((error: unknown) => {
        platform.logger.error({ err: error, workspaceId }, 'Maintenance failed');
      });
    }
  }
}

export function migrateJobQueue(pool: pg.Pool, logger: Logger): Promise<void> {
  return runMigrations({ pgPool: pool, logger: adaptLogger(logger) });
}

export async function startWorker(
  platform: Platform,
  pool: pg.Pool,
  modules: readonly ServerModule[],
): Promise<Stop> {
  const taskList: TaskList = { [MAINTENANCE_TASK]: () => runMaintenance(platform, modules) };
  for (const job of modules.flatMap((module) => module.jobs ?? [])) {
    taskList[job.name] = createTask(platform, job);
  }

  const runner = await run({
    pgPool: pool,
    logger: adaptLogger(platform.logger),
    concurrency: CONCURRENT_JOB_COUNT,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    // Only batched results are awaited at stop. Unbatched, a failure to store one is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList,
    parsedCronItems: parseCronItems([{ task: MAINTENANCE_TASK, match: '17 * * * *' }]),
  });
  return () => runner.stop();
}
