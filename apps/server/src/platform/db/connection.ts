import { getOrCreate } from '@atrium/domain/engine/collections';
import { camelCase } from 'es-toolkit';
import {
  CamelCasePlugin,
  type Compilable,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type RawBuilder,
} from 'kysely';
import type { ClientBase, QueryArrayResult } from 'pg';

import type { Tables } from './tables.ts';

const MAX_PREPARED_STATEMENT_COUNT = 1000;

/**
 * Builds queries for `Connection.query`. Kysely's own driver is not used,
 * because it neither prepares statements nor pipelines them.
 */
export const queryBuilder = new Kysely<Tables>({
  dialect: {
    createAdapter: () => new PostgresAdapter(),
    createDriver: () => new DummyDriver(),
    createIntrospector: (database) => new PostgresIntrospector(database),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  },
  plugins: [new CamelCasePlugin()],
});

export type Statement<TResult = unknown> = Compilable<TResult> | RawBuilder<TResult>;

export interface QueryOptions {
  /** Pass `false` when the best plan depends on the parameter values. */
  readonly isPrepared?: boolean;
}

export interface Connection {
  /** Sends at once: statements that are started before an `await` share one round trip. */
  query<TResult>(statement: Statement<TResult>, options?: QueryOptions): Promise<TResult[]>;
}

const statementNames = new Map<string, string>();
const propertyNames = new Map<string, string>();

function findStatementName(text: string): string | undefined {
  if (statementNames.size >= MAX_PREPARED_STATEMENT_COUNT) return statementNames.get(text);
  return getOrCreate(statementNames, text, () => `statement_${statementNames.size}`);
}

function toObjects({ fields, rows }: QueryArrayResult<unknown[]>): unknown[] {
  const properties = fields.map(({ name }) => getOrCreate(propertyNames, name, () => camelCase(name)));

  return rows.map((values) => {
    const object: Record<string, unknown> = {};
    properties.forEach((property, index) => (object[property] = values[index]));
    return object;
  });
}

export function createConnection(client: Pick<ClientBase, 'query'>): Connection {
  return {
    async query<TResult>(
      statement: Statement<TResult>,
      { isPrepared = true }: QueryOptions = {},
    ): Promise<TResult[]> {
      const { sql: text, parameters } = statement.compile(queryBuilder);
      const name = isPrepared ? findStatementName(text) : undefined;
      const result = await client.query<unknown[]>({ name, text, values: [...parameters], rowMode: 'array' });

      return toObjects(result) as TResult[];
    },
  };
}
