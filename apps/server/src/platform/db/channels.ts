import { EventEmitter } from 'node:events';

import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import { createConnection, type Statement } from './connection.ts';
import { CONNECTION_OPTIONS } from './pool.ts';

const POSTGRES_CHANNEL = 'atrium';
const RECONNECT_DELAY_MS = 500;
const RECONNECT_TOPIC = Symbol('reconnect');

/** Messages between the server processes of one database. They are lost while the connection is down. */
export interface Channels {
  /** Receives the topic's messages from every process, this one included. */
  subscribe(topic: string, handleMessage: (message: unknown) => void): void;
  /** Sends outside any transaction. The messages of one process arrive in the order of the calls. */
  publish(topic: string, message: unknown): Promise<void>;
  onReconnect(handleReconnect: () => void): void;
  close(): Promise<void>;
}

/** Inside a transaction, the message leaves on commit. PostgreSQL limits it to 8,000 bytes. */
export function buildPublishStatement(topic: string, message: unknown): Statement {
  return sql`select pg_notify(${POSTGRES_CHANNEL}, ${JSON.stringify([topic, message])})`;
}

/** Like `buildPublishStatement`, for any number of messages. The size limit applies to each. */
export function buildBatchPublishStatement(topic: string, messages: readonly unknown[]): Statement {
  const payloads = messages.map((message) => JSON.stringify([topic, message]));
  return sql`select count(pg_notify(${POSTGRES_CHANNEL}, payload)) from unnest(${payloads}::text[]) as payload`;
}

export async function openChannels(databaseUrl: string, logger: Logger): Promise<Channels> {
  const emitter = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function connect(): Promise<void> {
    client = new pg.Client({
      ...CONNECTION_OPTIONS,
      connectionString: databaseUrl,
      application_name: 'atrium listener',
      pipeline: true,
    });
    client.on('error', (error) =>
      logger.warn({ message: error.message }, 'PostgreSQL listener connection lost'),
    );
    client.on('end', scheduleReconnect);
    client.on('notification', ({ payload }) => {
      const [topic, message] = JSON.parse(payload ?? '') as [string, unknown];
      emitter.emit(topic, message);
    });

    await client.connect();
    await client.query(`listen ${POSTGRES_CHANNEL}`);
  }

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    if (isClosed) return;

    reconnectTimer = setTimeout(() => {
      connect().then(() => emitter.emit(RECONNECT_TOPIC), scheduleReconnect);
    }, RECONNECT_DELAY_MS);
  }

  await connect();

  return {
    subscribe: (topic, handleMessage) => void emitter.on(topic, handleMessage),
    async publish(topic, message) {
      await createConnection(client)
        .query(buildPublishStatement(topic, message))
        .catch((error: unknown) => logger.warn({ err: error, topic }, 'Publishing failed'));
    },
    onReconnect: (handleReconnect) => void emitter.on(RECONNECT_TOPIC, handleReconnect),
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}
