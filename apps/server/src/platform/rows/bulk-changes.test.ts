import { deleteRow, insertRow } from '@atrium/domain/engine/writes';
import { taskKind, TASKS } from '@atrium/domain/tasks/rows';
import { startTestServer } from '@atrium/test/server';
import { buildTask } from '@atrium/test/tasks';
import { beforeEach, expect, test, vi } from 'vitest';

import { CHANGES_PER_CHUNK } from './store-rows.ts';

const server = await startTestServer();
let workspace, tasks;

const insertTask = (task) => insertRow(taskKind, task);
const commitWrites = (writes) => workspace.runTransaction(TASKS, (transaction) => transaction.write(writes));

beforeEach(async () => {
  workspace = await server.createWorkspace();
  tasks = Array.from({ length: CHANGES_PER_CHUNK + 1 }, () => buildTask(workspace.maya));
});

test('a bulk write lets the event loop run', async () => {
  const callback = vi.fn();

  await workspace.runTransaction(TASKS, async (transaction) => {
    setImmediate(callback);
    await transaction.write(tasks.map(insertTask));

    expect(callback).toHaveBeenCalled();
  });
});

test('every chunk of a bulk write is stored', async () => {
  const oldTask = buildTask(workspace.maya);
  await commitWrites([insertTask(oldTask)]);

  await commitWrites([...tasks.map(insertTask), deleteRow(taskKind, oldTask.id)]);

  const storedTasks = await workspace.maya.listRows(taskKind);
  expect(storedTasks.map(({ id }) => id)).toEqual(tasks.map(({ id }) => id).sort());
});

test('an error in the last chunk rolls back the earlier ones', async () => {
  await commitWrites([insertTask(tasks.at(-1))]);

  await expect(commitWrites(tasks.map(insertTask))).rejects.toThrow('duplicate key');

  expect(await workspace.maya.listRows(taskKind)).toHaveLength(1);
});
