import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { Counter, Gauge, Histogram, type Registry } from 'prom-client';

import type { CommandScheduler } from '../commands/scheduler.ts';
import type { Foundation } from '../foundation.ts';
import { queryWithTimeout } from './readiness.ts';

const DURATION_BUCKETS_SECONDS = [0.005, 0.025, 0.1, 0.5, 2.5, 10];

/** One series per entry of `readCounts`, which runs at each scrape. */
function registerStateGauge(
  metrics: Registry,
  description: { name: string; help: string },
  readCounts: () => Record<string, number> | Promise<Record<string, number>>,
): void {
  metrics.registerMetric(
    new Gauge({
      ...description,
      labelNames: ['state'],
      registers: [],
      async collect() {
        const counts = await readCounts();
        this.reset();
        for (const [state, count] of Object.entries(counts)) this.set({ state }, count);
      },
    }),
  );
}

export function measureDatabase({ metrics, database }: Foundation): void {
  const { pool } = database;

  registerStateGauge(
    metrics,
    { name: 'atrium_database_connections', help: 'Pooled connections, and callers that wait for one.' },
    () => ({ busy: pool.totalCount - pool.idleCount, idle: pool.idleCount, waiting: pool.waitingCount }),
  );

  registerStateGauge(metrics, { name: 'atrium_jobs', help: 'Jobs in the shared queue.' }, async () => {
    const statement = sql<Record<string, number>>`
      select count(*) filter (where locked_at is null and run_at <= now() and attempts < max_attempts) as due,
        count(*) filter (where last_error is not null and attempts < max_attempts) as retrying,
        count(*) filter (where locked_at is null and attempts >= max_attempts) as failed
      from graphile_worker.jobs`;
    // The other metrics must stay readable while PostgreSQL is down.
    const [counts = {}] = await queryWithTimeout(database, statement).catch(() => []);
    return counts;
  });
}

/** Also logs each request at the `debug` level. Both name the route's pattern, and never its URL. */
export function measureRequests(app: FastifyInstance, metrics: Registry): void {
  const duration = new Histogram({
    name: 'atrium_http_request_duration_seconds',
    help: 'The time to answer an HTTP request.',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [metrics],
  });

  app.addHook('onResponse', ({ method, routeOptions, log }, { statusCode, elapsedTime }, done) => {
    const labels = { method, route: routeOptions.url ?? 'unmatched', status: statusCode };
    duration.observe(labels, elapsedTime / 1000);
    log.debug({ ...labels, durationMs: Math.round(elapsedTime) }, 'Request answered');
    done();
  });

  registerStateGauge(metrics, { name: 'atrium_sockets', help: 'WebSockets of apps and meetings.' }, () => ({
    open: app.openSockets.size,
  }));
}

export function measureCommands(metrics: Registry, scheduleCommands: CommandScheduler): CommandScheduler {
  const outcomeCount = new Counter({
    name: 'atrium_commands_total',
    help: 'Commands from sockets and REST.',
    labelNames: ['status'],
    registers: [metrics],
  });
  const duration = new Histogram({
    name: 'atrium_command_duration_seconds',
    help: 'The time from scheduling to commit.',
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [metrics],
  });

  return async (scope, calls) => {
    const startMs = performance.now();
    const outcomes = await scheduleCommands(scope, calls);

    duration.observe((performance.now() - startMs) / 1000);
    for (const { status } of outcomes) outcomeCount.inc({ status });
    return outcomes;
  };
}
