import { removeMember } from '@atrium/domain/chat/conversation-commands';
import { getConversationKey } from '@atrium/domain/chat/rows';
import { getUserKey } from '@atrium/domain/engine/access';
import { defineSignal } from '@atrium/domain/engine/signal';
import { createGroup } from '@atrium/test/chat';
import { startTestServer } from '@atrium/test/server';
import { waitUntil } from '@atrium/test/wait';
import { beforeEach, expect, test } from 'vitest';
import { z } from 'zod';

import { serverModules } from '../../modules.ts';

const probe = defineSignal({ name: 'probe', module: 'chat', payload: z.string(), getRelayKey: (key) => key });
const modules = [
  ...serverModules,
  { domain: { name: 'probes', isAlwaysOn: true, kinds: [], commands: [], signals: [probe] } },
];
const server = await startTestServer({ modules });
const secondServer = await startTestServer({ modules, databaseUrl: server.databaseUrl });
let maya, jonas, conversationId, sender, receiver, received;

/** Signals arrive in order, so one that everyone may see shows that any before it was dropped. */
async function sendProbeAndMarker(key) {
  sender.client.sendSignal(probe, key);
  sender.client.sendSignal(probe, 'workspace');
  await waitUntil(() => received.some((signal) => signal.key === 'workspace'));
  return received.slice(0, -1);
}

beforeEach(async () => {
  ({ maya, jonas } = await server.createWorkspace());
  conversationId = await createGroup(maya, [jonas]);
  [sender, receiver] = [await server.connectDevice(maya), await secondServer.connectDevice(jonas)];
  received = [];
  receiver.client.onSignal(probe, (key, senderId) => received.push({ key, senderId }));
});

test('a signal reaches a holder of its key on another process', async () => {
  const key = getConversationKey(conversationId);

  expect(await sendProbeAndMarker(key)).toEqual([{ key, senderId: maya.id }]);
});

test('a signal does not reach someone who lost its key', async () => {
  await maya.sendCommand(removeMember, { id: conversationId, userId: jonas.id });
  await receiver.synchronize();

  expect(await sendProbeAndMarker(getConversationKey(conversationId))).toEqual([]);
});

test('a signal to a key that the sender lacks is dropped', async () => {
  expect(await sendProbeAndMarker(getUserKey(jonas.id))).toEqual([]);
});
