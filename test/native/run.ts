import { serverModules } from '@atrium/server/modules';
import { runProgram } from '@atrium/server/process';
import { execa } from 'execa';

import { createPushOutbox } from '../../dev/push-outbox.ts';
import setUpTemplateDatabase from '../support/global-setup.ts';
import { openTestServer } from '../support/open-server.ts';
import { callPorts, callTestRoutes } from './call-services.ts';
import { JEST_CONFIG } from './jest-config.ts';

async function serializePerson({ id, workspaceId, email, tokenStore }) {
  return { id, workspaceId, email, refreshToken: await tokenStore.readToken() };
}

async function serializeWorkspace({ domain, administrator, maya, jonas }) {
  return {
    domain,
    administrator: await serializePerson(administrator),
    maya: await serializePerson(maya),
    jonas: await serializePerson(jonas),
  };
}

// The server cannot load inside Jest's React Native environment, so it runs here and the tests reach it by HTTP.
await runProgram(async () => {
  const tearDown = await setUpTemplateDatabase();
  const testRoutes = {
    registerRoutes: (app) =>
      void app.post('/api/test/workspaces', async () => serializeWorkspace(await server.createWorkspace())),
  };
  const server = await openTestServer({
    modules: [...serverModules, testRoutes, callTestRoutes],
    ports: { ...callPorts, push: createPushOutbox({ isExpoEnabled: true, vapidPublicKey: null }) },
  });

  const env = {
    EXPO_PUBLIC_SERVER_URL: server.url,
    // Expo's own fetch is a native module. Without it, Node's stays in place.
    EXPO_PUBLIC_USE_RN_FETCH: '1',
    // Rendering allocates so quickly that the default young generation is collected constantly.
    NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=64`,
  };
  const options = { preferLocal: true, stdio: 'inherit', reject: false, env };
  const { exitCode = 1 } = await execa(
    options,
  )`jest --config ${JSON.stringify(JEST_CONFIG)} ${process.argv.slice(2)}`;

  await server.close();
  await tearDown();
  process.exitCode = exitCode;
});
