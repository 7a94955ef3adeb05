import { ProblemError } from '@atrium/domain/engine/problem';
import type { ImportProgress } from '@atrium/domain/imports/protocol';
import { getImportProgress } from '@atrium/domain/imports/requests';

import { handleRequest } from '../commands/requests.ts';
import { type Connection, queryBuilder } from '../db/connection.ts';
import { addDays, addSeconds } from '../time.ts';
import type { ImportCaller } from './importer.ts';

/** A run that shows no progress for this long belonged to a process that has stopped. */
const RUN_TIMEOUT_SECONDS = 120;
const RETENTION_DAYS = 1;

declare module '../db/tables.ts' {
  interface Tables {
    importRuns: WorkspaceColumn & ImportProgress & { id: string; userId: string; updatedAt: string };
  }
}

async function endAbandonedRuns(connection: Connection, now: string): Promise<void> {
  await connection.query(
    queryBuilder
      .updateTable('importRuns')
      .set({ isRunning: false })
      .where('isRunning', '=', true)
      .where('updatedAt', '<', addSeconds(now, -RUN_TIMEOUT_SECONDS)),
  );
}

export function startRun({ platform, viewer }: ImportCaller, id: string, rowCount: number): Promise<void> {
  const now = platform.ports.getCurrentTime().toISOString();

  return platform.database.writeTables(viewer.workspaceId, async (connection) => {
    await endAbandonedRuns(connection, now);
    const [run] = await connection.query(
      queryBuilder
        .insertInto('importRuns')
        .values({ id, userId: viewer.userId, rowCount, processedCount: 0, isRunning: true, updatedAt: now })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id'),
    );
    if (run) return;

    throw new ProblemError('conflict', 'Another import is running in this workspace. Try again in a minute.');
  });
}

export async function updateRun(
  connection: Connection,
  id: string,
  fields: Partial<ImportProgress> & { updatedAt?: string },
): Promise<void> {
  await connection.query(queryBuilder.updateTable('importRuns').set(fields).where('id', '=', id));
}

export async function pruneRuns(connection: Connection, now: string): Promise<void> {
  await connection.query(
    queryBuilder.deleteFrom('importRuns').where('updatedAt', '<', addDays(now, -RETENTION_DAYS)),
  );
}

export const getProgressHandler = handleRequest(getImportProgress, ({ platform, viewer, input }) =>
  platform.database.writeTables(viewer.workspaceId, async (connection) => {
    await endAbandonedRuns(connection, platform.ports.getCurrentTime().toISOString());
    const [run] = await connection.query(
      queryBuilder
        .selectFrom('importRuns')
        .selectAll()
        .where('id', '=', input.id)
        .where('userId', '=', viewer.userId),
    );
    if (!run) throw new ProblemError('not_found', 'The import has not started.');
    return run;
  }),
);
