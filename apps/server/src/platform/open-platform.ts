import { createLookup, createRegistry } from '@atrium/domain/engine/registry';
import type pg from 'pg';
import { Registry as MetricsRegistry } from 'prom-client';

import type { Ports } from '#ports/ports';

import { createViewerLoader } from './access/viewers.ts';
import { createTokenService } from './auth/tokens.ts';
import { openChannels } from './db/channels.ts';
import { createDatabase } from './db/database.ts';
import { migrateDatabase } from './db/migrate.ts';
import { createPool, resolvePoolAddress } from './db/pool.ts';
import { Feed } from './feed/feed.ts';
import type { Foundation } from './foundation.ts';
import { EventOutbox } from './jobs/event-outbox.ts';
import { JOB_POOL_SIZE, migrateJobQueue } from './jobs/worker.ts';
import type { ServerModule, Stop } from './module.ts';
import { createLogger } from './monitoring/logger.ts';
import type { Platform } from './platform.ts';
import { ActivityTracker } from './presence/activity-tracker.ts';
import { createTransactionRunner } from './rows/transaction-runner.ts';
import { createIndexMerger } from './search/index-merger.ts';
import type { Settings } from './settings.ts';

const MAIN_POOL_SIZE = 12;

export interface OpenPlatform {
  readonly platform: Platform;
  /** The job queue's own connections, so that waiting for jobs takes none from requests. */
  readonly jobPool: pg.Pool;
  readonly close: Stop;
}

/** Connects to PostgreSQL and migrates it. Nothing listens and no job runs yet. */
export async function openPlatform(
  settings: Settings,
  ports: Ports,
  modules: readonly ServerModule[],
): Promise<OpenPlatform> {
  const logger = createLogger(settings.logLevel, ports.logDestination);
  const registry = createRegistry(modules.flatMap((module) => module.domain ?? []));

  const address = await resolvePoolAddress(settings.databaseUrl);
  const pool = createPool(address, logger, { max: MAIN_POOL_SIZE, pipeline: true });
  const jobPool = createPool(address, logger, { max: JOB_POOL_SIZE });
  await migrateDatabase(
    jobPool,
    modules.flatMap((module) => module.migrations ?? []),
    () => migrateJobQueue(jobPool, logger),
  );

  const foundation: Foundation = {
    settings,
    ports,
    logger,
    metrics: new MetricsRegistry(),
    registry,
    database: createDatabase(pool),
    channels: await openChannels(settings.databaseUrl, logger),
    loadViewers: createViewerLoader(registry),
  };
  const feed = new Feed(foundation);
  const jobs = modules.flatMap((module) => module.jobs ?? []);
  const eventOutbox = new EventOutbox(foundation, jobs);
  const indexMerger = createIndexMerger(foundation);
  const runTransaction = createTransactionRunner(foundation, { feed, eventOutbox, indexMerger, jobs });
  const activity = new ActivityTracker(foundation, runTransaction);

  return {
    jobPool,
    platform: {
      ...foundation,
      feed,
      eventOutbox,
      recurrences: modules.flatMap((module) => module.recurrences ?? []),
      tokens: createTokenService(settings, ports),
      getConnectionHandler: createLookup(
        'connection',
        modules.flatMap((module) => module.connections ?? []),
      ),
      activity,
      runTransaction,
    },
    async close() {
      feed.close();
      await activity.close();
      await Promise.all([eventOutbox.close(), indexMerger.close()]);
      await Promise.all([foundation.channels.close(), pool.end(), jobPool.end()]);
    },
  };
}
