import { createId } from '@atrium/domain/engine/ids';
import { disableUser, updateUser } from '@atrium/domain/organisation/commands';
import { createUser, endUserSessions } from '@atrium/domain/organisation/requests';
import { userKind } from '@atrium/domain/organisation/rows';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { expect, test } from 'vitest';

const server = await startTestServer();
const workspace = await server.createWorkspace();
const { administrator, maya, jonas, priya } = workspace;
const { administrator: outsider } = await server.createWorkspace();
const elena = await workspace.addPerson('Elena Brandt', {
  phoneExtension: '300',
  businessNumber: '+4930123456',
});

test('user.update changes only the given fields', async () => {
  const input = { id: maya.id, title: 'Head of Sales', phoneExtension: '201' };

  const { user } = await verifyCommand(
    server,
    { sender: administrator, reader: jonas, outsider },
    updateUser,
    input,
  );

  expect(user).toContainEqual(expect.objectContaining({ ...input, name: maya.name, roleIds: maya.roleIds }));
});

test.each(['+44 20 7946 0123', '+44 (0)20 7946-0123', '+44.20.7946.0123'])(
  'the business number %s is stored in E.164 form',
  async (businessNumber) => {
    await administrator.sendCommand(updateUser, { id: maya.id, businessNumber });

    expect(await jonas.getRow(userKind, maya.id)).toMatchObject({ businessNumber: '+442079460123' });
  },
);

test.each([
  ['name', ' ', 'invalid_input'],
  ['phoneExtension', '20a', 'invalid_input'],
  ['businessNumber', '020 7946 0123', 'invalid_input'],
  ['email', elena.email.toUpperCase(), 'conflict'],
  ['phoneExtension', '300', 'conflict'],
  ['businessNumber', '+49 30 123456', 'conflict'],
])('user.update refuses the %s "%s" at its field', async (field, value, code) => {
  const result = administrator.sendCommand(updateUser, { id: maya.id, [field]: value });

  await expect(result).rejects.toMatchObject({ problem: { code, errors: [{ field }] } });
});

test("a person's own extension is no conflict", async () => {
  await expect(
    administrator.sendCommand(updateUser, { id: elena.id, phoneExtension: '300' }),
  ).resolves.toBeUndefined();
});

test('user.create refuses a taken extension at its field', async () => {
  const input = { id: createId(), name: 'Omar', email: 'omar@larkspur.example', phoneExtension: '300' };

  await expect(administrator.sendRequest(createUser, input)).rejects.toMatchObject({
    problem: { errors: [{ field: 'phoneExtension' }] },
  });
});

test('user.endSessions revokes the sessions of that person alone', async () => {
  await administrator.sendRequest(endUserSessions, { id: priya.id });

  await expectRefusal(priya.listRows(userKind), 'session_revoked');
  expect(await jonas.getRow(userKind, priya.id)).toMatchObject({ isDisabled: false });
});

test('a person cannot be their own successor', async () => {
  await expectRefusal(
    administrator.sendCommand(disableUser, { id: maya.id, successorId: maya.id }),
    'invalid_input',
  );
});

test('a disabled person cannot be a successor', async () => {
  await administrator.sendCommand(disableUser, { id: elena.id });

  await expectRefusal(
    administrator.sendCommand(disableUser, { id: maya.id, successorId: elena.id }),
    'invalid_input',
  );
});
