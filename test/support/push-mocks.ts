import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { createPushServices } from '@atrium/server/adapters/push/push-services';
import { afterAll, vi } from 'vitest';

import { createExpoPushMock } from './expo-push-mock.ts';
import { createWebPushMock } from './web-push-mock.ts';

const LOOPBACK_HOST = '127.0.0.1';

/** Returns the production adapter. Until the test file ends, every `fetch` that would leave loopback goes to the mocks. */
export async function startPushMocks() {
  const push = createPushServices({
    secretKey: 'a secret for the push mocks',
    publicUrl: 'https://atrium.example',
  });
  const expo = createExpoPushMock();
  const webPush = createWebPushMock(push.configuration.vapidPublicKey);

  const httpServer = createServer((request, response) => void routeRequest(request, response));

  async function routeRequest(request, response) {
    const url = new URL(decodeURIComponent(request.url.slice(1)));
    const body = await buffer(request);
    const service = url.host === 'exp.host' ? expo : webPush;
    const status = service.failureStatuses.shift();

    const result = status ? { status } : await service.handleRequest({ url, headers: request.headers, body });
    response.writeHead(result.status, { connection: 'close' }).end(JSON.stringify(result.body));
  }

  await once(httpServer.listen(0, LOOPBACK_HOST), 'listening');
  afterAll(() => void httpServer.close());

  const mockOrigin = `http://${LOOPBACK_HOST}:${httpServer.address().port}`;
  const nativeFetch = fetch;
  vi.stubGlobal('fetch', (url, options) =>
    nativeFetch(
      new URL(url).hostname === LOOPBACK_HOST ? url : `${mockOrigin}/${encodeURIComponent(url)}`,
      options,
    ),
  );

  return { push, expo, webPush };
}
