import type pg from 'pg';

/** Runs `work` on a connection that holds the advisory lock `name`, so that only one process runs it at a time. */
export async function runWithSessionLock(
  pool: pg.Pool,
  name: string,
  work: (client: pg.ClientBase) => Promise<void>,
): Promise<void> {
  const client = await pool.connect();

  try {
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    await work(client);
  } finally {
    // Closing the connection releases the lock and rolls back an open transaction.
    client.release(true);
  }
}
