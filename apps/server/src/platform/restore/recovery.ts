import { sql } from 'kysely';
import type pg from 'pg';

import { type Database, listWorkspaceIds } from '../db/database.ts';
import { runWithSessionLock } from '../db/session-lock.ts';
import type { ServerModule } from '../module.ts';
import type { Platform } from '../platform.ts';

export const restoreModule: ServerModule = { migrations: new URL('./migrations/', import.meta.url) };

/** For a snapshot or a point-in-time restore, which leaves no trace in the database. */
export async function markRestored(database: Database): Promise<void> {
  await database.query(sql`update restore_marker set transaction_id = null`);
}

async function runRecoveries(platform: Platform, modules: readonly ServerModule[]): Promise<void> {
  const { database, logger } = platform;
  const recoveries = modules.flatMap((module) => module.afterRestore ?? []);
  const jobNames = recoveries.flatMap((recovery) => recovery.discardedJobs ?? []).map((job) => job.name);

  // A restored event can become a job that must be discarded.
  await platform.eventOutbox.dispatchAllEvents();
  await database.query(sql`select graphile_worker.force_unlock_workers(
    array(select distinct locked_by from graphile_worker.jobs where locked_by is not null))`);
  const discardedJobs = await database.query(sql`select id from graphile_worker.complete_jobs(
    array(select id from graphile_worker.jobs where task_identifier = any(${jobNames})))`);

  for (const workspaceId of await listWorkspaceIds(database)) {
    for (const recovery of recoveries) await recovery.recoverWorkspace?.({ platform, workspaceId });
  }
  logger.warn(
    { discardedJobCount: discardedJobs.length },
    'The database was restored: all sessions have ended, and queued mail is not sent',
  );
}

/** Must finish before any job runs or request is served. An advisory lock serialises concurrent starts. */
export async function recoverIfRestored(
  platform: Platform,
  pool: pg.Pool,
  modules: readonly ServerModule[],
): Promise<void> {
  await runWithSessionLock(pool, 'atrium restore', async (client) => {
    const intactMarkers = await client.query('select from restore_marker where transaction_id = xmin');
    if (intactMarkers.rowCount === 1) return;

    await runRecoveries(platform, modules);
    await client.query('update restore_marker set transaction_id = pg_current_xact_id()::xid');
  });
}
