import { waitUntil } from './wait.ts';

/** Waits until no job is due or running. A job that failed fails the test. */
export async function waitForJobs({ platform }) {
  await waitUntil(async () => {
    const { rows: jobs } = await platform.database.pool.query(
      'select task_identifier, last_error from graphile_worker.jobs where run_at <= now() or last_error is not null',
    );
    const failedJob = jobs.find((job) => job.last_error);
    if (failedJob) throw new Error(`Job ${failedJob.task_identifier} failed: ${failedJob.last_error}`);

    return jobs.length === 0;
  });
}
