import { waitUntil } from './wait.ts';

/** Waits until no event waits and no job is due or running. A job that failed fails the test. */
export async function waitForJobs({ platform }) {
  await waitUntil(async () => {
    const { rows: jobs } = await platform.database.pool.query(
      `select task_identifier, last_error from graphile_worker.jobs where run_at <= now() or last_error is not null
      union all select null, null from event_outbox`,
    );
    const failedJob = jobs.find((job) => job.last_error);
    if (failedJob) throw new Error(`Job ${failedJob.task_identifier} failed: ${failedJob.last_error}`);

    return jobs.length === 0;
  });
}

/** Makes the earliest waiting job with this name and `id` in its key due, and waits for it. Returns its planned time. */
export async function runScheduledJob(server, name, id) {
  await waitForJobs(server);
  const { pool } = server.platform.database;
  const {
    rows: [job],
  } = await pool.query(
    'select id, run_at from graphile_worker.jobs where task_identifier = $1 and strpos(key, $2) > 0 order by run_at',
    [name, id],
  );

  await pool.query('select from graphile_worker.reschedule_jobs($1, run_at => now())', [[job.id]]);
  await waitForJobs(server);
  return new Date(job.run_at).toISOString();
}
