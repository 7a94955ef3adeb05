import { setImmediate } from 'node:timers/promises';

import { addMember, removeMember } from '@atrium/domain/chat/conversation-commands';
import { markRead } from '@atrium/domain/chat/read-commands';
import { createId } from '@atrium/domain/engine/ids';
import { ProblemError } from '@atrium/domain/engine/problem';
import { setModuleEnabled } from '@atrium/domain/organisation/commands';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { taskKind } from '@atrium/domain/tasks/rows';
import { createGroup, dispatchMessage, fetchMessageBodies, postMessage } from '@atrium/test/chat';
import { waitForJobs } from '@atrium/test/jobs';
import { startTestServer } from '@atrium/test/server';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const SEED = Number(process.env.PROPERTY_SEED ?? 20_270_108);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 10);
const DEVICE_COUNT = 4;

const firstServer = await startTestServer();
const servers = [firstServer, await startTestServer({ databaseUrl: firstServer.databaseUrl })];

/** Returns whether the device queued the command. */
async function tryDispatch(dispatchResult) {
  try {
    await dispatchResult;
    return true;
  } catch (error) {
    if (error instanceof ProblemError) return false;
    throw error;
  }
}

/** `forbiddenTexts` were posted while the person was no member. They become readable when the person rejoins. */
function expectNoLeak(actor) {
  expect(actor.membership.forbiddenTexts.filter((text) => actor.device.hasReceived(text))).toEqual([]);
}

const ACTIONS = {
  async sendMessage({ conversationId }, actor) {
    const body = `${actor.index}:${createId()}`;
    if (await tryDispatch(dispatchMessage(actor.device, conversationId, body))) actor.queuedBodies.push(body);
  },
  markRead: ({ conversationId }, { device }) =>
    tryDispatch(device.dispatch(markRead, { id: conversationId, sequence: 1000 })),
  createTask: (_world, { device }, target) =>
    tryDispatch(
      device.dispatch(taskCommands.create, { id: createId(), title: 'Task', assigneeId: target.person.id }),
    ),
  reassignTask: (_world, { device }, target) =>
    tryDispatch(
      device.dispatch(taskCommands.update, {
        id: device.getRows(taskKind).at(-1)?.id,
        assigneeId: target.person.id,
      }),
    ),
  deleteTask: (_world, { device }) =>
    tryDispatch(device.dispatch(taskCommands.delete, { id: device.getRows(taskKind)[0]?.id })),
  disconnect: (_world, { device }) => device.setOnline(false),
  reconnect: (_world, { device }) => device.setOnline(true),
  dropReplies: (_world, { device }) => Object.assign(device.network, { isDroppingReplies: true }),
  restart: (_world, { device }) => device.restart(),

  async catchUp(_world, { device }) {
    device.setOnline(true);
    await device.synchronize();
  },

  switchTasks: ({ workspace }, actor) =>
    workspace.administrator.sendCommand(setModuleEnabled, { module: 'tasks', isEnabled: actor.index > 0 }),

  async toggleMembership({ workspace: { administrator }, conversationId, actors }, { person, membership }) {
    actors.forEach(expectNoLeak);
    membership.forbiddenTexts = [];
    membership.isMember = !membership.isMember;
    await administrator.sendCommand(membership.isMember ? addMember : removeMember, {
      id: conversationId,
      userId: person.id,
    });
    if (membership.isMember) return;

    const text = `secret:${createId()}`;
    membership.forbiddenTexts.push(text);
    await postMessage(administrator, conversationId, text);
  },
};

async function createWorld() {
  const workspace = await firstServer.createWorkspace();
  const { maya, jonas, priya, administrator } = workspace;
  const conversationId = await createGroup(administrator, [maya, jonas, priya]);
  const memberships = new Map(
    [maya, jonas, priya].map((person) => [person, { isMember: true, forbiddenTexts: [] }]),
  );

  const actors = [maya, maya, jonas, priya].map(async (person, index) => ({
    index,
    person,
    membership: memberships.get(person),
    device: await servers[index % servers.length].connectDevice(person),
    queuedBodies: [],
  }));
  return { workspace, conversationId, actors: await Promise.all(actors) };
}

async function expectConvergence({ workspace, conversationId, actors }) {
  for (const { device } of actors) device.setOnline(true);
  await Promise.all(actors.map(({ device }) => device.synchronize()));
  await waitForJobs(firstServer);
  const storedBodies = await fetchMessageBodies(workspace.administrator, conversationId);

  for (const actor of actors) {
    const freshDevice = await firstServer.connectDevice(actor.person);
    await actor.device.synchronize();
    expect(actor.device.getAllRows()).toEqual(freshDevice.getAllRows());

    await actor.device.restart();
    await actor.device.synchronize();
    expect(actor.device.getAllRows()).toEqual(freshDevice.getAllRows());

    const refusedBodies = actor.device.listFailedEntries().map((entry) => entry.input.body);
    expect(storedBodies.filter((body) => body.startsWith(`${actor.index}:`))).toEqual(
      actor.queuedBodies.filter((body) => !refusedBodies.includes(body)),
    );
    expectNoLeak(actor);
    await freshDevice.close();
  }
}

test('devices converge under faults and changes of access, with nothing lost, doubled, reordered or leaked', async () => {
  const actionName = fc.oneof(fc.constant('sendMessage'), {
    weight: 3,
    arbitrary: fc.constantFrom(...Object.keys(ACTIONS)),
  });
  const step = fc.tuple(actionName, fc.nat(DEVICE_COUNT - 1), fc.nat(DEVICE_COUNT - 1));

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 80 }), async (steps) => {
      const world = await createWorld();
      try {
        for (const [name, actorIndex, targetIndex] of steps) {
          await ACTIONS[name](world, world.actors[actorIndex], world.actors[targetIndex]);
          await setImmediate();
        }
        await expectConvergence(world);
      } finally {
        await Promise.all(world.actors.map(({ device }) => device.close()));
      }
    }),
    { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
  );
});
