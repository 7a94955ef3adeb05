import { noteCommands, shareNote } from '@atrium/domain/notes/commands';
import { noteKind } from '@atrium/domain/notes/rows';
import { teamCommands } from '@atrium/domain/organisation/team-commands';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { taskKind } from '@atrium/domain/tasks/rows';
import { startTestServer } from '@atrium/test/server';
import { expect, test } from 'vitest';

const server = await startTestServer();
const { administrator, maya, jonas } = await server.createWorkspace();
const teamId = await administrator.createRow(teamCommands.create, { name: 'Sales' });
await administrator.sendCommand(teamCommands.addMembers, { id: teamId, userIds: [jonas.id] });

test("a list of tasks includes those of the reader's team", async () => {
  const id = await maya.createRow(taskCommands.create, { title: 'Plan', teamId });

  expect(await jonas.listRows(taskKind)).toMatchObject([{ id }]);
});

test("a list of notes includes those of the reader's team", async () => {
  const id = await maya.createRow(noteCommands.create, { title: 'Plan' });
  await maya.sendCommand(shareNote, { id, granteeId: teamId, level: 'view' });

  expect(await jonas.listRows(noteKind)).toMatchObject([{ id }]);
});
