import {
  type Job as WorkerJob,
  Logger as WorkerLogger,
  parseCronItems,
  runMigrations,
  type TaskList,
} from 'graphile-worker';
import pLimit from 'p-limit';
import type pg from 'pg';
import type { Logger } from 'pino';
import { z } from 'zod';

import type { ServerModule, Stop } from '../module.ts';
import type { Platform } from '../platform.ts';
import type { Job } from './job.ts';
import { runMaintenance } from './maintenance.ts';
import { startSupervisedRunner } from './runner.ts';
import { EXTERNAL_WORKER_COUNT } from './service-limits.ts';

/** For the jobs that call no external service. More of them at once would crowd requests out of the main pool. */
const INTERNAL_WORKER_COUNT = 6;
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

function runJob(platform: Platform, job: Job, envelope: unknown): Promise<void> {
  const { workspaceId, payload } = envelopeSchema.parse(envelope);
  return job.run({ platform, workspaceId }, job.payload.parse(payload));
}

export function migrateJobQueue(pool: pg.Pool, logger: Logger): Promise<void> {
  return runMigrations({ pgPool: pool, logger: adaptLogger(logger) });
}

export function startWorker(
  platform: Platform,
  pool: pg.Pool,
  modules: readonly ServerModule[],
): Promise<Stop> {
  const limitInternalJobs = pLimit(INTERNAL_WORKER_COUNT);
  const taskList: TaskList = { [MAINTENANCE_TASK]: () => runMaintenance(platform, modules) };
  for (const job of modules.flatMap((module) => module.jobs ?? [])) {
    const runTask = (envelope: unknown): Promise<void> => runJob(platform, job, envelope);
    taskList[job.name] = job.service ? runTask : (envelope) => limitInternalJobs(runTask, envelope);
  }

  return startSupervisedRunner(pool, platform.logger, {
    logger: adaptLogger(platform.logger),
    concurrency: INTERNAL_WORKER_COUNT + EXTERNAL_WORKER_COUNT,
    pollInterval: POLL_INTERVAL_MS,
    taskList,
    parsedCronItems: parseCronItems([{ task: MAINTENANCE_TASK, match: '17 * * * *' }]),
  });
}
