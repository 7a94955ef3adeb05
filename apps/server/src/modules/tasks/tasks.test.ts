import { createId } from '@atrium/domain/engine/ids';
import { compareRanks } from '@atrium/domain/engine/rank';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { taskKind } from '@atrium/domain/tasks/rows';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let workspace, maya, jonas, people, taskId;

beforeEach(async () => {
  workspace = await server.createWorkspace();
  ({ maya, jonas } = workspace);
  people = { sender: maya, reader: jonas, outsider: workspace.priya };
  taskId = await maya.createRow(taskCommands.create, {
    title: 'Order scanners',
    description: 'Twelve',
    assigneeId: jonas.id,
  });
});

test('task.create assigns the task to its creator by default', async () => {
  const id = createId();

  const { task } = await verifyCommand(server, people, taskCommands.create, { id, title: ' Book the crew ' });

  expect(task).toContainEqual(
    expect.objectContaining({ id, title: 'Book the crew', column: 'todo', assigneeId: maya.id }),
  );
});

test('task.update changes only the fields that it names', async () => {
  const { task } = await verifyCommand(server, people, taskCommands.update, { id: taskId, column: 'done' });

  expect(task).toMatchObject([{ title: 'Order scanners', description: 'Twelve', column: 'done' }]);
});

test('task.update removes the task from an assignee who hands it back', async () => {
  const input = { id: taskId, assigneeId: maya.id };

  const { task } = await verifyCommand(
    server,
    { ...people, sender: jonas, reader: maya },
    taskCommands.update,
    input,
  );

  expect(task).toEqual([]);
});

test('task.delete removes the task', async () => {
  const { task } = await verifyCommand(server, people, taskCommands.delete, { id: taskId });

  expect(task).toEqual([]);
});

test('offline edits of different fields by two people both survive', async () => {
  const device = await server.connectDevice(jonas);
  device.setOnline(false);
  await device.dispatch(taskCommands.update, { id: taskId, column: 'done' });
  await maya.sendCommand(taskCommands.update, { id: taskId, title: 'Order printers' });

  device.setOnline(true);
  await device.synchronize();

  expect(await maya.getRow(taskKind, taskId)).toMatchObject({ title: 'Order printers', column: 'done' });
});

test('a role with the read level cannot create tasks', async () => {
  const auditor = await workspace.addPersonWithRights('Sam Whitlock', { tasks: 'read' });

  await expectRefusal(auditor.createRow(taskCommands.create, { title: 'Audit' }), 'no_access');
});

test('a task cannot be assigned to a user of another workspace', async () => {
  const { maya: stranger } = await server.createWorkspace();

  await expectRefusal(
    maya.createRow(taskCommands.create, { title: 'Leak', assigneeId: stranger.id }),
    'no_access',
  );
});

test('task.move puts the task before its new neighbour', async () => {
  const beforeId = await maya.createRow(taskCommands.create, { title: 'Started', column: 'doing' });

  const { task } = await verifyCommand(server, people, taskCommands.move, {
    id: taskId,
    column: 'doing',
    beforeId,
  });

  expect(task.sort(compareRanks)).toMatchObject([{ id: taskId, column: 'doing' }, { id: beforeId }]);
});
