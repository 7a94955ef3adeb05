import { once } from 'node:events';
import { createServer } from 'node:http';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';

import { KOTLIN_DIRECTORY, listParsedFields, readNativeSource } from '@atrium/test/call-library-source';
import apn from '@parse/node-apn';
import { generate } from 'selfsigned';
import { describe, expect, onTestFinished, test } from 'vitest';

import { buildIncomingCallPush } from '../../src/modules/calls/wake-phone.ts';
import { createApnsVoipSender } from './apns-voip.ts';
import { createFcmVoipSender } from './fcm-voip.ts';

/** A withheld number, since the phone refuses a push with an empty field. */
const CALL = buildIncomingCallPush('7', '', 'Withheld number');

function expectParsable(object, parsedFields) {
  const requiredKeys = parsedFields.filter((field) => field.isRequired).map((field) => field.key);

  expect(requiredKeys).not.toEqual([]);
  for (const key of requiredKeys) expect(object).toHaveProperty(key, expect.stringMatching(/\S/));
  for (const [key, value] of Object.entries(object)) {
    expect(parsedFields).toContainEqual(expect.objectContaining({ key, type: typeof value }));
  }
}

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

  test("the library's Swift parser reads every field, and finds those that it requires", async () => {
    const source = readNativeSource('ios/Models/IncomingCallEvent.swift');
    const [, wrapperKey] = /let event = \(payload\["(\w+)"\]/.exec(source);

    const event = (await sendPush(200)).requests[0].body[wrapperKey];

    expectParsable(event, listParsedFields(source, 'event'));
    expectParsable(event.caller, listParsedFields(source, 'callerDict'));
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

  test("the library's Kotlin parser reads every field, and finds those that it requires", async () => {
    const service = readNativeSource(`${KOTLIN_DIRECTORY}/services/ExpoCallKitTelecomMessagingService.kt`);
    const readConstant = (name) => new RegExp(`val ${name} = [^"]*"(\\w+)"`).exec(service)[1];
    const models = readNativeSource(`${KOTLIN_DIRECTORY}/models/CallModels.kt`);
    const [callerParser] = /\): Caller =.*?\n\s+\)/s.exec(models);

    const { data } = (await sendPush(200)).requests[0].body.message;
    const event = JSON.parse(data[readConstant('KEYS_INCOMING_CALL')]);

    expect(data[readConstant('KEY_MESSAGE_TYPE')]).toBe(readConstant('MESSAGE_TYPE_INCOMING_CALL'));
    expectParsable(event, listParsedFields(models, 'event'));
    expectParsable(event.caller, listParsedFields(callerParser, 'map'));
  });

  test.each([
    [404, 'unregistered'],
    [403, 'failed'],
  ])('status %d means %s', async (status, expected) => {
    expect((await sendPush(status)).result.status).toBe(expected);
  });
});
