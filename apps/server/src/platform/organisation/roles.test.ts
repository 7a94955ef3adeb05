import { createId } from '@atrium/domain/engine/ids';
import { disableUser, updateUser } from '@atrium/domain/organisation/commands';
import { roleCommands } from '@atrium/domain/organisation/role-commands';
import { getBuiltInRoleId } from '@atrium/domain/organisation/roles';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { taskKind } from '@atrium/domain/tasks/rows';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
const { administrator: outsider } = await server.createWorkspace();
let workspace, administrator, maya, people, roleId;

const setRoles = (person, roleIds) => administrator.sendCommand(updateUser, { id: person.id, roleIds });
const setRights = (id, rights) => administrator.sendCommand(roleCommands.update, { id, rights });

beforeEach(async () => {
  workspace = await server.createWorkspace();
  ({ administrator, maya } = workspace);
  people = { sender: administrator, reader: maya, outsider };
  roleId = await administrator.createRow(roleCommands.create, { name: 'Guest', rights: { tasks: 'read' } });
});

test('role.create gives no access by default', async () => {
  const input = { id: createId(), name: 'Intern' };

  const { role } = await verifyCommand(server, people, roleCommands.create, input);

  expect(role).toContainEqual({ ...input, defaultLevel: 'none', rights: {} });
});

test('role.update keeps the levels of the modules that it does not name', async () => {
  const { role } = await verifyCommand(server, people, roleCommands.update, {
    id: roleId,
    rights: { chat: 'write' },
  });

  expect(role).toContainEqual(expect.objectContaining({ rights: { tasks: 'read', chat: 'write' } }));
});

test('role.delete removes a role that no one holds', async () => {
  const { role } = await verifyCommand(server, people, roleCommands.delete, { id: roleId });

  expect(role.map(({ id }) => id)).not.toContain(roleId);
});

test('a role that someone holds cannot be deleted', async () => {
  await setRoles(maya, [roleId]);

  await expectRefusal(administrator.sendCommand(roleCommands.delete, { id: roleId }), 'conflict');
});

test('a built-in role cannot be deleted', async () => {
  const id = getBuiltInRoleId(workspace.id, 'crmAdmin');

  await expectRefusal(administrator.sendCommand(roleCommands.delete, { id }), 'conflict');
});

test('the Member role cannot be given access to the console', async () => {
  await expectRefusal(
    setRights(getBuiltInRoleId(workspace.id, 'member'), { organisation: 'admin' }),
    'conflict',
  );
});

test('role names are unique in any letter case', async () => {
  await expectRefusal(administrator.createRow(roleCommands.create, { name: 'GUEST' }), 'conflict');
});

test('the read level refuses writes', async () => {
  await setRoles(maya, [roleId]);

  await expectRefusal(maya.createRow(taskCommands.create, { title: 'Order scanners' }), 'no_access');
});

test("lowering a role to none removes the module's rows from an open device", async () => {
  await maya.createRow(taskCommands.create, { title: 'Order scanners' });
  await setRoles(maya, [roleId]);
  const device = await server.connectDevice(maya);
  expect(device.getRows(taskKind)).toHaveLength(1);

  await setRights(roleId, { tasks: 'none' });
  await device.synchronize();

  expect(device.getRows(taskKind)).toEqual([]);
});

describe('the last administrator', () => {
  test('cannot give up the role', async () => {
    await expectRefusal(setRoles(administrator, [roleId]), 'conflict');
  });

  test('cannot take console access from their own custom role', async () => {
    await setRights(roleId, { organisation: 'admin' });
    await setRoles(administrator, [roleId]);

    await expectRefusal(setRights(roleId, { organisation: 'write' }), 'conflict');
  });

  test('is not replaced by a disabled one', async () => {
    await setRoles(maya, administrator.roleIds);
    await administrator.sendCommand(disableUser, { id: maya.id });

    await expectRefusal(setRoles(administrator, []), 'conflict');
  });

  test('remains when two administrators step down at once', async () => {
    await setRoles(maya, administrator.roleIds);

    const results = await Promise.allSettled([
      setRoles(administrator, []),
      maya.sendCommand(disableUser, { id: maya.id }),
    ]);

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });
});
