import { EventEmitter, once } from 'node:events';

import { waitUntil } from '@atrium/test/wait';
import { fastify } from 'fastify';
import { expect, test } from 'vitest';

import { drainHttpApp } from './drain.ts';

const ONE_HOUR_MS = 3_600_000;

/** Resolves once the handler runs. It answers after `finishRequest`. */
async function startSlowRequest() {
  const events = new EventEmitter();
  const app = fastify({ keepAliveTimeout: ONE_HOUR_MS });
  app.get('/', async () => {
    events.emit('start');
    await once(events, 'finish');
    return 'Answer';
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const outcome = fetch(url).then(
    (response) => response.text(),
    () => 'Disconnected',
  );
  await once(events, 'start');
  return { app, outcome, finishRequest: () => events.emit('finish') };
}

test('a request in progress is answered before the server stops', async () => {
  const { app, outcome, finishRequest } = await startSlowRequest();

  const draining = drainHttpApp(app, ONE_HOUR_MS);
  await waitUntil(() => !app.server.listening);
  finishRequest();
  await draining;

  expect(await outcome).toBe('Answer');
});

test('a request that outlasts the timeout is disconnected', async () => {
  const { app, outcome } = await startSlowRequest();

  await drainHttpApp(app, 0);

  expect(await outcome).toBe('Disconnected');
});
