import { connect, createServer } from 'node:net';
import { pipeline, Transform } from 'node:stream';

import { noop } from 'es-toolkit';
import pg from 'pg';

import { listenOnLoopback } from '../../support/loopback.ts';

const LISTENER_APPLICATION_NAME = 'atrium listener';

/** A TCP proxy in front of one test database, so that its faults reach no other connection. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const upstreamAddress = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port, noDelay: true };
  const listenerSockets = new Set();
  let trigger;

  function createTriggerFilter(direction) {
    return new Transform({
      transform(chunk, _encoding, callback) {
        if (trigger?.direction !== direction || !chunk.includes(trigger.text)) return callback(null, chunk);

        trigger.resolve();
        trigger = undefined;
        callback(new Error('Connection cut by the test'));
      },
    });
  }

  /** Drops the next chunk that contains `text`, and cuts its connection. */
  function cutAtText(direction, text) {
    return new Promise((resolve) => {
      trigger = { direction, text, resolve };
    });
  }

  const server = createServer({ noDelay: true }, (socket) => {
    pipeline(
      socket,
      createTriggerFilter('request'),
      connect(upstreamAddress),
      createTriggerFilter('reply'),
      socket,
      noop,
    );
    socket.once('data', (startupMessage) => {
      if (startupMessage.includes(LISTENER_APPLICATION_NAME)) listenerSockets.add(socket);
    });
    socket.on('close', () => listenerSockets.delete(socket));
  });
  const endpoint = await listenOnLoopback(server);
  const url = Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${endpoint.port}`, search: '' });

  return {
    ...endpoint,
    url: url.href,
    listenerSockets,
    cutAtRequest: (text) => cutAtText('request', text),
    cutAtReply: (text) => cutAtText('reply', text),
  };
}
