import type { RowChange } from '@atrium/domain/engine/change-set';
import type { RaisedEvent } from '@atrium/domain/engine/writes';
import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';

import type { Statement } from '../db/connection.ts';
import type { JobDefinition, QueuedJob } from './definition.ts';

export function listListenerJobs(
  jobs: readonly JobDefinition[],
  events: readonly RaisedEvent[],
): QueuedJob[] {
  return Object.entries(groupBy(events, (event) => event.name)).flatMap(([eventName, group]) =>
    jobs
      .filter((job) => job.eventName === eventName)
      .map((job) => ({ job, payload: group.map((event) => event.payload) })),
  );
}

export function listChangeListenerJobs(
  jobs: readonly JobDefinition[],
  changes: readonly RowChange[],
): QueuedJob[] {
  const changedKindNames = new Set(changes.map((change) => change.kind.name));

  return jobs
    .filter((job) => job.kindNames?.some((name) => changedKindNames.has(name)))
    .map((job) => ({ job, payload: null, key: 'change' }));
}

export function buildJobStatements(workspaceId: string, queuedJobs: readonly QueuedJob[]): Statement[] {
  return queuedJobs.map(
    ({ job, payload, runAt, key }) => sql`select id from graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify({ workspaceId, payload })},
      queue_name => ${job.isSerial ? `${workspaceId}/${job.name}` : null},
      flags => ${job.service ? [job.service] : null},
      run_at => ${runAt ?? null},
      max_attempts => ${job.maxAttempts ?? null},
      job_key => ${key === undefined ? null : `${workspaceId}/${job.name}/${key}`})`,
  );
}
