import { once } from 'node:events';
import { createServer } from 'node:http';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';

import apn from '@parse/node-apn';
import { generate } from 'selfsigned';
import { describe, expect, onTestFinished, test } from 'vitest';

import { createApnsVoipSender } from './apns-voip.ts';
import { createFcmVoipSender } from './fcm-voip.ts';

const CALL = {
  eventId: 'event',
  serverCallId: '7',
  hasVideo: false,
  caller: { id: '202', displayName: 'Jonas' },
};

async function startMockService(server, status, responseBody = {}) {
  const requests = [];
  server.on('request', async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    response.writeHead(status).end(JSON.stringify(responseBody));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return { requests, port: server.address().port };
}

describe('APNs', () => {
  async function sendPush(status, reason) {
    const extensions = [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }];
    const { private: key, cert } = await generate(undefined, {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions,
    });
    const { requests, port } = await startMockService(createSecureServer({ key, cert }), status, { reason });
    const token = { key, keyId: 'KEY', teamId: 'TEAM' };
    const provider = new apn.Provider({ token, address: '127.0.0.1', port, ca: [cert] });
    onTestFinished(() => provider.shutdown());

    return { requests, result: await createApnsVoipSender(provider, 'example.atrium')('a1b2', CALL) };
  }

  test('a push goes to the VoIP topic and is not stored', async () => {
    expect(await sendPush(200)).toMatchObject({
      result: { status: 'accepted' },
      requests: [
        {
          url: '/3/device/a1b2',
          headers: { 'apns-topic': 'example.atrium.voip', 'apns-push-type': 'voip', 'apns-expiration': '0' },
          body: { incomingCall: CALL },
        },
      ],
    });
  });

  test.each([
    [410, 'Unregistered', 'unregistered'],
    [400, 'BadDeviceToken', 'unregistered'],
    [403, 'InvalidProviderToken', 'failed'],
  ])('status %d with %s means %s', async (status, reason, expected) => {
    expect((await sendPush(status, reason)).result.status).toBe(expected);
  });
});

describe('FCM', () => {
  async function sendPush(status) {
    const { requests, port } = await startMockService(createServer(), status);
    const credentials = { getProjectId: async () => 'atrium', getAccessToken: async () => 'access' };
    const sender = createFcmVoipSender({ origin: `http://127.0.0.1:${port}`, credentials });

    return { requests, result: await sender('a1b2', CALL) };
  }

  test('a push is a short-lived data message of high priority', async () => {
    const [request] = (await sendPush(200)).requests;

    expect(request).toMatchObject({
      url: '/v1/projects/atrium/messages:send',
      headers: { authorization: 'Bearer access' },
    });
    expect(request.body.message).toEqual({
      token: 'a1b2',
      data: { messageType: 'incomingCall', incomingCall: JSON.stringify(CALL) },
      android: { priority: 'HIGH', ttl: '30s' },
    });
  });

  test.each([
    [404, 'unregistered'],
    [403, 'failed'],
  ])('status %d means %s', async (status, expected) => {
    expect((await sendPush(status)).result.status).toBe(expected);
  });
});
