import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { ConfigurationError } from '@atrium/server/platform/settings';
import pg from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/run/postgresql', '/tmp'];
const AUTHENTICATION_ERROR_CLASS = '28';
const URL_HINT = 'Or name another server in .env: DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/postgres';

const SUPERUSER_PREFIX = process.platform === 'linux' ? 'sudo -u postgres ' : '';
const START_COMMAND =
  process.platform === 'darwin' ? 'brew services start postgresql' : 'sudo service postgresql start';

function listCandidateUrls(): string[] {
  if (process.env.DATABASE_URL) return [process.env.DATABASE_URL];

  const localUrl = `postgres://${encodeURIComponent(userInfo().username)}@localhost/postgres`;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.5432`));
  return socketDirectory ? [`${localUrl}?host=${socketDirectory}`, localUrl] : [localUrl];
}

/** Runs one statement on a connection of its own. */
export async function runStatement<TRow extends pg.QueryResultRow>(
  url: string,
  text: string,
  values: unknown[] = [],
): Promise<TRow[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query<TRow>(text, values)).rows;
  } finally {
    await client.end();
  }
}

function explainConnectionError(error: unknown): ConfigurationError {
  const { code = '', message } = error as NodeJS.ErrnoException;
  const localRemedy = code.startsWith(AUTHENTICATION_ERROR_CLASS)
    ? `Create a role for yourself: ${SUPERUSER_PREFIX}createuser --createdb ${userInfo().username}`
    : `Start the server: ${START_COMMAND}`;
  const remedies = process.env.DATABASE_URL
    ? ['Check DATABASE_URL, and that its server is running: psql "$DATABASE_URL" -c "select 1"']
    : [localRemedy, URL_HINT];

  return new ConfigurationError([`Cannot connect to PostgreSQL: ${message || code}`, ...remedies].join('\n'));
}

/** Returns the address of a server on which development and tests may create their databases. */
export async function findPostgresServer(): Promise<string> {
  const errors: unknown[] = [];

  for (const url of listCandidateUrls()) {
    const [role] = await runStatement<{ name: string; allowed: boolean }>(
      url,
      'select rolname as name, rolcreatedb or rolsuper as allowed from pg_roles where rolname = current_user',
    ).catch((error: unknown) => {
      errors.push(error);
      return [];
    });

    if (role?.allowed) return url;
    if (role) {
      const command = `${SUPERUSER_PREFIX}psql -c 'alter role ${pg.escapeIdentifier(role.name)} createdb'`;
      throw new ConfigurationError(
        `The PostgreSQL role ${role.name} may not create databases.\nAllow it: ${command}\n${URL_HINT}`,
      );
    }
  }
  throw explainConnectionError(errors[0]);
}

export function getDatabaseUrl(serverUrl: string, databaseName: string): string {
  const url = new URL(serverUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function listDatabaseNames(serverUrl: string): Promise<string[]> {
  const databases = await runStatement<{ datname: string }>(serverUrl, 'select datname from pg_database');
  return databases.map((database) => database.datname);
}

/** Creates the database unless it exists, and returns its address. */
export async function ensureDatabase(
  serverUrl: string,
  name: string,
  templateName = 'template0',
): Promise<string> {
  if (!(await listDatabaseNames(serverUrl)).includes(name)) {
    const template = pg.escapeIdentifier(templateName);
    await runStatement(
      serverUrl,
      `create database ${pg.escapeIdentifier(name)} template ${template} encoding 'UTF8'`,
    );
  }
  return getDatabaseUrl(serverUrl, name);
}

export async function dropDatabase(serverUrl: string, name: string): Promise<void> {
  // `with (force)` would fail on an autovacuum worker, which an ordinary role may not signal.
  await runStatement(
    serverUrl,
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  await runStatement(serverUrl, `drop database if exists ${pg.escapeIdentifier(name)}`);
}
