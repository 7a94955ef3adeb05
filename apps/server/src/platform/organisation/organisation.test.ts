import { createId } from '@atrium/domain/engine/ids';
import { disableUser, enableUser, setModuleEnabled } from '@atrium/domain/organisation/commands';
import { createUser } from '@atrium/domain/organisation/requests';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { ApiClient } from '@atrium/sync/api/api-client';
import { createTokenStore } from '@atrium/test/person';
import { startTestServer } from '@atrium/test/server';
import { PASSWORD } from '@atrium/test/settings';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
const { administrator: outsider } = await server.createWorkspace();
let workspace, administrator, people, newUser;

const signIn = (email, password) =>
  new ApiClient(server.url, createTokenStore()).signIn({ workspace: workspace.domain, email, password });

beforeEach(async () => {
  workspace = await server.createWorkspace();
  ({ administrator } = workspace);
  people = { sender: administrator, reader: workspace.maya, outsider };
  newUser = {
    id: createId(),
    name: 'Elena Brandt',
    email: 'Elena@Larkspur.example',
    password: 'a first password',
  };
});

test('user.create makes an account that can sign in', async () => {
  await administrator.sendRequest(createUser, newUser);

  expect(await signIn('elena@larkspur.example', newUser.password)).toMatchObject({ id: newUser.id });
});

test('user.create reports a taken e-mail address at its field', async () => {
  const result = administrator.sendRequest(createUser, { ...newUser, email: workspace.maya.email });

  await expect(result).rejects.toMatchObject({ problem: { code: 'conflict', errors: [{ field: 'email' }] } });
});

test("user.create with a colleague's id leaves their password alone", async () => {
  await expectRefusal(
    administrator.sendRequest(createUser, { ...newUser, id: workspace.maya.id }),
    'conflict',
  );

  expect(await signIn(workspace.maya.email, PASSWORD)).toMatchObject({ id: workspace.maya.id });
});

test('a member cannot create accounts', async () => {
  await expectRefusal(workspace.maya.sendRequest(createUser, newUser), 'no_access');
});

test('user.disable keeps the person in the directory', async () => {
  const { user } = await verifyCommand(server, people, disableUser, { id: workspace.jonas.id });

  expect(user).toContainEqual(expect.objectContaining({ id: workspace.jonas.id, isDisabled: true }));
});

test('user.enable lets the person sign in again', async () => {
  await administrator.sendCommand(disableUser, { id: workspace.jonas.id });

  await verifyCommand(server, people, enableUser, { id: workspace.jonas.id });

  expect(await signIn(workspace.jonas.email, PASSWORD)).toMatchObject({ isDisabled: false });
});

test('the last administrator cannot be disabled', async () => {
  await expectRefusal(administrator.sendCommand(disableUser, { id: administrator.id }), 'conflict');
});

test('a module that is switched off refuses its commands', async () => {
  await verifyCommand(server, people, setModuleEnabled, { module: 'tasks', isEnabled: false });

  await expectRefusal(workspace.maya.createRow(taskCommands.create, { title: 'Hidden' }), 'module_disabled');
});

test('a member cannot switch modules', async () => {
  await expectRefusal(
    workspace.maya.sendCommand(setModuleEnabled, { module: 'tasks', isEnabled: false }),
    'no_access',
  );
});

test('an unknown module cannot be switched on', async () => {
  await expectRefusal(
    administrator.sendCommand(setModuleEnabled, { module: 'payroll', isEnabled: true }),
    'invalid_input',
  );
});
