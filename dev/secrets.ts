import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { runStatement } from './postgres.ts';

interface DevelopmentSecrets {
  readonly secretKey: string;
  readonly password: string;
}

/** Random, since the server can be opened to the network. They stay with the database that depends on them. */
export async function loadDevelopmentSecrets(databaseUrl: string): Promise<DevelopmentSecrets> {
  const newSecrets = {
    secretKey: randomBytes(32).toString('base64'),
    password: randomBytes(6).toString('hex'),
  };

  await runStatement(
    databaseUrl,
    `create schema if not exists development;
    create table if not exists development.secrets as select ${pg.escapeLiteral(JSON.stringify(newSecrets))}::json as value`,
  );
  const [stored] = await runStatement<{ value: DevelopmentSecrets }>(
    databaseUrl,
    'select value from development.secrets',
  );
  return stored?.value ?? newSecrets;
}
