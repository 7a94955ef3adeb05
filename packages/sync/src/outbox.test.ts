import { sendMessage } from '@atrium/domain/chat/message-commands';
import { createId } from '@atrium/domain/engine/ids';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { taskKind } from '@atrium/domain/tasks/rows';
import { serverModules } from '@atrium/server/modules';
import { extendCommand } from '@atrium/server/platform/commands/steps';
import { createGroup, dispatchMessage, fetchMessageBodies, getMessageBodies } from '@atrium/test/chat';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal } from '@atrium/test/verify-command';
import { waitUntil } from '@atrium/test/wait';
import { beforeEach, expect, test, vi } from 'vitest';

let remainingFaultCount;

const faultStep = extendCommand(sendMessage, ({ input }) => {
  if (input.body !== 'Faulty' || remainingFaultCount === 0) return;
  remainingFaultCount -= 1;
  throw new Error('Injected fault');
});
const server = await startTestServer({
  modules: [...serverModules, { steps: [faultStep] }],
  environment: { LOG_LEVEL: 'silent' },
});
let maya, jonas, conversationId, device;

beforeEach(async () => {
  ({ maya, jonas } = await server.createWorkspace());
  conversationId = await createGroup(maya, [jonas]);
  device = await server.connectDevice(maya);
});

test('commands queued offline survive a restart and run in order', async () => {
  const bodies = Array.from({ length: 130 }, (_, index) => `Message ${index}`);
  device.setOnline(false);
  for (const body of bodies) await dispatchMessage(device, conversationId, body);

  await device.restart();
  await expect.poll(() => getMessageBodies(device)).toEqual(bodies);
  device.setOnline(true);
  await device.synchronize();

  expect(await fetchMessageBodies(jonas, conversationId)).toEqual(bodies);
});

test('a command whose acknowledgement was lost is not repeated', async () => {
  device.network.isDroppingReplies = true;
  await dispatchMessage(device, conversationId, 'Once');
  await expect.poll(() => fetchMessageBodies(jonas, conversationId)).toEqual(['Once']);

  device.setOnline(true);
  await device.synchronize();

  expect(device.listFailedEntries()).toEqual([]);
  expect(await fetchMessageBodies(jonas, conversationId)).toEqual(['Once']);
});

test('a row never disappears between its optimistic and its confirmed state', async () => {
  const rowCounts = new Set();
  await device.dispatch(taskCommands.create, { id: createId(), title: 'Steady' });
  device.client.subscribe(() => rowCounts.add(device.getRows(taskKind).length));

  await device.synchronize();

  expect(rowCounts).toEqual(new Set([1]));
});

test('invalid input is refused at once and not queued', async () => {
  await expectRefusal(dispatchMessage(device, conversationId, '  '), 'invalid_input');

  expect(device.listPendingEntries()).toEqual([]);
});

test('a refused command does not block the queue', async () => {
  const id = await maya.createRow(taskCommands.create, { title: 'Deleted meanwhile' });
  await device.synchronize();
  device.setOnline(false);
  await device.dispatch(taskCommands.update, { id, title: 'Edited offline' });
  await dispatchMessage(device, conversationId, 'After the refusal');
  await maya.sendCommand(taskCommands.delete, { id });

  device.setOnline(true);
  await device.synchronize();

  expect(device.listFailedEntries()).toMatchObject([{ input: { title: 'Edited offline' } }]);
  expect(await fetchMessageBodies(jonas, conversationId)).toEqual(['After the refusal']);
});

test('a command that fails twice is sent a third time', async () => {
  remainingFaultCount = 2;

  await dispatchMessage(device, conversationId, 'Faulty');
  await device.synchronize();

  expect(await fetchMessageBodies(jonas, conversationId)).toEqual(['Faulty']);
});

test('after three failed sends a command is parked, and a retry sends it', async () => {
  remainingFaultCount = 3;
  await dispatchMessage(device, conversationId, 'Faulty');
  await device.synchronize();
  const [failedEntry] = device.listFailedEntries();
  expect(failedEntry.problem.code).toBe('send_failed');

  device.client.retryEntry(failedEntry.id);
  await device.synchronize();

  expect(await fetchMessageBodies(jonas, conversationId)).toEqual(['Faulty']);
});

test('the commands after a parked one still run', async () => {
  remainingFaultCount = Infinity;

  await Promise.all(
    ['Before', 'Faulty', 'After'].map((body) => dispatchMessage(device, conversationId, body)),
  );
  await device.synchronize();

  expect(await fetchMessageBodies(jonas, conversationId)).toEqual(['Before', 'After']);
});

test('a command waits while storage fails, and is sent once it is stored', async () => {
  const writeSpy = vi.spyOn(device.storage, 'writeBatches').mockRejectedValue(new Error('Disk full'));
  await dispatchMessage(device, conversationId, 'Kept');
  await waitUntil(() => device.client.status.hasStorageFailed);
  expect(await fetchMessageBodies(jonas, conversationId)).toEqual([]);

  writeSpy.mockRestore();
  await device.synchronize();

  expect(await fetchMessageBodies(jonas, conversationId)).toEqual(['Kept']);
});

test('a draft counts as unstored work until its write has finished', async () => {
  const { storage } = device.client.replica;

  device.client.setLocalValue('draft', 'Half a thought');
  const wasUnstored = storage.hasUnstoredWork();
  await storage.flush();

  expect([wasUnstored, storage.hasUnstoredWork()]).toEqual([true, false]);
});
