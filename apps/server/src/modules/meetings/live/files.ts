import { sql } from 'kysely';

import { type Connection, queryBuilder } from '#platform/db/connection';
import type { WorkspaceContext } from '#platform/platform';

declare module '#platform/db/tables' {
  interface Tables {
    liveFiles: WorkspaceColumn & { token: string; name: string; content: Buffer };
  }
}

const ACTIVE_TOKENS = sql<string>`(select state #>> '{live,token}' from meeting_rooms where state ->> 'live' is not null)`;

export interface LiveFileLookup {
  readonly isLive: boolean;
  readonly content: Buffer | null;
}

export async function readLiveFile(
  { platform, workspaceId }: WorkspaceContext,
  token: string,
  name: string,
): Promise<LiveFileLookup | undefined> {
  const [lookup] = await platform.database.queryWorkspace(
    workspaceId,
    sql<LiveFileLookup>`
      select ${token} in ${ACTIVE_TOKENS} as is_live,
        (select content from live_files where token = ${token} and name = ${name}) as content`,
  );
  return lookup;
}

export async function writeLiveFile(
  { platform, workspaceId }: WorkspaceContext,
  token: string,
  name: string,
  content: Buffer,
): Promise<void> {
  await platform.database.queryWorkspace(
    workspaceId,
    sql`
      insert into live_files (token, name, content) values (${token}, ${name}, ${content})
      on conflict (token, name) do update set content = excluded.content`,
  );
}

/** Without a `name`, deletes all files of the stream. */
export async function deleteLiveFiles(
  { platform, workspaceId }: WorkspaceContext,
  token: string,
  name?: string,
): Promise<void> {
  const statement = queryBuilder.deleteFrom('liveFiles').where('token', '=', token);
  await platform.database.queryWorkspace(
    workspaceId,
    name === undefined ? statement : statement.where('name', '=', name),
  );
}

/** A process that crashes while it streams leaves its files behind. */
export async function deleteOrphanedLiveFiles(connection: Connection): Promise<void> {
  await connection.query(sql`delete from live_files where token not in ${ACTIVE_TOKENS}`);
}
