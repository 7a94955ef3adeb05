import { updateProfile } from '@atrium/domain/organisation/profile-commands';
import { userKind } from '@atrium/domain/organisation/rows';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { expect, test } from 'vitest';

const server = await startTestServer();
const { maya, jonas, administrator } = await server.createWorkspace();

test('a member changes only the profile fields that they name', async () => {
  await maya.sendCommand(updateProfile, { title: 'Account manager' });

  await verifyCommand(server, { sender: maya, reader: jonas }, updateProfile, { name: 'Maya Lind' });

  expect(await jonas.getRow(userKind, maya.id)).toMatchObject({
    name: 'Maya Lind',
    title: 'Account manager',
  });
});

test.each(['id', 'email', 'roleIds'])('a member cannot set %s in their profile', async (field) => {
  await expectRefusal(maya.sendCommand(updateProfile, { [field]: administrator[field] }), 'invalid_input');
});
