import { once } from 'es-toolkit';
import { sql } from 'kysely';
import type { Logger } from 'pino';

import type { Connection } from '../db/connection.ts';

const LEASE_SECONDS = 15;
const RENEWAL_INTERVAL_MS = 3000;

interface RunnerLease {
  /** Stores the lease before the runner takes its first job. */
  readonly plugin: GraphileConfig.Plugin;
  stopRenewing(): void;
}

/** Renews the runner's own lease, then unlocks the jobs of every runner whose lease has expired. */
async function renewLease(connection: Connection, runnerId: string): Promise<void> {
  await connection.query(sql`
    insert into job_runners (id, expires_at) values (${runnerId}, now() + make_interval(secs => ${LEASE_SECONDS}))
    on conflict (id) do update set expires_at = excluded.expires_at`);
  await connection.query(sql`
    with expired as (delete from job_runners where expires_at < now() returning id)
    select graphile_worker.force_unlock_workers(array_agg(id)) from expired having count(*) > 0`);
}

/** Without a lease, graphile-worker leaves the jobs of a killed process locked for four hours. */
export function createRunnerLease(connection: Connection, logger: Logger): RunnerLease {
  let timer: NodeJS.Timeout | undefined;

  const startRenewing = once((runnerId: string) => {
    timer = setInterval(() => {
      renewLease(connection, runnerId).catch((error: unknown) =>
        logger.warn({ err: error }, "Cannot renew the job runner's lease"),
      );
    }, RENEWAL_INTERVAL_MS);
    return renewLease(connection, runnerId);
  });

  return {
    plugin: {
      name: 'RunnerLease',
      worker: { hooks: { startWorker: (_context, { worker }) => startRenewing(worker.workerPool.id) } },
    },
    stopRenewing: () => clearInterval(timer),
  };
}
