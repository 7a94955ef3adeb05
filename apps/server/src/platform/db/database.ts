import { sql } from 'kysely';
import type pg from 'pg';

import {
  type Connection,
  createConnection,
  queryBuilder,
  type QueryOptions,
  type Statement,
} from './connection.ts';
import { DatabaseUnavailableError, isServerStateError } from './errors.ts';

declare module './tables.ts' {
  interface Tables {
    /** The one table that lists every workspace, since sign-in starts from a domain. */
    tenants: { id: string; domain: string };
  }
}

const BEGIN_SNAPSHOT = sql`begin isolation level repeatable read read only`;
const BEGIN_WRITE = sql`begin isolation level read committed`;

export interface WorkspaceConnection extends Connection {
  readonly workspaceId: string;
}

export interface OpenTransaction extends WorkspaceConnection {
  /** Commits early, in the same round trip as the statements that were just started. */
  commit(): Promise<unknown>;
}

/** `query` runs outside any workspace, where tables under row-level security look empty. */
export interface Database extends Connection {
  readonly pool: pg.Pool;
  /** Runs one statement in the workspace, in one round trip. It must not write declared rows. */
  queryWorkspace<TResult>(
    workspaceId: string,
    statement: Statement<TResult>,
    options?: QueryOptions,
  ): Promise<TResult[]>;
  /** Runs `read` on one consistent snapshot of the workspace. */
  readSnapshot<TResult>(
    workspaceId: string,
    read: (connection: WorkspaceConnection) => Promise<TResult>,
  ): Promise<TResult>;
  /** A plain transaction, for tables that hold no declared rows. Declared rows need `runTransaction`. */
  writeTables<TResult>(
    workspaceId: string,
    write: (connection: OpenTransaction) => Promise<TResult>,
  ): Promise<TResult>;
}

/** Holds back writes until the current run of microtasks ends, so that its statements share one system call. */
function coalesceWrites({ stream }: pg.Connection): void {
  if (stream.writableCorked > 0) return;

  stream.cork();
  process.nextTick(() => stream.uncork());
}

export function createDatabase(pool: pg.Pool): Database {
  async function runInWorkspace<TResult>(
    workspaceId: string,
    begin: Statement,
    run: (connection: OpenTransaction) => Promise<TResult>,
  ): Promise<TResult> {
    const client = await pool.connect().catch((error: unknown) => {
      throw new DatabaseUnavailableError(error);
    });
    const connection = createConnection(client);
    let commitResult: Promise<unknown> | undefined;
    let isOpen = true;

    const transaction: OpenTransaction = {
      workspaceId,
      query(statement, options) {
        // A statement that outlived its transaction would run inside another workspace's.
        if (!isOpen) return Promise.reject(new Error('The transaction has ended'));

        coalesceWrites(client.connection);
        return connection.query(statement, options);
      },
      commit: () => (commitResult ??= transaction.query(sql`commit`)),
    };

    try {
      const [, , result] = await Promise.all([
        transaction.query(begin),
        transaction.query(sql`select set_config('atrium.workspace_id', ${workspaceId}, true)`),
        run(transaction),
      ]);
      await transaction.commit();
      isOpen = false;
      client.release();
      return result;
    } catch (error) {
      isOpen = false;
      const isUnavailable = await client.query('rollback').then(
        () => isServerStateError(error),
        () => true,
      );
      client.release(isUnavailable);
      throw isUnavailable ? new DatabaseUnavailableError(error) : error;
    }
  }

  return {
    ...createConnection(pool),
    pool,
    queryWorkspace: (workspaceId, statement, options) =>
      runInWorkspace(workspaceId, BEGIN_WRITE, async (transaction) => {
        const [rows] = await Promise.all([transaction.query(statement, options), transaction.commit()]);
        return rows;
      }),
    readSnapshot: (workspaceId, read) => runInWorkspace(workspaceId, BEGIN_SNAPSHOT, read),
    writeTables: (workspaceId, write) => runInWorkspace(workspaceId, BEGIN_WRITE, write),
  };
}

export async function listWorkspaceIds(database: Database): Promise<string[]> {
  const tenants = await database.query(queryBuilder.selectFrom('tenants').select('id'));
  return tenants.map((tenant) => tenant.id);
}
