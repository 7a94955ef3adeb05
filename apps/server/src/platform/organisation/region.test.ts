import { updateWorkspace } from '@atrium/domain/organisation/commands';
import { startTestServer } from '@atrium/test/server';
import { verifyCommand } from '@atrium/test/verify-command';
import { expect, test } from 'vitest';

const server = await startTestServer();
const { administrator, maya } = await server.createWorkspace();
const { administrator: outsider } = await server.createWorkspace();

test('workspace.update reaches every member', async () => {
  const input = { name: 'Larkspur GmbH', country: 'DE', currency: 'EUR', timeZone: 'Europe/Berlin' };

  const { workspace } = await verifyCommand(
    server,
    { sender: administrator, reader: maya, outsider },
    updateWorkspace,
    input,
  );

  expect(workspace).toMatchObject([input]);
});

test.each([
  ['country', 'UK'],
  ['currency', 'ABC'],
  ['timeZone', 'Europe/Atlantis'],
  ['timeZone', '+01:00'],
])('the %s %s is refused at its field', async (field, value) => {
  const result = administrator.sendCommand(updateWorkspace, { [field]: value });

  await expect(result).rejects.toMatchObject({ problem: { code: 'invalid_input', errors: [{ field }] } });
});
