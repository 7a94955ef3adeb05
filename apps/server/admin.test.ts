import { startTestServer } from '@atrium/test/server';
import { createTestEnvironment } from '@atrium/test/settings';
import { NEW_PASSWORD, postSession, setUpTwoStep } from '@atrium/test/sign-in';
import { execa } from 'execa';
import { expect, test } from 'vitest';

const server = await startTestServer();

test('a locked-out administrator signs in after both resets', async () => {
  const { administrator, domain } = await server.createWorkspace();
  await setUpTwoStep(server, administrator);
  const runCommand = execa({ env: createTestEnvironment(server.databaseUrl), input: `${NEW_PASSWORD}\n` });

  await Promise.all(
    ['reset-password', 'reset-two-step'].map(
      (command) => runCommand`npm run admin -- ${command} --domain ${domain} --email ${administrator.email}`,
    ),
  );

  expect((await postSession(server, administrator, { password: NEW_PASSWORD })).user.id).toBe(
    administrator.id,
  );
});
