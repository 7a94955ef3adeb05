import { listAuditActions, listAuditEntries } from '@atrium/domain/audit/requests';
import { createId } from '@atrium/domain/engine/ids';
import { disableUser, updateUser, updateWorkspace } from '@atrium/domain/organisation/commands';
import { createUser } from '@atrium/domain/organisation/requests';
import { teamCommands } from '@atrium/domain/organisation/team-commands';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

import { recordAudit } from './record-audit.ts';

const server = await startTestServer();
let workspace, administrator, maya;

const fetchPage = (filter) => administrator.sendRequest(listAuditEntries, filter);
const listEntries = async (filter) => (await fetchPage(filter)).items;

function recordEntries(now, entries) {
  return server.platform.database.writeTables(workspace.id, (transaction) =>
    Promise.all(
      entries.map((entry) =>
        recordAudit({ ...transaction, now }, { action: 'door.open', actorId: null, ...entry }),
      ),
    ),
  );
}

beforeEach(async () => {
  workspace = await server.createWorkspace();
  ({ administrator, maya } = workspace);
});

test('an administrative command is recorded with its actor, target and input', async () => {
  await administrator.sendCommand(updateUser, { id: maya.id, title: 'Head of Sales' });

  expect(await listEntries({ action: updateUser.name })).toMatchObject([
    {
      actorId: administrator.id,
      targetId: maya.id,
      targetName: maya.name,
      details: { title: 'Head of Sales' },
    },
  ]);
});

test('a request is recorded without its password', async () => {
  const profile = { name: 'Elena Brandt', email: 'elena@larkspur.example' };
  await administrator.sendRequest(createUser, { id: createId(), ...profile, password: 'a first password' });

  const [entry] = await listEntries({ action: createUser.name });

  expect(entry.details).toEqual(profile);
});

test('an entry names a target that was deleted', async () => {
  const id = await administrator.createRow(teamCommands.create, { name: 'Sales' });
  await administrator.sendCommand(teamCommands.delete, { id });

  expect(await listEntries({ action: teamCommands.delete.name })).toMatchObject([{ targetName: 'Sales' }]);
});

test('refused commands and ordinary work leave no entry', async () => {
  const entriesBefore = await listEntries({});

  await expectRefusal(administrator.sendCommand(disableUser, { id: administrator.id }), 'conflict');
  await expectRefusal(administrator.sendCommand(updateWorkspace, { currency: 'ABC' }), 'invalid_input');
  await administrator.createRow(taskCommands.create, { title: 'Private' });

  expect(await listEntries({})).toEqual(entriesBefore);
});

test.each(['actorId', 'targetId'])('entries are filtered by %s', async (field) => {
  const id = createId();
  await recordEntries('2020-01-01T00:00:00Z', [{ [field]: id }, { [field]: createId() }]);

  expect(await listEntries({ [field]: id })).toMatchObject([{ [field]: id }]);
});

test('a period includes its start and excludes its end', async () => {
  for (const day of ['01', '02', '03']) {
    await recordEntries(`2020-01-${day}T00:00:00Z`, [{ targetName: day }]);
  }

  expect(await listEntries({ from: '2020-01-02T00:00:00Z', before: '2020-01-03T00:00:00Z' })).toMatchObject([
    { targetName: '02' },
  ]);
});

test('pages list entries of the same instant once each, newest first', async () => {
  const names = Array.from({ length: 70 }, (_, index) => `Door ${index}`);
  await recordEntries(
    '2020-01-01T00:00:00Z',
    names.map((targetName) => ({ targetName })),
  );

  const firstPage = await fetchPage({ action: 'door.open' });
  const secondPage = await fetchPage({ action: 'door.open', cursor: firstPage.next });

  expect([...firstPage.items, ...secondPage.items].map((entry) => entry.targetName)).toEqual(
    names.toReversed(),
  );
  expect(secondPage.next).toBeNull();
});

test('audit.listActions lists each action once', async () => {
  await recordEntries('2020-01-01T00:00:00Z', [{}, {}, { action: 'door.close' }]);

  const { actions } = await administrator.sendRequest(listAuditActions, {});

  expect(actions.filter((action) => action.startsWith('door.'))).toEqual(['door.close', 'door.open']);
});

test("an administrator reads nothing of another workspace's log", async () => {
  await administrator.sendCommand(updateUser, { id: maya.id, title: 'Head of Sales' });
  const { administrator: outsider } = await server.createWorkspace();

  expect(await outsider.sendRequest(listAuditEntries, { targetId: maya.id })).toEqual({
    items: [],
    next: null,
  });
});
