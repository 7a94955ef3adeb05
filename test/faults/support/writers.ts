import { createId } from '@atrium/domain/engine/ids';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { taskKind } from '@atrium/domain/tasks/rows';
import { getPosition } from '@atrium/sync/store/state';
import { expect, onTestFinished } from 'vitest';

import { createGroup, dispatchMessage, fetchMessageBodies, getMessageBodies } from '../../support/chat.ts';

const WRITE_INTERVAL_MS = 500;
const BURST_SIZE = 5;
/** Without a limit, the outboxes would grow faster than a slow machine empties them. */
const MAX_PENDING_COUNT = 12;

const sortTexts = (texts) => texts.toSorted((left, right) => left.localeCompare(right));
const listTitles = (tasks) => sortTexts(tasks.map((task) => task.title));

/** Each write is a message and a task, since only the first kind of command commits in batches. */
async function openWriter(cluster, person, conversationId) {
  const device = await cluster.connectDevice(person);
  const texts = [];
  const dispatches = [];
  onTestFinished(() => device.setOnline(false));

  return {
    person,
    device,
    texts,
    dispatches,
    getAcknowledgedNumber: () => getPosition(device.client.replica.state).acknowledgedNumber,
    getView: () => ({ bodies: getMessageBodies(device), titles: listTitles(device.getRows(taskKind)) }),

    writeNext() {
      const text = `${person.name} ${texts.length}`;
      texts.push(text);
      dispatches.push(
        dispatchMessage(device, conversationId, text),
        device.dispatch(taskCommands.create, { id: createId(), title: text }),
      );
    },
  };
}

/** Three real sync clients that write through the balancer until `expectConvergence`. */
export async function startWriters(cluster, existingWorkspace) {
  const workspace = existingWorkspace ?? (await cluster.createWorkspace());
  const { maya, jonas, priya } = workspace;
  const conversationId = await createGroup(maya, [jonas, priya]);
  const writers = await Promise.all(
    [maya, jonas, priya].map((person) => openWriter(cluster, person, conversationId)),
  );

  function writeRound() {
    for (const writer of writers) {
      if (writer.dispatches.length - writer.getAcknowledgedNumber() < MAX_PENDING_COUNT) writer.writeNext();
    }
  }

  const timer = setInterval(writeRound, WRITE_INTERVAL_MS);
  onTestFinished(() => clearInterval(timer));

  /** Waits until the server has acknowledged another command of each client. */
  async function waitForProgress() {
    await Promise.all(
      writers.map(async ({ getAcknowledgedNumber }) => {
        await expect.poll(getAcknowledgedNumber, { interval: 5 }).toBeGreaterThan(getAcknowledgedNumber());
      }),
    );
  }

  return {
    workspace,
    conversationId,
    devices: writers.map((writer) => writer.device),
    waitForProgress,

    /** Resolves while the server is in the middle of the burst, so that a fault meets open transactions. */
    async startBurst() {
      await waitForProgress();
      for (let count = 0; count < BURST_SIZE; count += 1) writeRound();
      await waitForProgress();
    },

    /** Every command is stored once and in order, every client shows the server's rows, and no process has crashed. */
    async expectConvergence() {
      clearInterval(timer);
      writeRound();
      await Promise.all(writers.flatMap((writer) => writer.dispatches));
      await expect.poll(() => writers.flatMap(({ device }) => device.listPendingEntries()).length).toBe(0);
      const bodies = await fetchMessageBodies(maya, conversationId);

      for (const { person, device, texts, getView } of writers) {
        const titles = listTitles(await person.listRows(taskKind));
        expect(device.listFailedEntries()).toEqual([]);
        expect(bodies.filter((body) => body.startsWith(person.name))).toEqual(texts);
        expect(titles).toEqual(sortTexts(texts));
        await expect.poll(getView).toEqual({ bodies, titles });
      }
      expect(cluster.processes.every(({ isRunning }) => isRunning())).toBe(true);
    },
  };
}
