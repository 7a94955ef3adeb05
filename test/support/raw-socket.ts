import { once } from 'node:events';

import { createId } from '@atrium/domain/engine/ids';
import { PROTOCOL_VERSION, SOCKET_PATH } from '@atrium/domain/engine/protocol';
import { WebSocket } from 'ws';

import { waitUntil } from './wait.ts';

/** A socket without the sync client, for tests of the protocol itself. */
export async function openRawSocket(server) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}${SOCKET_PATH}`);
  const messages = [];
  socket.on('message', (data: Buffer) => messages.push(JSON.parse(data.toString())));
  socket.on('error', () => {});
  const closeCode = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  const sendMessage = (message) => socket.send(JSON.stringify(message));
  const waitForMessage = (isExpected) => waitUntil(() => messages.find(isExpected));

  async function sendHello(person, fields = {}) {
    sendMessage({
      type: 'hello',
      protocolVersion: PROTOCOL_VERSION,
      accessToken: await person.api.getAccessToken(),
      deviceId: createId(),
      cursor: null,
      rights: {},
      acknowledgedNumber: 0,
      ...fields,
    });
    return waitForMessage(() => true);
  }

  return { socket, messages, closeCode, sendMessage, sendHello, waitForMessage };
}
