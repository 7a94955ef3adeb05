import { listSwitchableModules } from '@atrium/domain/engine/registry';
import { startSession } from '@atrium/server/platform/auth/sessions';
import { waitForJobs } from '@atrium/test/jobs';
import { createTokenStore } from '@atrium/test/person';
import { startTestServer } from '@atrium/test/server';
import { PASSWORD } from '@atrium/test/settings';
import { expect, test } from 'vitest';

import { seedDemoWorkspace } from './seed.ts';

test('the demo gives Maya rows in every module', async () => {
  const server = await startTestServer();
  const { platform } = server;

  const { workspaceId, users } = await seedDemoWorkspace(server, server.clock, PASSWORD);
  await waitForJobs(server);

  const { user, refreshToken } = await startSession(platform, workspaceId, users.maya.id);
  const device = await server.connectDevice({ ...user, tokenStore: createTokenStore(refreshToken) });
  const filledKinds = platform.registry.kinds.filter((kind) => device.getRows(kind).length > 0);
  expect(filledKinds.map((kind) => kind.module)).toEqual(
    expect.arrayContaining(listSwitchableModules(platform.registry)),
  );
});
